"""Finds the words that signal a self-correction: "sorry", "no wait", "scratch that"."""

from dataclasses import dataclass
from enum import IntEnum, auto

from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    DETERMINERS,
    FUNCTION_WORDS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
)
from backsheet.pipeline.stages.normalization.repairs import MAX_PREFIX_LENGTH, is_same_class
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    get_token,
    has_charges,
    has_key,
    list_keys,
)

CORRECTION_CUES = load_phrases("commands.corrections")
APOLOGY_BEFORE = load_words("commands.correction_context.apology_before")
RETRACTION_OBJECTS = load_words("commands.correction_context.literal_objects")
VERB_INTRODUCERS = AUXILIARY_VERBS | SUBJECT_PRONOUNS - {"it"} | {"to", "please", "not", "never"}
# The word after one of these continues its phrase.
INCOMPLETE_WORDS = VERB_INTRODUCERS | DETERMINERS | PREPOSITIONS
INTERJECTIONS = ("no", "sorry")
PAUSE_KEYS = frozenset(",.-:;!")
MAX_CUE_PHRASE_COUNT = 4


class CueStrength(IntEnum):
    """Each member is a table of `corrections` in commands.toml, which describes it."""

    LITERAL = auto()
    WEAK = auto()
    MEDIUM = auto()
    STRONG = auto()
    POSSIBLE_RETRACTION = auto()
    RETRACTION = auto()


@dataclass(frozen=True)
class Cue:
    """One or more correction phrases in a row, such as "no, sorry, make that"."""

    start: int
    # The index of the first restated token.
    end: int
    strength: CueStrength
    follows_sentence_end: bool

    @property
    def is_retraction(self) -> bool:
        return self.strength >= CueStrength.POSSIBLE_RETRACTION


def read_cue(tokens: Tokens, start: int) -> Cue | None:
    phrases = list_cue_phrases(tokens, start)
    if not phrases or is_content(tokens, start):
        return None
    end = phrases[-1].end
    strength = max(CueStrength[phrase.value.upper()] for phrase in phrases)
    if strength >= CueStrength.POSSIBLE_RETRACTION:
        strength = rate_retraction(tokens, phrases, strength)
    elif strength > CueStrength.LITERAL:
        is_reinforced = len(phrases) > 1 and has_key(tokens[start:end], (*INTERJECTIONS, "make"))
        strength = rate_correction(tokens, start, end, CueStrength.STRONG if is_reinforced else strength)
    opening_index = next((index for index in (start - 2, start - 1) if is_pause_word(tokens, index)), start)
    return Cue(start, skip_pauses(tokens, end), strength, get_token(tokens, opening_index - 1).ends_sentence)


def is_pause_word(tokens: Tokens, index: int) -> bool:
    """Match the "well" of "two hours, well, no, three", but not of "it went well"."""
    is_set_apart = get_token(tokens, index - 1).is_boundary and get_key(tokens, index + 1) in (",", "no")
    return is_set_apart and get_key(tokens, index) in ("well", "oh")


def is_content(tokens: Tokens, index: int) -> bool:
    """Match a cue in someone else's words, and the "No" of "SI 2018 No 1334"."""
    token, previous = tokens[index], get_token(tokens, index - 1)
    is_number_sign = (token.text == "No" and not previous.is_boundary) or (previous.key, token.key) == (
        "(",
        "no",
    )
    if is_number_sign and get_token(tokens, index + 1).kind is TokenKind.NUMBER:
        return True
    return token.is_quoted or previous.key in ("“", "‘") or (previous.key, token.key) == (":", "no")


def list_cue_phrases(tokens: Tokens, index: int) -> list[PhraseMatch]:
    phrases: list[PhraseMatch] = []
    while len(phrases) < MAX_CUE_PHRASE_COUNT and (match := CORRECTION_CUES.match_at(tokens, index)):
        if match.value == "literal":
            return phrases or [match]
        if phrases and (
            is_repeated_retraction(tokens, match) or opens_restatement(tokens, phrases[-1], match)
        ):
            break
        phrases.append(match)
        index = skip_pauses(tokens, match.end)
    return phrases


def opens_restatement(tokens: Tokens, previous: PhraseMatch, match: PhraseMatch) -> bool:
    """Match the "no" of "sorry, no offer was made" and the "wait" of "scratch that, wait for it"."""
    following = get_token(tokens, match.end)
    is_one_word = match.end - match.start == 1
    if not is_one_word or following.kind is not TokenKind.WORD or CORRECTION_CUES.match_at(tokens, match.end):
        return False
    if tokens[match.start].key == "no":
        earlier = get_preceding(tokens, previous.start, MAX_PREFIX_LENGTH)
        is_restated = following.is_capitalized or any(is_same_class(token, following) for token in earlier)
        return not (is_restated or following.key in FUNCTION_WORDS - {"other", "such", "more"})
    return "retraction" in previous.value and following.key in ("for", "to", "until", "about")


def skip_pauses(tokens: Tokens, index: int) -> int:
    while get_key(tokens, index) in PAUSE_KEYS:
        index += 1
    return index


def is_repeated_retraction(tokens: Tokens, match: PhraseMatch) -> bool:
    """Match the second half of "Scratch that. Scratch that.", which retracts one more sentence."""
    keys = [*list_keys(tokens[match.start : match.end]), "."]
    return match.value == "retraction" and list_keys(tokens[match.start - len(keys) : match.start]) == keys


def rate_retraction(tokens: Tokens, phrases: list[PhraseMatch], strength: CueStrength) -> CueStrength:
    """A retraction is a whole clause, which "the court should strike that claim out" is not."""
    start, end = phrases[0].start, phrases[-1].end
    previous, following = get_token(tokens, start - 1), get_token(tokens, end)
    if is_repeated_retraction(tokens, phrases[0]):
        return CueStrength.POSSIBLE_RETRACTION
    # "Never mind" withdraws a fee, but after anything else it is only resignation.
    if tokens[start].key == "never":
        return strength if has_charges(get_preceding(tokens, start, 2)) else CueStrength.LITERAL
    if has_key(tokens[start:end], {"scratch"}) or previous.may_be_charge:
        return strength
    if is_punctuated(tokens, start):
        is_closed = following.is_boundary or tokens[end - 1].is_boundary
        is_clause = previous.is_boundary and (is_closed or "retraction" not in phrases[-1].value)
    else:
        is_clause = len(phrases) > 1 or not (
            previous.key in INCOMPLETE_WORDS or following.key in RETRACTION_OBJECTS
        )
    if not is_clause:
        return CueStrength.LITERAL
    return CueStrength.RETRACTION if len(phrases) > 1 else strength


def rate_correction(tokens: Tokens, start: int, end: int, strength: CueStrength) -> CueStrength:
    """Raise `strength` if the cue interrupts its sentence, and lower it if it may be a part of it."""
    previous, following = get_token(tokens, start - 1), get_token(tokens, end)
    is_lone_apology = list_keys(tokens[start:end]) == ["sorry"]
    if not previous.is_boundary:
        if is_lone_apology:
            is_greeting = previous.kind is TokenKind.PERSON and following.key in APOLOGY_BEFORE - {"its"}
            return CueStrength.LITERAL if is_greeting else strength
        is_embedded = previous.key in INCOMPLETE_WORDS or is_punctuated(tokens, start)
        return max(CueStrength.WEAK, CueStrength(strength - is_embedded))
    if previous.ends_sentence or strength is CueStrength.STRONG:
        return strength
    if following.ends_sentence:
        return CueStrength.WEAK
    return CueStrength.STRONG if following.is_boundary and tokens[start].key in INTERJECTIONS else strength
