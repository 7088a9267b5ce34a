"""Self-corrections: "two hours, sorry, three" and "scratch that"."""

from dataclasses import dataclass, replace

from backsheet.documents.content import FlagCode
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    DETERMINERS,
    FUNCTION_WORDS,
    MATTER_NOUNS,
    SUBJECT_PRONOUNS,
    TASK_VERBS,
    has_finite_verb,
    is_finite_verb,
)
from backsheet.pipeline.stages.normalization.repairs import VALUE_KINDS, find_restart, repair_value
from backsheet.pipeline.stages.rendering import render_tokens
from backsheet.pipeline.stages.sentences import find_sentence_end, find_sentence_start
from backsheet.pipeline.stages.tokens import (
    Token,
    TokenKind,
    Tokens,
    Uncertainty,
    get_key,
    get_token,
    has_key,
    skip_key,
)

CUES = load_phrases("commands.corrections")
LEAD_INS = load_phrases("commands.correction_context.lead_ins")
APOLOGY_AFTER = load_words("commands.correction_context.apology_after")
APOLOGY_BEFORE = load_words("commands.correction_context.apology_before")
RETRACTION_OBJECTS = load_words("commands.correction_context.literal_objects")
RETRACTION_REMARKS = load_phrases("commands.correction_context.retraction_remarks")
RESTATEMENT_CUES = load_phrases("commands.correction_context.restatement_cues")
CLAUSE_LINKS = ("and", ",", ";", "plus")
VERB_INTRODUCERS = AUXILIARY_VERBS | SUBJECT_PRONOUNS - {"it"} | {"to", "please", "not"}
PAUSE_KEYS = frozenset(",.-:;!")
# How far back restated words may start, in tokens.
NEAR_DISTANCE = 4
FAR_DISTANCE = 14
# A longer run with no punctuation is more than the speaker meant to retract.
MAX_RETRACTED_TOKEN_COUNT = 30


@dataclass(frozen=True)
class Cue:
    """One or more correction phrases in a row, such as "no, sorry, make that"."""

    start: int
    # The index of the first restated token.
    end: int
    is_retraction: bool
    is_strong: bool
    # Whether the engine or the typist put punctuation on both sides.
    is_set_apart: bool


def apply_corrections(tokens: Tokens) -> list[Token]:
    output: list[Token] = []
    index = 0
    while index < len(tokens):
        cue = read_cue(tokens, index) if output else None
        resume_index = apply_correction(output, tokens, cue) if cue else None
        if resume_index is None:
            output.append(tokens[index])
        index = resume_index or index + 1
    return output


def read_cue(tokens: Tokens, start: int) -> Cue | None:
    values: list[str] = []
    end = phrase_end = start
    while len(values) < NEAR_DISTANCE and (match := CUES.match_at(tokens, end)):
        if values and tokens[end].key == "no" and get_key(tokens, match.end) == "vat":
            break
        values.append(match.value)
        end = phrase_end = match.end
        while get_key(tokens, end) in PAUSE_KEYS:
            end += 1
    if not values or is_literal_cue(tokens, start, phrase_end, values):
        return None
    if end > phrase_end and "retraction" not in values:
        end = skip_explanation(tokens, end)
    return Cue(
        start,
        end,
        is_retraction="retraction" in values,
        is_strong=len(values) > 1 or values[0] != "weak",
        is_set_apart=tokens[start - 1].is_boundary and end > phrase_end,
    )


def skip_explanation(tokens: Tokens, start: int) -> int:
    """Skip to the figure in "no, it ran over, call it two and a half"."""
    for index in range(start, min(len(tokens), start + FAR_DISTANCE)):
        if tokens[index].ends_sentence:
            break
        if tokens[index].kind in VALUE_KINDS:
            return (
                index
                if get_key(tokens, index - 2) in ("make", "call") or tokens[index - 1].key == "say"
                else start
            )
    return start


def is_literal_cue(tokens: Tokens, start: int, end: int, values: list[str]) -> bool:
    previous_key, following_key = get_key(tokens, start - 1), get_key(tokens, end)
    if values == ["retraction"]:
        is_idiom = has_key(tokens[start:end], {"scratch"})
        return not is_idiom and (previous_key in VERB_INTRODUCERS or following_key in RETRACTION_OBJECTS)
    if tokens[start].key == "correction":
        return (
            previous_key in DETERMINERS
            or previous_key in ("for", "of", "to", "one", "small")
            or following_key in ("of", "to")
        )
    follows_greeting = tokens[start - 1].kind is TokenKind.PERSON and get_key(
        tokens, skip_key(tokens, end, ",")
    ) in APOLOGY_BEFORE - {"its"}
    return (
        tokens[start].key == "sorry"
        and len(values) == 1
        and (previous_key in APOLOGY_AFTER or follows_greeting)
    )


def apply_correction(output: list[Token], tokens: Tokens, cue: Cue) -> int | None:
    """Remove the corrected words from `output`. Return where to resume, or None if `cue` is literal."""
    word_count = len(output)
    while word_count and output[word_count - 1].key in PAUSE_KEYS:
        word_count -= 1
    offset = max(find_sentence_start(output, word_count), word_count - MAX_RETRACTED_TOKEN_COUNT)
    before = output[offset:word_count]
    if not before:
        return None
    if (
        cue.is_retraction
        and offset > 1
        and is_comment_on_wording(before)
        and not tokens[cue.start - 1].ends_sentence
    ):
        del output[find_sentence_start(output, offset - 1) :]
        return skip_retraction_remark(tokens, cue.end)
    is_certain = cue.is_strong or (
        cue.is_set_apart
        and tokens[cue.start].key in ("sorry", "no")
        and not tokens[cue.start - 1].ends_sentence
    )
    reaches_far = is_certain or tokens[cue.start].key in ("sorry", "make", "change", "i")
    restated_start = LEAD_INS.skip_forward(tokens, cue.end)
    after = tokens[restated_start : restated_start + FAR_DISTANCE]
    # "No, Wednesday is no good either" is a sentence of its own.
    if (
        not cue.is_strong
        and tokens[cue.start - 1].ends_sentence
        and is_finite_verb(get_key(after, 1))
        and restated_start == cue.end
    ):
        return None
    is_restated_in_full = (
        cue.is_retraction
        and find_restart(before, after, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3) is not None
    )
    if not is_restated_in_full and (
        repair := repair_value(
            before, after, FAR_DISTANCE if reaches_far else 1, is_certain=is_certain and not cue.is_retraction
        )
    ):
        output[offset:] = repair.tokens
        return restated_start + repair.consumed_count
    if cue.is_retraction:
        return retract_sentence(output, offset, before, tokens, cue)
    if is_certain:
        return restate_words(output, offset, before, tokens, cue)
    if (
        is_probable_correction(tokens, cue)
        and (restart := find_restart(before, tokens[cue.end : cue.end + 3], NEAR_DISTANCE)) is not None
    ):
        return remove_restated_words(output, offset + restart, tokens, cue.end)
    return None


def is_comment_on_wording(tokens: Tokens) -> bool:
    """Return whether `tokens` is the first half of "That's a bit bald, scratch that"."""
    return len(tokens) < 2 * NEAR_DISTANCE and (
        has_key(tokens[:3], {"thats"}) or bool(RETRACTION_REMARKS.find_first(tokens))
    )


def is_probable_correction(tokens: Tokens, cue: Cue) -> bool:
    """Return whether a lone "sorry" or "I mean" in unpunctuated speech may be a correction."""
    key = tokens[cue.start].key
    if tokens[cue.start - 1].ends_sentence:
        return (
            key == "sorry"
            and cue.is_set_apart
            and not has_finite_verb(tokens[cue.end : find_sentence_end(tokens, cue.end)])
        )
    return key in ("i", "make") or (key == "sorry" and get_key(tokens, cue.end) not in APOLOGY_BEFORE)


def retract_sentence(output: list[Token], offset: int, before: Tokens, tokens: Tokens, cue: Cue) -> int:
    resume_index = skip_retraction_remark(tokens, cue.end)
    after = tokens[resume_index : resume_index + 3]
    is_whole_sentence = tokens[cue.start - 1].ends_sentence
    restart = find_restart(
        before, after, MAX_RETRACTED_TOKEN_COUNT, min_overlap=3 if is_whole_sentence else 2
    )
    if restart is not None:
        del output[offset + restart :]
        return resume_index
    is_partial = has_key(tokens[cue.start : cue.end], ("bit", "part")) and has_key(before, {","})
    has_known_start = is_whole_sentence or (offset > 0 and output[offset - 1].ends_sentence)
    figure_indexes = [
        index
        for index, token in enumerate(before)
        if token.kind in (TokenKind.MONEY, TokenKind.DURATION) or token.number >= 50
    ]
    if len(figure_indexes) > 1 and figure_indexes[-1] >= len(before) - NEAR_DISTANCE:
        # In a list of fees, only the last one is retracted.
        separators = (
            index
            for index in range(figure_indexes[-2] + 1, figure_indexes[-1])
            if before[index].key in CLAUSE_LINKS
        )
        if (separator := next(separators, None)) or before[figure_indexes[-1]].kind is not TokenKind.RATE:
            return remove_with_flag(
                output, offset + (separator or figure_indexes[-2] + 1), tokens, resume_index
            )
    if has_known_start and not is_partial:
        del output[find_sentence_start(output, offset) :]
        return resume_index
    return remove_with_flag(output, offset + find_last_clause_start(before, after), tokens, resume_index)


def skip_retraction_remark(tokens: Tokens, index: int) -> int:
    """Skip the reason for a retraction ("that's too strong") and the "say" before the new words."""
    end = find_sentence_end(tokens, index)
    remark = RETRACTION_REMARKS.find_first(tokens[index : min(end, index + MAX_RETRACTED_TOKEN_COUNT)])
    if remark and (remark.start == 0 or not tokens[index - 1].ends_sentence):
        restatements = (
            position
            for position in range(index + remark.end, end)
            if RESTATEMENT_CUES.match_at(tokens, position)
        )
        index = next(restatements, end if end - index - remark.end <= NEAR_DISTANCE else index + remark.end)
        index = skip_key(tokens, index, *PAUSE_KEYS)
    return RESTATEMENT_CUES.skip_forward(tokens, index)


def find_last_clause_start(before: Tokens, after: Tokens) -> int:
    for index in reversed(range(len(before) - 1)):
        key = before[index].key
        is_imperative = (
            key in TASK_VERBS
            and (before[index + 1].key in DETERMINERS or before[index + 1].kind is TokenKind.PERSON)
            and get_key(before, index - 1) not in VERB_INTRODUCERS
        )
        if key in SUBJECT_PRONOUNS - {"it", "you"} or key in CLAUSE_LINKS or is_imperative:
            return index
        if (
            index < len(before) - 2
            and (before[index].is_party or key in MATTER_NOUNS)
            and get_token(before, index - 1).is_party
        ):
            return index + 1
    restart = find_restart(before, after, FAR_DISTANCE)
    return len(before) - 1 if restart is None else restart


def restate_words(output: list[Token], offset: int, before: Tokens, tokens: Tokens, cue: Cue) -> int | None:
    for start in dict.fromkeys((cue.end, LEAD_INS.skip_forward(tokens, cue.end))):
        if (restart := find_restart(before, tokens[start : start + 3], FAR_DISTANCE)) is not None:
            return remove_restated_words(output, offset + restart, tokens, start)
    restated = get_token(tokens, start)
    if restated.is_boundary or restated.key in FUNCTION_WORDS or before[-1].kind is not restated.kind:
        # Nothing is replaced, so the cue stays in the draft for the user to resolve.
        message = "This sounds like a correction, but it was not clear what to change."
        output.append(replace(tokens[cue.start], uncertainty=Uncertainty(FlagCode.UNCERTAIN_TEXT, message)))
        output.extend(tokens[cue.start + 1 : cue.end])
        return cue.end
    is_full_name = all(
        token.is_capitalized and token.kind is TokenKind.WORD
        for token in (*before[-2:], restated, get_token(tokens, start + 1))
    )
    return remove_with_flag(output, offset + max(0, len(before) - 1 - is_full_name), tokens, start)


def remove_restated_words(output: list[Token], start: int, tokens: Tokens, resume_index: int) -> int:
    """Remove `output[start:]`, with a flag if it holds a kind of value that the new words do not."""
    restated_kinds = {token.kind for token in tokens[resume_index : resume_index + FAR_DISTANCE]}
    if ({token.kind for token in output[start:]} & VALUE_KINDS) - restated_kinds:
        return remove_with_flag(output, start, tokens, resume_index)
    del output[start:]
    return resume_index


def remove_with_flag(output: list[Token], start: int, tokens: Tokens, resume_index: int) -> int:
    """Remove `output[start:]` where the extent of the correction is a guess."""
    removed_text = render_tokens(output[start:]).strip(" ,.")
    has_figure = any(
        token.kind in (TokenKind.MONEY, TokenKind.DURATION) or token.number >= 50 for token in output[start:]
    )
    uncertainty = Uncertainty(
        FlagCode.UNCERTAIN_AMOUNT if has_figure else FlagCode.UNCERTAIN_TEXT,
        f"“{removed_text}” was taken out as a correction. Check that the right words went.",
    )
    del output[start:]
    if resume_index < len(tokens):
        output.append(replace(tokens[resume_index], uncertainty=uncertainty))
    elif output:
        output[-1] = replace(output[-1], uncertainty=uncertainty)
    return resume_index + 1
