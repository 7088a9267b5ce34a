"""A workspace with a real row for every id that a route takes."""

from dataclasses import dataclass

from backsheet.core.enums import DocumentType, Role
from tests.support.callers import Caller, add_member, generate_email_address, read_json, sign_up_owner
from tests.support.captures import create_capture, upload_media
from tests.support.dispatch_calls import insert_fee_note, post_dispatch, share_draft
from tests.support.draft_calls import archive_draft, get_draft
from tests.support.factories import create_matter, insert_draft
from tests.support.fee_calls import issue_fee, post_payment
from tests.support.media import build_recording
from tests.support.template_calls import upload_letterhead

RECORDING = build_recording(seconds=1)


@dataclass(frozen=True)
class Practice:
    owner: Caller
    clerk: Caller
    viewer: Caller
    removed_member: Caller
    # Row ids and draft versions, by the name of their placeholder in a route case.
    values: dict


def run_pending_jobs(client):
    context = client.app.state.context
    context.adapters.job_queue.run_pending_jobs(context)


def create_practice(client):
    owner = sign_up_owner(client)
    owner.patch("", json={"vatNumber": "IE6388047V"}).raise_for_status()
    clerk = add_member(owner, Role.CLERK, "Declan Moore")
    viewer = add_member(owner, Role.VIEWER, "Sadhbh Nolan")
    removed_member = add_member(owner, Role.CLERK, "Ciara Walsh")
    owner.delete(f"members/{removed_member.member_id}").raise_for_status()

    def create_row(path, **body):
        return read_json(owner.post(path, json=body))["id"]

    matter = create_matter(owner)
    values = {
        "workspace_id": str(owner.workspace_id),
        "actor_id": str(owner.member_id),
        "matter_id": matter["id"],
        "member_id": create_row("members", email=generate_email_address(), role="clerk"),
        "action_id": create_row("actions", text="Serve the defence", matterId=matter["id"]),
        "term_id": create_row("vocabulary", term="Ó Dálaigh"),
        "template_id": read_json(upload_letterhead(owner, "letter"))["id"],
        **create_drafts(owner, matter),
        **create_dispatches(owner, matter),
        **create_fees(owner, matter),
        "export_id": create_row("exports"),
    }
    run_pending_jobs(client)
    return Practice(owner, clerk, viewer, removed_member, values)


def create_drafts(owner, matter):
    draft = get_draft(owner, insert_fee_note(owner, matter))
    archived_draft = archive_draft(owner, insert_draft(owner, matter=matter))
    unsubmitted_capture_id = create_capture(owner, "audio")
    read_json(upload_media(owner, unsubmitted_capture_id, RECORDING))
    return {
        "draft_id": draft["id"],
        "version": draft["version"],
        "version_id": read_json(owner.get(f"drafts/{draft['id']}/versions"))["items"][0]["id"],
        "fee_line_id": draft["feeLines"][0]["id"],
        "capture_id": draft["captureId"],
        "archived_draft_id": archived_draft["id"],
        "archived_version": archived_draft["version"],
        "block_id": archived_draft["body"]["blocks"][0]["id"],
        "unsubmitted_capture_id": unsubmitted_capture_id,
    }


def create_dispatches(owner, matter):
    sent_dispatch = read_json(post_dispatch(owner, insert_draft(owner, DocumentType.LETTER, matter=matter)))
    shared_dispatch = share_draft(owner, insert_draft(owner, DocumentType.LETTER, matter=matter))
    return {
        "sent_draft_id": sent_dispatch["draftId"],
        "dispatch_id": sent_dispatch["id"],
        "shared_draft_id": shared_dispatch["draftId"],
        "shared_dispatch_id": shared_dispatch["id"],
    }


def create_fees(owner, matter):
    part_paid_fee = issue_fee(owner, matter=matter)
    return {
        "fee_note_id": part_paid_fee["id"],
        "payment_id": read_json(post_payment(owner, part_paid_fee, "100.00"))["id"],
        "issued_draft_id": issue_fee(owner, matter=matter)["draftId"],
    }
