import json
from datetime import date

import pytest

from backsheet.adapters.chat_interpreter import ChatInterpreter
from backsheet.core.enums import DocumentType
from tests.support.dictation import draft_one, get_source_text, list_block_texts, list_flag_codes
from tests.support.inference_stub import FAULTY_REPLIES, build_chat_reply

LETTER = "Letter to Emer in Nguyen. do not offer €9,500 please list the three leading cases on delay"
RULE_BASED_TEXTS = ["Do not offer €9,500 please list the three leading cases on delay."]
FAITHFUL_TEXTS = ["Do not offer €9,500.", "Please list the three leading cases on delay."]


@pytest.fixture
def chat_interpreter(inference_stub):
    return ChatInterpreter(inference_stub.create_client())


def build_item(kind, text, **fields):
    return {"kind": kind, "sentence": 1, "text": text, **fields}


def build_reply(document_type, items, **options):
    return build_chat_reply(json.dumps({"type": document_type, "items": items}), **options)


def build_letter_reply(texts, **options):
    return build_reply("letter", [build_item("paragraph", text) for text in texts], **options)


def test_a_faithful_layout_is_used_with_its_source_spans(inference_stub, chat_interpreter):
    inference_stub.reply = build_letter_reply(FAITHFUL_TEXTS)

    content = draft_one(LETTER, chat_interpreter).content

    assert list_block_texts(content) == FAITHFUL_TEXTS
    assert get_source_text(LETTER, content.body.blocks[0]) == "do not offer €9,500"


def test_the_request_has_a_flat_schema_that_the_prompt_repeats(inference_stub, chat_interpreter):
    draft_one(LETTER, chat_interpreter)

    request = inference_stub.requests[0].read_json()
    schema = json.dumps(request["response_format"]["json_schema"]["schema"])
    assert "$ref" not in schema
    assert schema in request["messages"][0]["content"]


UNFAITHFUL_TEXTS = {
    "answers the dictation": [*FAITHFUL_TEXTS, "The leading case is Primor v Stokes Kennedy Crowley."],
    "changes a sum": ["Do not offer €9,000.", FAITHFUL_TEXTS[1]],
    "changes the currency": ["Do not offer £9,500.", FAITHFUL_TEXTS[1]],
    "drops a negation": ["Offer €9,500.", FAITHFUL_TEXTS[1]],
    "drops a sentence": FAITHFUL_TEXTS[:1],
}
UNUSABLE_REPLIES = {
    **FAULTY_REPLIES,
    **{name: build_letter_reply(texts) for name, texts in UNFAITHFUL_TEXTS.items()},
    "truncated": build_letter_reply(FAITHFUL_TEXTS, finish_reason="length"),
    "prose": build_chat_reply("Here is your letter."),
    "unknown type": build_reply("poem", [build_item("paragraph", text) for text in FAITHFUL_TEXTS]),
}


@pytest.mark.parametrize("reply", UNUSABLE_REPLIES.values(), ids=UNUSABLE_REPLIES)
def test_an_unusable_reply_gives_the_rule_based_draft_and_logs_no_content(
    inference_stub, chat_interpreter, caplog, reply
):
    inference_stub.reply = reply

    content = draft_one(LETTER, chat_interpreter).content

    assert list_block_texts(content) == RULE_BASED_TEXTS
    assert "leading" not in caplog.text


def test_the_type_hint_wins_over_the_model(inference_stub, chat_interpreter):
    inference_stub.reply = build_letter_reply(FAITHFUL_TEXTS)

    assert draft_one(LETTER, chat_interpreter, hint_type=DocumentType.EMAIL).type == "email"


def test_content_that_the_model_calls_an_instruction_is_flagged(inference_stub, chat_interpreter):
    inference_stub.reply = build_reply(
        "letter", [build_item("paragraph", FAITHFUL_TEXTS[0]), build_item("instruction", FAITHFUL_TEXTS[1])]
    )

    assert list_flag_codes(draft_one(LETTER, chat_interpreter).content) == ["omitted_content"]


def test_the_rules_work_out_the_due_date_of_the_models_action(inference_stub, chat_interpreter):
    inference_stub.reply = build_reply("note", [build_item("action", "Worth a call to Emer tomorrow.")])

    (action,) = draft_one(
        "Note on Nguyen. Worth a call to Emer tomorrow.", chat_interpreter
    ).content.body.blocks

    assert (action.type, action.due_date) == ("action", date(2026, 11, 11))


@pytest.mark.parametrize("figures", [{"amount": "950"}, {"amount": "900", "vat_applies": False}])
def test_the_model_cannot_change_a_clear_fee(inference_stub, chat_interpreter, figures):
    inference_stub.reply = build_reply("fee_note", [build_item("fee_line", "Motion", **figures)])

    (line,) = draft_one("Fee note Nguyen. Motion, €900.", chat_interpreter).content.fee_lines

    assert (line.net, line.vat_applies) == (900, True)


def test_the_models_reading_of_an_unclear_fee_is_used_and_flagged(inference_stub, chat_interpreter):
    inference_stub.reply = build_reply("fee_note", [build_item("fee_line", "Motion", amount="950")])

    content = draft_one("Fee note Nguyen. Motion, €900 or €950.", chat_interpreter).content

    assert [line.net for line in content.fee_lines] == [950]
    assert list_flag_codes(content) == ["uncertain_amount"]
