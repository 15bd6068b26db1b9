from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from garita.accounts.models import User
from garita.core.errors import InvalidInputError
from garita.core.pagination import decode_cursor, encode_cursor, fetch_page
from tests.factories.accounts import create_user


@given(st.integers(0, 4_000_000_000_000_000), st.uuids())
def test_cursor_round_trips(microseconds, row_id):
    instant = datetime.fromtimestamp(microseconds / 1e6, UTC)

    assert decode_cursor(encode_cursor(instant, row_id)) == (instant, row_id)


@given(st.text())
def test_arbitrary_cursor_is_refused(cursor):
    with pytest.raises(InvalidInputError):
        decode_cursor(cursor)


async def test_pages_cover_rows_with_equal_times_once(session):
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    users = [await create_user(session, created_at=created_at) for _ in range(4)]
    columns = {"time_column": User.created_at, "id_column": User.id}

    first_rows, cursor = await fetch_page(session, select(User), **columns, cursor=None, limit=2)
    last_rows, cursor = await fetch_page(session, select(User), **columns, cursor=cursor, limit=2)

    assert [*first_rows, *last_rows] == sorted(users, key=lambda user: user.id, reverse=True)
    assert cursor is None
