from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.actions.models import Action
from trunnion.errors import ConflictError
from trunnion.evidence.models import Evidence
from trunnion.nodes.models import Node
from trunnion.points.models import Point
from trunnion.readings.models import Reading
from trunnion.route_runs.models import RouteRun
from trunnion.routes.models import Route
from trunnion.sites.models import Site
from trunnion.sites.schemas import SiteRead
from trunnion.sync.cursors import SyncCursor
from trunnion.sync.models import SyncEpoch
from trunnion.sync.queries import create_record_set, list_latest_readings, list_records_after
from trunnion.sync.schemas import Account, ChangePage, SiteState
from trunnion.users.models import User
from trunnion.users.schemas import UserRead
from trunnion.users.service import list_members

CHANGE_PAGE_SIZE = 500
SYNCED_MODELS = [Node, Point, Route, RouteRun, Reading, Action, Evidence]


async def get_epoch(session: AsyncSession) -> UUID:
    return (await session.scalars(select(SyncEpoch.value))).one()


async def rotate_epoch(session: AsyncSession) -> UUID:
    """Invalidate every sync cursor, so that phones resend their records and reload."""
    epoch = uuid4()
    await session.execute(update(SyncEpoch).values(value=epoch))
    return epoch


async def get_latest_cursor(session: AsyncSession, site_id: UUID) -> SyncCursor:
    """Call this before reading rows: a row that commits later then has a higher version."""
    site = await session.get_one(Site, site_id)
    return SyncCursor(await get_epoch(session), site.latest_version)


async def get_account(session: AsyncSession, user: User) -> Account:
    epoch = await get_epoch(session)
    sites = await session.scalars(select(Site).where(Site.id.in_(user.site_ids)).order_by(Site.id))
    return Account(
        user=UserRead.model_validate(user),
        sites=[
            SiteState(
                site=SiteRead.model_validate(site),
                sync_cursor=str(SyncCursor(epoch, site.latest_version)),
                latest_version=site.latest_version,
            )
            for site in sites
        ],
        members=await list_members(session, user),
        epoch=epoch,
    )


async def get_tree(session: AsyncSession, site_id: UUID) -> ChangePage:
    latest_cursor = await get_latest_cursor(session, site_id)
    nodes = await session.scalars(select(Node).where(Node.site_id == site_id))
    points = await session.scalars(select(Point).where(Point.site_id == site_id))
    readings = await list_latest_readings(
        session, Point.site_id == site_id, Reading.exclusion_reason.is_(None), count_per_point=1
    )
    return ChangePage(
        records=create_record_set([*nodes, *points, *readings]),
        sync_cursor=str(latest_cursor),
        has_more=False,
    )


async def get_changes(session: AsyncSession, site_id: UUID, since: SyncCursor) -> ChangePage:
    next_cursor = await get_latest_cursor(session, site_id)
    if since.epoch != next_cursor.epoch or since.version > next_cursor.version:
        message = "since was issued before the database was restored"
        raise ConflictError("sync_cursor_expired", message, "since")
    records = await list_records_after(
        session,
        SYNCED_MODELS,
        site_id,
        position=(since.version, since.record_id),
        max_version=next_cursor.version,
        limit=CHANGE_PAGE_SIZE,
    )
    has_more = len(records) == CHANGE_PAGE_SIZE
    if has_more:
        next_cursor = SyncCursor(since.epoch, records[-1].version, records[-1].id)
    return ChangePage(
        records=create_record_set(records), sync_cursor=str(next_cursor), has_more=has_more
    )
