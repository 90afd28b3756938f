"""Text and formats in a user's language. The text comes from the app's locale files."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

from babel.dates import format_date
from babel.numbers import format_decimal

# Holds symbolic links to the app's `src/i18n/locales` and `src/assets/fonts`.
ASSETS_DIRECTORY = Path(__file__).parent / "assets"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    GERMAN = "de"


def flatten_messages(prefix: str, messages: dict[str, Any]) -> Iterator[tuple[str, str]]:
    for key, value in messages.items():
        if isinstance(value, dict):
            yield from flatten_messages(f"{prefix}.{key}", value)
        else:
            yield f"{prefix}.{key}", value


@cache
def load_messages(language: Language) -> dict[str, str]:
    """English is the fallback for a missing key, as in the app."""
    messages = {} if language == Language.ENGLISH else dict(load_messages(Language.ENGLISH))
    for path in (ASSETS_DIRECTORY / "locales" / language).glob("*.json"):
        messages.update(flatten_messages(path.stem, json.loads(path.read_bytes())))
    return messages


@dataclass(frozen=True)
class Translator:
    language: Language

    def has_message(self, key: str) -> bool:
        return key in load_messages(self.language)

    def translate(self, key: str, /, **parameters: object) -> str:
        """Render `key` as i18next does. A `count` parameter selects the plural form."""
        if "count" in parameters and not self.has_message(key):
            key += "_one" if parameters["count"] == 1 else "_other"
        message = load_messages(self.language)[key]
        return PLACEHOLDER_PATTERN.sub(lambda match: str(parameters[match[1]]), message)

    def format_number(self, value: float, decimals: int | None = None) -> str:
        """Without `decimals`, show up to six, as many as `value` has."""
        pattern = "0.######" if decimals is None else f"0.{'0' * decimals}".rstrip(".")
        return format_decimal(value, pattern, self.language).replace("-", "−")

    def format_date(self, value: date) -> str:
        return format_date(value, locale=self.language)
