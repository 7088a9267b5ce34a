import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from backsheet.core.schemas import ApiModel


def normalize_phrase(text: str) -> str:
    """Compose accents and collapse whitespace, so that equal phrases are stored identically."""
    return " ".join(unicodedata.normalize("NFC", text).split())


Phrase = Annotated[str, StringConstraints(max_length=100), AfterValidator(normalize_phrase)]


class VocabularyTermCreate(ApiModel):
    term: Phrase
    misheard_as: Phrase = ""


class VocabularyTermUpdate(ApiModel):
    term: Phrase | None = None
    misheard_as: Phrase | None = None


class VocabularyTermResponse(ApiModel):
    id: UUID
    term: str
    misheard_as: str
