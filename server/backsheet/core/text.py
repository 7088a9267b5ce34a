"""Text comparison that ignores case, accents and apostrophes."""

from anyascii import anyascii


def fold_text(text: str) -> str:
    """Return a key for matching and search: "O’Súilleabháin" becomes "osuilleabhain"."""
    ascii_text = text if text.isascii() else anyascii(text)
    return ascii_text.lower().replace("'", "")
