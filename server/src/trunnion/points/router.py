from uuid import UUID

from fastapi import APIRouter

from trunnion.points import service
from trunnion.points.models import Point
from trunnion.points.schemas import PointCreate, PointRead, PointUpdate
from trunnion.records.writer import Writer

router = APIRouter(tags=["points"])


@router.post("/points", response_model=PointRead)
async def create_point(writer: Writer, body: PointCreate) -> Point:
    return await service.create_point(writer, body)


@router.patch("/points/{point_id}", response_model=PointRead)
async def update_point(writer: Writer, point_id: UUID, changes: PointUpdate) -> Point:
    return await service.update_point(writer, point_id, changes)


@router.delete("/points/{point_id}", response_model=PointRead)
async def delete_point(writer: Writer, point_id: UUID) -> Point:
    return await service.delete_point(writer, point_id)
