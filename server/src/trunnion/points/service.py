from itertools import pairwise
from uuid import UUID

from pydantic.alias_generators import to_camel

from trunnion.auth.permissions import require_role
from trunnion.errors import InvalidFieldError
from trunnion.nodes.service import require_asset
from trunnion.points.models import Point
from trunnion.points.schemas import PointCreate, PointUpdate
from trunnion.readings.models import Reading
from trunnion.records.writer import RecordWriter
from trunnion.users.schemas import Role

ASCENDING_LIMIT_FIELDS = ["low_alarm", "low_warn", "warn", "alarm"]

# A field that is not listed requires the admin role.
MINIMUM_ROLE_BY_FIELD = {
    "fmax": Role.TECHNICIAN,
    "lines": Role.TECHNICIAN,
    "baseline_reading_id": Role.ANALYST,
    **dict.fromkeys(ASCENDING_LIMIT_FIELDS, Role.ANALYST),
}


def validate_limits(point: Point) -> None:
    limits = [
        (to_camel(field), value)
        for field in ASCENDING_LIMIT_FIELDS
        if (value := getattr(point, field)) is not None
    ]
    for (lower_field, lower), (upper_field, upper) in pairwise(limits):
        if lower >= upper:
            message = f"{lower_field} {lower} must be less than {upper_field} {upper}"
            raise InvalidFieldError(lower_field, message)


async def validate_baseline(writer: RecordWriter, point: Point, reading_id: UUID | None) -> None:
    if reading_id is None:
        return
    field = "baselineReadingId"
    reading = await writer.get_reference(Reading, reading_id, point.site_id, field)
    if reading.point_id != point.id:
        raise InvalidFieldError(field, f"{field} {reading_id} belongs to another point")


async def create_point(writer: RecordWriter, body: PointCreate) -> Point:
    if existing_point := await writer.begin_create(Point, body):
        return existing_point
    if not body.ad_hoc:
        require_role(writer.user, Role.ADMIN, "creating a point that is not ad hoc")
    point = Point(**dict(body), created_by=writer.user.id)
    validate_limits(point)
    await require_asset(writer, point.asset_id, point.site_id)
    await validate_baseline(writer, point, point.baseline_reading_id)
    return writer.insert_record(point)


async def update_point(writer: RecordWriter, point_id: UUID, changes: PointUpdate) -> Point:
    point = await writer.begin_update(Point, point_id)
    for field in changes:
        minimum_role = MINIMUM_ROLE_BY_FIELD.get(field, Role.ADMIN)
        require_role(writer.user, minimum_role, f"changing {to_camel(field)}")
    if await writer.register_mutation():
        if "asset_id" in changes:
            await require_asset(writer, changes["asset_id"], point.site_id)
        await validate_baseline(writer, point, changes.get("baseline_reading_id"))
        writer.apply_changes(point, changes)
        validate_limits(point)
    return point


async def delete_point(writer: RecordWriter, point_id: UUID) -> Point:
    point = await writer.begin_update(Point, point_id)
    require_role(writer.user, Role.ADMIN, "deleting a point")
    return writer.mark_deleted(point)
