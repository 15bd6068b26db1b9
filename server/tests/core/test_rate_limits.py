import asyncio
from datetime import timedelta

import pytest
import time_machine

from garita.core.clock import get_current_time
from garita.core.errors import RateLimitError
from garita.core.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("test", max_attempt_count=3, window=timedelta(minutes=1))


async def count_allowed_attempts(database, subject, attempt_count):
    attempts = (enforce_rate_limit(database, LIMIT, subject) for _ in range(attempt_count))
    return (await asyncio.gather(*attempts, return_exceptions=True)).count(None)


async def test_simultaneous_attempts_pass_only_up_to_the_limit(database):
    assert await count_allowed_attempts(database, "subject", 10) == 3


async def test_subjects_are_counted_apart(database):
    await count_allowed_attempts(database, "first", 4)

    assert await count_allowed_attempts(database, "second", 1) == 1


async def test_count_starts_again_after_the_window(database):
    await count_allowed_attempts(database, "subject", 4)

    with time_machine.travel(get_current_time() + LIMIT.window):
        assert await count_allowed_attempts(database, "subject", 4) == 3


async def test_refusal_says_when_to_retry(database):
    with time_machine.travel(get_current_time(), tick=False):
        await count_allowed_attempts(database, "subject", 3)
        with pytest.raises(RateLimitError) as refusal:
            await enforce_rate_limit(database, LIMIT, "subject")

    assert refusal.value.headers == {"Retry-After": "60"}
