import pytest
from sqlalchemy import MetaData, func, select

from garita.accounts.models import User
from tests.factories.accounts import PASSWORD, create_auth_headers, create_user

# A column with one of these names holds a person's data, so its table must be deleted with them.
PERSONAL_COLUMN_NAMES = {"user_id", "email", "auth_session_id"}

# Outlives the account, without its user_id, so that a refunded receipt stays refunded. The privacy
# policy says so, and must mention any table added here.
DETACHED_TABLE_NAMES = ["subscriptions"]


async def delete_account(client, headers, password=PASSWORD):
    return await client.request("DELETE", "/me", json={"password": password}, headers=headers)


@pytest.fixture
async def tables(database):
    """The tables that the migrations create, as PostgreSQL describes them."""
    metadata = MetaData()
    async with database.engine.connect() as connection:
        await connection.run_sync(metadata.reflect)
    return metadata.sorted_tables


def list_owned_tables(tables):
    """Return users and the tables that its deletion cascades to. Parents come first in tables."""
    owned_tables = []
    for table in tables:
        parents = {key.column.table for key in table.foreign_keys if key.ondelete == "CASCADE"}
        if table.name == "users" or parents.intersection(owned_tables):
            owned_tables.append(table)
    return owned_tables


def list_references(tables, referenced_tables):
    keys = [key for table in tables for key in table.foreign_keys]
    return [key for key in keys if key.column.table in referenced_tables]


async def test_deletion_cascades_to_every_table_with_a_users_data(tables):
    owned_tables = list_owned_tables(tables)
    referring_tables = {key.parent.table for key in list_references(tables, owned_tables)}
    personal_tables = {table for table in tables if PERSONAL_COLUMN_NAMES & set(table.c.keys())}

    surviving_tables = (referring_tables | personal_tables).difference(owned_tables)

    assert sorted(table.name for table in surviving_tables) == DETACHED_TABLE_NAMES


async def test_no_reference_blocks_the_deletion(tables):
    references = list_references(tables, list_owned_tables(tables))

    blocking_columns = [
        str(key.parent) for key in references if key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


async def test_deletion_leaves_no_row_of_the_user(
    client, session, tables, user, headers, read_mailed_code
):
    await client.post("/auth/reset-code", json={"email": user.email})
    await read_mailed_code()

    await delete_account(client, headers)

    rows = [row for table in tables for row in await session.execute(select(table))]
    assert [row for row in rows if user.id in row or user.email in str(row)] == []


async def test_deletion_revokes_the_token(client, headers):
    assert (await delete_account(client, headers)).status_code == 204
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_deletion_keeps_other_accounts(client, session, settings, headers):
    other_user_headers = await create_auth_headers(session, settings, await create_user(session))

    await delete_account(client, headers)

    assert (await client.get("/me", headers=other_user_headers)).status_code == 200


async def test_wrong_password_deletes_nothing(client, headers):
    response = await delete_account(client, headers, "wrong password")

    assert (response.status_code, response.json()["code"]) == (422, "incorrect_password")
    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_email_can_sign_up_again(client, session, user, headers):
    await delete_account(client, headers)

    await client.post("/auth/sign-up", json={"email": user.email, "password": PASSWORD})

    assert await session.scalar(select(func.count()).where(User.id != user.id)) == 1
