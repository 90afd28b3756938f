from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trunnion.auth.dependencies import CurrentUser
from trunnion.database import DatabaseSession
from trunnion.points.models import Point
from trunnion.readings import service
from trunnion.readings.models import Reading
from trunnion.readings.schemas import ReadingCreate, ReadingPage, ReadingRead, ReadingUpdate
from trunnion.records.writer import Writer, get_accessible_record

router = APIRouter(tags=["readings"])


@router.post("/readings", response_model=ReadingRead)
async def create_reading(writer: Writer, body: ReadingCreate) -> Reading:
    return await service.create_reading(writer, body)


@router.patch("/readings/{reading_id}", response_model=ReadingRead)
async def update_reading(writer: Writer, reading_id: UUID, changes: ReadingUpdate) -> Reading:
    return await service.update_reading(writer, reading_id, changes)


@router.delete("/readings/{reading_id}", response_model=ReadingRead)
async def delete_reading(writer: Writer, reading_id: UUID) -> Reading:
    return await service.delete_reading(writer, reading_id)


@router.get("/readings/{reading_id}", response_model=ReadingRead)
async def get_reading(session: DatabaseSession, user: CurrentUser, reading_id: UUID) -> Reading:
    return await get_accessible_record(session, user, Reading, reading_id)


@router.get("/points/{point_id}/readings")
async def list_point_readings(
    session: DatabaseSession,
    user: CurrentUser,
    point_id: UUID,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
) -> ReadingPage:
    """Return one page of readings, newest first, that are older than the reading `beforeId`."""
    await get_accessible_record(session, user, Point, point_id)
    before = await get_accessible_record(session, user, Reading, before_id) if before_id else None
    return await service.list_point_readings(session, point_id, before)
