import pytest
from hypothesis import given, settings, strategies

from backsheet.core.enums import CaptureKind, DocumentType
from backsheet.documents.content import DraftContent
from benchmarks.dictation_cases import load_cases
from tests.support.dictation import draft_all

DICTATED_WORDS = " ".join(case["text"] for case in load_cases("other_voices")).split(" ")
EXTREME_WORDS = [
    "€0",
    "0h",
    "99999999999999",
    "€999999999999k",
    "50000h",
    "31/2/2026",
    "0000-01-01",
    "½",
    "\n",
    "\0",
    "a@b",
]

dictated_phrases = strategies.builds(
    lambda start, length: " ".join(DICTATED_WORDS[start : start + length]),
    strategies.integers(0, len(DICTATED_WORDS)),
    strategies.integers(1, 8),
)
mixed_texts = strategies.lists(
    dictated_phrases | strategies.sampled_from(EXTREME_WORDS) | strategies.text(), max_size=12
).map(" ".join)


def assert_drafts_are_valid(text, drafts):
    assert drafts
    for draft in drafts:
        content = DraftContent.model_validate_json(draft.content.model_dump_json())
        spans = [
            item.source_span for item in (*content.body.blocks, *content.fee_lines, *content.review_flags)
        ]
        assert all(span.start <= span.end <= len(text) for span in spans if span)


@settings(derandomize=True, database=None, deadline=None, max_examples=400)
@given(
    mixed_texts,
    strategies.none() | strategies.sampled_from(DocumentType),
    strategies.sampled_from(CaptureKind),
)
def test_any_text_gives_drafts_that_can_be_stored(text, hint_type, capture_kind):
    assert_drafts_are_valid(text, draft_all(text, hint_type=hint_type, capture_kind=capture_kind))


@pytest.mark.parametrize("hint_type", DocumentType)
@pytest.mark.parametrize("unit", ["x", "Orla and ", "1k ", "letter to ", "scratch that "])
def test_one_phrase_repeated_past_the_field_limits_gives_drafts_that_can_be_stored(unit, hint_type):
    text = "Letter to " + unit * (2000 // len(unit))

    assert_drafts_are_valid(text, draft_all(text, hint_type=hint_type))
