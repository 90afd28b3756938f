"""Conversion between stored units and the units that users read and type."""

from dataclasses import dataclass
from typing import Literal

from trunnion.points.schemas import Technique

VelocityUnit = Literal["mm/s", "in/s"]
TemperatureUnit = Literal["°C", "°F"]

STORED_DECIMALS = 9

# A process point names its own unit.
STORED_UNITS = {
    Technique.VIBRATION: "mm/s",
    Technique.TEMPERATURE: "°C",
    Technique.VISUAL: "",
    Technique.PROCESS: "",
    Technique.LUBRICATION: "g",
    Technique.OIL: "ppm",
}


@dataclass(frozen=True)
class DisplayUnit:
    """A display value is `stored value × scale + offset`."""

    symbol: str
    decimals: int | None = None
    scale: float = 1
    offset: float = 0

    def convert_to_display(self, stored_value: float) -> float:
        return round(stored_value * self.scale + self.offset, STORED_DECIMALS)

    def convert_to_stored(self, display_value: float) -> float:
        return round((display_value - self.offset) / self.scale, STORED_DECIMALS)


CONVERTIBLE_UNITS = {
    "mm/s": DisplayUnit("mm/s", decimals=2),
    "in/s": DisplayUnit("in/s", decimals=3, scale=1 / 25.4),
    "°C": DisplayUnit("°C", decimals=1),
    "°F": DisplayUnit("°F", decimals=1, scale=1.8, offset=32),
}
