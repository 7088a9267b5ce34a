"""Fee notes."""

from decimal import Decimal

from backsheet.documents.blocks import VatTreatment
from backsheet.documents.fees import FeeLine, FeeLineKind, compute_fee_totals, compute_taxable_sum
from backsheet.documents.formatting import format_date, format_money, format_quantity, join_non_empty
from backsheet.documents.labels import UK_VAT_LEGEND
from backsheet.documents.layout import styles
from backsheet.documents.layout.body import build_details_table, layout_blocks
from backsheet.documents.layout.correspondence import build_address_table
from backsheet.documents.layout.elements import Cell, Element, Paragraph, Table, TableRow, build_paragraphs
from backsheet.documents.layout.notes import list_matter_details
from backsheet.documents.snapshot import DocumentFacts, DocumentSnapshot

MISSING_FIGURE_TEXT = "To be confirmed"
CANCELLED_MARKING = "Cancelled. This fee note is not payable."
CROSS_BORDER_LEGEND = "No VAT is charged. Reverse charge: the customer is to account for any VAT due."
# The description takes the remaining width.
COLUMN_FRACTIONS = {"Date": 0.24, "VAT": 0.11, "Amount": 0.19}


def is_vat_charged(snapshot: DocumentSnapshot) -> bool:
    return snapshot.facts.practice.is_vat_registered and snapshot.body.vat_treatment is VatTreatment.DOMESTIC


def is_reverse_charged(snapshot: DocumentSnapshot) -> bool:
    return snapshot.facts.practice.is_vat_registered and not is_vat_charged(snapshot)


def describe_time(line: FeeLine, facts: DocumentFacts) -> str:
    if line.kind is FeeLineKind.FIXED:
        return ""
    unit = "hour" if line.hours == 1 else "hours"
    duration = None if line.hours is None else f"{format_quantity(line.hours)} {unit}"
    rate = None if line.rate is None else f"{format_money(line.rate, facts.practice.currency)} per hour"
    return join_non_empty(" at ", duration, rate)


def build_line_cells(line: FeeLine, facts: DocumentFacts) -> dict[str, Cell]:
    """Return the line's cell for each column heading."""
    is_payee_counsel = not line.payee or f"{facts.counsel_name} ".startswith(f"{line.payee} ")
    note = join_non_empty(
        " · ",
        describe_time(line, facts),
        None if is_payee_counsel else f"Payee: {line.payee}",
        line.reference and f"Ref: {line.reference}",
    )
    work_date = format_date(line.work_date, facts.style_rules.date_format) if line.work_date else ""
    vat_rate = f"{format_quantity(facts.vat_rate_pct)}%" if line.vat_applies else "–"
    net = MISSING_FIGURE_TEXT if line.net is None else format_money(line.net, facts.practice.currency)
    return {
        "Date": build_paragraphs(styles.CELL, work_date),
        "Description": build_paragraphs(styles.CELL, line.description)
        + build_paragraphs(styles.CELL_NOTE, note),
        "VAT": build_paragraphs(styles.CELL_FIGURE, vat_rate),
        "Amount": build_paragraphs(styles.CELL_FIGURE, net),
    }


def build_lines_table(snapshot: DocumentSnapshot) -> Table:
    columns = {
        "Date": styles.CELL,
        "Description": styles.CELL,
        "VAT": styles.CELL_FIGURE,
        "Amount": styles.CELL_FIGURE,
    }
    if not any(line.work_date for line in snapshot.fee_lines):
        del columns["Date"]
    if not is_vat_charged(snapshot):
        del columns["VAT"]

    header_cells = [build_paragraphs(style, heading, is_bold=True) for heading, style in columns.items()]
    rows = [TableRow(header_cells, styles.TEXT_COLOR)]
    for line in snapshot.fee_lines:
        cells = build_line_cells(line, snapshot.facts)
        rows.append(TableRow([cells[heading] for heading in columns], styles.LIGHT_RULE_COLOR))
    remaining_fraction = 1 - sum(COLUMN_FRACTIONS.get(heading, 0) for heading in columns)
    fractions = [COLUMN_FRACTIONS.get(heading, remaining_fraction) for heading in columns]
    return Table(fractions, rows, row_padding=styles.MAX_ROW_PADDING, has_header_row=True)


def build_totals_table(snapshot: DocumentSnapshot) -> Table:
    vat_rate_pct, currency = snapshot.facts.vat_rate_pct, snapshot.facts.practice.currency
    totals = compute_fee_totals(snapshot.fee_lines, vat_rate_pct)

    def build_row(label: str, amount: Decimal, *, is_total: bool = False) -> TableRow:
        texts = (label, format_money(amount, currency))
        cells = [build_paragraphs(styles.TOTAL if is_total else styles.CELL_FIGURE, text) for text in texts]
        return TableRow(cells, styles.TEXT_COLOR if is_total else None)

    rows = []
    if is_vat_charged(snapshot):
        taxable_sum = compute_taxable_sum(snapshot.fee_lines)
        vat_label = f"VAT at {format_quantity(vat_rate_pct)}% on {format_money(taxable_sum, currency)}"
        rows += [
            build_row("Subtotal", totals.subtotal),
            build_row(vat_label if taxable_sum else "VAT", totals.vat),
        ]
    rows.append(build_row("Total due", totals.total, is_total=True))
    return Table((0.76, 0.24), rows, row_padding=3, is_kept_together=True)


def layout_payment_details(facts: DocumentFacts) -> list[Paragraph]:
    if not facts.practice.bank_details:
        return []
    reference = facts.fee_note_number and f"Please quote {facts.fee_note_number} with your payment."
    return [
        *build_paragraphs(styles.HEADING, "Payment"),
        *build_paragraphs(styles.BANK_DETAILS, join_non_empty("\n", facts.practice.bank_details, reference)),
    ]


def layout_legends(snapshot: DocumentSnapshot) -> list[Paragraph]:
    legend = snapshot.facts.practice.fee_note_legend
    if not snapshot.facts.practice.is_vat_registered:
        legend = legend.replace(UK_VAT_LEGEND, "").strip()
    return build_paragraphs(
        styles.LEGEND, CROSS_BORDER_LEGEND if is_reverse_charged(snapshot) else "", legend
    )


def layout_fee_note(snapshot: DocumentSnapshot) -> list[Element]:
    body, facts = snapshot.body, snapshot.facts
    details = [
        ("Number", facts.fee_note_number or "not yet issued"),
        ("Replaces", facts.replaced_fee_note_number),
        ("Date", facts.date_text),
        ("Our ref", facts.matter.reference),
        ("Your ref", facts.addressee_reference),
    ]
    if facts.practice.is_vat_registered:
        details += [("VAT no", facts.practice.vat_number or ""), ("Your VAT no", body.customer_vat_number)]
    return [
        *build_paragraphs(styles.TITLE, snapshot.title),
        *build_paragraphs(styles.MARKING, CANCELLED_MARKING if snapshot.is_cancelled else "", *body.markings),
        build_address_table([facts.addressee], details),
        *build_details_table(list_matter_details(snapshot)),
        build_lines_table(snapshot),
        build_totals_table(snapshot),
        *layout_blocks(snapshot),
        *layout_payment_details(facts),
        *layout_legends(snapshot),
        *build_paragraphs(styles.SIGNATURE, facts.counsel_name, is_bold=True),
    ]
