"""The accepted spellings of headers and choices: the app's own words in every language, and
the abbreviations of the trade."""

from collections.abc import Iterable, Mapping
from enum import StrEnum
from typing import TypeVar

from trunnion.i18n import Language, Translator
from trunnion.nodes.schemas import AssetType
from trunnion.points.schemas import Axis, Technique
from trunnion.register.schemas import RegisterColumn
from trunnion.register.text import get_keyword_key

ChoiceT = TypeVar("ChoiceT", bound=StrEnum)


def index_keywords(
    choices: Iterable[ChoiceT], message_prefix: str, aliases: Mapping[ChoiceT, list[str]]
) -> dict[str, ChoiceT]:
    translators = [Translator(language) for language in Language]
    return {
        get_keyword_key(keyword): choice
        for choice in choices
        for keyword in [
            choice.value,
            *aliases.get(choice, []),
            *(translator.translate(f"{message_prefix}.{choice}") for translator in translators),
        ]
    }


COLUMNS = index_keywords(
    RegisterColumn,
    "transfer.columns",
    {
        RegisterColumn.AREA: ["area name"],
        RegisterColumn.ASSET: ["asset name", "machine", "equipment"],
        RegisterColumn.TAG_CODE: ["tag", "asset tag", "tag number", "tag no"],
        RegisterColumn.RPM: ["speed", "speed (RPM)", "running speed"],
        RegisterColumn.POINT: ["point name", "measurement point"],
        RegisterColumn.AXIS: ["direction"],
        RegisterColumn.UNIT: ["units"],
        RegisterColumn.WARN: ["warning limit", "warn limit"],
        RegisterColumn.ALARM: ["alarm limit"],
        RegisterColumn.ROUTE: ["routes", "route name"],
    },
)
ASSET_TYPES = index_keywords(AssetType, "common.assetType", {})
TECHNIQUES = index_keywords(
    Technique,
    "common.technique",
    {Technique.VIBRATION: ["vib"], Technique.TEMPERATURE: ["temp", "thermography"]},
)
AXES = index_keywords(Axis, "transfer.axes", {})

# The symbols that a technique accepts, by keyword key. A process point accepts any unit.
UNITS = {
    Technique.VIBRATION: {
        **dict.fromkeys(["mms", "mmsrms", "mmsec"], "mm/s"),
        **dict.fromkeys(["ins", "insrms", "insec", "ips"], "in/s"),
    },
    Technique.TEMPERATURE: {
        **dict.fromkeys(["c", "oc", "degc", "celsius"], "°C"),
        **dict.fromkeys(["f", "of", "degf", "fahrenheit"], "°F"),
    },
    Technique.LUBRICATION: {"g": "g", "grams": "g"},
    Technique.OIL: {"ppm": "ppm"},
}
