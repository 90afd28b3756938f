"""The declarative base, the engine and the per-request transaction."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from pydantic import TypeAdapter
from sqlalchemy import ARRAY, DateTime, Dialect, MetaData, Text, TypeDecorator, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from trunnion.settings import DatabaseSettings

CONNECT_ARGUMENTS = {"connect_timeout": 10}
# FOR NO KEY UPDATE: excludes concurrent updates of a row, but not inserts that reference it.
ROW_LOCK: dict[str, Any] = {"key_share": True}

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
    }


class ValidatedJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of the Pydantic-compatible `value_type`."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_python(value)


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=CONNECT_ARGUMENTS,
    )


@asynccontextmanager
async def open_session_factory(
    settings: DatabaseSettings,
) -> AsyncIterator[async_sessionmaker[AsyncSession]]:
    """Yield a session factory whose connections belong to the running event loop."""
    engine = create_database_engine(settings)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


def run_with_session(work: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `work` from synchronous code, such as a task or a command, and commit."""

    async def run_and_commit() -> ResultT:
        async with open_session_factory(DatabaseSettings()) as factory, factory() as session:
            result = await work(session)
            await session.commit()
            return result

    return asyncio.run(run_and_commit())


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


# The "function" scope commits before the response is sent, so a 2xx status implies durability.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
