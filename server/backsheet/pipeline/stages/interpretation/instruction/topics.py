"""Finds where the topic of "an email about the joint inspection" stops."""

from backsheet.pipeline.stages.interpretation.instruction.matter_names import find_known_name_end
from backsheet.pipeline.stages.interpretation.instruction.salutations import parse_salutation, parse_vocative
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    FINITE_VERBS,
    FUNCTION_WORDS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
)
from backsheet.pipeline.stages.tokens import Tokens, get_key, get_token

COURTESIES = load_phrases("instructions.courtesies")
REPORTED_SPEECH = load_phrases("correspondence.reported_speech")
DIRECTIVE_CUES = load_phrases("correspondence.marking_cues", "correspondence.copy_cues")
MAX_TOPIC_TOKEN_COUNT = 14
# A topic that starts before this index has no content before it.
MAX_OPENING_INDEX = 6


def find_topic_end(tokens: Tokens, start: int, *, is_subject_line: bool) -> int | None:
    """Return None if nothing shows where the topic stops and the content starts."""
    for end in range(start + 1, min(len(tokens), start + MAX_TOPIC_TOKEN_COUNT) + 1):
        if get_token(tokens, end).ends_sentence or parse_salutation(tokens, end):
            is_all_content = start < MAX_OPENING_INDEX and len(tokens) - end <= 1
            return None if is_all_content else end
        if tokens[end].key == "," and DIRECTIVE_CUES.match_at(tokens, end + 1):
            return end
        if tokens[end - 1].key in FUNCTION_WORDS:
            continue
        if starts_sentence(tokens, end) or (not is_subject_line and continues_instruction(tokens, end)):
            return end
        if not is_subject_line and tokens[end].key in FINITE_VERBS and tokens[start].key != "whether":
            is_question = get_key(tokens, end + 1) in ("you", "we")
            return end if is_question else None
    return None


def starts_sentence(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    is_vocative = not token.is_party and parse_vocative(tokens, index) is not None
    return token.key in SUBJECT_PRONOUNS or token.key == "please" or is_vocative


def continues_instruction(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    names_matter = token.key in ("in", "for") and find_known_name_end(tokens, index + 1)
    is_courtesy = token.key in PREPOSITIONS and COURTESIES.match_at(tokens, index)
    introduces_message = token.key != "that" and REPORTED_SPEECH.match_at(tokens, index)
    return bool(token.is_boundary or names_matter or is_courtesy or introduces_message)
