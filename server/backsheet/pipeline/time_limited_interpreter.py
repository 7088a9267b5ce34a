"""Keeps a drafting job within its claim and the progress timeout, however slow the language model is."""

from collections.abc import Callable
from time import monotonic

from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.protocol import Interpreter, ParsedDraft
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.pipeline.stages.tokens import Tokens

# Limits one call, and the period in which a job may start calls. It must stay below
# attempts.CLAIM_LIFETIME, and below half of recovery.PROGRESS_TIMEOUT.
INTERPRETER_TIMEOUT_SECONDS = 30
# A job that finishes sooner makes no extra query.
CLAIM_RENEWAL_DELAY_SECONDS = 1


class TimeLimitedInterpreter:
    """Serves one job. The rules interpret the segments that are left after INTERPRETER_TIMEOUT_SECONDS."""

    def __init__(self, interpreter: Interpreter, renew_claim: Callable[[], None]) -> None:
        self._interpreter = interpreter
        self._renew_claim = renew_claim
        self._start_time = monotonic()

    def interpret_instruction(self, tokens: Tokens, context: DraftingContext) -> ParsedDraft:
        elapsed_seconds = monotonic() - self._start_time
        if elapsed_seconds >= CLAIM_RENEWAL_DELAY_SECONDS:
            self._renew_claim()
        has_time_left = elapsed_seconds < INTERPRETER_TIMEOUT_SECONDS
        interpreter = self._interpreter if has_time_left else RuleBasedInterpreter()
        return interpreter.interpret_instruction(tokens, context)
