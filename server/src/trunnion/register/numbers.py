"""Numbers with a decimal point or a decimal comma."""

import re
from collections.abc import Iterable

from trunnion.register.problems import RegisterError
from trunnion.register.schemas import ProblemCode

NUMBER_PATTERN = re.compile(
    r"[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?([eE][+-]?\d{1,2})?",  # noqa: RUF001
    re.ASCII,
)
GROUP_SEPARATOR_PATTERN = re.compile("[, '’]")  # noqa: RUF001
TO_DECIMAL_POINT = {".": str.maketrans("−–", "--"), ",": str.maketrans("−–,.", "--.,")}


def list_interpretations(text: str) -> dict[str, float]:
    """Return the value of `text` for each decimal separator with which it is a number."""
    values = {}
    for decimal_separator, table in TO_DECIMAL_POINT.items():
        if NUMBER_PATTERN.fullmatch(number := text.translate(table)):
            values[decimal_separator] = float(GROUP_SEPARATOR_PATTERN.sub("", number))
    return values


def is_ambiguous(text: str) -> bool:
    return len(set(list_interpretations(text).values())) > 1


def find_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the separator that all unambiguous decimals of a file use, if there is one."""
    separators: set[str] = set()
    for text in set(texts):
        if len(values := list_interpretations(text)) == 1:
            separators.update(values)
    return separators.pop() if len(separators) == 1 else None


def parse_number(text: str, decimal_separator: str | None) -> float:
    """`decimal_separator` decides a text such as `1,480`, which is an error without it."""
    values = list_interpretations(text)
    if not values:
        raise RegisterError(ProblemCode.NOT_A_NUMBER, value=text)
    if decimal_separator in values:
        return values[decimal_separator]
    if is_ambiguous(text):
        raise RegisterError(
            ProblemCode.AMBIGUOUS_NUMBER,
            value=text,
            integer=re.sub("[.,]", "", text),
            decimal=f"{text}0",
        )
    return next(iter(values.values()))
