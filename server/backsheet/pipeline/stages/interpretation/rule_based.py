"""The interpreter that needs no model."""

from collections.abc import Callable
from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.documents.content import DraftContent
from backsheet.documents.style import StyleRules
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.attendance_note.sections import interpret_attendance_note
from backsheet.pipeline.stages.interpretation.brief import interpret_brief
from backsheet.pipeline.stages.interpretation.correspondence import interpret_correspondence
from backsheet.pipeline.stages.interpretation.fee_note.assembly import interpret_fee_note
from backsheet.pipeline.stages.interpretation.fee_note.unbilled_fees import list_unbilled_fee_flags
from backsheet.pipeline.stages.interpretation.instruction.separation import (
    SeparatedDictation,
    separate_instruction,
)
from backsheet.pipeline.stages.interpretation.note import interpret_note
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.limits import MAX_LIST_LENGTH, truncate_text
from backsheet.pipeline.stages.normalization.dates import restyle_dates
from backsheet.pipeline.stages.tokens import Tokens

CONTENT_INTERPRETERS: dict[DocumentType, Callable[[SeparatedDictation, DraftingContext], DraftContent]] = {
    DocumentType.FEE_NOTE: interpret_fee_note,
    DocumentType.ATTENDANCE_NOTE: interpret_attendance_note,
    DocumentType.LETTER: interpret_correspondence,
    DocumentType.EMAIL: interpret_correspondence,
    DocumentType.BRIEF: interpret_brief,
    DocumentType.NOTE: interpret_note,
}


class RuleBasedInterpreter:
    def interpret_instruction(self, tokens: Tokens, context: DraftingContext) -> ParsedDraft:
        dictation = separate_instruction(tokens, context.hint_type)
        date_format = context.style_rules.get(dictation.type, StyleRules()).date_format
        dictation = replace(dictation, content=restyle_dates(dictation.content, date_format))
        content = CONTENT_INTERPRETERS[dictation.type](dictation, context)
        content.review_flags += list_unbilled_fee_flags(dictation)

        body, header = content.body, dictation.header
        body.recipients = (body.recipients or header.recipients)[:MAX_LIST_LENGTH]
        body.copy_recipients = header.copy_recipients[:MAX_LIST_LENGTH]
        body.markings = list(dict.fromkeys(header.markings))
        body.subject = truncate_text(header.subject)
        return ParsedDraft(
            dictation.type,
            content,
            dictation.instruction_parts,
            dictation.remarks,
            dictation.preamble,
            header.matter_name,
            header.is_matter_unknown,
        )
