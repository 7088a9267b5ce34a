from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from backsheet.core.enums import DocumentType
from backsheet.documents.style import StyleRules
from backsheet.models.base import PydanticJson, WorkspaceRow


class Template(WorkspaceRow):
    __tablename__ = "templates"
    __table_args__ = (UniqueConstraint("workspace_id", "doc_type"),)

    doc_type: Mapped[DocumentType]
    letterhead_key: Mapped[str | None]
    style_rules: Mapped[StyleRules] = mapped_column(PydanticJson(StyleRules), default=lambda: StyleRules())
    footer_text: Mapped[str] = mapped_column(default="")
    file_name_pattern: Mapped[str] = mapped_column(default="{date}_{client}_{type}")
