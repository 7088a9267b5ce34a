"""Separates the action points of a note from its narrative."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from datetime import date

from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.actions.clauses import (
    CONNECTORS,
    ActionStart,
    find_action_starts,
    find_first_action,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import find_due_date, has_deadline
from backsheet.pipeline.stages.interpretation.actions.openings import Setting
from backsheet.pipeline.stages.interpretation.paragraphs import create_block, join_sentences
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import FINITE_VERBS, FUNCTION_WORDS
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_key, get_token, skip_key

HEADINGS = load_phrases("actions.headings")
UNPUNCTUATED_HEADINGS = load_phrases("actions.unpunctuated_headings")
NO_ACTION_CUES = load_phrases("actions.no_action_cues")
CONTINUATIONS = load_phrases("actions.continuations")
REMINDERS = load_phrases("actions.reminders")
LIST_SETTING = Setting(is_in_list=True, is_record_of_event=False)
MAX_CONTINUATION_WORD_COUNT = 12


@dataclass
class ExtractedActions:
    narrative: list[Sentence] = field(default_factory=list)
    blocks: list[Block] = field(default_factory=list)
    flags: list[ReviewFlag] = field(default_factory=list)


def extract_actions(
    sentences: Sequence[Sentence], today: date, *, is_record_of_event: bool
) -> ExtractedActions:
    marked_sentences = list(mark_list_sentences(sentences))
    has_list = any(is_in_list for _, is_in_list in marked_sentences)
    extracted = ExtractedActions()
    actions: list[list[Sentence]] = []
    follows_action = False
    for sentence, is_in_list in marked_sentences:
        if follows_action and is_continuation(sentence, actions[-1]):
            actions[-1].append(Sentence(sentence.tokens))
            continue
        # When counsel lists the actions of a meeting, the rest of the record has none.
        is_searched = is_in_list or not (has_list and is_record_of_event)
        starts = list_action_starts(sentence, Setting(is_in_list, is_record_of_event)) if is_searched else []
        narrative = sentence.tokens[: starts[0].previous_end] if starts else sentence.tokens
        if count_words(narrative):
            extracted.narrative.append(replace(sentence, tokens=narrative))
        ends = [
            *(
                max(later.previous_end, earlier.start + 1)
                for earlier, later in zip(starts, starts[1:], strict=False)
            ),
            len(sentence.tokens),
        ]
        actions += [
            [Sentence(remove_reminder(sentence.tokens[start.start : end]))]
            for start, end in zip(starts, ends, strict=False)
        ]
        follows_action = bool(starts)
    for action in actions:
        add_action(extracted, action, today)
    return extracted


def mark_list_sentences(sentences: Sequence[Sentence]) -> Iterator[tuple[Sentence, bool]]:
    """Remove each heading such as "Action points", and say which sentences come under one."""
    is_in_list = has_items = False
    for sentence in sentences:
        if (
            has_items
            and sentence.layout_kind in (TokenKind.PARAGRAPH_BREAK, TokenKind.HEADING)
            and not find_first_action(sentence.tokens, LIST_SETTING._replace(is_in_list=False))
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


def find_heading(tokens: Tokens) -> range | None:
    for match in HEADINGS.find_all(tokens):
        start = CONNECTORS.skip_backward(tokens, match.start)
        following = get_token(tokens, match.end)
        if NO_ACTION_CUES.match_at(tokens, CONNECTORS.skip_forward(tokens, match.end)):
            continue
        if start == 0 and (following.is_boundary or find_first_action(tokens[match.end :], LIST_SETTING)):
            return range(match.end)
        is_in_phrase = get_key(tokens, start - 1) in FUNCTION_WORDS - {"it", "them"} and start == match.start
        is_announced = following.key == ":" or (
            following.is_boundary and tokens[match.start].kind is TokenKind.NUMBER and start < match.start
        )
        is_unpunctuated = (
            UNPUNCTUATED_HEADINGS.find_first(tokens[match.start : match.end])
            or tokens[match.start].kind is TokenKind.NUMBER
        ) and find_first_action(tokens[match.end :], LIST_SETTING)
        if not is_in_phrase and (is_announced or is_unpunctuated):
            return range(start, match.end)
    return None


def list_action_starts(sentence: Sentence, setting: Setting) -> list[ActionStart]:
    tokens = sentence.tokens
    start = CONNECTORS.skip_forward(tokens, 0)
    if start >= len(tokens) or (tokens[-1].key == "?" and not setting.is_in_list):
        return []
    starts = find_action_starts(tokens, setting)
    if starts or not setting.is_in_list or NO_ACTION_CUES.match_at(tokens, start):
        return starts
    is_fragment = not any(token.key in FINITE_VERBS or token.kind is TokenKind.DURATION for token in tokens)
    is_item = (
        sentence.layout_kind is TokenKind.LIST_ITEM
        or has_deadline(tokens)
        or (is_fragment and not setting.is_record_of_event)
    )
    return [ActionStart(0, start, start)] if is_item else []


def is_continuation(sentence: Sentence, action: list[Sentence]) -> bool:
    """Return whether `sentence` only qualifies the action before it: "That's due by Friday"."""
    tokens = sentence.tokens
    if len(action) > 1 or sentence.layout or count_words(tokens) > MAX_CONTINUATION_WORD_COUNT:
        return False
    continuation = CONTINUATIONS.match_at(tokens, CONNECTORS.skip_forward(tokens, 0))
    if continuation is None:
        return False
    return continuation.value == "undated" or (has_deadline(tokens) and not has_deadline(action[0].tokens))


def remove_reminder(tokens: Tokens) -> Tokens:
    reminder = REMINDERS.match_at(tokens, 0)
    return tokens[reminder.end if reminder else skip_key(tokens, 0, "to") :] or tokens


def add_action(extracted: ExtractedActions, sentences: list[Sentence], today: date) -> None:
    tokens = [token for sentence in sentences for token in sentence.tokens]
    block = create_block(BlockType.ACTION, join_sentences(sentences), tokens)
    extracted.blocks.append(block)
    if due_date := find_due_date(tokens, today):
        block.due_date = due_date.value
        if due_date.warning:
            extracted.flags.append(
                create_flag(
                    FlagCode.UNCERTAIN_DATE, due_date.warning, tokens[due_date.start : due_date.end], block.id
                )
            )
