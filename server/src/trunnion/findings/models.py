from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base, ValidatedJson
from trunnion.findings.schemas import BearingComponent, Fault, FindingPeak


class Finding(Base):
    """Part of its reading: it is written, versioned and synced with that reading."""

    __tablename__ = "finding"

    reading_id: Mapped[UUID] = mapped_column(ForeignKey("reading.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sort_index: Mapped[int]
    fault: Mapped[Fault] = mapped_column(Text)
    stage: Mapped[int | None]
    component: Mapped[BearingComponent | None] = mapped_column(Text)
    confidence: Mapped[float]
    code: Mapped[str]
    parameters: Mapped[dict[str, float]] = mapped_column(ValidatedJson(dict[str, float]))
    peaks: Mapped[list[FindingPeak]] = mapped_column(ValidatedJson(list[FindingPeak]))
    text: Mapped[str]
    dismissed_at: Mapped[datetime | None]
