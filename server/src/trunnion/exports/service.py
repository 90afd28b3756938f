"""Writes an export to a file."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.exports.actions import write_actions
from trunnion.exports.csv_writer import CSV_ENCODING, CsvWriter
from trunnion.exports.readings import write_readings
from trunnion.exports.register import iterate_register_rows, write_register
from trunnion.exports.schemas import ExportContent, ExportRequest, ProgressCallback
from trunnion.exports.scope import select_assets
from trunnion.sites.tree import load_site_tree

# A phone holds a download in memory, so a larger CSV is sent as a ZIP archive.
MAX_UNCOMPRESSED_BYTES = 10 * 1024 * 1024


@dataclass
class OutputFile:
    """`item_count` counts the rows of an export or the pages of a report."""

    path: Path
    item_count: int


def create_file_name(subject: str, content: str, day: date, extension: str) -> str:
    """Return an ASCII name, which every share target and HTTP header accepts."""
    text = unicodedata.normalize("NFKD", f"{subject} {content} {day}".casefold())
    words = re.findall(r"[a-z0-9]+", text.encode("ascii", "ignore").decode())
    return f"{'-'.join(words)}.{extension}"


def compress_file(path: Path) -> Path:
    archive_path = path.with_suffix(".zip")
    with ZipFile(archive_path, "w", ZIP_DEFLATED) as archive:
        archive.write(path, path.name)
    path.unlink()
    return archive_path


async def create_export(
    session: AsyncSession,
    site_id: UUID,
    request: ExportRequest,
    output_directory: Path,
    report_progress: ProgressCallback,
) -> OutputFile:
    tree = await load_site_tree(session, site_id)
    assets = select_assets(tree, request)
    is_narrowed = assets and (request.asset_id or request.point_id)
    path = output_directory / create_file_name(
        assets[0].node.name if is_narrowed else tree.site.name,
        request.translator.translate(f"transfer.export.content.{request.content}"),
        request.end_date,
        "csv",
    )
    with path.open("w", encoding=CSV_ENCODING, newline="") as file:
        writer = CsvWriter(file, request.language)
        match request.content:
            case ExportContent.REGISTER:
                rows = iterate_register_rows(assets, tree.routes)
                row_count = write_register(writer, request.translator, rows)
            case ExportContent.READINGS:
                row_count = await write_readings(session, writer, assets, request, report_progress)
            case ExportContent.ACTIONS:
                row_count = await write_actions(session, writer, assets, request)
    is_large = path.stat().st_size > MAX_UNCOMPRESSED_BYTES
    return OutputFile(compress_file(path) if is_large else path, row_count)
