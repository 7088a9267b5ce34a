import wave
from io import BytesIO

import numpy as np
import pytest

from backsheet.adapters.protocols import InferenceError
from backsheet.adapters.server_speech_recognizer import ServerSpeechRecognizer
from tests.support.captures import draft_capture
from tests.support.factories import create_matter
from tests.support.inference_stub import FAULTY_REPLIES, StubReply
from tests.support.media import build_noise, build_recording, build_silence, build_tone, encode_audio

PCM = build_tone(5).tobytes()
NAMES = ["Orla Keane", "Quillfeather", "Ó Dubhghaill", "Niamh Byrne"]


@pytest.fixture
def speech_recognizer(inference_stub):
    return ServerSpeechRecognizer(inference_stub.create_client())


def transcribe_text(speech_recognizer):
    return " ".join(item.text for item in speech_recognizer.transcribe_speech(PCM, NAMES))


def read_wav_seconds(request):
    with wave.open(BytesIO(request.read_form()["file"])) as reader:
        return reader.getnframes() / reader.getframerate()


def test_a_long_recording_is_sent_as_wav_clips_within_the_models_window(owner, inference_stub):
    inference_stub.reply = StubReply({"text": " The motion was adjourned.\n"})

    draft_capture(owner, "audio", [build_recording(100)])

    durations = [read_wav_seconds(request) for request in inference_stub.requests]
    assert max(durations) <= 30
    assert sum(durations) == pytest.approx(100)


def test_the_prompt_holds_the_likeliest_names_and_stays_short(speech_recognizer, inference_stub):
    inference_stub.reply = StubReply({"text": "Adjourned."})

    speech_recognizer.transcribe_speech(PCM, [f"Client {number}" for number in range(2000)])

    prompt = inference_stub.requests[0].read_form()["prompt"].decode()
    assert "Client 0, Client 1" in prompt
    assert len(prompt) < 600


@pytest.mark.parametrize("samples", [build_silence(20), build_noise(20, 30)], ids=["zeros", "quiet noise"])
def test_silence_never_reaches_a_model_that_would_invent_text(owner, inference_stub, samples):
    inference_stub.reply = StubReply({"text": "Thank you for watching."})

    [draft] = draft_capture(owner, "audio", [encode_audio(samples)])

    assert "No speech" in draft["lastError"]
    assert inference_stub.requests == []


def test_spoken_thanks_are_kept(speech_recognizer, inference_stub):
    inference_stub.reply = StubReply({"text": "Thank you for your instructions."})

    assert transcribe_text(speech_recognizer) == "Thank you for your instructions."


def test_an_echoed_prompt_does_not_disclose_other_clients(owner, inference_stub):
    create_matter(owner, clientName="Quillfeather", reference="Q/1")
    create_matter(owner, clientName="Ó Dubhghaill", reference="D/1")
    recording = encode_audio(np.concatenate([build_tone(3), build_silence(15), build_tone(3)]))
    inference_stub.reply = lambda request: StubReply(
        {"text": f"Adjourned. {request.read_form()['prompt'].decode()}"}
    )

    [draft] = draft_capture(owner, "audio", [recording])

    assert draft["transcript"] == "Adjourned. Adjourned."


@pytest.mark.parametrize(
    ("plain_text", "prompted_text", "expected_text"),
    [
        ("Letter to Orla Keen in burn.", "Letter to Orla Keane in Byrne.", "Letter to Orla Keane in Byrne."),
        ("Ring Mr Quill Feather.", "Ring Mr Quillfeather.", "Ring Mr Quillfeather."),
        ("Costs reserved.", "Costs reserved. Quillfeather", "Costs reserved."),
        ("It was adjourned.", "It was adjourned, Byrne.", "It was adjourned."),
        ("Thank you.", "Ó Dubhghaill.", "Thank you."),
        ("Orla Keane paid 1,500.", "Orla Keane paid 15,000.", "Orla Keane paid 1,500."),
        ("", "Quillfeather", ""),
    ],
)
def test_the_prompt_can_respell_a_word_but_not_add_one(
    speech_recognizer, inference_stub, plain_text, prompted_text, expected_text
):
    inference_stub.reply = lambda request: StubReply(
        {"text": prompted_text if request.read_form()["prompt"] else plain_text}
    )

    assert transcribe_text(speech_recognizer) == expected_text


def test_sound_descriptions_are_removed_and_citations_are_kept(speech_recognizer, inference_stub):
    inference_stub.reply = StubReply({"text": "See [2019] IESC 12. [BLANK_AUDIO]"})

    assert transcribe_text(speech_recognizer) == "See [2019] IESC 12."


def test_a_repetition_loop_is_refused(speech_recognizer, inference_stub):
    inference_stub.reply = StubReply({"text": "and the costs " * 70})

    with pytest.raises(InferenceError, match="repeats itself"):
        transcribe_text(speech_recognizer)


def test_a_server_error_fails_the_draft_with_a_message(owner, inference_stub):
    inference_stub.reply = FAULTY_REPLIES["overloaded"]

    [draft] = draft_capture(owner, "audio", [build_recording()])

    assert "transcription service is unavailable" in draft["lastError"]
