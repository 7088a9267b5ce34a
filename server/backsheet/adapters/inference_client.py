"""Calls a self-hosted server that has an OpenAI-compatible API."""

from collections.abc import Mapping, Sequence
from typing import TypeVar

import httpx2
from pydantic import BaseModel, Field, ValidationError

from backsheet.adapters.protocols import InferenceError, UnusableOutputError

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class Transcription(BaseModel):
    text: str


class ChatMessage(BaseModel):
    content: str | None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class InferenceClient:
    """Every method raises InferenceError unless the server gives a complete, well-formed reply."""

    def __init__(
        self, base_url: str, model: str, api_key: str | None = None, timeout_seconds: float = 60
    ) -> None:
        """`base_url` may be given with or without its final `/v1`."""
        self._model = model
        # A redirect or an environment proxy would send client data to a host that is not configured.
        self._http_client = httpx2.Client(
            base_url=base_url.rstrip("/").removesuffix("/v1"),
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            timeout=timeout_seconds,
            follow_redirects=False,
            trust_env=False,
        )

    def complete_chat(self, messages: Sequence[Mapping[str, object]], **options: object) -> str:
        """Return the reply's text. `options` are further request fields, such as `response_format`."""
        body = {"model": self._model, "messages": messages, "temperature": 0, **options}
        request = self._http_client.build_request("POST", "/v1/chat/completions", json=body)
        choice = self._send_request(request, ChatCompletion).choices[0]
        if choice.finish_reason not in (None, "stop") or choice.message.content is None:
            raise UnusableOutputError(f"the reply is incomplete: finish_reason={choice.finish_reason}")
        return choice.message.content

    def transcribe_wav(self, wav: bytes, prompt: str) -> str:
        request = self._http_client.build_request(
            "POST",
            "/v1/audio/transcriptions",
            data={
                "model": self._model,
                "language": "en",
                "prompt": prompt,
                "response_format": "json",
                "temperature": "0",
            },
            files={"file": ("audio.wav", wav, "audio/wav")},
        )
        return self._send_request(request, Transcription).text

    def _send_request(self, request: httpx2.Request, reply_type: type[ReplyT]) -> ReplyT:
        # The causes are dropped, because their messages can quote the reply.
        path = request.url.path
        try:
            response = self._http_client.send(request)
        except httpx2.HTTPError as error:
            raise InferenceError(f"{path} failed with {type(error).__name__}") from None
        if not response.is_success:
            raise InferenceError(f"{path} returned status_code={response.status_code}")
        try:
            return reply_type.model_validate_json(response.content)
        except ValidationError:
            raise InferenceError(f"{path} returned a body that is not a {reply_type.__name__}") from None
