"""Completes the dictated content from the matter and the house style."""

from backsheet.core.enums import ContactRole, DocumentType
from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.contacts import Contact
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
    list_disclosure_flags,
    list_recipient_flags,
    list_salutation_flags,
    resolve_recipients,
)
from backsheet.pipeline.stages.contracts import DraftingContext, MatterRecord
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.word_classes import GIVEN_NAMES
from backsheet.pipeline.stages.matching.contacts import find_contact
from backsheet.pipeline.stages.matching.stage import MatterMatch
from backsheet.pipeline.stages.tokens import create_key


def compose_body(parsed: ParsedDraft, match: MatterMatch, context: DraftingContext) -> DraftContent:
    content = parsed.content.model_copy(
        update={"body": parsed.content.body.model_copy(), "review_flags": list(parsed.content.review_flags)}
    )
    topic = join_non_empty(
        SUBJECT_SEPARATOR, "" if match.matter else parsed.matter_name, content.body.subject
    )
    content.body.subject = build_subject(topic, parsed.type, match.matter)
    if match.matter:
        content.body.blocks = complete_attendees(content.body.blocks, match.matter)
    style_rules = context.style_rules.get(parsed.type, StyleRules())
    if parsed.type in CORRESPONDENCE_TYPES:
        # "Ms Keane" and "Orla" show how counsel addresses her, which the contact's full name does not.
        if any(
            recipient.name.startswith(("Mr", "Ms", "Miss ")) or create_key(recipient.name) in GIVEN_NAMES
            for recipient in content.body.recipients
        ):
            content.body.salutation = content.body.salutation or get_default_salutation(
                content.body.recipients, parsed.type, style_rules
            )
        if match.matter is None:
            borrow_addresses(content, match)
    address_content(content, parsed.type, match.matter, style_rules)
    return content


def complete_attendees(blocks: list[Block], matter: MatterRecord) -> list[Block]:
    """Give each attendee who was only "Orla" or "Client" their full name, and list nobody twice."""
    people = list_people(matter)
    completed: dict[object, Block] = {}
    for block in blocks:
        person = (
            find_contact(block.text, people)
            if block.type is BlockType.ATTENDEE and " " not in block.text
            else None
        )
        if person:
            block = block.model_copy(update={"text": person.name})
        completed.setdefault(block.text if block.type is BlockType.ATTENDEE else block.id, block)
    return list(completed.values())


def list_people(matter: MatterRecord) -> list[Contact]:
    """The client counts even if they are not one of the contacts."""
    has_client = any(
        contact.role is ContactRole.CLIENT or contact.name == matter.client_name
        for contact in matter.contacts
    )
    return [
        *matter.contacts,
        *(
            []
            if has_client or not matter.client_name
            else [Contact(name=matter.client_name, role=ContactRole.CLIENT)]
        ),
    ]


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
    contacts = list_people(matter) if matter else []
    body.recipients = resolve_recipients(body.recipients, contacts)
    body.copy_recipients = resolve_recipients(body.copy_recipients, contacts)
    if document_type not in CORRESPONDENCE_TYPES:
        return
    if not body.recipients and not body.salutation and (solicitors := choose_fee_note_addressee([], matter)):
        body.recipients = solicitors
        message = f"You did not say who this is for, so it is addressed to {solicitors[0].name}."
        content.review_flags.append(create_recipient_flag(message, solicitors[0].name))
    content.review_flags += list_recipient_flags(body, matter)
    content.review_flags += list_salutation_flags(body, contacts) + list_disclosure_flags(body, contacts)
    body.salutation = body.salutation or get_default_salutation(body.recipients, document_type, style_rules)
    if document_type is DocumentType.LETTER:
        body.closing = body.closing or get_default_closing(body.salutation)
