import asyncio
import inspect
import socket
from contextlib import asynccontextmanager, nullcontext

import uvicorn


class _EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_app(app):
    """Serve app on a free loopback port, without its lifespan, and yield the URL."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
    server = _EmbeddedServer(config)
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        task = asyncio.create_task(server.serve([server_socket]))
        await wait_until(lambda: server.started)
        try:
            yield url
        finally:
            server.should_exit = True
            await task


async def wait_until(condition, timeout_seconds=30):
    """Poll condition, which may be async, until it returns a true value, and return that value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.01)
