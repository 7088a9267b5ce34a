from datetime import timedelta
from unittest.mock import DEFAULT, Mock, patch

import pytest
from sqlalchemy import func, select, update

from backsheet.adapters.protocols import InferenceError, StorageError
from backsheet.models.drafts import Draft, DraftVersion
from backsheet.models.recognition import QueueProgress, RecognitionChunk, StepClaim
from backsheet.pipeline.recovery import recover_stalled_drafts
from tests.support.captures import draft_capture, draft_text, list_sources, submit_capture
from tests.support.draft_calls import (
    archive_and_delete_draft,
    archive_draft,
    get_draft,
    list_draft_ids,
    post_draft_command,
)
from tests.support.marker_search import find_marker_locations
from tests.support.media import build_recording

PART_COUNT = 6
TIMESTAMP_COLUMNS = [
    Draft.last_progress_at,
    QueueProgress.last_progress_at,
    StepClaim.first_claimed_at,
    StepClaim.expires_at,
]


@pytest.fixture
def draft_id(owner):
    """A processing draft whose recording has PART_COUNT chunks."""
    submit_capture(owner, "audio", [build_recording()] * PART_COUNT)
    return list_draft_ids(owner)[0]


@pytest.fixture
def transcribe_speech(speech_recognizer):
    with patch.object(
        speech_recognizer, "transcribe_speech", wraps=speech_recognizer.transcribe_speech
    ) as mock:
        yield mock


@pytest.fixture
def kill_worker_during_chunk(transcribe_speech, run_jobs):
    def run_until_killed():
        transcribe_speech.side_effect = SystemExit
        with pytest.raises(SystemExit):
            run_jobs()
        transcribe_speech.side_effect = None

    return run_until_killed


def run_recovery(context, elapsed_seconds):
    with context.begin() as unit:
        for column in TIMESTAMP_COLUMNS:
            unit.session.execute(
                update(column.class_).values({column: column - timedelta(seconds=elapsed_seconds)})
            )
    recover_stalled_drafts(context)


def count_rows(context, model):
    with context.begin() as unit:
        return unit.session.scalar(select(func.count()).select_from(model))


def test_a_job_that_redis_lost_is_requeued(owner, draft_id, context, job_queue, run_jobs):
    job_queue.pending_jobs.clear()

    run_recovery(context, elapsed_seconds=20)
    run_jobs()

    assert get_draft(owner, draft_id)["status"] == "ready"


def test_a_chunk_whose_worker_died_is_recognised_by_another(
    owner, draft_id, context, run_jobs, kill_worker_during_chunk
):
    kill_worker_during_chunk()
    run_jobs()

    run_recovery(context, elapsed_seconds=40)
    run_jobs()

    assert get_draft(owner, draft_id)["transcript"].count("adjourned") == PART_COUNT


def test_a_storage_outage_is_retried_without_failing_the_draft(owner, draft_id, context, storage, run_jobs):
    with patch.object(storage, "download_object", side_effect=StorageError):
        run_jobs()

    run_recovery(context, elapsed_seconds=40)
    run_jobs()

    assert get_draft(owner, draft_id)["status"] == "ready"


def test_a_duplicated_job_does_no_work_twice(draft_id, context, job_queue, run_jobs, transcribe_speech):
    job_queue.pending_jobs *= 2

    run_jobs()

    assert (transcribe_speech.call_count, count_rows(context, DraftVersion)) == (PART_COUNT, 1)


def test_a_draft_times_out_and_keeps_its_media_when_its_queue_stops(owner, draft_id, context, run_jobs):
    run_recovery(context, elapsed_seconds=91)
    run_jobs()

    assert "took too long" in get_draft(owner, draft_id)["lastError"]
    assert len(list_sources(owner, draft_id)[0]["media"]) == PART_COUNT


def test_a_draft_that_waits_in_a_working_queue_does_not_time_out(owner, context, job_queue):
    submit_capture(owner, "text", text="The motion was adjourned.")
    [waiting_id] = list_draft_ids(owner)
    run_recovery(context, elapsed_seconds=80)
    job_queue.pending_jobs.clear()
    draft_text(owner, "Costs were reserved.")

    run_recovery(context, elapsed_seconds=80)

    assert get_draft(owner, waiting_id)["status"] == "processing"


def test_a_stalled_job_times_out_although_its_queue_is_working(
    owner, draft_id, context, job_queue, run_jobs, kill_worker_during_chunk
):
    kill_worker_during_chunk()
    run_recovery(context, elapsed_seconds=80)
    job_queue.pending_jobs.clear()
    submit_capture(owner, "audio", [build_recording()])
    run_jobs()

    run_recovery(context, elapsed_seconds=11)

    assert get_draft(owner, draft_id)["status"] == "failed"


def test_progress_counts_the_finished_chunks(owner, draft_id, run_jobs, kill_worker_during_chunk):
    kill_worker_during_chunk()

    run_jobs()

    # The killed chunk and the one that it would have enqueued are unfinished.
    assert get_draft(owner, draft_id)["progressPct"] == 100 * (PART_COUNT - 2) // PART_COUNT


def test_retry_resumes_at_the_unfinished_chunks(owner, draft_id, run_jobs, transcribe_speech):
    transcribe_speech.side_effect = [DEFAULT, DEFAULT, InferenceError("status_code=503")]
    run_jobs()
    transcribe_speech.reset_mock(side_effect=True)

    post_draft_command(owner, draft_id, "regenerate")
    run_jobs()

    assert transcribe_speech.call_count == PART_COUNT - 2
    assert get_draft(owner, draft_id)["transcript"].count("adjourned") == PART_COUNT


def test_no_chunk_or_claim_outlives_a_finished_draft(draft_id, context, run_jobs):
    run_jobs()

    assert (count_rows(context, RecognitionChunk), count_rows(context, StepClaim)) == (0, 0)


def test_a_late_job_does_not_revive_an_archived_draft(owner, draft_id, run_jobs, transcribe_speech):
    transcribe_speech.side_effect = lambda *_: archive_draft(owner, draft_id) and DEFAULT

    run_jobs()

    assert (get_draft(owner, draft_id)["status"], transcribe_speech.call_count) == ("archived", 1)


def test_restoring_a_draft_that_was_archived_while_processing_finishes_it(owner, draft_id, run_jobs):
    archive_draft(owner, draft_id)

    post_draft_command(owner, draft_id, "restore")
    run_jobs()

    assert get_draft(owner, draft_id)["status"] == "ready"


def test_a_late_job_leaves_nothing_of_a_deleted_draft(
    owner, draft_id, context, run_jobs, speech_recognizer, transcribe_speech, caplog
):
    def delete_during_third_chunk(*_):
        if transcribe_speech.call_count == 3:
            archive_and_delete_draft(owner, draft_id)
        return DEFAULT

    speech_recognizer.text = "quillfeather"
    transcribe_speech.side_effect = delete_during_third_chunk

    run_jobs()

    assert find_marker_locations(context, "quillfeather", caplog.text) == []
    assert (count_rows(context, Draft), count_rows(context, RecognitionChunk)) == (0, 0)


@pytest.mark.parametrize(("call_seconds", "expected_call_count"), [(30, 1), (25, 2)])
def test_a_slow_interpreter_neither_times_out_a_draft_nor_loses_its_claim(
    owner, context, run_jobs, interpreter, call_seconds, expected_call_count
):
    def simulate_slow_call(*_):
        run_recovery(context, elapsed_seconds=call_seconds)
        run_jobs()
        return DEFAULT

    call = interpreter.interpret_instruction = Mock(
        wraps=interpreter.interpret_instruction, side_effect=simulate_slow_call
    )
    text = "Note. It was adjourned. Then a letter to Orla. Costs were reserved. And mark my fee, €900."

    with patch(
        "backsheet.pipeline.time_limited_interpreter.monotonic",
        side_effect=lambda: call.call_count * call_seconds,
    ):
        drafts = draft_capture(owner, "text", text=text)

    assert ([draft["status"] for draft in drafts], call.call_count) == (["ready"] * 3, expected_call_count)
