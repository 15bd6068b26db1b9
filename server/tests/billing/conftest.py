import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from garita.billing.production import BillingSettings, StoreReceiptVerifier
from garita.core.clock import get_current_time
from tests.billing.account_client import AccountClient
from tests.billing.app_store_signer import BUNDLE_ID, AppStoreSigner
from tests.billing.play_store_mock import AUDIENCE, PACKAGE_NAME, SENDER_EMAIL, PlayStoreMock
from tests.factories.accounts import create_auth_headers, create_user


@pytest.fixture
def now():
    return get_current_time().replace(microsecond=0)


@pytest.fixture(scope="session")
def signer():
    return AppStoreSigner()


@pytest.fixture
async def play_store():
    mock = PlayStoreMock()
    async with mock.server:
        yield mock
        mock.responses_enabled.set()


@pytest.fixture
def billing_settings(tmp_path, signer, play_store):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(signer.root.public_bytes(Encoding.DER))
    service_account_path = tmp_path / "service-account.json"
    service_account_path.write_text(play_store.create_service_account_json())
    return BillingSettings(
        app_store_bundle_id=BUNDLE_ID,
        app_store_root_certificate_path=certificate_path,
        play_package_name=PACKAGE_NAME,
        play_service_account_path=service_account_path,
        play_notification_audience=AUDIENCE,
        play_notification_sender=SENDER_EMAIL,
        play_api_url=play_store.url,
        play_key_set_url=f"{play_store.url}/certs",
        play_timeout_seconds=60,
    )


@pytest.fixture
def services(services, billing_settings):
    """The production verifier, with the generated root certificate and the Play mock."""
    services.receipt_verifier = StoreReceiptVerifier(billing_settings)
    return services


@pytest.fixture
def create_account(client, session, settings):
    async def create():
        user = await create_user(session)
        return AccountClient(client, user, await create_auth_headers(session, settings, user))

    return create


@pytest.fixture
async def account(create_account):
    return await create_account()
