from datetime import date
from enum import StrEnum
from typing import Required
from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from trunnion.records.schemas import AuthoredRecordCreate, AuthoredRecordMetadata, EventTime
from trunnion.schemas import SCHEMA_CONFIG, LongText, Title


class Priority(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    URGENT = "urgent"


class ActionStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


class ActionCreate(AuthoredRecordCreate):
    asset_id: UUID
    point_id: UUID | None
    title: Title
    description: LongText
    priority: Priority
    status: ActionStatus
    assignee_id: UUID | None
    due_date: date | None
    closing_note: LongText | None
    closed_at: EventTime | None
    updated_at: EventTime


@with_config(SCHEMA_CONFIG)
class ActionUpdate(TypedDict, total=False):
    updated_at: Required[EventTime]
    asset_id: UUID
    point_id: UUID | None
    title: Title
    description: LongText
    priority: Priority
    status: ActionStatus
    assignee_id: UUID | None
    due_date: date | None
    closing_note: LongText | None
    closed_at: EventTime | None


class ActionRead(ActionCreate, AuthoredRecordMetadata):
    pass
