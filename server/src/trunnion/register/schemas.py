from enum import StrEnum
from typing import Literal

from trunnion.schemas import Schema

Entity = Literal["area", "asset", "point", "route"]


class RegisterColumn(StrEnum):
    """In export order. A column that holds one attribute of a record has that attribute's name."""

    AREA = "area"
    ASSET = "asset"
    TAG_CODE = "tag_code"
    ASSET_TYPE = "asset_type"
    RPM = "rpm"
    CRITICALITY = "criticality"
    BPFO = "bpfo"
    BPFI = "bpfi"
    BSF = "bsf"
    FTF = "ftf"
    POINT = "point"
    TECHNIQUE = "technique"
    AXIS = "axis"
    UNIT = "unit"
    WARN = "warn"
    ALARM = "alarm"
    LOW_WARN = "low_warn"
    LOW_ALARM = "low_alarm"
    ROUTE = "route"


class ProblemCode(StrEnum):
    """Each has a message under `transfer.problems` in the locale files."""

    FILE_TOO_LARGE = "file_too_large"
    WORKBOOK_TOO_LARGE = "workbook_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    UNREADABLE_FILE = "unreadable_file"
    INVALID_QUOTES = "invalid_quotes"
    NO_HEADER = "no_header"
    NO_ROWS = "no_rows"
    DUPLICATE_COLUMN = "duplicate_column"
    EXTRA_CELL = "extra_cell"
    REQUIRED = "required"
    TOO_LONG = "too_long"
    NOT_A_NUMBER = "not_a_number"
    NOT_AN_INTEGER = "not_an_integer"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    TOO_SMALL = "too_small"
    NOT_POSITIVE = "not_positive"
    TOO_LARGE = "too_large"
    UNKNOWN_ASSET_TYPE = "unknown_asset_type"
    UNKNOWN_TECHNIQUE = "unknown_technique"
    UNKNOWN_AXIS = "unknown_axis"
    UNKNOWN_UNIT = "unknown_unit"
    AREA_TOO_DEEP = "area_too_deep"
    CONFLICTING_VALUE = "conflicting_value"
    INCOMPLETE_BEARING = "incomplete_bearing"
    RPM_REQUIRED = "rpm_required"
    LIMIT_ORDER = "limit_order"
    LOW_LIMIT_UNSUPPORTED = "low_limit_unsupported"
    AMBIGUOUS_RECORD = "ambiguous_record"
    ROUTE_TOO_LONG = "route_too_long"


class RegisterProblem(Schema):
    """`row` counts from 1, as a spreadsheet does. It is null for a problem of the whole file."""

    code: ProblemCode
    row: int | None
    column: RegisterColumn | None
    parameters: dict[str, str]


class ValueChange(Schema):
    column: RegisterColumn
    old_value: float | str | None
    new_value: float | str


class RecordChange(Schema):
    """`parent_name` is the area of an area or an asset, and the asset of a point."""

    entity: Entity
    is_new: bool
    name: str
    parent_name: str
    values: list[ValueChange]
    added_point_count: int


class ChangeCounts(Schema):
    entity: Entity
    created: int
    updated: int
    unchanged: int


class ImportSummary(Schema):
    """`changes` and `problems` are cut to a maximum length. The counts are complete."""

    row_count: int
    ignored_columns: list[str]
    counts: list[ChangeCounts]
    changes: list[RecordChange]
    problem_count: int
    problems: list[RegisterProblem]
