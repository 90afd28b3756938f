from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from trunnion.schemas import Code, LongText, NonNegativeQuantity, Quantity, Schema, Timestamp


class Fault(StrEnum):
    BEARING = "bearing"
    IMBALANCE = "imbalance"
    MISALIGNMENT = "misalignment"
    LOOSENESS = "looseness"


class BearingComponent(StrEnum):
    OUTER = "outer"
    INNER = "inner"
    BALL = "ball"


class SpectrumKind(StrEnum):
    VELOCITY = "velocity"
    ACCELERATION = "acceleration"
    ENVELOPE = "envelope"


class SkipCause(StrEnum):
    NO_BEARING_FREQUENCIES = "no_bearing_frequencies"
    NO_AXIAL_READING = "no_axial_reading"
    RESOLUTION_TOO_COARSE = "resolution_too_coarse"
    FMAX_TOO_LOW = "fmax_too_low"
    SPEED_OUT_OF_BAND = "speed_out_of_band"
    CLIPPED = "clipped"
    NO_SIGNAL = "no_signal"


class FindingPeak(Schema):
    spectrum: SpectrumKind
    frequency_hz: NonNegativeQuantity
    amplitude: NonNegativeQuantity


class FindingData(Schema):
    """`code` and `parameters` select a localised sentence; `text` is that sentence in English."""

    id: UUID
    fault: Fault
    stage: Literal[2, 3, 4] | None
    component: BearingComponent | None
    confidence: Annotated[float, Field(ge=0, le=1)]
    code: Code
    parameters: Annotated[dict[Code, Quantity], Field(max_length=20)]
    peaks: Annotated[list[FindingPeak], Field(max_length=40)]
    text: LongText
    dismissed_at: Timestamp | None


class SkippedCheck(Schema):
    fault: Fault
    cause: SkipCause


Findings = Annotated[list[FindingData], Field(max_length=20)]
SkippedChecks = Annotated[list[SkippedCheck], Field(max_length=20)]
