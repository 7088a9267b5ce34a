from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from backsheet.models.audit import AuditEvent
from tests.support.callers import read_json
from tests.support.captures import create_capture
from tests.support.draft_calls import archive_and_delete_draft
from tests.support.factories import create_matter, insert_draft


def list_events(caller, **params):
    return read_json(caller.get("audit-events", params=params))["items"]


def list_actions(caller, **params):
    return [event["action"] for event in list_events(caller, **params)]


def test_event_names_its_actor_device_and_entity(clerk, viewer):
    body = {"title": "Re Walsh", "clientName": "Áine Walsh"}
    read_json(clerk.post("matters", json=body, headers={"X-Device-Name": "Declan%E2%80%99s%20Pixel"}))

    event = list_events(viewer)[0]

    assert (event["actorId"], event["actorName"]) == (str(clerk.member_id), "Declan Moore")
    assert (event["action"], event["entityName"]) == ("matter.created", "Re Walsh")
    assert event["detail"] == {"deviceName": "Declan’s Pixel"}


def test_events_are_listed_newest_first(owner):
    matter = create_matter(owner)
    for status in ("closed", "open"):
        read_json(owner.patch(f"matters/{matter['id']}", json={"status": status}))

    assert list_actions(owner) == ["matter.reopened", "matter.closed", "matter.created", "workspace.created"]


def test_events_filter_by_member(owner, clerk):
    create_matter(clerk)

    assert list_actions(owner, actorId=str(clerk.member_id)) == ["matter.created"]


def test_events_filter_by_action(owner):
    create_matter(owner)

    assert list_actions(owner, action="workspace.created") == ["workspace.created"]


@pytest.mark.parametrize(
    ("local_date", "expected_count"), [("2024-07-01", 0), ("2024-07-02", 1), ("2024-07-03", 0)]
)
def test_date_filter_uses_the_local_date_in_summer_time(owner, context, local_date, expected_count):
    with context.begin() as unit:
        unit.session.add(
            AuditEvent(
                workspace_id=owner.workspace_id,
                action="matter.created",
                entity_type="matter",
                entity_id=uuid4(),
                detail={},
                created_at=datetime(2024, 7, 1, 23, 30, tzinfo=UTC),
            )
        )

    assert len(list_events(owner, fromDate=local_date, toDate=local_date)) == expected_count


def test_events_of_a_deleted_draft_lose_its_name(owner):
    draft_id = insert_draft(owner)

    archive_and_delete_draft(owner, draft_id)

    assert [event["entityName"] for event in list_events(owner) if event["entityId"] == draft_id] == [
        None,
        None,
    ]


def test_entity_name_never_comes_from_another_workspace(owner, other_owner):
    create_capture(owner, "text", text="A note.", id=create_matter(other_owner)["id"])

    assert list_events(owner)[0]["entityName"] is None


def test_actors_include_a_removed_member_and_exclude_one_who_never_acted(owner, clerk, viewer):
    create_matter(clerk)
    owner.delete(f"members/{clerk.member_id}").raise_for_status()

    actors = read_json(viewer.get("audit-actors"))["items"]

    assert [actor["displayName"] for actor in actors] == ["Aoife Brennan", "Declan Moore"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_events SET action = 'x'",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
        "DELETE FROM members",
    ],
)
def test_database_refuses_to_change_an_event(owner, context, statement):
    with pytest.raises(DBAPIError, match="append-only"), context.begin() as unit:
        unit.session.execute(text(statement))
