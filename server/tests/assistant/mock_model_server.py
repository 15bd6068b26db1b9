"""A loopback Chat Completions server that replays scripted bytes."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from aiohttp import web
from aiohttp.test_utils import TestServer

DONE_EVENT = b"data: [DONE]\n\n"


def encode_event(payload):
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def encode_delta(content=None, finish_reason=None):
    choice = {"index": 0, "delta": {"content": content}, "finish_reason": finish_reason}
    return encode_event({"choices": [choice]})


@dataclass
class MockModelServer:
    base_url: str = ""
    status: int = 200
    body_chunks: list[bytes] = field(default_factory=list)
    hangs_after_body: bool = False
    aborts_after_body: bool = False
    request_headers: dict = field(default_factory=dict)
    request_body: dict = field(default_factory=dict)
    client_disconnected: asyncio.Event = field(default_factory=asyncio.Event)

    async def handle_request(self, request):
        self.request_headers = dict(request.headers)
        self.request_body = await request.json()
        response = web.StreamResponse(status=self.status)
        response.content_type = "text/event-stream"
        await response.prepare(request)
        for chunk in self.body_chunks:
            await response.write(chunk)
        if self.aborts_after_body:
            request.transport.close()
        if self.hangs_after_body:
            try:
                await asyncio.Future()
            finally:
                self.client_disconnected.set()
        return response


@asynccontextmanager
async def run_mock_model_server():
    mock = MockModelServer()
    application = web.Application()
    application.router.add_post("/v1/chat/completions", mock.handle_request)
    async with TestServer(application) as server:
        mock.base_url = str(server.make_url("/v1"))
        yield mock
