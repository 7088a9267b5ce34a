"""Reduces the words around a figure to a description of the work."""

from backsheet.documents.formatting import join_non_empty
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS, parse_modifier
from backsheet.pipeline.stages.interpretation.instruction.matter_names import find_known_name_end
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    EXPENSE_WORDS,
    FINITE_VERBS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    SUBJECT_PRONOUNS,
    WORK_WORDS,
    is_finite_verb,
)
from backsheet.pipeline.stages.people import is_possessive
from backsheet.pipeline.stages.rendering import capitalize_first, render_tokens
from backsheet.pipeline.stages.tokens import Token, TokenKind, Tokens, get_key, get_token, has_key, list_keys

EDGE_WORDS = load_words("fees.edge_words")
KEPT_BEGINNINGS = load_phrases("fees.kept_beginnings")
KEPT_ENDINGS = load_phrases("fees.kept_endings")
GENERIC_DESCRIPTIONS = load_words("fees.generic_descriptions")
COMMENT_OPENERS = load_words("fees.comment_openers")
BILLABLE_WORDS = WORK_WORDS | EXPENSE_WORDS
NON_DESCRIPTIVE_WORDS = (
    EDGE_WORDS | FUNCTION_WORDS | GENERIC_DESCRIPTIONS | MATTER_NOUNS - WORK_WORDS | OUTLAY_WORDS
)
CLAUSE_SEPARATORS = frozenset(",;:-().?!")


def split_clauses(tokens: Tokens) -> list[Tokens]:
    """Return the trimmed clauses of `tokens` that could describe work."""
    clauses: list[list[Token]] = [[]]
    index = 0
    while index < len(tokens):
        token, modifier = tokens[index], parse_modifier(tokens, index)
        if modifier or token.key in CLAUSE_SEPARATORS or token.key in COMMENT_OPENERS:
            clauses.append([])
        if not modifier and token.key not in CLAUSE_SEPARATORS and not is_work_date(token):
            clauses[-1].append(token)
        elif is_work_date(token) and clauses[-1] and clauses[-1][-1].key in ("on", "for", "of"):
            clauses[-1].pop()
        index = modifier.end if modifier else index + 1
    return [trimmed for clause in clauses if is_descriptive(clause) and (trimmed := trim_edges(clause))]


def is_work_date(token: Token) -> bool:
    """A weekday stays in the description, because it tells one refresher from another."""
    return token.dates is not None and (token.dates.has_month or token.dates.past == token.dates.future)


def is_descriptive(clause: Tokens) -> bool:
    if has_billable_word(clause):
        return not all(token.key in NON_DESCRIPTIVE_WORDS for token in clause)
    content = [
        token
        for token in clause
        if not (token.is_boundary or token.is_party or token.key in NON_DESCRIPTIVE_WORDS)
    ]
    names_thing = (
        list_keys(clause[:2]) in (["thats", "the"], ["its", "the"], ["so", "the"]) and len(content) > 1
    )
    is_remark = (get_key(clause, 0) in COMMENT_OPENERS - {"i", "we"} and not names_thing) or any(
        token.key in FINITE_VERBS - EDGE_WORDS for token in clause
    )
    return any(token.kind is not TokenKind.PERSON for token in content) and not is_remark


def has_billable_word(tokens: Tokens) -> bool:
    return has_key(tokens, BILLABLE_WORDS)


def trim_edges(tokens: Tokens) -> Tokens:
    indexes = [
        index
        for index, token in enumerate(tokens)
        if (token.key not in EDGE_WORDS and not token.is_boundary) or KEPT_BEGINNINGS.match_at(tokens, index)
    ]
    if not indexes:
        return []
    ending = KEPT_ENDINGS.match_at(tokens, indexes[-1] + 1) or KEPT_ENDINGS.match_at(tokens, indexes[-1])
    return tokens[indexes[0] : ending.end if ending else indexes[-1] + 1]


def describe_work(before: Tokens, after: Tokens, context: Tokens) -> str:
    """`context` is the sentence before the figure's own, which may name the work."""
    clauses = join_clauses(remove_matter_phrase(remove_matter_name(before)), remove_matter_phrase(after))
    names_work = any(map(has_billable_word, clauses))
    if names_work:
        clauses = [
            extract_work_from_statement(clause) if is_statement(clause) else clause for clause in clauses
        ]
    texts = [render_tokens(clause) for clause in clauses]
    context_text = render_tokens(extract_work_phrase(context))
    if texts[:1] in (["brief fee"], ["Brief fee"]):
        texts.append(context_text)
    elif context_text and not names_work and sum(map(len, clauses)) <= 1:
        texts = [context_text, *(text for text in texts if text not in ("day", "lot"))]
    return capitalize_first(join_non_empty(", ", *dict.fromkeys(texts)))


def join_clauses(before: Tokens, after: Tokens) -> list[Tokens]:
    """Return the clauses on both sides of a figure. "Refresher €900 for day two" has one."""
    earlier = split_clauses(before)
    later = split_clauses(remove_comment(after) if has_billable_word(before) else after)
    if not (earlier and later and after[0].key in ("for", "with", "on", "in")):
        return [*earlier, *later]
    link = after[: after.index(later[0][0])][:2]
    return [*earlier[:-1], [*earlier[-1], *link, *later[0]], *later[1:]]


def remove_comment(after: Tokens) -> Tokens:
    """Drop the end of "€238, and that carries VAT, whatever the clerks say"."""
    start = next(
        (
            index + 1
            for index, token in enumerate(after)
            if token.key in COMMENT_OPENERS or token.key == "vat"
        ),
        len(after),
    )
    return after if has_billable_word(after[start:]) else after[:start]


def remove_matter_name(tokens: Tokens) -> Tokens:
    """Drop everything up to a party's name that comes before the first word for the work."""
    work_index = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), 0)
    name_ends = [
        index + 1
        for index, token in enumerate(tokens[:work_index])
        if token.is_party and token.is_capitalized and not is_possessive(token)
    ]
    return tokens[max(name_ends, default=0) :]


def remove_matter_phrase(tokens: Tokens) -> Tokens:
    """Drop "in Kinsella", because the fee note's heading names the matter."""
    for index, token in enumerate(tokens):
        end = find_known_name_end(tokens, index + 1) if token.key in ("in", "on", "re") else None
        if end and (get_token(tokens, end).is_boundary or tokens[end].key in FUNCTION_WORDS):
            return [*tokens[:index], *tokens[end:]]
    return tokens


def is_statement(clause: Tokens) -> bool:
    return any(is_subject_or_verb(clause, index) for index in range(len(clause)))


def is_subject_or_verb(tokens: Tokens, index: int) -> bool:
    key = tokens[index].key
    is_noun = key in BILLABLE_WORDS or get_key(tokens, index - 1) == "the"
    return key in SUBJECT_PRONOUNS or (key in FINITE_VERBS and not is_noun)


def extract_work_from_statement(clause: Tokens) -> Tokens:
    """Return the words from the start of the work to the next subject or verb."""
    phrase = extract_work_phrase(clause)
    work = clause[clause.index(phrase[0]) :] if phrase else []
    end = next((index for index in range(1, len(work)) if is_subject_or_verb(work, index)), len(work))
    return trim_edges(work[:end])


def extract_work_phrase(tokens: Tokens) -> Tokens:
    """Return "High Court bail application" from "Just out of the High Court bail application for him"."""
    start = next((index for index, token in enumerate(tokens) if token.key in BILLABLE_WORDS), None)
    if start is None:
        return []
    end = start + 1
    while is_phrase_word(get_token(tokens, start - 1)) and not is_finite_verb(tokens[start - 1].key):
        start -= 1
    index = end
    while index < len(tokens) and (
        is_phrase_word(tokens[index])
        or tokens[index].key in ("of", "for", "on", "in", "to", "with", "the", "a", "an")
    ):
        index += 1
        end = index if is_phrase_word(tokens[index - 1]) else end
    return tokens[start:end]


def is_phrase_word(token: Token) -> bool:
    is_name_of_party = token.is_party and token.is_capitalized and token.key not in BILLABLE_WORDS
    is_content = (
        token.key not in FUNCTION_WORDS and token.key not in EDGE_WORDS and token.key not in FINITE_VERBS
    )
    return (
        token.kind in (TokenKind.WORD, TokenKind.PROVISION, TokenKind.PERIOD)
        and is_content
        and not is_name_of_party
    )
