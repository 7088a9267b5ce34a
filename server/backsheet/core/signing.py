"""The key that signs every token."""

import jwt

from backsheet.core.settings import Settings

SIGNING_ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), SIGNING_ALGORITHM)
