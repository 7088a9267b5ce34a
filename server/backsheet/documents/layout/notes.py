"""Attendance notes, notes and briefs."""

from backsheet.documents.formatting import join_non_empty
from backsheet.documents.layout import styles
from backsheet.documents.layout.body import build_details_table, layout_blocks
from backsheet.documents.layout.correspondence import format_recipient_names
from backsheet.documents.layout.elements import Element, build_paragraphs
from backsheet.documents.layout.proceedings import RECORD_NUMBER_LABELS, layout_title_of_proceedings
from backsheet.documents.snapshot import DocumentSnapshot


def get_distinct_subject(snapshot: DocumentSnapshot) -> str:
    """Return the subject, unless it only repeats the matter's title."""
    return "" if snapshot.body.subject == snapshot.facts.matter.title else snapshot.body.subject


def list_matter_details(snapshot: DocumentSnapshot) -> list[tuple[str, str]]:
    matter = snapshot.facts.matter
    return [
        ("Matter", matter.title),
        ("Client", matter.client_name),
        ("Court", matter.court),
        (RECORD_NUMBER_LABELS[snapshot.facts.practice.jurisdiction], matter.record_number),
        ("Subject", get_distinct_subject(snapshot)),
    ]


def list_references(snapshot: DocumentSnapshot) -> list[tuple[str, str]]:
    return [
        ("For", format_recipient_names(snapshot.body.recipients)),
        ("Our ref", snapshot.facts.matter.reference),
        ("Solicitor’s ref", snapshot.facts.matter.solicitor_reference),
    ]


def layout_note(snapshot: DocumentSnapshot) -> list[Element]:
    details = [*list_matter_details(snapshot), *list_references(snapshot), ("Date", snapshot.facts.date_text)]
    return [
        *build_paragraphs(styles.TITLE, snapshot.title),
        *build_paragraphs(styles.MARKING, "\n".join(snapshot.body.markings)),
        *layout_blocks(snapshot, details),
        *build_paragraphs(styles.SIGNATURE, snapshot.facts.counsel_name, is_bold=True),
    ]


def layout_brief(snapshot: DocumentSnapshot) -> list[Element]:
    facts = snapshot.facts
    signature = join_non_empty("\n", facts.counsel_name, facts.practice.chambers_name, facts.date_text)
    return [
        *build_paragraphs(styles.MARKING, "\n".join(snapshot.body.markings)),
        *layout_title_of_proceedings(facts.matter, facts.practice.jurisdiction),
        *build_paragraphs(styles.BRIEF_TITLE, snapshot.title),
        *build_paragraphs(styles.SUBJECT, get_distinct_subject(snapshot)),
        *layout_blocks(snapshot),
        *build_paragraphs(styles.SIGNATURE, signature, is_bold=True),
        *build_details_table(list_references(snapshot)),
    ]
