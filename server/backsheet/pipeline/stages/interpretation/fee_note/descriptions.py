"""Finds the words around a figure that describe the work."""

from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS, find_modifiers
from backsheet.pipeline.stages.interpretation.instruction.matter_names import find_known_name_end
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
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.dates import MONTHS
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.rendering import capitalize_first, render_tokens
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, has_key

NEUTRAL_WORDS = load_words("fees.neutral_words")
EDGE_WORDS = NEUTRAL_WORDS | load_words("fees.significant_edge_words") | OUTLAY_WORDS
KEPT_BEGINNINGS = load_phrases("fees.kept_beginnings")
KEPT_ENDINGS = load_phrases("fees.kept_endings")
GENERIC_DESCRIPTIONS = load_words("fees.generic_descriptions")
COMMENT_OPENERS = load_words("fees.comment_openers")
PERSONAL_SUBJECTS = load_words("fees.personal_subjects")
PRODUCT_PHRASES = load_phrases("fees.product_phrases")
PREAMBLE_ENDINGS = load_phrases("fees.preamble_endings")
WORK_VERBS = load_words("fees.work_verbs")
PHRASE_LINKS = load_words("fees.phrase_links")
LISTED_BILLABLE_WORDS = (WORK_WORDS | EXPENSE_WORDS | load_words("fees.product_words")) - OUTLAY_WORDS
BILLABLE_WORDS = LISTED_BILLABLE_WORDS | {f"{word}s" for word in LISTED_BILLABLE_WORDS}
NON_DESCRIPTIVE_WORDS = EDGE_WORDS | FUNCTION_WORDS | GENERIC_DESCRIPTIONS | MATTER_NOUNS - BILLABLE_WORDS
NON_NOUN_KINDS = (TokenKind.NUMBER, TokenKind.TIME, TokenKind.PERSON)
CLAUSE_SEPARATORS = frozenset(",;:-().?!")


class NounPhrase(NamedTuple):
    tokens: Tokens
    # Whether the rest of its clause is neutral, as in "the FDR was" but not "we were there until".
    is_plain: bool

    @property
    def is_billable(self) -> bool:
        return has_billable_word(self.tokens)


def has_billable_word(tokens: Tokens) -> bool:
    return has_key(tokens, BILLABLE_WORDS) or bool(PRODUCT_PHRASES.find_first(tokens))


def has_description(tokens: Tokens) -> bool:
    return any(phrase.is_plain or phrase.is_billable for phrase in find_noun_phrases(tokens))


def render_description(phrases: list[Tokens]) -> str:
    return capitalize_first(", ".join(dict.fromkeys(map(render_tokens, phrases))))


def select_description(before: Tokens, after: Tokens, context: Tokens) -> list[Tokens]:
    """Return the phrases that name a figure's work. `context` is the sentence before the figure's own."""
    after = remove_matter_phrase(after)
    earlier = select_phrases(remove_matter_phrase(remove_matter_name(remove_preamble(before))))
    later = select_phrases(after, default_index=0)
    # "Refresher €900 for day two" is one phrase.
    continuation = trim_end(next(split_clauses(after))) if get_key(after, 0) in PREPOSITIONS else []
    if earlier and has_description(continuation) and not any(list_narration(continuation)):
        phrases = [*earlier[:-1], [*earlier[-1], *continuation]]
    elif any(map(has_billable_word, later)) and not any(map(has_billable_word, earlier)):
        phrases = later
    else:
        phrases = earlier or later
    context_phrase = extract_work_phrase(remove_preamble(context))
    if context_phrase and render_description(phrases) in ("", "Brief fee"):
        return [*phrases, context_phrase]
    return phrases or select_phrases(context)


def select_phrases(tokens: Tokens, default_index: int = -1) -> list[Tokens]:
    """Return the phrases from the first that names work, or from `default_index` if none does."""
    phrases = [phrase for phrase in find_noun_phrases(tokens) if phrase.is_plain or phrase.is_billable]
    start = next((index for index, phrase in enumerate(phrases) if phrase.is_billable), default_index)
    # "Judicial separation, brief fee" needs the phrases before to say what the fee is for.
    if start > 0 and phrases[start].tokens[0].key == "brief":
        start = 0
    return [phrase.tokens for phrase in phrases[start:]]


def find_noun_phrases(tokens: Tokens) -> Iterator[NounPhrase]:
    """Yield what remains of each clause when its subjects and verbs are taken out."""
    for clause in split_clauses(tokens):
        pairs = list(zip(clause, list_narration(clause), strict=True))
        is_plain = get_key(clause, 0) not in SUBORDINATORS - {"that"} and all(
            token.key in NEUTRAL_WORDS for token, is_narration in pairs if is_narration
        )
        for is_narration, group in groupby(pairs, key=lambda pair: pair[1]):
            words = [] if is_narration else trim_end(trim_start([token for token, _ in group]))
            if may_name_work(words):
                yield NounPhrase(words, is_plain)


def split_clauses(tokens: Tokens) -> Iterator[Tokens]:
    """Yield the clauses of `tokens`, without their modifiers and work dates. A clause may be empty."""
    modifier_indexes = {
        index for modifier in find_modifiers(tokens) for index in range(modifier.start, modifier.end)
    }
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
        precedes_verb = key in AUXILIARY_VERBS or set(get_lemmas(key)) == {"ADV"}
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


def remove_preamble(tokens: Tokens) -> Tokens:
    """Drop the start of "send in my fees for the notice of appeal", if the rest still names work."""
    ends = [match.end for match in PREAMBLE_ENDINGS.find_all(tokens)]
    return tokens[max((end for end in ends if has_billable_word(tokens[end:])), default=0) :]


def remove_matter_name(tokens: Tokens) -> Tokens:
    """Drop everything up to a name in the matter that comes before the first word for the work."""
    work_index = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), 0)
    name_ends = [
        index + 1
        for index, token in enumerate(tokens[:work_index])
        if (token.is_party or token.is_contact)
        and token.is_capitalized
        and not is_possessive(token)
        and (index > 0 or not is_common_word(token.key))
    ]
    return tokens[max(name_ends, default=0) :]


def remove_matter_phrase(tokens: Tokens) -> Tokens:
    """Drop "in Kinsella", because the fee note's heading names the matter."""
    for index, token in enumerate(tokens):
        end = find_known_name_end(tokens, index + 1) if token.key in ("in", "on", "re") else None
        if end and (get_token(tokens, end).is_boundary or tokens[end].key in FUNCTION_WORDS):
            return [*tokens[:index], *tokens[end:]]
    return tokens


def extract_work_phrase(tokens: Tokens) -> Tokens:
    """Return "High Court bail application" from "Just out of the High Court bail application for him"."""
    start = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), None)
    if start is None:
        return []
    end = index = start + 1
    while is_phrase_word(get_token(tokens, start - 1)) and not is_finite_verb(tokens[start - 1].key):
        start -= 1
    while is_phrase_word(get_token(tokens, index)) or get_key(tokens, index) in PHRASE_LINKS:
        index += 1
        end = index if is_phrase_word(tokens[index - 1]) else end
    return tokens[start:end]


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
