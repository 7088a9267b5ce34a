import pytest

from backsheet.core.enums import CaptureKind
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from tests.support.dictation import draft_one, get_source_text, list_flag_codes


class InventingInterpreter(RuleBasedInterpreter):
    def interpret_instruction(self, tokens, context):
        parsed = super().interpret_instruction(tokens, context)
        parsed.content.body.blocks[0].text += " It was €9,000 in Primor."
        return parsed


def test_a_name_or_sum_with_no_source_is_flagged():
    flags = draft_one("Note on Nguyen. The flue leaks.", InventingInterpreter()).content.review_flags

    assert [(flag.code, flag.quote) for flag in flags] == [
        ("unsourced_fact", "€9,000"),
        ("unsourced_fact", "Primor"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_quote"),
    [
        (
            "Letter to Emer in Nguyen. Dear Emer, we won. Yours sincerely. The costs were reserved.",
            "The costs were reserved",
        ),
        ("Letter to Emer in Nguyen. The rent is €900. Dear Emer, we won.", "The rent is €900"),
        ("Fee note Nguyen. Motion €300. The landlord was furious.", "The landlord was furious"),
    ],
)
def test_words_that_reach_no_draft_are_flagged(text, expected_quote):
    (flag,) = draft_one(text).content.review_flags

    assert (flag.code, get_source_text(text, flag)) == ("omitted_content", expected_quote)


def test_a_citation_is_flagged_at_its_paragraph_with_its_spoken_words():
    text = "opinion in nguyen the test is in morrissey and healy twenty twenty i e s c six"

    content = draft_one(text).content

    (flag,) = content.review_flags
    assert (flag.code, flag.quote, flag.target_id) == (
        "unconfirmed_citation",
        "Morrissey v Healy [2020] IESC 6",
        content.body.blocks[0].id,
    )
    assert get_source_text(text, flag) == "morrissey and healy twenty twenty i e s c six"


@pytest.mark.parametrize(
    "sentence", ["It was on 31 February 2026.", "It is on Monday 13 November 2026.", "Ring Emer next Friday."]
)
def test_an_impossible_or_ambiguous_date_is_flagged(sentence):
    assert list_flag_codes(draft_one(f"Note on Nguyen. {sentence}").content) == ["uncertain_date"]


def test_a_sum_read_from_a_photo_is_flagged():
    content = draft_one(
        "Note on Nguyen. Arrears are\nabout 7,000 now.", capture_kind=CaptureKind.PHOTO
    ).content

    assert list_flag_codes(content) == ["uncertain_amount"]


def test_each_block_points_at_the_words_that_it_came_from():
    text = "note on nguyen um the rent is nine hundred euro full stop ring emer by friday"

    sources = [get_source_text(text, block) for block in draft_one(text).content.body.blocks]

    assert sources == ["the rent is nine hundred euro full stop", "ring emer by friday"]
