"""The `trunnion` command."""

import json
from typing import Annotated

import typer
import uvicorn
from alembic import command
from alembic.config import Config
from pydantic import ValidationError

from trunnion.app import create_app
from trunnion.database import run_with_session
from trunnion.errors import ApiError, get_validation_message
from trunnion.logs import configure_logging
from trunnion.register import cli as register_cli
from trunnion.settings import DatabaseSettings, Settings, WorkerSettings
from trunnion.startup import (
    ALEMBIC_CONFIG_PATH,
    exit_with_error,
    get_schema_revision,
    load_settings,
    require_current_schema,
    require_writable_directory,
)
from trunnion.sync import service as sync_service
from trunnion.users.schemas import AdminCreate
from trunnion.users.service import insert_admin
from trunnion.worker import run_worker

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(register_cli.app)


@app.command()
def migrate() -> None:
    """Upgrade the database to the current schema."""
    settings = load_settings(DatabaseSettings)
    previous_revision = get_schema_revision(settings)
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
    typer.echo(f"Schema revision: {previous_revision or 'none'} -> {get_schema_revision(settings)}")


@app.command()
def create_admin(
    email: str,
    display_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
    all_sites: Annotated[bool, typer.Option(help="Grant every existing site.")] = False,
) -> None:
    """Create an admin account."""
    require_current_schema(load_settings(DatabaseSettings))
    try:
        admin = AdminCreate(email=email, display_name=display_name, password=password)
        run_with_session(lambda session: insert_admin(session, admin, has_all_sites=all_sites))
    except ValidationError as error:
        details = error.errors()[0]
        exit_with_error(f"{details['loc'][0]}: {get_validation_message(details)}")
    except ApiError as error:
        exit_with_error(str(error))
    typer.echo(f"Created the admin {admin.email}")


@app.command()
def serve(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API."""
    settings = load_settings(Settings)
    require_current_schema(settings)
    require_writable_directory(settings.media_directory)
    configure_logging(settings.log_level)
    uvicorn.run(
        "trunnion.app:create_served_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        # On a busy machine a worker needs more than the default 5 s to import the application.
        timeout_worker_healthcheck=60,
        # Longer than the idle timeout of proxies and clients, so that none reuses a closed socket.
        timeout_keep_alive=75,
    )


@app.command()
def worker(
    concurrency: Annotated[int, typer.Option(min=1)] = 2,
    beat: Annotated[bool, typer.Option(help="Also schedule the periodic tasks.")] = True,
) -> None:
    """Run background tasks: mail, imports and exports."""
    settings = load_settings(WorkerSettings)
    require_current_schema(settings)
    require_writable_directory(settings.media_directory)
    run_worker(concurrency, has_scheduler=beat)


@app.command()
def rotate_epoch() -> None:
    """Run this after a restore: phones send their records again and reload."""
    require_current_schema(load_settings(DatabaseSettings))
    typer.echo(f"Sync epoch: {run_with_session(sync_service.rotate_epoch)}")


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
