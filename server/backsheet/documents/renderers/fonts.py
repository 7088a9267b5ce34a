"""The open fonts that a PDF embeds in place of each house style font."""

import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from backsheet.documents.layout.elements import Layout
from backsheet.documents.style import Font

FONT_DIRECTORY = Path(__file__).with_name("font_files")
FALLBACK_FACE = "DejaVuSans"
FACE_SUFFIXES = ("Regular", "Bold", "Italic", "BoldItalic")
# ReportLab sets text from left to right only, so it would print these classes backwards.
RIGHT_TO_LEFT_CLASSES = {"R", "AL"}


@dataclass(frozen=True)
class FontFamily:
    # The name that Word and mail clients look up on the reader's computer.
    system_name: str
    generic_name: str
    embedded_name: str


FONT_FAMILIES = {
    Font.TIMES_NEW_ROMAN: FontFamily("Times New Roman", "serif", "LiberationSerif"),
    Font.ARIAL: FontFamily("Arial", "sans-serif", "LiberationSans"),
    Font.CALIBRI: FontFamily("Calibri", "sans-serif", "Carlito"),
    Font.GARAMOND: FontFamily("Garamond", "serif", "EBGaramond"),
}


@cache
def load_face(face_name: str) -> frozenset[str]:
    """Register a font file with ReportLab, and return the characters that it can print."""
    font = TTFont(face_name, FONT_DIRECTORY / f"{face_name}.ttf")
    pdfmetrics.registerFont(font)
    characters = (chr(code_point) for code_point, glyph_id in font.face.charToGlyph.items() if glyph_id)
    return frozenset(
        character
        for character in characters
        if unicodedata.bidirectional(character) not in RIGHT_TO_LEFT_CLASSES
    )


@cache
def load_family(font: Font) -> frozenset[str]:
    """Register the four faces of `font`, and return the characters that all of them can print."""
    face_names = [f"{FONT_FAMILIES[font].embedded_name}-{suffix}" for suffix in FACE_SUFFIXES]
    characters = frozenset.intersection(*map(load_face, face_names))
    pdfmetrics.registerFontFamily(face_names[0], *face_names)
    return characters | {"\n"}


def get_face_name(font: Font, *, is_bold: bool = False) -> str:
    return f"{FONT_FAMILIES[font].embedded_name}-{'Bold' if is_bold else 'Regular'}"


def find_unprintable_characters(layout: Layout) -> list[str]:
    """Return the characters that a PDF of `layout` shows as code points, because no font has them."""
    characters = {character for paragraph in layout.iterate_paragraphs() for character in paragraph.text}
    return sorted(characters - load_family(layout.font) - load_face(FALLBACK_FACE))
