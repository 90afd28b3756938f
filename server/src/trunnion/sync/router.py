from uuid import UUID

from fastapi import APIRouter

from trunnion.auth.dependencies import CurrentUser
from trunnion.auth.permissions import require_site_member
from trunnion.database import DatabaseSession
from trunnion.sync import history, service
from trunnion.sync.cursors import HistoryCursor, SyncCursor
from trunnion.sync.schemas import Account, ChangePage, HistoryPage

router = APIRouter(tags=["sync"])


@router.get("/account")
async def get_account(session: DatabaseSession, user: CurrentUser) -> Account:
    """Return the caller's role, sites and colleagues."""
    return await service.get_account(session, user)


@router.get("/sites/{site_id}/tree")
async def get_tree(session: DatabaseSession, user: CurrentUser, site_id: UUID) -> ChangePage:
    """Return all nodes and points, and each point's latest reading that is not excluded."""
    require_site_member(user, site_id)
    return await service.get_tree(session, site_id)


@router.get("/sites/{site_id}/changes")
async def get_changes(
    session: DatabaseSession, user: CurrentUser, site_id: UUID, since: str
) -> ChangePage:
    """Return the records that were written after the sync cursor `since`."""
    require_site_member(user, site_id)
    return await service.get_changes(session, site_id, SyncCursor.parse(since))


@router.get("/sites/{site_id}/history")
async def get_history(
    session: DatabaseSession, user: CurrentUser, site_id: UUID, cursor: str | None = None
) -> HistoryPage:
    """Return one page of routes, runs, actions, evidence and recent readings."""
    require_site_member(user, site_id)
    history_cursor = HistoryCursor.parse(cursor) if cursor else HistoryCursor()
    return await history.get_history(session, site_id, history_cursor)
