import asyncio

import pytest

from garita.assistant.chat_completions import ChatCompletionsModel
from garita.assistant.chat_model import ChatModelError, ChatModelOverloadedError, PromptMessage
from tests.assistant.mock_model_server import (
    DONE_EVENT,
    encode_delta,
    encode_event,
    run_mock_model_server,
)

PROMPT = [PromptMessage("user", "¿Qué es un pip?")]
STOP_EVENT = encode_delta(finish_reason="stop")


@pytest.fixture
async def model_server():
    async with run_mock_model_server() as server:
        yield server


def create_model(model_server, api_key=None):
    return ChatCompletionsModel(
        base_url=model_server.base_url, model_name="test-model", api_key=api_key, max_tokens=600
    )


async def read_answer(model_server, body_chunks, api_key=None):
    model_server.body_chunks = body_chunks
    model = create_model(model_server, api_key)
    return "".join([text async for text in model.stream_answer(PROMPT)])


async def test_request_follows_the_protocol(model_server):
    await read_answer(model_server, [STOP_EVENT], api_key="secret")

    assert model_server.request_headers["Authorization"] == "Bearer secret"
    assert model_server.request_body == {
        "model": "test-model",
        "messages": [{"role": "user", "content": "¿Qué es un pip?"}],
        "max_tokens": 600,
        "stream": True,
    }


async def test_request_has_no_authorization_without_an_api_key(model_server):
    await read_answer(model_server, [STOP_EVENT])

    assert "Authorization" not in model_server.request_headers


async def test_final_chunk_can_contain_text(model_server):
    body = [encode_delta("Un "), encode_delta("pip", "stop"), DONE_EVENT]

    assert await read_answer(model_server, body) == "Un pip"


@pytest.mark.parametrize(
    "ignored_event",
    [
        encode_delta(None),
        encode_delta(""),
        encode_event({"choices": [{"delta": {"role": "assistant"}}]}),
        encode_event({"choices": [{"delta": {"reasoning_content": "pensando"}}]}),
        encode_event({"choices": [], "usage": {"total_tokens": 9}}),
        b": keep-alive\n\n",
    ],
)
async def test_event_without_content_is_ignored(model_server, ignored_event):
    body = [ignored_event, encode_delta("Hola"), STOP_EVENT, ignored_event, DONE_EVENT]

    assert await read_answer(model_server, body) == "Hola"


async def test_crlf_stream_survives_single_byte_chunks(model_server):
    body = (encode_delta("inflación\u2028📈") + STOP_EVENT).replace(b"\n", b"\r\n")

    assert await read_answer(model_server, [bytes([byte]) for byte in body]) == "inflación\u2028📈"


async def test_unterminated_final_event_is_read(model_server):
    assert await read_answer(model_server, [encode_delta("Hola", "stop").rstrip()]) == "Hola"


async def test_truncated_answer_ends_with_an_ellipsis(model_server):
    assert await read_answer(model_server, [encode_delta("Un pi", "length")]) == "Un pi…"


@pytest.mark.parametrize("content", ["", "\n\n"])
async def test_token_limit_before_any_text_raises(model_server, content):
    with pytest.raises(ChatModelError, match="finish_reason='length'"):
        await read_answer(model_server, [encode_delta(content, "length")])


@pytest.mark.parametrize(
    "ending",
    [
        pytest.param([encode_event({"error": {"code": 500}}), STOP_EVENT], id="error chunk"),
        pytest.param([b'error: {"code":500}\n\n', STOP_EVENT], id="error field"),
        pytest.param([encode_event({"error": {}}), DONE_EVENT], id="done after error"),
        pytest.param([encode_delta("")], id="empty delta then EOF"),
        pytest.param([DONE_EVENT], id="done without finish_reason"),
        pytest.param([encode_delta(finish_reason="content_filter")], id="filtered"),
        pytest.param([b"data: {broken\n\n", STOP_EVENT], id="invalid JSON"),
        pytest.param([b"data: " + b"x" * 2_000_000], id="oversized line"),
    ],
)
async def test_incomplete_stream_raises(model_server, ending):
    with pytest.raises(ChatModelError):
        await read_answer(model_server, [encode_delta("Un "), *ending])


async def test_dropped_connection_raises(model_server):
    model_server.aborts_after_body = True

    with pytest.raises(ChatModelError):
        await read_answer(model_server, [encode_delta("Un ")])


async def test_stopped_server_raises():
    async with run_mock_model_server() as stopped_server:
        pass

    with pytest.raises(ChatModelError):
        await read_answer(stopped_server, [])


@pytest.mark.parametrize("status", [429, 503])
async def test_overload_status_raises_overloaded_error(model_server, status):
    model_server.status = status

    with pytest.raises(ChatModelOverloadedError):
        await read_answer(model_server, [])


@pytest.mark.parametrize("status", [302, 401, 500])
async def test_other_status_is_named_in_the_error(model_server, status):
    model_server.status = status

    with pytest.raises(ChatModelError, match=str(status)):
        await read_answer(model_server, [])


async def test_closing_the_generator_closes_the_connection(model_server):
    model_server.body_chunks = [encode_delta("Un ")]
    model_server.hangs_after_body = True
    chunks = create_model(model_server).stream_answer(PROMPT)
    await anext(chunks)

    await chunks.aclose()

    assert await asyncio.wait_for(model_server.client_disconnected.wait(), timeout=10)
