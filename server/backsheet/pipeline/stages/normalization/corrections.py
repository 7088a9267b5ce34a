"""Applies self-corrections: "two hours, sorry, three" and "scratch that"."""

from dataclasses import replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, has_finite_verb, is_finite_verb
from backsheet.pipeline.stages.normalization.correction_cues import APOLOGY_BEFORE, CueStrength, read_cue
from backsheet.pipeline.stages.normalization.correction_site import (
    FAR_DISTANCE,
    NEAR_DISTANCE,
    CorrectedText,
    CorrectionSite,
)
from backsheet.pipeline.stages.normalization.repairs import (
    VALUE_KINDS,
    find_restart,
    has_same_part_of_speech,
    is_same_class,
)
from backsheet.pipeline.stages.normalization.retracted_clauses import loses_clause
from backsheet.pipeline.stages.normalization.retractions import retract_after_comment, retract_words
from backsheet.pipeline.stages.normalization.value_corrections import RESTATEMENT_LEAD_INS, replace_value
from backsheet.pipeline.stages.sentences import find_sentence_end
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    has_key,
)

UNRESOLVED_CORRECTION = Uncertainty(
    FlagCode.UNCERTAIN_TEXT, "This sounds like a correction, but it was not clear what to change."
)


def apply_corrections(tokens: Tokens) -> list[Token]:
    corrected = CorrectedText()
    index = 0
    while index < len(tokens):
        cue = read_cue(tokens, index)
        is_literal = cue is not None and cue.strength is CueStrength.LITERAL
        resume_index = (
            apply_correction(CorrectionSite(corrected, tokens, cue)) if cue and not is_literal else None
        )
        if resume_index is None:
            resume_index = cue.end if cue and is_literal else index + 1
            corrected.tokens += tokens[index:resume_index]
        index = resume_index
    return corrected.attach_flags()


def apply_correction(site: CorrectionSite) -> int | None:
    """Return where to resume, or None if the cue is an ordinary word here."""
    if not site.before:
        return None
    if site.cue.is_retraction:
        return retract_after_comment(site) or replace_value(site) or retract_words(site)
    if site.cue.strength is CueStrength.STRONG:
        return replace_value(site) or restate_words(site)
    if site.cue.strength is CueStrength.MEDIUM:
        return replace_value(site) or restate_nearby_words(site)
    return replace_value(site)


def restate_words(site: CorrectionSite) -> int:
    tokens, cue, before = site.tokens, site.cue, site.before
    start = RESTATEMENT_LEAD_INS.skip_forward(tokens, cue.end)
    if resume_index := remove_restated(site, cue.end, FAR_DISTANCE) or remove_restated(
        site, start, FAR_DISTANCE
    ):
        return resume_index
    restated = get_token(tokens, start)
    if restated.kind in VALUE_KINDS or restated.key in FUNCTION_WORDS or before[-1].kind is not restated.kind:
        # Nothing is replaced, so the cue stays in the draft for the user to resolve.
        site.output += [
            replace(tokens[cue.start], uncertainty=UNRESOLVED_CORRECTION),
            *tokens[cue.start + 1 : cue.end],
        ]
        return cue.end
    pairs = (*before[-2:], restated, get_token(tokens, start + 1))
    word_count = 2 if all(token.is_capitalized and token.kind is TokenKind.WORD for token in pairs) else 1
    return site.remove_from(max(0, len(before) - word_count), start, is_guess=True)


def restate_nearby_words(site: CorrectionSite) -> int | None:
    """A lone "sorry" or "I mean" corrects only where the next words match the last few."""
    tokens, cue = site.tokens, site.cue
    if cue.follows_sentence_end:
        is_apology = has_finite_verb(tokens[cue.end : find_sentence_end(tokens, cue.end)])
        if is_apology or not tokens[cue.end - 1].is_boundary:
            return None
    elif tokens[cue.end - 1].key == "sorry" and get_key(tokens, cue.end) in APOLOGY_BEFORE:
        return None
    restart = find_restart(site.before, tokens[cue.end : cue.end + 2], FAR_DISTANCE, min_overlap=2)
    if resume_index := remove_restated(site, cue.end, NEAR_DISTANCE if restart is None else FAR_DISTANCE):
        return resume_index
    following = get_token(tokens, cue.end + 1)
    is_one_word = following.is_boundary or (
        not cue.follows_sentence_end and following.key in FUNCTION_WORDS and not is_finite_verb(following.key)
    )
    # "Make it" is as likely to start a clause: "make it clear that".
    if (
        is_one_word
        and tokens[cue.end - 1].key != "it"
        and has_same_part_of_speech(site.before[-1], get_token(tokens, cue.end))
    ):
        return site.remove_from(len(site.before) - 1, cue.end, is_guess=True)
    return None


def remove_restated(site: CorrectionSite, start: int, max_distance: int) -> int | None:
    """Remove what the words at `start` say again."""
    after = site.tokens[start : start + FAR_DISTANCE]
    restart = find_restart(site.before, after[:3], max_distance)
    if restart is None:
        return None
    removed = site.before[restart:]
    is_loose_match = removed[0].key in FUNCTION_WORDS and not has_parallel_word(removed, after)
    is_new_sentence = site.cue.follows_sentence_end and has_finite_verb(after[: find_sentence_end(after, 0)])
    is_tentative = site.cue.strength < CueStrength.STRONG
    if is_loose_match and ((is_new_sentence and restart > 0) or (is_tentative and has_finite_verb(removed))):
        return None
    is_guess = is_loose_match and (is_tentative or len(removed) >= NEAR_DISTANCE)
    is_guess |= loses_clause(removed, site.get_restatement(start))
    return site.skip_closing_comma(site.remove_from(restart, start, is_guess=is_guess), start + len(removed))


def has_parallel_word(removed: Tokens, restated: Tokens) -> bool:
    """Return whether the two phrases have more in common than their first word."""
    if removed[-1].key not in FUNCTION_WORDS and has_key(restated[: len(removed) + 1], {removed[-1].key}):
        return True
    pairs = zip(removed[1:3], restated[1:3], strict=False)
    return any(is_same_class(old, new) or (old.is_capitalized and new.is_capitalized) for old, new in pairs)
