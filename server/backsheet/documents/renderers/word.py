"""Renders a Word file with python-docx."""

from collections.abc import Sequence
from io import BytesIO

import docx
from docx.document import Document
from docx.enum.text import WD_ALIGN_PARAGRAPH
from docx.section import Section
from docx.shared import Pt
from docx.table import Table as WordTable
from docx.text.paragraph import Paragraph as WordParagraph

from backsheet.core.clock import get_current_time
from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Layout, Paragraph, Table, TableRow, build_paragraphs
from backsheet.documents.renderers.word_styles import build_base_document, build_border_xml, build_xml

# Word clips a row that may not split and is taller than a page, so only short rows are kept whole.
MAX_UNSPLIT_ROW_LENGTH = 400


def fill_paragraph(target: WordParagraph, paragraph: Paragraph) -> None:
    target.style = paragraph.style.name
    if paragraph.is_kept_with_signature:
        target.paragraph_format.keep_with_next = True
    for run in paragraph.runs:
        word_run = target.add_run(run.text)
        if run.is_bold:
            word_run.bold = True
        if run.is_italic:
            word_run.italic = True


def fill_container(empty_paragraph: WordParagraph, paragraphs: Sequence[Paragraph]) -> None:
    """A new cell or header holds one `empty_paragraph`, which takes the last of `paragraphs`."""
    for paragraph in paragraphs[:-1]:
        fill_paragraph(empty_paragraph.insert_paragraph_before(), paragraph)
    if paragraphs:
        fill_paragraph(empty_paragraph, paragraphs[-1])


def add_row(word_table: WordTable, table: Table, row: TableRow) -> None:
    word_row = word_table.add_row()  # type: ignore[no-untyped-call]
    row_properties = word_row._tr.get_or_add_trPr()
    if sum(len(paragraph.text) for cell in row.cells for paragraph in cell) <= MAX_UNSPLIT_ROW_LENGTH:
        row_properties.append(build_xml("cantSplit"))
    if table.has_header_row and row is table.rows[0]:
        row_properties.append(build_xml("tblHeader"))
    for column_index, (word_cell, cell) in enumerate(zip(word_row.cells, row.cells, strict=True)):
        last_paragraph = word_cell.paragraphs[0]
        fill_container(last_paragraph, cell)
        if table.is_kept_together and row is not table.rows[-1]:
            last_paragraph.paragraph_format.keep_with_next = True
        cell_properties = word_cell._tc.get_or_add_tcPr()
        if row.rule_color:
            cell_properties.append(build_xml("tcBorders", build_border_xml("bottom", row.rule_color)))
        column_gap = table.get_gap_after(column_index)
        margins = {"top": table.row_padding, "left": 0, "bottom": table.row_padding, "right": column_gap}
        margins_xml = "".join(
            f'<w:{edge} w:w="{Pt(size).twips}" w:type="dxa"/>' for edge, size in margins.items()
        )
        cell_properties.append(build_xml("tcMar", margins_xml))


def add_table(document: Document, table: Table) -> None:
    word_table = document.add_table(rows=0, cols=len(table.column_fractions))
    word_table.autofit = False
    for column, fraction in zip(word_table.columns, table.column_fractions, strict=True):
        column.width = Pt(fraction * styles.CONTENT_WIDTH)
    for row in table.rows:
        add_row(word_table, table, row)
    # A Word table has no spacing of its own, and merges with a table that directly follows it.
    document.add_paragraph().paragraph_format.line_spacing = Pt(styles.TABLE_SPACE_AFTER)


def add_headers(section: Section, layout: Layout, letterhead_image: bytes | None) -> None:
    fill_container(section.header.paragraphs[0], build_paragraphs(styles.RUNNING_HEADER, layout.title))
    letterhead_paragraph = section.first_page_header.paragraphs[0]
    if letterhead_image is None:
        fill_container(letterhead_paragraph, layout.letterhead)
        return
    width, height = styles.fit_letterhead(letterhead_image)
    picture = letterhead_paragraph.add_run().add_picture(BytesIO(letterhead_image), Pt(width), Pt(height))
    # LibreOffice indents a picture whose distances from the text are not stated.
    picture._inline.attrib.update({"distL": "0", "distR": "0"})
    letterhead_paragraph.style = styles.RUNNING_HEADER.name
    letterhead_paragraph.alignment = WD_ALIGN_PARAGRAPH.CENTER
    letterhead_paragraph.paragraph_format.space_after = Pt(styles.LETTERHEAD_DETAILS.space_after)


def add_footers(section: Section, layout: Layout) -> None:
    for footer in (section.first_page_footer, section.footer):
        page_label = footer.paragraphs[0]
        page_label.style = styles.FOOTER.name
        for paragraph in layout.footer:
            fill_paragraph(page_label.insert_paragraph_before(), paragraph)
        for text, field_name in (("Page ", "PAGE"), (" of ", "NUMPAGES")):
            page_label.add_run(text)
            page_label._p.append(build_xml("fldSimple", "<w:r><w:t>1</w:t></w:r>", f'w:instr="{field_name}"'))
        footer.paragraphs[0].paragraph_format.space_before = Pt(styles.FOOTER_CLEARANCE)


def render_docx(layout: Layout, letterhead_image: bytes | None = None) -> bytes:
    document = docx.Document(BytesIO(build_base_document(layout.font)))
    properties = document.core_properties
    properties.title = layout.title
    properties.author = properties.last_modified_by = layout.author
    properties.comments = ""
    properties.created = properties.modified = get_current_time()

    add_headers(document.sections[0], layout, letterhead_image)
    add_footers(document.sections[0], layout)
    for element in layout.elements:
        if isinstance(element, Table):
            add_table(document, element)
        else:
            fill_paragraph(document.add_paragraph(), element)

    output = BytesIO()
    document.save(output)
    return output.getvalue()
