"""The value of one cell, validated with the same types as the API's fields."""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from pydantic import TypeAdapter, ValidationError

from trunnion.nodes.schemas import Criticality, Order, Rpm
from trunnion.register.keywords import ASSET_TYPES, AXES, TECHNIQUES
from trunnion.register.numbers import parse_number
from trunnion.register.problems import RegisterError
from trunnion.register.schemas import ProblemCode
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.register.table import Cell
from trunnion.register.text import (
    AREA_SEPARATOR,
    CACHE_SIZE,
    ROUTE_SEPARATOR,
    get_keyword_key,
    split_names,
)
from trunnion.schemas import Code, Name, Quantity, Unit

MAX_AREA_DEPTH = 20

BEARING_COLUMNS = [Column.BPFO, Column.BPFI, Column.BSF, Column.FTF]
LIMIT_COLUMNS = [Column.WARN, Column.ALARM, Column.LOW_WARN, Column.LOW_ALARM]

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
TEXT_ADAPTERS: dict[Column, TypeAdapter[Any]] = {
    Column.ASSET: NAME_ADAPTER,
    Column.POINT: NAME_ADAPTER,
    Column.TAG_CODE: TypeAdapter(Code),
    Column.UNIT: TypeAdapter(Unit),
}
NUMBER_ADAPTERS: dict[Column, TypeAdapter[Any]] = {
    Column.RPM: TypeAdapter(Rpm),
    Column.CRITICALITY: TypeAdapter(Criticality),
    **dict.fromkeys(BEARING_COLUMNS, TypeAdapter(Order)),
    **dict.fromkeys(LIMIT_COLUMNS, TypeAdapter(Quantity)),
}
CHOICES: dict[Column, tuple[Mapping[str, str], ProblemCode]] = {
    Column.ASSET_TYPE: (ASSET_TYPES, ProblemCode.UNKNOWN_ASSET_TYPE),
    Column.TECHNIQUE: (TECHNIQUES, ProblemCode.UNKNOWN_TECHNIQUE),
    Column.AXIS: (AXES, ProblemCode.UNKNOWN_AXIS),
}
LIST_SEPARATORS = {Column.AREA: AREA_SEPARATOR, Column.ROUTE: ROUTE_SEPARATOR}

PROBLEM_CODES_BY_ERROR_TYPE = {
    "string_too_long": ProblemCode.TOO_LONG,
    "int_from_float": ProblemCode.NOT_AN_INTEGER,
    "greater_than": ProblemCode.NOT_POSITIVE,
    "greater_than_equal": ProblemCode.TOO_SMALL,
    "less_than_equal": ProblemCode.TOO_LARGE,
}

# What people type for "no value". An asset or a point may have such a name.
PLACEHOLDERS = {"-", "–", "—", "n/a"}


def format_cell(cell: object) -> str:
    return f"{cell:.15g}" if isinstance(cell, float) else str(cell)


def is_placeholder(column: Column, cell: Cell) -> bool:
    return column not in (Column.ASSET, Column.POINT) and str(cell).lower() in PLACEHOLDERS


def validate_value(adapter: TypeAdapter[Any], value: Cell, column: Column | None = None) -> Any:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        details = error.errors()[0]
        code = PROBLEM_CODES_BY_ERROR_TYPE.get(details["type"], ProblemCode.NOT_A_NUMBER)
        limit = next(iter(details.get("ctx", {}).values()), "")
        raise RegisterError(
            code, column, value=format_cell(value), limit=format_cell(limit)
        ) from error


@lru_cache(CACHE_SIZE)
def parse_cell(column: Column, cell: Cell, decimal_separator: str | None) -> Any:
    if column in NUMBER_ADAPTERS:
        # A speed such as `1.480` is rarely 1.48, whichever separator the other numbers use.
        if column == Column.RPM and decimal_separator and decimal_separator in str(cell):
            decimal_separator = None
        number = parse_number(cell, decimal_separator) if isinstance(cell, str) else cell
        return validate_value(NUMBER_ADAPTERS[column], number)
    text = format_cell(cell)
    if column in CHOICES:
        choices, problem_code = CHOICES[column]
        if (choice := choices.get(get_keyword_key(text))) is None:
            raise RegisterError(problem_code, value=text)
        return choice
    if column in LIST_SEPARATORS:
        names = split_names(text, LIST_SEPARATORS[column])
        if column == Column.AREA and len(names) > MAX_AREA_DEPTH:
            raise RegisterError(ProblemCode.AREA_TOO_DEEP, max=MAX_AREA_DEPTH)
        return tuple(validate_value(NAME_ADAPTER, name) for name in names)
    return validate_value(TEXT_ADAPTERS[column], text)
