from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import update

from backsheet.adapters.protocols import StorageError
from backsheet.core.clock import get_current_time
from backsheet.core.enums import SubscriptionStatus
from backsheet.exports.tasks import MAX_ATTEMPT_COUNT, claim_export, delete_expired_exports, recover_exports
from backsheet.models.exports import DataExport
from backsheet.models.workspaces import Workspace
from tests.support.callers import read_json
from tests.support.draft_calls import archive_and_delete_draft
from tests.support.factories import insert_draft


@pytest.fixture
def export(owner):
    """A pending export."""
    return read_json(owner.post("exports"))


def list_statuses(owner):
    return [export["status"] for export in read_json(owner.get("exports"))["items"]]


def post_download(owner, export):
    return owner.post(f"exports/{export['id']}/downloads")


def update_rows(context, model, **values):
    with context.begin() as unit:
        unit.session.execute(update(model).values(**values))


def test_finished_export_has_a_signed_url(owner, export, run_jobs, storage):
    run_jobs()

    [storage_key] = storage.list_keys("")
    assert f"{storage_key}?signature=" in read_json(post_download(owner, export))["url"]


def test_unfinished_export_cannot_be_downloaded(owner, export):
    assert post_download(owner, export).json()["code"] == "export_unavailable"


def test_export_works_after_the_trial_has_expired(owner, context, run_jobs):
    update_rows(context, Workspace, subscription_status=SubscriptionStatus.EXPIRED)

    export = read_json(owner.post("exports"))
    run_jobs()

    assert post_download(owner, export).is_success


def test_repeated_request_returns_the_unfinished_export(owner, export):
    assert read_json(owner.post("exports"))["id"] == export["id"]


def test_new_export_replaces_the_previous_zip(owner, export, run_jobs, storage):
    run_jobs()

    new_export = read_json(owner.post("exports"))
    run_jobs()

    assert list(storage.list_keys("")) == [f"{owner.workspace_id}/exports/{new_export['id']}.zip"]


def test_expired_export_is_deleted(owner, export, context, run_jobs, storage):
    run_jobs()
    update_rows(context, DataExport, expires_at=get_current_time())

    delete_expired_exports(context)
    run_jobs()

    assert post_download(owner, export).status_code == 404
    assert list(storage.list_keys("")) == []


def test_lost_job_message_is_enqueued_again(owner, export, context, job_queue, run_jobs):
    job_queue.pending_jobs.clear()

    recover_exports(context)
    run_jobs()

    assert list_statuses(owner) == ["ready"]


@pytest.mark.parametrize(("idle_minutes", "expected_status"), [(1, "running"), (60, "ready")])
def test_running_export_restarts_only_after_the_timeout(
    owner, export, context, run_jobs, idle_minutes, expected_status
):
    claim_export(context, UUID(export["id"]))
    update_rows(context, DataExport, last_progress_at=get_current_time() - timedelta(minutes=idle_minutes))

    recover_exports(context)
    run_jobs()

    assert list_statuses(owner) == [expected_status]


def test_export_fails_after_repeated_storage_errors(owner, export, context, run_jobs, storage):
    storage.put_object = Mock(side_effect=StorageError("PutObject failed"))

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        run_jobs()
        recover_exports(context)

    assert storage.put_object.call_count == MAX_ATTEMPT_COUNT
    assert list_statuses(owner) == ["failed"]


def test_permanent_deletion_discards_a_stored_export(owner, export, run_jobs, storage):
    draft_id = insert_draft(owner)
    run_jobs()

    archive_and_delete_draft(owner, draft_id)
    run_jobs()

    assert list_statuses(owner) == ["discarded"]
    assert list(storage.list_keys("")) == []


def test_permanent_deletion_during_the_upload_leaves_no_zip(owner, export, run_jobs, storage):
    draft_id = insert_draft(owner)
    put_object = storage.put_object

    def put_object_after_deletion(*arguments):
        archive_and_delete_draft(owner, draft_id)
        run_jobs()
        put_object(*arguments)

    storage.put_object = put_object_after_deletion
    run_jobs()

    assert list_statuses(owner) == ["discarded"]
    assert list(storage.list_keys("")) == []
