"""What an interpreter takes and returns."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from backsheet.core.enums import DocumentType
from backsheet.documents.content import DraftContent
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.tokens import Tokens


@dataclass(frozen=True)
class ParsedDraft:
    type: DocumentType
    # Holds only what was dictated: recipients have no addresses yet, and nothing has a default.
    content: DraftContent
    # The runs of tokens that said what to produce.
    instruction_parts: Sequence[Tokens] = ()
    # The runs within those that no rule parsed, and that were taken as said to the typist.
    remarks: Sequence[Tokens] = ()
    # What was said before the instruction and left out of the content.
    preamble: Tokens = ()
    # The matter as the instruction names it, and whether that name is in no matter of the workspace.
    matter_name: str = ""
    is_matter_unknown: bool = False


class Interpreter(Protocol):
    def interpret_instruction(self, tokens: Tokens, context: DraftingContext) -> ParsedDraft:
        """`tokens` is one normalised segment. Arithmetic, filing and layout belong to later stages."""
