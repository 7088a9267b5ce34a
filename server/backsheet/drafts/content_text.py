"""The plain text of a draft's content, for lists and search."""

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.content import DraftContent
from backsheet.documents.fees import FeeLine
from backsheet.documents.labels import DOCUMENT_TYPE_LABELS

MAX_TITLE_LENGTH = 80
MAX_EXCERPT_LENGTH = 200
ADDRESSED_TYPES = (DocumentType.LETTER, DocumentType.EMAIL, DocumentType.FEE_NOTE)
PROSE_BLOCK_TYPES = (BlockType.PARAGRAPH, BlockType.NUMBERED_PARAGRAPH, BlockType.BULLET)


def build_title(document_type: DocumentType, content: DraftContent) -> str:
    """Return, for example, "Letter to Orla Keane", "Advice on Proofs" or "Attendance note"."""
    body = content.body
    label = DOCUMENT_TYPE_LABELS[document_type]
    title = label.capitalize() if body.title.lower() in ("", label.lower()) else body.title
    if document_type in ADDRESSED_TYPES and body.recipients:
        addressee = body.recipients[0]
        if name := addressee.name or addressee.firm or addressee.email:
            title = f"{title} to {name}"
    return truncate_text(title, MAX_TITLE_LENGTH)


def build_excerpt(content: DraftContent) -> str:
    """Use the first of these that has text: fee lines, summary, prose, any block."""
    blocks = content.body.blocks
    text = (
        "; ".join(line.description for line in content.fee_lines if line.description)
        or " ".join(block.text for block in blocks if block.type is BlockType.SUMMARY)
        or " ".join(block.text for block in blocks if block.type in PROSE_BLOCK_TYPES)
        or " ".join(block.text for block in blocks if block.type is not BlockType.HEADING)
    )
    return truncate_text(text, MAX_EXCERPT_LENGTH)


def truncate_text(text: str, max_length: int) -> str:
    """Return one line, cut after a whole word."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else line[:max_length].rsplit(" ", 1)[0] + "…"


def get_item_text(item: Block | FeeLine) -> str:
    parts = (
        (item.label, item.text) if isinstance(item, Block) else (item.description, item.payee, item.reference)
    )
    return " ".join(filter(None, parts))


def get_content_text(content: DraftContent) -> str:
    """Return every printed field, the main text first."""
    body = content.body
    texts = [*map(get_item_text, body.blocks), *map(get_item_text, content.fee_lines)]
    texts += [body.title, body.subject, *body.markings, body.salutation, body.closing, *body.enclosures]
    for recipient in body.recipients + body.copy_recipients:
        texts += [recipient.name, recipient.firm, recipient.address, recipient.email or ""]
    return "\n".join(filter(None, texts))
