"""Builds review flags from tokens."""

from uuid import UUID

from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.pipeline.stages.limits import truncate_text
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import Tokens, get_span


def create_flag(code: FlagCode, message: str, tokens: Tokens, target_id: UUID | None = None) -> ReviewFlag:
    """`{quote}` in `message` is replaced by the text of `tokens`."""
    quote = truncate_text(render_tokens(tokens))
    return ReviewFlag(
        code=code,
        message=message.replace("{quote}", quote),
        target_id=target_id,
        quote=quote,
        source_span=get_span(tokens) if tokens else None,
    )
