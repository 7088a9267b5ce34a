"""Finds the words around a figure that describe the work."""

from dataclasses import replace

from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    BILLABLE_WORDS,
    find_noun_phrases,
    has_billable_word,
    has_description,
    is_phrase_word,
    list_narration,
    split_clauses,
    trim_end,
)
from backsheet.pipeline.stages.interpretation.instruction.matter_names import find_known_name_end
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    FUNCTION_WORDS,
    PREPOSITIONS,
    is_common_word,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.rendering import capitalize_first, render_tokens
from backsheet.pipeline.stages.tokens import TokenKind, Tokens, get_key, get_token, has_key

PREAMBLE_ENDINGS = load_phrases("fees.preamble_endings")
PROCEEDING_WORDS = load_words("fees.hearing_words", "fees.proceeding_words")
PHRASE_LINKS = load_words("fees.phrase_links")


def render_description(phrases: list[Tokens]) -> str:
    return capitalize_first(", ".join(dict.fromkeys(map(render_tokens, phrases))))


def select_description(before: Tokens, after: Tokens, context: Tokens) -> list[Tokens]:
    """Return the phrases that name a figure's work. `context` is the sentence before the figure's own."""
    after = remove_matter_phrase(after)
    earlier = select_phrases(remove_matter_phrase(remove_matter_name(before[find_preamble_end(before) :])))
    later = select_phrases(after, default_index=0)
    # "Refresher €900 for day two" is one phrase.
    continuation = trim_end(next(split_clauses(after))) if has_key(after[:1], PREPOSITIONS - {"plus"}) else []
    if earlier and has_description(continuation) and not any(list_narration(continuation)):
        phrases = [*earlier[:-1], [*earlier[-1], *continuation]]
    elif any(map(has_billable_word, later)) and not any(map(has_billable_word, earlier)):
        phrases = later
    else:
        phrases = earlier or later
    context_phrase = extract_work_phrase(context[find_preamble_end(context) :])
    if render_description(phrases) == "Brief fee" and (proceeding := trim_to_proceeding(context_phrase)):
        return [*phrases, proceeding]
    return phrases or ([context_phrase] if context_phrase else select_phrases(context))


def trim_to_proceeding(phrase: Tokens) -> Tokens:
    """Return "judicial review" from "judicial review done", and nothing from "order in the end"."""
    end = max((index + 1 for index, token in enumerate(phrase) if token.key in PROCEEDING_WORDS), default=0)
    words = list(phrase[:end])
    # The capital of "Trial done" only starts its sentence, unlike that of "Crown Court trial".
    if (
        words
        and words[0].text[1:].islower()
        and not any(token.is_capitalized for token in words[1:])
        and is_common_word(words[0].key.partition("-")[0])
    ):
        words[0] = replace(words[0], text=words[0].text.lower())
    return words


def select_phrases(tokens: Tokens, default_index: int = -1) -> list[Tokens]:
    """Return the phrases from the first that names work, or from `default_index` if none does."""
    phrases = [phrase for phrase in find_noun_phrases(tokens) if phrase.is_plain or phrase.is_billable]
    start = next((index for index, phrase in enumerate(phrases) if phrase.is_billable), default_index)
    # "Judicial separation, brief fee" needs the phrases before to say what the fee is for.
    if start > 0 and phrases[start].tokens[0].key == "brief":
        start = 0
    first, rest = phrases[start:][:1], phrases[start:][1:]
    kept = [phrase for phrase in rest if phrase.is_billable or not phrase.is_in_comment]
    return [phrase.tokens for phrase in (*first, *kept)]


def find_preamble_end(tokens: Tokens) -> int:
    """Match the start of "send in my fees for the notice of appeal", if the rest still names work."""
    ends = [match.end for match in PREAMBLE_ENDINGS.find_all(tokens)]
    return next((end for end in reversed(ends) if has_billable_word(tokens[end:])), 0)


def remove_matter_name(tokens: Tokens) -> Tokens:
    """Drop everything up to a name in the matter that comes before the first word for the work."""
    work_index = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), 0)
    name_ends = [
        index + 1
        for index, token in enumerate(tokens[:work_index])
        if (token.is_party or token.is_contact or (token.kind is TokenKind.PERSON and index == 0))
        and token.is_capitalized
        and not is_possessive(token)
        and (index > 0 or not is_common_word(token.key))
    ]
    return tokens[max(name_ends, default=0) :]


def remove_matter_phrase(tokens: Tokens) -> Tokens:
    """Drop "in Kinsella", because the fee note's heading names the matter."""
    for index, token in enumerate(tokens):
        end = find_known_name_end(tokens, index + 1) if token.key in ("in", "on", "re") else None
        if end and (get_token(tokens, end).is_boundary or tokens[end].key in FUNCTION_WORDS):
            return [*tokens[:index], *tokens[end:]]
    return tokens


def extract_work_phrase(tokens: Tokens) -> Tokens:
    """Return "High Court bail application" from "Just out of the High Court bail application for him"."""
    start = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), None)
    if start is None:
        return []
    end = index = start + 1
    while is_phrase_word(get_token(tokens, start - 1)) and not is_finite_verb(tokens[start - 1].key):
        start -= 1
    while is_phrase_word(get_token(tokens, index)) or get_key(tokens, index) in PHRASE_LINKS:
        index += 1
        end = index if is_phrase_word(tokens[index - 1]) else end
    return tokens[start:end]
