"""A ChatModel that speaks the Chat Completions streaming protocol."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import asdict
from http import HTTPStatus

import aiohttp
from aiohttp.http_exceptions import HttpProcessingError
from pydantic import BaseModel, JsonValue, ValidationError

from garita.assistant.chat_model import ChatModelError, ChatModelOverloadedError, PromptMessage

TRUNCATION_MARK = "…"


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _Chunk(BaseModel):
    choices: list[_Choice] = []
    error: JsonValue = None


def _parse_choice(line: bytes) -> _Choice | None:
    """Return the choice in one line of the stream, or None for a line that has none.

    Lines are read directly, without an SSE parser, because llama.cpp reports failures in a
    non-standard `error` field and a final event may lack its terminating blank line. A
    conforming parser discards both.
    """
    field_name, _, raw_value = line.partition(b":")
    value = raw_value.strip()
    if field_name == b"error":
        raise ChatModelError(f"model stream has an error field: {value!r}")
    if field_name != b"data" or value in (b"", b"[DONE]"):
        return None
    chunk = _Chunk.model_validate_json(value)
    if chunk.error is not None:
        raise ChatModelError(f"model stream has an error chunk: {chunk.error!r}")
    return chunk.choices[0] if chunk.choices else None


def _check_status(response: aiohttp.ClientResponse) -> None:
    if response.status in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE):
        retry_after = response.headers.get("Retry-After")
        raise ChatModelOverloadedError(
            f"model server returned status {response.status}, Retry-After={retry_after}"
        )
    if response.status != HTTPStatus.OK:
        raise ChatModelError(f"model server returned status {response.status}")


async def _read_answer(response: aiohttp.ClientResponse) -> AsyncGenerator[str, None]:
    finish_reason = None
    has_text = False
    async for line in response.content:
        choice = _parse_choice(line)
        if choice is None:
            continue
        if choice.delta.content:
            has_text = has_text or not choice.delta.content.isspace()
            yield choice.delta.content
        finish_reason = choice.finish_reason or finish_reason
    # A reasoning model can spend all of max_tokens before the answer starts.
    if finish_reason == "length" and has_text:
        yield TRUNCATION_MARK
    elif finish_reason != "stop":
        raise ChatModelError(f"model stream ended with finish_reason={finish_reason!r}")


class ChatCompletionsModel:
    def __init__(
        self, *, base_url: str, model_name: str, api_key: str | None, max_tokens: int
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._max_tokens = max_tokens

    async def stream_answer(self, prompt: Sequence[PromptMessage]) -> AsyncGenerator[str, None]:
        body = {
            "model": self._model_name,
            "messages": [asdict(message) for message in prompt],
            "max_tokens": self._max_tokens,
            "stream": True,
        }
        try:
            async with aiohttp.request(
                "POST", self._url, json=body, headers=self._headers, allow_redirects=False
            ) as response:
                _check_status(response)
                async for text in _read_answer(response):
                    yield text
        except (aiohttp.ClientError, HttpProcessingError, ValidationError) as error:
            raise ChatModelError(f"model request failed: {type(error).__name__}") from error

    async def close(self) -> None:
        """Do nothing: each answer opens and closes its own connection."""
