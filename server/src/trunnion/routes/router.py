from uuid import UUID

from fastapi import APIRouter

from trunnion.records.writer import Writer
from trunnion.routes import service
from trunnion.routes.models import Route
from trunnion.routes.schemas import RouteCreate, RouteRead, RouteUpdate

router = APIRouter(tags=["routes"])


@router.post("/routes", response_model=RouteRead)
async def create_route(writer: Writer, body: RouteCreate) -> Route:
    return await service.create_route(writer, body)


@router.patch("/routes/{route_id}", response_model=RouteRead)
async def update_route(writer: Writer, route_id: UUID, changes: RouteUpdate) -> Route:
    return await service.update_route(writer, route_id, changes)


@router.delete("/routes/{route_id}", response_model=RouteRead)
async def delete_route(writer: Writer, route_id: UUID) -> Route:
    return await service.delete_route(writer, route_id)
