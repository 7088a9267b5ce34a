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
from backsheet.pipeline.stages.normalization.persons import is_name_word
from backsheet.pipeline.stages.normalization.terms import CASED_TERMS
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, skip_key

PARTY_LINKS = VERSUS_WORDS | {"and", "&", "/", "of", "for", "("}
MAX_NAME_TOKEN_COUNT = 16
MAX_PARTY_WORD_COUNT = 4


def find_known_name_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of a name such as "Gallagher and Derrymoyle Haulage" or "the scaffolding case"."""
    index = end = skip_key(tokens, skip_key(tokens, start, "the"), "an")
    parts: list[Token] = []
    while index < min(len(tokens), start + MAX_NAME_TOKEN_COUNT):
        token = tokens[index]
        if parts and index == end and is_matter_noun(tokens, index, has_article=tokens[start].key == "the"):
            return (
                index + 1
                if not get_token(tokens, index + 1).is_party
                else find_known_name_end(tokens, index + 1) or index + 1
            )
        if continues_known_name(tokens, index, parts, is_linked=index > end):
            parts.append(token)
            index = end = index + 1
        elif parts and (
            token.key in PARTY_LINKS
            or (token.key == "the" and index > end)
            or (token.key == "a" and get_key(tokens, index + 1) in ("child", "minor"))
        ):
            index += 1
        else:
            break
    if not any(part.is_capitalized or not part.key.isalpha() for part in parts):
        return None
    if get_key(tokens, end) in VERSUS_WORDS:
        return find_party_end(tokens, skip_key(tokens, end + 1, "the")) or end
    return skip_key(tokens, end, ")")


def is_matter_noun(tokens: Tokens, index: int, *, has_article: bool) -> bool:
    """Tell "the Soares case" from "Soares case management hearing" and "Soares file the reply"."""
    key, following = tokens[index].key, get_token(tokens, index + 1)
    if key not in MATTER_NOUNS or following.key in ("management", "progression", "summary", "form"):
        return False
    is_closed = (
        following.is_boundary or following.key in ("dear", "please") or is_possessive(tokens[index - 1])
    )
    return is_closed or key in ("case", "matter", "estate") or (has_article and key != "appeal")


def continues_known_name(tokens: Tokens, index: int, parts: list[Token], *, is_linked: bool) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    if not token.is_party or (
        is_possessive(token)
        and not (following.is_party or following.key in MATTER_NOUNS or following.is_boundary)
    ):
        return False
    if not parts or is_linked or token.key in ORGANIZATION_WORDS:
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
    is_prosecutor = first.key in ("r", "dpp") and get_key(tokens, start + 1) in VERSUS_WORDS | {"and"}
    is_name = is_name_word(first) or (
        first.text.istitle()
        and first.key not in COMMON_WORDS
        and first.kind is TokenKind.WORD
        and get_key(tokens, start + 1) in VERSUS_WORDS | MATTER_NOUNS
    )
    if (
        not (is_name or is_prosecutor)
        or CASED_TERMS.match_at(tokens, start + is_prosecutor)
        or is_possessive(first)
        or (first.is_contact and get_key(tokens, start + 1) not in VERSUS_WORDS)
    ):
        return None
    end = find_party_end(tokens, start) or start + 1
    link_key = get_key(tokens, end)
    if link_key in VERSUS_WORDS or (link_key == "and" and (first.is_capitalized or is_prosecutor)):
        opponent_end = find_party_end(tokens, skip_key(tokens, end + 1, "the"))
        if opponent_end:
            return skip_key(tokens, opponent_end, *MATTER_NOUNS - {"one"})
    if link_key in MATTER_NOUNS - {"one", "thing", "claim", "appeal"}:
        return end + 1
    return end if first.is_capitalized and not get_token(tokens, start - 1).ends_sentence else None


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
