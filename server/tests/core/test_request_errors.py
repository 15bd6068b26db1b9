import httpx

from garita.core.body_limit import DEFAULT_MAX_BODY_SIZE
from garita.main import create_app
from tests.factories.accounts import create_api_key_headers

CHUNK = b" " * 65536


async def test_unknown_path_has_the_error_shape(client):
    assert (await client.get("/unknown")).json() == {
        "code": "not_found",
        "detail": "Not Found",
        "message": "No encontramos lo que buscas.",
    }


async def test_browser_gets_an_error_page(client):
    response = await client.get("/unknown", headers={"Accept": "text/html,*/*;q=0.8"})

    assert response.status_code == 404
    assert response.headers["content-type"].startswith("text/html")


async def test_invalid_field_gets_a_spanish_sentence(client, session):
    headers = await create_api_key_headers(session)

    response = await client.post(
        "/ingest/sentiment", json={"readings": [{"value": 101}]}, headers=headers
    )

    assert response.json()["fields"] == {"value": "Debe ser 100 o menos."}


async def test_body_with_an_oversized_declared_length_is_refused(client):
    response = await client.post("/ingest/sentiment", content=b" " * (DEFAULT_MAX_BODY_SIZE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_body_without_a_length_is_not_read_whole(client):
    sent_chunks = []

    async def stream_chunks():
        for _ in range(1000):
            sent_chunks.append(CHUNK)
            yield CHUNK

    response = await client.post("/ingest/sentiment", content=stream_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert len(sent_chunks) == DEFAULT_MAX_BODY_SIZE // len(CHUNK) + 1


async def test_unreachable_database_gives_503(settings, services, unused_tcp_port):
    settings.database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/garita"
    transport = httpx.ASGITransport(create_app(settings, services))

    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
