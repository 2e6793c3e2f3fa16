"""A streaming client for an OpenAI-compatible chat server: llama.cpp, Ollama or vLLM."""

from collections.abc import Iterator
from typing import Literal, TypedDict

import httpx
from httpx_sse import EventSource, ServerSentEvent
from pydantic import BaseModel, ValidationError

from sceneway.ai.settings import AiSettings

CONNECT_TIMEOUT_SECONDS = 5

ErrorCode = Literal["model_busy", "model_timeout", "model_failed"]


class ChatMessage(TypedDict):
    role: Literal["system", "user"]
    content: str


class LanguageModelError(Exception):
    """The message never quotes the model server, whose errors can contain script text."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class Delta(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    delta: Delta = Delta()
    finish_reason: str | None = None


class Chunk(BaseModel):
    choices: list[Choice] = []
    error: object = None


class Completion:
    """One request, on its own connection. Closing it makes the model stop generating."""

    def __init__(self, client: httpx.Client, payload: dict[str, object]) -> None:
        self._client = client
        self._payload = payload
        self.finish_reason: str | None = None

    def stream_text(self) -> Iterator[str]:
        try:
            with self._client.stream("POST", "chat/completions", json=self._payload) as response:
                if not response.is_success:
                    status = response.status_code
                    code: ErrorCode = "model_busy" if status in (429, 503) else "model_failed"
                    raise LanguageModelError(code, f"The model answered with status {status}.")
                yield from self._parse_events(EventSource(response).iter_sse())
        except httpx.TimeoutException:
            raise LanguageModelError("model_timeout", "The model sent nothing in time.") from None
        except (httpx.HTTPError, ValidationError) as error:
            message = f"Reading from the model raised {type(error).__name__}."
            raise LanguageModelError("model_failed", message) from None

    def close(self) -> None:
        self._client.close()

    def _parse_events(self, events: Iterator[ServerSentEvent]) -> Iterator[str]:
        """Yield the text of an event stream. Only a finish_reason and then [DONE] mean success."""
        for event in events:
            if event.data == "[DONE]" and self.finish_reason is not None:
                return
            chunk = Chunk.model_validate_json(event.data)
            if chunk.error is not None:
                raise LanguageModelError("model_failed", "The model reported an error mid-stream.")
            for choice in chunk.choices:
                self.finish_reason = choice.finish_reason or self.finish_reason
                if choice.delta.content:
                    yield choice.delta.content
        raise LanguageModelError("model_failed", "The model's stream ended before [DONE].")


class LanguageModel:
    def __init__(
        self,
        base_url: str,
        model_name: str,
        settings: AiSettings,
        transport: httpx.BaseTransport | None = None,
    ) -> None:
        self._base_url = base_url
        self._model_name = model_name
        self._settings = settings
        self._transport = transport
        # Loading the certificate store takes longer than the rest of a request's set-up.
        self._ssl_context = httpx.create_ssl_context()

    def create_completion(self, messages: list[ChatMessage]) -> Completion:
        settings = self._settings
        api_key = settings.llm_api_key
        client = httpx.Client(
            base_url=self._base_url,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=httpx.Timeout(
                settings.llm_stall_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS
            ),
            transport=self._transport,
            verify=self._ssl_context,
        )
        payload: dict[str, object] = {
            "model": self._model_name,
            "messages": messages,
            "max_tokens": settings.llm_max_tokens,
            "stream": True,
        }
        return Completion(client, payload)
