from tests.helpers.console import parse_page

FED_FORM = {
    "target_low": "2,25",
    "target_high": "2.5",
    "next_meeting": "2099-09-21",
    **{f"{name}-{index}": "" for name in ("prices", "decision_days") for index in range(4)},
    **{f"probabilities-{index}": "" for index in range(8)},
}


async def get_fed_probabilities(client):
    ranges = (await client.get("/markets/fed")).json()["ranges"]
    return {item["changeBasisPoints"]: item["probability"] for item in ranges}


async def test_fed_form_derives_probabilities_from_typed_prices(console, client):
    await console.submit("/fed", {**FED_FORM, "prices-1": "97,4475", "prices-2": "96.940"})

    assert await get_fed_probabilities(client) == {50: "10.0", 75: "90.0"}


async def test_fed_form_takes_entered_probabilities(console, client):
    await console.submit("/fed", {**FED_FORM, "probabilities-2": "22%", "probabilities-3": "78"})

    assert await get_fed_probabilities(client) == {-25: "22", 0: "78"}


async def test_fed_form_names_the_missing_month_and_keeps_the_input(console):
    page = parse_page(await console.submit("/fed", {**FED_FORM, "prices-1": "97,4475"}))

    assert "octubre de 2099" in page.css_first("[role=alert]").text()
    assert page.css_first("#prices-1").attributes["value"] == "97,4475"


async def test_sentiment_form_reads_its_time_in_puerto_rico(console, client):
    await console.submit("/sentiment", {"value": "0", "as_of": "2026-03-31T09:30"})

    snapshot = (await client.get("/markets/sentiment")).json()
    assert (snapshot["value"], snapshot["updatedAt"]) == (0, "2026-03-31T13:30:00Z")


async def test_sentiment_form_refuses_a_future_time(console):
    response = await console.submit("/sentiment", {"value": "50", "as_of": "2100-01-01T09:30"})

    assert "futuro" in parse_page(response).css_first("#as_of-error").text()
