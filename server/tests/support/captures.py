"""Submits captures through the API, as the app's outbox does."""

from uuid import uuid4

from tests.support.callers import read_json
from tests.support.factories import CAPTURED_AT


def build_capture_body(kind, **fields):
    return {"id": str(uuid4()), "kind": kind, "capturedAt": CAPTURED_AT.isoformat(), **fields}


def create_capture(caller, kind, **fields):
    """Return the capture's id."""
    return read_json(caller.post("captures", json=build_capture_body(kind, **fields)))["id"]


def upload_media(caller, capture_id, content, index=0):
    return caller.post(
        f"/captures/{capture_id}/media",
        data={"index": index},
        files={"file": ("upload", content, "application/octet-stream")},
    )


def submit_capture(caller, kind, files=(), **fields):
    """Create, upload and submit a capture without running its jobs. Return its id."""
    capture_id = create_capture(caller, kind, **fields)
    for index, content in enumerate(files):
        read_json(upload_media(caller, capture_id, content, index))
    read_json(caller.post(f"/captures/{capture_id}/submit"))
    return capture_id


def list_capture_drafts(caller, capture_id):
    """Return each of the capture's drafts in full, in dictated order."""
    items = read_json(caller.get("drafts", params={"captureId": capture_id}))["items"]
    return [read_json(caller.get(f"drafts/{item['id']}")) for item in items]


def draft_capture(caller, kind, files=(), **fields):
    """Submit a capture, run the pipeline and return the capture's drafts."""
    capture_id = submit_capture(caller, kind, files, **fields)
    context = caller.client.app.state.context
    context.adapters.job_queue.run_pending_jobs(context)
    return list_capture_drafts(caller, capture_id)


def draft_text(caller, text, **fields):
    """Return the one draft that the pipeline makes from typed `text`."""
    [draft] = draft_capture(caller, "text", text=text, **fields)
    return draft


def list_sources(caller, draft_id):
    return read_json(caller.get(f"drafts/{draft_id}/sources"))["items"]
