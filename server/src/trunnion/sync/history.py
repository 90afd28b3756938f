"""What a phone downloads after the tree: routes and actions first, then recent readings."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.actions.models import Action
from trunnion.evidence.models import Evidence
from trunnion.points.models import Point
from trunnion.readings.models import Reading
from trunnion.route_runs.models import RouteRun
from trunnion.routes.models import Route
from trunnion.sync.cursors import MAX_VERSION, MIN_UUID, HistoryCursor
from trunnion.sync.queries import create_record_set, list_latest_readings, list_records_after
from trunnion.sync.schemas import HistoryPage

WORK_PAGE_SIZE = 500
POINTS_PER_PAGE = 20
READINGS_PER_POINT = 24


async def list_readings_by_id(
    session: AsyncSession, reading_ids: Iterable[UUID | None]
) -> Sequence[Reading]:
    query = select(Reading).where(Reading.id.in_(filter(None, reading_ids)))
    return (await session.scalars(query)).all()


async def get_work_page(session: AsyncSession, site_id: UUID, cursor: HistoryCursor) -> HistoryPage:
    records = await list_records_after(
        session,
        [Route, RouteRun, Action, Evidence],
        site_id,
        position=(cursor.version, cursor.record_id),
        max_version=MAX_VERSION,
        limit=WORK_PAGE_SIZE,
    )
    evidence_readings = await list_readings_by_id(
        session, [record.reading_id for record in records if isinstance(record, Evidence)]
    )
    if len(records) == WORK_PAGE_SIZE:
        next_cursor = HistoryCursor(records[-1].version, records[-1].id)
    else:
        next_cursor = HistoryCursor(point_id=MIN_UUID)
    return HistoryPage(
        records=create_record_set([*records, *evidence_readings]), next_cursor=str(next_cursor)
    )


async def get_reading_page(
    session: AsyncSession, site_id: UUID, after_point_id: UUID
) -> HistoryPage:
    point_query = (
        select(Point)
        .where(Point.site_id == site_id, Point.id > after_point_id)
        .order_by(Point.id)
        .limit(POINTS_PER_PAGE)
    )
    points = (await session.scalars(point_query)).all()
    recent_readings = await list_latest_readings(
        session, Point.id.in_([point.id for point in points]), true(), READINGS_PER_POINT
    )
    baselines = await list_readings_by_id(session, [point.baseline_reading_id for point in points])
    has_more = len(points) == POINTS_PER_PAGE
    return HistoryPage(
        records=create_record_set({*recent_readings, *baselines}),
        next_cursor=str(HistoryCursor(point_id=points[-1].id)) if has_more else None,
    )


async def get_history(session: AsyncSession, site_id: UUID, cursor: HistoryCursor) -> HistoryPage:
    if cursor.point_id is None:
        return await get_work_page(session, site_id, cursor)
    return await get_reading_page(session, site_id, cursor.point_id)
