"""Letters and emails."""

from dataclasses import replace

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import DraftBody, Recipient
from backsheet.documents.content import DraftContent, FlagCode, ReviewFlag
from backsheet.pipeline.stages.contracts import DraftingContext
from backsheet.pipeline.stages.flags import create_flag
from backsheet.pipeline.stages.interpretation.instruction.directive_sentences import is_redirection
from backsheet.pipeline.stages.interpretation.instruction.directives import BLIND_COPY_CUES
from backsheet.pipeline.stages.interpretation.instruction.salutations import (
    GREETINGS,
    Salutation,
    find_salutation,
    parse_vocative,
)
from backsheet.pipeline.stages.interpretation.instruction.separation import SeparatedDictation
from backsheet.pipeline.stages.interpretation.paragraphs import build_paragraphs
from backsheet.pipeline.stages.interpretation.reported_speech import (
    convert_reported_speech,
    is_reported_speech,
    list_pronoun_flags,
)
from backsheet.pipeline.stages.lexicon.phrases import PhraseMatch, load_phrases
from backsheet.pipeline.stages.lexicon.word_classes import DETERMINERS, PREPOSITIONS
from backsheet.pipeline.stages.limits import MAX_LIST_LENGTH, truncate_text
from backsheet.pipeline.stages.rendering import QUESTION_OPENERS, capitalize_first, render_name, render_phrase
from backsheet.pipeline.stages.sentences import find_sentence_end, split_sentences
from backsheet.pipeline.stages.tokens import (
    TokenKind,
    Tokens,
    count_words,
    create_sentence_end,
    get_key,
    get_token,
    strip_boundaries,
)

CLOSINGS = load_phrases("correspondence.closings")
INFORMAL_CLOSINGS = load_phrases("correspondence.informal_closings")
ENCLOSURE_CUES = load_phrases("correspondence.enclosure_cues")
POSTSCRIPT_CUES = load_phrases("correspondence.postscript_cues")
POSSIBLE_REDIRECTION = "You said “{quote}” Check who this should go to."
UNSENT_BLIND_COPY = "No blind copy will be sent. If you need one, send it separately."
MAX_SIGNATURE_WORD_COUNT = 2


def interpret_correspondence(dictation: SeparatedDictation, context: DraftingContext) -> DraftContent:
    tokens = dictation.content
    first_word_index = next(
        (index for index, token in enumerate(tokens) if not token.is_boundary), len(tokens)
    )
    salutation = find_salutation(tokens) or parse_vocative(tokens, first_word_index)
    body = DraftBody()
    flags = list_unapplied_recipient_flags(dictation)
    if salutation:
        body.salutation = truncate_text(render_salutation(tokens, salutation))
        if is_best_source_of_recipients(salutation, dictation):
            body.recipients = [
                Recipient(name=truncate_text(capitalize_first(name.text))) for name in salutation.names
            ]
        tokens = tokens[salutation.end :]
    else:
        tokens, instruction_verb = tokens[first_word_index:], get_key(dictation.noun, 0)
        if is_reported_speech(tokens, instruction_verb):
            tokens = convert_reported_speech(tokens, instruction_verb)
            flags += list_pronoun_flags(tokens)
        if (
            first_word_index == 0
            and dictation.instruction_parts
            and QUESTION_OPENERS.match_at(dictation.instruction_parts[0], 0)
        ):
            tokens = remove_first_question_mark(tokens)

    closing = find_closing(tokens)
    body.blocks = build_paragraphs(split_sentences(tokens[: closing.start] if closing else tokens))
    if closing:
        body.closing = closing.value if dictation.type is DocumentType.LETTER else ""
        add_endnotes(body, tokens[closing.end :])
    return DraftContent(body=body, review_flags=flags)


def list_unapplied_recipient_flags(dictation: SeparatedDictation) -> list[ReviewFlag]:
    """Only the user can say whether a late "actually, send it to Tom" was meant for the reader."""
    return [
        create_flag(FlagCode.UNCERTAIN_RECIPIENT, POSSIBLE_REDIRECTION, sentence.tokens)
        for sentence in split_sentences(dictation.content)
        if is_redirection(sentence.tokens)
    ] + [
        create_flag(FlagCode.UNCERTAIN_RECIPIENT, UNSENT_BLIND_COPY, part[cue.start : cue.end + 1])
        for part in (*dictation.instruction_parts, dictation.content)
        if (cue := BLIND_COPY_CUES.find_first(part))
    ]


def remove_first_question_mark(tokens: Tokens) -> Tokens:
    """In "Can you tell Orla that the trial is off?", the question is put to the typist."""
    end = find_sentence_end(tokens, 1)
    return (
        [*tokens[:end], create_sentence_end(tokens[end].start), *tokens[end + 1 :]]
        if get_key(tokens, end) == "?"
        else tokens
    )


def is_best_source_of_recipients(salutation: Salutation, dictation: SeparatedDictation) -> bool:
    """The instruction usually has the fuller name, but it may have only a role or a firm."""
    named_people = {
        token.text for part in dictation.instruction_parts for token in part if token.kind is TokenKind.PERSON
    }
    recipients = dictation.header.recipients
    names_contacts = len(salutation.names) >= len(recipients) and all(
        name.is_contact for name in salutation.names
    )
    return not recipients or (
        names_contacts and not any(recipient.name in named_people for recipient in recipients)
    )


def render_salutation(tokens: Tokens, salutation: Salutation) -> str:
    words = tokens[salutation.start : salutation.end]
    if words[-1].key in ("both", "all", "there"):
        return f"{render_phrase(words[:-1]) or 'Dear'} {words[-1].key}"
    if greeting := GREETINGS.match_at(words, 0):
        return f"{render_phrase(words[: greeting.end])} {render_name(words[greeting.end :])}"
    return f"Dear {render_name(words)}" if salutation.names else render_name(words)


def find_closing(tokens: Tokens) -> PhraseMatch | None:
    """Return the closing, from the start of any other that leads into it."""
    closings = [match for match in CLOSINGS.find_all(tokens) if is_closing(tokens, match)]
    if closings:
        is_doubled = len(closings) > 1 and not count_words(tokens[closings[-2].end : closings[-1].start])
        return closings[-1]._replace(start=closings[-2].start) if is_doubled else closings[-1]
    return next((match for match in INFORMAL_CLOSINGS.find_all(tokens) if is_sign_off(tokens, match)), None)


def is_closing(tokens: Tokens, match: PhraseMatch) -> bool:
    """Tell a closing from "the choice is yours" and "my best wishes to Tom"."""
    previous, following = get_token(tokens, match.start - 1), get_token(tokens, match.end)
    if match.value == "Yours":
        return previous.ends_sentence and following.is_boundary
    return previous.key not in ("my", "our") and (
        match.value.startswith("Yours") or following.key not in PREPOSITIONS
    )


def is_sign_off(tokens: Tokens, match: PhraseMatch) -> bool:
    if len(tokens) - match.end > MAX_SIGNATURE_WORD_COUNT + 3 or not count_words(tokens[: match.start]):
        return False
    signature = strip_boundaries(tokens[match.end :])
    previous = get_token(tokens, match.start - 1)
    is_set_apart = previous.is_boundary or (
        tokens[match.start].key != "best" and previous.key not in DETERMINERS | PREPOSITIONS
    )
    return (
        is_set_apart
        and len(signature) <= MAX_SIGNATURE_WORD_COUNT
        and all(token.is_capitalized for token in signature)
    )


def add_endnotes(body: DraftBody, tokens: Tokens) -> None:
    """Keep the enclosures and the postscript after a closing. The signature is added at render time."""
    sentences = split_sentences(tokens)
    for index, sentence in enumerate(sentences):
        words = strip_boundaries(sentence.tokens)
        if POSTSCRIPT_CUES.match_at(words, 0):
            label = replace(words[0], text="PS")
            body.blocks += build_paragraphs(
                [replace(sentence, tokens=[label, *words[1:]]), *sentences[index + 1 :]]
            )
            return
        cue = ENCLOSURE_CUES.match_at(words, 0)
        if cue and cue.end < len(words) and len(body.enclosures) < MAX_LIST_LENGTH:
            body.enclosures.append(truncate_text(render_phrase(words[cue.end :])))
