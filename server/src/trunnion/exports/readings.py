"""Readings as CSV. They are streamed from a server-side cursor, so memory stays flat."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.exports.csv_writer import CsvValue, CsvWriter
from trunnion.exports.schemas import ExportRequest, ProgressCallback
from trunnion.exports.scope import ASSET_HEADERS, build_id_filter, get_asset_cells
from trunnion.i18n import Translator
from trunnion.points.schemas import Axis
from trunnion.readings.models import Reading
from trunnion.sites.tree import TreeAsset
from trunnion.users.models import User

BATCH_SIZE = 5000

METRIC_NAMES = ["rpm", "acceleration_rms", "acceleration_peak", "crest_factor", "envelope_rms"]
FIELD_NAMES = ["grease_grams", "oil_type", "viscosity_cst", "iso_code", "notes"]
VALUE_NAMES = [
    *["time", "value", "unit", "status", "excluded", "off_route", "taken_by", "fmax", "lines"],
    *METRIC_NAMES,
    *["result", "reference_temperature", *FIELD_NAMES],
]
HEADERS = [
    *ASSET_HEADERS,
    "columns.technique",
    "columns.axis",
    *(f"readingColumns.{name}" for name in VALUE_NAMES),
]
# Plain columns load several times faster than `Reading` objects.
SELECTED_COLUMNS: list[Any] = [
    Reading.point_id,
    Reading.taken_at,
    Reading.technique,
    Reading.overall,
    Reading.unit,
    Reading.status,
    Reading.exclusion_reason,
    Reading.off_route,
    Reading.fmax,
    Reading.lines,
    Reading.metrics,
    Reading.fields,
    User.display_name,
]


def get_value_cells(
    row: Row[*tuple[Any, ...]], request: ExportRequest, translator: Translator
) -> list[CsvValue]:
    translate = translator.translate
    unit = request.get_unit(row.technique, row.unit)
    fields, metrics = row.fields, row.metrics
    passed, reference = fields.get("passed"), fields.get("reference_temperature")
    return [
        row.taken_at.astimezone(request.time_zone),
        None if row.overall is None else unit.convert_to_display(row.overall),
        unit.symbol,
        translate(f"common.status.{row.status}"),
        row.exclusion_reason and translate(f"entry.exclusionReason.{row.exclusion_reason}"),
        translate("transfer.yes") if row.off_route else None,
        row.display_name,
        row.fmax,
        row.lines,
        *(getattr(metrics, name, None) for name in METRIC_NAMES),
        None if passed is None else translate("common.pass" if passed else "common.fail"),
        None if reference is None else unit.convert_to_display(reference),
        *(fields.get(name) for name in FIELD_NAMES),
    ]


def get_point_cells(assets: list[TreeAsset], translator: Translator) -> dict[UUID, list[CsvValue]]:
    return {
        point.id: [
            *get_asset_cells(asset),
            point.name,
            translator.translate(f"common.technique.{point.technique}"),
            None if point.axis == Axis.NONE else point.axis,
        ]
        for asset in assets
        for point in asset.points
    }


async def write_readings(
    session: AsyncSession,
    writer: CsvWriter,
    assets: list[TreeAsset],
    request: ExportRequest,
    report_progress: ProgressCallback,
) -> int:
    """Write the readings, oldest first, and return their count."""
    translator = request.translator
    cells_by_point = get_point_cells(assets, translator)
    filters = [
        build_id_filter(Reading.point_id, list(cells_by_point)),
        Reading.deleted_at.is_(None),
        request.build_filter(Reading.taken_at),
    ]
    expected_count = await session.scalar(select(func.count()).where(*filters)) or 1
    result = await session.stream(
        select(*SELECTED_COLUMNS)
        .join(User, User.id == Reading.user_id)
        .where(*filters)
        .order_by(Reading.taken_at, Reading.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    writer.write_row(
        translator.translate(f"transfer.{key}", timeZone=request.time_zone) for key in HEADERS
    )
    row_count = 0
    async for rows in result.partitions():
        for row in rows:
            value_cells = get_value_cells(row, request, translator)
            writer.write_row(cells_by_point[row.point_id] + value_cells)
        row_count += len(rows)
        await report_progress(min(row_count / expected_count, 1))
    return row_count
