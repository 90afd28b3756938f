from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import ValidatedJson
from trunnion.nodes.schemas import Bearing
from trunnion.points.schemas import Axis, Technique
from trunnion.records.models import AuthoredRecord


class Point(AuthoredRecord):
    __tablename__ = "point"

    asset_id: Mapped[UUID] = mapped_column(ForeignKey("node.id"), index=True)
    name: Mapped[str]
    technique: Mapped[Technique] = mapped_column(Text)
    axis: Mapped[Axis] = mapped_column(Text)
    unit: Mapped[str]
    warn: Mapped[float | None]
    alarm: Mapped[float | None]
    low_warn: Mapped[float | None]
    low_alarm: Mapped[float | None]
    ad_hoc: Mapped[bool]
    fmax: Mapped[int | None]
    lines: Mapped[int | None]
    rpm: Mapped[float | None]
    bearing: Mapped[Bearing | None] = mapped_column(ValidatedJson(Bearing))
    location_note: Mapped[str | None]
    baseline_reading_id: Mapped[UUID | None]
    sort_index: Mapped[int]
