"""Reads the words that lead into a document's name, such as "can you do a quick"."""

from itertools import takewhile

from backsheet.pipeline.stages.interpretation.instruction.directives import MARKINGS, Header
from backsheet.pipeline.stages.interpretation.instruction.header import read_matter_name
from backsheet.pipeline.stages.interpretation.instruction.recipients import parse_recipients
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, PREPOSITIONS, is_finite_verb
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token

LEAD_INS = load_phrases("instructions.lead_ins", "instructions.handling_phrases", "correspondence.markings")
CLAUSE_OPENERS = load_phrases("instructions.clause_openers", "instructions.handling_phrases")
SELF_REFERENCES = load_phrases("instructions.self_references", "instructions.handling_phrases")
VERB_FRAMES = load_phrases("instructions.verb_frames")
CONSTRUING_VERBS = load_words("instructions.construing_verbs")
INDIRECT_OBJECT_VERBS = load_words("instructions.indirect_object_verbs")
MAX_LEAD_IN_TOKEN_COUNT = 24


def find_request_start(tokens: Tokens, noun_start: int, min_start: int) -> tuple[int, bool]:
    """Return where the lead-in to a document's name starts, and whether a clause starts there."""
    offset = max(min_start, noun_start - MAX_LEAD_IN_TOKEN_COUNT)
    window = tokens[offset:noun_start]
    start = extended_start = skip_lead_in(window, len(window))
    while get_key(window, extended_start - 1) == ",":
        extended_start = skip_lead_in(window, extended_start - 1)
    if get_token(tokens, offset + extended_start - 1).ends_sentence:
        return offset + extended_start, True
    follows_request = offset + start == min_start and get_key(window, start) not in PREPOSITIONS
    if follows_request or get_token(tokens, offset + start - 1).is_boundary:
        return offset + start, True
    if start and is_handling_verb(window, start - 1):
        clause_start = offset + skip_lead_in(window, start - 1)
        if get_token(tokens, clause_start - 1).is_boundary:
            return clause_start, True
    opener = CLAUSE_OPENERS.find_first(window[start:])
    return offset + (start + opener.start if opener else len(window)), False


def is_handling_verb(lead_in: Tokens, index: int) -> bool:
    """Match any verb at `index` in "lay that out as an" or "that's to be kept as an"."""
    frame, key = VERB_FRAMES.match_at(lead_in, index + 1), lead_in[index].key
    if frame is None or key in FUNCTION_WORDS or key in CONSTRUING_VERBS:
        return False
    if frame.value == "passive":
        return get_key(lead_in, index - 1) in ("be", "needs", "wants", "that", "this")
    return not is_finite_verb(key)


def skip_lead_in(tokens: Tokens, end: int) -> int:
    """The matter's name may be inside the lead-in, as in "let's do the Byrne skeleton"."""
    start = name_start = LEAD_INS.skip_backward(tokens, end)
    while get_token(tokens, name_start - 1).is_party:
        name_start -= 1
    is_inside = name_start < start and get_key(tokens, name_start - 1) in ("the", "on", "for", "re")
    return LEAD_INS.skip_backward(tokens, name_start) if is_inside else start


def parse_lead_in(tokens: Tokens, start: int, end: int) -> Header:
    """Read the recipient of "send Heather an email" and the marking of "a without prejudice letter"."""
    header = Header(markings=[marking.value for marking in MARKINGS.find_all(tokens[start:end])])
    for index in range(start, end - 1):
        if tokens[index].key == "the" and get_token(tokens, index + 1).is_party:
            read_matter_name(tokens[:end], index, header)
        is_object = index > start and tokens[index - 1].key in INDIRECT_OBJECT_VERBS
        # As in "Holly needs an email".
        is_subject = tokens[index].is_contact and not tokens[index].is_party
        if (
            (is_object or is_subject)
            and not header.recipients
            and (parsed := parse_recipients(tokens[index:end], 0, allows_unknown=False))
        ):
            header.recipients = parsed.recipients
    return header


def refers_to_dictation(lead_in: Tokens) -> bool:
    """Tell "keep this as a letter" from "keep this letter", which is said to the reader."""
    last_clause = list(takewhile(lambda token: token.key != ",", reversed(lead_in)))[::-1]
    return bool(SELF_REFERENCES.find_first(last_clause)) and lead_in[-1].key not in ("this", "that")
