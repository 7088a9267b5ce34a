import pytest
from sqlalchemy import select

from backsheet.models.analytics import UsageCount

EVENT = {"name": "capture_opened"}


def set_opt_in(caller, analytics_opt_in):
    caller.patch("/users/me", json={"analyticsOptIn": analytics_opt_in})


def test_event_is_refused_by_default(owner):
    assert owner.post("/analytics/events", json=EVENT).json()["code"] == "analytics_disabled"


def test_event_is_refused_after_opting_out(owner):
    set_opt_in(owner, True)
    set_opt_in(owner, False)

    assert owner.post("/analytics/events", json=EVENT).status_code == 403


def test_events_of_all_users_share_one_count(context, owner, clerk):
    for caller in [owner, clerk]:
        set_opt_in(caller, True)
        caller.post("/analytics/events", json=EVENT)

    with context.begin() as unit:
        assert unit.session.scalars(select(UsageCount.event_count)).all() == [2]


@pytest.mark.parametrize("body", [{"name": "Niamh Byrne"}, {**EVENT, "client": "Niamh Byrne"}])
def test_free_text_is_refused(owner, body):
    set_opt_in(owner, True)

    assert owner.post("/analytics/events", json=body).status_code == 422
