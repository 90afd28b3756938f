"""From the bytes of a CSV or XLSX file to the cells below its header row."""

import csv
import io
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import chardet
import clevercsv
import openpyxl
from clevercsv.exceptions import Error as CleverCsvError

from trunnion.register.keywords import COLUMNS
from trunnion.register.problems import RegisterError
from trunnion.register.schemas import ProblemCode, RegisterColumn
from trunnion.register.text import get_keyword_key, normalize_text, unescape_formula

MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 10
MAX_UNPACKED_MEGABYTES = 50
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
DIALECT_SAMPLE_LENGTH = 10_000
ZIP_SIGNATURE = b"PK\x03\x04"
# What the ZIP, XML and CSV readers raise for a file that is damaged or has another format.
DAMAGED_FILE_ERRORS = (
    BadZipFile,
    CleverCsvError,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)

# A float is a numeric cell of a workbook.
Cell = str | float
# A row's number and its non-empty cells by column index.
NumberedRow = tuple[int, dict[int, Cell]]


@dataclass
class Table:
    columns: dict[int, RegisterColumn]
    ignored_headers: dict[int, str]
    rows: list[NumberedRow]


def clean_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return float(value)
    return unescape_formula(normalize_text(str(value)))


def iterate_filled_rows(rows: Iterable[Sequence[object]]) -> Iterator[NumberedRow]:
    for row_number, values in enumerate(rows, start=1):
        cells = {
            index: cell
            for index, value in enumerate(values)
            if value is not None and (cell := clean_cell(value)) != ""
        }
        if cells:
            yield row_number, cells


def match_columns(cells: dict[int, Cell]) -> dict[int, RegisterColumn]:
    keys = {index: get_keyword_key(str(cell)) for index, cell in cells.items()}
    return {index: COLUMNS[key] for index, key in keys.items() if key in COLUMNS}


def find_table(rows: Iterable[Sequence[object]]) -> Table | None:
    """The header is the first row that names the asset column and one other column."""
    filled_rows = iterate_filled_rows(rows)
    for row_number, header in filled_rows:  # noqa: B007 (both are read after the loop)
        columns = match_columns(header)
        if len(columns) > 1 and RegisterColumn.ASSET in columns.values():
            break
    else:
        return None
    for column in columns.values():
        if list(columns.values()).count(column) > 1:
            raise RegisterError(ProblemCode.DUPLICATE_COLUMN, column, row_number)
    ignored_headers = {index: str(cell) for index, cell in header.items() if index not in columns}
    table = Table(columns, ignored_headers, [])
    for row in filled_rows:
        if row[1] != header:
            table.rows.append(row)
        if len(table.rows) > MAX_ROW_COUNT:
            raise RegisterError(ProblemCode.TOO_MANY_ROWS, max=MAX_ROW_COUNT)
    return table


def read_csv_table(content: bytes) -> Table | None:
    encoding = chardet.detect(content, max_bytes=MAX_FILE_MEGABYTES * MEGABYTE)["encoding"]
    if encoding is None:
        raise RegisterError(ProblemCode.UNREADABLE_FILE)
    # Fixed-width exports pad with NUL, which CleverCSV refuses.
    text = content.decode(encoding).replace("\0", "")
    dialect = clevercsv.Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=",;\t|")
    if dialect is None or not dialect.delimiter:
        return None
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=dialect.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    try:
        return find_table(reader)
    except csv.Error as error:
        raise RegisterError(ProblemCode.INVALID_QUOTES, row=reader.line_num) from error


def read_workbook_table(content: bytes) -> Table | None:
    """Read the first visible sheet that has a header row."""
    with ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE:
        raise RegisterError(ProblemCode.WORKBOOK_TOO_LARGE, max=MAX_UNPACKED_MEGABYTES)
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for sheet in workbook.worksheets:
        # Some programs store a wrong size, which would cut rows off.
        sheet.reset_dimensions()
        rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
        if sheet.sheet_state == "visible" and (table := find_table(rows)):
            return table
    return None


def validate_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_MEGABYTES * MEGABYTE:
        raise RegisterError(ProblemCode.FILE_TOO_LARGE, max=MAX_FILE_MEGABYTES)


def read_table(content: bytes) -> Table:
    validate_file_size(len(content))
    read = read_workbook_table if content.startswith(ZIP_SIGNATURE) else read_csv_table
    try:
        table = read(content)
    except DAMAGED_FILE_ERRORS as error:
        raise RegisterError(ProblemCode.UNREADABLE_FILE) from error
    if table is None:
        raise RegisterError(ProblemCode.NO_HEADER)
    if not table.rows:
        raise RegisterError(ProblemCode.NO_ROWS)
    return table
