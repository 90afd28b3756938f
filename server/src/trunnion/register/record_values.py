"""Stored records as the values of register columns, for comparison and for export."""

from trunnion.points.models import Point
from trunnion.register.cells import LIMIT_COLUMNS
from trunnion.register.rows import Values
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.sites.tree import TreeAsset

ASSET_ATTRIBUTE_COLUMNS = [Column.TAG_CODE, Column.ASSET_TYPE, Column.RPM, Column.CRITICALITY]
POINT_ATTRIBUTE_COLUMNS = [Column.TECHNIQUE, Column.AXIS, Column.UNIT, *LIMIT_COLUMNS]


def read_attributes(record: object, columns: list[Column]) -> Values:
    return {column: value for column in columns if (value := getattr(record, column)) is not None}


def get_asset_values(asset: TreeAsset) -> Values:
    return {
        Column.AREA: asset.area_path,
        Column.ASSET: asset.node.name,
        **read_attributes(asset.node, ASSET_ATTRIBUTE_COLUMNS),
        **{Column(name): order for name, order in asset.node.bearing or []},
    }


def get_point_values(point: Point) -> Values:
    return {Column.POINT: point.name, **read_attributes(point, POINT_ATTRIBUTE_COLUMNS)}
