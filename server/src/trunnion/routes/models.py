from uuid import UUID

from sqlalchemy.orm import Mapped

from trunnion.records.models import AuthoredRecord


class Route(AuthoredRecord):
    __tablename__ = "route"

    name: Mapped[str]
    point_ids: Mapped[list[UUID]]
    interval_days: Mapped[int]
