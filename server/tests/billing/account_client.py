from datetime import datetime


class AccountClient:
    """Calls the billing routes as one signed-in user."""

    def __init__(self, client, user, headers):
        self.id = user.id
        self.email = user.email
        self._client = client
        self._headers = headers

    async def submit_receipt(self, store, receipt):
        body = {"store": store, "receipt": receipt}
        return await self._client.post("/billing/receipts", json=body, headers=self._headers)

    async def get_entitlement(self):
        response = await self._client.get("/me/entitlement", headers=self._headers)
        return response.raise_for_status().json()

    async def get_tier(self):
        return (await self.get_entitlement())["tier"]

    async def get_expiry(self):
        return datetime.fromisoformat((await self.get_entitlement())["expiresAt"])
