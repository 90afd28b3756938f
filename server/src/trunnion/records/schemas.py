from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from trunnion.schemas import Schema, Timestamp, clamp_to_current_time

# A phone's clock can be ahead, so the server limits an event's time to the time of receipt.
EventTime = Annotated[Timestamp, AfterValidator(clamp_to_current_time)]


class RecordCreate(Schema):
    id: UUID
    site_id: UUID


class AuthoredRecordCreate(RecordCreate):
    created_at: EventTime


class RecordMetadata(Schema):
    version: int
    deleted_at: Timestamp | None


class AuthoredRecordMetadata(RecordMetadata):
    created_by: UUID
