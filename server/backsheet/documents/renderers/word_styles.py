"""The empty Word document that each file starts from: page, styles and list numbering."""

from functools import cache
from io import BytesIO

import docx
from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.enum.text import WD_LINE_SPACING, WD_PARAGRAPH_ALIGNMENT
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import nsdecls
from docx.oxml.parser import parse_xml
from docx.oxml.xmlchemy import BaseOxmlElement
from docx.shared import Pt, RGBColor

from backsheet.documents.layout import styles
from backsheet.documents.layout.body import BULLET_MARKER
from backsheet.documents.renderers.fonts import FONT_FAMILIES
from backsheet.documents.style import Font

# For each list's numbering id: the style, number format and marker text of each level.
LIST_DEFINITIONS = {
    1: [
        (styles.NUMBERED_LEVELS[0], "decimal", "%1."),
        (styles.NUMBERED_LEVELS[1], "lowerLetter", "(%2)"),
        (styles.NUMBERED_LEVELS[2], "lowerRoman", "(%3)"),
    ],
    2: [(styles.BULLET, "bullet", BULLET_MARKER)],
}


def build_xml(tag: str, children: str = "", attributes: str = "") -> BaseOxmlElement:
    """Build an element that python-docx has no API for. No argument may hold user text."""
    return parse_xml(f"<w:{tag} {nsdecls('w')} {attributes}>{children}</w:{tag}>")


def build_border_xml(edge: str, color: str, gap: int = 0) -> str:
    eighths_of_point = round(styles.RULE_WIDTH * 8)
    return f'<w:{edge} w:val="single" w:sz="{eighths_of_point}" w:space="{gap}" w:color="{color[1:]}"/>'


def define_style(document: Document, style: styles.TextStyle) -> None:
    word_style = document.styles.add_style(style.name, WD_STYLE_TYPE.PARAGRAPH, builtin=True)
    word_style.base_style = document.styles["Normal"]
    word_style.quick_style = True
    if style.keeps_with_next:
        word_style.next_paragraph_style = document.styles[styles.BODY.name]
    word_style.font.size = Pt(style.font_size)
    word_style.font.bold = style.is_bold
    word_style.font.all_caps = style.is_uppercase
    word_style.font.color.rgb = RGBColor.from_string(style.color[1:])

    # python-docx inserts later properties around these in the order that the schema requires.
    properties = word_style.element.get_or_add_pPr()
    edges = [
        edge
        for edge, has_rule in (("top", style.has_rule_above), ("bottom", style.has_rule_below))
        if has_rule
    ]
    if edges:
        borders = "".join(build_border_xml(edge, styles.TEXT_COLOR, styles.RULE_GAP) for edge in edges)
        properties.append(build_xml("pBdr", borders))
    if style is styles.HEADING:
        properties.append(build_xml("outlineLvl", attributes='w:val="0"'))

    paragraph_format = word_style.paragraph_format
    paragraph_format.alignment = WD_PARAGRAPH_ALIGNMENT[style.alignment.name]
    paragraph_format.space_before = Pt(style.space_before)
    paragraph_format.space_after = Pt(style.space_after)
    paragraph_format.line_spacing = Pt(style.line_height)
    paragraph_format.line_spacing_rule = WD_LINE_SPACING.AT_LEAST
    paragraph_format.keep_with_next = style.keeps_with_next
    paragraph_format.widow_control = True


def define_lists(document: Document) -> None:
    """Link each list style to native numbering, so that Word renumbers after an edit."""
    numbering = document.part.numbering_part.element
    numbering[:] = []
    for list_id, levels in LIST_DEFINITIONS.items():
        levels_xml = "".join(
            f'<w:lvl w:ilvl="{level}"><w:start w:val="1"/><w:numFmt w:val="{number_format}"/>'
            f'<w:pStyle w:val="{document.styles[style.name].style_id}"/><w:lvlText w:val="{marker}"/>'
            f'<w:pPr><w:ind w:left="{Pt(style.left_indent).twips}" '
            f'w:hanging="{Pt(styles.LIST_INDENT).twips}"/></w:pPr></w:lvl>'
            for level, (style, number_format, marker) in enumerate(levels)
        )
        numbering.insert(0, build_xml("abstractNum", levels_xml, f'w:abstractNumId="{list_id}"'))
        numbering_id = numbering.add_num(list_id).numId
        for level, (style, _, _) in enumerate(levels):
            reference = document.styles[style.name].element.pPr.get_or_add_numPr()
            reference.get_or_add_ilvl().val = level
            reference.get_or_add_numId().val = numbering_id


def remove_library_defaults(document: Document) -> None:
    """Remove python-docx's themed styles, its thumbnail and its Word 2010 compatibility mode."""
    for style in list(document.styles):
        if not style.element.default:
            style.delete()
    relationships = document.part.package.rels
    for relationship in list(relationships.values()):
        if relationship.reltype == RELATIONSHIP_TYPE.THUMBNAIL:
            del relationships[relationship.rId]
    for relationship in list(document.part.rels.values()):
        if relationship.reltype.endswith("/stylesWithEffects"):
            del document.part.rels[relationship.rId]
    compatibility_mode = (
        '<w:compatSetting w:name="compatibilityMode" w:val="15" '
        'w:uri="http://schemas.microsoft.com/office/word"/>'
    )
    document.settings.element[:] = [build_xml("compat", compatibility_mode)]


@cache
def build_base_document(font: Font) -> bytes:
    document = docx.Document()
    remove_library_defaults(document)
    normal_style = document.styles["Normal"]
    normal_style.font.name = FONT_FAMILIES[font].system_name
    normal_style.font.size = Pt(styles.BODY.font_size)
    normal_style.paragraph_format.space_after = Pt(0)
    normal_style.paragraph_format.line_spacing = 1
    normal_style.element.rPr.append(build_xml("lang", attributes='w:val="en-GB"'))
    for style in styles.TEXT_STYLES:
        define_style(document, style)
    define_lists(document)

    section = document.sections[0]
    section.page_width, section.page_height = Pt(styles.PAGE_WIDTH), Pt(styles.PAGE_HEIGHT)
    section.left_margin = section.right_margin = Pt(styles.PAGE_MARGIN)
    section.top_margin = section.bottom_margin = Pt(styles.PAGE_MARGIN)
    section.header_distance = section.footer_distance = Pt(styles.HEADER_MARGIN)
    section.different_first_page_header_footer = True

    output = BytesIO()
    document.save(output)
    return output.getvalue()
