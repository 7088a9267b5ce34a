"""Spoken punctuation and layout."""

from dataclasses import replace
from decimal import Decimal

from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_entry, load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, SUBJECT_PRONOUNS
from backsheet.pipeline.stages.normalization.numbers import CARDINALS
from backsheet.pipeline.stages.normalization.rewriting import Rewrite
from backsheet.pipeline.stages.sentences import is_punctuated
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, create_key, get_key, get_token, has_key

MARKS = load_phrases("commands.marks")
OPENING_MARKS = load_phrases("commands.opening_marks")
JOINERS = load_phrases("commands.joiners")
LITERAL_AFTER = load_words("commands.literal_after")
LABEL_NOUNS = load_words("commands.label_nouns")
LITERAL_AFTER_BY_MARK = {
    mark: set(map(create_key, words.split()))
    for mark, words in load_entry("commands.literal_after_by_mark").items()
}
LITERAL_BEFORE_BY_MARK = {
    mark: set(words.split()) for mark, words in load_entry("commands.literal_before_by_mark").items()
}
STOP_CONTEXTS = load_phrases("commands.stop_contexts")
LITERAL_STOP_BEFORE = load_words("commands.literal_stop_before")
CLAUSE_FINAL_WORDS = load_words("commands.clause_final_words")
ENGINE_MARKS = frozenset(".,?!:;")
SENTENCE_OPENERS = ENGINE_MARKS | DETERMINERS | SUBJECT_PRONOUNS
# The names of these marks are ordinary nouns too.
AMBIGUOUS_MARKS = frozenset({":", "–", "<heading>", "<item>", "<subitem>"})
CAPITALS_STARTS = load_phrases("commands.capitals_starts")
CAPITALS_ENDS = load_phrases("commands.capitals_ends")
LITERAL_CAPITALS_AFTER = load_words("commands.literal_capitals_after")
LITERAL_CAPITALS_BEFORE = load_words("commands.literal_capitals_before")
MAX_CAPITALS_WORD_COUNT = 3
MAX_QUOTATION_TOKEN_COUNT = 80


def apply_commands(tokens: Tokens) -> list[Token]:
    """Replace each spoken command with its mark, which supersedes the engine's own punctuation."""
    output: list[Token] = []
    index = 0
    for match in find_commands(tokens):
        output.extend(tokens[index : match.start])
        mark = create_mark(tokens[match.start : match.end], match.value)
        superseded_keys = ENGINE_MARKS if mark.text in ENGINE_MARKS else {","}
        if match.start > index and output[-1].key in superseded_keys:
            output.pop()
        output.append(mark)
        following_key = get_key(tokens, match.end)
        is_superseded = (
            following_key == "," if mark.text in (")", "]", "”") else following_key in ENGINE_MARKS
        )
        index = match.end + is_superseded
    return [*output, *tokens[index:]]


def find_commands(tokens: Tokens) -> list[PhraseMatch]:
    commands = [match for match in MARKS.find_all(tokens) if not is_literal(tokens, match)]
    if all(match.value in AMBIGUOUS_MARKS for match in commands):
        commands = [match for match in commands if not is_inside_written_sentence(tokens, match)]
    stops = [] if has_key(tokens, {"."}) else find_bare_stops(tokens)
    if len(stops) > max(1, sum(match.value == "." for match in commands)):
        stop_ends = {match.end for match in stops}
        commands = [match for match in commands if match.end not in stop_ends] + stops
    spoken_stop_ends = {match.end for match in commands if match.value == "."}
    return sorted(commands + find_opening_commands(tokens, spoken_stop_ends))


def is_inside_written_sentence(tokens: Tokens, match: PhraseMatch) -> bool:
    """Match "tariff heading" or "inflamed colon" in punctuated text."""
    return not get_token(tokens, match.start - 1).is_boundary and is_punctuated(tokens, match.start)


def find_opening_commands(tokens: Tokens, spoken_stop_ends: set[int]) -> list[PhraseMatch]:
    """Find the "Paragraph" of "Paragraph. I advised her", but not of "Paragraph 4 is wrong"."""
    return [
        match
        for match in OPENING_MARKS.find_all(tokens)
        if (match.start in spoken_stop_ends or get_key(tokens, match.start - 1) == ".")
        and not MARKS.match_at(tokens, match.start)
        and (match.value == "." or get_key(tokens, match.end) in SENTENCE_OPENERS)
    ]


def find_bare_stops(tokens: Tokens) -> list[PhraseMatch]:
    return [
        PhraseMatch(index, index + 1, ".")
        for index, token in enumerate(tokens)
        if token.key == "stop"
        and not ((before := STOP_CONTEXTS.match_before(tokens, index)) and before.value == "literal")
        and get_key(tokens, index + 1) not in LITERAL_STOP_BEFORE
    ]


def is_literal(tokens: Tokens, match: PhraseMatch) -> bool:
    previous_key = get_key(tokens, match.start - 1)
    first_key = tokens[match.start].key
    if first_key in ("open", "close"):
        return False
    if previous_key in LITERAL_AFTER and not ends_with_label(tokens, match):
        return True
    # As in "we need new paragraph 5".
    is_reference = match.value == "<paragraph>" and get_key(tokens, match.end)[:1].isdigit()
    if is_reference and is_inside_written_sentence(tokens, match):
        return True
    if first_key in ("quote", "inverted") and not is_closed_quotation(tokens, match):
        return True
    return previous_key in LITERAL_AFTER_BY_MARK.get(match.value, ()) or get_key(
        tokens, match.end
    ) in LITERAL_BEFORE_BY_MARK.get(match.value, ())


def is_closed_quotation(tokens: Tokens, opener: PhraseMatch) -> bool:
    marks = MARKS.find_all(tokens[opener.end : opener.end + MAX_QUOTATION_TOKEN_COUNT])
    return next((mark.value for mark in marks if mark.value in ("“", "”")), None) == "”"


def ends_with_label(tokens: Tokens, match: PhraseMatch) -> bool:
    """Return whether the word before `match` ends a clause, as in "exhibit a" and "he said no"."""
    previous_key = get_key(tokens, match.start - 1)
    if previous_key == "a":
        return get_key(tokens, match.start - 2) in LABEL_NOUNS
    return previous_key in CLAUSE_FINAL_WORDS and match.value in (".", ",")


def create_mark(command: Tokens, value: str) -> Token:
    start, end = command[0].start, command[-1].end
    if value == "<subitem>":
        return Token("(a)", "\n", start, end, TokenKind.LIST_ITEM, number=Decimal(1))
    if value.startswith("<"):
        return Token("", "\n", start, end, TokenKind(value))
    return Token(value, "-" if value == "–" else value, start, end, TokenKind.PUNCTUATION)


def join_words(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "cross hyphen examine" and "and stroke or" as one word."""
    # Joining the last word of "twenty twenty six slash" would change the number.
    if tokens[index].key in CARDINALS and get_key(tokens, index - 1) in CARDINALS:
        return None
    text = tokens[index].text
    end = index + 1
    while (match := JOINERS.match_at(tokens, end)) and not get_token(tokens, match.end).is_boundary:
        is_code = text.isupper() or text[-1:].isdigit() or tokens[match.end].key == "or"
        if (
            tokens[index].is_boundary
            or is_literal(tokens, match)
            or (match.value == "/" and not is_code and tokens[match.end - 1].key != "slash")
        ):
            break
        text += match.value + tokens[match.end].text
        end = match.end + 1
    if end == index + 1:
        return None
    return Rewrite(end, [Token(text, create_key(text), tokens[index].start, tokens[end - 1].end)])


def apply_capitals(tokens: Tokens, index: int) -> Rewrite | None:
    """Rewrite "all caps very urgent end caps" as "VERY URGENT"."""
    command = CAPITALS_STARTS.match_at(tokens, index)
    if command is None or get_key(tokens, index - 1) in LITERAL_CAPITALS_AFTER:
        return None
    following = tokens[command.end : command.end + MAX_QUOTATION_TOKEN_COUNT]
    if get_token(following, 0).is_boundary or following[0].key in LITERAL_CAPITALS_BEFORE:
        return None
    counts = range(1, MAX_CAPITALS_WORD_COUNT + 1)
    word_count = next((count for count in counts if get_token(following, count).is_boundary), 1)
    closer = CAPITALS_ENDS.find_first(following) or PhraseMatch(word_count, word_count, "")
    words = [replace(token, text=token.text.upper()) for token in following[: closer.start]]
    return Rewrite(command.end + closer.end, words)
