"""The reasons not to file a draft to the best-supported matter. A wrong matter is worse than none."""

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    PREPOSITIONS,
)
from backsheet.pipeline.stages.matching.associations import NICKNAME_NOUNS
from backsheet.pipeline.stages.matching.conflicts import is_known_word
from backsheet.pipeline.stages.matching.contacts import find_contact
from backsheet.pipeline.stages.matching.evidence import Evidence, Prominence
from backsheet.pipeline.stages.matching.mentions import Mention
from backsheet.pipeline.stages.matching.name_words import split_name
from backsheet.pipeline.stages.matching.passing_mentions import find_case_name_start, is_passing_mention
from backsheet.pipeline.stages.matching.positions import MATTER_INTRODUCERS
from backsheet.pipeline.stages.normalization.persons import is_name_word
from backsheet.pipeline.stages.tokens import Tokens, get_preceding, has_key

OTHER_MATTER_CUES = load_phrases("matters.other_matter_cues")
REPLACEMENT_CUES = load_phrases("matters.replacement_cues")
REFILING_CUES = load_phrases("matters.refiling_cues")
WITHDRAWAL_CUES = load_phrases("matters.withdrawal_cues")
MISNOMER_CUES = load_phrases("matters.misnomer_cues")
COMPLETION_CUES = load_phrases("matters.completion_cues")
NEUTRAL_WORDS = load_words("matters.neutral_descriptions", "matters.neutral_followers", "fees.work_words")
DOUBT_WORDS = load_words("matters.doubt_words")
# The most tokens between a name and the cue that replaces it, between two names, and from a cue to a name.
MAX_REPLACEMENT_DISTANCE = 4
MAX_CORRECTION_DISTANCE = 14
MAX_REFILING_DISTANCE = 8
MAX_DESCRIPTION_TOKEN_COUNT = 5


def excludes_matter(tokens: Tokens, mentions: list[Mention], prominences: list[Prominence]) -> bool:
    """Match an opening "nothing to do with Byrne" or "a different matter"."""
    return any(prominences[cue.start] < Prominence.BODY for cue in OTHER_MATTER_CUES.find_all(tokens)) or any(
        tokens[start].is_party and prominences[start] < Prominence.BODY and is_passing_mention(tokens, start)
        for start, *_ in mentions
    )


def introduces_unknown_name(tokens: Tokens, prominences: list[Prominence]) -> bool:
    """Match "fee note for hegarty", where the name has no capital and is in no matter."""
    return any(
        prominences[index - 2] is Prominence.INSTRUCTION
        and tokens[index - 1].key in MATTER_INTRODUCERS
        and prominences[index - 1] is not Prominence.INSTRUCTION
        and is_name_word(token)
        and not (token.is_party or token.is_contact)
        for index, token in enumerate(tokens[2:], 2)
    )


def describes_other_matter(tokens: Tokens, evidence: Evidence, prominences: list[Prominence]) -> bool:
    """Match "Kinsella's done. Bill the lease one", where the description has no word of the named matter."""
    name_end = evidence.key_indexes[0] + 1
    is_finished = COMPLETION_CUES.match_at(tokens, name_end) is not None
    if evidence.prominence is Prominence.INSTRUCTION and not is_finished:
        return False
    max_prominence = Prominence.OPENING if is_finished else Prominence.INSTRUCTION
    words: set[str] = set()
    for index, token in enumerate(tokens[1:], 1):
        previous_index = index - 1 - (tokens[index - 1].key in PREPOSITIONS)
        introduces_name = 0 < name_end - index <= MAX_DESCRIPTION_TOKEN_COUNT + 1 and not is_finished
        if token.key in DETERMINERS and prominences[previous_index] <= max_prominence and not introduces_name:
            words |= read_description(tokens, index + 1, NICKNAME_NOUNS if is_finished else MATTER_NOUNS)
    if words:
        return not any(is_known_word(evidence.profile, word) for word in words)
    return excludes_matter(tokens[name_end:], [], prominences[name_end:])


def read_description(tokens: Tokens, start: int, nouns: frozenset[str]) -> set[str]:
    """Return the words that identify "the pub licence case", from `start` to one of `nouns`."""
    words: set[str] = set()
    for token in tokens[start : start + MAX_DESCRIPTION_TOKEN_COUNT]:
        if token.key in nouns and words and not is_passing_mention(tokens, start):
            return words
        if token.is_boundary or token.key in FUNCTION_WORDS - {"other"}:
            break
        words.update(set(split_name(token.text)) - NEUTRAL_WORDS)
    return set()


def is_replaced(tokens: Tokens, evidence: Evidence, later: Evidence) -> bool:
    """Match "on Best. Actually it's the Quigg one"."""
    cue = REPLACEMENT_CUES.match_before(tokens, find_case_name_start(tokens, later.key_indexes[0]))
    return cue is not None and 0 < cue.start - evidence.key_indexes[-1] <= MAX_REPLACEMENT_DISTANCE


def is_withdrawn(tokens: Tokens, evidence: Evidence) -> bool:
    """Match a later "sorry, wrong file" or "did I say Byrne?", even if no known matter replaces it."""
    return bool(WITHDRAWAL_CUES.find_first(tokens[evidence.key_indexes[-1] :])) or any(
        MISNOMER_CUES.match_before(tokens, find_case_name_start(tokens, index))
        for index in evidence.key_indexes
    )


def is_rival(tokens: Tokens, evidence: Evidence, winner: Evidence, parsed: ParsedDraft) -> bool:
    """Return whether `evidence` casts doubt on `winner`, although it is less prominent."""
    own_words = evidence.words.keys() - winner.words.keys()
    if set(evidence.key_indexes) <= set(winner.key_indexes) or not own_words:
        return False
    if has_recipient(evidence.profile.matter, parsed) and not has_recipient(winner.profile.matter, parsed):
        return True
    between = tokens[winner.key_indexes[0] : evidence.key_indexes[0]]
    if len(between) <= MAX_CORRECTION_DISTANCE and has_key(between, DOUBT_WORDS):
        return True
    if REFILING_CUES.find_first(get_preceding(tokens, evidence.key_indexes[0], MAX_REFILING_DISTANCE)):
        return True
    # Being named first decides nothing unless the instruction does the naming.
    return winner.prominence is not Prominence.INSTRUCTION


def has_recipient(matter: MatterRecord, parsed: ParsedDraft) -> bool:
    return any(find_contact(recipient.name, matter.contacts) for recipient in parsed.content.body.recipients)


def is_sufficient(evidence: Evidence, parsed: ParsedDraft, *, names_other_matter: bool) -> bool:
    party_word_count = len(evidence.words.keys() & evidence.profile.party_words)
    if names_other_matter and (evidence.prominence is Prominence.BODY or party_word_count <= 1):
        return False
    if len(evidence.words) > 1:
        return True
    if evidence.prominence is Prominence.INSTRUCTION:
        return evidence.is_exact or bool(parsed.matter_name)
    is_to_outsider = any(
        find_contact(recipient.name, evidence.profile.matter.contacts) is None
        and recipient.name.istitle()
        and evidence.words.keys().isdisjoint(split_name(recipient.name))
        for recipient in parsed.content.body.recipients
    )
    return evidence.is_exact and not is_to_outsider
