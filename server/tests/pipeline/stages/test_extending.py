from dataclasses import replace

from backsheet.pipeline.stages.drafting import extend_content
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from tests.support.dictation import CONTEXT, PRACTICE, draft_one, list_block_texts, list_flag_codes


def extend_draft(draft, text):
    context = replace(CONTEXT, hint_type=draft.type, chosen_matter_id=draft.matter_id)
    return extend_content(draft.content, text, 1, context, PRACTICE.matter_index, RuleBasedInterpreter())


def test_a_new_fee_line_follows_the_edited_ones():
    draft = draft_one("Fee note Kinsella. Brief fee €2,500.")
    draft.content.fee_lines[0].description = "Brief fee, as agreed"

    first, second = extend_draft(draft, "And a refresher for the second day, a thousand euro").fee_lines

    assert first == draft.content.fee_lines[0]
    assert (second.description, second.net, second.source_span.source_index) == (
        "Refresher for the second day",
        1000,
        1,
    )


def test_each_addition_to_an_attendance_note_goes_into_its_own_section():
    draft = draft_one(
        "Attendance note Kinsella. Met Fergal Dunphy. I advised a plea. Fergal to ring the DPP."
    )

    content = extend_draft(
        draft, "Fergal and Darren Kinsella joined later. I advised him to wait. I will draft a basis."
    )

    assert list_block_texts(content) == [
        "Fergal Dunphy",
        "Darren Kinsella",
        "Discussion",
        "Met Fergal Dunphy.",
        "Fergal and Darren Kinsella joined later.",
        "Advice",
        "I advised a plea.",
        "I advised him to wait.",
        "Fergal to ring the DPP.",
        "I will draft a basis.",
    ]


def test_a_letter_gains_a_paragraph_and_keeps_its_addressee():
    draft = draft_one("Letter to Barry in Nguyen. Dear Barry, we refuse.")

    content = extend_draft(draft, "The flue will stay.")

    assert list_block_texts(content) == ["We refuse.", "The flue will stay."]
    assert content.body.recipients == draft.content.body.recipients
    assert list_flag_codes(content) == []


def test_a_note_keeps_its_one_summary():
    draft = draft_one("Note on Nguyen. The flue leaks.")

    blocks = extend_draft(draft, "The roof leaks too.").body.blocks

    assert [block.type for block in blocks] == ["summary", "paragraph"]
