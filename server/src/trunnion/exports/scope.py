"""The part of a site that an export covers."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal

from trunnion.exports.csv_writer import CsvValue
from trunnion.exports.schemas import ExportRequest
from trunnion.sites.tree import SiteTree, TreeAsset, format_area_path

ASSET_HEADERS = ["columns.area", "columns.asset", "columns.tag_code", "columns.point"]


def select_assets(tree: SiteTree, request: ExportRequest) -> list[TreeAsset]:
    assets = [asset for asset in tree.assets if request.asset_id in (None, asset.node.id)]
    if request.point_id is None:
        return assets
    return [
        replace(asset, points=[point])
        for asset in assets
        for point in asset.points
        if point.id == request.point_id
    ]


def get_asset_cells(asset: TreeAsset) -> list[CsvValue]:
    return [format_area_path(asset.area_path), asset.node.name, asset.node.tag_code]


def build_id_filter(column: SQLColumnExpression[UUID], ids: list[UUID]) -> ColumnElement[bool]:
    """Unlike `in_`, this sends one parameter, however many `ids` there are."""
    return column == any_(literal(ids, ARRAY(Uuid)))
