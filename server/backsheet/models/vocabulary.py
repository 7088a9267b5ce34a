from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from backsheet.core.text import fold_text
from backsheet.models.base import WorkspaceRow

# Transliteration can lengthen a term many times over, and an index entry has a maximum size.
MAX_SORT_KEY_LENGTH = 200


class VocabularyTerm(WorkspaceRow):
    __tablename__ = "vocabulary_terms"
    __table_args__ = (
        UniqueConstraint("workspace_id", "term", "misheard_as"),
        Index(None, "workspace_id", "sort_key", "id"),
    )

    term: Mapped[str]
    # What the recogniser wrote instead of `term`. Empty if the user only added the term.
    misheard_as: Mapped[str] = mapped_column(default="")
    sort_key: Mapped[str]

    @validates("term")
    def update_sort_key(self, _name: str, term: str) -> str:
        self.sort_key = fold_text(term)[:MAX_SORT_KEY_LENGTH]
        return term
