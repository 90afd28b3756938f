"""The asset register in the import's format, and its template."""

import io
from collections import defaultdict
from collections.abc import Iterable, Iterator
from uuid import UUID

from trunnion.exports.csv_writer import CSV_ENCODING, CsvWriter
from trunnion.i18n import Translator
from trunnion.nodes.schemas import AssetType
from trunnion.points.schemas import Axis, Technique
from trunnion.register.record_values import get_asset_values, get_point_values
from trunnion.register.rows import Values
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.register.text import AREA_SEPARATOR, ROUTE_SEPARATOR, join_names
from trunnion.routes.models import Route
from trunnion.sites.tree import TreeAsset


def iterate_register_rows(assets: list[TreeAsset], routes: list[Route]) -> Iterator[Values]:
    route_names: dict[UUID, list[str]] = defaultdict(list)
    for route in routes:
        for point_id in route.point_ids:
            route_names[point_id].append(route.name)
    for asset in assets:
        asset_values = get_asset_values(asset)
        if not asset.points:
            yield asset_values
        for point in asset.points:
            yield asset_values | get_point_values(point) | {Column.ROUTE: route_names[point.id]}


def write_register(writer: CsvWriter, translator: Translator, rows: Iterable[Values]) -> int:
    """Return the row count."""
    writer.write_row(translator.translate(f"transfer.columns.{column}") for column in Column)
    row_count = 0
    for values in rows:
        cells = values | {
            Column.AREA: join_names(values[Column.AREA], AREA_SEPARATOR),
            Column.ROUTE: join_names(values.get(Column.ROUTE, []), ROUTE_SEPARATOR),
        }
        for column, prefix in [(Column.ASSET_TYPE, "assetType"), (Column.TECHNIQUE, "technique")]:
            if column in values:
                cells[column] = translator.translate(f"common.{prefix}.{values[column]}")
        if values.get(Column.AXIS) == Axis.NONE:
            del cells[Column.AXIS]
        writer.write_row(cells.get(column) for column in Column)
        row_count += 1
    return row_count


def create_template(translator: Translator) -> bytes:
    """Return the header and the rows of one example asset."""
    asset: Values = {
        Column.AREA: [translator.translate("transfer.template.area")],
        Column.ASSET: translator.translate("transfer.template.asset"),
        Column.TAG_CODE: "P-000",
        Column.ASSET_TYPE: AssetType.ROTATING,
        Column.RPM: 1480,
        Column.CRITICALITY: 3,
        Column.POINT: translator.translate("transfer.template.point"),
        Column.ROUTE: [translator.translate("transfer.template.route")],
    }
    columns = [Column.TECHNIQUE, Column.AXIS, Column.UNIT, Column.WARN, Column.ALARM]
    points = [
        [Technique.VIBRATION, Axis.HORIZONTAL, "mm/s", 4.5, 7.1],
        [Technique.VIBRATION, Axis.AXIAL, "mm/s", 4.5, 7.1],
        [Technique.TEMPERATURE, Axis.NONE, "°C", 75, 90],
    ]
    file = io.StringIO(newline="")
    rows = (asset | dict(zip(columns, point, strict=True)) for point in points)
    write_register(CsvWriter(file, translator.language), translator, rows)
    return file.getvalue().encode(CSV_ENCODING)
