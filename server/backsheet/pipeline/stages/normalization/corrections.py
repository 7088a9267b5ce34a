"""Applies self-corrections: "two hours, sorry, three" and "scratch that"."""

from dataclasses import replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, has_finite_verb, is_finite_verb
from backsheet.pipeline.stages.normalization.correction_cues import (
    APOLOGY_BEFORE,
    FAR_DISTANCE,
    NEAR_DISTANCE,
    read_cue,
)
from backsheet.pipeline.stages.normalization.correction_site import MAX_RETRACTED_TOKEN_COUNT, CorrectionSite
from backsheet.pipeline.stages.normalization.repairs import VALUE_KINDS, find_restart, repair_value
from backsheet.pipeline.stages.normalization.retractions import retract_after_comment, retract_words
from backsheet.pipeline.stages.sentences import find_sentence_end
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, Uncertainty, get_key, get_token

RESTATEMENT_LEAD_INS = load_phrases("commands.correction_context.lead_ins")
UNRESOLVED_CORRECTION = Uncertainty(
    FlagCode.UNCERTAIN_TEXT, "This sounds like a correction, but it was not clear what to change."
)


def apply_corrections(tokens: Tokens) -> list[Token]:
    output: list[Token] = []
    index = 0
    while index < len(tokens):
        cue = read_cue(tokens, index) if output else None
        resume_index = apply_correction(CorrectionSite(output, tokens, cue)) if cue else None
        if resume_index is None:
            output.append(tokens[index])
        index = resume_index or index + 1
    return output


def apply_correction(site: CorrectionSite) -> int | None:
    """Return where to resume, or None if the cue is an ordinary word here."""
    if not site.before or starts_own_sentence(site):
        return None
    if site.cue.is_retraction:
        return retract_after_comment(site) or replace_value(site) or retract_words(site)
    return replace_value(site) or (restate_words(site) if site.cue.is_certain else restate_nearby_words(site))


def starts_own_sentence(site: CorrectionSite) -> bool:
    """Match "No, Wednesday is no good either"."""
    cue = site.cue
    is_statement = is_finite_verb(get_key(site.tokens, cue.end + 1)) and not RESTATEMENT_LEAD_INS.match_at(
        site.tokens, cue.end
    )
    return is_statement and cue.follows_sentence_end and not cue.is_strong


def replace_value(site: CorrectionSite) -> int | None:
    cue = site.cue
    start = RESTATEMENT_LEAD_INS.skip_forward(site.tokens, cue.end)
    after = site.tokens[start : start + FAR_DISTANCE]
    # A retracted sentence that is said again is replaced whole, not only in its value.
    if (
        cue.is_retraction
        and find_restart(site.before, after, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3) is not None
    ):
        return None
    max_distance = FAR_DISTANCE if cue.is_certain or cue.first_key in ("sorry", "make", "change", "i") else 1
    repair = repair_value(
        site.before, after, max_distance, is_certain=cue.is_certain and not cue.is_retraction
    )
    if repair is None:
        return None
    site.output[site.offset :] = repair.tokens
    return start + repair.consumed_count


def restate_words(site: CorrectionSite) -> int:
    tokens, cue, before = site.tokens, site.cue, site.before
    start = RESTATEMENT_LEAD_INS.skip_forward(tokens, cue.end)
    if resume_index := remove_restated(site, cue.end, FAR_DISTANCE) or remove_restated(
        site, start, FAR_DISTANCE
    ):
        return resume_index
    restated = get_token(tokens, start)
    if restated.is_boundary or restated.key in FUNCTION_WORDS or before[-1].kind is not restated.kind:
        # Nothing is replaced, so the cue stays in the draft for the user to resolve.
        site.output += [
            replace(tokens[cue.start], uncertainty=UNRESOLVED_CORRECTION),
            *tokens[cue.start + 1 : cue.end],
        ]
        return cue.end
    pairs = (*before[-2:], restated, get_token(tokens, start + 1))
    word_count = 2 if all(token.is_capitalized and token.kind is TokenKind.WORD for token in pairs) else 1
    return site.remove_with_flag(max(0, len(before) - word_count), start)


def restate_nearby_words(site: CorrectionSite) -> int | None:
    """A lone "sorry" or "I mean" corrects only where the next words repeat the last few."""
    tokens, cue = site.tokens, site.cue
    if cue.follows_sentence_end:
        is_fragment = not has_finite_verb(tokens[cue.end : find_sentence_end(tokens, cue.end)])
        is_correction = cue.first_key == "sorry" and cue.is_set_apart and is_fragment
    else:
        is_apology = get_key(tokens, cue.end) in APOLOGY_BEFORE
        is_correction = cue.first_key in ("i", "make") or (cue.first_key == "sorry" and not is_apology)
    return remove_restated(site, cue.end, NEAR_DISTANCE) if is_correction else None


def remove_restated(site: CorrectionSite, start: int, max_distance: int) -> int | None:
    """Remove what the words at `start` say again, with a flag if that loses a sum or a date."""
    after = site.tokens[start : start + FAR_DISTANCE]
    restart = find_restart(site.before, after[:3], max_distance)
    if restart is None:
        return None
    lost_kinds = {token.kind for token in site.before[restart:]} - {token.kind for token in after}
    return (
        site.remove_with_flag(restart, start)
        if lost_kinds & VALUE_KINDS
        else site.remove_from(restart, start)
    )
