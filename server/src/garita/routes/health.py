from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from garita.core.access import Public
from garita.core.dependencies import DatabaseSession
from garita.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", dependencies=[Public])
async def get_health(session: DatabaseSession) -> Health:
    """Answers 200 when this process can query PostgreSQL, and 503 when it cannot."""
    await session.execute(select(1))
    return Health()
