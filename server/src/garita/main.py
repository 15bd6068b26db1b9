"""The API process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import CapacityLimiter
from fastapi import FastAPI

from garita.console.app import get_upload_limits, mount_console
from garita.core.body_limit import BodyLimitMiddleware
from garita.core.broadcast import BroadcastListener
from garita.core.cached_routes import CachedRoutesMiddleware
from garita.core.database import Database
from garita.core.deferrable_routes import MAX_RUNNING_COUNT, LoadSheddingMiddleware
from garita.core.error_handlers import ERROR_RESPONSES, add_error_handlers
from garita.core.logs import RequestLogMiddleware
from garita.core.pages import STATIC_DIRECTORY, RevalidatedStaticFiles
from garita.core.response_cache import SESSION_INFO_KEY, ResponseCache
from garita.core.settings import Settings
from garita.core.update_stream import UpdateStream
from garita.routes import ROUTERS
from garita.services import Services


def create_app(settings: Settings, services: Services) -> FastAPI:
    response_cache = ResponseCache()
    update_stream = UpdateStream()
    listener = BroadcastListener(settings.database_url, [response_cache, update_stream])
    database = Database(
        settings.database_url, settings.database_pool_size, {SESSION_INFO_KEY: response_cache}
    )

    @asynccontextmanager
    async def hold_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with listener.listen():
            yield
        await services.close()
        await database.close()

    app = FastAPI(
        title="Garita",
        version=version("garita"),
        lifespan=hold_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.database = database
    app.state.update_stream = update_stream
    app.state.deferrable_limiter = CapacityLimiter(MAX_RUNNING_COUNT)

    # First, because each url_for of a console page tries the routes in order.
    mount_console(app, settings, database)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", RevalidatedStaticFiles(directory=STATIC_DIRECTORY))
    add_error_handlers(app)

    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware, get_upload_limits())
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(LoadSheddingMiddleware, app.state.deferrable_limiter, app.routes)
    app.add_middleware(CachedRoutesMiddleware, response_cache, app.routes)
    return app
