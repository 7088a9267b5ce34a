from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from backsheet.core.enums import DocumentType
from backsheet.core.schemas import ApiModel, MultilineText, RequiredText
from backsheet.documents.style import StyleRules
from backsheet.templates.file_names import normalize_pattern

MAX_FOOTER_LINE_COUNT = 10


def limit_line_count(footer_text: str) -> str:
    if len(footer_text.splitlines()) > MAX_FOOTER_LINE_COUNT:
        raise ValueError(f"Use at most {MAX_FOOTER_LINE_COUNT} lines.")
    return footer_text


class TemplateUpdate(ApiModel):
    # An omitted rule is unchanged.
    style_rules: StyleRules | None = None
    footer_text: Annotated[MultilineText, AfterValidator(limit_line_count)] | None = None
    file_name_pattern: Annotated[RequiredText, AfterValidator(normalize_pattern)] | None = None


class TemplateResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    doc_type: DocumentType
    letterhead_key: str | None
    # Signed, and valid for an hour.
    letterhead_url: str | None = None
    style_rules: StyleRules
    footer_text: str
    file_name_pattern: str
