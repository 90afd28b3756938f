from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from trunnion.nodes.schemas import Bearing, Rpm
from trunnion.records.schemas import AuthoredRecordCreate, AuthoredRecordMetadata
from trunnion.schemas import SCHEMA_CONFIG, Name, Quantity, ShortText, Unit

Fmax = Literal[1000, 2000, 5000, 10000]
Lines = Literal[400, 800, 1600]
SortIndex = Annotated[int, Field(ge=0, le=1_000_000)]


class Technique(StrEnum):
    VIBRATION = "vibration"
    TEMPERATURE = "temperature"
    VISUAL = "visual"
    PROCESS = "process"
    LUBRICATION = "lubrication"
    OIL = "oil"


class Axis(StrEnum):
    HORIZONTAL = "H"
    VERTICAL = "V"
    AXIAL = "A"
    NONE = "none"


class PointCreate(AuthoredRecordCreate):
    """`rpm` and `bearing` override the asset's. `fmax` and `lines` are null for the default."""

    asset_id: UUID
    name: Name
    technique: Technique
    axis: Axis
    unit: Unit
    warn: Quantity | None
    alarm: Quantity | None
    low_warn: Quantity | None
    low_alarm: Quantity | None
    ad_hoc: bool
    fmax: Fmax | None
    lines: Lines | None
    rpm: Rpm | None
    bearing: Bearing | None
    location_note: ShortText | None
    baseline_reading_id: UUID | None
    sort_index: SortIndex


@with_config(SCHEMA_CONFIG)
class PointUpdate(TypedDict, total=False):
    asset_id: UUID
    name: Name
    axis: Axis
    unit: Unit
    warn: Quantity | None
    alarm: Quantity | None
    low_warn: Quantity | None
    low_alarm: Quantity | None
    ad_hoc: bool
    fmax: Fmax | None
    lines: Lines | None
    rpm: Rpm | None
    bearing: Bearing | None
    location_note: ShortText | None
    baseline_reading_id: UUID | None
    sort_index: SortIndex


class PointRead(PointCreate, AuthoredRecordMetadata):
    pass
