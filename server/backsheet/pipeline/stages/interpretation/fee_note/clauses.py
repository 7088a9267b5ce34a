"""Divides a dictation into clauses, with or without punctuation, and finds whom each is about."""

from dataclasses import dataclass
from itertools import pairwise, takewhile

from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import BILLABLE_WORDS, COMMENT_OPENERS
from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FINITE_VERBS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    get_lemmas,
    is_finite_verb,
)
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_preceding,
    has_key,
    skip_key,
    strip_boundaries,
)

THIRD_PARTY_PRONOUNS = load_words("non_fees.third_party_pronouns")
THIRD_PARTY_NOUNS = load_words("non_fees.third_party_nouns", "attendance.role_words")
CLAUSE_OPENERS = COMMENT_OPENERS | SUBJECT_PRONOUNS | {"when", "while"}
# These are subjects only before a verb.
AMBIGUOUS_PRONOUNS = frozenset({"it", "you", "there", "that"})
STATEMENT_WORDS = FINITE_VERBS | SUBJECT_PRONOUNS - AMBIGUOUS_PRONOUNS
UNINFLECTED_PAST_TENSES = frozenset({"put", "cut", "let", "set"})
# A noun that comes after one of these is an object.
OBJECT_MARKERS = PREPOSITIONS | BILLABLE_WORDS
MAX_NOUN_MODIFIER_COUNT = 2
POINTER_SUBJECTS = frozenset({"it", "its", "that", "thats", "which"})
# How far from a figure the words that explain it may be, and the work that it could price, in tokens.
MAX_CUE_DISTANCE = 12
MAX_WORK_DISTANCE = 20


@dataclass(frozen=True)
class FigureClause:
    before: Tokens
    figure: Token
    after: Tokens
    last_charge: Token | None
    # The words between `last_charge` and `figure`, which end with `before`.
    since_last_charge: Tokens

    @property
    def words(self) -> Tokens:
        return [*self.before, *self.after]


def find_figure_clause(tokens: Tokens, index: int, last_charge: Token | None) -> FigureClause:
    limit = last_charge.end if last_charge else 0
    earlier = [token for token in get_preceding(tokens, index, MAX_WORK_DISTANCE) if token.start >= limit]
    before = earlier[list_clause_ranges(earlier)[-1].start :]
    later = tokens[index : index + MAX_CUE_DISTANCE]
    after = takewhile(
        lambda token: not (token.may_be_charge or token.key == "and"),
        later[1 : list_clause_ranges(later)[0].stop],
    )
    return FigureClause(strip_boundaries(before), tokens[index], list(after), last_charge, earlier)


def list_words_since_figure(tokens: Tokens, index: int) -> Tokens:
    """Return the words before `index`, back to another figure or the start of the sentence."""
    words = takewhile(
        lambda token: not (token.ends_sentence or token.may_be_charge or token.kind is TokenKind.RATE),
        reversed(get_preceding(tokens, index, MAX_CUE_DISTANCE)),
    )
    return list(words)[::-1]


def list_clause_ranges(tokens: Tokens) -> list[range]:
    """A punctuation mark is the first token of the clause after it."""
    starts = [index for index in range(1, len(tokens)) if starts_clause(tokens, index)]
    return [range(start, end) for start, end in pairwise([0, *starts, len(tokens)])]


def starts_clause(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.key in AMBIGUOUS_PRONOUNS:
        return precedes_verb(tokens, index)
    return token.is_boundary or token.key in CLAUSE_OPENERS


def precedes_verb(tokens: Tokens, index: int) -> bool:
    key = get_key(tokens, skip_key(tokens, index + 1, "only", "just", "never", "then"))
    is_irregular_past = key not in get_lemmas(key).get("VERB", (key,)) and not key.endswith(("ing", "s"))
    return is_finite_verb(key) or is_irregular_past or key in UNINFLECTED_PAST_TENSES


def is_statement(clause: Tokens) -> bool:
    """Match "the list ran late", but not an item such as "maps purchased"."""
    return has_key(clause, STATEMENT_WORDS) or find_third_party_predicate(clause) is not None


def has_own_subject(before: Tokens) -> bool:
    """Match "we finished at", but not "that was", which may be about work that was just named."""
    return is_statement(before) and before[0].key not in POINTER_SUBJECTS


def find_third_party_predicate(clause: Tokens) -> Tokens | None:
    """Return the words after "she" or "the jury", or None if no third party is the subject of `clause`."""
    for index, token in reversed(list(enumerate(clause))):
        is_person = token.is_party or (
            token.key.removesuffix("s") in THIRD_PARTY_NOUNS
            and has_key(get_preceding(clause, index, MAX_NOUN_MODIFIER_COUNT), DETERMINERS)
        )
        # The subject of "the call with the engineer was" is the call.
        is_subject = precedes_verb(clause, index) and not has_key(clause[:index], OBJECT_MARKERS)
        if token.key in THIRD_PARTY_PRONOUNS or (is_person and is_subject):
            return clause[index + 1 :]
    return None
