from uuid import UUID

from sqlalchemy import select

from trunnion.auth.permissions import require_role
from trunnion.errors import InvalidFieldError, NotFoundError
from trunnion.points.models import Point
from trunnion.records.writer import RecordWriter
from trunnion.routes.models import Route
from trunnion.routes.schemas import RouteCreate, RouteUpdate
from trunnion.users.schemas import Role


async def validate_point_ids(writer: RecordWriter, point_ids: list[UUID], site_id: UUID) -> None:
    if len(set(point_ids)) != len(point_ids):
        raise InvalidFieldError("pointIds", "pointIds lists a point more than once")
    found_ids = await writer.session.scalars(
        select(Point.id).where(Point.site_id == site_id, Point.id.in_(point_ids))
    )
    if missing_ids := set(point_ids) - set(found_ids):
        message = f"pointIds {min(missing_ids)} was not found in site {site_id}"
        raise NotFoundError(message, "pointIds")


async def create_route(writer: RecordWriter, body: RouteCreate) -> Route:
    if existing_route := await writer.begin_create(Route, body):
        return existing_route
    require_role(writer.user, Role.ADMIN, "creating a route")
    await validate_point_ids(writer, body.point_ids, body.site_id)
    return writer.insert_record(Route(**dict(body), created_by=writer.user.id))


async def update_route(writer: RecordWriter, route_id: UUID, changes: RouteUpdate) -> Route:
    route = await writer.begin_update(Route, route_id)
    require_role(writer.user, Role.ADMIN, "editing a route")
    if await writer.register_mutation():
        await validate_point_ids(writer, changes.get("point_ids", []), route.site_id)
        writer.apply_changes(route, changes)
    return route


async def delete_route(writer: RecordWriter, route_id: UUID) -> Route:
    route = await writer.begin_update(Route, route_id)
    require_role(writer.user, Role.ADMIN, "deleting a route")
    return writer.mark_deleted(route)
