"""Finds how far the name of a matter extends."""

from backsheet.pipeline.stages.lexicon.word_classes import (
    COMMON_WORDS,
    FUNCTION_WORDS,
    GIVEN_NAMES,
    MATTER_NOUNS,
    ORGANIZATION_WORDS,
    TASK_VERBS,
    VERSUS_WORDS,
    WORK_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.matching.positions import PROSECUTORS
from backsheet.pipeline.stages.normalization.persons import is_capitalized_noun, is_name_word
from backsheet.pipeline.stages.normalization.terms import CASED_TERMS
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

PARTY_LINKS = VERSUS_WORDS | {"and", "&", "/", "of", "for", "("}
CLEAR_MATTER_NOUNS = MATTER_NOUNS - {"one", "thing", "claim", "appeal"}
MAX_NAME_TOKEN_COUNT = 16
MAX_PARTY_WORD_COUNT = 4


def find_known_name_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of a name such as "Gallagher and Derrymoyle Haulage" or "the scaffolding case"."""
    prosecutor = PROSECUTORS.match_at(tokens, start)
    name_start = prosecutor.end if prosecutor else skip_key(tokens, skip_key(tokens, start, "the"), "an")
    parts, end = collect_party_words(tokens, name_start)
    if parts and is_matter_noun(tokens, end, has_article=tokens[start].key == "the"):
        return end + 1
    if not any(part.is_capitalized or not part.key.isalpha() for part in parts):
        return None
    if get_key(tokens, end) in VERSUS_WORDS:
        return find_party_end(tokens, skip_key(tokens, end + 1, "the")) or end
    return skip_key(tokens, end, ")")


def collect_party_words(tokens: Tokens, start: int) -> tuple[list[Token], int]:
    """Return the matter's words from `start` on, and the index after the last."""
    parts: list[Token] = []
    end = start
    for index in range(start, min(len(tokens), start + MAX_NAME_TOKEN_COUNT)):
        if continues_known_name(tokens, index, parts, is_linked=index > end):
            parts.append(tokens[index])
            end = index + 1
        elif not (parts and is_party_link(tokens, index)):
            break
    return parts, end


def is_party_link(tokens: Tokens, index: int) -> bool:
    """Match "and", "against the" and the "a" of "a child"."""
    key = tokens[index].key
    if key == "the":
        return tokens[index - 1].key in PARTY_LINKS
    return key in PARTY_LINKS or (key == "a" and get_key(tokens, index + 1) in ("child", "minor"))


def is_matter_noun(tokens: Tokens, index: int, *, has_article: bool) -> bool:
    """Tell "the Soares case" from "Soares case management hearing" and "Soares file the reply"."""
    key, following = get_key(tokens, index), get_token(tokens, index + 1)
    if key not in MATTER_NOUNS or following.key in ("management", "progression", "summary", "form"):
        return False
    is_closed = (
        following.is_boundary
        or following.key in ("dear", "please", "not")
        or is_possessive(tokens[index - 1])
    )
    return is_closed or key in ("case", "matter", "estate") or (has_article and key != "appeal")


def continues_known_name(tokens: Tokens, index: int, parts: list[Token], *, is_linked: bool) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    if not token.is_party or (
        is_possessive(token)
        and not (following.is_party or following.key in MATTER_NOUNS or following.is_boundary)
    ):
        return False
    if not parts or is_linked or token.key in ORGANIZATION_WORDS or token.kind is TokenKind.NUMBER:
        return True
    # With no link word, a person or a repeated word starts the first sentence.
    is_repeated = any(token.key in part.key.split() for part in parts)
    return not (
        is_repeated
        or (token.kind is TokenKind.PERSON and parts[-1].is_capitalized)
        or token.key in GIVEN_NAMES
        or (token.key in WORK_WORDS and parts[-1].is_capitalized and not token.is_capitalized)
    )


def is_sentence_subject(tokens: Tokens, end: int) -> bool:
    """Return whether the name that ends at `end` is followed by its own verb."""
    key = get_key(tokens, end)
    return is_finite_verb(key) or (key == "to" and get_key(tokens, end + 1) in TASK_VERBS)


def find_unknown_name_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of the name of a matter that the workspace does not have."""
    start = skip_key(tokens, start, "the")
    first = get_token(tokens, start)
    is_prosecutor = first.key in ("r", "dpp") and get_key(tokens, start + 1) in PARTY_LINKS
    if not (is_prosecutor or may_be_unknown_party(tokens, start)):
        return None
    end = find_party_end(tokens, start) or start + 1
    link_key = get_key(tokens, end)
    has_opponent = link_key in VERSUS_WORDS or (link_key == "and" and (first.is_capitalized or is_prosecutor))
    if has_opponent and (opponent_end := find_party_end(tokens, skip_key(tokens, end + 1, "the"))):
        return skip_key(tokens, opponent_end, *CLEAR_MATTER_NOUNS)
    # "The pre action letter" names no action.
    if link_key in CLEAR_MATTER_NOUNS and first.key != "pre":
        return end + 1
    return end if first.is_capitalized and not get_token(tokens, start - 1).ends_sentence else None


def may_be_unknown_party(tokens: Tokens, index: int) -> bool:
    token, following_key = get_token(tokens, index), get_key(tokens, index + 1)
    if (
        CASED_TERMS.match_at(tokens, index)
        or is_possessive(token)
        or (token.is_contact and following_key not in VERSUS_WORDS)
    ):
        return False
    # An ordinary word is a party only in "Frost v Walsh" or "the Frost case".
    is_labelled = following_key in VERSUS_WORDS or following_key in MATTER_NOUNS
    return is_name_word(token) or (
        is_labelled and is_capitalized_noun(token) and token.key not in COMMON_WORDS
    )


def find_party_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of the name of a person, firm or company."""
    first = get_token(tokens, start)
    end = start
    while end - start < MAX_PARTY_WORD_COUNT + 2:
        token, following = get_token(tokens, end), get_token(tokens, end + 1)
        if (
            end > start
            and token.key in ("and", "&")
            and (following.key in ("co", "company", "partners", "sons", "associates") or token.key == "&")
        ):
            end += 2
        elif is_party_word(token, first, end - start):
            end += 1
        else:
            break
    return min(end, len(tokens)) if end > start else None


def is_party_word(token: Token, first: Token, position: int) -> bool:
    if token.kind is TokenKind.PERSON:
        return position == 0
    if token.kind is not TokenKind.WORD or token.key in FUNCTION_WORDS or token.key == "dear":
        return False
    if token.is_capitalized or token.key in ORGANIZATION_WORDS - {
        "client",
        "matter",
        "application",
        "first",
        "new",
        "high",
        "circuit",
    }:
        return True
    return not first.is_capitalized and position < MAX_PARTY_WORD_COUNT and is_name_word(token)
