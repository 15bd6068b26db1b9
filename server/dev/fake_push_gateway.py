# PENDING(alerts)
from fastapi import APIRouter

router = APIRouter()


class FakePushGateway:
    async def close(self) -> None: ...
