"""Applies a correction to a sum, duration, date or other value."""

from dataclasses import replace
from itertools import takewhile

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    REPORTING_VERBS,
    SUBORDINATORS,
    WORK_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.correction_cues import INTERJECTIONS, CueStrength, skip_pauses
from backsheet.pipeline.stages.normalization.correction_site import (
    FAR_DISTANCE,
    MAX_RETRACTED_TOKEN_COUNT,
    CorrectionSite,
)
from backsheet.pipeline.stages.normalization.repairs import (
    VALUE_KINDS,
    VALUE_QUALIFIERS,
    Repair,
    find_restart,
    inherit_unit,
    repair_value,
)
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_charges,
    has_key,
    has_kind,
    list_keys,
    skip_key,
)

ADDITION_WORDS = load_words("commands.correction_context.addition_words")
ERROR_PHRASES = load_phrases("commands.correction_context.error_phrases")
QUOTED_DOCUMENTS = load_phrases("commands.correction_context.quoted_documents")
MAX_CORRECTION_RATIO = 100
HOURS_AT_NUMBER = load_phrases("numbers.hours_at_rate")
TRAILING_CUES = load_phrases("commands.correction_context.trailing_cues")
RESTATEMENT_LEAD_INS = load_phrases("commands.correction_context.lead_ins")


def apply_trailing_correction(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "Tuesday, Wednesday I mean" as "Wednesday"."""
    old = tokens[index]
    if old.kind not in VALUE_KINDS or old.is_quoted:
        return None
    new_index = skip_key(tokens, index + 1, ",", "-")
    cue = TRAILING_CUES.match_at(tokens, new_index + 1)
    if cue is None or tokens[new_index].kind is not old.kind:
        return None
    following = get_token(tokens, cue.end)
    precedes_value = get_token(tokens, skip_key(tokens, cue.end, ",")).kind is old.kind
    if precedes_value or not (following.is_boundary or following.key in ("and", "but", "at", "so")):
        return None
    return Rewrite(cue.end, [inherit_unit(old, tokens[new_index])])


def replace_value(site: CorrectionSite) -> int | None:
    """Return where to resume, or None if no value after the cue replaces one before it."""
    tokens, cue = site.tokens, site.cue
    start = RESTATEMENT_LEAD_INS.skip_forward(tokens, skip_pauses(tokens, skip_rejected_value(site, cue.end)))
    explanation: Tokens = []
    repair = find_repair(site, start)
    if repair is None and (explanation_end := find_explanation_end(site)):
        explanation = tokens[cue.start - tokens[cue.start - 1].is_boundary : explanation_end]
        start = RESTATEMENT_LEAD_INS.skip_forward(tokens, explanation_end)
        repair = find_repair(site, start)
    if repair is None or is_new_statement(site, start + repair.consumed_count):
        return None
    end = start + repair.consumed_count
    site.output[site.offset :] = repair.tokens
    if (explanation and not is_explained(site, explanation)) or is_doubtful(site, end):
        removed = [*(token for token in site.before if token not in repair.tokens), *explanation]
        site.flag_removal(removed, len(site.output) - 1)
    end = skip_rejected_value(site, end)
    return end if ends_with_complete_clause(site.before) else site.skip_closing_comma(end, end)


def is_explained(site: CorrectionSite, explanation: Tokens) -> bool:
    """Return whether `explanation` says that the figure directly before it is wrong."""
    names_error = ERROR_PHRASES.find_first(explanation) is not None
    return names_error and site.before[-1].may_be_charge and not has_charges(explanation)


def find_repair(site: CorrectionSite, start: int) -> Repair | None:
    cue, after = site.cue, site.tokens[start : start + FAR_DISTANCE]
    # A retracted sentence that is said again is replaced whole, not only in its value.
    if (
        cue.is_retraction
        and find_restart(site.before, after, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3) is not None
    ):
        return None
    max_distance = 1 if cue.strength is CueStrength.WEAK else FAR_DISTANCE
    before = list(site.before)
    # In "six hours at 400, I mean five hours", the hours replace the hours and not the bare number.
    if HOURS_AT_NUMBER.match_before(before, len(before)) and has_kind(after[:2], TokenKind.DURATION):
        before[-1], max_distance = replace(before[-1], kind=TokenKind.RATE), FAR_DISTANCE
    return repair_value(before, after, max_distance, is_certain=cue.strength is CueStrength.STRONG)


def skip_rejected_value(site: CorrectionSite, index: int) -> int:
    """Skip a "not Tuesday" at `index` that repeats the value being corrected."""
    negation_index = skip_key(site.tokens, index, ",")
    value = get_token(site.tokens, negation_index + 1)
    if get_key(site.tokens, negation_index) != "not" or value.kind not in VALUE_KINDS:
        return index
    is_repeated = any(old.key.startswith(value.key) or 0 < value.number == old.number for old in site.before)
    return negation_index + 2 if is_repeated else index


def find_explanation_end(site: CorrectionSite) -> int | None:
    """Return the end of "it ran over" in "no, it ran over, two and a half"."""
    tokens, cue = site.tokens, site.cue
    is_set_apart = tokens[cue.end - 1].is_boundary
    is_interjection = is_set_apart and has_key(tokens[cue.start : cue.end], (*INTERJECTIONS, "me"))
    if cue.is_retraction or not (is_interjection or cue.strength is CueStrength.STRONG):
        return None
    for index in range(cue.end + 1, min(len(tokens), cue.end + FAR_DISTANCE)):
        if restates_value(site, index):
            return None if changes_subject(site, index) else index
    return None


def changes_subject(site: CorrectionSite, explanation_end: int) -> bool:
    """Match "sorry, I also did the reply, €600" and "opinion €500, sorry, the brief fee, it was €900"."""
    explanation = site.tokens[site.cue.end : explanation_end]
    names_other_work = has_key(explanation, WORK_WORDS - set(list_keys(site.before)))
    # "I'm mixing it up with another day" adds nothing.
    is_addition = any(
        token.key in ADDITION_WORDS and get_key(explanation, index - 1) != "with"
        for index, token in enumerate(explanation)
    )
    return is_addition or (names_other_work and site.before[-1].may_be_charge)


def restates_value(site: CorrectionSite, index: int) -> bool:
    """Return whether the words at `index`, which follow an explanation, give the corrected value."""
    tokens, cue = site.tokens, site.cue
    lead_in = RESTATEMENT_LEAD_INS.match_at(tokens, index)
    value_index = skip_key(tokens, lead_in.end if lead_in else index, *VALUE_QUALIFIERS)
    if get_token(tokens, value_index).kind not in VALUE_KINDS:
        return False
    if lead_in and lead_in.value == "request":
        return True
    following = get_token(tokens, value_index + 1)
    if any(token.ends_sentence for token in tokens[cue.end : index]):
        return tokens[index - 1].is_boundary and following.ends_sentence
    is_stated = lead_in is not None and cue.strength is CueStrength.STRONG and site.before[-1].may_be_charge
    is_fragment = tokens[index - 1].is_boundary and following.is_boundary
    follows_error = tokens[index].key == "to" and ERROR_PHRASES.match_before(tokens, index) is not None
    return is_stated or is_fragment or follows_error


def is_new_statement(site: CorrectionSite, value_end: int) -> bool:
    """Return whether the value after a doubtful cue adds to the one before it and does not replace it."""
    tokens, cue = site.tokens, site.cue
    if cue.strength >= CueStrength.STRONG and not tokens[cue.start + 1].is_boundary:
        return False
    is_weak, following = cue.strength is CueStrength.WEAK, get_token(tokens, value_end)
    # As in "3 hours, rather 2 than none" and "Monday no Tuesday yes".
    if following.key == "than" or (is_weak and following.key == "yes"):
        return True
    # As in "the invoice says €500. That should be €550".
    if is_separate_remark(site) and QUOTED_DOCUMENTS.find_first(site.before):
        return True
    if not is_punctuated(tokens, cue.start):
        # As in "guidance note 2013 no 1".
        old, new = site.before[-1], tokens[value_end - 1]
        is_label = old.kind is new.kind is TokenKind.NUMBER and new.number * MAX_CORRECTION_RATIO < old.number
        return is_weak and (is_label or is_finite_verb(following.key))
    # As in "we claimed €10,000, actually €8,000 was awarded".
    if is_finite_verb(following.key):
        return cue.follows_sentence_end or ends_with_complete_clause(site.before)
    if not is_weak or following.is_boundary:
        return False
    is_number = tokens[value_end - 1].kind is TokenKind.NUMBER
    precedes_noun = following.key not in FUNCTION_WORDS
    # As in "Flat 2, No 14 Main Street" and "no €300 receipt".
    if tokens[cue.end - 1].key == "no":
        return is_number or precedes_noun
    # As in "we waited 2 hours, actually 3 people were ahead".
    return is_number and precedes_noun


def is_separate_remark(site: CorrectionSite) -> bool:
    """Return whether the cue opens a sentence with no apology, so that it could be meant for the reader."""
    cue = site.cue
    is_apology = has_key(site.tokens[cue.start : cue.end], ("sorry", "i", "my"))
    return cue.follows_sentence_end and cue.strength < CueStrength.STRONG and not is_apology


def is_doubtful(site: CorrectionSite, value_end: int) -> bool:
    """Match "They offer €9,000. Make it €12,000 and we have a deal"."""
    rest = takewhile(lambda token: not token.is_boundary, site.get_restatement(value_end))
    return is_separate_remark(site) and not all(has_key(site.before, {token.key}) for token in rest)


def ends_with_complete_clause(tokens: Tokens) -> bool:
    for token in reversed(tokens):
        if token.key in SUBORDINATORS or token.key in REPORTING_VERBS or token.key in ("and", "but", ","):
            return False
        if is_finite_verb(token.key):
            return True
    return False
