"""Authentication of the Pub/Sub push requests that carry Play's notifications."""

import httpx
import jwt
from cachetools import TTLCache

from garita.billing.errors import StoreUnavailableError, UnauthenticatedNotificationError

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
KEY_SET_TTL_SECONDS = 300
CLOCK_SKEW_SECONDS = 60


class PubSubAuthenticator:
    def __init__(
        self, client: httpx.AsyncClient, *, key_set_url: str, audience: str, sender_email: str
    ) -> None:
        self._client = client
        self._key_set_url = key_set_url
        self._audience = audience
        self._sender_email = sender_email
        self._key_sets: TTLCache[str, jwt.PyJWKSet] = TTLCache(maxsize=1, ttl=KEY_SET_TTL_SECONDS)

    async def verify_token(self, bearer_token: str) -> None:
        """Raise unless Google issued `bearer_token` to the configured sender for this audience."""
        try:
            key_id = jwt.get_unverified_header(bearer_token)["kid"]
            key_set = await self._get_key_set()
            claims = jwt.decode(
                bearer_token,
                key_set[key_id],
                algorithms=["RS256"],
                audience=self._audience,
                issuer=GOOGLE_ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
        except (jwt.PyJWTError, KeyError) as error:
            raise UnauthenticatedNotificationError(f"bearer token is invalid: {error!r}") from error

        if claims.get("email") != self._sender_email or claims.get("email_verified") is not True:
            raise UnauthenticatedNotificationError("email claim is not the configured sender")

    async def _get_key_set(self) -> jwt.PyJWKSet:
        key_set = self._key_sets.get(self._key_set_url)
        if key_set is None:
            try:
                response = await self._client.get(self._key_set_url)
                key_set = jwt.PyJWKSet.from_dict(response.raise_for_status().json())
            except (httpx.HTTPError, ValueError, jwt.PyJWTError) as error:
                raise StoreUnavailableError(f"key set request failed: {error!r}") from error
            self._key_sets[self._key_set_url] = key_set
        return key_set
