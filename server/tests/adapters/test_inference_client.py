import pytest

from backsheet.adapters.inference_client import InferenceClient
from backsheet.adapters.protocols import InferenceError
from tests.support.inference_stub import FAULTY_REPLIES, StubReply, build_chat_reply, run_inference_stub


@pytest.fixture
def unconfigured_stub():
    with run_inference_stub() as stub:
        yield stub


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/"])
def test_a_request_names_the_model_and_carries_the_api_key(inference_stub, suffix):
    inference_stub.reply = StubReply({"text": "Adjourned."})
    client = InferenceClient(inference_stub.url.removesuffix("/v1") + suffix, "large-v3", "test-key")

    client.transcribe_wav(b"RIFF", "")

    [request] = inference_stub.requests
    assert (request.path, request.headers["Authorization"]) == ("/v1/audio/transcriptions", "Bearer test-key")
    assert request.read_form()["model"] == b"large-v3"


@pytest.mark.parametrize("fault", FAULTY_REPLIES)
def test_a_faulty_transcription_reply_raises_an_inference_error(inference_stub, fault):
    inference_stub.reply = FAULTY_REPLIES[fault]

    with pytest.raises(InferenceError):
        inference_stub.create_client(timeout_seconds=0.3).transcribe_wav(b"RIFF", "")


def test_a_reply_that_reached_the_token_limit_is_refused(inference_stub):
    inference_stub.reply = build_chat_reply("The motion was", finish_reason="length")

    with pytest.raises(InferenceError, match="finish_reason=length"):
        inference_stub.create_client().complete_chat([])


def test_a_redirect_is_not_followed(inference_stub, unconfigured_stub):
    inference_stub.reply = StubReply(status_code=307, headers={"Location": unconfigured_stub.url})

    with pytest.raises(InferenceError):
        inference_stub.create_client().complete_chat([])

    assert unconfigured_stub.requests == []


def test_a_proxy_in_the_environment_is_ignored(inference_stub, unconfigured_stub, monkeypatch):
    monkeypatch.setenv("http_proxy", unconfigured_stub.url)
    monkeypatch.setenv("no_proxy", "")
    inference_stub.reply = build_chat_reply("Adjourned.")

    inference_stub.create_client().complete_chat([])

    assert unconfigured_stub.requests == []
