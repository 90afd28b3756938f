from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator, with_config
from typing_extensions import TypedDict

from trunnion.points.schemas import Technique
from trunnion.records.schemas import AuthoredRecordMetadata, EventTime
from trunnion.schemas import SCHEMA_CONFIG, Name, Quantity, Schema


class AlarmDefault(Schema):
    """The limits that a new point of `technique` starts with."""

    technique: Technique
    warn: Quantity | None
    alarm: Quantity | None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.warn is not None and self.alarm is not None and self.warn >= self.alarm:
            raise ValueError(f"warn {self.warn} must be less than alarm {self.alarm}")
        return self


AlarmDefaults = Annotated[list[AlarmDefault], Field(max_length=len(Technique))]


class SiteCreate(Schema):
    id: UUID
    name: Name
    diagnostics_enabled: bool
    alarm_defaults: AlarmDefaults
    created_at: EventTime


@with_config(SCHEMA_CONFIG)
class SiteUpdate(TypedDict, total=False):
    name: Name
    diagnostics_enabled: bool
    alarm_defaults: AlarmDefaults


class SiteRead(SiteCreate, AuthoredRecordMetadata):
    site_id: UUID
