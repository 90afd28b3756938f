"""Checks that a command runs first. Each failure ends the command with a one-line message."""

import tempfile
from pathlib import Path
from typing import NoReturn, TypeVar

import typer
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from trunnion.database import CONNECT_ARGUMENTS
from trunnion.errors import get_validation_message
from trunnion.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        exit_with_error(
            "; ".join(
                f"{str(details['loc'][0]).upper()}: {get_validation_message(details)}"
                for details in error.errors()
            )
        )


def get_schema_revision(settings: DatabaseSettings) -> str | None:
    url = settings.sqlalchemy_url
    engine = create_engine(url, poolclass=NullPool, connect_args=CONNECT_ARGUMENTS)
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision()
    except DBAPIError as error:
        exit_with_error(f"DATABASE_URL: cannot connect: {str(error.orig).splitlines()[0]}")


def require_current_schema(settings: DatabaseSettings) -> None:
    revision = get_schema_revision(settings)
    expected_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    if revision != expected_revision:
        exit_with_error(
            f'the schema revision is {revision}, not {expected_revision}: run "trunnion migrate"'
        )


def require_writable_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=media_directory).close()
    except OSError as error:
        exit_with_error(f"MEDIA_DIRECTORY: cannot write to {media_directory}: {error.strerror}")
