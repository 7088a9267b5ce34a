"""One valid request for each route, grouped by who may make it. The grouping is the product's role table.

A string such as "{matter_id}" is a placeholder for one of the practice's values.
"""

from collections.abc import Callable
from dataclasses import dataclass, field

from tests.api import account_bodies
from tests.api.practices import RECORDING
from tests.documents.samples import build_letterhead_image
from tests.support.callers import PASSWORD
from tests.support.factories import CAPTURED_AT, SOLICITOR


@dataclass(frozen=True)
class RouteCase:
    # A function receives the caller and returns the body.
    json: dict | Callable | None = None
    params: dict = field(default_factory=dict)
    # Any other path parameter takes the practice's value of the same name.
    path: dict = field(default_factory=dict)
    data: dict | None = None
    files: dict | None = None


VERSION = {"version": "{version}"}
CONFIRMATION = {"confirmation": "DELETE"}
WORKSPACE = {"name": "Aoife Brennan BL", "jurisdiction": "ireland"}
MATTER = {"title": "Doyle v Ryan", "clientName": "Seán Doyle", "contacts": [SOLICITOR]}
MATTER_IMPORT = {"text": "Title,Client\nDoyle v Ryan,Seán Doyle"}
DISPATCH_TARGET = {"channel": "pdf", "recipients": [SOLICITOR["email"]], "cc": ["clerk@keane.example"]}
PAYMENT = {"id": "{new_id}", "amount": "50.00"}
SOURCE_SPAN = {"start": 0, "end": 3}
DRAFT_EDIT = {
    "body": {
        "recipients": [SOLICITOR],
        "blocks": [{"type": "action", "text": "Lodge the papers", "sourceSpan": SOURCE_SPAN}],
    },
    "feeLines": [{"description": "Advice", "hours": "2.5", "rate": "200", "sourceSpan": SOURCE_SPAN}],
}
ARCHIVED_DRAFT = {"draft_id": "{archived_draft_id}"}
SENT_DRAFT = {"draft_id": "{sent_draft_id}"}
SHARED_DISPATCH = {"draft_id": "{shared_draft_id}", "dispatch_id": "{shared_dispatch_id}"}
UNSUBMITTED_CAPTURE = {"capture_id": "{unsubmitted_capture_id}"}

PUBLIC_CASES = {
    "check_health": RouteCase(),
    "log_in_user": RouteCase(account_bodies.build_login),
    "refresh_tokens": RouteCase(account_bodies.build_refresh),
    "request_link": RouteCase({"email": "{new_email}"}),
    "reset_password": RouteCase(account_bodies.build_password_reset),
    "sign_up_user": RouteCase(
        {"email": "{new_email}", "password": PASSWORD, "displayName": "Aoife", "workspace": WORKSPACE}
    ),
    "verify_link": RouteCase(account_bodies.build_link_verification),
}

# Any signed-in user manages their own account.
USER_CASES = {
    "accept_invitation": RouteCase(account_bodies.build_invitation_acceptance),
    "change_password": RouteCase({"currentPassword": PASSWORD, "newPassword": "another long phrase"}),
    "change_unverified_email": RouteCase(account_bodies.build_email_change),
    "create_workspace": RouteCase(WORKSPACE),
    "delete_account": RouteCase(params=CONFIRMATION),
    "get_current_user": RouteCase(),
    "list_workspaces": RouteCase(),
    "log_out_user": RouteCase(),
    "report_usage_event": RouteCase(account_bodies.build_usage_event),
    "update_current_user": RouteCase({"analyticsOptIn": True}),
}

# Every member reads matters, drafts, fees and the audit trail, and edits their own profile.
VIEWER_CASES = {
    "download_draft_file": RouteCase(),
    "download_sent_copy": RouteCase(path=SENT_DRAFT),
    "download_template_preview": RouteCase(),
    "get_draft": RouteCase(),
    "get_draft_version": RouteCase(),
    "get_fee": RouteCase(),
    "get_matter": RouteCase(),
    "get_sent_message": RouteCase(path=SENT_DRAFT),
    "get_subscription": RouteCase(),
    "get_workspace": RouteCase(),
    "list_actions": RouteCase(),
    "list_audit_actors": RouteCase(),
    "list_audit_events": RouteCase(),
    "list_dispatches": RouteCase(path=SENT_DRAFT),
    "list_draft_sources": RouteCase(),
    "list_draft_versions": RouteCase(),
    "list_drafts": RouteCase(),
    "list_fee_totals": RouteCase(),
    "list_fees": RouteCase(),
    "list_matter_changes": RouteCase(),
    "list_matters": RouteCase(),
    "list_templates": RouteCase(),
    "list_vocabulary_terms": RouteCase(),
    "search_drafts": RouteCase(params={"query": "motion"}),
    "update_profile": RouteCase({"signOff": "Regards"}),
}

# A clerk also captures, edits, sends, archives and restores, and keeps matters, actions, payments
# and the vocabulary.
CLERK_CASES = {
    "archive_draft": RouteCase(VERSION),
    "create_action": RouteCase({"text": "File the affidavit", "matterId": "{matter_id}"}),
    "create_capture": RouteCase(
        {"id": "{new_id}", "kind": "text", "text": "Note.", "capturedAt": CAPTURED_AT.isoformat()}
    ),
    "create_dispatch": RouteCase({"id": "{new_id}", "acknowledgeWarnings": True} | DISPATCH_TARGET | VERSION),
    "create_matter": RouteCase(MATTER),
    "create_vocabulary_term": RouteCase({"term": "Mac Eochaidh"}),
    "delete_action": RouteCase(),
    "delete_vocabulary_term": RouteCase(),
    "draft_fee_reminder": RouteCase(),
    "draft_payment_receipt": RouteCase(),
    "get_dispatch_defaults": RouteCase(),
    "import_matters": RouteCase(MATTER_IMPORT),
    "preview_dispatch_warnings": RouteCase(DISPATCH_TARGET),
    "preview_matter_import": RouteCase(MATTER_IMPORT),
    "record_payment": RouteCase(PAYMENT),
    "regenerate_draft": RouteCase(
        VERSION | {"correctedTexts": [{"sourceIndex": 0, "text": "Fee note. Brief fee 900 euro."}]}
    ),
    "reissue_fee_note": RouteCase(VERSION, path={"draft_id": "{issued_draft_id}"}),
    "resolve_dispatch": RouteCase({"wasSent": True}, path=SHARED_DISPATCH),
    "restore_draft": RouteCase({"version": "{archived_version}"}, path=ARCHIVED_DRAFT),
    "restore_draft_version": RouteCase(VERSION),
    "retry_dispatch": RouteCase(path=SENT_DRAFT),
    "reverse_payment": RouteCase(),
    "submit_capture": RouteCase({}, path=UNSUBMITTED_CAPTURE),
    "update_action": RouteCase({"done": True}),
    "update_draft": RouteCase(VERSION | DRAFT_EDIT),
    "update_matter": RouteCase(MATTER),
    "update_vocabulary_term": RouteCase({"term": "Ó Dubhghaill"}),
    "upload_capture_media": RouteCase(path=UNSUBMITTED_CAPTURE, data={"index": 1}, files={"file": RECORDING}),
}

# Only the owner has templates, practice details, write-offs, members, exports and permanent deletion.
OWNER_CASES = {
    "change_member_role": RouteCase({"role": "viewer"}),
    "create_export_download": RouteCase(),
    "delete_draft": RouteCase(params=CONFIRMATION, path=ARCHIVED_DRAFT),
    "download_fee_report": RouteCase(path={"report": "payments"}),
    "invite_member": RouteCase({"email": "{new_email}", "role": "clerk"}),
    "list_exports": RouteCase(),
    "list_members": RouteCase(),
    "preview_draft_deletion": RouteCase(path=ARCHIVED_DRAFT),
    "remove_letterhead": RouteCase(),
    "remove_member": RouteCase(),
    "request_export": RouteCase(),
    "resend_invitation": RouteCase(),
    "update_template": RouteCase({"footerText": "Law Library, Dublin 7"}),
    "update_workspace": RouteCase({"defaultHourlyRate": "250.00"}),
    "upload_letterhead": RouteCase(files={"file": build_letterhead_image("PNG")}),
    "write_off_fee": RouteCase(PAYMENT),
}

ROUTE_CASES = PUBLIC_CASES | USER_CASES | VIEWER_CASES | CLERK_CASES | OWNER_CASES
