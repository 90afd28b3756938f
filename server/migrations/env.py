from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import create_engine

import trunnion.routers  # noqa: F401 (the import registers every model)
from trunnion.database import Base, ValidatedJson
from trunnion.settings import DatabaseSettings


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `ValidatedJson` as JSONB, so that migrations import no application code."""
    if isinstance(item, ValidatedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def include_name(name: str | None, kind: str, parent_names: Any) -> bool:
    """Skip the tables that Celery's PostgreSQL transport creates."""
    return not (kind == "table" and name in {"kombu_queue", "kombu_message"})


engine = create_engine(DatabaseSettings().sqlalchemy_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_item,
        include_name=include_name,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
