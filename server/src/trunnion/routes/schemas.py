from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from trunnion.records.schemas import AuthoredRecordCreate, AuthoredRecordMetadata
from trunnion.schemas import SCHEMA_CONFIG, Name

MAX_ROUTE_POINT_COUNT = 5000

PointIds = Annotated[list[UUID], Field(max_length=MAX_ROUTE_POINT_COUNT)]
IntervalDays = Annotated[int, Field(ge=1, le=3650)]


class RouteCreate(AuthoredRecordCreate):
    name: Name
    point_ids: PointIds
    interval_days: IntervalDays


@with_config(SCHEMA_CONFIG)
class RouteUpdate(TypedDict, total=False):
    name: Name
    point_ids: PointIds
    interval_days: IntervalDays


class RouteRead(RouteCreate, AuthoredRecordMetadata):
    pass
