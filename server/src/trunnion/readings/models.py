from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trunnion.database import ValidatedJson
from trunnion.findings.models import Finding
from trunnion.findings.schemas import SkippedCheck
from trunnion.points.schemas import Technique
from trunnion.readings.schemas import (
    ExclusionReason,
    QualityFlag,
    ReadingFields,
    Status,
    VibrationMetrics,
)
from trunnion.records.models import Record


class Reading(Record):
    __tablename__ = "reading"

    point_id: Mapped[UUID] = mapped_column(ForeignKey("point.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    route_run_id: Mapped[UUID | None] = mapped_column(ForeignKey("route_run.id"), index=True)
    taken_at: Mapped[datetime]
    technique: Mapped[Technique] = mapped_column(Text)
    overall: Mapped[float | None]
    unit: Mapped[str]
    status: Mapped[Status] = mapped_column(Text)
    off_route: Mapped[bool]
    sensor_id: Mapped[str | None]
    fmax: Mapped[int | None]
    lines: Mapped[int | None]
    sample_rate: Mapped[int | None]
    waveform_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"))
    spectrum_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"))
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"))
    fields: Mapped[ReadingFields] = mapped_column(ValidatedJson(ReadingFields))
    metrics: Mapped[VibrationMetrics | None] = mapped_column(ValidatedJson(VibrationMetrics))
    quality_flags: Mapped[list[QualityFlag]] = mapped_column(ValidatedJson(list[QualityFlag]))
    exclusion_reason: Mapped[ExclusionReason | None] = mapped_column(Text)
    assessed_at: Mapped[datetime | None]
    skipped_checks: Mapped[list[SkippedCheck]] = mapped_column(ValidatedJson(list[SkippedCheck]))
    findings: Mapped[list[Finding]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by=Finding.sort_index
    )


Index(None, Reading.point_id, Reading.taken_at, Reading.id)
