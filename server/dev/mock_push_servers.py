"""Loopback mocks of APNs and FCM, written from their documentation, for tests and benchmarks."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path
from typing import Any, Self, cast

import jwt
from aiohttp import web
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from h2 import events
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.settings import SettingCodes

LOOPBACK_HOST = "127.0.0.1"
MAX_PAYLOAD_BYTES = 4096
APNS_MAX_STREAM_COUNT = 1000
FCM_PROJECT_ID = "garita-test"
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"


@dataclass
class MockRequest:
    token: str
    headers: Mapping[str, str]
    payload: dict[str, Any]


@dataclass
class MockResponse:
    status: int = HTTPStatus.OK
    body: object = None
    headers: dict[str, str] = field(default_factory=dict)


class MockPushServer:
    """Records requests and answers each with the result of `respond`, or never if that is None."""

    def __init__(self) -> None:
        self.url = ""
        self.requests: list[MockRequest] = []
        self.accepted_tokens: list[str] = []
        self.respond: Callable[[MockRequest], MockResponse | None] = lambda _: MockResponse()

    def handle_request(self, request: MockRequest, byte_count: int) -> MockResponse | None:
        self.requests.append(request)
        if byte_count > MAX_PAYLOAD_BYTES:
            return MockResponse(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        response = self.respond(request)
        if response and response.status == HTTPStatus.OK:
            self.accepted_tokens.append(request.token)
        return response


def serialize_private_key(private_key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class ApnsConnection(asyncio.Protocol):
    """One cleartext HTTP/2 connection. An HTTP/1.1 client cannot talk to it."""

    def __init__(self, server: "MockApns") -> None:
        self.server = server
        self.connection = H2Connection(H2Configuration(client_side=False))
        self.streams: dict[int, tuple[dict[str, str], bytearray]] = {}

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self.transport = cast(asyncio.Transport, transport)
        self.server.transports.append(self.transport)
        self.connection.initiate_connection()
        self.connection.update_settings(
            {SettingCodes.MAX_CONCURRENT_STREAMS: APNS_MAX_STREAM_COUNT}
        )
        self.transport.write(self.connection.data_to_send())

    def data_received(self, data: bytes) -> None:
        completed_stream_ids = []
        for event in self.connection.receive_data(data):
            if isinstance(event, events.RequestReceived):
                headers = {name.decode(): value.decode() for name, value in event.headers}
                self.streams[event.stream_id] = (headers, bytearray())
            elif isinstance(event, events.DataReceived):
                self.streams[event.stream_id][1].extend(event.data)
                self.connection.acknowledge_received_data(len(event.data), event.stream_id)
            elif isinstance(event, events.StreamEnded):
                completed_stream_ids.append(event.stream_id)
            elif isinstance(event, events.StreamReset):
                self.streams.pop(event.stream_id, None)
        for stream_id in completed_stream_ids:
            if stream_id in self.streams:
                self.answer_stream(stream_id)
        self.transport.write(self.connection.data_to_send())

    def answer_stream(self, stream_id: int) -> None:
        headers, content = self.streams.pop(stream_id)
        token = headers[":path"].removeprefix("/3/device/")
        request = MockRequest(token, headers, json.loads(content))
        response = self.server.handle_request(request, len(content))
        if response is None:
            return
        self.connection.send_headers(
            stream_id, [(":status", str(response.status))], end_stream=response.body is None
        )
        if response.body is not None:
            body = json.dumps(response.body).encode()
            self.connection.send_data(stream_id, body, end_stream=True)


class MockApns(MockPushServer):
    def __init__(self) -> None:
        super().__init__()
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.transports: list[asyncio.Transport] = []

    @asynccontextmanager
    async def serve(self) -> AsyncIterator[Self]:
        loop = asyncio.get_running_loop()
        server = await loop.create_server(lambda: ApnsConnection(self), LOOPBACK_HOST, 0)
        self.url = f"http://{LOOPBACK_HOST}:{server.sockets[0].getsockname()[1]}"
        try:
            yield self
        finally:
            server.close()
            self.close_connections()

    def close_connections(self) -> None:
        for transport in self.transports:
            transport.abort()

    def write_credentials(self, directory: Path) -> dict[str, str]:
        """Write the signing key and return the `PushSettings` fields that use this mock."""
        key_path = directory / "apns.p8"
        key_path.write_text(serialize_private_key(self.private_key))
        return {
            "apns_key_path": str(key_path),
            "apns_key_id": "KEY123",
            "apns_team_id": "TEAM123",
            "apns_bundle_id": "test.garita",
            "apns_url": self.url,
        }


class MockFcm(MockPushServer):
    """Serves `messages:send` and the OAuth token endpoint."""

    def __init__(self) -> None:
        super().__init__()
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.assertions: list[dict[str, Any]] = []
        self.access_token: str | None = None
        self.token_endpoint_status: int = HTTPStatus.OK

    @asynccontextmanager
    async def serve(self) -> AsyncIterator[Self]:
        application = web.Application()
        application.router.add_post("/token", self.issue_access_token)
        application.router.add_post(
            f"/v1/projects/{FCM_PROJECT_ID}/messages:send", self.receive_message
        )
        runner = web.AppRunner(
            application, access_log=None, handler_cancellation=True, shutdown_timeout=0.1
        )
        await runner.setup()
        await web.TCPSite(runner, LOOPBACK_HOST, 0, backlog=1024).start()
        self.url = f"http://{LOOPBACK_HOST}:{runner.addresses[0][1]}"
        try:
            yield self
        finally:
            await runner.cleanup()

    async def issue_access_token(self, request: web.Request) -> web.Response:
        if self.token_endpoint_status != HTTPStatus.OK:
            return web.Response(status=self.token_endpoint_status)
        form = await request.post()
        if form["grant_type"] != JWT_BEARER_GRANT:
            raise web.HTTPBadRequest
        public_key = jwt.Key.load(self.private_key.public_key(), "RS256")
        self.assertions.append(
            jwt.decode(str(form["assertion"]), public_key, ["RS256"], audience=f"{self.url}/token")
        )
        self.access_token = self.access_token or f"access-token-{len(self.assertions)}"
        return web.json_response({"access_token": self.access_token, "expires_in": 3599})

    async def receive_message(self, request: web.Request) -> web.Response:
        if request.headers.get("Authorization") != f"Bearer {self.access_token}":
            raise web.HTTPUnauthorized
        content = await request.read()
        payload = json.loads(content)
        mock_request = MockRequest(payload["message"]["token"], request.headers, payload)
        response = self.handle_request(mock_request, len(content))
        if response is None:
            return await asyncio.Future[web.Response]()
        return web.json_response(
            response.body or {}, status=response.status, headers=response.headers
        )

    def write_credentials(self, directory: Path) -> dict[str, str]:
        """Write the service account and return the `PushSettings` fields that use this mock."""
        key_path = directory / "service-account.json"
        service_account = {
            "project_id": FCM_PROJECT_ID,
            "client_email": "push@garita.test",
            "private_key": serialize_private_key(self.private_key),
            "token_uri": f"{self.url}/token",
        }
        key_path.write_text(json.dumps(service_account))
        return {"fcm_service_account_path": str(key_path), "fcm_url": self.url}


def build_apns_error(status: int, reason: str, **fields: object) -> MockResponse:
    return MockResponse(status, {"reason": reason, **fields})


def build_fcm_error(
    status: int, error_code: str, headers: dict[str, str] | None = None
) -> MockResponse:
    detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    return MockResponse(status, {"error": {"code": status, "details": [detail]}}, headers or {})
