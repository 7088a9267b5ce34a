from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, select, text

from backsheet.models.drafts import Draft
from backsheet.models.users import AuthSession, EmailLink, User
from dev.polling import wait_until
from tests.support.callers import PASSWORD
from tests.support.draft_calls import archive_draft
from tests.support.email_links import request_link
from tests.support.factories import insert_draft, insert_sibling_draft

CONFIRMATION = {"confirmation": "DELETE"}
WAITING_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


def follows_lock_order(context, first_rows, second_rows, send_request):
    """Return whether a request that waits for `first_rows` has left `second_rows` unlocked."""
    with ThreadPoolExecutor() as executor, context.begin() as unit:
        unit.session.execute(first_rows.with_for_update(key_share=True))
        executor.submit(send_request)
        wait_until(lambda: unit.session.scalar(WAITING_LOCK_COUNT))
        return unit.session.scalar(second_rows.with_for_update(key_share=True, skip_locked=True)) is not None


def test_read_is_unaffected_by_a_deletion_between_its_queries(owner):
    draft = archive_draft(owner, insert_draft(owner))
    path = f"drafts/{draft['id']}"
    event.listen(Draft, "load", lambda *_: owner.delete(path, params=CONFIRMATION), once=True)

    assert owner.get(path).json() == draft
    assert owner.get(path).status_code == 404


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("PATCH", "/users/me", {"displayName": "Declan"}, 409),
        ("PUT", "/users/me/password", {"currentPassword": PASSWORD, "newPassword": PASSWORD}, 409),
        ("PUT", "/users/me/email", {"email": "declan@example.com"}, 401),
        ("POST", "/workspaces", {"name": "Declan Moore BL", "jurisdiction": "ireland"}, 401),
    ],
)
def test_write_is_refused_if_the_account_is_deleted_during_it(clerk, method, path, body, expected_status):
    event.listen(AuthSession, "load", lambda *_: clerk.delete("/users/me", params=CONFIRMATION), once=True)

    assert clerk.request(method, path, json=body).status_code == expected_status


def test_account_deletion_locks_email_links_before_the_user(owner, context):
    request_link(owner.client, owner.email)

    assert follows_lock_order(
        context, select(EmailLink.id), select(User.id), lambda: owner.delete("/users/me", params=CONFIRMATION)
    )


def test_deletion_of_siblings_locks_drafts_in_id_order(owner, context):
    draft_id = insert_draft(owner)
    first_id, last_id = sorted([draft_id, insert_sibling_draft(owner, draft_id)])
    archive_draft(owner, last_id)

    assert follows_lock_order(
        context,
        select(Draft.id).filter_by(id=first_id),
        select(Draft.id).filter_by(id=last_id),
        lambda: owner.delete(f"drafts/{last_id}", params=CONFIRMATION | {"includeSiblings": True}),
    )
