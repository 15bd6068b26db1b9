import pytest

from tests.factories.accounts import create_api_key_headers

SEPTEMBER_2022 = {
    "targetLow": "2.25",
    "targetHigh": "2.50",
    "nextMeeting": "2022-09-21",
    "asOf": "2022-09-21T12:00:00Z",
    "futures": [
        {"month": "2022-09", "price": "97.4475", "decisionDay": 21},
        {"month": "2022-10", "price": "96.9400", "decisionDay": None},
    ],
}
CERTAIN_HOLD = {"futures": [], "probabilities": [{"changeBasisPoints": 0, "probability": "100"}]}


@pytest.fixture
async def ingest(client, session):
    headers = await create_api_key_headers(session)
    return lambda *items: client.post("/ingest/fed", json={"readings": items}, headers=headers)


async def test_snapshot_is_null_before_the_first_reading(client):
    assert (await client.get("/markets/fed")).json() is None


async def test_ingest_needs_an_api_key(client):
    response = await client.post("/ingest/fed", json={"readings": [SEPTEMBER_2022]})

    assert response.status_code == 401


async def test_futures_give_the_probability_of_each_range(client, ingest):
    await client.get("/markets/fed")
    await ingest(SEPTEMBER_2022)

    snapshot = (await client.get("/markets/fed")).json()

    assert (snapshot["probCut"], snapshot["probHold"], snapshot["probHike"]) == ("0", "0", "100.0")
    assert [tuple(item.values()) for item in snapshot["ranges"]] == [
        (50, "2.75", "3.00", "10.0"),
        (75, "3.00", "3.25", "90.0"),
    ]


async def test_price_noise_at_the_zero_bound_gives_a_certain_hold(ingest):
    futures = [
        {"month": "2022-09", "price": "99.9200", "decisionDay": 21},
        {"month": "2022-10", "price": "99.9250", "decisionDay": None},
    ]

    response = await ingest(
        {**SEPTEMBER_2022, "targetLow": "0", "targetHigh": "0.25", "futures": futures}
    )

    assert response.json()["probHold"] == "100"


async def test_older_reading_does_not_replace_a_newer_one(ingest):
    await ingest(SEPTEMBER_2022)

    response = await ingest({**SEPTEMBER_2022, **CERTAIN_HOLD, "asOf": "2022-09-01T12:00:00Z"})

    assert response.json()["probHike"] == "100.0"


async def test_batch_with_a_bad_item_stores_nothing(client, ingest):
    await ingest(SEPTEMBER_2022, {**SEPTEMBER_2022, "targetHigh": "1.00"})

    assert (await client.get("/markets/fed")).json() is None


@pytest.mark.parametrize(
    ("changes", "expected_detail"),
    [
        ({"asOf": "2100-01-01T00:00:00Z"}, "asOf must not be in the future"),
        ({"asOf": "2022-09-22T12:00:00Z"}, "nextMeeting must not be before asOf"),
        ({"nextMeeting": "2022-09-22"}, "decisionDay of 2022-09 must be 22"),
        ({"futures": []}, "exactly one of futures and probabilities"),
        ({"futures": SEPTEMBER_2022["futures"] * 2}, "list the month 2022-09 once"),
        (
            {"futures": [], "probabilities": CERTAIN_HOLD["probabilities"] * 2},
            "each changeBasisPoints once",
        ),
        (
            {
                "targetLow": "0",
                "futures": [],
                "probabilities": [{"changeBasisPoints": -25, "probability": "100"}],
            },
            "below zero",
        ),
    ],
)
async def test_inconsistent_reading_is_refused(ingest, changes, expected_detail):
    response = await ingest({**SEPTEMBER_2022, **changes})

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]
