import time_machine

from garita.core.clock import get_current_time
from garita.core.outbox import MAX_ATTEMPT_COUNT, MAX_RETRY_DELAY


async def exhaust_attempts(worker):
    """Run the worker at as many instants as a message has attempts."""
    with time_machine.travel(get_current_time()) as clock:
        for _ in range(MAX_ATTEMPT_COUNT):
            clock.shift(MAX_RETRY_DELAY)
            await worker.drain_outbox()
