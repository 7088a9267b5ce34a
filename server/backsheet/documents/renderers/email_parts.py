"""Renders the plain text and HTML parts of an email. Mail clients need inline styles."""

from html import escape

from backsheet.documents.formatting import join_non_empty
from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Element, Layout, Paragraph, Run, Table, TableRow
from backsheet.documents.renderers.fonts import FONT_FAMILIES


def render_row_text(row: TableRow, table: Table) -> str:
    """A row is one line, unless its cells are blocks of lines, as an address is."""
    if table.has_header_row:
        return join_non_empty(" | ", *(", ".join(item.text for item in cell) for cell in row.cells))
    cell_texts = ["\n".join(item.text for item in cell) for cell in row.cells]
    return join_non_empty("\n\n" if any("\n" in text for text in cell_texts) else " ", *cell_texts)


def render_element_text(element: Element) -> str:
    if isinstance(element, Table):
        return "\n".join(render_row_text(row, element) for row in element.rows)
    return join_non_empty(" ", element.marker, element.text)


def render_text(layout: Layout) -> str:
    return "\n\n".join(map(render_element_text, (*layout.letterhead, *layout.elements, *layout.footer)))


def render_run_html(run: Run) -> str:
    html = escape(run.text).replace("\n", "<br>")
    if run.is_italic:
        html = f"<i>{html}</i>"
    return f"<b>{html}</b>" if run.is_bold else html


def build_paragraph_css(style: styles.TextStyle) -> str:
    rule = f"1px solid {styles.TEXT_COLOR}"
    optional_declarations = {
        "font-weight:bold": style.is_bold,
        "text-transform:uppercase": style.is_uppercase,
        f"text-indent:-{styles.LIST_INDENT}pt": style.left_indent > 0,
        f"border-top:{rule};padding-top:{styles.RULE_GAP}pt": style.has_rule_above,
        f"border-bottom:{rule};padding-bottom:{styles.RULE_GAP}pt": style.has_rule_below,
    }
    return join_non_empty(
        ";",
        f"margin:{style.space_before}pt 0 {style.space_after}pt {style.left_indent}pt",
        f"font-size:{style.font_size}pt;color:{style.color};text-align:{style.alignment}",
        *(declaration for declaration, is_applied in optional_declarations.items() if is_applied),
    )


def render_paragraph_html(paragraph: Paragraph) -> str:
    marker_css = f"display:inline-block;text-indent:0;width:{styles.LIST_INDENT}pt"
    marker = paragraph.marker and f'<span style="{marker_css}">{paragraph.marker} </span>'
    content = "".join(map(render_run_html, paragraph.runs))
    return f'<p style="{build_paragraph_css(paragraph.style)}">{marker}{content}</p>'


def render_row_html(row: TableRow, table: Table) -> str:
    rule = row.rule_color and f"border-bottom:1px solid {row.rule_color}"
    cells = ""
    for column_index, (cell, fraction) in enumerate(zip(row.cells, table.column_fractions, strict=True)):
        padding = f"{table.row_padding}pt {table.get_gap_after(column_index)}pt {table.row_padding}pt 0"
        css = join_non_empty(";", f"vertical-align:top;padding:{padding}", rule)
        cells += f'<td width="{fraction:.0%}" style="{css}">{"".join(map(render_paragraph_html, cell))}</td>'
    return f"<tr>{cells}</tr>"


def render_element_html(element: Element) -> str:
    if isinstance(element, Paragraph):
        return render_paragraph_html(element)
    css = f"border-collapse:collapse;margin-bottom:{styles.TABLE_SPACE_AFTER}pt"
    rows = "\n".join(render_row_html(row, element) for row in element.rows)
    return f'<table width="100%" style="{css}">{rows}</table>'


def render_html(layout: Layout) -> str:
    family = FONT_FAMILIES[layout.font]
    css = f"max-width:640px;line-height:1.4;font-family:'{family.system_name}',{family.generic_name}"
    content = "\n".join(map(render_element_html, (*layout.letterhead, *layout.elements)))
    for paragraph in layout.footer:
        footer_css = f"margin-top:18pt;padding-top:6pt;border-top:1px solid {styles.LIGHT_RULE_COLOR}"
        content += f'\n<div style="{footer_css}">{render_paragraph_html(paragraph)}</div>'
    return f'<!DOCTYPE html>\n<html lang="en-GB"><body><div style="{css}">\n{content}\n</div></body></html>'
