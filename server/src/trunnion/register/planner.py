"""Compares a parsed register with a site. An empty cell keeps the stored value."""

from collections import defaultdict
from collections.abc import Hashable
from typing import Any
from uuid import UUID, uuid4

from trunnion.nodes.models import Node
from trunnion.nodes.schemas import AssetType, Bearing, NodeKind
from trunnion.points.models import Point
from trunnion.points.schemas import Axis, Technique
from trunnion.register.cells import BEARING_COLUMNS, LIMIT_COLUMNS
from trunnion.register.parser import (
    Register,
    RegisterAsset,
    RegisterRecord,
    get_point_key,
    get_value_key,
)
from trunnion.register.plan import ImportPlan, PlannedWrite
from trunnion.register.problems import RegisterError, collect_problem
from trunnion.register.record_values import (
    ASSET_ATTRIBUTE_COLUMNS,
    POINT_ATTRIBUTE_COLUMNS,
    get_asset_values,
    get_point_values,
)
from trunnion.register.rows import Values, validate_limit_order
from trunnion.register.schemas import Entity, ProblemCode
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.register.site_index import AssetIndex, get_only_match, group_by
from trunnion.routes.models import Route
from trunnion.routes.schemas import MAX_ROUTE_POINT_COUNT
from trunnion.sites.tree import AreaPath, SiteTree, TreeAsset, format_area_path

DEFAULT_CRITICALITY = 3
DEFAULT_ROUTE_INTERVAL_DAYS = 30
DEFAULT_VISUAL_LIMITS = {Column.WARN: 3.0, Column.ALARM: 4.0}


def list_changed_values(old_values: Values, values: Values) -> Values:
    return {
        column: value
        for column, value in values.items()
        if get_value_key(value) != get_value_key(old_values.get(column))
    }


def get_attributes(values: Values, columns: list[Column]) -> dict[str, Any]:
    return {column.value: values[column] for column in columns if column in values}


class ImportPlanner:
    def __init__(self, register: Register, tree: SiteTree) -> None:
        self.register = register
        self.tree = tree
        self.plan = ImportPlan()
        self.asset_index = AssetIndex(tree, register)
        self.areas_by_key = group_by(tree.areas, lambda area: get_value_key(area[0]))
        self.area_ids: dict[Hashable, UUID | None] = {(): None}
        self.point_ids_by_row: dict[int, UUID] = {}
        self.default_limits = {Technique.VISUAL: DEFAULT_VISUAL_LIMITS} | {
            default.technique: {Column.WARN: default.warn, Column.ALARM: default.alarm}
            for default in tree.site.alarm_defaults
        }

    def create_plan(self) -> ImportPlan:
        for entry in self.register.assets:
            with collect_problem(self.plan.problems, entry.row_number):
                self.plan_points(entry, self.plan_asset(entry.values))
        self.plan_routes()
        return self.plan

    def add_insert(self, entity: Entity, record: Node | Point, parent_name: str) -> None:
        self.plan.writes.append(PlannedWrite(entity, record, True, record.name, parent_name))

    def add_update(self, write: PlannedWrite) -> None:
        if write.attributes:
            self.plan.writes.append(write)
        else:
            self.plan.unchanged_counts[write.entity] += 1

    def plan_area(self, path: AreaPath) -> UUID | None:
        """Return the id of the area at `path`, and plan it and its parents if they are new."""
        key = get_value_key(path)
        if key not in self.area_ids:
            parent_id = self.plan_area(path[:-1])
            if match := get_only_match(self.areas_by_key[key], Column.AREA, path[-1]):
                area = match[1]
                self.plan.unchanged_counts["area"] += 1
            else:
                area = Node(id=uuid4(), kind=NodeKind.AREA, name=path[-1], parent_id=parent_id)
                self.add_insert("area", area, format_area_path(path[:-1]))
            self.area_ids[key] = area.id
        return self.area_ids[key]

    def get_asset_attributes(self, values: Values) -> dict[str, Any]:
        attributes = get_attributes(values, ASSET_ATTRIBUTE_COLUMNS)
        if Column.ASSET in values:
            attributes["name"] = values[Column.ASSET]
        if Column.AREA in values:
            attributes["parent_id"] = self.plan_area(values[Column.AREA])
        return attributes

    def plan_asset(self, values: Values) -> TreeAsset:
        asset = self.asset_index.find_asset(values)
        old_values = get_asset_values(asset) if asset else {}
        default_type = AssetType.ROTATING if Column.RPM in values else AssetType.STATIC
        defaults = {Column.ASSET_TYPE: default_type, Column.CRITICALITY: DEFAULT_CRITICALITY}
        merged: Values = {Column.AREA: ()} | defaults | old_values | values
        if merged[Column.ASSET_TYPE] == AssetType.ROTATING and Column.RPM not in merged:
            raise RegisterError(ProblemCode.RPM_REQUIRED, Column.RPM)
        self.plan_area(merged[Column.AREA])
        area_name = format_area_path(merged[Column.AREA])
        changed_values = list_changed_values(old_values, values) if asset else merged
        attributes = self.get_asset_attributes(changed_values)
        if changed_values.keys() & BEARING_COLUMNS:
            attributes["bearing"] = Bearing(**get_attributes(merged, BEARING_COLUMNS))
        if asset is None:
            node = Node(id=uuid4(), kind=NodeKind.ASSET, **attributes)
            self.add_insert("asset", node, area_name)
            return TreeAsset(node, merged[Column.AREA], [])
        name = asset.node.name
        self.add_update(
            PlannedWrite(
                "asset", asset.node, False, name, area_name, attributes, old_values, changed_values
            )
        )
        return asset

    def build_point(self, values: Values, asset_id: UUID, sort_index: int) -> Point:
        defaults: Values = {Column.AXIS: Axis.NONE, Column.UNIT: ""}
        if not values.keys() & LIMIT_COLUMNS:
            defaults |= self.default_limits.get(values[Column.TECHNIQUE], {})
        return Point(
            id=uuid4(),
            asset_id=asset_id,
            name=values[Column.POINT],
            ad_hoc=False,
            sort_index=sort_index,
            **get_attributes(defaults | values, POINT_ATTRIBUTE_COLUMNS),
        )

    def plan_point_update(self, entry: RegisterRecord, point: Point, asset_name: str) -> None:
        old_values = get_point_values(point)
        validate_limit_order(old_values | entry.values)
        changed_values = list_changed_values(old_values, entry.values)
        attributes = get_attributes(changed_values, POINT_ATTRIBUTE_COLUMNS)
        self.add_update(
            PlannedWrite(
                "point",
                point,
                False,
                point.name,
                asset_name,
                attributes,
                old_values,
                changed_values,
            )
        )

    def plan_points(self, asset_entry: RegisterAsset, asset: TreeAsset) -> None:
        has_axis = self.register.has_axis_column
        points_by_key = group_by(
            asset.points, lambda point: get_point_key(get_point_values(point), has_axis)
        )
        sort_index = max((point.sort_index for point in asset.points), default=-1)
        for entry in asset_entry.points.values():
            with collect_problem(self.plan.problems, entry.row_number):
                matches = points_by_key[get_point_key(entry.values, has_axis)]
                point = get_only_match(matches, Column.POINT, entry.values[Column.POINT])
                if point is None:
                    sort_index += 1
                    point = self.build_point(entry.values, asset.node.id, sort_index)
                    self.add_insert("point", point, asset.node.name)
                else:
                    self.plan_point_update(entry, point, asset.node.name)
                self.point_ids_by_row[entry.row_number] = point.id

    def plan_route(self, name: str, route: Route | None, point_ids: list[UUID]) -> None:
        """Append the points that the route lacks. No point is removed or reordered."""
        old_ids = route.point_ids if route else []
        new_ids = list(dict.fromkeys(old_ids + point_ids))
        if len(new_ids) > MAX_ROUTE_POINT_COUNT:
            raise RegisterError(
                ProblemCode.ROUTE_TOO_LONG, Column.ROUTE, value=name, max=MAX_ROUTE_POINT_COUNT
            )
        record = route or Route(
            id=uuid4(), name=name, point_ids=new_ids, interval_days=DEFAULT_ROUTE_INTERVAL_DAYS
        )
        write = PlannedWrite("route", record, route is None, record.name)
        write.added_point_count = len(new_ids) - len(old_ids)
        write.attributes = {"point_ids": new_ids} if write.added_point_count else {}
        self.add_update(write)

    def plan_routes(self) -> None:
        first_mentions: dict[str, tuple[int, str]] = {}
        point_ids: dict[str, list[UUID]] = defaultdict(list)
        for row, entry in self.register.route_entries:
            # A point with a problem has no id.
            if point_id := self.point_ids_by_row.get(entry.row_number):
                for name in row.values[Column.ROUTE]:
                    first_mentions.setdefault(get_value_key(name), (row.number, name))
                    point_ids[get_value_key(name)].append(point_id)
        routes_by_key = group_by(self.tree.routes, lambda route: get_value_key(route.name))
        for key, (row_number, name) in first_mentions.items():
            with collect_problem(self.plan.problems, row_number):
                route = get_only_match(routes_by_key[key], Column.ROUTE, name)
                self.plan_route(name, route, point_ids[key])
