"""Irish and UK VAT numbers."""

import re

from stdnum.gb import vat as uk_vat
from stdnum.ie import vat as irish_vat

# "+" and "*" occur in old Irish numbers.
SEPARATOR_PATTERN = re.compile(r"[^\w+*]")
LABEL_PATTERN = re.compile(r"^VAT(REGISTRATION|REG)?(NUMBER|NO)?")


def normalize_vat_number(text: str) -> str | None:
    """Convert "VAT No. ie 1234567 t" to "IE1234567T". Return None for empty `text`."""
    if not text:
        return None
    number = LABEL_PATTERN.sub("", SEPARATOR_PATTERN.sub("", text.upper()))
    if irish_vat.is_valid(number):
        return f"IE{irish_vat.compact(number)}"
    if uk_vat.is_valid(number):
        return f"GB{uk_vat.compact(number)}"
    raise ValueError("This is not a valid Irish or UK VAT number. Check it for a mistyped character.")
