"""Readdresses an existing draft when the user chooses or changes its matter."""

from collections.abc import Sequence

from backsheet.core.enums import ContactRole, DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.contacts import Contact
from backsheet.documents.content import DraftContent, FlagCode
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.composition.addressing import (
    SUBJECT_SEPARATOR,
    build_subject,
    create_recipient_flag,
    get_default_closing,
    get_default_salutation,
)
from backsheet.pipeline.stages.composition.stage import address_content
from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.matching.contacts import list_name_words

ROLE_NAMES = {
    ContactRole.CLIENT: "The client",
    ContactRole.EXPERT: "The expert",
    ContactRole.OPPOSING_COUNSEL: "The opposing counsel",
    ContactRole.OPPOSING_SOLICITOR: "The opposing solicitor",
    ContactRole.OTHER: "The addressee",
}


def apply_matter(
    content: DraftContent,
    document_type: DocumentType,
    matter: MatterRecord | None,
    previous_matter: MatterRecord | None,
    style_rules: StyleRules,
) -> DraftContent:
    """Return a copy of `content` for `matter`. No contact of `previous_matter` alone stays a recipient."""
    refiled = content.model_copy(deep=True)
    refiled.review_flags = [
        flag for flag in refiled.review_flags if flag.code is not FlagCode.UNCERTAIN_RECIPIENT
    ]
    body = refiled.body
    body.subject = replace_subject(body.subject, document_type, matter, previous_matter)

    contacts = matter.contacts if matter else ()
    previous_contacts = previous_matter.contacts if previous_matter else ()
    body.recipients = transfer_recipients(body.recipients, previous_contacts, contacts)
    body.copy_recipients = transfer_recipients(body.copy_recipients, previous_contacts, contacts)
    if document_type in CORRESPONDENCE_TYPES:
        clear_stale_greetings(body, content.body.recipients, document_type, style_rules)
        earlier_recipients = [*content.body.recipients, *content.body.copy_recipients]
        refiled.review_flags += [
            create_recipient_flag(
                f"The matter changed, so this now goes to {recipient.name}. Check that it should.",
                recipient.name,
            )
            for recipient in (*body.recipients, *body.copy_recipients)
            if recipient not in earlier_recipients
        ]
        body.recipients = body.recipients or list_vacant_roles(content.body.recipients, previous_contacts)
    address_content(refiled, document_type, matter, style_rules)
    return refiled


def replace_subject(
    subject: str,
    document_type: DocumentType,
    matter: MatterRecord | None,
    previous_matter: MatterRecord | None,
) -> str:
    if previous_matter is None or not subject:
        return build_subject(subject, document_type, matter)
    if previous_matter.title not in subject:
        return subject
    topic = subject.replace(previous_matter.title, "").strip(SUBJECT_SEPARATOR + ":,-")
    return build_subject(topic, document_type, matter)


def transfer_recipients(
    recipients: Sequence[Recipient], previous_contacts: Sequence[Contact], contacts: Sequence[Contact]
) -> list[Recipient]:
    """Replace each previous contact by the one person in the same role, or else remove them."""
    transferred = []
    for recipient in recipients:
        previous = find_same_person(recipient, previous_contacts)
        if previous is None or find_same_person(recipient, contacts):
            transferred.append(recipient)
        elif len(counterparts := [contact for contact in contacts if contact.role is previous.role]) == 1:
            transferred.append(counterparts[0].to_recipient())
    return transferred


def list_vacant_roles(
    recipients: Sequence[Recipient], previous_contacts: Sequence[Contact]
) -> list[Recipient]:
    """A role with no address stops a letter to the other side from defaulting to the solicitor."""
    contacts = filter(None, (find_same_person(recipient, previous_contacts) for recipient in recipients))
    return [Recipient(name=ROLE_NAMES[contact.role]) for contact in contacts if contact.role in ROLE_NAMES]


def find_same_person(recipient: Recipient, contacts: Sequence[Contact]) -> Contact | None:
    return next(
        (
            contact
            for contact in contacts
            if (
                contact.email == recipient.email
                if contact.email and recipient.email
                else contact.name == recipient.name
            )
        ),
        None,
    )


def clear_stale_greetings(
    body: DraftBody,
    previous_recipients: Sequence[Recipient],
    document_type: DocumentType,
    style_rules: StyleRules,
) -> None:
    """Clear a salutation that was only a default, or that names someone who is no longer a recipient."""
    removed_words = {
        word
        for recipient in previous_recipients
        if recipient not in body.recipients
        for word in list_name_words(recipient.name)
    }
    is_default = body.salutation == get_default_salutation(previous_recipients, document_type, style_rules)
    names_recipient = any(
        word in list_name_words(body.salutation)
        for recipient in body.recipients
        for word in list_name_words(recipient.name)
    )
    if (is_default and not names_recipient) or not removed_words.isdisjoint(list_name_words(body.salutation)):
        if body.closing == get_default_closing(body.salutation):
            body.closing = ""
        body.salutation = ""
