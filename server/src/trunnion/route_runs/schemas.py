from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from trunnion.records.schemas import EventTime, RecordCreate, RecordMetadata
from trunnion.routes.schemas import MAX_ROUTE_POINT_COUNT, PointIds
from trunnion.schemas import SCHEMA_CONFIG


class SkipReason(StrEnum):
    NOT_RUNNING = "not_running"
    NO_ACCESS = "no_access"
    UNSAFE = "unsafe"
    SENSOR_PROBLEM = "sensor_problem"
    OUT_OF_TIME = "out_of_time"
    OTHER = "other"


SkipReasons = Annotated[dict[UUID, SkipReason], Field(max_length=MAX_ROUTE_POINT_COUNT)]


class RouteRunCreate(RecordCreate):
    """`point_ids` is the route's list at the start. A point is done when it has a reading."""

    route_id: UUID
    started_at: EventTime
    finished_at: EventTime | None
    point_ids: PointIds
    skipped: PointIds
    skip_reasons: SkipReasons


@with_config(SCHEMA_CONFIG)
class RouteRunUpdate(TypedDict, total=False):
    finished_at: EventTime | None
    skipped: PointIds
    skip_reasons: SkipReasons


class RouteRunRead(RouteRunCreate, RecordMetadata):
    user_id: UUID
