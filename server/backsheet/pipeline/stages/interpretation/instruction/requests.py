"""A phrase that may ask for a document, and what its surroundings say about it."""

from dataclasses import dataclass

from backsheet.core.enums import DocumentType
from backsheet.pipeline.stages.interpretation.actions.due_dates import starts_with_deadline
from backsheet.pipeline.stages.interpretation.instruction.directives import Header
from backsheet.pipeline.stages.interpretation.instruction.salutations import find_salutation, parse_vocative
from backsheet.pipeline.stages.interpretation.instruction.topics import REPORTED_SPEECH
from backsheet.pipeline.stages.lexicon.phrases import load_phrases, load_words
from backsheet.pipeline.stages.lexicon.word_classes import (
    AUXILIARY_VERBS,
    DETERMINERS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
)
from backsheet.pipeline.stages.tokens import Tokens, get_key, has_key, list_keys, skip_key

UNMISTAKABLE_NOUNS = load_phrases("documents.unmistakable_nouns")
RETAINED_NOUNS = load_phrases("documents.retained_nouns")
TASK_LIST_NOUNS = load_phrases("documents.task_list_nouns")
ARTICLES = load_words("instructions.articles")
REMARK_OPENERS = load_words("instructions.remark_openers")
# A request directly after one of these is part of a longer sentence: "I will send a fee note".
EMBEDDING_WORDS = (
    AUXILIARY_VERBS | SUBJECT_PRONOUNS - {"it", "you"} | DETERMINERS - {"that", "this"} | PREPOSITIONS
)
# A request is at the start or the end of the dictation if it is within this many tokens of it.
MAX_EDGE_DISTANCE = 18
# How far after a request its message's salutation may be, in tokens.
MAX_SALUTATION_DISTANCE = 16


@dataclass(frozen=True)
class Request:
    """Covers tokens `start` to `end`: the lead-in, the document's name, then the header."""

    type: DocumentType
    start: int
    end: int
    lead_in: Tokens
    noun: Tokens
    header: Header
    starts_clause: bool
    # Whether it is about the dictation itself, as in "put that on a fee note".
    is_self_referring: bool

    @property
    def is_unmistakable(self) -> bool:
        return bool(UNMISTAKABLE_NOUNS.find_first(self.noun))

    @property
    def is_retained(self) -> bool:
        return RETAINED_NOUNS.get_value(self.noun) is not None

    @property
    def is_task_list(self) -> bool:
        return TASK_LIST_NOUNS.get_value(self.noun) is not None

    @property
    def has_article(self) -> bool:
        return has_key(self.lead_in, ARTICLES)

    @property
    def noun_start(self) -> int:
        return self.start + len(self.lead_in)

    @property
    def noun_end(self) -> int:
        return self.noun_start + len(self.noun)

    @property
    def recipient_words(self) -> set[str]:
        return self.header.recipient_words

    @property
    def has_header(self) -> bool:
        return self.end > self.noun_end


def is_task(tokens: Tokens, request: Request) -> bool:
    """Return whether `request` is something to do later, as in "draft the opinion by Friday"."""
    return (
        not request.is_self_referring
        and not request.is_retained
        and starts_with_deadline(tokens, skip_key(tokens, request.end, "-"))
    )


def has_message(tokens: Tokens, request: Request) -> bool:
    """Return whether the words of a letter or email clearly follow `request`."""
    index = request.end
    while index < len(tokens) and tokens[index].is_boundary:
        if tokens[index].key == ":":
            return True
        index += 1
    return bool(
        find_salutation(tokens, index, MAX_SALUTATION_DISTANCE)
        or parse_vocative(tokens, index)
        or REPORTED_SPEECH.match_at(tokens, index)
    )


def is_embedded(tokens: Tokens, request: Request) -> bool:
    is_announced = list_keys(request.lead_in[:3]) == ["this", "is", "my"] and request.has_header
    return (
        not (request.starts_clause or is_announced) and get_key(tokens, request.start - 1) in EMBEDDING_WORDS
    )
