"""What every export and report is asked for with: a user's preferences and a range of days."""

from datetime import date, datetime, time, timedelta
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import BeforeValidator, Field, WithJsonSchema, model_validator
from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from trunnion.i18n import Language, Translator
from trunnion.points.schemas import Technique
from trunnion.schemas import MAX_YEAR, MIN_YEAR, Schema
from trunnion.units import CONVERTIBLE_UNITS, DisplayUnit, TemperatureUnit, VelocityUnit

MAX_TIME_ZONE_LENGTH = 64


def validate_time_zone_length(name: object) -> object:
    """`ZoneInfo` raises RecursionError for a name with hundreds of segments."""
    if isinstance(name, str) and len(name) > MAX_TIME_ZONE_LENGTH:
        raise ValueError(f"name must have at most {MAX_TIME_ZONE_LENGTH} characters")
    return name


Day = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
TimeZone = Annotated[
    ZoneInfo,
    BeforeValidator(validate_time_zone_length),
    WithJsonSchema({"type": "string", "examples": ["Europe/Berlin"]}),
]


class Presentation(Schema):
    language: Language
    velocity_unit: VelocityUnit
    temperature_unit: TemperatureUnit
    time_zone: TimeZone

    @property
    def translator(self) -> Translator:
        return Translator(self.language)

    def get_unit(self, technique: Technique, stored_unit: str) -> DisplayUnit:
        match technique:
            case Technique.VIBRATION:
                return CONVERTIBLE_UNITS[self.velocity_unit]
            case Technique.TEMPERATURE:
                return CONVERTIBLE_UNITS[self.temperature_unit]
            case _:
                return DisplayUnit(stored_unit)

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(self.time_zone).date()


class PeriodRequest(Presentation):
    """The period includes both days, in `time_zone`."""

    start_date: Day
    end_date: Day

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.start_date > self.end_date:
            raise ValueError(f"startDate {self.start_date} is after endDate {self.end_date}")
        return self

    @property
    def start_time(self) -> datetime:
        return datetime.combine(self.start_date, time(), self.time_zone)

    @property
    def end_time(self) -> datetime:
        """The first instant after the period."""
        return datetime.combine(self.end_date + timedelta(days=1), time(), self.time_zone)

    def build_filter(self, column: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
        return and_(column >= self.start_time, column < self.end_time)
