"""The in-process cache of responses that are the same for everyone."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from cachetools import TTLCache
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.broadcast import send_broadcast

MAX_CACHE_BYTES = 32 * 1024 * 1024
MAX_AGE_SECONDS = 60
ENTRY_OVERHEAD_BYTES = 1024
SESSION_INFO_KEY = "response_cache"

Topics = tuple[str, ...]
Version = tuple[int, ...]


@dataclass(frozen=True, slots=True)
class RenderedResponse:
    status_code: int
    headers: list[tuple[bytes, bytes]]
    body: bytes
    etag: bytes


@dataclass(frozen=True, slots=True)
class _Entry:
    version: Version
    response: RenderedResponse
    byte_count: int


class ResponseCache:
    """An entry is valid while none of its topics has been invalidated since it was requested."""

    channel = "response_invalidations"

    def __init__(self, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._entries: TTLCache[str, _Entry] = TTLCache(
            max_bytes, MAX_AGE_SECONDS, getsizeof=lambda entry: entry.byte_count
        )
        self._renders: dict[tuple[str, Version], asyncio.Task[RenderedResponse]] = {}
        self._invalidation_counts: Counter[str] = Counter()
        self._connection_count = 0
        self._is_connected = False

    def invalidate(self, topics: Topics) -> None:
        self._invalidation_counts.update(topics)

    def receive_broadcast(self, payload: str) -> None:
        self.invalidate((payload,))

    def set_connected(self, is_connected: bool) -> None:
        self._is_connected = is_connected
        self._connection_count += 1

    async def get_or_render(
        self, key: str, topics: Topics, render: Callable[[], Awaitable[RenderedResponse]]
    ) -> RenderedResponse:
        """Return the cached response for key. Simultaneous misses share one call of render."""
        if not self._is_connected:
            return await render()
        version = (self._connection_count, *(self._invalidation_counts[topic] for topic in topics))
        entry = self._entries.get(key)
        if entry is not None and entry.version == version:
            return entry.response
        if (key, version) not in self._renders:
            self._renders[key, version] = asyncio.create_task(self._store(key, version, render))
        return await asyncio.shield(self._renders[key, version])

    async def _store(
        self, key: str, version: Version, render: Callable[[], Awaitable[RenderedResponse]]
    ) -> RenderedResponse:
        try:
            response = await render()
        finally:
            del self._renders[key, version]
        byte_count = len(key) + len(response.body) + ENTRY_OVERHEAD_BYTES
        if response.status_code == 200 and byte_count <= self._entries.maxsize:
            self._entries[key] = _Entry(version, response, byte_count)
        return response


async def invalidate_responses(session: AsyncSession, *topics: str) -> None:
    """Drop the cached responses of topics in every process when the session commits."""
    for topic in topics:
        await send_broadcast(session, ResponseCache.channel, topic)
    # The writing process does not wait for its own broadcast, so a writer reads its own write.
    if local_cache := session.info.get(SESSION_INFO_KEY):
        event.listen(
            session.sync_session, "after_commit", lambda _session: local_cache.invalidate(topics)
        )
