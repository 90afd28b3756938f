"""CSV that a spreadsheet in the user's language opens as it is."""

import csv
from collections.abc import Iterable
from datetime import date, datetime
from typing import TextIO

from babel.numbers import get_decimal_symbol

from trunnion.i18n import Language
from trunnion.register.numbers import is_ambiguous
from trunnion.register.text import escape_formula

# Excel reads a file without a byte order mark in the system's legacy encoding.
CSV_ENCODING = "utf-8-sig"

CsvValue = str | float | date | None


class CsvWriter:
    def __init__(self, file: TextIO, language: Language) -> None:
        self.decimal_separator = get_decimal_symbol(language)
        self.writer = csv.writer(file, delimiter=";" if self.decimal_separator == "," else ",")

    def format_value(self, value: CsvValue) -> str:
        if value is None:
            return ""
        if isinstance(value, str):
            return escape_formula(value)
        if isinstance(value, datetime):
            return value.replace(tzinfo=None).isoformat(" ", "seconds")
        if isinstance(value, date):
            return value.isoformat()
        number = repr(value).removesuffix(".0").replace(".", self.decimal_separator)
        # A fourth decimal tells 3.585 from a number with a thousands separator.
        has_three_decimals = number[-4:-3] == self.decimal_separator
        return f"{number}0" if has_three_decimals and is_ambiguous(number) else number

    def write_row(self, values: Iterable[CsvValue]) -> None:
        self.writer.writerow(map(self.format_value, values))
