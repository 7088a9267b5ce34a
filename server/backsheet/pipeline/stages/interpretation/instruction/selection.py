"""Decides which requests are the dictation's instruction, and so its document type."""

from collections import Counter
from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.instruction.asides import is_aside
from backsheet.pipeline.stages.interpretation.instruction.header import CORRESPONDENCE_TYPES
from backsheet.pipeline.stages.interpretation.instruction.requests import Request, has_message, is_task
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation, parse_vocative
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    DETERMINERS,
    FINITE_VERBS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    WORK_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.corrections import CUES as CORRECTION_CUES
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, count_words, get_key, get_token, has_key

TYPE_CUES = load_phrases("instructions.type_cues")
REMARK_OPENERS = load_words("instructions.remark_openers")
CHARGE_KINDS = (TokenKind.MONEY, TokenKind.DURATION)
# A request directly after one of these is part of a longer sentence: "I will send a fee note".
EMBEDDING_WORDS = (
    AUXILIARY_VERBS | SUBJECT_PRONOUNS - {"it", "you"} | DETERMINERS - {"that", "this"} | PREPOSITIONS
)
MAX_PREAMBLE_TOKEN_COUNT = 55
MAX_TRAILING_TOKEN_COUNT = 18
MAX_RESTART_DISTANCE = 14
# In a list of work done, at most this many words go with each figure.
MAX_WORDS_PER_CHARGE = 12


def select_requests(tokens: Tokens, requests: list[Request]) -> list[Request]:
    """Return the requests that are instructions. The first one gives the document type."""
    opening = find_opening(tokens, requests)
    later = [
        request
        for request in requests
        if (opening is None or request.start > opening.start) and is_standalone(tokens, request)
    ]
    if opening is None:
        deciding = max(
            later, key=lambda request: (request.is_unmistakable, request.is_self_referring), default=None
        )
        deciding = deciding or next(
            filter(None, (widen_to_opening(tokens, request) for request in requests[:3])), None
        )
    else:
        deciding = next(
            (request for request in reversed(later) if overrides_opening(tokens, opening, request)), opening
        )
    if deciding is None or is_fee_description(tokens, deciding):
        return []
    is_opening_kept = opening and opening is not deciding and deciding.type is not DocumentType.FEE_NOTE
    repeats = [
        request
        for request in later
        if request.type is deciding.type
        and request is not deciding
        and (request.is_self_referring or request.is_unmistakable or request.type is DocumentType.FEE_NOTE)
    ]
    return [deciding, *([opening] if opening and is_opening_kept else []), *repeats]


def is_fee_description(tokens: Tokens, request: Request) -> bool:
    """Return whether `request` names work that is being billed, as in "Advice on proofs, two hours"."""
    can_name_work = request.type is DocumentType.BRIEF or (
        (request.type in (DocumentType.ATTENDANCE_NOTE, DocumentType.LETTER) or request.noun[0].key == "one")
        and not request.is_unmistakable
        and not find_salutation(tokens)
    )
    return (
        can_name_work
        and not request.is_self_referring
        and has_charges(tokens[request.end : request.end + MAX_WORDS_PER_CHARGE])
        and is_list_of_work(tokens)
    )


def find_opening(tokens: Tokens, requests: list[Request]) -> Request | None:
    candidates = [
        request
        for request in requests
        if request.start <= MAX_PREAMBLE_TOKEN_COUNT and is_opening(tokens, request)
    ]
    if len(candidates) > 1 and is_restart(tokens, candidates[0], candidates[1]):
        return candidates[1]
    return candidates[0] if candidates else None


def is_opening(tokens: Tokens, request: Request) -> bool:
    preamble = tokens[: request.start]
    if is_task(tokens, request):
        return False
    if is_aside([token for token in preamble if not (token.is_party or token.key == "v")]):
        return (
            get_key(request.lead_in, len(request.lead_in) - 1) != "the"
            or len(request.lead_in) > 1
            or request.is_unmistakable
        )
    salutation = find_salutation(preamble)
    if (
        (salutation and tokens[salutation.start].key == "dear")
        or is_embedded(tokens, request)
        or request.is_task_list
        or (request.is_retained and request.noun[-1].key in ("me", "of"))
    ):
        return False
    if request.is_unmistakable:
        return request.type is not DocumentType.BRIEF or request.starts_clause or request.header.names_matter
    if request.type in CORRESPONDENCE_TYPES:
        is_noun = (
            request.has_article
            or request.is_self_referring
            or get_key(tokens, request.start + len(request.lead_in) + len(request.noun)) == "to"
        )
        if not request.header.recipients:
            return (
                request.has_article
                and get_token(tokens, request.end).is_boundary
                and has_message(tokens, request)
            )
        return has_message(tokens, request) or (
            is_noun and (request.has_article or request.noun[0].key not in ("write", "reply", "post"))
        )
    return request.header.names_matter and (request.starts_clause or bool(request.lead_in))


def widen_to_opening(tokens: Tokens, request: Request) -> Request | None:
    """Accept an early request whose lead-in is not in the lexicon, such as "whizz an email over to Rob"."""
    noun_index = request.start + len(request.lead_in)
    if (
        noun_index > MAX_TRAILING_TOKEN_COUNT
        or request.is_retained
        or request.is_task_list
        or is_task(tokens, request)
        or find_salutation(tokens[:noun_index])
    ):
        return None
    start = next(
        (
            index + 1
            for index in reversed(range(noun_index))
            if tokens[index].is_boundary or tokens[index].key in ("so", "just")
        ),
        0,
    )
    clause = tokens[start:noun_index]
    is_narrative = any(
        is_finite_verb(token.key) and token.key not in ("can", "could", "would", "goes") for token in clause
    )
    is_definite = any(
        token.key in ("the", "his", "her", "their", "no", "not") or is_possessive(token)
        for token in clause[-2:]
    ) and get_key(clause, 0) not in ("add", "put", "for")
    widened = replace(request, start=start, lead_in=clause)
    return None if is_narrative or is_definite or not has_expected_content(tokens, widened) else widened


def has_expected_content(tokens: Tokens, request: Request) -> bool:
    if request.type is DocumentType.FEE_NOTE:
        return (
            has_charges(tokens)
            and any(token.key in WORK_WORDS or token.kind is TokenKind.DURATION for token in tokens)
            and request.noun[0].key not in ("fees", "charge")
        )
    if request.type in CORRESPONDENCE_TYPES:
        addresses_reader = any(
            token.key in ("you", "your") or (token.is_boundary and parse_vocative(tokens, index + 1))
            for index, token in enumerate(tokens[request.end :], request.end)
        )
        return (
            addresses_reader
            or request.is_self_referring
            or (get_key(request.lead_in, 0) in ("to", "for") and request.lead_in[-1].key == "by")
            or bool(find_salutation(tokens))
            or (request.has_article and bool(request.header.recipients))
        )
    if request.type is DocumentType.BRIEF:
        return (request.has_article or len(request.noun) > 1) and len(
            tokens
        ) - request.end > MAX_TRAILING_TOKEN_COUNT
    is_complete = (
        get_token(tokens, request.end).is_boundary
        or get_key(tokens, request.end) == "that"
        or request.header.names_matter
    )
    return len(request.noun) > 1 or (
        is_complete and request.noun[0].key in ("note", "notes", "memo", "reminder", "attendance")
    )


def is_embedded(tokens: Tokens, request: Request) -> bool:
    return not request.starts_clause and get_key(tokens, request.start - 1) in EMBEDDING_WORDS


def is_restart(tokens: Tokens, first: Request, second: Request) -> bool:
    """Return whether `second` replaces `first`: "Email to Giles, no, sorry. Email to Imogen"."""
    if second.start - first.end > MAX_RESTART_DISTANCE:
        return False
    between = [*tokens[first.end : second.start], *second.lead_in]
    first_names, second_names = (
        {word for recipient in request.header.recipients for word in recipient.name.split()}
        for request in (first, second)
    )
    is_repeated = first.type is second.type and (
        not first_names.isdisjoint(second_names) or not count_words(between)
    )
    is_corrected = any(
        cue.value != "weak" or get_token(between, cue.end).is_boundary or between[cue.start].key == "make"
        for cue in CORRECTION_CUES.find_all(between)
    )
    return (is_repeated or is_corrected) and not find_salutation(between) and not has_charges(between)


def is_standalone(tokens: Tokens, request: Request) -> bool:
    """Return whether a request in the middle or at the end is said to the typist."""
    if (
        request.is_retained
        or request.is_task_list
        or is_embedded(tokens, request)
        or is_task(tokens, request)
    ):
        return False
    is_trailing = len(tokens) - request.end <= MAX_TRAILING_TOKEN_COUNT
    has_header = request.end > request.start + len(request.lead_in) + len(request.noun)
    is_complete = get_token(tokens, request.end).is_boundary or get_key(tokens, request.end) in REMARK_OPENERS
    if not (is_complete or has_header):
        return request.is_unmistakable and request.is_self_referring
    if request.type is DocumentType.BRIEF and has_key(request.lead_in, ("my", "the")) and not has_header:
        return False
    if request.is_self_referring:
        has_verb = len(request.lead_in) > 2 or request.starts_clause or request.end >= len(tokens) - 1
        return has_verb and (
            is_trailing
            or request.type not in CORRESPONDENCE_TYPES
            or has_key(request.lead_in, ("this", "make"))
        )
    if request.is_unmistakable:
        return request.type is not DocumentType.BRIEF or (
            is_trailing and is_complete and request.starts_clause and not has_charges(tokens)
        )
    if request.type is DocumentType.FEE_NOTE:
        return (request.starts_clause or has_header) and has_charges(tokens)
    return is_trailing and is_complete and is_trailing_label(tokens, request, has_header=has_header)


def is_trailing_label(tokens: Tokens, request: Request, *, has_header: bool) -> bool:
    """Tell "Email to Orla, please" after a message from "Email Orla" at the end of a list of tasks."""
    if request.type in CORRESPONDENCE_TYPES:
        is_message = (
            has_key(tokens[: request.start], ("you", "your"))
            or find_salutation(tokens)
            or parse_vocative(tokens, 0)
        )
        return bool(is_message or tokens[request.end - 1].key == "please") and (
            request.starts_clause or has_header
        )
    has_task_verb = has_key(request.lead_in, ("draft", "prepare", "write", "send", "get", "file", "start"))
    return not has_task_verb and (
        request.starts_clause
        or (has_header and bool(request.lead_in))
        or (request.end >= len(tokens) and bool(request.lead_in))
    )


def has_charges(tokens: Tokens) -> bool:
    return any(
        token.kind in CHARGE_KINDS or (token.kind is TokenKind.NUMBER and token.number >= 50)
        for token in tokens
    )


def overrides_opening(tokens: Tokens, opening: Request, later: Request) -> bool:
    if later.type is opening.type:
        return False
    if later.type is DocumentType.FEE_NOTE:
        # In "Opinion on quantum, three hours. Bill it", the opening is a fee line's description.
        is_description = opening.type is DocumentType.BRIEF or not opening.is_unmistakable
        is_message = find_salutation(tokens) or (
            opening.type in CORRESPONDENCE_TYPES and not is_list_of_work(tokens)
        )
        return (
            is_description
            and has_charges(tokens[opening.end : opening.end + MAX_WORDS_PER_CHARGE])
            and not is_message
        )
    is_same_family = opening.type in CORRESPONDENCE_TYPES and later.type in CORRESPONDENCE_TYPES
    is_change = has_key(later.lead_in, ("this", "make", "actually", "as"))
    return later.is_self_referring and (
        opening.type is DocumentType.NOTE
        or opening.noun[0].key in ("ask", "tell")
        or (is_same_family and is_change)
    )


def infer_type(tokens: Tokens) -> DocumentType:
    """Return the type of a dictation that has no instruction."""
    cue_counts = Counter(DocumentType(cue.value) for cue in TYPE_CUES.find_all(tokens))
    salutation = find_salutation(tokens)
    if cue_counts[DocumentType.LETTER] > cue_counts[DocumentType.EMAIL] or (
        salutation
        and tokens[salutation.start].key == "dear"
        and not cue_counts[DocumentType.EMAIL]
        and not ends_informally(tokens)
    ):
        return DocumentType.LETTER
    if salutation or cue_counts[DocumentType.EMAIL] or is_addressed_by_name(tokens):
        return DocumentType.EMAIL
    if sum(token.kind is TokenKind.DURATION for token in tokens) > 1 and has_key(tokens, WORK_WORDS):
        cue_counts[DocumentType.FEE_NOTE] += 1
    if is_list_of_work(tokens):
        cue_counts[DocumentType.FEE_NOTE] += 2
    if not has_charges(tokens):
        del cue_counts[DocumentType.FEE_NOTE]
    return max(cue_counts, key=cue_counts.__getitem__, default=DocumentType.NOTE)


def is_addressed_by_name(tokens: Tokens) -> bool:
    """Return whether an early sentence opens with a given name, and the text speaks to that person."""
    starts = (
        index
        for index in range(min(len(tokens), MAX_TRAILING_TOKEN_COUNT))
        if get_token(tokens, index - 1).ends_sentence
        or (get_key(tokens, index - 1) in ("to", "for") and index == 1)
    )
    has_vocative = any(
        parse_vocative(tokens, index)
        and not tokens[index].is_party
        and (index == 1 or " " not in tokens[index].text)
        for index in starts
    )
    return has_vocative and (ends_informally(tokens) or has_key(tokens, ("you", "your", "?")))


def ends_informally(tokens: Tokens) -> bool:
    return has_key(tokens[-4:], ("thanks", "regards", "cheers", "best"))


def is_list_of_work(tokens: Tokens) -> bool:
    charge_count = sum(has_charges([token]) for token in tokens)
    verb_count = sum(token.key in FINITE_VERBS or token.key == "advised" for token in tokens)
    has_work = any(
        token.key in WORK_WORDS
        or (token.kind is TokenKind.DURATION and get_key(tokens, index + 1).endswith(("on", "ing")))
        for index, token in enumerate(tokens)
    )
    return (
        has_work and verb_count < charge_count and count_words(tokens) <= charge_count * MAX_WORDS_PER_CHARGE
    )
