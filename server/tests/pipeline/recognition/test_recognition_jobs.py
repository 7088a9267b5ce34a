from unittest.mock import patch

import numpy as np
import pytest
from PIL import ExifTags, Image

from backsheet.adapters.server_speech_recognizer import ServerSpeechRecognizer
from backsheet.adapters.vision_handwriting_recognizer import VisionHandwritingRecognizer
from backsheet.pipeline.recognition.results import SAMPLE_RATE, RecognizedText
from backsheet.pipeline.recognition.scheduling import PARALLEL_CHUNK_COUNT
from tests.support.captures import draft_capture, list_sources
from tests.support.factories import create_matter
from tests.support.inference_stub import StubReply, build_chat_reply
from tests.support.media import (
    build_noise,
    build_photo,
    build_recording,
    build_silence,
    build_tone,
    encode_audio,
    encode_image,
)

BASE_FREQUENCY = 500
FREQUENCY_STEP = 20


def transcribe_numbered_tones(pcm, names):
    """Return "item N" for each tone, so that a tone split between chunks is reported twice."""
    samples = np.frombuffer(pcm, np.int16)
    sound_indexes = np.flatnonzero(samples)
    items = []
    for indexes in np.split(sound_indexes, np.flatnonzero(np.diff(sound_indexes) > 100) + 1):
        tone = samples[indexes[0] : indexes[-1] + 1]
        frequency = np.abs(np.fft.rfft(tone, SAMPLE_RATE)).argmax()
        items.append(RecognizedText(f"item {round((frequency - BASE_FREQUENCY) / FREQUENCY_STEP)}"))
    return items


def list_flags(draft, code):
    return [flag for flag in draft["reviewFlags"] if flag["code"] == code]


def test_every_item_of_a_fourteen_minute_recording_is_transcribed_once(owner, speech_recognizer):
    numbers = range(1, 91)
    tones = [build_tone(8.8, BASE_FREQUENCY + FREQUENCY_STEP * number) for number in numbers]
    recording = encode_audio(np.concatenate([np.append(tone, build_silence(0.5)) for tone in tones]))
    speech_recognizer.transcribe_speech = transcribe_numbered_tones

    [draft] = draft_capture(owner, "audio", [recording])

    assert draft["transcript"] == " ".join(f"item {number}" for number in numbers)


def test_only_a_few_chunks_of_a_recording_are_enqueued_at_a_time(owner, speech_recognizer, job_queue):
    waiting_job_counts = []

    def record_queue_length(pcm, names):
        waiting_job_counts.append(len(job_queue.pending_jobs))
        return [RecognizedText("adjourned")]

    speech_recognizer.transcribe_speech = record_queue_length

    draft_capture(owner, "audio", [build_recording(200)])

    assert max(waiting_job_counts) == PARALLEL_CHUNK_COUNT - 1


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda: encode_audio(build_silence(20)), "No speech was heard"),
        (lambda: encode_audio(build_noise(20, 30), "adts"), "No speech was heard"),
        (lambda: b"This is not audio.", "could not be read"),
        (lambda: encode_audio(build_silence(931), "flac"), "longer than 15 minutes"),
    ],
)
def test_an_unusable_recording_fails_with_its_cause_and_is_kept(
    owner, client, build_content, expected_message
):
    content = build_content()

    [draft] = draft_capture(owner, "audio", [content])

    [source] = list_sources(owner, draft["id"])
    assert (draft["status"], source["transcript"]) == ("failed", None)
    assert expected_message in draft["lastError"]
    assert client.get(source["media"][0]["url"]).content == content


def test_sound_with_no_words_fails_as_no_speech(owner, speech_recognizer):
    speech_recognizer.text = ""

    [draft] = draft_capture(owner, "audio", [build_recording()])

    assert "No speech was heard" in draft["lastError"]


def test_damaged_parts_are_flagged_and_the_rest_is_transcribed(owner):
    recording = build_recording(4, "adts")

    [draft] = draft_capture(owner, "audio", [recording[:-100], recording, b"\xff"])

    assert (draft["status"], draft["transcript"].count("adjourned")) == ("ready", 2)
    assert [flag["message"] for flag in list_flags(draft, "truncated_recording")] == [
        "The recording was cut off at about 0:04. Check that nothing is missing.",
        "The recording was cut off at about 0:08. Check that nothing is missing.",
    ]


def test_the_engine_is_given_the_names_of_this_workspace_only(owner, other_owner, speech_recognizer):
    create_matter(owner)
    create_matter(other_owner, clientName="Edmund Quillfeather")
    owner.post("vocabulary", json={"term": "Ballinasloe"})

    draft_capture(owner, "audio", [build_recording()])

    assert speech_recognizer.received_names == [
        ["Ballinasloe", "Niamh Byrne", "Orla Keane", "Byrne", "Harbour Freight Ltd"]
    ]


def test_pages_are_read_upright_and_in_order(owner, handwriting_recognizer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    sideways_photo = encode_image(Image.new("RGB", (400, 300)), exif=exif)
    handwriting_recognizer.read_page = lambda page: [RecognizedText(f"{page.width} by {page.height}")]

    [draft] = draft_capture(owner, "photo", [sideways_photo, build_photo((3000, 4000))])

    assert draft["transcript"] == "300 by 400\n1500 by 2000"


def test_a_doubtful_line_is_flagged_at_its_paragraph(owner, handwriting_recognizer):
    lines = [RecognizedText("The motion was adjourned."), RecognizedText("Casts reserved.", is_doubtful=True)]

    with patch.object(handwriting_recognizer, "read_page", return_value=lines):
        [draft] = draft_capture(owner, "photo", [build_photo()])

    [flag] = list_flags(draft, "uncertain_text")
    [block] = [block for block in draft["body"]["blocks"] if block["id"] == flag["targetId"]]
    assert draft["transcript"][flag["sourceSpan"]["start"] : flag["sourceSpan"]["end"]] == "Casts reserved."
    assert "Casts reserved." in block["text"]


def test_a_damaged_page_is_flagged_and_the_other_pages_are_kept(owner):
    [draft] = draft_capture(owner, "photo", [build_photo(), build_photo()[:-500]])

    assert draft["transcript"] == "The motion was adjourned."
    assert "Page 2 could not be read" in list_flags(draft, "omitted_content")[0]["message"]


def test_a_photo_with_no_writing_fails_with_its_cause(owner, handwriting_recognizer):
    handwriting_recognizer.text = ""

    [draft] = draft_capture(owner, "photo", [build_photo()])

    assert "No writing could be read" in draft["lastError"]


@pytest.mark.parametrize(
    ("wordless_durations", "expected_intervals"),
    [([1], []), ([6], ["0:04 to 0:10"]), ([6, 5], ["0:04 to 0:15"])],
)
def test_several_seconds_of_sound_with_no_words_are_flagged(
    owner, speech_recognizer, wordless_durations, expected_intervals
):
    recordings = [build_recording(seconds) for seconds in [4, *wordless_durations]]
    results = [[RecognizedText("the motion was adjourned")], [], []]

    with patch.object(speech_recognizer, "transcribe_speech", side_effect=results):
        [draft] = draft_capture(owner, "audio", recordings)

    assert [flag["message"] for flag in list_flags(draft, "omitted_content")] == [
        f"The recording from {interval} could not be transcribed. Check that nothing is missing."
        for interval in expected_intervals
    ]


def test_an_unusable_reply_for_one_chunk_is_flagged_and_the_rest_is_kept(
    owner, speech_recognizer, inference_stub
):
    texts = iter(["It went well.", "again " * 70])
    inference_stub.reply = lambda _: StubReply({"text": next(texts)})
    speech_recognizer.transcribe_speech = ServerSpeechRecognizer(
        inference_stub.create_client()
    ).transcribe_speech

    [draft] = draft_capture(owner, "audio", [build_recording(2)] * 2)

    assert draft["transcript"] == "It went well."
    assert "from 0:02 to 0:04" in list_flags(draft, "omitted_content")[0]["message"]


def test_an_unusable_reply_for_every_chunk_is_not_reported_as_silence(
    owner, speech_recognizer, inference_stub
):
    inference_stub.reply = StubReply({"text": "again " * 70})
    speech_recognizer.transcribe_speech = ServerSpeechRecognizer(
        inference_stub.create_client()
    ).transcribe_speech

    [draft] = draft_capture(owner, "audio", [build_recording()])

    assert "Your capture is saved" in draft["lastError"]


@pytest.mark.parametrize(
    ("content", "finish_reason"),
    [('{"lines": ["Cos', "length"), ("I cannot read this.", "stop"), (None, "stop")],
)
def test_an_unusable_reply_for_one_page_is_flagged_and_the_other_pages_are_kept(
    owner, handwriting_recognizer, inference_stub, content, finish_reason
):
    usable_reply = build_chat_reply('{"lines": ["Adjourned."], "doubtful_line_numbers": []}')
    replies = iter([usable_reply, build_chat_reply(content, finish_reason)])
    inference_stub.reply = lambda _: next(replies)
    handwriting_recognizer.read_page = VisionHandwritingRecognizer(inference_stub.create_client()).read_page

    [draft] = draft_capture(owner, "photo", [build_photo()] * 2)

    assert draft["transcript"] == "Adjourned."
    assert "Page 2 could not be read" in list_flags(draft, "omitted_content")[0]["message"]
