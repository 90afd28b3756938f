"""The `check-register` and `import-register` commands."""

import json
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.database import run_with_session
from trunnion.i18n import Language, Translator
from trunnion.register.parser import Register, parse_register
from trunnion.register.problems import format_problem
from trunnion.register.schemas import ImportSummary, RegisterColumn, RegisterProblem
from trunnion.register.service import apply_import, preview_import
from trunnion.register.table import MAX_FILE_MEGABYTES, MEGABYTE
from trunnion.settings import DatabaseSettings
from trunnion.sites.models import Site
from trunnion.startup import load_settings, require_current_schema

RegisterPath = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX.")]

app = typer.Typer()


def exit_on_problems(problems: list[RegisterProblem]) -> None:
    for problem in problems:
        typer.echo(format_problem(problem, Translator(Language.ENGLISH)), err=True)
    if problems:
        raise typer.Exit(1)


def load_register(path: Path) -> Register:
    with path.open("rb") as file:
        # One byte more than the limit is enough to refuse a larger file.
        register = parse_register(file.read(MAX_FILE_MEGABYTES * MEGABYTE + 1))
    if register.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(register.ignored_columns)}", err=True)
    exit_on_problems(register.problems)
    return register


@app.command()
def check_register(file: RegisterPath) -> None:
    """Print an asset register's rows as JSON, or its errors. Needs no database."""
    rows = [
        {column: row.values[column] for column in RegisterColumn if column in row.values}
        for row in load_register(file).rows
    ]
    typer.echo(json.dumps(rows, indent=2, ensure_ascii=False))


async def run_import(
    session: AsyncSession, site_id: UUID, register: Register, is_dry_run: bool
) -> ImportSummary:
    site = await session.get(Site, site_id)
    if site is None or site.deleted_at is not None:
        raise typer.BadParameter(f"site {site_id} was not found", param_hint="--site")
    if is_dry_run:
        return await preview_import(session, site_id, register)
    return await apply_import(session, site_id, site.created_by, register)


@app.command()
def import_register(
    file: RegisterPath,
    site: Annotated[UUID, typer.Option(help="The id of the site.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only print the counts.")] = False,
) -> None:
    """Import an asset register into a site, in the name of the site's creator."""
    require_current_schema(load_settings(DatabaseSettings))
    register = load_register(file)
    summary = run_with_session(lambda session: run_import(session, site, register, dry_run))
    exit_on_problems(summary.problems)
    for counts in summary.counts:
        typer.echo(
            f"{counts.entity}s: {counts.created} created, {counts.updated} updated, "
            f"{counts.unchanged} unchanged"
        )
