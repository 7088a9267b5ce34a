"""Words that are said to the typist and belong in no document."""

from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FUNCTION_WORDS, GIVEN_NAMES
from backsheet.pipeline.stages.normalization.persons import is_name_word
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_token, has_key, list_keys

ASIDES = load_phrases("instructions.asides")
TYPIST_WORDS = load_words("instructions.typist_words")
# A sentence with one of these is about the case.
PARTICIPANT_PRONOUNS = ("i", "he", "she", "we", "they", "him", "her", "us", "them")
ASIDE_OPENERS = load_phrases("instructions.aside_openers")
# After another word, these end an ordinary sentence: "he was right", "I think so".
ORDINARY_LAST_WORDS = (
    "right",
    "so",
    "now",
    "well",
    "grand",
    "okay",
    "ok",
    "alright",
    "anyway",
    "end",
    "things",
    "day",
    "morning",
    "afternoon",
    "evening",
    "do",
    "please",
    "etc",
    "cetera",
    "sorry",
)


def is_aside(tokens: Tokens) -> bool:
    words = [token for token in tokens if not token.is_boundary]
    return ASIDES.skip_forward(words, 0) == len(words)


def find_trailing_aside_start(tokens: Tokens) -> int:
    """Return where a closing remark such as "that's it, thanks" starts, or the length of `tokens`."""
    start = index = find_bracketed_request_start(tokens)
    while True:
        while index and tokens[index - 1].is_boundary:
            index -= 1
        aside = ASIDES.match_before(tokens, index)
        if aside is None:
            return start
        previous = get_token(tokens, aside.start - 1)
        is_linked = start < len(tokens) and start == index and tokens[index - 1].key in ("okay", "ok", "and")
        if (
            (tokens[index - 1].key in ORDINARY_LAST_WORDS or previous.key == "the")
            and not previous.ends_sentence
            and not is_linked
        ):
            return start
        start = index = aside.start


def find_bracketed_request_start(tokens: Tokens) -> int:
    """Return where a final "(print two copies please)" starts, or the length of `tokens`."""
    if list_keys(tokens[-2:]) not in (["please", ")"], ["please", "]"]):
        return len(tokens)
    start = next((index for index in reversed(range(len(tokens))) if tokens[index].key in ("(", "[")), 0)
    return start if start and tokens[start - 1].key == "\n" else len(tokens)


def is_typist_talk(tokens: Tokens, *, may_name_matter: bool) -> bool:
    """Match "Pop this on the Byrne file" and "That's the end of that one, Maureen"."""
    if has_key(tokens, PARTICIPANT_PRONOUNS):
        return False
    words = [
        token
        for token in tokens
        if not (token.is_boundary or token.key in FUNCTION_WORDS or token.kind is TokenKind.NUMBER)
    ]
    other_words = [token for token in words if not (may_name_matter and token.is_party)]
    return (has_key(other_words, TYPIST_WORDS) or has_key(other_words, GIVEN_NAMES)) and all(
        token.key in TYPIST_WORDS or is_typist_name(token) for token in other_words
    )


def is_typist_name(token: Token) -> bool:
    """A lone given name that is in no matter is probably the typist's."""
    return (
        token.text.istitle()
        and is_name_word(token)
        and " " not in token.text
        and not (token.is_contact or token.is_party)
    )
