"""Reads the people that a document is addressed to."""

from itertools import takewhile
from typing import NamedTuple

from backsheet.documents.blocks import Recipient
from backsheet.pipeline.stages.interpretation.instruction.matter_names import (
    find_known_name_end,
    find_party_end,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    ORGANIZATION_WORDS,
    PREPOSITIONS,
    VERSUS_WORDS,
)
from backsheet.pipeline.stages.limits import MAX_LIST_LENGTH, truncate_text
from backsheet.pipeline.stages.matching.contacts import ROLE_PHRASES
from backsheet.pipeline.stages.normalization.persons import is_name_word
from backsheet.pipeline.stages.people import is_judge, is_possessive, remove_possessive
from backsheet.pipeline.stages.rendering import render_name, render_phrase
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    get_key,
    get_token,
    has_key,
    list_keys,
    skip_key,
)

DEPARTMENTS = load_phrases("correspondence.departments")
ADDRESS_WORDS = load_words("correspondence.address_words")
ROLE_WORDS = load_words("attendance.role_words")
ASSOCIATES = ROLE_WORDS | load_words("correspondence.associates")
CORRECTION_WORDS = load_words("correspondence.correction_words")
PARTNERSHIP_SUFFIXES = ("solicitors", "llp", "co", "company", "partners", "sons")
MAX_PARTNERSHIP_TOKEN_COUNT = 5
MAX_CORRECTION_TOKEN_COUNT = 9
MAX_POSSESSED_WORD_COUNT = 3


class ParsedRecipients(NamedTuple):
    recipients: list[Recipient]
    end: int


def parse_recipients(tokens: Tokens, start: int, *, allows_unknown: bool = True) -> ParsedRecipients | None:
    """`allows_unknown` says whether lower-case words that no matter knows may be a name."""
    parsed = parse_recipient(tokens, skip_key(tokens, start, "both"), allows_unknown=allows_unknown)
    while (
        parsed
        and len(parsed.recipients) < MAX_LIST_LENGTH
        and get_key(tokens, parsed.end) in ("and", "+", "&", ",", ";")
    ):
        index = skip_key(tokens, skip_key(tokens, parsed.end + 1, "and"), "to")
        following = parse_recipient(tokens, index, allows_unknown=False)
        if following is None or not is_further_recipient(tokens, parsed, index, following.end):
            break
        parsed = ParsedRecipients(parsed.recipients + following.recipients, following.end)
    return parsed


def is_further_recipient(tokens: Tokens, earlier: ParsedRecipients, start: int, end: int) -> bool:
    """After a comma, a name is usually the matter's or the start of the message."""
    token = tokens[start]
    if token.kind is not TokenKind.PERSON and not ROLE_PHRASES.match_at(tokens, start):
        return False
    if tokens[start - 1].key != ",":
        return True
    is_repeated = any(token.text.split()[-1] in recipient.name for recipient in earlier.recipients)
    return (
        token.kind is TokenKind.PERSON
        and not is_repeated
        and (not token.is_party or get_key(tokens, end) in ("+", "&"))
        and (get_token(tokens, end).is_boundary or get_key(tokens, end) in ("and", "re"))
        and not is_interjected_name(tokens, start)
    )


def is_interjected_name(tokens: Tokens, index: int) -> bool:
    """Match the typist's name in "a letter to Orla, Mrs Tobin, concerning Byrne"."""
    token = tokens[index]
    return (
        token.kind is TokenKind.PERSON
        and not (token.is_contact or token.is_party or is_judge(token))
        and get_key(tokens, index - 1) == get_key(tokens, index + 1) == ","
        and get_key(tokens, index + 2) in PREPOSITIONS - {"re"}
        and find_known_name_end(tokens, index + 3) is not None
    )


def find_corrected_recipients(tokens: Tokens, start: int) -> ParsedRecipients | None:
    """Parse what follows the first name in "to Jill, no, not Jill, to Eimear"."""
    if get_key(tokens, start) not in ("no", "sorry", "actually"):
        return None
    for index in range(start + 1, min(len(tokens), start + MAX_CORRECTION_TOKEN_COUNT)):
        if tokens[index].key == "to" and get_token(tokens, index + 1).is_contact:
            return parse_recipients(tokens, index + 1, allows_unknown=False)
        if not (tokens[index].key in CORRECTION_WORDS or tokens[index - 1].key == "not"):
            break
    return None


def parse_recipient(tokens: Tokens, start: int, *, allows_unknown: bool) -> ParsedRecipients | None:
    role = ROLE_PHRASES.match_at(tokens, start)
    description_end = role.end if role else skip_role_description(tokens, start)
    person_index = skip_key(tokens, description_end, ",", "(") if description_end > start else start
    person = get_token(tokens, person_index)
    names_matter = get_key(tokens, person_index + 1) in VERSUS_WORDS | MATTER_NOUNS - {"one"} or (
        role and role.value != "client" and person.is_party
    )
    is_bare_surname = role and person.is_party and " " not in person.text
    if firm_end := find_partnership_end(tokens, start):
        name, end = render_name(tokens[start:firm_end]), firm_end
    elif person.kind is TokenKind.PERSON and not names_matter and not is_bare_surname:
        name, end = remove_possessive(person), skip_key(tokens, person_index + 1, "bl", "sc", "kc")
        if is_possessive(person) and (owned_role := ROLE_PHRASES.match_at(tokens, end)):
            name, end = render_phrase(tokens[end : owned_role.end]), owned_role.end
        elif is_possessive(person) and (owned_end := skip_possessed_words(tokens, end)) > end:
            name, end = render_phrase(tokens[person_index:owned_end]), owned_end
    elif description_end > start:
        end = skip_role_qualifier(tokens, description_end)
        name = render_phrase(tokens[start:end])
    elif "@" in person.text[1:]:
        name, end = person.text, start + 1
    elif organization_end := find_organization_end(tokens, start, allows_unknown=allows_unknown):
        name, end = render_name(tokens[start:organization_end]), organization_end
    else:
        return None
    firm, end = parse_firm(tokens, skip_apposition(tokens, end))
    return ParsedRecipients([Recipient(name=truncate_text(name), firm=truncate_text(firm))], end)


def skip_role_description(tokens: Tokens, start: int) -> int:
    """Skip a phrase such as "the guardian" or "our forensic accountant"."""
    first_index = end = skip_key(tokens, start, "the", "our", "my", "their", "his", "her")
    if first_index > start and is_possessive(get_token(tokens, end)):
        return end + 1
    while first_index > start and get_key(tokens, end) in ASSOCIATES:
        end += 1
    if get_key(tokens, start) in ("senior", "junior") and get_key(tokens, start + 1) == "counsel":
        return start + 2
    return end if end > first_index else start


def skip_role_qualifier(tokens: Tokens, end: int) -> int:
    """Neither "the client's wife" nor "the solicitor for the bank" is the contact with that role."""
    if is_possessive(tokens[end - 1]):
        return skip_possessed_words(tokens, end)
    is_qualified = (
        list_keys(tokens[end : end + 2]) == ["for", "the"]
        and get_token(tokens, end + 2).kind is TokenKind.WORD
        and not has_key(tokens[end + 3 : end + 5], MATTER_NOUNS)
    )
    return end + 3 if is_qualified else end


def skip_possessed_words(tokens: Tokens, start: int) -> int:
    """Skip the words after the name in "Derek's new accountant", who is not Derek. "Derek's address" is."""
    phrase = tokens[start : start + MAX_POSSESSED_WORD_COUNT]
    words = takewhile(lambda token: token.kind is TokenKind.WORD and token.key not in FUNCTION_WORDS, phrase)
    keys = [word.key for word in words]
    role_ends = [end for end, key in enumerate(keys, start + 1) if key in ASSOCIATES]
    return max(role_ends, default=start + (bool(keys) and ADDRESS_WORDS.isdisjoint(keys)))


def skip_apposition(tokens: Tokens, end: int) -> int:
    """Skip the role in "Orla Keane, my solicitor, …"."""
    start = skip_key(tokens, skip_key(tokens, skip_key(tokens, end, ",", "("), "whos"), "on")
    role = ROLE_PHRASES.match_at(tokens, start)
    role_end = role.end if role else skip_role_description(tokens, start)
    following = get_token(tokens, role_end)
    is_apposition = role_end > start and (
        following.is_boundary or following.key in ("in", "on", "re", "about", "at", "dear")
    )
    return skip_key(tokens, role_end, ")") if is_apposition else end


def find_partnership_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of "Harbison and Clarke Solicitors" or "Messrs Oakshott Bream"."""
    names = list(takewhile(is_partnership_word, tokens[start : start + MAX_PARTNERSHIP_TOKEN_COUNT]))
    end = start + len(names)
    if names and get_key(tokens, end) in PARTNERSHIP_SUFFIXES:
        return skip_key(tokens, end + 1, *PARTNERSHIP_SUFFIXES)
    return end if names and names[0].key.startswith("messrs") else None


def is_partnership_word(token: Token) -> bool:
    is_known = token.is_contact or token.is_party or token.key in PARTNERSHIP_SUFFIXES or token.key == "dear"
    return token.key in ("and", "&") or (
        (token.is_capitalized or is_name_word(token)) and not (is_known or is_possessive(token))
    )


def find_organization_end(tokens: Tokens, start: int, *, allows_unknown: bool) -> int | None:
    name_start = skip_key(tokens, start, "the")
    first = get_token(tokens, name_start)
    is_matter_name = first.is_party and first.key not in ORGANIZATION_WORDS
    is_department = DEPARTMENTS.skip_forward(tokens, name_start) > name_start
    if is_matter_name or not (first.is_capitalized or is_department or allows_unknown):
        return None
    end = find_party_end(tokens, name_start) or name_start
    # One other word may qualify the department, as in "the Hayfield reservations desk".
    qualifier = get_token(tokens, end)
    if (
        qualifier.kind is TokenKind.WORD
        and qualifier.key not in COMMON_WORDS
        and DEPARTMENTS.match_at(tokens, end + 1)
    ):
        end += 1
    end = DEPARTMENTS.skip_forward(tokens, end)
    return end if end > name_start else None


def parse_firm(tokens: Tokens, end: int) -> tuple[str, int]:
    """Parse "at Ferrers and Lowe" into the firm's name and its end."""
    start = skip_key(tokens, end + 1, "the")
    firm_end = DEPARTMENTS.skip_forward(tokens, find_party_end(tokens, start) or start)
    if (
        get_key(tokens, end) not in ("at", "of", "from")
        or firm_end == start
        or get_key(tokens, end + 1) == "home"
    ):
        return "", end
    if get_key(tokens, firm_end) == "and" and get_token(tokens, firm_end + 1).kind is TokenKind.WORD:
        firm_end = find_party_end(tokens, firm_end + 1) or firm_end
    return render_name(tokens[start:firm_end]), firm_end
