"""Finds further documents of the same type, which the speaker does not ask for again."""

from collections.abc import Iterator

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.matter_names import (
    find_known_name_end,
    is_sentence_subject,
)
from backsheet.pipeline.stages.interpretation.instruction.salutations import is_greeted, parse_salutation
from backsheet.pipeline.stages.interpretation.instruction.separation import separate_instruction
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.mentions import find_named_profiles
from backsheet.pipeline.stages.segmentation.boundaries import CONTENT_DISTANCE
from backsheet.pipeline.stages.segmentation.endings import find_start_after_ending, follows_sign_off
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_token, has_charges, skip_key

NEXT_MATTER_CUES = load_phrases("segments.next_matter_cues")
NEXT_RECIPIENT_CUES = load_phrases("segments.next_recipient_cues")
MIN_MESSAGE_TOKEN_COUNT = 10


def find_series(tokens: Tokens, matter_index: MatterIndex) -> dict[int, DocumentType]:
    """Return the start and type of each document in `tokens`, or nothing if there is only one."""
    fee_note_starts = list(find_fee_note_starts(tokens, matter_index))
    message_starts = list(find_message_starts(tokens))
    if not (fee_note_starts or message_starts):
        return {}
    document_type = separate_instruction(tokens, None).type
    starts_by_type = {
        DocumentType.FEE_NOTE: fee_note_starts,
        **dict.fromkeys(CORRESPONDENCE_TYPES, message_starts),
    }
    starts = starts_by_type.get(document_type)
    return dict.fromkeys([0, *starts], document_type) if starts else {}


def find_fee_note_starts(tokens: Tokens, matter_index: MatterIndex) -> Iterator[int]:
    """Charges that are labelled with another matter's name belong on that matter's fee note."""
    start, has_charge = 0, False
    for index, token in enumerate(tokens):
        label_end = find_matter_label_end(tokens, index) if has_charge else None
        has_charge = has_charge or token.may_be_charge
        if label_end and has_charges(tokens[label_end : label_end + CONTENT_DISTANCE]):
            current = find_named_profiles(tokens[start : min(index, start + CONTENT_DISTANCE)], matter_index)
            labelled = find_named_profiles(tokens[index:label_end], matter_index)
            if current and labelled and current.isdisjoint(labelled):
                start, has_charge = index, False
                yield index


def find_matter_label_end(tokens: Tokens, index: int) -> int | None:
    """Return the end of "same again for Byrne", or of a "Byrne," that starts a sentence."""
    if cue := NEXT_MATTER_CUES.match_at(tokens, index):
        return find_known_name_end(tokens, cue.end)
    previous = tokens[index - 1]
    if not (previous.ends_sentence or previous.may_be_charge):
        return None
    introducers = ("and", "in", "re") if previous.ends_sentence else ("and",)
    end = find_known_name_end(tokens, skip_key(tokens, index, *introducers))
    return None if end is None or is_sentence_subject(tokens, end) else end


def find_message_starts(tokens: Tokens) -> Iterator[int]:
    """A salutation starts another message if a closing, or "another one to Orla", comes before it."""
    previous_start = 0
    for index in range(MIN_MESSAGE_TOKEN_COUNT, len(tokens)):
        start = find_message_start(tokens, index)
        if start is None or start - previous_start < MIN_MESSAGE_TOKEN_COUNT:
            continue
        if previous_start or is_message(tokens[:start]):
            previous_start = start
            yield start


def find_message_start(tokens: Tokens, index: int) -> int | None:
    if parse_salutation(tokens, index):
        return index if follows_sign_off(tokens, index) else find_start_after_ending(tokens, index)
    return index if is_readdressed(tokens, index) else None


def is_message(tokens: Tokens) -> bool:
    """Return whether `tokens` are a message, and not small talk that ends in "thanks"."""
    return separate_instruction(tokens[:CONTENT_DISTANCE], None).type in CORRESPONDENCE_TYPES


def is_readdressed(tokens: Tokens, index: int) -> bool:
    cue = NEXT_RECIPIENT_CUES.match_at(tokens, index)
    if cue is None or get_token(tokens, cue.end).kind is not TokenKind.PERSON:
        return False
    name_end = find_known_name_end(tokens, cue.end + 2) if tokens[index - 1].ends_sentence else None
    is_labelled = name_end is not None and get_token(tokens, name_end).is_boundary
    return is_labelled or is_greeted(tokens, cue.end + 1, tokens[cue.end].text.split())
