"""OAuth access tokens for a Google service account (RFC 7523)."""

import asyncio
import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from garita.core.settings import ConfigurationError

ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 300
REQUEST_TIMEOUT_SECONDS = 10


class GoogleAuthError(Exception):
    """The token endpoint was unreachable or refused the service account."""


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str = "https://oauth2.googleapis.com/token"


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


def read_service_account(key_path: Path) -> ServiceAccount:
    try:
        return ServiceAccount.model_validate_json(key_path.read_bytes())
    except ValidationError:
        # The validation error quotes the file, which holds a private key.
        raise ConfigurationError(f"{key_path} is not a service account's JSON key file") from None


class GoogleTokenProvider:
    """Caches one access token for `scope` and renews it shortly before it expires."""

    def __init__(self, service_account: ServiceAccount, scope: str) -> None:
        self._service_account = service_account
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._scope = scope
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._renewal_timestamp = 0.0

    async def get_access_token(self) -> str:
        """Return a valid access token, or raise `GoogleAuthError`."""
        async with self._lock:
            if time.time() >= self._renewal_timestamp:
                response = await self._request_token()
                self._access_token = response.access_token
                self._renewal_timestamp = time.time() + response.expires_in - EXPIRY_MARGIN_SECONDS
            return self._access_token

    def invalidate_access_token(self) -> None:
        """Make the next `get_access_token` call request a new token."""
        self._renewal_timestamp = 0.0

    async def _request_token(self) -> TokenResponse:
        token_uri = self._service_account.token_uri
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": self._sign_assertion(),
        }
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = await client.post(token_uri, data=form)
            return TokenResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise GoogleAuthError(f"token request to {token_uri} failed: {error!r}") from error

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._service_account.client_email,
            "scope": self._scope,
            "aud": self._service_account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._signing_key, algorithm="RS256")
