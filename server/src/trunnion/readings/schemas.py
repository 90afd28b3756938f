from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, with_config
from typing_extensions import TypedDict

from trunnion.findings.schemas import Findings, SkippedChecks
from trunnion.nodes.schemas import Rpm
from trunnion.points.schemas import Fmax, Lines, Technique
from trunnion.records.schemas import EventTime, RecordCreate, RecordMetadata
from trunnion.schemas import (
    SCHEMA_CONFIG,
    LongText,
    Name,
    NonNegativeQuantity,
    Quantity,
    Schema,
    Unit,
)


class Status(StrEnum):
    OK = "ok"
    WARNING = "warning"
    ALARM = "alarm"


class RpmSource(StrEnum):
    TYPED = "typed"
    MEASURED = "measured"
    NOMINAL = "nominal"


class QualityFlag(StrEnum):
    CLIPPED = "clipped"
    FLAT = "flat"
    SKI_SLOPE = "ski_slope"
    MACHINE_STOPPED = "machine_stopped"
    LOW_RESOLUTION = "low_resolution"


class ExclusionReason(StrEnum):
    MACHINE_STOPPED = "machine_stopped"
    WRONG_POINT = "wrong_point"
    BAD_DATA = "bad_data"


class VibrationMetrics(Schema):
    """Velocities are in mm/s RMS and accelerations in g."""

    acceleration_rms: NonNegativeQuantity
    acceleration_peak: NonNegativeQuantity
    crest_factor: NonNegativeQuantity
    envelope_rms: NonNegativeQuantity
    noise_floor: NonNegativeQuantity
    first_order_velocity: NonNegativeQuantity | None
    iso_band_velocity: NonNegativeQuantity
    rpm: Rpm | None
    rpm_source: RpmSource | None


@with_config(SCHEMA_CONFIG)
class ReadingFields(TypedDict, total=False):
    """Values of the manual techniques. A reading holds only those of its own technique."""

    notes: LongText
    passed: bool
    condition: Annotated[int, Field(ge=1, le=5)]
    reference_temperature: Quantity
    grease_grams: NonNegativeQuantity
    oil_type: Name
    viscosity_cst: NonNegativeQuantity
    water_ppm: NonNegativeQuantity
    iso_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{2}/[0-9]{2}/[0-9]{2}$")]


class ReadingCreate(RecordCreate):
    """`assessed_at` is null when the diagnostic assistant has not run on the reading."""

    point_id: UUID
    route_run_id: UUID | None
    taken_at: EventTime
    technique: Technique
    overall: Quantity | None
    unit: Unit
    status: Status
    off_route: bool
    sensor_id: Name | None
    fmax: Fmax | None
    lines: Lines | None
    sample_rate: Annotated[int, Field(ge=1, le=1_000_000)] | None
    waveform_key: UUID | None
    spectrum_key: UUID | None
    photo_key: UUID | None
    fields: ReadingFields
    metrics: VibrationMetrics | None
    quality_flags: Annotated[list[QualityFlag], Field(max_length=len(QualityFlag))]
    exclusion_reason: ExclusionReason | None
    assessed_at: EventTime | None
    findings: Findings
    skipped_checks: SkippedChecks


@with_config(SCHEMA_CONFIG)
class ReadingUpdate(TypedDict, total=False):
    exclusion_reason: ExclusionReason | None
    assessed_at: EventTime | None
    findings: Findings
    skipped_checks: SkippedChecks


class ReadingRead(ReadingCreate, RecordMetadata):
    user_id: UUID


class ReadingPage(Schema):
    readings: list[ReadingRead]
    has_more: bool
