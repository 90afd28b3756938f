"""How text is written in a cell, and how it is compared."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

AREA_SEPARATOR = ">"
ROUTE_SEPARATOR = "|"
# Neighbouring rows repeat most of their cells, so small caches save most of the work.
CACHE_SIZE = 1024

INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\u200b\ufeff]")
# Leading apostrophes match too, so that `unescape_formula` inverts `escape_formula`.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


@lru_cache(CACHE_SIZE)
def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).split())


@lru_cache(CACHE_SIZE)
def get_name_key(name: str) -> str:
    """Names match without regard to letter case and spacing."""
    return normalize_text(name).casefold()


@lru_cache(CACHE_SIZE)
def get_keyword_key(keyword: str) -> str:
    """Headers and choices also match without regard to accents and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", keyword).casefold()))


def join_names(names: Iterable[str], separator: str) -> str:
    return f" {separator} ".join(name.replace(separator, f"\\{separator}") for name in names)


def split_names(text: str, separator: str) -> tuple[str, ...]:
    parts = re.split(rf"(?<!\\){re.escape(separator)}", text)
    names = (part.replace(f"\\{separator}", separator).strip() for part in parts)
    return tuple(name for name in names if name)
