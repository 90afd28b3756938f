from uuid import UUID

from trunnion.auth.permissions import require_role
from trunnion.errors import InvalidFieldError
from trunnion.records.writer import RecordWriter
from trunnion.route_runs.models import RouteRun
from trunnion.route_runs.schemas import RouteRunCreate, RouteRunUpdate
from trunnion.routes.models import Route
from trunnion.routes.service import validate_point_ids
from trunnion.users.schemas import Role


def validate_skipped(route_run: RouteRun) -> None:
    if foreign_ids := {*route_run.skipped, *route_run.skip_reasons} - set(route_run.point_ids):
        raise InvalidFieldError("skipped", f"skipped point {min(foreign_ids)} is not in pointIds")


async def begin_own_update(writer: RecordWriter, route_run_id: UUID) -> RouteRun:
    route_run = await writer.begin_update(RouteRun, route_run_id)
    if route_run.user_id != writer.user.id:
        require_role(writer.user, Role.ADMIN, "changing another user's route run")
    return route_run


async def create_route_run(writer: RecordWriter, body: RouteRunCreate) -> RouteRun:
    if existing_run := await writer.begin_create(RouteRun, body):
        return existing_run
    await writer.get_reference(Route, body.route_id, body.site_id, "routeId")
    await validate_point_ids(writer, body.point_ids, body.site_id)
    route_run = RouteRun(**dict(body), user_id=writer.user.id)
    validate_skipped(route_run)
    return writer.insert_record(route_run)


async def update_route_run(
    writer: RecordWriter, route_run_id: UUID, changes: RouteRunUpdate
) -> RouteRun:
    route_run = await begin_own_update(writer, route_run_id)
    if await writer.register_mutation():
        writer.apply_changes(route_run, changes)
        validate_skipped(route_run)
    return route_run


async def delete_route_run(writer: RecordWriter, route_run_id: UUID) -> RouteRun:
    return writer.mark_deleted(await begin_own_update(writer, route_run_id))
