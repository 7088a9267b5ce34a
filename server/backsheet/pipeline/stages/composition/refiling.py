from backsheet.core.enums import DocumentType
from backsheet.documents.content import DraftContent
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.contracts import MatterRecord


def apply_matter(
    content: DraftContent,
    document_type: DocumentType,
    matter: MatterRecord | None,
    previous_matter: MatterRecord | None,
    style_rules: StyleRules,
) -> DraftContent:
    return content
