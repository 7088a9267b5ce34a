"""Finds the words that could name work: what is left of a clause without its subject and verb."""

from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS, collect_modifier_indexes
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    EXPENSE_WORDS,
    FINITE_VERBS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    WORK_WORDS,
    get_lemmas,
    is_adverb,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.dates import MONTHS
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, has_key

NEUTRAL_WORDS = load_words("fees.neutral_words")
EDGE_WORDS = NEUTRAL_WORDS | load_words("fees.significant_edge_words") | OUTLAY_WORDS
KEPT_BEGINNINGS = load_phrases("fees.kept_beginnings")
KEPT_ENDINGS = load_phrases("fees.kept_endings")
GENERIC_DESCRIPTIONS = load_words("fees.generic_descriptions")
COMMENT_OPENERS = load_words("fees.comment_openers")
PERSONAL_SUBJECTS = load_words("fees.personal_subjects")
PRODUCT_PHRASES = load_phrases("fees.product_phrases")
WORK_VERBS = load_words("fees.work_verbs")
LISTED_BILLABLE_WORDS = (WORK_WORDS | EXPENSE_WORDS | load_words("fees.product_words")) - OUTLAY_WORDS
BILLABLE_WORDS = LISTED_BILLABLE_WORDS | {f"{word}s" for word in LISTED_BILLABLE_WORDS}
NON_DESCRIPTIVE_WORDS = EDGE_WORDS | FUNCTION_WORDS | GENERIC_DESCRIPTIONS | MATTER_NOUNS - BILLABLE_WORDS
NON_NOUN_KINDS = (TokenKind.NUMBER, TokenKind.TIME, TokenKind.PERSON)
CLAUSE_SEPARATORS = frozenset(",;:-().?!")


class NounPhrase(NamedTuple):
    tokens: Tokens
    # Whether the rest of its clause is neutral, as in "the FDR was" but not "we were there until".
    is_plain: bool
    # Whether its clause is a remark, such as "I paid it on my card" or "since they folded".
    is_in_comment: bool

    @property
    def is_billable(self) -> bool:
        return has_billable_word(self.tokens)


def has_billable_word(tokens: Tokens) -> bool:
    return has_key(tokens, BILLABLE_WORDS) or bool(PRODUCT_PHRASES.find_first(tokens))


def has_description(tokens: Tokens) -> bool:
    return any(phrase.is_plain or phrase.is_billable for phrase in find_noun_phrases(tokens))


def find_noun_phrases(tokens: Tokens) -> Iterator[NounPhrase]:
    """Yield what remains of each clause when its subjects and verbs are taken out."""
    for clause in split_clauses(tokens):
        pairs = list(zip(clause, list_narration(clause), strict=True))
        is_plain = get_key(clause, 0) not in SUBORDINATORS - {"that"} and all(
            token.key in NEUTRAL_WORDS for token, is_narration in pairs if is_narration
        )
        is_in_comment = has_key(clause, SUBJECT_PRONOUNS) or get_key(clause, 0) in COMMENT_OPENERS
        for is_narration, group in groupby(pairs, key=lambda pair: pair[1]):
            words = [] if is_narration else trim_end(trim_start([token for token, _ in group]))
            if may_name_work(words):
                yield NounPhrase(words, is_plain, is_in_comment)


def split_clauses(tokens: Tokens) -> Iterator[Tokens]:
    """Yield the clauses of `tokens`, without their modifiers and work dates. A clause may be empty."""
    modifier_indexes = collect_modifier_indexes(tokens)
    clause: list[Token] = []
    for index, token in enumerate(tokens):
        if index in modifier_indexes or token.key in CLAUSE_SEPARATORS:
            yield clause
            clause = []
        elif token.key in COMMENT_OPENERS:
            yield clause
            clause = [token]
        elif not is_work_date(token):
            clause.append(token)
        elif clause and clause[-1].key in PREPOSITIONS:
            clause.pop()
    yield clause


def is_work_date(token: Token) -> bool:
    """A weekday stays in the description, because it tells one refresher from another."""
    return token.dates is not None and (token.dates.has_month or token.dates.past == token.dates.future)


def list_narration(clause: Tokens) -> list[bool]:
    """Return, for each token, whether it is a subject pronoun or part of a finite verb."""
    marks = []
    expects_verb = False
    for index, token in enumerate(clause):
        key = token.key
        is_noun = key in BILLABLE_WORDS or get_key(clause, index - 1) in ("the", "of", "a")
        is_noun |= index == len(clause) - 1 and PRODUCT_PHRASES.match_before(clause, index + 1) is not None
        is_subject = key in SUBJECT_PRONOUNS or key in COMMENT_OPENERS
        is_main_verb = expects_verb and not key.endswith("ing") and "VERB" in get_lemmas(key)
        # "Settled at the door" has a verb, and "amended defence" an adjective.
        is_past_tense = (
            is_finite_verb(key)
            and get_key(clause, index + 1) in PREPOSITIONS
            and not has_billable_word(clause[:index])
        )
        is_verb = (
            not is_noun and key not in WORK_VERBS and (key in FINITE_VERBS or is_main_verb or is_past_tense)
        )
        marks.append(is_subject or is_verb)
        precedes_verb = key in AUXILIARY_VERBS or is_adverb(key)
        expects_verb = key in PERSONAL_SUBJECTS or (expects_verb and precedes_verb)
    return marks


def may_name_work(words: Tokens) -> bool:
    """Match "day 2" and "IRH", but not "wrong", "still payable" or a name."""
    return has_billable_word(words) or any(map(is_common_noun, words))


def is_common_noun(token: Token) -> bool:
    """A word that the dictionary lacks counts, because it may be an abbreviation or a legal term."""
    if (
        token.is_boundary
        or token.is_party
        or token.key in NON_DESCRIPTIVE_WORDS
        or token.kind in NON_NOUN_KINDS
        or token.key in MONTHS
        or len(token.key) == 1
    ):
        return False
    lemmas = get_lemmas(token.key)
    return not lemmas or token.key.endswith("ing") or ("NOUN" in lemmas and "ADV" not in lemmas)


def trim_start(tokens: Tokens) -> Tokens:
    for index, token in enumerate(tokens):
        if not is_edge_word(token) or KEPT_BEGINNINGS.match_at(tokens, index):
            return tokens[index:]
    return []


def trim_end(tokens: Tokens) -> Tokens:
    for index in reversed(range(len(tokens))):
        if not is_edge_word(tokens[index]):
            ending = KEPT_ENDINGS.match_at(tokens, index + 1) or KEPT_ENDINGS.match_at(tokens, index)
            return tokens[: ending.end if ending else index + 1]
    return []


def is_edge_word(token: Token) -> bool:
    return token.is_boundary or token.key in EDGE_WORDS


def is_phrase_word(token: Token) -> bool:
    is_name_of_party = token.is_party and token.is_capitalized and token.key not in BILLABLE_WORDS
    is_content = (
        token.key not in FUNCTION_WORDS and token.key not in EDGE_WORDS and token.key not in FINITE_VERBS
    )
    return (
        token.kind in (TokenKind.WORD, TokenKind.PROVISION, TokenKind.PERIOD)
        and is_content
        and not is_name_of_party
    )
