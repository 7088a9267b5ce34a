"""Snapshots of each document type, for the rendering tests and the rendering benchmark."""

from datetime import date
from decimal import Decimal
from io import BytesIO

from PIL import Image, ImageDraw

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, DraftBody, Recipient
from backsheet.documents.fees import FeeLine, FeeLineKind
from backsheet.documents.snapshot import DocumentFacts, DocumentSnapshot, Sender
from backsheet.documents.style import StyleRules

ADDRESSEE = Recipient(name="Orla Keane", firm="Keane & Co", address="12 Ormond Quay\nDublin 7")
PRACTICE = {
    "chambers_name": "Law Library",
    "jurisdiction": "ireland",
    "address": "Four Courts\nDublin 7",
    "dx": "810123",
    "phone": "01 555 0142",
    "currency": "EUR",
    "is_vat_registered": True,
    "vat_number": "IE1234567T",
    "bank_details": "IBAN IE29 AIBK 9311 5212 3456 78\nBIC AIBKIE2D",
    "fee_note_legend": "",
}
MATTER = {
    "title": "Byrne v Harbour Freight Ltd",
    "client_name": "Niamh Byrne",
    "reference": "BYR/2026/014",
    "solicitor_reference": "OK/771",
    "court": "The High Court",
    "record_number": "2025/1234 P",
}
PARAGRAPH_TEXT = (
    "I have considered the replies to particulars and the engineer’s report. Applying Morrissey v Health "
    "Service Executive [2020] IESC 6, the plaintiff is likely to succeed on liability, although the claim "
    "for €31,200 in special damages must be vouched before the case is set down for trial."
)


def build_paragraph_blocks(paragraph_count, block_type=BlockType.PARAGRAPH):
    return [Block(type=block_type, text=PARAGRAPH_TEXT) for _ in range(paragraph_count)]


def build_fixed_line(amount="1500.00", description="Brief fee", **fields):
    return FeeLine(kind=FeeLineKind.FIXED, description=description, amount=Decimal(amount), **fields)


def build_sample_snapshot(
    document_type=DocumentType.LETTER, *, practice=None, matter=None, facts=None, fee_lines=(), **body_fields
):
    """`practice`, `matter` and `facts` override single fields of the defaults."""
    default_facts = {
        "counsel_name": "Aoife Brennan BL",
        "practice": PRACTICE | (practice or {}),
        "matter": MATTER | (matter or {}),
        "addressee": ADDRESSEE,
        "addressee_reference": MATTER["solicitor_reference"],
        "document_date": date(2027, 1, 8),
        "style_rules": StyleRules(),
        "letterhead_key": None,
        "footer_text": "",
        "vat_rate_pct": Decimal(23),
    }
    return DocumentSnapshot(
        type=document_type,
        body=DraftBody(**body_fields),
        fee_lines=fee_lines,
        facts=DocumentFacts(**default_facts | (facts or {})),
        sender=Sender(display_name="Declan Moore", sign_off="Kind regards", email="declan@example.com"),
    )


def build_letterhead_image(image_format="JPEG"):
    image = Image.new("RGB", (1800, 300), "#14284B")
    ImageDraw.Draw(image).text((900, 150), "Brennan Chambers", fill="white", anchor="mm", font_size=110)
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()
