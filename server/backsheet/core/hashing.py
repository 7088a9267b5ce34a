"""Keyed hashes, for values that are too short or too predictable for a plain hash to hide."""

import hmac

from backsheet.core.settings import Settings


def compute_keyed_hash(settings: Settings, text: str) -> str:
    # The prefix separates this key from the token signing key, so that no hash is a valid signature.
    key = f"keyed-hash:{settings.secret_key.get_secret_value()}"
    return hmac.digest(key.encode(), text.encode(), "sha256").hex()
