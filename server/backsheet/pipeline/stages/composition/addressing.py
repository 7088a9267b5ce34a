"""Gives a draft its recipients, salutation, closing and subject."""

from collections.abc import Sequence

from email_validator import EmailNotValidError, validate_email

from backsheet.core.enums import ContactRole, DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.contacts import Contact
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.documents.formatting import join_non_empty
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    MATTER_NOUNS,
    ORGANIZATION_WORDS,
    PERSONAL_TITLES,
)
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.matching.contacts import OPPONENT_ROLES, find_contact, list_name_words
from backsheet.pipeline.stages.matching.name_words import split_name

IMPERSONAL_ADDRESSEES = load_words("correspondence.impersonal_addressees")
NON_PERSONAL_WORDS = ORGANIZATION_WORDS | load_words("attendance.role_words") | {"the", "side"}
IMPERSONAL_SALUTATION = "Dear Colleagues"
SUBJECT_SEPARATOR = " – "
MAX_SUBJECT_LENGTH = 1000


def resolve_recipients(recipients: Sequence[Recipient], contacts: Sequence[Contact]) -> list[Recipient]:
    resolved = [resolve_recipient(recipient, contacts) for recipient in recipients]
    return [recipient for index, recipient in enumerate(resolved) if recipient not in resolved[:index]]


def resolve_recipient(recipient: Recipient, contacts: Sequence[Contact]) -> Recipient:
    if recipient.email or recipient.address:
        return recipient
    if "@" in recipient.name:
        return parse_email_address(recipient, contacts)
    contact = find_contact(recipient.name, contacts)
    return contact.to_recipient() if contact else recipient


def parse_email_address(recipient: Recipient, contacts: Sequence[Contact]) -> Recipient:
    try:
        email = validate_email(recipient.name, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return recipient
    return next(
        (contact.to_recipient() for contact in contacts if contact.email == email), Recipient(email=email)
    )


def choose_fee_note_addressee(dictated: Sequence[Recipient], matter: MatterRecord | None) -> list[Recipient]:
    """A fee note goes to the instructing solicitor, whatever name was used for the firm."""
    solicitors = (
        [contact for contact in matter.contacts if contact.role is ContactRole.SOLICITOR] if matter else []
    )
    if not solicitors or any(recipient.email or recipient.address for recipient in dictated):
        return list(dictated)
    named = next(filter(None, (find_contact(recipient.name, solicitors) for recipient in dictated)), None)
    return [(named or solicitors[0]).to_recipient()]


def get_default_salutation(
    recipients: Sequence[Recipient], document_type: DocumentType, style_rules: StyleRules
) -> str:
    """Mr or Ms is never inferred."""
    names = [get_salutation_name(recipient.name, document_type) for recipient in recipients]
    personal_salutation = f"Dear {' and '.join(names)}" if names and all(names) else IMPERSONAL_SALUTATION
    return style_rules.salutation or truncate_text(personal_salutation)


def get_salutation_name(name: str, document_type: DocumentType) -> str:
    """Return an empty string unless `name` is a person's."""
    keys, words = split_name(name), name.split()
    if not keys or not NON_PERSONAL_WORDS.isdisjoint(keys):
        return ""
    if keys[0] in PERSONAL_TITLES:
        return f"{words[0]} {words[-1]}" if len(words) == 3 and "justice" not in keys else name
    return words[0] if document_type is DocumentType.EMAIL else name


def get_default_closing(salutation: str) -> str:
    keys = split_name(salutation)
    if "chara" in keys or "chairde" in keys:
        return "Is mise, le meas"
    return "Yours faithfully" if IMPERSONAL_ADDRESSEES.intersection(keys[-1:]) else "Yours sincerely"


def build_subject(topic: str, document_type: DocumentType, matter: MatterRecord | None) -> str:
    """Only a letter or email takes the matter's title, because the other types print it themselves."""
    parts = topic.split(SUBJECT_SEPARATOR)
    if matter:
        matter_words = (
            MATTER_NOUNS
            | FUNCTION_WORDS
            | set(split_name(f"{matter.title} {matter.client_name} {matter.reference}"))
        )
        parts = [part for part in parts if not matter_words.issuperset(split_name(part))]
        if document_type in CORRESPONDENCE_TYPES and not any(matter.title in part for part in parts):
            parts.insert(0, matter.title)
    return truncate_text(join_non_empty(SUBJECT_SEPARATOR, *parts), MAX_SUBJECT_LENGTH)


def list_recipient_flags(body: DraftBody, matter: MatterRecord | None) -> list[ReviewFlag]:
    if not body.recipients:
        return [create_recipient_flag("You did not say who this is for. Add a recipient.")]
    contact_names = {contact.name for contact in matter.contacts} if matter else set()
    return [
        create_recipient_flag(
            f"There is no address for “{recipient.name}”. Add one, or choose a contact.", recipient.name
        )
        for recipient in (*body.recipients, *body.copy_recipients)
        if not (recipient.email or recipient.address or recipient.name in contact_names)
    ]


def list_salutation_flags(body: DraftBody, contacts: Sequence[Contact]) -> list[ReviewFlag]:
    """Flag a salutation that greets one of `contacts` who is not a recipient."""
    recipient_words = {word for recipient in body.recipients for word in split_name(recipient.name)}
    greeted = find_contact(body.salutation.rpartition(" ")[2], contacts)
    if greeted is None or not recipient_words or recipient_words & set(list_name_words(greeted.name)):
        return []
    message = f"This greets {greeted.name} but is addressed to someone else. Check who it should go to."
    return [create_recipient_flag(message, body.salutation)]


def list_disclosure_flags(body: DraftBody, contacts: Sequence[Contact]) -> list[ReviewFlag]:
    """Flag a message that goes to both sides, because it may be privileged."""
    names = {recipient.name for recipient in (*body.recipients, *body.copy_recipients)}
    readers = [contact for contact in contacts if contact.name in names]
    opponents = [contact for contact in readers if contact.role in OPPONENT_ROLES]
    is_to_own_side = any(
        contact.role not in OPPONENT_ROLES and contact.to_recipient() in body.recipients
        for contact in readers
    )
    if not is_to_own_side:
        return []
    return [
        create_recipient_flag(
            f"{contact.name} is on the other side. Check that they should see this.", contact.name
        )
        for contact in opponents
    ]


def create_recipient_flag(message: str, quote: str = "") -> ReviewFlag:
    return ReviewFlag(code=FlagCode.UNCERTAIN_RECIPIENT, message=message, quote=quote)
