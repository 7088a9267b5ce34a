"""A dispatch is not sent once the circumstances in which it was confirmed have changed."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from backsheet.core.enums import DocumentType
from backsheet.dispatches.tasks import recover_dispatches
from backsheet.models.dispatches import Dispatch
from tests.support.callers import read_json
from tests.support.dispatch_calls import (
    insert_fee_note,
    list_dispatches,
    post_dispatch,
    post_dispatch_command,
)
from tests.support.draft_calls import archive_draft, patch_draft
from tests.support.factories import create_matter, insert_draft, open_draft_row
from tests.support.fee_calls import issue_fee, post_payment


@pytest.fixture
def create_failed_dispatch(send_draft, smtp_stub):
    smtp_stub.data_behavior = "reject"
    return send_draft


def remove_member(owner, member):
    owner.delete(f"members/{member.member_id}").raise_for_status()


def demote_member(owner, member):
    read_json(owner.patch(f"members/{member.member_id}", json={"role": "viewer"}))


def backdate_dispatches(context, minutes):
    with context.begin() as unit:
        unit.session.execute(
            update(Dispatch).values(status_changed_at=Dispatch.status_changed_at - timedelta(minutes=minutes))
        )


def assert_retry_is_refused(caller, dispatch):
    response = post_dispatch_command(caller, dispatch, "retry")
    assert response.status_code == 409
    assert response.json()["message"].endswith("Use Send instead.")


@pytest.mark.parametrize("revoke_access", [remove_member, demote_member])
def test_retry_does_not_send_as_a_member_who_can_no_longer_send(
    owner, clerk, letter_id, create_failed_dispatch, revoke_access
):
    dispatch = create_failed_dispatch(clerk, letter_id)

    revoke_access(owner, clerk)

    assert_retry_is_refused(owner, dispatch)


def test_retry_does_not_send_a_reminder_of_an_outdated_balance(owner, create_failed_dispatch):
    fee = issue_fee(owner)
    dispatch = create_failed_dispatch(owner, read_json(owner.post(f"fees/{fee['id']}/reminders"))["draftId"])

    read_json(post_payment(owner, fee, "10.00"))

    assert_retry_is_refused(owner, dispatch)


def test_retry_does_not_send_the_details_of_the_previous_matter(owner, create_failed_dispatch):
    draft_id = insert_draft(owner, DocumentType.ATTENDANCE_NOTE, matter=create_matter(owner))
    dispatch = create_failed_dispatch(owner, draft_id)

    read_json(patch_draft(owner, draft_id, matterId=create_matter(owner, clientName="Tom Walsh")["id"]))

    assert_retry_is_refused(owner, dispatch)


def test_retry_does_not_send_the_previous_document_type(owner, letter_id, create_failed_dispatch):
    dispatch = create_failed_dispatch(owner, letter_id)

    with open_draft_row(owner, letter_id) as (_, draft):
        draft.type = DocumentType.EMAIL

    assert_retry_is_refused(owner, dispatch)


def test_an_issued_fee_note_can_be_retried_after_its_matter_was_renamed(owner, create_failed_dispatch):
    matter = create_matter(owner)
    dispatch = create_failed_dispatch(owner, insert_fee_note(owner, matter))

    read_json(owner.patch(f"matters/{matter['id']}", json={"title": "Byrne v Dublin Port"}))

    assert read_json(post_dispatch_command(owner, dispatch, "retry"))["status"] == "pending"


@pytest.mark.parametrize("revoke_access", [remove_member, demote_member])
def test_a_pending_dispatch_fails_if_its_sender_can_no_longer_send(
    owner, clerk, letter_id, run_jobs, smtp_stub, revoke_access
):
    read_json(post_dispatch(clerk, letter_id))
    revoke_access(owner, clerk)

    run_jobs()

    assert (list_dispatches(owner, letter_id)[0]["status"], smtp_stub.envelopes) == ("failed", [])


def test_a_pending_dispatch_of_a_deleted_workspace_is_not_sent(owner, clerk, letter_id, run_jobs, smtp_stub):
    read_json(post_dispatch(clerk, letter_id))
    owner.delete("/users/me", params={"confirmation": "DELETE"}).raise_for_status()

    run_jobs()

    assert smtp_stub.envelopes == []


def test_a_pending_dispatch_of_an_archived_draft_is_sent(owner, letter_id, run_jobs, smtp_stub):
    read_json(post_dispatch(owner, letter_id))
    archive_draft(owner, letter_id)

    run_jobs()

    assert len(smtp_stub.envelopes) == 1


def test_a_dispatch_that_no_worker_takes_expires_despite_being_requeued(owner, letter_id, context):
    read_json(post_dispatch(owner, letter_id))

    for _ in range(2):
        backdate_dispatches(context, minutes=8)
        recover_dispatches(context)

    [dispatch] = list_dispatches(owner, letter_id)
    assert (dispatch["status"], dispatch["canRetry"]) == ("failed", True)


def test_a_late_job_does_not_send_an_expired_dispatch(owner, letter_id, context, run_jobs, smtp_stub):
    read_json(post_dispatch(owner, letter_id))
    backdate_dispatches(context, minutes=16)

    run_jobs()

    assert smtp_stub.envelopes == []
