from contextlib import AsyncExitStack

import httpx
import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.fake_chat_model import FakeChatModel
from dev.fake_mailer import FakeMailer
from dev.fake_push_gateway import FakePushGateway
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.settings import DevSettings
from garita.core.database import Database
from garita.core.logs import configure_logging
from garita.core.settings import Settings
from garita.main import create_app
from garita.services import Services
from garita.worker import create_worker
from tests.factories.accounts import create_user
from tests.helpers.console import sign_in_to_console
from tests.helpers.database import delete_all_rows, restore_shipped_rows, save_shipped_rows
from tests.helpers.server import serve_app

configure_logging()
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def migrated_database():
    async with create_temporary_database(DevSettings().database_url, "garita_test") as url:
        database = Database(url)
        await save_shipped_rows(database)
        yield database
        await database.close()


@pytest.fixture
async def settings(migrated_database, tmp_path):
    """Settings whose database has no rows."""
    await delete_all_rows(migrated_database)
    return Settings(
        database_url=migrated_database.url,
        secret_key="test-secret-key-test-secret-key-test",
        public_url="http://garita.test",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
async def shipped_content(settings, migrated_database):
    """Puts back the rows that the migrations insert."""
    await restore_shipped_rows(migrated_database)


@pytest.fixture
def services():
    """The fakes. A test may replace one, also after the app is created."""
    return Services(FakeMailer(), FakePushGateway(), FakeChatModel(), FakeReceiptVerifier())


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def session(database):
    """Commit what the API must see. Call expire_all or refresh to read what the API wrote."""
    async with database.create_session() as session:
        yield session


@pytest.fixture
async def client(app, settings):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        yield client


@pytest.fixture
async def worker(settings, services):
    worker = create_worker(settings, services)
    yield worker
    await worker.database.close()


@pytest.fixture
async def editor(session):
    return await create_user(session, is_editor=True)


@pytest.fixture
async def console(app, settings, editor):
    """A browser session of `editor`."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        yield await sign_in_to_console(client, editor.email)


@pytest.fixture
async def start_server():
    """Serves an ASGI app on a free loopback port until the test ends, and returns its URL."""
    async with AsyncExitStack() as stack:
        yield lambda app: stack.enter_async_context(serve_app(app))


@pytest.fixture
async def live_client(app, start_server):
    """A client over a real socket, for streams."""
    async with httpx.AsyncClient(base_url=await start_server(app), trust_env=False) as client:
        yield client
