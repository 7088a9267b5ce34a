"""Lays out an attendance note. The narrative keeps its dictated order, and an empty section is left out."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import takewhile

from backsheet.documents.blocks import Block, BlockType, DraftBody
from backsheet.documents.content import DraftContent
from backsheet.documents.formatting import format_date
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.interpretation.actions.definitions import SectionKind
from backsheet.pipeline.stages.interpretation.actions.extraction import extract_actions
from backsheet.pipeline.stages.interpretation.attendance_note.attendees import PRESENCE_CUES, find_attendees
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.interpretation.paragraphs import build_paragraphs, create_block
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, is_common_word, is_finite_verb
from backsheet.pipeline.stages.people import is_judge, is_possessive
from backsheet.pipeline.stages.rendering import capitalize_first
from backsheet.pipeline.stages.sentences import Sentence, find_sentence_start, split_sentences
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    count_words,
    get_key,
    get_token,
    has_key,
)

SECTION_OPENERS = load_phrases("attendance.section_openers")
SITTING_CUES = load_phrases("attendance.sitting_cues")
MEETING_WORDS = load_words("attendance.meeting_words")
FIRST_SECTION = "Discussion"
# The particulars of a meeting are given in its first words.
OPENING_TOKEN_COUNT = 30


def interpret_attendance_note(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    tokens = remove_link_word(dictation.content) if dictation.noun else dictation.content
    section = SectionKind(is_in_list=False, is_record_of_event=True)
    extracted = extract_actions(split_sentences(tokens), context.captured_on, section)
    attendees, narrative = find_attendees(extracted.narrative)
    blocks = [
        *list_details(tokens, context.captured_on),
        *attendees,
        *build_sections(narrative),
        *extracted.blocks,
    ]
    return DraftContent(body=DraftBody(blocks=blocks), review_flags=extracted.flags)


def remove_link_word(tokens: Tokens) -> Tokens:
    """Remove the "of" of "attendance note of a consultation", but not the "on" of "on Zoom"."""
    is_link = get_token(tokens, 0).text in ("of", "for", "from", "on")
    return tokens[1:] if is_link and not PRESENCE_CUES.match_at(tokens, 0) else tokens


def list_details(tokens: Tokens, today: date) -> Iterator[Block]:
    opening = tokens[:OPENING_TOKEN_COUNT]
    # After the first verb, a date or a duration belongs to the story and not to the meeting.
    particulars = [*opening[:1], *takewhile(lambda token: not is_finite_verb(token.key), opening[1:])]
    for index, token in enumerate(particulars):
        if token.dates and is_meeting_date(particulars, index) and 0 < (today - token.dates.past).days < 60:
            yield create_detail("Attended on", format_date(token.dates.past), token)
            break
    for index, token in enumerate(opening):
        is_sitting = index < len(particulars) or SITTING_CUES.match_before(opening, index)
        if is_judge(token) and is_sitting and not is_possessive(token):
            yield create_detail("Before", token.text, token)
            break
    if duration := next((token for token in particulars if token.kind is TokenKind.DURATION), None):
        qualifier = (
            "about "
            if get_key(particulars, particulars.index(duration) - 1) in ("about", "approximately", "roughly")
            else ""
        )
        yield create_detail("Duration", capitalize_first(qualifier + duration.text), duration)


def is_meeting_date(tokens: Tokens, index: int) -> bool:
    """Tell "consultation on 4 January" from "accident on 4 January"."""
    earlier = tokens[find_sentence_start(tokens, index) : index]
    subjects = [
        token.key for token in earlier if token.key not in FUNCTION_WORDS and is_common_word(token.key)
    ]
    is_introduced = get_key(tokens, index - 1) in MEETING_WORDS | {"on", ","}
    names_meeting = not subjects or not MEETING_WORDS.isdisjoint(subjects)
    is_topic = has_key(earlier, ("about", "re", "regarding"))
    return names_meeting and not is_topic and (is_introduced or tokens[index].key.startswith("yesterday"))


def create_detail(label: str, text: str, source: Token) -> Block:
    block = create_block(BlockType.DETAIL, text, [source])
    block.label = label
    return block


def build_sections(sentences: Sequence[Sentence]) -> list[Block]:
    if any(sentence.layout_kind is TokenKind.HEADING for sentence in sentences):
        return build_paragraphs(sentences)
    sections: dict[str, list[Sentence]] = {FIRST_SECTION: []}
    current = sections[FIRST_SECTION]
    for sentence in sentences:
        opener = SECTION_OPENERS.match_at(sentence.tokens, 0)
        # An outcome needs a heading of its own only to end the advice.
        if opener and opener.value not in sections and (opener.value == "Advice" or "Advice" in sections):
            current = sections[opener.value] = []
            if sentence.tokens[opener.end - 1].key == ":":
                sentence = Sentence(sentence.tokens[opener.end :])
        if count_words(sentence.tokens):
            current.append(sentence)
    return [
        block
        for heading, section in sections.items()
        if section
        for block in (Block(type=BlockType.HEADING, text=heading), *build_paragraphs(section))
    ]
