from datetime import date
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from backsheet.models.base import WorkspaceRow
from backsheet.models.matters import Matter


class Action(WorkspaceRow):
    __tablename__ = "actions"
    __table_args__ = (Index(None, "workspace_id", "done", "sort_date", "created_at", "id"),)

    # None while the action, or its draft, is unfiled.
    matter_id: Mapped[UUID | None] = mapped_column(ForeignKey("matters.id", ondelete="SET NULL"), index=True)
    # None for an action that the user added directly.
    draft_id: Mapped[UUID | None] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    due_date: Mapped[date | None]
    done: Mapped[bool] = mapped_column(default=False)
    # Keyset pagination needs a non-null key. Undated actions sort last.
    sort_date: Mapped[date] = mapped_column(
        Computed("COALESCE(due_date, '9999-12-31'::date)", persisted=True)
    )

    # None unless the draft's current content has a block for the action.
    block_id: Mapped[UUID | None]
    # Used by actions.mirroring to recognise the action in regenerated content and keep the user's edits.
    original_text: Mapped[str] = mapped_column(default="")
    is_text_edited: Mapped[bool] = mapped_column(default=False)
    is_due_date_edited: Mapped[bool] = mapped_column(default=False)

    matter: Mapped[Matter | None] = relationship()
