"""The layout step: a snapshot becomes the document that each renderer prints."""

import textwrap
from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.documents.formatting import join_non_empty, to_single_line
from backsheet.documents.layout import styles
from backsheet.documents.layout.correspondence import (
    format_recipient_names,
    format_sign_off,
    layout_email_message,
    layout_letter,
    layout_printed_email,
)
from backsheet.documents.layout.elements import Element, Layout, Paragraph, build_paragraphs
from backsheet.documents.layout.fee_note import layout_fee_note
from backsheet.documents.layout.notes import layout_brief, layout_note
from backsheet.documents.snapshot import DocumentFacts, DocumentSnapshot

# Fits one line of the running header, and Word's limit on a document property.
MAX_PROPERTY_LENGTH = 100
# Moving a longer paragraph to the signature's page would leave a large gap behind it.
MAX_KEPT_PARAGRAPH_LENGTH = 600
LAYOUT_FUNCTIONS = {
    DocumentType.FEE_NOTE: layout_fee_note,
    DocumentType.ATTENDANCE_NOTE: layout_note,
    DocumentType.LETTER: layout_letter,
    DocumentType.BRIEF: layout_brief,
    DocumentType.EMAIL: layout_printed_email,
    DocumentType.NOTE: layout_note,
}


def shorten_property(text: str) -> str:
    return textwrap.shorten(to_single_line(text), MAX_PROPERTY_LENGTH, placeholder="…")


def layout_letterhead(facts: DocumentFacts) -> list[Paragraph]:
    practice = facts.practice
    address_lines = [line.strip(" ,") for line in practice.address.splitlines()]
    if practice.chambers_name.casefold() not in practice.address.casefold():
        address_lines.insert(0, practice.chambers_name)
    dx = f"DX {practice.dx}" if practice.dx[:1].isdigit() else practice.dx
    details = join_non_empty(
        "\n",
        join_non_empty(", ", *address_lines),
        join_non_empty(" · ", dx, practice.phone and f"Tel {practice.phone}"),
    )
    return [
        *build_paragraphs(styles.LETTERHEAD_NAME, to_single_line(facts.counsel_name)),
        *build_paragraphs(styles.LETTERHEAD_DETAILS, details or "Barrister"),
    ]


def layout_notations(snapshot: DocumentSnapshot) -> list[Paragraph]:
    enclosures = join_non_empty("; ", *snapshot.body.enclosures)
    copy_names = format_recipient_names(snapshot.body.copy_recipients)
    lines = join_non_empty("\n", enclosures and f"Encl. {enclosures}", copy_names and f"cc: {copy_names}")
    return build_paragraphs(styles.BODY, lines)


def keep_ending_with_signature(elements: list[Element]) -> list[Element]:
    """Prevent a page that holds only the signature: the last paragraph and its heading move with it."""
    marked_elements = []
    is_above_signature = has_text = False
    for element in reversed(elements):
        if not isinstance(element, Paragraph) or len(element.text) > MAX_KEPT_PARAGRAPH_LENGTH:
            is_above_signature = False
        elif is_above_signature and (element.style.keeps_with_next or not has_text):
            has_text = has_text or not element.style.keeps_with_next
            element = replace(element, is_kept_with_signature=True)
        else:
            is_above_signature = element.style is styles.SIGNATURE
        marked_elements.append(element)
    return marked_elements[::-1]


def build_page_layout(snapshot: DocumentSnapshot) -> Layout:
    """The document as a PDF or a Word file."""
    facts = snapshot.facts
    elements = LAYOUT_FUNCTIONS[snapshot.type](snapshot)
    numbered_title = join_non_empty(" ", snapshot.title, facts.fee_note_number)
    return Layout(
        title=shorten_property(join_non_empty(" · ", numbered_title, facts.matter.title)),
        author=shorten_property(facts.counsel_name),
        font=facts.style_rules.font,
        letterhead=layout_letterhead(facts),
        elements=[*keep_ending_with_signature(elements), *layout_notations(snapshot)],
        footer=build_paragraphs(styles.FOOTER, facts.footer_text),
    )


def build_message_layout(snapshot: DocumentSnapshot) -> Layout:
    """The document as the body of an email."""
    layout = build_page_layout(snapshot)
    if snapshot.type is DocumentType.EMAIL:
        return replace(layout, letterhead=[], elements=layout_email_message(snapshot))
    return layout


def build_cover_layout(snapshot: DocumentSnapshot, cover_note: str) -> Layout:
    """The email that carries the document as an attachment."""
    elements = [
        *build_paragraphs(styles.MARKING, "\n".join(snapshot.body.markings)),
        *build_paragraphs(styles.BODY, cover_note, format_sign_off(snapshot.sender)),
    ]
    return replace(build_page_layout(snapshot), letterhead=[], elements=elements, footer=[])
