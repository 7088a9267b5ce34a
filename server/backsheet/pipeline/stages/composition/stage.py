"""Completes the dictated content from the matter and the house style."""

from backsheet.core.enums import DocumentType
from backsheet.documents.content import DraftContent
from backsheet.documents.formatting import join_non_empty
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.composition.addressing import (
    SUBJECT_SEPARATOR,
    build_subject,
    choose_fee_note_addressee,
    create_recipient_flag,
    get_default_closing,
    get_default_salutation,
    list_recipient_flags,
    resolve_recipients,
)
from backsheet.pipeline.stages.contracts import DraftingContext, MatterRecord
from backsheet.pipeline.stages.interpretation.instruction.header import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.matching.stage import MatterMatch


def compose_body(parsed: ParsedDraft, match: MatterMatch, context: DraftingContext) -> DraftContent:
    content = parsed.content.model_copy(
        update={"body": parsed.content.body.model_copy(), "review_flags": list(parsed.content.review_flags)}
    )
    topic = join_non_empty(
        SUBJECT_SEPARATOR, "" if match.matter else parsed.matter_name, content.body.subject
    )
    content.body.subject = build_subject(topic, parsed.type, match.matter)
    style_rules = context.style_rules.get(parsed.type, StyleRules())
    if parsed.type in CORRESPONDENCE_TYPES:
        # A contact's name has no Mr or Ms, so a dictated one is taken before the name is replaced.
        if any(recipient.name.startswith(("Mr", "Ms", "Miss ")) for recipient in content.body.recipients):
            content.body.salutation = content.body.salutation or get_default_salutation(
                content.body.recipients, parsed.type, style_rules
            )
        if match.matter is None:
            borrow_addresses(content, match)
    address_content(content, parsed.type, match.matter, style_rules)
    return content


def borrow_addresses(content: DraftContent, match: MatterMatch) -> None:
    """Address an unfiled draft from the candidate matters' contacts, and ask the user to check."""
    dictated = content.body.recipients
    content.body.recipients = resolve_recipients(
        dictated, [contact for matter in match.candidates for contact in matter.contacts]
    )
    content.review_flags += [
        create_recipient_flag(
            f"No matter is chosen. Check that this should go to {recipient.name}.", recipient.name
        )
        for recipient in content.body.recipients
        if recipient not in dictated
    ]


def address_content(
    content: DraftContent, document_type: DocumentType, matter: MatterRecord | None, style_rules: StyleRules
) -> None:
    """Fill in each of the recipients, salutation and closing that `content` lacks."""
    body = content.body
    if document_type is DocumentType.FEE_NOTE:
        body.recipients = choose_fee_note_addressee(body.recipients, matter)
        return
    contacts = matter.contacts if matter else ()
    body.recipients = resolve_recipients(body.recipients, contacts)
    body.copy_recipients = resolve_recipients(body.copy_recipients, contacts)
    if document_type not in CORRESPONDENCE_TYPES:
        return
    if not body.recipients and not body.salutation and (solicitors := choose_fee_note_addressee([], matter)):
        body.recipients = solicitors
        message = f"You did not say who this is for, so it is addressed to {solicitors[0].name}."
        content.review_flags.append(create_recipient_flag(message, solicitors[0].name))
    content.review_flags += list_recipient_flags(body, matter)
    body.salutation = body.salutation or get_default_salutation(body.recipients, document_type, style_rules)
    if document_type is DocumentType.LETTER:
        body.closing = body.closing or get_default_closing(body.salutation)
