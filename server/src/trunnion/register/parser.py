"""From a file to the assets and points that it describes. No step needs the database."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from dataclasses import dataclass, field
from typing import Any

from trunnion.points.schemas import Axis
from trunnion.register.cells import BEARING_COLUMNS, format_cell
from trunnion.register.problems import RegisterError, collect_problem
from trunnion.register.rows import POINT_COLUMNS, RegisterRow, Values, parse_rows
from trunnion.register.schemas import ProblemCode, RegisterProblem
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.register.table import read_table
from trunnion.register.text import AREA_SEPARATOR, get_name_key, join_names

ASSET_COLUMNS = [
    Column.AREA,
    Column.ASSET,
    Column.TAG_CODE,
    Column.ASSET_TYPE,
    Column.RPM,
    Column.CRITICALITY,
    *BEARING_COLUMNS,
]


def get_value_key(value: Any) -> Any:
    """Return what `value` is compared by: a name or a path matches in any letter case."""
    if isinstance(value, tuple):
        return tuple(map(get_name_key, value))
    return get_name_key(value) if isinstance(value, str) else value


def format_value(value: Any) -> str:
    return join_names(value, AREA_SEPARATOR) if isinstance(value, tuple) else format_cell(value)


@dataclass
class RegisterRecord:
    """The values that one or more rows give for one record."""

    row_number: int
    values: Values = field(default_factory=dict)
    row_numbers: dict[Column, int] = field(default_factory=dict)

    def merge_values(self, row: RegisterRow, columns: Iterable[Column]) -> None:
        for column in columns:
            if column not in row.values:
                continue
            value = row.values[column]
            first_value = self.values.setdefault(column, value)
            first_row_number = self.row_numbers.setdefault(column, row.number)
            if value != first_value and get_value_key(value) != get_value_key(first_value):
                raise RegisterError(
                    ProblemCode.CONFLICTING_VALUE,
                    column,
                    value=format_value(value),
                    otherValue=format_value(first_value),
                    otherRow=first_row_number,
                )


@dataclass
class RegisterAsset(RegisterRecord):
    points: dict[Hashable, RegisterRecord] = field(default_factory=dict)


@dataclass
class Register:
    """`route_entries` pairs each row that names routes with its point, in file order."""

    rows: list[RegisterRow] = field(default_factory=list)
    assets: list[RegisterAsset] = field(default_factory=list)
    route_entries: list[tuple[RegisterRow, RegisterRecord]] = field(default_factory=list)
    has_axis_column: bool = False
    ignored_columns: list[str] = field(default_factory=list)
    problems: list[RegisterProblem] = field(default_factory=list)


def get_location_key(values: Values) -> Hashable:
    return get_value_key(values.get(Column.AREA, ())), get_name_key(values[Column.ASSET])


def get_point_key(values: Values, includes_axis: bool = True) -> Hashable:
    axis = values.get(Column.AXIS, Axis.NONE) if includes_axis else None
    return get_name_key(values[Column.POINT]), values[Column.TECHNIQUE], axis


def list_asset_keys(rows: list[RegisterRow]) -> list[Hashable]:
    """Key each row by its tag code, which may stand on only one of an asset's rows."""
    location_keys = [get_location_key(row.values) for row in rows]
    tag_keys = [get_value_key(row.values.get(Column.TAG_CODE)) for row in rows]
    latest_tag_keys: dict[Hashable, str | None] = defaultdict(lambda: None)
    for location_key, tag_key in zip(reversed(location_keys), reversed(tag_keys), strict=True):
        latest_tag_keys[location_key] = tag_key or latest_tag_keys[location_key]
    asset_keys: list[Hashable] = []
    for location_key, tag_key in zip(location_keys, tag_keys, strict=True):
        latest_tag_keys[location_key] = tag_key or latest_tag_keys[location_key]
        asset_keys.append(latest_tag_keys[location_key] or location_key)
    return asset_keys


def validate_bearing(asset: RegisterAsset) -> None:
    missing_columns = [column for column in BEARING_COLUMNS if column not in asset.values]
    if 0 < len(missing_columns) < len(BEARING_COLUMNS):
        raise RegisterError(ProblemCode.INCOMPLETE_BEARING, missing_columns[0])


def group_rows(register: Register) -> None:
    assets: dict[Hashable, RegisterAsset] = {}
    for row, asset_key in zip(register.rows, list_asset_keys(register.rows), strict=True):
        with collect_problem(register.problems, row.number):
            asset = assets.setdefault(asset_key, RegisterAsset(row.number))
            asset.merge_values(row, ASSET_COLUMNS)
            if Column.POINT in row.values:
                point_key = get_point_key(row.values)
                point = asset.points.setdefault(point_key, RegisterRecord(row.number))
                point.merge_values(row, POINT_COLUMNS)
                if Column.ROUTE in row.values:
                    register.route_entries.append((row, point))
    register.assets = list(assets.values())
    for asset in register.assets:
        with collect_problem(register.problems, asset.row_number):
            validate_bearing(asset)


def parse_register(content: bytes) -> Register:
    register = Register()
    with collect_problem(register.problems):
        table = read_table(content)
        register.has_axis_column = Column.AXIS in table.columns.values()
        register.ignored_columns = list(table.ignored_headers.values())
        register.rows = parse_rows(table, register.problems)
        group_rows(register)
    register.problems.sort(key=lambda problem: problem.row or 0)
    return register
