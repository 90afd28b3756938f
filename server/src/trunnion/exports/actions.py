"""Actions as CSV."""

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trunnion.actions.models import Action
from trunnion.exports.csv_writer import CsvWriter
from trunnion.exports.schemas import ExportRequest
from trunnion.exports.scope import ASSET_HEADERS, build_id_filter, get_asset_cells
from trunnion.presentation import PeriodRequest
from trunnion.sites.tree import TreeAsset
from trunnion.users.models import User

BATCH_SIZE = 1000

VALUE_NAMES = [
    *["title", "description", "priority", "status", "raised_by", "raised_at"],
    *["assignee", "due_date", "closed_at", "closing_note"],
]
HEADERS = [*ASSET_HEADERS, *(f"actionColumns.{name}" for name in VALUE_NAMES)]


def select_period_actions(
    assets: list[TreeAsset], request: PeriodRequest
) -> Select[Action, str, str]:
    """Select each action that was open at any time of the period, its author and its assignee."""
    assignee = aliased(User)
    return (
        select(Action, User.display_name, assignee.display_name)
        .join(User, User.id == Action.created_by)
        .outerjoin(assignee, assignee.id == Action.assignee_id)
        .where(
            build_id_filter(Action.asset_id, [asset.node.id for asset in assets]),
            Action.deleted_at.is_(None),
            Action.created_at < request.end_time,
            or_(Action.closed_at.is_(None), Action.closed_at >= request.start_time),
        )
        .order_by(Action.created_at, Action.id)
    )


async def write_actions(
    session: AsyncSession, writer: CsvWriter, assets: list[TreeAsset], request: ExportRequest
) -> int:
    """Write the actions, oldest first, and return their count."""
    translate = request.translator.translate
    assets_by_id = {asset.node.id: asset for asset in assets}
    point_names = {point.id: point.name for asset in assets for point in asset.points}
    query = select_period_actions(assets, request).execution_options(yield_per=BATCH_SIZE)
    if request.point_id is not None:
        query = query.where(Action.point_id == request.point_id)
    writer.write_row(translate(f"transfer.{key}", timeZone=request.time_zone) for key in HEADERS)
    row_count = 0
    async for action, author_name, assignee_name in await session.stream(query):
        writer.write_row(
            [
                *get_asset_cells(assets_by_id[action.asset_id]),
                point_names.get(action.point_id) if action.point_id else None,
                action.title,
                action.description,
                translate(f"actions.priority.{action.priority}"),
                translate(f"actions.status.{action.status}"),
                author_name,
                action.created_at.astimezone(request.time_zone),
                assignee_name,
                action.due_date,
                action.closed_at and action.closed_at.astimezone(request.time_zone),
                action.closing_note,
            ]
        )
        row_count += 1
    return row_count
