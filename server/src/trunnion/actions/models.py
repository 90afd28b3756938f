from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.actions.schemas import ActionStatus, Priority
from trunnion.records.models import AuthoredRecord


class Action(AuthoredRecord):
    __tablename__ = "action"

    asset_id: Mapped[UUID] = mapped_column(ForeignKey("node.id"), index=True)
    point_id: Mapped[UUID | None] = mapped_column(ForeignKey("point.id"))
    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[Priority] = mapped_column(Text)
    status: Mapped[ActionStatus] = mapped_column(Text)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    due_date: Mapped[date | None]
    closing_note: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
