"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from mezanino.core.body_limit import BodyLimitMiddleware
from mezanino.core.database import create_database_engine
from mezanino.core.error_handlers import ErrorRead, register_error_handlers
from mezanino.core.idempotency import RepeatedRequestError, replay_response
from mezanino.core.request_log import RequestLogMiddleware
from mezanino.core.runtime import Runtime
from mezanino.core.services import Services
from mezanino.core.settings import Settings
from mezanino.routers import ROUTERS

POOL_TIMEOUT_SECONDS = 8


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Mezanino",
        version=version("mezanino"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorRead}, "5XX": {"model": ErrorRead}},
        docs_url=None,
        redoc_url=None,
        # These logs would hold exception messages, which quote users' input.
        telemetry={"logs": False},
    )
    app.state.runtime = Runtime(settings, services, engine)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.exception_handler(RepeatedRequestError)(replay_response)
    for router in ROUTERS:
        app.include_router(router)
    return app
