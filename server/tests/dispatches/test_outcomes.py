from datetime import timedelta

import pytest
from sqlalchemy import update

from backsheet.adapters.protocols import StorageError
from backsheet.adapters.smtp_mailer import SmtpMailer
from backsheet.core.clock import get_current_time
from backsheet.dispatches.tasks import recover_dispatches
from backsheet.models.dispatches import Dispatch
from tests.support.callers import read_json
from tests.support.dispatch_calls import list_dispatches, post_dispatch, post_dispatch_command, share_draft
from tests.support.draft_calls import archive_and_delete_draft, archive_draft, edit_block, get_draft
from tests.support.factories import SOLICITOR

MISTYPED_ADDRESS = "olra@keane.example"


class WorkerKilledError(BaseException):
    pass


@pytest.fixture(autouse=True)
def refuse_mistyped_address(smtp_stub):
    smtp_stub.recipient_replies[MISTYPED_ADDRESS] = "550 No such user"


def run_recovery_after_timeout(context):
    with context.begin() as unit:
        unit.session.execute(
            update(Dispatch).values(status_changed_at=get_current_time() - timedelta(minutes=2))
        )
    recover_dispatches(context)


def kill_worker_after_call(run_jobs, target, method_name):
    original_method = getattr(target, method_name)

    def call_and_raise(*arguments):
        original_method(*arguments)
        raise WorkerKilledError

    with pytest.MonkeyPatch.context() as patch, pytest.raises(WorkerKilledError):
        patch.setattr(target, method_name, call_and_raise)
        run_jobs()


def test_a_draft_is_sent_only_once_the_mail_server_accepts_it(owner, letter_id, run_jobs):
    post_dispatch(owner, letter_id)
    status_before_delivery = get_draft(owner, letter_id)["status"]

    run_jobs()

    assert (status_before_delivery, get_draft(owner, letter_id)["status"]) == ("ready", "sent")


def test_the_audit_trail_names_the_clerk_who_sent_it(owner, clerk, letter_id, send_draft):
    send_draft(clerk, letter_id)

    events = read_json(owner.get("audit-events"))["items"]
    assert [event["actorId"] for event in events if event["action"] == "dispatch.sent"] == [
        str(clerk.member_id)
    ]


def test_a_refusal_of_the_only_recipient_leaves_the_draft_ready_with_retry(owner, letter_id, send_draft):
    dispatch = send_draft(owner, letter_id, recipients=[MISTYPED_ADDRESS])

    assert (dispatch["status"], dispatch["canRetry"]) == ("failed", True)
    assert MISTYPED_ADDRESS in dispatch["lastError"]
    assert get_draft(owner, letter_id)["status"] == "ready"


def test_a_refusal_of_one_of_two_recipients_names_that_address(owner, letter_id, send_draft):
    dispatch = send_draft(owner, letter_id, recipients=[SOLICITOR["email"], MISTYPED_ADDRESS])

    assert (dispatch["status"], dispatch["refusedRecipients"]) == ("sent", [MISTYPED_ADDRESS])


def test_a_refusal_of_the_senders_copy_is_not_a_failure(owner, letter_id, send_draft, smtp_stub):
    smtp_stub.recipient_replies[owner.email] = "552 Mailbox full"

    dispatch = send_draft(owner, letter_id)

    assert (dispatch["status"], dispatch["canRetry"]) == ("sent", False)


def test_a_repeated_retry_goes_once_to_the_refused_recipient_only(
    owner, letter_id, send_draft, smtp_stub, run_jobs
):
    dispatch = send_draft(owner, letter_id, recipients=[SOLICITOR["email"], MISTYPED_ADDRESS])
    smtp_stub.recipient_replies.clear()

    for _ in range(2):
        read_json(post_dispatch_command(owner, dispatch, "retry"))
        run_jobs()

    assert [envelope.rcpt_tos for envelope in smtp_stub.envelopes[1:]] == [[MISTYPED_ADDRESS]]
    assert list_dispatches(owner, letter_id)[0]["lastError"] is None


def test_retry_does_not_send_text_that_has_since_been_edited(owner, letter_id, send_draft):
    dispatch = send_draft(owner, letter_id, recipients=[MISTYPED_ADDRESS])
    edit_block(owner, letter_id, text="I do not enclose the replies.")

    assert post_dispatch_command(owner, dispatch, "retry").json()["code"] == "version_conflict"


def test_retry_does_not_repeat_what_a_later_dispatch_delivered(owner, letter_id, send_draft, smtp_stub):
    smtp_stub.data_behavior = "reject"
    failed_dispatch = send_draft(owner, letter_id)
    smtp_stub.data_behavior = "accept"
    send_draft(owner, letter_id)

    assert post_dispatch_command(owner, failed_dispatch, "retry").json()["code"] == "already_sent"


def test_an_unconfirmed_email_is_never_resent_without_a_decision(
    owner, letter_id, send_draft, smtp_stub, context, run_jobs
):
    smtp_stub.data_behavior = "disconnect"
    dispatch = send_draft(owner, letter_id)

    post_dispatch_command(owner, dispatch, "retry")
    run_recovery_after_timeout(context)
    run_jobs()

    assert len(smtp_stub.envelopes) == 1
    assert list_dispatches(owner, letter_id)[0]["status"] == "unconfirmed"
    assert get_draft(owner, letter_id)["status"] == "ready"


@pytest.mark.parametrize(("was_sent", "expected"), [(True, ("sent", False)), (False, ("ready", True))])
def test_a_person_decides_an_unconfirmed_email(owner, letter_id, send_draft, smtp_stub, was_sent, expected):
    smtp_stub.data_behavior = "disconnect"
    dispatch = send_draft(owner, letter_id)

    resolved = read_json(post_dispatch_command(owner, dispatch, "resolve", wasSent=was_sent))

    assert (get_draft(owner, letter_id)["status"], resolved["canRetry"]) == expected


@pytest.mark.parametrize(("was_sent", "expected_status"), [(True, "sent"), (False, "ready")])
def test_a_shared_draft_is_sent_only_if_marked_so(
    owner, letter_id, smtp_stub, run_jobs, was_sent, expected_status
):
    dispatch = share_draft(owner, letter_id)
    run_jobs()

    post_dispatch_command(owner, dispatch, "resolve", wasSent=was_sent)

    assert get_draft(owner, letter_id)["status"] == expected_status
    assert smtp_stub.envelopes == []


def test_a_lost_job_is_requeued(owner, letter_id, job_queue, context, run_jobs, smtp_stub):
    post_dispatch(owner, letter_id)
    job_queue.pending_jobs.clear()

    run_recovery_after_timeout(context)
    run_jobs()

    assert len(smtp_stub.envelopes) == 1


def test_a_job_that_runs_twice_sends_once(owner, letter_id, job_queue, run_jobs, smtp_stub):
    post_dispatch(owner, letter_id)
    job_queue.pending_jobs *= 2

    run_jobs()

    assert len(smtp_stub.envelopes) == 1


def test_a_worker_killed_after_transmitting_leaves_it_unconfirmed(
    owner, letter_id, context, run_jobs, smtp_stub
):
    post_dispatch(owner, letter_id)
    kill_worker_after_call(run_jobs, SmtpMailer, "send_message")

    run_recovery_after_timeout(context)
    run_jobs()

    assert (list_dispatches(owner, letter_id)[0]["status"], len(smtp_stub.envelopes)) == ("unconfirmed", 1)


def test_a_worker_killed_before_connecting_leaves_it_failed(owner, letter_id, context, run_jobs, storage):
    post_dispatch(owner, letter_id)
    kill_worker_after_call(run_jobs, storage, "put_object")

    run_recovery_after_timeout(context)

    assert list_dispatches(owner, letter_id)[0]["status"] == "failed"


def test_an_attempt_that_timed_out_while_storing_does_not_send(
    owner, letter_id, send_draft, context, storage, smtp_stub, monkeypatch
):
    monkeypatch.setattr(storage, "put_object", lambda *_: run_recovery_after_timeout(context))

    dispatch = send_draft(owner, letter_id)

    assert (dispatch["status"], smtp_stub.envelopes) == ("failed", [])


def test_nothing_is_sent_while_its_copy_cannot_be_stored(
    owner, letter_id, send_draft, storage, smtp_stub, monkeypatch
):
    def raise_storage_error(*_):
        raise StorageError

    monkeypatch.setattr(storage, "put_object", raise_storage_error)

    dispatch = send_draft(owner, letter_id)

    assert (dispatch["status"], dispatch["canRetry"], smtp_stub.envelopes) == ("failed", True, [])


def test_no_transaction_is_open_during_the_smtp_call(owner, letter_id, send_draft, context, monkeypatch):
    connection_counts = []

    def count_connections(*_):
        connection_counts.append(context.engine.pool.checkedout())
        return []

    monkeypatch.setattr(SmtpMailer, "send_message", count_connections)

    send_draft(owner, letter_id)

    assert connection_counts == [0]


def test_an_edit_made_after_confirming_is_not_sent(owner, letter_id, run_jobs, smtp_stub):
    post_dispatch(owner, letter_id, channel="email")
    edit_block(owner, letter_id, text="A private afterthought.")

    run_jobs()

    assert b"afterthought" not in smtp_stub.envelopes[0].content
    assert get_draft(owner, letter_id)["hasChangedSinceSent"] is True


def test_a_late_delivery_does_not_revive_an_archived_draft(owner, letter_id, run_jobs):
    post_dispatch(owner, letter_id)
    archive_draft(owner, letter_id)

    run_jobs()

    assert get_draft(owner, letter_id)["status"] == "archived"


def test_permanent_deletion_removes_a_copy_that_a_killed_worker_left(
    owner, letter_id, context, run_jobs, storage
):
    post_dispatch(owner, letter_id)
    kill_worker_after_call(run_jobs, storage, "put_object")
    run_recovery_after_timeout(context)

    archive_and_delete_draft(owner, letter_id)
    run_jobs()

    assert list(storage.list_keys(f"{owner.workspace_id}/")) == []


def test_retry_does_not_repeat_what_a_later_dispatch_may_have_delivered(
    owner, letter_id, send_draft, smtp_stub
):
    smtp_stub.data_behavior = "reject"
    failed_dispatch = send_draft(owner, letter_id)
    smtp_stub.data_behavior = "disconnect"
    send_draft(owner, letter_id)

    response = post_dispatch_command(owner, failed_dispatch, "retry")

    assert (response.status_code, response.json().get("code")) == (409, "dispatch_unconfirmed")


def test_retry_is_allowed_when_the_sender_acknowledged_the_unconfirmed_email(
    owner, letter_id, send_draft, smtp_stub
):
    smtp_stub.data_behavior = "disconnect"
    send_draft(owner, letter_id)
    smtp_stub.data_behavior = "reject"
    failed_dispatch = send_draft(owner, letter_id, acknowledgeWarnings=True)

    assert read_json(post_dispatch_command(owner, failed_dispatch, "retry"))["status"] == "pending"
