"""Flags a fee in a draft of another type, in case the dictation was meant as a fee note."""

from itertools import chain

from backsheet.core.enums import DocumentType
from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import WORK_WORDS
from backsheet.pipeline.stages.sentences import split_sentences
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    Token,
    TokenKind,
    has_charges,
    has_key,
    has_kind,
    strip_boundaries,
)

BILLING_CUES = load_phrases("actions.billing_cues")
FEE_NOTE_CUES = load_phrases("fees.fee_note_cues", "fees.usual_rates")
CHARGEABLE_WORDS = WORK_WORDS | {"fee"}
POSSIBLE_FEE_NOTE = "“{quote}” was not billed. If this should be a fee note, regenerate it as one."


def list_unbilled_fee_flags(dictation: SeparatedDictation) -> list[ReviewFlag]:
    if dictation.type is DocumentType.FEE_NOTE:
        return []
    charge = find_charge_in_doubtful_type(dictation)
    if charge is None and dictation.type is DocumentType.NOTE:
        charge = find_charge_in_note(dictation)
    return [create_flag(FlagCode.UNCERTAIN_AMOUNT, POSSIBLE_FEE_NOTE, [charge])] if charge else []


def find_charge_in_doubtful_type(dictation: SeparatedDictation) -> Token | None:
    """The type is in doubt if a figure directly follows the request, or billing is mentioned up to it."""
    content, noun = strip_boundaries(dictation.content), dictation.noun
    # As in "an opinion on title, €900".
    if noun and has_kind(content[:1], *CHARGE_KINDS) and dictation.type is not DocumentType.ATTENDANCE_NOTE:
        return content[0]
    lead_in = [token for token in content if not noun or token.start < noun[0].start]
    opening = [*dictation.preamble, *chain(*dictation.instruction_parts), *lead_in]
    # A request that comes after a figure may only name the work, so the whole dictation counts.
    if not FEE_NOTE_CUES.find_first([*opening, *content] if has_charges(opening) else opening):
        return None
    return next((token for token in (*opening, *content) if token.may_be_charge), None)


def find_charge_in_note(dictation: SeparatedDictation) -> Token | None:
    """A dictation that names no document becomes a note, so time or a fee in it could go unbilled."""
    for sentence in split_sentences(dictation.content):
        mentions_billing = BILLING_CUES.find_first(sentence.tokens) is not None
        if dictation.noun and not mentions_billing:
            continue
        mentions_work = mentions_billing or has_key(sentence.tokens, CHARGEABLE_WORDS)
        for token in sentence.tokens:
            if token.kind is TokenKind.DURATION or (mentions_work and token.may_be_charge):
                return token
    return None
