"""Everything that a document prints, detached from the database."""

from datetime import date
from decimal import Decimal

from backsheet.core.enums import Currency, DocumentType, Jurisdiction
from backsheet.core.schemas import ApiModel
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.fees import FeeLine
from backsheet.documents.formatting import format_date
from backsheet.documents.labels import DOCUMENT_TYPE_LABELS
from backsheet.documents.style import StyleRules


class PracticeFacts(ApiModel):
    chambers_name: str
    jurisdiction: Jurisdiction
    address: str
    dx: str
    phone: str
    currency: Currency
    is_vat_registered: bool
    vat_number: str | None
    bank_details: str
    fee_note_legend: str


class MatterFacts(ApiModel):
    """Every field is empty for an unfiled draft."""

    title: str = ""
    client_name: str = ""
    reference: str = ""
    solicitor_reference: str = ""
    court: str = ""
    record_number: str = ""


class DocumentFacts(ApiModel):
    """What a document takes from outside its draft's content. Issuing a fee note freezes it."""

    # With post-nominals.
    counsel_name: str
    practice: PracticeFacts
    matter: MatterFacts
    addressee: Recipient
    # The solicitor's reference, unless the addressee is someone else.
    addressee_reference: str
    document_date: date
    style_rules: StyleRules
    letterhead_key: str | None
    footer_text: str
    vat_rate_pct: Decimal
    # Empty until the fee note is issued.
    fee_note_number: str = ""
    replaced_fee_note_number: str = ""

    @property
    def date_text(self) -> str:
        return format_date(self.document_date, self.style_rules.date_format)


class Sender(ApiModel):
    display_name: str
    sign_off: str
    email: str


class DocumentSnapshot(ApiModel):
    type: DocumentType
    body: DraftBody
    fee_lines: list[FeeLine]
    facts: DocumentFacts
    # Signs an email draft and a covering email. Every other document is in counsel's name.
    sender: Sender
    is_cancelled: bool = False

    @property
    def title(self) -> str:
        return self.body.title or DOCUMENT_TYPE_LABELS[self.type]
