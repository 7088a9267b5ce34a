"""The word classes that several stages use."""

from functools import lru_cache

from lemminflect import getAllLemmas

from backsheet.pipeline.stages.lexicon.phrases import load_entry, load_words
from backsheet.pipeline.stages.tokens import Tokens

DETERMINERS = load_words("grammar.determiners")
PREPOSITIONS = load_words("grammar.prepositions")
SUBJECT_PRONOUNS = load_words("grammar.subject_pronouns")
SECOND_PERSON_WORDS = frozenset({"you", "your"})
AUXILIARY_VERBS = load_words("grammar.auxiliary_verbs")
FINITE_VERBS = AUXILIARY_VERBS | load_words("grammar.finite_verbs")
REPORTING_VERBS = load_words("grammar.reporting_verbs")
SUBORDINATORS = load_words("grammar.subordinators")
FUNCTION_WORDS = (
    DETERMINERS
    | PREPOSITIONS
    | SUBJECT_PRONOUNS
    | AUXILIARY_VERBS
    | SUBORDINATORS
    | load_words("grammar.other_function_words")
)
TASK_VERBS = load_words("tasks.task_verbs")
WORK_WORDS = load_words("fees.work_words")
EXPENSE_WORDS = load_words("fees.expense_words", "fees.outlay_words")
GIVEN_NAMES = load_words("names.given_names")
ORGANIZATION_WORDS = load_words("names.organization_words")
PERSONAL_TITLES = load_words("names.title_words")
VERSUS_WORDS = load_words("names.versus_words")
MATTER_NOUNS = load_words("names.matter_nouns")
COMMON_WORDS = (
    FUNCTION_WORDS
    | FINITE_VERBS
    | TASK_VERBS
    | WORK_WORDS
    | EXPENSE_WORDS
    | ORGANIZATION_WORDS
    | MATTER_NOUNS
    | PERSONAL_TITLES
    | {word for term in load_entry("terms.latin") for word in term.split() if len(word) > 3}
    | load_words("grammar.common_words", "attendance.role_words")
)


@lru_cache(maxsize=65_536)
def get_lemmas(key: str) -> dict[str, tuple[str, ...]]:
    """Return the base forms of `key` by part of speech. A name has none."""
    lemmas: dict[str, tuple[str, ...]] = {} if key in GIVEN_NAMES else getAllLemmas(key.removeprefix("re-"))
    return lemmas


def is_common_word(key: str) -> bool:
    """Return whether `key` is an ordinary word, for text in which letter case says nothing."""
    return key in COMMON_WORDS or (len(key) > 1 and bool(get_lemmas(key)))


def is_adverb(key: str) -> bool:
    """A word that has any other part of speech does not count."""
    return set(get_lemmas(key)) == {"ADV"}


def is_base_verb(key: str) -> bool:
    return key in TASK_VERBS or (key not in FUNCTION_WORDS and key in get_lemmas(key).get("VERB", ()))


def is_finite_verb(key: str) -> bool:
    """A past participle counts too, because it has the same form."""
    if key in FINITE_VERBS:
        return True
    lemmas = get_lemmas(key) if key.endswith(("ed", "s")) else {}
    return "VERB" in lemmas and key not in lemmas["VERB"] and "NOUN" not in lemmas


def has_finite_verb(tokens: Tokens) -> bool:
    return any(is_finite_verb(token.key) for token in tokens)
