"""Finds the lists that a heading such as "Action points" introduces."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from backsheet.pipeline.stages.interpretation.actions.clauses import find_first_action
from backsheet.pipeline.stages.interpretation.actions.dated_clauses import is_personal_subject
from backsheet.pipeline.stages.interpretation.actions.definitions import (
    CONNECTORS,
    LIST_SECTION,
    NARRATIVE_SECTION,
    PHRASE_CONTINUERS,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import ends_with_deadline, has_deadline
from backsheet.pipeline.stages.interpretation.actions.imperatives import has_object
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS
from backsheet.pipeline.stages.sentences import Sentence, is_punctuated
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_key, get_token, list_keys

HEADINGS = load_phrases("actions.headings")
UNPUNCTUATED_HEADINGS = load_phrases("actions.unpunctuated_headings")
NO_ACTION_CUES = load_phrases("actions.no_action_cues")


def mark_list_sentences(
    sentences: Sequence[Sentence], *, is_in_list: bool
) -> Iterator[tuple[Sentence, bool]]:
    """Remove each heading such as "Action points", and say which sentences come under one."""
    has_items = False
    for sentence in map(replace_enumerators, sentences):
        if (
            has_items
            and sentence.layout_kind in (TokenKind.PARAGRAPH_BREAK, TokenKind.HEADING)
            and not find_first_action(sentence.tokens, NARRATIVE_SECTION)
        ):
            is_in_list = False
        if heading := find_heading(sentence.tokens):
            if count_words(sentence.tokens[: heading.start]):
                yield replace(sentence, tokens=sentence.tokens[: heading.start]), is_in_list
            sentence = Sentence(sentence.tokens[heading.stop :])
            is_in_list, has_items = True, False
        if count_words(sentence.tokens):
            has_items = is_in_list
            yield sentence, is_in_list


def replace_enumerators(sentence: Sentence) -> Sentence:
    """Turn the numbers of "action points one Grace to draft it two I will settle it" into semicolons."""
    tokens = [
        replace(token, text=";", key=";", kind=TokenKind.PUNCTUATION)
        if is_enumerator(sentence.tokens, index)
        else token
        for index, token in enumerate(sentence.tokens)
    ]
    return replace(sentence, tokens=tokens)


def is_enumerator(tokens: Tokens, index: int) -> bool:
    if tokens[index].kind is not TokenKind.NUMBER or tokens[index].number >= 10:
        return False
    previous = get_token(tokens, index - 1)
    is_at_break = (
        previous.is_boundary
        or previous.key == "and"
        or HEADINGS.match_before(tokens, index) is not None
        or ends_with_deadline(tokens, index)
    )
    action = find_first_action(tokens[index + 1 :], NARRATIVE_SECTION) if is_at_break else None
    return action is not None and (action.verb_index == 0 or is_personal_subject(tokens, index + 1))


def find_heading(tokens: Tokens) -> range | None:
    for match in HEADINGS.find_all(tokens):
        start = CONNECTORS.skip_backward(tokens, match.start)
        is_empty_list = NO_ACTION_CUES.match_at(tokens, CONNECTORS.skip_forward(tokens, match.end))
        is_heading = is_inner_heading(tokens, start, match) if start else is_leading_heading(tokens, match)
        if is_heading and not is_empty_list:
            return range(start, match.end)
    return None


def is_leading_heading(tokens: Tokens, match: PhraseMatch) -> bool:
    if get_token(tokens, match.end).is_boundary or tokens[match.end - 1].is_boundary:
        return True
    item = tokens[match.end :]
    action = find_first_action(item, LIST_SECTION)
    # The heading may be the verb's subject, as in "Two things worry me."
    if action and action.verb_index == 0 and is_punctuated(item, 0):
        return has_object(item, 0) or has_deadline(item)
    return action is not None


def is_inner_heading(tokens: Tokens, start: int, match: PhraseMatch) -> bool:
    """`start` is the index of any connecting words before the heading."""
    is_connected, is_counted = start < match.start, tokens[match.start].kind is TokenKind.NUMBER
    # As in "an ordinary action: see below".
    is_in_phrase = tokens[start - 1].key in PHRASE_CONTINUERS or (
        get_key(tokens, start - 2) in DETERMINERS and list_keys(tokens[start : match.end]) == ["action"]
    )
    if not is_connected and is_in_phrase:
        return False
    following = get_token(tokens, match.end)
    if following.key == ":" or (following.is_boundary and is_counted and is_connected):
        return True
    if following.key == "and":
        return False
    is_distinctive = is_counted or UNPUNCTUATED_HEADINGS.find_first(tokens[match.start : match.end])
    return bool(is_distinctive and find_first_action(tokens[match.end :], LIST_SECTION))
