"""Figures that belong to the narrative and not to the fees: "the jury were out eleven hours"."""

from dataclasses import replace
from itertools import takewhile

from backsheet.documents.content import FlagCode
from backsheet.documents.fees import MAX_HOURS
from backsheet.pipeline.stages.interpretation.fee_note.clauses import (
    FigureClause,
    find_figure_clause,
    find_third_party_predicate,
    has_own_subject,
    is_statement,
)
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import REVISION_CUES
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    has_billable_word,
    is_common_noun,
    is_phrase_word,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    DETERMINERS,
    FUNCTION_WORDS,
    SUBJECT_PRONOUNS,
    WORK_WORDS,
    get_lemmas,
)
from backsheet.pipeline.stages.tokens import (
    MIN_LIKELY_FEE,
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    has_key,
    skip_key,
)

NON_FEE_CUES = load_phrases("non_fees.non_fee_cues")
TOPIC_CUES = load_phrases("non_fees.topic_cues")
EVENT_TIME_PREFIXES = load_phrases("non_fees.event_time_prefixes")
EVENT_TIME_SUFFIXES = load_phrases("non_fees.event_time_suffixes")
NON_FEE_UNITS = load_phrases("non_fees.non_fee_units")
CASE_SUM_WORDS = load_words("non_fees.case_sum_words")
CASE_WORDS = CASE_SUM_WORDS | load_words("non_fees.case_words")
OWN_FEE_WORDS = WORK_WORDS | load_words("non_fees.own_fee_words")
INVOLVEMENT_WORDS = OWN_FEE_WORDS | load_words("non_fees.involvement_words")
PRICING_VERBS = load_words("non_fees.pricing_verbs")
CHARGING_WORDS = load_words("non_fees.charging_words")
FEE_EVIDENCE_WORDS = CHARGING_WORDS | BILLABLE_WORDS
# From this up, a sum is about the case unless its sentence names work or a fee.
MIN_IMPLIED_CASE_SUM = 50_000
# A figure within this factor of the last charge could be meant to change it.
MAX_REVISION_FACTOR = 3
UNUSED_SUM = Uncertainty(FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was mentioned but is not charged on any line.")
DOUBTFUL_CHARGE = Uncertainty(
    FlagCode.UNCERTAIN_AMOUNT, "“{quote}” was charged. Check that it is yours to charge."
)


def classify_narrative_figure(tokens: Tokens, index: int, last_charge: Token | None) -> Token | None:
    """Return the figure at `index` if it reads as narrative, flagged if it is money or in doubt."""
    clause = find_figure_clause(tokens, index, last_charge)
    figure = clause.figure
    if is_topic(tokens, index):
        is_doubtful = True
    elif has_non_fee_unit(clause):
        is_doubtful = may_be_item(clause) or may_extend_work(clause)
    elif is_case_sum(clause) or is_narrated(clause):
        if prices_work(clause):
            return replace(figure, kind=TokenKind.MONEY, uncertainty=DOUBTFUL_CHARGE)
        is_doubtful = (is_sum(figure) and figure.may_be_charge) or may_be_own_figure(clause)
    else:
        return None
    is_flagged = is_doubtful or figure.kind in (TokenKind.MONEY, TokenKind.RATE)
    return replace(figure, kind=TokenKind.WORD, uncertainty=UNUSED_SUM if is_flagged else None)


def is_topic(tokens: Tokens, index: int) -> bool:
    """Match "advice on the €9,000 offer" and "checking the budget (€9,000) 2h"."""
    following = get_token(tokens, index + 1)
    if not is_sum(tokens[index]):
        return False
    if get_key(tokens, index - 1) == "(" and following.key in ("!", ")"):
        return get_token(tokens, skip_key(tokens, index + 2, ")", ",", ":")).may_be_charge
    is_noun = is_phrase_word(following) and following.key not in BILLABLE_WORDS | {"fee"}
    return is_noun and bool(TOPIC_CUES.match_before(tokens, index))


def is_sum(figure: Token) -> bool:
    return figure.kind in (TokenKind.MONEY, TokenKind.NUMBER)


def has_non_fee_unit(clause: FigureClause) -> bool:
    """Match "two hours late", "€900 a month", "forty staff" and "there were 14,000 messages"."""
    before, following = clause.before, get_token(clause.after, 0)
    if clause.figure.kind is TokenKind.DURATION:
        starts_item = not before and following.key in BILLABLE_WORDS
        cue = EVENT_TIME_PREFIXES.match_before(before, len(before)) or EVENT_TIME_SUFFIXES.match_at(
            clause.after, 0
        )
        return bool(cue) and not starts_item
    is_plural = (
        is_phrase_word(following) and following.key.endswith("s") and following.key not in FEE_EVIDENCE_WORDS
    )
    is_count = clause.figure.kind is TokenKind.NUMBER and is_plural and has_own_subject(before)
    if has_billable_word(before):
        # In "the brief was nine hundred maps forty", the plural starts the next item.
        return is_count and before[-1].key in ("for", "about", "over")
    return is_count or bool(NON_FEE_UNITS.match_at(clause.after, 0))


def is_case_sum(clause: FigureClause) -> bool:
    """Match "an offer of €9,000", "it settled today for €9,000" and a sum that is too large for a fee."""
    before = clause.before
    if not is_sum(clause.figure) or REVISION_CUES.match_before(before, len(before)):
        return False
    # In "brief fee, €60,000", the work is in the clause before.
    words = clause.words if is_statement(before) else [*clause.since_last_charge, *clause.after]
    is_implied = clause.figure.number >= MIN_IMPLIED_CASE_SUM and not has_key(words, OWN_FEE_WORDS)
    if is_implied or NON_FEE_CUES.match_before(before, len(before)):
        return True
    nearest_words = list(takewhile(lambda token: token.key not in FEE_EVIDENCE_WORDS, reversed(before)))
    is_about_fee = len(nearest_words) < len(before) and before[-1].key not in ("for", "at")
    return has_key(nearest_words, CASE_WORDS) and not is_about_fee


def prices_work(clause: FigureClause) -> bool:
    """Match "she owes me €45 for the copy" and "costs budget comments €640"."""
    before, after = clause.before, clause.after
    is_for_work = get_key(after, 0) == "for" and has_billable_word(after)
    is_item = (
        len(before) > 1
        and all(map(is_phrase_word, before[-2:]))
        and not (is_statement(before) or before[-1].key in CASE_WORDS)
    )
    is_fee_sized = is_sum(clause.figure) and clause.figure.number < MIN_IMPLIED_CASE_SUM
    return is_fee_sized and (is_for_work or is_item) and not has_key(clause.words, CASE_SUM_WORDS)


def is_narrated(clause: FigureClause) -> bool:
    """Match a clause with no word for work or a fee, which is about a third party or has a small number."""
    before, figure = clause.before, clause.figure
    if (
        has_key(clause.words, CHARGING_WORDS)
        or has_billable_word(clause.words)
        or REVISION_CUES.match_before(before, len(before))
    ):
        return False
    predicate = find_third_party_predicate(before)
    if figure.kind is TokenKind.RATE:
        return predicate is not None and (
            has_key(predicate, CASE_SUM_WORDS) or figure.number < MIN_LIKELY_FEE
        )
    is_small_number = figure.kind is TokenKind.NUMBER and figure.number < MIN_LIKELY_FEE
    if is_small_number and (predicate is not None or has_key(before, SUBJECT_PRONOUNS)):
        ends_item = is_common_noun(before[-1]) and not is_statement(before[-1:])
        return not (ends_item or has_key(before, PRICING_VERBS | {"paid"}) or may_extend_work(clause))
    return predicate is not None and is_verb_phrase(predicate)


def is_verb_phrase(words: Tokens) -> bool:
    """Match "were looking for", but not "was delighted vouching the accounts", which runs into an item."""
    indexes = [
        index for index, token in enumerate(words) if token.key not in FUNCTION_WORDS and not token.number
    ]
    return all(
        get_key(words, index - 1) not in DETERMINERS
        and bool(get_lemmas(words[index].key))
        and (index == indexes[0] or not is_common_noun(words[index]))
        for index in indexes
    )


def may_be_own_figure(clause: FigureClause) -> bool:
    """Return whether a narrative duration or count could still be a fee, or change the last one."""
    figure, last_charge = clause.figure, clause.last_charge
    if figure.kind is TokenKind.DURATION and figure.number > MAX_HOURS:
        return may_be_item(clause)
    low, high = sorted((figure.number, last_charge.number if last_charge else 0))
    # As in "the engineer was an hour".
    is_measure = has_key(clause.before[-1:], ("was", "were")) and clause.before[0].key not in ("he", "she")
    is_involved = has_key(clause.words, INVOLVEMENT_WORDS) or has_billable_word(clause.since_last_charge)
    return high <= low * MAX_REVISION_FACTOR or is_measure or is_involved or may_be_item(clause)


def may_be_item(clause: FigureClause) -> bool:
    """Match "2h community care plan", "I stayed two hours late" and "after two hours on the accounts"."""
    before, after = clause.before, clause.after
    if (
        has_billable_word(clause.words)
        or has_key(clause.words, CHARGING_WORDS)
        or has_key(before, PRICING_VERBS)
    ):
        return True
    if clause.figure.kind is TokenKind.DURATION:
        return not is_statement(before) or get_key(after, 0) in ("on", "of", "away")
    return not is_statement(before) and (not after or is_phrase_word(get_token(after, 1)))


def may_extend_work(clause: FigureClause) -> bool:
    """Match "retainer, that's €500 a month" and "drafting two hours. I had another hour later"."""
    adds_time = (
        clause.last_charge is not None and clause.last_charge.kind is clause.figure.kind is TokenKind.DURATION
    )
    if adds_time and find_third_party_predicate(clause.before) is None:
        return True
    return has_billable_word(clause.since_last_charge) and not has_own_subject(clause.before)
