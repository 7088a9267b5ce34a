"""Decides which lines each remark about VAT applies to."""

from collections.abc import Iterator

from backsheet.pipeline.stages.interpretation.fee_note.descriptions import NON_DESCRIPTIVE_WORDS
from backsheet.pipeline.stages.interpretation.fee_note.entries import FeeEntry
from backsheet.pipeline.stages.interpretation.fee_note.figures import ALL_LINES
from backsheet.pipeline.stages.interpretation.fee_note.modifiers import OUTLAY_WORDS, VAT_PHRASES
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import EXPENSE_WORDS, WORK_WORDS
from backsheet.pipeline.stages.tokens import Tokens, create_key, get_key, has_key, list_keys

VAT_REASONS = load_phrases("fees.vat_reasons")
GENERAL_SCOPES = load_phrases("fees.all_lines", "fees.vat_reasons")
OUTLAY_HEADINGS = load_phrases("fees.outlay_headings")
PROBABLE_OUTLAY = load_phrases("fees.probable_outlay")
# How many lines before and after a remark its words are looked for in.
MAX_NAMED_ENTRY_COUNT = 40
MAX_TARGET_TOKEN_COUNT = 7


def assign_vat_treatments(introduction: list[Tokens], entries: list[FeeEntry]) -> None:
    for sentence in introduction:
        for statement in VAT_PHRASES.find_all(sentence):
            named_entries = find_named_entries(get_target(sentence, statement), entries)
            set_treatment(named_entries or entries, statement.value)
    for entry in entries:
        apply_own_statements(entry, entries)
        for remark in entry.item.remarks:
            apply_remarked_statements(remark, entry, entries)
    extend_outlay_heading(entries)
    for entry in entries:
        if not entry.vat_treatment and PROBABLE_OUTLAY.find_first(entry.item.tokens):
            entry.warnings.append("VAT was added to this line. Turn it off if this is outlay.")


def apply_own_statements(entry: FeeEntry, entries: list[FeeEntry]) -> None:
    tokens = entry.item.tokens
    for statement in find_statements(tokens):
        target = get_target(tokens, statement)
        named_entries = find_named_entries(target, entries)
        if get_key(target, 0) in ("that", "it", "this"):
            entry.vat_treatment = statement.value
        elif is_about_several_lines(entry, statement):
            apply_general_statement(statement, entry, entries, set(list_keys(tokens)))
        elif statement.value == "inclusive" or entry in named_entries:
            entry.vat_treatment = statement.value
        else:
            apply_statement(statement, named_entries, entry, entries)


def is_about_several_lines(entry: FeeEntry, statement: PhraseMatch) -> bool:
    """Match "all plus VAT" and "no VAT on either", but not "all in plus VAT"."""
    tokens = entry.item.tokens
    start = max(len(entry.item.before) + 1, statement.start - 3)
    scope = ALL_LINES.find_first([*tokens[start : statement.start], *get_target(tokens, statement)])
    return bool(
        VAT_REASONS.find_first(tokens[statement.end :])
        or (scope and get_key(tokens, statement.start - 1) != "in")
    )


def apply_remarked_statements(remark: Tokens, previous: FeeEntry, entries: list[FeeEntry]) -> None:
    # A bare "Outlays." is the heading of the lines after it.
    if OUTLAY_HEADINGS.match_at(remark, 0):
        return
    for statement in find_statements(remark):
        named_entries = find_named_entries(get_target(remark, statement), entries) or find_named_entries(
            remark[: statement.start], entries
        )
        if not named_entries and GENERAL_SCOPES.find_first(remark):
            apply_general_statement(statement, previous, entries, set(list_keys(remark)))
        else:
            apply_statement(statement, named_entries, previous, entries)


def extend_outlay_heading(entries: list[FeeEntry]) -> None:
    """In "Outlay: stamp duty €60, courier €20", the courier is outlay too."""
    is_under_heading = False
    for entry in entries:
        has_heading = any(
            token.key in OUTLAY_WORDS for token in (*entry.item.context[-2:], *entry.item.before[:4])
        )
        is_under_heading = not is_work(entry) and (
            is_under_heading or (has_heading and len(entry.item.context) <= 4)
        )
        if is_under_heading and not entry.vat_treatment:
            entry.vat_treatment = "exempt"


def find_statements(tokens: Tokens) -> Iterator[PhraseMatch]:
    """Outlay comes first, so that an explicit "plus VAT" overrides it."""
    yield from (
        PhraseMatch(index, index + 1, "exempt")
        for index, token in enumerate(tokens)
        if token.key in OUTLAY_WORDS
    )
    yield from VAT_PHRASES.find_all(tokens)


def get_target(tokens: Tokens, statement: PhraseMatch) -> Tokens:
    """Return "the parking" from "no VAT on the parking"."""
    if get_key(tokens, statement.end) not in ("on", "for", "to", "at"):
        return []
    target = tokens[statement.end + 1 : statement.end + 1 + MAX_TARGET_TOKEN_COUNT]
    return target[
        : next(
            (
                index
                for index, token in enumerate(target)
                if token.is_boundary or token.key in ("but", "as", "because")
            ),
            len(target),
        )
    ]


def find_named_entries(tokens: Tokens, entries: list[FeeEntry]) -> list[FeeEntry]:
    """Return the entries whose descriptions share the most words with `tokens`."""
    keys = {
        token.key.removesuffix("s")
        for token in tokens
        if not token.is_boundary and token.key not in NON_DESCRIPTIVE_WORDS
    }
    if not keys or len(entries) > MAX_NAMED_ENTRY_COUNT:
        return []
    shared_words = [
        keys & {word.strip(",").removesuffix("s") for word in create_key(entry.description).split()}
        for entry in entries
    ]
    return [
        entry
        for entry, words in zip(entries, shared_words, strict=True)
        if words and not any(words < other for other in shared_words)
    ]


def apply_statement(
    statement: PhraseMatch, named_entries: list[FeeEntry], current: FeeEntry, entries: list[FeeEntry]
) -> None:
    set_treatment(named_entries or [current], statement.value)
    may_cover_all = current is entries[-1] and is_work(current) and not entries[0].vat_treatment
    if may_cover_all and not named_entries and statement.value != "standard":
        current.warnings.append("What you said about VAT was applied to this line only. Check the others.")


def apply_general_statement(
    statement: PhraseMatch, current: FeeEntry, entries: list[FeeEntry], keys: set[str]
) -> None:
    recent_entries = entries[: entries.index(current) + 1][-MAX_NAMED_ENTRY_COUNT:]
    if keys & {"both", "either", "neither", "two"}:
        set_treatment(recent_entries[-2:], statement.value)
    elif keys & {"those", "these", "them"} and is_expense(current):
        set_treatment(list(filter(is_expense, recent_entries)), statement.value)
    else:
        set_treatment([entry for entry in entries if not entry.vat_treatment], statement.value)
    if keys & {"except", "apart", "other", "bar", "save", "none", "neither"}:
        current.warnings.append("Check which lines carry VAT.")


def set_treatment(entries: list[FeeEntry], treatment: str) -> None:
    for entry in entries:
        entry.vat_treatment = treatment


def is_expense(entry: FeeEntry) -> bool:
    tokens = entry.item.tokens
    return not entry.is_hourly and (
        has_key(tokens, EXPENSE_WORDS) or bool(PROBABLE_OUTLAY.find_first(tokens))
    )


def is_work(entry: FeeEntry) -> bool:
    return entry.is_hourly or (not is_expense(entry) and has_key(entry.item.tokens, WORK_WORDS))
