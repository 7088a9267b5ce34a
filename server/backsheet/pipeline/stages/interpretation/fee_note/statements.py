"""Finds each rate, VAT treatment and waiver, and the lines that its words point to."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache
from itertools import takewhile

from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry, FeeNoteState
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import (
    Modifier,
    ModifierKind,
    find_modifiers,
    parse_modifier,
)
from backsheet.pipeline.stages.interpretation.fee_note.noun_phrases import (
    NON_DESCRIPTIVE_WORDS,
    has_description,
)
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import AUXILIARY_VERBS
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.tokens import (
    CHARGE_KINDS,
    Token,
    TokenKind,
    Tokens,
    create_key,
    get_key,
    has_kind,
    skip_key,
)

SCOPES = load_phrases("fee_modifiers.scopes")
CLAUSE_LINKS = load_words("fees.clause_links")
INFLECTION_PATTERN = re.compile(r"(ings?|ed|s)$")
WORD_PATTERN = re.compile(r"\w+")
STEM_LENGTH = 6
MAX_CLAUSE_TOKEN_COUNT = 9
# A statement can point this many lines back or ahead, so that a long fee note takes linear time.
MAX_ENTRY_DISTANCE = 40


class Position(Enum):
    # Before the first description: "At €300 an hour: reading, …".
    OPENING = auto()
    # Among the words of one line.
    INLINE = auto()
    # In a sentence of its own, after a line.
    REMARK = auto()


@dataclass(frozen=True)
class Statement:
    tokens: Tokens
    modifier: Modifier
    position: Position
    # The nearby entries up to and including the one that it is said with, and those after that.
    earlier_entries: list[FeeEntry]
    later_entries: list[FeeEntry]

    @property
    def nearby_entries(self) -> list[FeeEntry]:
        return self.earlier_entries + self.later_entries

    @property
    def words(self) -> Tokens:
        return self.tokens[self.modifier.start : self.modifier.end]

    @property
    def precedes_figure(self) -> bool:
        return has_kind(self.tokens[self.modifier.end :], *CHARGE_KINDS)

    @property
    def preceding_words(self) -> Tokens:
        """The words back to the figure, or to the start of the sentence."""
        preceding = reversed(self.tokens[: self.modifier.start])
        return list(takewhile(lambda token: token.kind not in CHARGE_KINDS, preceding))[::-1]

    @property
    def preceding_clause(self) -> Tokens:
        return take_clause(self.tokens[: self.modifier.start][::-1])[::-1]

    @property
    def following_clause(self) -> Tokens:
        clause = take_clause(self.tokens[skip_key(self.tokens, self.modifier.end, ",") :])
        return list(takewhile(lambda token: token.key not in AUXILIARY_VERBS, clause))


@dataclass(frozen=True)
class Targets:
    entries: list[FeeEntry]
    # Whether the statement is for every line that has none of its own.
    is_general: bool = False


GENERAL_TARGETS = Targets([], is_general=True)


def find_statements(state: FeeNoteState, kind: ModifierKind) -> Iterator[Statement]:
    passages = [(sentence, Position.OPENING, 0) for sentence in state.introduction]
    for count, entry in enumerate(state.entries, 1):
        passages.append((entry.item.tokens, Position.INLINE, count))
        passages += [(remark, Position.REMARK, count) for remark in entry.item.remarks]
    for tokens, position, count in passages:
        for modifier in find_modifiers(tokens, kind):
            is_opening = (
                position is Position.INLINE and count == 1 and precedes_item(tokens[: modifier.start])
            )
            split_index = 0 if is_opening else count
            yield Statement(
                tokens,
                modifier,
                Position.OPENING if is_opening else position,
                state.entries[max(0, split_index - MAX_ENTRY_DISTANCE) : split_index],
                state.entries[split_index : split_index + MAX_ENTRY_DISTANCE],
            )


def precedes_item(preceding: Tokens) -> bool:
    return not (has_description(preceding) or has_kind(preceding, *CHARGE_KINDS))


def take_clause(tokens: Tokens) -> Tokens:
    return list(takewhile(continues_clause, tokens[:MAX_CLAUSE_TOKEN_COUNT]))


def continues_clause(token: Token) -> bool:
    return token.key == "@" or not (
        token.is_boundary or token.kind in {*CHARGE_KINDS, TokenKind.RATE} or token.key in CLAUSE_LINKS
    )


def find_targets(statement: Statement, state: FeeNoteState) -> Targets | None:
    """Return the lines that the words around `statement` point to, and mark those words as used."""
    following = statement.following_clause
    has_object = (
        get_key(following, 0) in ("on", "for", "to")
        or statement.words[-1].key == "off"
        or statement.modifier.kind is ModifierKind.WAIVER
    )
    subject = [token for token in statement.preceding_clause if token.start not in state.description_offsets]
    # The negator of "neither attracts VAT" is its subject too.
    negator = statement.words[:1] if statement.modifier.kind is ModifierKind.VAT else []
    clauses = [following if has_object else [], get_trailing_scope(statement), [*subject, *negator]]
    return next(filter(None, (resolve_clause(clause, statement, state) for clause in clauses)), None)


def get_trailing_scope(statement: Statement) -> Tokens:
    """Return the end of "no VAT, both", but not the subject of the next statement: "…, the rest at 300"."""
    tokens = statement.tokens
    scope = SCOPES.match_at(tokens, skip_key(tokens, statement.modifier.end, ","))
    if scope is None or scope.value == "current":
        return []
    is_subject = get_key(tokens, scope.end) in AUXILIARY_VERBS | {"at", "@"} or parse_modifier(
        tokens, scope.end
    )
    return [] if is_subject else tokens[scope.start : scope.end]


def resolve_clause(clause: Tokens, statement: Statement, state: FeeNoteState) -> Targets | None:
    # "All in" and "in all" are about one figure.
    scopes = [
        match
        for match in SCOPES.find_all(clause)
        if "in" not in (get_key(clause, match.start - 1), get_key(clause, match.end))
    ]
    for match in scopes:
        state.mark_used(clause[match.start : match.end])
    scope = next((match for match in scopes if match.value != "current"), scopes[0] if scopes else None)
    # An unpunctuated description may follow "on any of this", but "on all the travel" names lines.
    name = clause[: scope.start] if scope and scope.end - scope.start > 1 else clause
    if named_entries := find_named_entries(name, statement.nearby_entries):
        state.mark_used(list_naming_tokens(name, named_entries))
        is_own_name = statement.position is Position.INLINE and statement.earlier_entries[-1] in named_entries
        is_list = any(token.key in ("and", "or") for token in name)
        return Targets(statement.earlier_entries[-1:] if is_own_name and not is_list else named_entries)
    return resolve_scope(scope.value, clause[scope.start : scope.end], statement) if scope else None


def resolve_scope(scope: str, words: Tokens, statement: Statement) -> Targets:
    """`scope` is a key of the `scopes` table in fee_modifiers.toml, and `words` matched it."""
    is_rate = statement.modifier.kind is ModifierKind.RATE
    entries = [entry for entry in statement.earlier_entries if entry.is_hourly or not is_rate]
    # In "my rate on this one is €300", this one is the case.
    is_about_case = is_rate and words[0].key == "this" and statement.position is Position.REMARK
    if scope == "all" or is_about_case or not entries:
        return GENERAL_TARGETS
    count = next((int(token.number) for token in words if token.kind is TokenKind.NUMBER), 0)
    if scope == "first":
        return Targets(entries[: count or 1])
    if scope == "second":
        return Targets(entries[1:2])
    if scope == "last":
        return Targets(entries[-(count or 2) :])
    if scope == "recent":
        return Targets(list(takewhile(lambda entry: not entry.is_work, reversed(entries))) or entries)
    return Targets(entries[-1:])


def find_named_entries(tokens: Tokens, entries: list[FeeEntry]) -> list[FeeEntry]:
    """Return the entries whose descriptions share the most words with `tokens`."""
    stems = collect_stems(render_tokens(tokens))
    shared_stems = [stems & collect_stems(entry.description) for entry in entries]
    return [
        entry
        for entry, shared in zip(entries, shared_stems, strict=True)
        if shared and not any(shared < other for other in shared_stems)
    ]


def list_naming_tokens(tokens: Tokens, entries: list[FeeEntry]) -> Tokens:
    stems = collect_stems(" ".join(entry.description for entry in entries))
    return [token for token in tokens if collect_stems(token.text) & stems]


@lru_cache(maxsize=1024)
def collect_stems(text: str) -> frozenset[str]:
    """Return the stems of the content words, so that "consult" matches "consultations"."""
    return frozenset(
        INFLECTION_PATTERN.sub("", word)[:STEM_LENGTH]
        for word in WORD_PATTERN.findall(create_key(text))
        if word not in NON_DESCRIPTIVE_WORDS
    )
