import pytest

from tests.factories.accounts import create_auth_headers, create_user

URL = "/me/alert-preferences"
PREFERENCES = {
    "types": ["CPI", "other"],
    "minImportance": 2,
    "countries": ["US", "PR"],
    "briefings": ["close"],
}


@pytest.fixture
async def headers(session, settings):
    return await create_auth_headers(session, settings, await create_user(session))


async def test_new_account_has_the_six_named_types_at_importance_3(client, headers):
    response = await client.get(URL, headers=headers)

    assert response.json() == {
        "types": ["CPI", "NFP", "FED", "GDP", "FOMC", "ECB"],
        "minImportance": 3,
        "countries": [],
        "briefings": [],
    }


async def test_latest_saved_preferences_are_returned(client, headers):
    await client.put(URL, headers=headers, json={"types": [], "minImportance": 1})
    await client.put(URL, headers=headers, json=PREFERENCES)

    assert (await client.get(URL, headers=headers)).json() == PREFERENCES


async def test_preferences_of_another_account_are_unchanged(client, session, settings, headers):
    other_headers = await create_auth_headers(session, settings, await create_user(session))

    await client.put(URL, headers=headers, json=PREFERENCES)

    assert (await client.get(URL, headers=other_headers)).json()["minImportance"] == 3


@pytest.mark.parametrize(
    "invalid_field",
    [
        {"minImportance": 0},
        {"minImportance": 4},
        {"types": ["PMI"]},
        {"countries": ["usa"]},
        {"briefings": ["news"]},
    ],
)
async def test_invalid_preferences_are_refused(client, headers, invalid_field):
    response = await client.put(URL, headers=headers, json=PREFERENCES | invalid_field)

    assert response.status_code == 422


async def test_guest_is_refused(client):
    assert (await client.get(URL)).status_code == 401
