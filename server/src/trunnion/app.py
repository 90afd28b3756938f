"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from trunnion.database import create_database_engine
from trunnion.errors import ErrorBody, register_error_handlers
from trunnion.routers import ROUTERS
from trunnion.settings import Settings

MAX_BODY_BYTES = 11 * 1024 * 1024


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
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
