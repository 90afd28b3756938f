"""The `trunnion` command."""

import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from alembic import command
from alembic.config import Config
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.app import create_app
from trunnion.database import create_database_engine
from trunnion.settings import DatabaseSettings
from trunnion.users.schemas import Role
from trunnion.users.service import create_user
from trunnion.worker import run_worker

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.command()
def migrate() -> None:
    """Upgrade the database to the current schema."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


@app.command()
def create_admin(
    email: str,
    display_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an admin account."""

    async def insert_admin() -> None:
        engine = create_database_engine(DatabaseSettings())
        async with AsyncSession(engine) as session, session.begin():
            await create_user(session, email, display_name, Role.ADMIN, password)
        await engine.dispose()

    asyncio.run(insert_admin())


@app.command()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API."""
    uvicorn.run(
        "trunnion.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
    )


@app.command()
def worker(
    concurrency: int = 2,
    beat: Annotated[bool, typer.Option(help="Also schedule the periodic tasks.")] = True,
) -> None:
    """Run background tasks: mail, imports and exports."""
    run_worker(concurrency, has_scheduler=beat)


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
