"""Route compliance: the share of the due measurements that were taken."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.presentation import PeriodRequest
from trunnion.readings.models import Reading
from trunnion.route_runs.models import RouteRun
from trunnion.routes.models import Route
from trunnion.schemas import get_current_time
from trunnion.sites.tree import SiteTree


@dataclass
class RouteCompliance:
    route: Route
    point_count: int
    due_run_count: int
    finished_run_count: int
    measured_count: int

    @property
    def due_count(self) -> int:
        return self.due_run_count * self.point_count


def compute_compliance(routes: list[RouteCompliance]) -> float | None:
    """Return a share from 0 to 1, or None if nothing was due. Extra runs count for nothing."""
    due_count = sum(route.due_count for route in routes)
    measured_count = sum(min(route.measured_count, route.due_count) for route in routes)
    return measured_count / due_count if due_count else None


def count_due_runs(route: Route, request: PeriodRequest) -> int:
    """Count the whole intervals in the part of the period during which `route` existed."""
    first_date = max(request.start_date, request.get_local_date(route.created_at))
    last_date = min(request.end_date, request.get_local_date(get_current_time()))
    return max((last_date - first_date).days + 1, 0) // route.interval_days


async def load_route_compliance(
    session: AsyncSession, tree: SiteTree, request: PeriodRequest
) -> list[RouteCompliance]:
    """Return the routes, the least compliant first."""
    measured_count = (
        select(func.count(Reading.point_id.distinct()))
        .where(Reading.route_run_id == RouteRun.id, Reading.deleted_at.is_(None))
        .scalar_subquery()
    )
    rows = await session.execute(
        select(RouteRun.route_id, func.count(), func.sum(measured_count))
        .filter_by(site_id=tree.site.id, deleted_at=None)
        .where(request.build_filter(RouteRun.finished_at))
        .group_by(RouteRun.route_id)
    )
    counts = {route_id: (run_count, int(total)) for route_id, run_count, total in rows}
    visible_point_ids = {point.id for asset in tree.assets for point in asset.points}
    routes = [
        RouteCompliance(
            route,
            len(visible_point_ids.intersection(route.point_ids)),
            count_due_runs(route, request),
            *counts.get(route.id, (0, 0)),
        )
        for route in tree.routes
    ]
    return sorted(routes, key=lambda route: (not route.due_count, compute_compliance([route]) or 0))
