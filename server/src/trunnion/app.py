"""The FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from trunnion.body_limits import BodyLimitMiddleware
from trunnion.database import create_database_engine
from trunnion.errors import ErrorBody, register_error_handlers
from trunnion.logs import RequestLogMiddleware, configure_logging
from trunnion.routers import ROUTERS
from trunnion.settings import Settings
from trunnion.worker import celery_app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application. Without `settings`, they are read from the environment at start."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        engine = create_database_engine(app.state.settings)
        app.state.session_factory = async_sessionmaker(engine, expire_on_commit=False)
        yield
        await engine.dispose()

    app = FastAPI(
        title="Trunnion",
        version=version("trunnion"),
        lifespan=manage_resources,
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_served_app() -> FastAPI:
    """The entry point of each uvicorn worker process."""
    settings = Settings()
    configure_logging(settings.log_level)
    # Binding tasks on first use would race between the threads that enqueue them.
    celery_app.finalize()
    # At the defaults, collecting garbage takes half the time of a response with 10,000 rows.
    gc.freeze()
    gc.set_threshold(50_000)
    return create_app(settings)
