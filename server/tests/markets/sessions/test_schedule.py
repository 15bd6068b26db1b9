from datetime import date

import pytest
import time_machine

from garita.markets.sessions.service import create_trading_schedule


def format_hours(session):
    return f"{session.opens_at:%H:%M}-{session.closes_at:%H:%M}"


def get_forex_hours(day):
    sessions = create_trading_schedule(day).forex_sessions
    return {item.center: format_hours(item) for item in sessions if item.opens_at.date() == day}


def get_exchange_hours(day):
    sessions = create_trading_schedule(day).exchange_sessions
    return next((format_hours(item) for item in sessions if item.opens_at.date() == day), None)


@pytest.mark.parametrize(
    ("day", "london_hours", "new_york_hours"),
    [
        pytest.param(date(2027, 1, 13), "08:00-17:00", "13:00-22:00", id="winter"),
        pytest.param(date(2027, 3, 17), "08:00-17:00", "12:00-21:00", id="only the US in March"),
        pytest.param(date(2027, 7, 14), "07:00-16:00", "12:00-21:00", id="summer"),
        pytest.param(date(2027, 11, 3), "08:00-17:00", "12:00-21:00", id="only the US in November"),
    ],
)
def test_forex_sessions_follow_each_city_clock(day, london_hours, new_york_hours):
    assert get_forex_hours(day) == {
        "tokyo": "00:00-09:00",
        "london": london_hours,
        "new_york": new_york_hours,
    }


@pytest.mark.parametrize("day", [date(2027, 1, 16), date(2027, 1, 17), date(2026, 12, 25)])
def test_forex_has_no_session_on_weekends_and_christmas(day):
    assert get_forex_hours(day) == {}


@pytest.mark.parametrize(
    ("day", "expected_hours"),
    [
        pytest.param(date(2027, 1, 13), "14:30-21:00", id="ordinary day"),
        pytest.param(date(2027, 1, 18), None, id="Martin Luther King Day"),
        pytest.param(date(2027, 3, 26), None, id="Good Friday, when banks open"),
        pytest.param(date(2027, 10, 11), "13:30-20:00", id="Columbus Day, when banks close"),
        pytest.param(date(2027, 11, 11), "14:30-21:00", id="Veterans Day, when banks close"),
        pytest.param(date(2026, 11, 27), "14:30-18:00", id="day after Thanksgiving"),
    ],
)
def test_exchange_follows_its_own_calendar(day, expected_hours):
    assert get_exchange_hours(day) == expected_hours


async def test_route_lists_the_coming_holiday(client):
    with time_machine.travel("2027-01-13T12:00:00Z"):
        schedule = (await client.get("/markets/sessions")).json()

    assert schedule["exchangeHolidays"] == [
        {"startsAt": "2027-01-18T05:00:00Z", "endsAt": "2027-01-19T05:00:00Z"}
    ]
