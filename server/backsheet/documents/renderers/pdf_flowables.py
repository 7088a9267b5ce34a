"""Converts layout elements to ReportLab flowables."""

from functools import cache
from html import escape
from typing import Any, Literal

from reportlab import platypus
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle

from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Element, Paragraph, Run, Table
from backsheet.documents.renderers.fonts import FALLBACK_FACE, get_face_name, load_face, load_family
from backsheet.documents.style import Font

# In points: a heading and the first lines under it.
MIN_HEIGHT_FOR_HEADING = 85
ALIGNMENTS: dict[styles.Alignment, Literal[0, 1, 2]] = {
    styles.Alignment.LEFT: TA_LEFT,
    styles.Alignment.CENTER: TA_CENTER,
    styles.Alignment.RIGHT: TA_RIGHT,
}


class PaddedTable(platypus.LongTable):
    """ReportLab ignores the bottom padding when it splits a row, and then finds the part too tall."""

    def split(self, availWidth: float, availHeight: float) -> list[platypus.Flowable]:  # noqa: N803
        return super().split(availWidth, availHeight - styles.MAX_ROW_PADDING)


@cache
def convert_style(style: styles.TextStyle, font: Font) -> ParagraphStyle:
    return ParagraphStyle(
        style.name,
        fontName=get_face_name(font, is_bold=style.is_bold),
        fontSize=style.font_size,
        leading=style.line_height,
        textColor=HexColor(style.color),
        alignment=ALIGNMENTS[style.alignment],
        spaceBefore=0 if style.has_rule_above else style.space_before,
        spaceAfter=styles.RULE_GAP if style.has_rule_below else style.space_after,
        leftIndent=style.left_indent,
        bulletIndent=style.left_indent - styles.LIST_INDENT,
        bulletFontName=get_face_name(font),
        bulletFontSize=style.font_size,
        allowWidows=0,
    )


def build_fallback_markup(character: str) -> str:
    """ReportLab prints nothing for a missing glyph, so an unknown character becomes its code point."""
    if character in load_face(FALLBACK_FACE):
        return f'<font face="{FALLBACK_FACE}">{character}</font>'
    return f"[U+{ord(character):04X}]"


def build_run_markup(run: Run, style: styles.TextStyle, font: Font) -> str:
    text = run.text.upper() if style.is_uppercase else run.text
    fallbacks = {
        ord(character): build_fallback_markup(character) for character in set(text) - load_family(font)
    }
    markup = escape(text, quote=False).translate(fallbacks).replace("\n", "<br/>")
    if run.is_italic:
        markup = f"<i>{markup}</i>"
    return f"<b>{markup}</b>" if run.is_bold else markup


def convert_paragraph(paragraph: Paragraph, font: Font) -> platypus.Paragraph:
    markup = "".join(build_run_markup(run, paragraph.style, font) for run in paragraph.runs)
    return platypus.Paragraph(
        markup, convert_style(paragraph.style, font), bulletText=paragraph.marker or None
    )


def convert_table(table: Table, font: Font) -> platypus.Flowable:
    commands: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), get_face_name(font)),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), table.row_padding),
        ("BOTTOMPADDING", (0, 0), (-1, -1), table.row_padding),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-2, -1), styles.COLUMN_GAP),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
    ]
    commands += [
        ("LINEBELOW", (0, row_index), (-1, row_index), styles.RULE_WIDTH, row.rule_color)
        for row_index, row in enumerate(table.rows)
        if row.rule_color
    ]
    flowable = PaddedTable(
        [
            [[convert_paragraph(item, font) for item in cell] or "" for cell in row.cells]
            for row in table.rows
        ],
        colWidths=[fraction * styles.CONTENT_WIDTH for fraction in table.column_fractions],
        style=commands,
        repeatRows=int(table.has_header_row),
        # Without this, a row that is taller than a page raises LayoutError.
        splitInRow=1,
        spaceAfter=styles.TABLE_SPACE_AFTER,
    )
    return platypus.KeepTogether([flowable]) if table.is_kept_together else flowable


def build_rule(space_before: float, space_after: float) -> platypus.Flowable:
    return platypus.HRFlowable(
        width="100%",
        thickness=styles.RULE_WIDTH,
        color=styles.TEXT_COLOR,
        spaceBefore=space_before,
        spaceAfter=space_after,
    )


def convert_element(element: Element, font: Font) -> list[platypus.Flowable]:
    if isinstance(element, Table):
        return [convert_table(element, font)]
    flowables: list[platypus.Flowable] = [convert_paragraph(element, font)]
    if element.is_kept_with_signature:
        flowables[0].keepWithNext = True
    elif element.style.keeps_with_next:
        # keepWithNext would move the whole of a long next paragraph, and leave this page half empty.
        flowables.insert(0, platypus.CondPageBreak(MIN_HEIGHT_FOR_HEADING))
    if element.style.has_rule_above:
        flowables.insert(0, build_rule(element.style.space_before, styles.RULE_GAP))
    if element.style.has_rule_below:
        flowables.append(build_rule(0, element.style.space_after))
    return flowables
