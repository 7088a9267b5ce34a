"""Separates the action points of a note from its narrative."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from itertools import accumulate, pairwise

from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.actions.clauses import find_action_starts, find_first_action
from backsheet.pipeline.stages.interpretation.actions.commitments import LINKS
from backsheet.pipeline.stages.interpretation.actions.definitions import (
    CONNECTORS,
    CONTINUATIONS,
    ActionStart,
    SectionKind,
)
from backsheet.pipeline.stages.interpretation.actions.due_dates import (
    clear_remote_date,
    find_due_date,
    has_deadline,
    has_nearby_deadline,
)
from backsheet.pipeline.stages.interpretation.actions.event_dates import collect_event_dates, resolve_event
from backsheet.pipeline.stages.interpretation.actions.imperatives import MAX_SUBJECT_TOKEN_COUNT
from backsheet.pipeline.stages.interpretation.actions.lists import NO_ACTION_CUES, mark_list_sentences
from backsheet.pipeline.stages.interpretation.actions.narrative import is_fragment, is_lead_in, is_negated
from backsheet.pipeline.stages.interpretation.paragraphs import create_block, join_sentences
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.sentences import Sentence
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, count_words, skip_key

REMINDERS = load_phrases("actions.reminders")
MAX_CONTINUATION_WORD_COUNT = 12


@dataclass
class ExtractedActions:
    narrative: list[Sentence] = field(default_factory=list)
    blocks: list[Block] = field(default_factory=list)
    flags: list[ReviewFlag] = field(default_factory=list)


def extract_actions(sentences: Sequence[Sentence], today: date, section: SectionKind) -> ExtractedActions:
    """`section` describes the start of the text."""
    is_record_of_event = section.is_record_of_event
    marked_sentences = list(mark_list_sentences(sentences, is_in_list=section.is_in_list))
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
        sentence_section = SectionKind(is_in_list, is_record_of_event, follows_action)
        starts = list_action_starts(sentence, sentence_section, today) if is_searched else []
        narrative = sentence.tokens[: starts[0].previous_end] if starts else sentence.tokens
        if count_words(narrative) and not (starts and is_lead_in(narrative)):
            extracted.narrative.append(replace(sentence, tokens=narrative))
        ends = [
            *(max(later.previous_end, earlier.start + 1) for earlier, later in pairwise(starts)),
            len(sentence.tokens),
        ]
        clauses = (sentence.tokens[start.start : end] for start, end in zip(starts, ends, strict=False))
        actions += [[Sentence(tidy_opening(clause))] for clause in accumulate(clauses, inherit_subject)]
        follows_action = bool(starts)
    event_dates = collect_event_dates(sentences)
    for action in actions:
        tokens = [token for sentence in action for token in sentence.tokens]
        block, flags = build_action(join_sentences(action), tokens, today, event_dates)
        extracted.blocks.append(block)
        extracted.flags += flags
    return extracted


def list_action_starts(sentence: Sentence, section: SectionKind, today: date) -> list[ActionStart]:
    tokens = [clear_remote_date(token, today) for token in sentence.tokens]
    start = CONNECTORS.skip_forward(tokens, 0)
    if start >= len(tokens) or tokens[start].is_quoted or (tokens[-1].key == "?" and not section.is_in_list):
        return []
    first = find_first_action(tokens, section)
    is_item = sentence.layout_kind is TokenKind.LIST_ITEM or has_nearby_deadline(tokens, start)
    is_item |= is_fragment(tokens[start:]) and not section.is_record_of_event
    if (
        section.is_in_list
        and is_item
        and not (NO_ACTION_CUES.match_at(tokens, start) or is_negated(tokens, start))
    ):
        first = first or ActionStart(0, start, start - 1)
    return find_action_starts(tokens, first, section)


def is_continuation(sentence: Sentence, action: list[Sentence]) -> bool:
    """Return whether `sentence` only qualifies the action before it: "That's due by Friday"."""
    tokens = sentence.tokens
    if len(action) > 1 or sentence.layout or count_words(tokens) > MAX_CONTINUATION_WORD_COUNT:
        return False
    continuation = CONTINUATIONS.match_at(tokens, CONNECTORS.skip_forward(tokens, 0))
    if continuation is None:
        return False
    return continuation.value == "always" or (has_deadline(tokens) and not has_deadline(action[0].tokens))


def inherit_subject(previous: Tokens, clause: Tokens) -> Tokens:
    """Complete the second action of "Orla will lodge it and will write to the bank"."""
    link = LINKS.find_first(previous[:MAX_SUBJECT_TOKEN_COUNT])
    return [*previous[: link.start], *clause] if link and LINKS.match_at(clause, 0) else clause


def tidy_opening(tokens: Tokens) -> Tokens:
    """Drop "remind me to", and write "me to draft" as "Counsel to draft"."""
    if tokens[0].key in ("me", "self", "myself"):
        return [replace(tokens[0], text="Counsel"), *tokens[1:]]
    reminder = REMINDERS.match_at(tokens, 0)
    return tokens[reminder.end if reminder else skip_key(tokens, 0, "to") :] or tokens


def build_action(
    text: str, tokens: Tokens, today: date, event_dates: Mapping[str, Token] | None = None
) -> tuple[Block, list[ReviewFlag]]:
    block = create_block(BlockType.ACTION, text, tokens)
    if due_date := find_due_date(tokens, today):
        due_date = resolve_event(due_date, tokens, event_dates or {}, today)
        block.due_date = due_date.value
    if due_date is None or not due_date.warning:
        return block, []
    return block, [
        create_flag(
            FlagCode.UNCERTAIN_DATE, due_date.warning, tokens[due_date.start : due_date.end], block.id
        )
    ]
