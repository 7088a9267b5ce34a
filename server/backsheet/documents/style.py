"""The house style rules of a template."""

from enum import StrEnum, auto

from backsheet.core.schemas import ApiModel, ShortText


class Font(StrEnum):
    TIMES_NEW_ROMAN = auto()
    ARIAL = auto()
    CALIBRI = auto()
    GARAMOND = auto()


class DateFormat(StrEnum):
    LONG = auto()  # 8 January 2027
    ORDINAL = auto()  # 8th January 2027
    NUMERIC = auto()  # 08/01/2027


class StyleRules(ApiModel):
    font: Font = Font.TIMES_NEW_ROMAN
    date_format: DateFormat = DateFormat.LONG
    # Used when no salutation was dictated. Empty means "Dear <recipient's name>".
    salutation: ShortText = ""
