from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.clock import get_current_time
from backsheet.core.enums import MatterStatus
from backsheet.documents.contacts import Contact
from backsheet.models.base import PydanticJson, WorkspaceRow


class Matter(WorkspaceRow):
    __tablename__ = "matters"
    __table_args__ = (Index(None, "workspace_id", "updated_at", "id"),)

    title: Mapped[str]
    client_name: Mapped[str]
    reference: Mapped[str]
    solicitor_reference: Mapped[str]
    court: Mapped[str]
    record_number: Mapped[str]
    folder_path: Mapped[str]
    contacts: Mapped[list[Contact]] = mapped_column(PydanticJson(list[Contact]))
    status: Mapped[MatterStatus] = mapped_column(default=MatterStatus.OPEN)
    # The title, client and references after fold_text.
    search_text: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)


# What MatterSummary reads. A list loads only these, because parsing each row's `contacts` is slow.
MATTER_SUMMARY_COLUMNS = (Matter.title, Matter.client_name, Matter.reference)
