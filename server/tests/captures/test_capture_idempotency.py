from concurrent.futures import ThreadPoolExecutor

from tests.support.callers import read_json
from tests.support.captures import build_capture_body, create_capture, upload_media
from tests.support.draft_calls import archive_and_delete_draft, list_draft_ids
from tests.support.factories import expire_trial
from tests.support.media import build_recording

RECORDING = build_recording()


def send_capture(caller, body):
    """Make all three calls, as the outbox does after a restart. Return the media key."""
    read_json(caller.post("captures", json=body))
    media_key = read_json(upload_media(caller, body["id"], RECORDING))["mediaKey"]
    read_json(caller.post(f"/captures/{body['id']}/submit"))
    return media_key


def test_a_replayed_capture_has_one_media_key_and_one_draft(owner, storage, run_jobs):
    body = build_capture_body("audio")
    first_key = send_capture(owner, body)
    run_jobs()

    second_key = send_capture(owner, body)
    run_jobs()

    assert list(storage.list_keys("")) == [first_key] == [second_key]
    assert len(list_draft_ids(owner)) == 1


def test_concurrent_replays_have_one_media_key_and_one_draft(owner, storage, run_jobs):
    body = build_capture_body("audio")

    with ThreadPoolExecutor(8) as executor:
        media_keys = set(executor.map(lambda _: send_capture(owner, body), range(8)))
    run_jobs()

    assert len(media_keys) == 1
    assert set(storage.list_keys("")) == media_keys
    assert len(list_draft_ids(owner)) == 1


def test_a_replay_after_permanent_deletion_revives_nothing(owner, storage, run_jobs):
    body = build_capture_body("audio")
    send_capture(owner, body)
    run_jobs()
    archive_and_delete_draft(owner, *list_draft_ids(owner))

    send_capture(owner, body)
    run_jobs()

    assert (list_draft_ids(owner), list(storage.list_keys(""))) == ([], [])


def test_a_replay_after_the_trial_expired_succeeds(owner, context):
    body = build_capture_body("audio")
    media_key = send_capture(owner, body)
    expire_trial(context, owner)

    assert send_capture(owner, body) == media_key


def test_a_new_capture_is_refused_after_the_trial_expired(owner, context):
    expire_trial(context, owner)

    assert owner.post("captures", json=build_capture_body("audio")).status_code == 402


def test_an_unsubmitted_capture_is_refused_after_the_trial_expired(owner, context):
    capture_id = create_capture(owner, "text", text="Adjourned.")
    expire_trial(context, owner)

    assert owner.post(f"/captures/{capture_id}/submit").status_code == 402
