from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import ValidatedJson
from trunnion.records.models import Record
from trunnion.route_runs.schemas import SkipReason


class RouteRun(Record):
    __tablename__ = "route_run"

    route_id: Mapped[UUID] = mapped_column(ForeignKey("route.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    point_ids: Mapped[list[UUID]]
    skipped: Mapped[list[UUID]]
    skip_reasons: Mapped[dict[UUID, SkipReason]] = mapped_column(
        ValidatedJson(dict[UUID, SkipReason])
    )
