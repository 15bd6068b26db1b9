"""A loopback server with Google's token endpoint, signing keys and Android Publisher API."""

import asyncio
import base64
import json
import time
from datetime import timedelta

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

PACKAGE_NAME = "com.example.garita"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
AUDIENCE = "https://garita.example/billing/notifications/play-store"
SENDER_EMAIL = "pubsub@garita.example"
ACCESS_TOKEN = "publisher-access-token"
KEY_ID = "key-1"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayStoreMock:
    def __init__(self):
        self.purchases = {}
        self.error_response = None
        self.acknowledgement_error_response = None
        self.acknowledged_tokens = []
        self.token_request_count = 0
        # Purchase requests wait here, so a test can make the store hang by clearing it.
        self.responses_enabled = asyncio.Event()
        self.responses_enabled.set()
        self.received_tokens = asyncio.Queue()

        application = web.Application()
        application.router.add_post("/token", self._issue_access_token)
        application.router.add_get("/certs", self._list_keys)
        application.router.add_get(
            PURCHASES_PATH + "/subscriptionsv2/tokens/{token}", self._get_purchase
        )
        application.router.add_post(
            PURCHASES_PATH + "/subscriptions/{product_id}/tokens/{token}:acknowledge",
            self._acknowledge_purchase,
        )
        self.server = TestServer(application, host="127.0.0.1")

    @property
    def url(self):
        return str(self.server.make_url(""))

    def create_service_account_json(self):
        private_key = PRIVATE_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        return json.dumps(
            {
                "project_id": "garita",
                "client_email": "publisher@garita.example",
                "private_key": private_key.decode(),
                "token_uri": f"{self.url}/token",
            }
        )

    def set_purchase(
        self,
        token,
        expiry_time,
        *,
        state="ACTIVE",
        product_id="garita.premium.monthly",
        account_id=None,
        **fields,
    ):
        self.purchases[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": "2024-01-01T12:00:00.123Z",
            "lineItems": [
                {
                    "productId": product_id,
                    "expiryTime": expiry_time.isoformat(),
                    "autoRenewingPlan": {"autoRenewEnabled": True} if state == "ACTIVE" else {},
                }
            ],
            **fields,
        }
        if account_id is not None:
            identifiers = {"obfuscatedExternalAccountId": str(account_id)}
            self.purchases[token]["externalAccountIdentifiers"] = identifiers

    async def _issue_access_token(self, request):
        self.token_request_count += 1
        form = await request.post()
        public_key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
        claims = jwt.decode(form["assertion"], public_key, audience=f"{self.url}/token")
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            raise web.HTTPBadRequest
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    async def _list_keys(self, _request):
        key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
        return web.json_response({"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]})

    async def _get_purchase(self, request):
        token = request.match_info["token"]
        purchase = self.purchases.get(token)
        self.received_tokens.put_nowait(token)
        await self.responses_enabled.wait()
        if self.error_response is not None:
            return self.error_response
        require_access_token(request)
        if purchase is None:
            raise web.HTTPBadRequest
        return web.json_response(purchase)

    async def _acknowledge_purchase(self, request):
        if self.acknowledgement_error_response is not None:
            return self.acknowledgement_error_response
        require_access_token(request)
        token = request.match_info["token"]
        purchase = self.purchases[token]
        if request.match_info["product_id"] != purchase["lineItems"][0]["productId"]:
            raise web.HTTPBadRequest
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        purchase.pop("outOfAppPurchaseContext", None)
        self.acknowledged_tokens.append(token)
        return web.Response(status=204)


def require_access_token(request):
    if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
        raise web.HTTPUnauthorized


def sign_push_token(*, key=PRIVATE_KEY, key_id=KEY_ID, lifetime=timedelta(hours=1), **claims):
    """Sign the bearer token of a Pub/Sub push request."""
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": AUDIENCE,
        "email": SENDER_EMAIL,
        "email_verified": True,
        "exp": int(time.time() + lifetime.total_seconds()),
    }
    return jwt.encode(default_claims | claims, jwt.Key.load(key, "RS256"), headers={"kid": key_id})


def encode_notification(**fields):
    notification = {"version": "1.0", "packageName": PACKAGE_NAME, **fields}
    return base64.b64encode(json.dumps(notification).encode()).decode()
