import csv
import io
import json
import re
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from typer.testing import CliRunner

from tests.transfer.support import SAMPLE_PATH, SAMPLE_TEXT, encode_csv, encode_workbook
from trunnion import cli
from trunnion.exports.register import create_template
from trunnion.i18n import Language, Translator
from trunnion.register.parser import parse_register
from trunnion.register.schemas import ProblemCode

HEADER, *ROWS = csv.reader(io.StringIO(SAMPLE_TEXT))
NUMBER_PATTERN = re.compile(r"-?[\d.]+")
VALID_ROW = {"Asset": "Pump", "RPM": "1480", "Point": "DE", "Technique": "vibration"}


def convert_numbers(convert):
    return [
        [convert(cell) if NUMBER_PATTERN.fullmatch(cell) else cell for cell in row] for row in ROWS
    ]


VARIANTS = {
    "semicolons and decimal commas": encode_csv(
        [HEADER, *convert_numbers(lambda cell: cell.replace(".", ","))], ";"
    ),
    "tabs": encode_csv([HEADER, *ROWS], "\t"),
    "UTF-8 with a BOM": SAMPLE_TEXT.encode("utf-8-sig"),
    "UTF-16": SAMPLE_TEXT.encode("utf-16"),
    "Windows-1252": SAMPLE_TEXT.encode("cp1252"),
    "NUL padding": SAMPLE_TEXT.replace("DE H", "DE H\0").encode(),
    "upper-case header": encode_csv([[cell.upper() for cell in HEADER], *ROWS]),
    "reversed columns": encode_csv([row[::-1] for row in [HEADER, *ROWS]]),
    "stray spaces": encode_csv([[f" {cell}\xa0" for cell in row] for row in [HEADER, *ROWS]]),
    "empty rows": encode_csv([HEADER, [], *ROWS, [""] * len(HEADER)]),
    "title": encode_csv([["Asset register, January"], [], HEADER, *ROWS], ";"),
    "repeated header": encode_csv([HEADER, ROWS[0], HEADER, *ROWS[1:]]),
    "workbook with numbers": encode_workbook([HEADER, *convert_numbers(float)]),
    "workbook with text": encode_workbook([HEADER, *ROWS]),
    "workbook with a cover sheet": encode_workbook([["Notes"]], [["Title"], HEADER, *ROWS]),
}


def parse_values(content):
    register = parse_register(content)
    assert register.problems == []
    return [row.values for row in register.rows]


def encode_rows(*rows):
    header = list(dict.fromkeys(key for row in rows for key in row))
    return encode_csv([header, *([row.get(key, "") for key in header] for row in rows)])


def list_problems(content):
    return [
        (problem.row, problem.column, problem.code) for problem in parse_register(content).problems
    ]


@pytest.mark.parametrize("name", VARIANTS)
def test_variant_parses_to_the_rows_of_the_sample(name):
    assert parse_values(VARIANTS[name]) == parse_values(SAMPLE_PATH.read_bytes())


@pytest.mark.parametrize("language", Language)
def test_template_is_a_valid_register(language):
    assert len(parse_values(create_template(Translator(language)))) == 3


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"RPM": "1,480", "Warning": "4.5"}, {"rpm": 1480}),
        ({"RPM": "1.480", "Warning": "4,5"}, {"rpm": 1480, "warn": 4.5}),
        ({"RPM": "1 480"}, {"rpm": 1480}),
        ({"RPM": "1.5"}, {"rpm": 1.5}),
        ({"Warning": "0,125"}, {"warn": 0.125}),
        ({"Warning": "n/a", "Alarm": "7"}, {"warn": None, "alarm": 7}),
        ({"Unit": "in/s", "Warning": "0.2"}, {"unit": "mm/s", "warn": 5.08}),
        ({"Technique": "Temp", "Unit": "°F", "Alarm": "−4"}, {"unit": "°C", "alarm": -20}),
        ({"Area": r"Mill > A \> B"}, {"area": ("Mill", "A > B")}),
    ],
)
def test_cells_parse_to_stored_values(cells, expected):
    [values] = parse_values(encode_rows(VALID_ROW | cells))

    assert {column: values.get(column) for column in expected} == expected


@pytest.mark.parametrize(
    ("cells", "column", "code"),
    [
        ({"Asset": ""}, "asset", "required"),
        ({"Technique": ""}, "technique", "required"),
        ({"Asset": "x" * 81}, "asset", "too_long"),
        ({"RPM": "fast"}, "rpm", "not_a_number"),
        ({"RPM": "1,480"}, "rpm", "ambiguous_number"),
        ({"RPM": "1.480", "Warning": "4.5"}, "rpm", "ambiguous_number"),
        ({"RPM": "0"}, "rpm", "too_small"),
        ({"Unit": "in/s", "Alarm": "1e9"}, "alarm", "too_large"),
        ({"Criticality": "6"}, "criticality", "too_large"),
        ({"Criticality": "2.5"}, "criticality", "not_an_integer"),
        ({"BPFO": "3.5"}, "bpfi", "incomplete_bearing"),
        ({"Technique": "ultrasound"}, "technique", "unknown_technique"),
        ({"Unit": "g"}, "unit", "unknown_unit"),
        ({"Warning": "8", "Alarm": "7"}, "warn", "limit_order"),
        ({"Low alarm": "1"}, "low_alarm", "low_limit_unsupported"),
        ({"": "5"}, None, "extra_cell"),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_column(cells, column, code):
    assert list_problems(encode_rows(VALID_ROW | cells)) == [(2, column, code)]


def test_rows_of_one_asset_must_agree():
    content = encode_rows(VALID_ROW, VALID_ROW | {"Point": "NDE", "RPM": "990"})

    assert list_problems(content) == [(3, "rpm", "conflicting_value")]


def test_tag_code_on_one_row_covers_the_other_rows_of_its_asset():
    content = encode_rows(VALID_ROW, VALID_ROW | {"Point": "NDE", "Tag": "P-1"})

    assert [len(asset.points) for asset in parse_register(content).assets] == [2]


def test_unknown_column_is_listed_as_ignored():
    assert parse_register(encode_rows(VALID_ROW | {"Maker": "KSB"})).ignored_columns == ["Maker"]


def create_archive(content):
    file = io.BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return file.getvalue()


INVALID_FILES = {
    "file_too_large": lambda: b"x" * (10 * 1024 * 1024 + 1),
    "workbook_too_large": lambda: create_archive(bytes(51 * 1024 * 1024)),
    "too_many_rows": lambda: b"Asset,RPM\n" + b"Pump,1480\n" * 20_001,
    "unreadable_file": lambda: create_archive(b"not a workbook"),
    "invalid_quotes": lambda: b'Asset,RPM\nFan,990\n"Pump,1480\nMill,30\n',
    "no_header": lambda: b"",
    "no_rows": lambda: b"Asset,RPM\n",
    "duplicate_column": lambda: b"Asset,RPM,Speed\nPump,1,2\n",
}


@pytest.mark.parametrize("code", INVALID_FILES)
def test_invalid_file_is_refused_as_a_whole(code):
    assert [problem.code for problem in parse_register(INVALID_FILES[code]()).problems] == [code]


@pytest.mark.parametrize("code", ProblemCode)
def test_every_problem_code_has_a_message(code):
    assert Translator(Language.ENGLISH).has_message(f"transfer.problems.{code}")


def test_check_register_prints_json_without_a_database():
    result = CliRunner().invoke(
        cli.app, ["check-register", str(SAMPLE_PATH)], env={"DATABASE_URL": None}
    )

    assert json.loads(result.stdout)[0]["asset"] == "Intake pump 1"


def test_check_register_names_an_ambiguous_value_and_exits_with_1(tmp_path):
    path = tmp_path / "register.csv"
    path.write_bytes(encode_rows(VALID_ROW | {"RPM": "1.480"}))

    result = CliRunner().invoke(cli.app, ["check-register", str(path)])

    assert result.exit_code == 1
    assert result.stderr == "Row 2, RPM: “1.480” can be read in two ways. Write 1480 or 1.4800.\n"
