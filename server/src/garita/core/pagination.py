"""Keyset paging, newest first, by an instant and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from garita.core.errors import InvalidInputError
from garita.core.schemas import Instant

RowT = TypeVar("RowT")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

Cursor = Annotated[str | None, Query(max_length=200, description="A page's nextCursor.")]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

_KEY_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Instant, UUID])


def encode_cursor(instant: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(_KEY_ADAPTER.dump_json((instant, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(
            "cursor is not the nextCursor of an earlier page", code="invalid_cursor"
        ) from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    *,
    time_column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[RowT], str | None]:
    """Return the rows of statement that follow cursor, and the cursor of the next page."""
    if cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)
    rows = (await session.scalars(statement)).all()
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    next_cursor = encode_cursor(
        getattr(last_row, time_column.key), getattr(last_row, id_column.key)
    )
    return rows[:limit], next_cursor
