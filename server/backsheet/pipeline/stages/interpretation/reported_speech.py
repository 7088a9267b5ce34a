"""Turns "ask her if she can attend" into the words that the recipient reads."""

from dataclasses import replace

from backsheet.documents.content import FlagCode, ReviewFlag
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.instruction.topics import REPORTED_SPEECH
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_entry, load_words
from backsheet.pipeline.stages.lexicon.word_classes import FINITE_VERBS, get_lemmas
from backsheet.pipeline.stages.tokens import (
    Token,
    Tokens,
    create_key,
    create_sentence_end,
    get_key,
    get_token,
    merge_tokens,
)

SECOND_PERSON_VERBS: dict[str, str] = load_entry("correspondence.second_person_verbs")
THIRD_PERSON_PRONOUNS = load_words("correspondence.third_person_pronouns")
DOUBTFUL_PRONOUN = "If “{quote}” means the person you are writing to, change it to “you” or “your”."
QUESTION_OPENER = "please let me know whether"
# What replaces the first word of the message after "Ask Orla" or "Tell Orla".
OPENERS_BY_VERB = {
    "ask": {"to": "please", "if": QUESTION_OPENER, "whether": QUESTION_OPENER, "for": "please let me have"},
    "tell": {"to": "please"},
}


def is_reported_speech(tokens: Tokens, instruction_verb: str) -> bool:
    return instruction_verb in ("tell", "let", "ask") or find_opener(tokens, instruction_verb) is not None


def convert_reported_speech(tokens: Tokens, instruction_verb: str) -> list[Token]:
    opener = find_opener(tokens, instruction_verb)
    later_openers = [
        match
        for match in REPORTED_SPEECH.find_all(tokens)
        if match.start >= (opener.end if opener else 1) and is_later_opener(tokens, match)
    ]
    output: list[Token] = []
    index = 0
    for match in ([opener] if opener else []) + later_openers:
        output += [*tokens[index : match.start], create_sentence_end(tokens[match.start].start)]
        if match.value:
            output.append(merge_tokens(tokens[match.start : match.end], text=match.value))
        index = match.end
        verb = SECOND_PERSON_VERBS.get(get_key(tokens, index + 1))
        if match.value == QUESTION_OPENER and get_key(tokens, index) in ("he", "she") and verb:
            output += [replace(tokens[index], text="you"), replace(tokens[index + 1], text=verb)]
            index += 2
        elif (
            match.value == QUESTION_OPENER
            and get_key(tokens, index) in ("hes", "shes")
            and "ADJ" in get_lemmas(get_key(tokens, index + 1))
        ):
            output.append(replace(tokens[index], text="you are"))
            index += 1
    return remove_repeated_that([*output, *tokens[index:]])


def list_pronoun_flags(converted: Tokens) -> list[ReviewFlag]:
    """In "tell Orla that she should ring", "she" may be Orla or the client, so only the user can say."""
    pronouns = [token for token in converted if create_key(token.text) in THIRD_PERSON_PRONOUNS]
    return [create_flag(FlagCode.UNCERTAIN_TEXT, DOUBTFUL_PRONOUN, pronouns[:1])] if pronouns else []


def remove_repeated_that(tokens: Tokens) -> list[Token]:
    """Drop the second "that" of "tell her that it is off and that I will write"."""
    output: list[Token] = []
    has_inner_that = False
    for index, token in enumerate(tokens):
        is_repeated = (
            token.key == "that"
            and get_key(tokens, index - 1) in ("and", "but")
            and get_key(tokens, index + 1) not in FINITE_VERBS
        )
        if has_inner_that or not is_repeated:
            output.append(token)
            has_inner_that = (has_inner_that or token.key == "that") and not token.ends_sentence
    return output


def find_opener(tokens: Tokens, instruction_verb: str) -> PhraseMatch | None:
    if replacement := OPENERS_BY_VERB.get(instruction_verb, {}).get(get_key(tokens, 0)):
        return PhraseMatch(0, 1, replacement)
    # In "That is fine", the word is the message's own subject.
    is_demonstrative = get_key(tokens, 0) == "that" and (
        tokens[0].is_capitalized or get_key(tokens, 1) in FINITE_VERBS
    )
    return None if is_demonstrative else REPORTED_SPEECH.match_at(tokens, 0)


def is_later_opener(tokens: Tokens, match: PhraseMatch) -> bool:
    first_key = tokens[match.start].key
    if first_key == "and":
        return match.end - match.start > 2 or tokens[match.start + 1].key.endswith("ing")
    return first_key != "that" and get_token(tokens, match.start - 1).ends_sentence
