"""The page and the paragraph styles that all renderers share. Lengths are in points."""

from dataclasses import dataclass, replace
from enum import StrEnum, auto
from io import BytesIO

from PIL import Image

POINTS_PER_MILLIMETRE = 72 / 25.4
PAGE_WIDTH = 210 * POINTS_PER_MILLIMETRE
PAGE_HEIGHT = 297 * POINTS_PER_MILLIMETRE
PAGE_MARGIN = 25 * POINTS_PER_MILLIMETRE
# The distance of the header and the footer from the edge of the page.
HEADER_MARGIN = 14 * POINTS_PER_MILLIMETRE
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN
MAX_LETTERHEAD_HEIGHT = 45 * POINTS_PER_MILLIMETRE

LINE_HEIGHT_RATIO = 1.32
LIST_INDENT = 28
TABLE_SPACE_AFTER = 12
MAX_ROW_PADDING = 5
COLUMN_GAP = 8
RULE_WIDTH = 0.5
RULE_GAP = 8
FOOTER_CLEARANCE = 14

TEXT_COLOR = "#111111"
MUTED_COLOR = "#555B66"
LIGHT_RULE_COLOR = "#C9CDD4"


class Alignment(StrEnum):
    LEFT = auto()
    CENTER = auto()
    RIGHT = auto()


@dataclass(frozen=True)
class TextStyle:
    # The name in Word's style gallery. Word's own name is used where it has one.
    name: str
    font_size: float = 11.5
    is_bold: bool = False
    is_uppercase: bool = False
    color: str = TEXT_COLOR
    alignment: Alignment = Alignment.LEFT
    space_before: float = 0
    space_after: float = 9
    # A list item's marker hangs LIST_INDENT to the left of this.
    left_indent: float = 0
    keeps_with_next: bool = False
    has_rule_above: bool = False
    has_rule_below: bool = False

    @property
    def line_height(self) -> float:
        return self.font_size * LINE_HEIGHT_RATIO


BODY = TextStyle("Body Text")
TITLE = TextStyle("Title", font_size=18, is_bold=True, space_after=10, keeps_with_next=True)
HEADING = TextStyle("Heading 1", 12, is_bold=True, space_before=11, space_after=5, keeps_with_next=True)
SUBJECT = TextStyle("Subject Line", is_bold=True, keeps_with_next=True)
MARKING = replace(SUBJECT, name="Marking")
CLOSING = TextStyle("Closing", space_before=6, space_after=0, keeps_with_next=True)
SIGNATURE = TextStyle("Signature", space_before=28)
LEGEND = TextStyle("Legend", font_size=9.5, color=MUTED_COLOR, space_after=5)

BULLET = TextStyle("List Bullet", space_after=4, left_indent=LIST_INDENT)
NUMBERED_LEVELS = (
    TextStyle("List Number", left_indent=LIST_INDENT),
    TextStyle("List Number 2", left_indent=2 * LIST_INDENT),
    TextStyle("List Number 3", left_indent=3 * LIST_INDENT),
)

CELL = TextStyle("Table Text", font_size=10.5, space_after=0)
CELL_LABEL = replace(CELL, name="Table Label", color=MUTED_COLOR)
CELL_NOTE = replace(CELL_LABEL, name="Table Note", font_size=9)
CELL_FIGURE = replace(CELL, name="Table Figure", alignment=Alignment.RIGHT)
TOTAL = replace(CELL_FIGURE, name="Table Total", font_size=12.5, is_bold=True)
BANK_DETAILS = TextStyle("Bank Details", font_size=10.5)
ADDRESS = TextStyle("Inside Address", space_after=0)

PARTY = TextStyle("Party", is_bold=True, is_uppercase=True, alignment=Alignment.CENTER, space_after=4)
COURT = replace(PARTY, name="Court", font_size=13)
PARTY_ROLE = TextStyle("Party Role", alignment=Alignment.RIGHT, space_after=4)
PARTY_SEPARATOR = TextStyle("Party Separator", alignment=Alignment.CENTER)
BRIEF_TITLE = replace(
    COURT, name="Brief Title", space_before=14, space_after=18, has_rule_above=True, has_rule_below=True
)

LETTERHEAD_NAME = TextStyle("Letterhead Name", font_size=21, alignment=Alignment.CENTER, space_after=2)
LETTERHEAD_DETAILS = TextStyle(
    "Letterhead Details",
    9.5,
    color=MUTED_COLOR,
    alignment=Alignment.CENTER,
    space_after=22,
    has_rule_below=True,
)
RUNNING_HEADER = TextStyle("Header", font_size=8.5, color=MUTED_COLOR, space_after=0)
FOOTER = replace(RUNNING_HEADER, name="Footer", alignment=Alignment.CENTER)

# A Word file defines all of them, so that a solicitor can use any when editing it.
TEXT_STYLES = (
    *(BODY, TITLE, HEADING, SUBJECT, MARKING, CLOSING, SIGNATURE, LEGEND, BULLET, *NUMBERED_LEVELS),
    *(CELL, CELL_LABEL, CELL_NOTE, CELL_FIGURE, TOTAL, BANK_DETAILS, ADDRESS),
    *(PARTY, COURT, PARTY_ROLE, PARTY_SEPARATOR, BRIEF_TITLE),
    *(LETTERHEAD_NAME, LETTERHEAD_DETAILS, RUNNING_HEADER, FOOTER),
)


def fit_letterhead(letterhead_image: bytes) -> tuple[float, float]:
    """Return the printed width and height of a letterhead image, which keeps its aspect ratio."""
    pixel_width, pixel_height = Image.open(BytesIO(letterhead_image)).size
    scale = min(CONTENT_WIDTH / pixel_width, MAX_LETTERHEAD_HEIGHT / pixel_height)
    return pixel_width * scale, pixel_height * scale
