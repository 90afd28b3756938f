from uuid import UUID

from fastapi import APIRouter

from trunnion.records.writer import Writer
from trunnion.route_runs import service
from trunnion.route_runs.models import RouteRun
from trunnion.route_runs.schemas import RouteRunCreate, RouteRunRead, RouteRunUpdate

router = APIRouter(tags=["route-runs"])


@router.post("/route-runs", response_model=RouteRunRead)
async def create_route_run(writer: Writer, body: RouteRunCreate) -> RouteRun:
    return await service.create_route_run(writer, body)


@router.patch("/route-runs/{route_run_id}", response_model=RouteRunRead)
async def update_route_run(writer: Writer, route_run_id: UUID, changes: RouteRunUpdate) -> RouteRun:
    return await service.update_route_run(writer, route_run_id, changes)


@router.delete("/route-runs/{route_run_id}", response_model=RouteRunRead)
async def delete_route_run(writer: Writer, route_run_id: UUID) -> RouteRun:
    return await service.delete_route_run(writer, route_run_id)
