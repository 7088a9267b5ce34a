"""The printed form of dates, sums and user text."""

import re
import unicodedata
from datetime import date
from decimal import Decimal

from backsheet.core.enums import Currency
from backsheet.documents.style import DateFormat

CURRENCY_SYMBOLS = {Currency.EUR: "€", Currency.GBP: "£"}
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}
# Control characters, surrogates and non-characters, which XML cannot hold.
ILLEGAL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
# Soft hyphens, zero-width spaces and direction marks arrive with pasted text, and a PDF would show them.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]")


def format_date(value: date, date_format: DateFormat = DateFormat.LONG) -> str:
    if date_format is DateFormat.NUMERIC:
        return f"{value:%d/%m/%Y}"
    suffix = ORDINAL_SUFFIXES.get(value.day, "th") if date_format is DateFormat.ORDINAL else ""
    return f"{value.day}{suffix} {value:%B %Y}"


def format_money(amount: Decimal, currency: Currency) -> str:
    return f"{CURRENCY_SYMBOLS[currency]}{amount:,.2f}"


def format_quantity(value: Decimal) -> str:
    """Omit trailing zeros: 2.50 gives "2.5" and 20.00 gives "20"."""
    return f"{value.normalize():f}"


def sanitize_text(text: str) -> str:
    """Return NFC text whose only control character is the line feed."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    normalized_text = "\n".join(visible_text.replace("\t", " ").splitlines())
    return unicodedata.normalize("NFC", ILLEGAL_CHARACTER_PATTERN.sub("", normalized_text))


def to_single_line(text: str) -> str:
    return " ".join(sanitize_text(text).split())


def join_non_empty(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))
