"""Applies "scratch that", which withdraws a sentence or its last clause."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    EXPENSE_WORDS,
    MATTER_NOUNS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    TASK_VERBS,
    WORK_WORDS,
)
from backsheet.pipeline.stages.normalization.correction_cues import PAUSE_KEYS, VERB_INTRODUCERS, CueStrength
from backsheet.pipeline.stages.normalization.correction_site import (
    FAR_DISTANCE,
    MAX_RETRACTED_TOKEN_COUNT,
    NEAR_DISTANCE,
    CorrectionSite,
)
from backsheet.pipeline.stages.normalization.repairs import find_restart
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, has_key, skip_key

RETRACTION_REMARKS = load_phrases("commands.correction_context.retraction_remarks")
RESTATEMENT_CUES = load_phrases("commands.correction_context.restatement_cues")
DOCUMENT_PARTS = load_phrases("commands.correction_context.document_parts")
CLAUSE_LINKS = ("and", ",", ";", "plus")
DOCUMENT_NAMES = load_phrases("instructions.nouns")
GREETING_WORDS = load_phrases("correspondence.greetings")


def retract_words(site: CorrectionSite) -> int | None:
    """Return None for "Paragraph 4 is hearsay. Take that out.", which is said to the reader."""
    resume_index = skip_retraction_remark(site.tokens, site.cue.end)
    after = site.tokens[resume_index : resume_index + 3]
    restart = find_restart(
        site.before, after, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3 if site.cue.follows_sentence_end else 2
    )
    if restart is not None:
        return site.remove_from(restart, resume_index)
    names_document = DOCUMENT_PARTS.find_first(site.before) is not None
    is_certain = site.cue.strength is CueStrength.RETRACTION and not names_document
    if names_document and site.cue.strength is CueStrength.POSSIBLE_RETRACTION:
        return None
    if (
        not site.cue.follows_sentence_end
        and find_sentence_end(site.tokens, site.cue.end - 1) == resume_index + 1
    ):
        return site.remove_with_flag(len(site.before) - 1, resume_index)
    if fee_start := find_last_fee_start(site.before):
        is_whole_fee = has_key(site.before[fee_start : fee_start + 1], WORK_WORDS | EXPENSE_WORDS)
        remove = site.remove_from if is_certain and is_whole_fee else site.remove_with_flag
        return remove(fee_start, resume_index)
    sentence_start = find_retractable_start(site.output, site.offset + len(site.before))
    is_partial = has_key(site.tokens[site.cue.start : site.cue.end], ("bit", "part")) and has_key(
        site.before, {","}
    )
    if has_known_extent(site, sentence_start) and not is_partial:
        remove = site.remove_from if is_certain else site.remove_with_flag
        return remove(sentence_start - site.offset, resume_index)
    return site.remove_with_flag(find_last_clause_start(site.before, after), resume_index)


def has_known_extent(site: CorrectionSite, sentence_start: int) -> bool:
    """With no full stop anywhere before the cue, a long run of words may be several sentences."""
    if site.cue.follows_sentence_end or sentence_start >= site.offset > 0:
        return True
    return sentence_start > 0 and len(site.output) - sentence_start <= 2 * NEAR_DISTANCE


def retract_after_comment(site: CorrectionSite) -> int | None:
    """Apply "That's a bit bald, scratch that" to the sentence before it."""
    is_comment = has_key(site.before[:3], {"thats"}) or RETRACTION_REMARKS.find_first(site.before)
    if (
        not is_comment
        or site.cue.follows_sentence_end
        or site.offset <= 1
        or len(site.before) >= 2 * NEAR_DISTANCE
    ):
        return None
    start = find_retractable_start(site.output, site.offset - 1)
    return site.remove_from(start - site.offset, skip_retraction_remark(site.tokens, site.cue.end))


def find_retractable_start(tokens: Tokens, end: int) -> int:
    """Return the start of the sentence that ends at `end`, after any salutation or instruction in it."""
    start = find_sentence_start(tokens, end)
    sentence = tokens[start:end]
    for greeting in GREETING_WORDS.find_all(sentence):
        if get_token(sentence, greeting.end).kind is TokenKind.PERSON and len(sentence) > greeting.end + 2:
            return start + skip_key(sentence, greeting.end + 1, ",")
    instruction_end = find_instruction_end(sentence) if start == 0 else 0
    return start + instruction_end if instruction_end < len(sentence) else start


def find_instruction_end(sentence: Tokens) -> int:
    """Return the end of an opening such as "fee note for the Nolan case", or 0 if there is none."""
    noun = DOCUMENT_NAMES.find_first(sentence[:FAR_DISTANCE])
    if noun is None:
        return 0
    end = 0
    for index, token in enumerate(sentence[noun.end :], noun.end):
        if token.is_party or token.is_contact or token.key in MATTER_NOUNS:
            end = index + 1
        elif token.key not in PREPOSITIONS and token.key not in ("the", "and", "please", ","):
            break
    return end


def find_last_fee_start(before: Tokens) -> int | None:
    """In a list of fees, only the last one is retracted."""
    indexes = [
        index for index, token in enumerate(before) if token.may_be_charge and not is_rate(before, index)
    ]
    if len(indexes) < 2 or indexes[-1] < len(before) - NEAR_DISTANCE:
        return None
    between = range(indexes[-2] + 1, indexes[-1])
    return next((index for index in between if before[index].key in CLAUSE_LINKS), between.start)


def is_rate(tokens: Tokens, index: int) -> bool:
    return (
        get_key(tokens, index - 1) in ("at", "@") and get_token(tokens, index - 2).kind is TokenKind.DURATION
    )


def skip_retraction_remark(tokens: Tokens, index: int) -> int:
    """Skip the reason for a retraction ("that's too strong") and the "say" before the new words."""
    end = find_sentence_end(tokens, index)
    remark = RETRACTION_REMARKS.find_first(tokens[index : min(end, index + MAX_RETRACTED_TOKEN_COUNT)])
    if remark and (remark.start == 0 or not tokens[index - 1].ends_sentence):
        restatements = (
            position
            for position in range(index + remark.end, end)
            if RESTATEMENT_CUES.match_at(tokens, position)
        )
        index = next(restatements, end if end - index - remark.end <= NEAR_DISTANCE else index + remark.end)
        index = skip_key(tokens, index, *PAUSE_KEYS)
    return RESTATEMENT_CUES.skip_forward(tokens, index)


def find_last_clause_start(before: Tokens, after: Tokens) -> int:
    for index in reversed(range(len(before) - 1)):
        key = before[index].key
        is_imperative = (
            key in TASK_VERBS
            and (before[index + 1].key in DETERMINERS or before[index + 1].kind is TokenKind.PERSON)
            and get_key(before, index - 1) not in VERB_INTRODUCERS
        )
        if key in SUBJECT_PRONOUNS - {"it", "you"} or key in CLAUSE_LINKS or is_imperative:
            return index
        if (
            index < len(before) - 2
            and (before[index].is_party or key in MATTER_NOUNS)
            and get_token(before, index - 1).is_party
        ):
            return index + 1
    restart = find_restart(before, after, FAR_DISTANCE)
    return len(before) - 1 if restart is None else restart
