"""From a table's cells to validated rows in stored units."""

from dataclasses import dataclass
from typing import Any

from trunnion.errors import InvalidFieldError
from trunnion.points.models import Point
from trunnion.points.schemas import Technique
from trunnion.points.service import validate_limits
from trunnion.register.cells import (
    LIMIT_COLUMNS,
    NUMBER_ADAPTERS,
    format_cell,
    is_placeholder,
    parse_cell,
    validate_value,
)
from trunnion.register.keywords import COLUMNS, UNITS
from trunnion.register.numbers import find_decimal_separator
from trunnion.register.problems import RegisterError, collect_problem
from trunnion.register.schemas import ProblemCode, RegisterProblem
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.register.table import Table
from trunnion.register.text import get_keyword_key
from trunnion.units import CONVERTIBLE_UNITS, STORED_UNITS

POINT_COLUMNS = [Column.POINT, Column.TECHNIQUE, Column.AXIS, Column.UNIT, *LIMIT_COLUMNS]
LOW_LIMIT_TECHNIQUES = [Technique.TEMPERATURE, Technique.PROCESS]

# An empty cell has no entry.
Values = dict[Column, Any]


@dataclass
class RegisterRow:
    number: int
    values: Values


def validate_required_values(values: Values) -> None:
    required_columns = [Column.ASSET]
    if any(column in values for column in [*POINT_COLUMNS, Column.ROUTE]):
        required_columns += [Column.POINT, Column.TECHNIQUE]
    for column in required_columns:
        if column not in values:
            raise RegisterError(ProblemCode.REQUIRED, column)


def validate_limit_values(values: Values) -> None:
    for column in (Column.LOW_WARN, Column.LOW_ALARM):
        if column in values and values[Column.TECHNIQUE] not in LOW_LIMIT_TECHNIQUES:
            raise RegisterError(ProblemCode.LOW_LIMIT_UNSUPPORTED, column)
    validate_limit_order(values)


def validate_limit_order(values: Values) -> None:
    try:
        validate_limits(Point(**{column.value: values.get(column) for column in LIMIT_COLUMNS}))
    except InvalidFieldError as error:
        column = COLUMNS[get_keyword_key(str(error.body.field))]
        value = format_cell(values[column])
        raise RegisterError(ProblemCode.LIMIT_ORDER, column, value=value) from error


def convert_to_stored_unit(values: Values) -> None:
    technique = values[Column.TECHNIQUE]
    if technique == Technique.PROCESS:
        return
    if technique in UNITS and Column.UNIT in values:
        symbol = UNITS[technique].get(get_keyword_key(values[Column.UNIT]))
        if symbol is None:
            expected = ", ".join(dict.fromkeys(UNITS[technique].values()))
            raise RegisterError(
                ProblemCode.UNKNOWN_UNIT, Column.UNIT, value=values[Column.UNIT], expected=expected
            )
        if symbol != STORED_UNITS[technique]:
            for column in values.keys() & LIMIT_COLUMNS:
                limit = CONVERTIBLE_UNITS[symbol].convert_to_stored(values[column])
                # A stored limit outside the API's range would fail every download of the tree.
                values[column] = validate_value(NUMBER_ADAPTERS[column], limit, column)
    values[Column.UNIT] = STORED_UNITS[technique]


def parse_rows(table: Table, problems: list[RegisterProblem]) -> list[RegisterRow]:
    """Return the valid rows, and append a problem for each invalid cell or row."""
    decimal_separator = find_decimal_separator(
        cell
        for _, cells in table.rows
        for index, cell in cells.items()
        if isinstance(cell, str) and table.columns.get(index) in NUMBER_ADAPTERS
    )
    rows = []
    for row_number, cells in table.rows:
        previous_problem_count = len(problems)
        values: Values = {}
        for index, cell in cells.items():
            column = table.columns.get(index)
            try:
                if column is None and index not in table.ignored_headers:
                    raise RegisterError(ProblemCode.EXTRA_CELL, value=format_cell(cell))
                if column is not None and not is_placeholder(column, cell):
                    values[column] = parse_cell(column, cell, decimal_separator)
            except RegisterError as error:
                problems.append(error.locate_problem(row_number, column))
        if len(problems) > previous_problem_count:
            continue
        with collect_problem(problems, row_number):
            validate_required_values(values)
            if Column.POINT in values:
                validate_limit_values(values)
                convert_to_stored_unit(values)
            rows.append(RegisterRow(row_number, values))
    return rows
