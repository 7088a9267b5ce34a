"""Applies "scratch that", which withdraws a sentence or its last clause."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import MATTER_NOUNS, PREPOSITIONS
from backsheet.pipeline.stages.normalization.correction_cues import PAUSE_KEYS, CueStrength
from backsheet.pipeline.stages.normalization.correction_site import (
    FAR_DISTANCE,
    MAX_RETRACTED_TOKEN_COUNT,
    NEAR_DISTANCE,
    CorrectionSite,
)
from backsheet.pipeline.stages.normalization.repairs import VALUE_KINDS, find_restart
from backsheet.pipeline.stages.normalization.retracted_clauses import (
    find_last_clause_link,
    find_last_fee_start,
    find_replaced_ending,
    guess_last_clause_start,
    loses_clause,
)
from backsheet.pipeline.stages.sentences import find_sentence_start, is_punctuated
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    create_sentence_end,
    get_key,
    get_token,
    has_key,
    has_kind,
    skip_key,
)

RETRACTION_REMARKS = load_phrases("commands.correction_context.retraction_remarks")
RESTATEMENT_CUES = load_phrases("commands.correction_context.restatement_cues")
DOCUMENT_PARTS = load_phrases("commands.correction_context.document_parts")
DOCUMENT_NAMES = load_phrases("documents.nouns")
GREETING_WORDS = load_phrases("correspondence.greetings")


def retract_words(site: CorrectionSite) -> int | None:
    """Return None for "Paragraph 4 is hearsay. Take that out.", which is said to the reader."""
    resume_index = skip_retraction_remark(site)
    if retract_repeated_words(site, resume_index):
        return resume_index
    names_document = DOCUMENT_PARTS.find_first(site.before) is not None
    is_tentative = site.cue.strength is CueStrength.POSSIBLE_RETRACTION
    if names_document and is_tentative:
        return None
    return (
        retract_ending(site, resume_index)
        or retract_last_clause(site, resume_index)
        or retract_sentence(site, resume_index, is_tentative=is_tentative or names_document)
    )


def retract_repeated_words(site: CorrectionSite, resume_index: int) -> int | None:
    """Remove from the words that the restatement opens with. Two such words may be a coincidence."""
    opening = site.tokens[resume_index : resume_index + 3]
    restart = find_restart(site.before, opening, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3)
    if restart is not None:
        is_shorter = loses_clause(site.before[restart:], site.get_restatement(resume_index))
        return site.remove_from(
            restart, resume_index, is_guess=is_shorter and not site.cue.follows_sentence_end
        )
    restart = find_restart(site.before, opening, MAX_RETRACTED_TOKEN_COUNT, min_overlap=2)
    if restart is None or site.cue.follows_sentence_end or site.tokens[resume_index - 1].ends_sentence:
        return None
    spans_clauses = find_last_clause_link(site.before[restart:]) is not None
    return site.remove_from(restart, resume_index, is_guess=spans_clauses)


def retract_ending(site: CorrectionSite, resume_index: int) -> int | None:
    """Apply "it is vague, scratch that, is incomplete", where the new words continue the sentence."""
    restatement = site.get_restatement(resume_index)
    if not restatement or site.tokens[resume_index - 1].ends_sentence:
        return None
    ending = find_replaced_ending(site.before, restatement)
    return site.remove_from(ending.start, resume_index, is_guess=ending.is_guess) if ending else None


def retract_last_clause(site: CorrectionSite, resume_index: int) -> int | None:
    """Remove only the last of several fees, or of several clauses that the cue interrupts."""
    if names_extent(site, "sentence"):
        return None
    start = find_last_fee_start(site.before)
    if start is None and (not site.cue.follows_sentence_end or names_extent(site, "bit", "part")):
        start = find_last_clause_link(site.before)
    if start is None or site.offset + start <= find_retractable_start(
        site.output, site.offset + len(site.before)
    ):
        return None
    site.remove_from(start, resume_index, is_guess=True)
    site.output.append(create_sentence_end(site.before[start].start))
    return resume_index


def retract_sentence(site: CorrectionSite, resume_index: int, *, is_tentative: bool) -> int:
    start = find_retractable_start(site.output, site.offset + len(site.before))
    sentence = site.output[start : site.offset + len(site.before)]
    has_pause = has_key(sentence, {","})
    if not has_known_extent(site, start) or (has_pause and names_extent(site, "bit", "part")):
        clause_start = guess_last_clause_start(site.before, site.get_restatement(resume_index))
        return site.remove_from(max(clause_start, start - site.offset), resume_index, is_guess=True)
    has_parts = (
        len(sentence) > FAR_DISTANCE
        or find_last_clause_link(sentence) is not None
        or (has_pause and not site.cue.follows_sentence_end)
    )
    is_guess = is_tentative or (has_parts and not names_extent(site, "sentence"))
    return site.remove_from(start - site.offset, resume_index, is_guess=is_guess)


def names_extent(site: CorrectionSite, *nouns: str) -> bool:
    return has_key(site.tokens[site.cue.start : site.cue.end], nouns)


def has_known_extent(site: CorrectionSite, sentence_start: int) -> bool:
    """With no full stop anywhere before the cue, a long run of words may be several sentences."""
    if site.cue.follows_sentence_end or sentence_start >= site.offset > 0:
        return True
    return sentence_start > 0 and len(site.output) - sentence_start <= 2 * NEAR_DISTANCE


def retract_after_comment(site: CorrectionSite) -> int | None:
    """Apply "That's a bit bald, scratch that" to the sentence before it."""
    comment = RETRACTION_REMARKS.match_before(site.before, len(site.before))
    if comment is None or comment.start >= NEAR_DISTANCE or site.cue.follows_sentence_end or site.offset <= 1:
        return None
    start = find_retractable_start(site.output, site.offset - 1)
    return site.remove_from(start - site.offset, skip_retraction_remark(site), is_guess=True)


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
    end = noun.end if any(token.is_party for token in sentence[: noun.start]) else 0
    for index, token in enumerate(sentence[noun.end :], noun.end):
        if token.is_party or token.is_contact or token.key in MATTER_NOUNS:
            end = index + 1
        elif token.key not in PREPOSITIONS and token.key not in ("the", "and", "please", ","):
            break
    return end


def skip_retraction_remark(site: CorrectionSite) -> int:
    """Skip the reason for a retraction ("that's too strong") and the "say" before the new words."""
    tokens, index = site.tokens, site.cue.end
    words = site.get_restatement(index)
    if remark := RETRACTION_REMARKS.find_first(words):
        # As in "I said I wouldn't charge for it, so leave it off".
        follows_reason = (
            get_key(words, remark.start - 1) == "so"
            and not tokens[index - 1].ends_sentence
            and not has_kind(words[: remark.start], *VALUE_KINDS)
        )
        following = get_token(words, remark.end)
        is_complete = following.is_boundary or not (
            is_punctuated(tokens, index) or following.key in ("to", "for")
        )
        if is_complete and (remark.start == 0 or follows_reason):
            index = skip_key(tokens, index + remark.end, *PAUSE_KEYS)
    return RESTATEMENT_CUES.skip_forward(tokens, index)
