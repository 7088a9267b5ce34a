import pytest

from backsheet.subscriptions.command import run_subscription_command
from tests.support.callers import read_json
from tests.support.draft_calls import post_draft_command
from tests.support.factories import expire_trial
from tests.support.fee_calls import issue_fee
from tests.support.sockets import open_event_socket


def get_status(caller):
    return read_json(caller.get("subscription"))["status"]


def test_every_member_can_read_the_operators_contact(viewer, settings):
    assert read_json(viewer.get("subscription"))["operatorContact"] == settings.operator_contact


def test_trial_expires_without_a_job(context, owner):
    expire_trial(context, owner)

    assert get_status(owner) == "expired"


@pytest.mark.parametrize(
    ("status", "has_entitlement"),
    [("trialing", True), ("active", True), ("past_due", True), ("expired", False), ("cancelled", False)],
)
def test_operator_command_decides_the_entitlement(context, owner, status, has_entitlement):
    expire_trial(context, owner)

    run_subscription_command(context, [owner.email.upper(), status])

    workspace = read_json(owner.get(""))
    assert (workspace["subscriptionStatus"], workspace["hasEntitlement"]) == (status, has_entitlement)


def test_operator_command_reaches_open_apps(context, owner):
    with open_event_socket(owner) as socket:
        run_subscription_command(context, [owner.email, "active"])

        assert socket.receive_json()["type"] == "workspace.updated"


def test_operator_command_names_an_address_that_owns_no_workspace(context, clerk, capsys):
    with pytest.raises(SystemExit):
        run_subscription_command(context, [clerk.email, "active"])

    assert f"owner_email={clerk.email}" in capsys.readouterr().err


def test_workspace_update_cannot_set_the_status(context, owner):
    expire_trial(context, owner)

    owner.patch("", json={"subscriptionStatus": "active", "trialEndsAt": "2099-01-01T00:00:00Z"})

    assert get_status(owner) == "expired"


def test_development_route_is_not_part_of_the_api(owner):
    response = owner.put(f"/dev/workspaces/{owner.workspace_id}/subscription", json={"status": "active"})

    assert response.status_code == 404


def test_fee_note_cannot_be_cancelled_while_its_replacement_could_not_be_issued(context, owner):
    fee = issue_fee(owner)
    expire_trial(context, owner)

    assert post_draft_command(owner, fee["draftId"], "reissue").status_code == 402
