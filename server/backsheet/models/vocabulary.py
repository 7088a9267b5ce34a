from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.models.base import WorkspaceRow


class VocabularyTerm(WorkspaceRow):
    __tablename__ = "vocabulary_terms"
    __table_args__ = (UniqueConstraint("workspace_id", "term", "misheard_as"),)

    term: Mapped[str]
    # What the recogniser wrote instead of `term`. Empty if the user only added the term.
    misheard_as: Mapped[str] = mapped_column(default="")
