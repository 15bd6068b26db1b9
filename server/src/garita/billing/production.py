"""The production `ReceiptVerifier`, built from the environment."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from cryptography import x509
from pydantic import FilePath, PositiveFloat

from garita.billing.errors import StoreNotConfiguredError, StoreUnavailableError
from garita.billing.products import Store
from garita.billing.stores.app_store import AppStoreVerifier
from garita.billing.stores.play_store import PUBLISHER_SCOPE, PlayStoreVerifier
from garita.billing.stores.pubsub_authenticator import PubSubAuthenticator
from garita.billing.verifier import ReceiptVerifier, SubscriptionState
from garita.core.google_auth import GoogleTokenProvider, read_service_account
from garita.core.settings import ConfigurationError, EnvironmentSettings, load_settings


class BillingSettings(EnvironmentSettings):
    app_store_bundle_id: str = "com.garita.app"
    app_store_root_certificate_path: FilePath | None = None
    play_package_name: str = "com.garita.app"
    play_service_account_path: FilePath | None = None
    play_notification_audience: str | None = None
    play_notification_sender: str | None = None
    play_api_url: str = "https://androidpublisher.googleapis.com"
    play_key_set_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    # Below the app's 15-second timeout, so that the user gets the server's message.
    play_timeout_seconds: PositiveFloat = 10


class StoreReceiptVerifier:
    """Sends each receipt or notification to the verifier of its store."""

    def __init__(self, settings: BillingSettings) -> None:
        self._timeout_seconds = settings.play_timeout_seconds
        self._client = httpx.AsyncClient(timeout=settings.play_timeout_seconds)
        self._app_store = _create_app_store_verifier(settings)
        self._play_store = _create_play_store_verifier(settings, self._client)
        self._authenticator = _create_authenticator(settings, self._client)

    @property
    def stores(self) -> frozenset[Store]:
        verifiers = {Store.APP_STORE: self._app_store, Store.PLAY_STORE: self._play_store}
        return frozenset(store for store, verifier in verifiers.items() if verifier is not None)

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState:
        if store is Store.APP_STORE and self._app_store is not None:
            return self._app_store.verify_transaction(receipt)
        if store is Store.PLAY_STORE and self._play_store is not None:
            async with self._enforce_timeout():
                return await self._play_store.verify_purchase(receipt)
        raise StoreNotConfiguredError(f"store {store} is not configured")

    async def verify_app_store_notification(self, signed_payload: str) -> SubscriptionState | None:
        if self._app_store is None:
            raise StoreNotConfiguredError(f"store {Store.APP_STORE} is not configured")
        return self._app_store.verify_notification(signed_payload)

    async def verify_play_notification(
        self, bearer_token: str, encoded_data: str
    ) -> SubscriptionState | None:
        if self._play_store is None or self._authenticator is None:
            raise StoreNotConfiguredError(f"notifications of {Store.PLAY_STORE} are not configured")
        async with self._enforce_timeout():
            await self._authenticator.verify_token(bearer_token)
            return await self._play_store.verify_notification(encoded_data)

    async def acknowledge_play_purchase(self, state: SubscriptionState) -> None:
        if self._play_store is None:
            raise StoreNotConfiguredError(f"store {Store.PLAY_STORE} is not configured")
        async with self._enforce_timeout():
            await self._play_store.acknowledge_purchase(state)

    async def close(self) -> None:
        await self._client.aclose()

    @asynccontextmanager
    async def _enforce_timeout(self) -> AsyncIterator[None]:
        """Bound a whole exchange with Google. The timeout of httpx applies to each read."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                yield
        except TimeoutError as error:
            raise StoreUnavailableError(
                f"Play did not answer within {self._timeout_seconds} seconds"
            ) from error


def create_receipt_verifier() -> ReceiptVerifier | None:
    """Return None when neither store is configured."""
    settings = load_settings(BillingSettings)
    if settings.app_store_root_certificate_path or settings.play_service_account_path:
        return StoreReceiptVerifier(settings)
    return None


def _create_app_store_verifier(settings: BillingSettings) -> AppStoreVerifier | None:
    certificate_path = settings.app_store_root_certificate_path
    if certificate_path is None:
        return None
    try:
        root_certificate = x509.load_der_x509_certificate(certificate_path.read_bytes())
    except ValueError:
        raise ConfigurationError(f"{certificate_path} is not a certificate in DER form") from None
    return AppStoreVerifier(settings.app_store_bundle_id, root_certificate)


def _create_play_store_verifier(
    settings: BillingSettings, client: httpx.AsyncClient
) -> PlayStoreVerifier | None:
    if settings.play_service_account_path is None:
        return None
    service_account = read_service_account(settings.play_service_account_path)
    return PlayStoreVerifier(
        client,
        GoogleTokenProvider(service_account, PUBLISHER_SCOPE),
        api_url=settings.play_api_url,
        package_name=settings.play_package_name,
    )


def _create_authenticator(
    settings: BillingSettings, client: httpx.AsyncClient
) -> PubSubAuthenticator | None:
    if settings.play_notification_audience is None or settings.play_notification_sender is None:
        return None
    return PubSubAuthenticator(
        client,
        key_set_url=settings.play_key_set_url,
        audience=settings.play_notification_audience,
        sender_email=settings.play_notification_sender,
    )
