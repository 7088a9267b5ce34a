"""Decides which requests are the dictation's instruction, and so its document type."""

from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.document_types import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.later_requests import is_later_instruction
from backsheet.pipeline.stages.interpretation.instruction.loose_requests import widen_to_opening
from backsheet.pipeline.stages.interpretation.instruction.opening_requests import (
    MAX_PREAMBLE_TOKEN_COUNT,
    find_opening,
)
from backsheet.pipeline.stages.interpretation.instruction.requests import Request, is_embedded, is_task
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation
from backsheet.pipeline.stages.interpretation.instruction.type_inference import (
    BILLING_CUES,
    MAX_WORDS_PER_CHARGE,
    count_billed_items,
    infer_type,
    is_list_of_work,
)
from backsheet.pipeline.stages.lexicon.word_classes import FINITE_VERBS
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    get_token,
    has_charges,
    has_key,
    has_kind,
    list_keys,
    skip_key,
)

MAX_OWN_CHARGE_DISTANCE = 3


def select_requests(tokens: Tokens, requests: list[Request]) -> list[Request]:
    """Return the requests that are instructions. The first one gives the document type."""
    opening = find_opening(tokens, requests)
    following = [request for request in requests if opening is None or request.start > opening.start]
    later = [request for request in following if is_later_instruction(tokens, request)]
    deciding = (
        choose_deciding_request(tokens, opening, later)
        or find_loose_opening(tokens, requests)
        or find_confirmed_request(tokens, requests)
        or find_request_before_salutation(tokens, requests)
    )
    if deciding is None:
        return []
    if is_fee_description(tokens, deciding):
        return select_requests(tokens, [other for other in requests if other.type is DocumentType.FEE_NOTE])
    if is_misnamed_fee_note(tokens, deciding):
        return [replace(deciding, type=DocumentType.FEE_NOTE)]
    # An overridden opening is still not content, unless it describes the work on a fee note.
    is_opening_overridden = deciding is not opening and deciding.type is not DocumentType.FEE_NOTE
    overridden = [opening] if opening and is_opening_overridden else []
    return [deciding, *overridden, *(request for request in later if is_repetition(request, deciding))]


def choose_deciding_request(tokens: Tokens, opening: Request | None, later: list[Request]) -> Request | None:
    if opening:
        return next(
            (request for request in reversed(later) if overrides_opening(tokens, opening, request)), opening
        )
    return max(later, key=lambda request: (request.is_unmistakable, request.is_self_referring), default=None)


def find_loose_opening(tokens: Tokens, requests: list[Request]) -> Request | None:
    return next(filter(None, (widen_to_opening(tokens, request) for request in requests)), None)


def find_confirmed_request(tokens: Tokens, requests: list[Request]) -> Request | None:
    """Accept an early request, however it is worded, if the content is of the type that it names."""
    candidates = [
        request
        for request in requests
        if request.start <= MAX_PREAMBLE_TOKEN_COUNT
        and request.type in (DocumentType.FEE_NOTE, DocumentType.ATTENDANCE_NOTE)
        and (request.is_unmistakable or request.has_article or request.is_self_referring)
        and not (request.is_retained or is_task(tokens, request) or is_embedded(tokens, request))
    ]
    inferred_type = infer_type(tokens) if candidates else None
    return next((request for request in candidates if request.type is inferred_type), None)


def find_request_before_salutation(tokens: Tokens, requests: list[Request]) -> Request | None:
    """Nothing before a salutation is content, so an addressed request there needs no known lead-in."""
    salutation = find_salutation(tokens)
    for request in requests:
        is_addressed = request.type in CORRESPONDENCE_TYPES and request.header.recipients
        if salutation and is_addressed and request.end <= salutation.start:
            return request
    return None


def is_misnamed_fee_note(tokens: Tokens, request: Request) -> bool:
    """Match a plain "note" that only lists time and fees, as when the word "fee" was misheard."""
    content = tokens[request.end :]
    return (
        list_keys(request.noun) == ["note"]
        and has_kind(content, TokenKind.DURATION)
        and has_kind(content, TokenKind.MONEY, TokenKind.RATE)
        and not has_key(content, FINITE_VERBS)
        and is_list_of_work(content)
    )


def is_repetition(request: Request, deciding: Request) -> bool:
    is_clear = (
        request.is_self_referring
        or request.is_unmistakable
        or request.type is DocumentType.FEE_NOTE
        or list_keys(request.lead_in[:2]) == ["just", "a"]
    )
    # In an email to Orla, "send it to Tom by email" is said to her.
    has_other_recipient = (
        bool(request.recipient_words and deciding.recipient_words)
        and request.type in CORRESPONDENCE_TYPES
        and request.recipient_words.isdisjoint(deciding.recipient_words)
    )
    return is_clear and request.type is deciding.type and request is not deciding and not has_other_recipient


def overrides_opening(tokens: Tokens, opening: Request, later: Request) -> bool:
    if later.type is opening.type:
        return False
    if later.type is DocumentType.FEE_NOTE:
        # In "Opinion on quantum, three hours. Bill it", the opening is a fee line's description.
        return may_name_work(tokens, opening) and (
            opening.type not in CORRESPONDENCE_TYPES or is_list_of_work(tokens)
        )
    is_vague = opening.type is DocumentType.NOTE or opening.noun[0].key in ("ask", "tell")
    changes_channel = {opening.type, later.type} == set(CORRESPONDENCE_TYPES) and has_key(
        later.lead_in, ("this", "make", "actually", "as")
    )
    return later.is_self_referring and (is_vague or changes_channel)


def is_fee_description(tokens: Tokens, request: Request) -> bool:
    """Return whether `request` names work that is being billed, as in "Advice on proofs, two hours"."""
    is_explicit = (
        request.is_self_referring
        or request.is_unmistakable
        or request.type in (DocumentType.FEE_NOTE, DocumentType.EMAIL)
    )
    item_count = 0 if find_salutation(tokens) else count_billed_items(tokens)
    earlier = tokens[: request.start]
    if item_count > 1 and not is_explicit and (BILLING_CUES.find_first(earlier) or has_charges(earlier)):
        return True
    is_kind_of_work = (
        request.type in (DocumentType.BRIEF, DocumentType.ATTENDANCE_NOTE, DocumentType.LETTER)
        or request.noun[0].key == "one"
    )
    # As in "a letter of advice, two hours at the usual rate".
    is_priced = item_count > 0 and get_token(tokens, skip_key(tokens, request.end, ",")).may_be_charge
    return (
        is_kind_of_work
        and not request.is_self_referring
        and may_name_work(tokens, request)
        and (is_priced or is_list_of_work(tokens))
    )


def may_name_work(tokens: Tokens, request: Request) -> bool:
    if (request.is_unmistakable and request.type is not DocumentType.BRIEF) or find_salutation(tokens):
        return False
    # An addressed letter may quote fees, so it is billed work only if its own charge follows directly.
    is_addressed = (
        request.type is DocumentType.LETTER and request.header.recipients and request.header.names_matter
    )
    distance = MAX_OWN_CHARGE_DISTANCE if is_addressed else MAX_WORDS_PER_CHARGE
    return has_charges(tokens[request.end : request.end + distance])
