"""Finds the part of a sentence that a retraction applies to."""

from typing import NamedTuple

from backsheet.pipeline.stages.lexicon.phrases import load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    MATTER_NOUNS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    TASK_VERBS,
    has_finite_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.correction_cues import VERB_INTRODUCERS
from backsheet.pipeline.stages.normalization.correction_site import FAR_DISTANCE, NEAR_DISTANCE
from backsheet.pipeline.stages.normalization.repairs import find_restart, has_same_part_of_speech
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_charges,
    list_keys,
)

LIST_LINKS = frozenset({"and", ",", ";", "plus"})
CONJUNCTIONS = load_words("commands.correction_context.conjunctions")
CLAUSE_LINKS = LIST_LINKS | CONJUNCTIONS
CLAUSE_OPENERS = SUBJECT_PRONOUNS | TASK_VERBS | load_words("commands.correction_context.sentence_openers")


class Ending(NamedTuple):
    start: int
    is_guess: bool


def find_replaced_ending(before: Tokens, restatement: Tokens) -> Ending | None:
    """Return the end of `before` that `restatement` replaces, or None if it could be a sentence itself."""
    first, keys = restatement[0], list_keys(before)
    indexes = range(len(before) - 1, 0, -1)
    is_predicate = is_finite_verb(first.key) and get_key(restatement, 1) not in SUBJECT_PRONOUNS
    if (is_predicate or first.key in CLAUSE_LINKS) and first.key in keys[1:]:
        start = next(index for index in indexes if keys[index] == first.key)
        is_ambiguous = first.key in LIST_LINKS or keys.count(first.key) > 1
        return Ending(start, is_guess=is_ambiguous or find_last_clause_link(before[start:]) is not None)
    if len(restatement) == 1:
        return Ending(len(before) - 1, is_guess=True)
    if not (is_predicate or is_phrase(restatement)) or not has_finite_verb(before) or has_charges(before):
        return None
    starts = (index for index in indexes if has_same_role(before[index], first))
    return Ending(next(starts, len(before) - 1), is_guess=True)


def is_phrase(tokens: Tokens) -> bool:
    """Return whether `tokens` is no statement, task or fee."""
    opens_clause = tokens[0].key in CLAUSE_OPENERS or tokens[0].kind is TokenKind.PERSON
    return not (opens_clause or has_finite_verb(tokens) or has_charges(tokens))


def has_same_role(old: Token, new: Token) -> bool:
    if is_finite_verb(new.key):
        return is_finite_verb(old.key)
    keys = {old.key, new.key}
    return keys <= PREPOSITIONS or keys <= DETERMINERS or has_same_part_of_speech(old, new)


def find_last_clause_link(tokens: Tokens) -> int | None:
    """Return the index of the last "and", "but" or comma that has a verb or a fee on each side."""
    heads = [
        index
        for index, token in enumerate(tokens)
        if is_finite_verb(token.key) or is_fee(tokens, index) or is_imperative(tokens, index)
    ]
    between = range(heads[-1], heads[0], -1) if heads else ()
    link_index = next((index for index in between if tokens[index].key in CLAUSE_LINKS), None)
    return None if link_index is None else link_index - (tokens[link_index - 1].key == ",")


def loses_clause(removed: Tokens, restatement: Tokens) -> bool:
    """Return whether `removed` has several clauses and `restatement` has only one."""
    return find_last_clause_link(removed) is not None and find_last_clause_link(restatement) is None


def find_last_fee_start(before: Tokens) -> int | None:
    indexes = [index for index in range(len(before)) if is_fee(before, index)]
    if len(indexes) < 2 or indexes[-1] < len(before) - NEAR_DISTANCE:
        return None
    between = range(indexes[-2] + 1, indexes[-1])
    return next((index for index in between if before[index].key in LIST_LINKS), between.start)


def is_fee(tokens: Tokens, index: int) -> bool:
    is_rate = (
        get_key(tokens, index - 1) in ("at", "@") and get_token(tokens, index - 2).kind is TokenKind.DURATION
    )
    return tokens[index].may_be_charge and not is_rate


def is_imperative(tokens: Tokens, index: int) -> bool:
    following = get_token(tokens, index + 1)
    return (
        tokens[index].key in TASK_VERBS
        and (following.key in DETERMINERS or following.kind is TokenKind.PERSON)
        and get_key(tokens, index - 1) not in VERB_INTRODUCERS
    )


def guess_last_clause_start(before: Tokens, restatement: Tokens) -> int:
    """Use this where no punctuation shows where the sentence starts."""
    for index in reversed(range(len(before) - 1)):
        key = before[index].key
        if key in SUBJECT_PRONOUNS - {"it", "you"} or key in LIST_LINKS or is_imperative(before, index):
            return index
        if (
            index < len(before) - 2
            and (before[index].is_party or key in MATTER_NOUNS)
            and get_token(before, index - 1).is_party
        ):
            return index + 1
    restart = find_restart(before, restatement, FAR_DISTANCE)
    return len(before) - 1 if restart is None else restart
