"""Finds the words that signal a self-correction: "sorry", "no wait", "scratch that"."""

from dataclasses import dataclass

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import AUXILIARY_VERBS, DETERMINERS, SUBJECT_PRONOUNS
from backsheet.pipeline.stages.normalization.repairs import VALUE_KINDS
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, has_key, skip_key

CORRECTION_CUES = load_phrases("commands.corrections")
APOLOGY_AFTER = load_words("commands.correction_context.apology_after")
APOLOGY_BEFORE = load_words("commands.correction_context.apology_before")
RETRACTION_OBJECTS = load_words("commands.correction_context.literal_objects")
VERB_INTRODUCERS = AUXILIARY_VERBS | SUBJECT_PRONOUNS - {"it"} | {"to", "please", "not"}
PAUSE_KEYS = frozenset(",.-:;!")
# How far back restated words may start, in tokens.
NEAR_DISTANCE = 4
FAR_DISTANCE = 14


@dataclass(frozen=True)
class Cue:
    """One or more correction phrases in a row, such as "no, sorry, make that"."""

    start: int
    # The index of the first restated token.
    end: int
    is_retraction: bool
    is_strong: bool
    # Whether the engine or the typist put punctuation on both sides.
    is_set_apart: bool
    follows_sentence_end: bool
    first_key: str

    @property
    def is_certain(self) -> bool:
        """Whether the cue signals a correction even if the next words restate nothing."""
        is_interjection = self.is_set_apart and not self.follows_sentence_end
        return self.is_strong or (is_interjection and self.first_key in ("sorry", "no"))


def read_cue(tokens: Tokens, start: int) -> Cue | None:
    values: list[str] = []
    end = phrase_end = start
    while len(values) < NEAR_DISTANCE and (match := CORRECTION_CUES.match_at(tokens, end)):
        if values and tokens[end].key == "no" and get_key(tokens, match.end) == "vat":
            break
        values.append(match.value)
        end = phrase_end = match.end
        while get_key(tokens, end) in PAUSE_KEYS:
            end += 1
    if not values or is_literal_cue(tokens, start, phrase_end, values):
        return None
    if end > phrase_end and "retraction" not in values:
        end = skip_explanation(tokens, end)
    return Cue(
        start,
        end,
        is_retraction="retraction" in values,
        is_strong=set(values) != {"weak"}
        or (len(values) > 1 and has_key(tokens[start:end], ("no", "sorry", "make"))),
        is_set_apart=tokens[start - 1].is_boundary and end > phrase_end,
        follows_sentence_end=tokens[start - 1].ends_sentence,
        first_key=tokens[start].key,
    )


def skip_explanation(tokens: Tokens, start: int) -> int:
    """Skip to the figure in "no, it ran over, call it two and a half"."""
    for index in range(start, min(len(tokens), start + FAR_DISTANCE)):
        if tokens[index].ends_sentence:
            break
        if tokens[index].kind in VALUE_KINDS:
            return (
                index
                if get_key(tokens, index - 2) in ("make", "call") or tokens[index - 1].key == "say"
                else start
            )
    return start


def is_literal_cue(tokens: Tokens, start: int, end: int, values: list[str]) -> bool:
    previous_key, following_key = get_key(tokens, start - 1), get_key(tokens, end)
    if values == ["retraction"]:
        is_idiom = has_key(tokens[start:end], {"scratch"}) or tokens[start - 1].may_be_charge
        return not is_idiom and (previous_key in VERB_INTRODUCERS or following_key in RETRACTION_OBJECTS)
    if tokens[start].key == "correction":
        return (
            previous_key in DETERMINERS
            or previous_key in ("for", "of", "to", "one", "small")
            or following_key in ("of", "to")
        )
    follows_greeting = tokens[start - 1].kind is TokenKind.PERSON and get_key(
        tokens, skip_key(tokens, end, ",")
    ) in APOLOGY_BEFORE - {"its"}
    return (
        tokens[start].key == "sorry"
        and len(values) == 1
        and (previous_key in APOLOGY_AFTER or follows_greeting)
    )
