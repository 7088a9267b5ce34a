import base64
import json
from io import BytesIO

import pytest
from PIL import Image

from backsheet.adapters.protocols import InferenceError
from backsheet.adapters.vision_handwriting_recognizer import VisionHandwritingRecognizer
from tests.support.inference_stub import FAULTY_REPLIES, build_chat_reply

PAGE = Image.new("RGB", (300, 400), "white")
UNUSABLE_REPLIES = FAULTY_REPLIES | {
    "prose": build_chat_reply("Here is the transcription you asked for."),
    "wrong schema": build_chat_reply('{"text": "Adjourned"}'),
    "no content": build_chat_reply(None),
    "token limit": build_chat_reply('{"lines": ["Adjou', finish_reason="length"),
}


def build_page_reply(lines, doubtful_line_numbers=()):
    return build_chat_reply(json.dumps({"lines": lines, "doubtful_line_numbers": doubtful_line_numbers}))


def read_page(inference_stub, **client_options):
    return VisionHandwritingRecognizer(inference_stub.create_client(**client_options)).read_page(PAGE)


def test_the_page_is_sent_inside_the_request(inference_stub):
    inference_stub.reply = build_page_reply([])

    read_page(inference_stub)

    url = inference_stub.requests[0].read_json()["messages"][0]["content"][0]["image_url"]["url"]
    assert (
        Image.open(BytesIO(base64.b64decode(url.removeprefix("data:image/jpeg;base64,")))).size == PAGE.size
    )


def test_listed_and_illegible_lines_are_doubtful(inference_stub):
    inference_stub.reply = build_page_reply(["Adjourned", " ", "Fee €750", "Ring [illegible]"], [3, 99])

    assert [(line.text, line.is_doubtful) for line in read_page(inference_stub)] == [
        ("Adjourned", False),
        ("Fee €750", True),
        ("Ring [illegible]", True),
    ]


@pytest.mark.parametrize("fault", UNUSABLE_REPLIES)
def test_an_unusable_reply_raises_an_inference_error(inference_stub, fault):
    inference_stub.reply = UNUSABLE_REPLIES[fault]

    with pytest.raises(InferenceError):
        read_page(inference_stub, timeout_seconds=0.3)
