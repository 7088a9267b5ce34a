import numpy as np
import pytest

from tests.support.captures import draft_capture, draft_text, list_sources
from tests.support.media import build_photo, build_recording, build_silence, build_tone, encode_audio


def test_a_typed_source_has_its_untouched_transcript_and_no_media(owner, viewer):
    draft = draft_text(owner, "\n The motion was adjourned. ")

    [source] = list_sources(viewer, draft["id"])

    assert (source["kind"], source["transcript"]) == ("text", "\n The motion was adjourned. ")
    assert source["media"] == source["alignment"] == []


def test_a_signed_url_serves_the_recording_as_uploaded(owner, client):
    recording = build_recording(2, "adts")
    [draft] = draft_capture(owner, "audio", [recording])

    [media] = list_sources(owner, draft["id"])[0]["media"]

    assert client.get(media["url"]).content == recording
    assert (media["contentType"], media["durationSeconds"]) == ("audio/aac", pytest.approx(2, abs=0.2))


def test_each_word_is_aligned_with_its_part_and_time(owner, speech_recognizer):
    speech_recognizer.text = "adjourned"
    second_part = encode_audio(np.concatenate([build_silence(10), build_tone(2)]))
    [draft] = draft_capture(owner, "audio", [build_recording(2), second_part])

    alignment = list_sources(owner, draft["id"])[0]["alignment"]

    assert [(span["start"], span["end"], span["mediaIndex"]) for span in alignment] == [
        (0, 9, 0),
        (10, 19, 1),
    ]
    assert [alignment[1]["startSeconds"], alignment[1]["endSeconds"]] == pytest.approx([10, 12], abs=1)


def test_each_handwritten_line_is_aligned_with_its_page(owner, handwriting_recognizer):
    handwriting_recognizer.text = "Motion adjourned\nCosts reserved"
    [draft] = draft_capture(owner, "photo", [build_photo(), build_photo()])

    [source] = list_sources(owner, draft["id"])

    assert [
        (source["transcript"][span["start"] : span["end"]], span["mediaIndex"])
        for span in source["alignment"]
    ] == [
        ("Motion adjourned", 0),
        ("Costs reserved", 0),
        ("Motion adjourned", 1),
        ("Costs reserved", 1),
    ]
