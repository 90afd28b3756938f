"""The condition of a site at the end of a period."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.actions.models import Action
from trunnion.actions.schemas import Priority
from trunnion.exports.actions import select_period_actions
from trunnion.findings.models import Finding
from trunnion.points.models import Point
from trunnion.presentation import PeriodRequest
from trunnion.readings.models import Reading
from trunnion.readings.schemas import Status
from trunnion.readings.status import Limits, get_reading_status
from trunnion.reports.compliance import RouteCompliance, load_route_compliance
from trunnion.sites.tree import TreeAsset, load_site_tree
from trunnion.sync.queries import list_latest_readings

MIN_FINDING_CONFIDENCE = 0.5
NO_DATA = "noData"
STATUSES_BY_SEVERITY = [Status.ALARM, Status.WARNING, Status.OK, NO_DATA]
PRIORITIES_BY_URGENCY = [Priority.URGENT, Priority.HIGH, Priority.MEDIUM, Priority.LOW]

IS_COUNTED_READING = and_(Reading.deleted_at.is_(None), Reading.exclusion_reason.is_(None))


@dataclass
class PointCondition:
    point: Point
    reading: Reading | None

    @property
    def limits(self) -> Limits:
        point = self.point
        return Limits(point.warn, point.alarm, point.low_warn, point.low_alarm)

    @property
    def status(self) -> str:
        return get_reading_status(self.reading.overall, self.limits) if self.reading else NO_DATA

    @property
    def findings(self) -> list[Finding]:
        """The findings that are not dismissed or weak, the most confident first."""
        findings = [
            finding
            for finding in (self.reading.findings if self.reading else [])
            if finding.dismissed_at is None and finding.confidence >= MIN_FINDING_CONFIDENCE
        ]
        return sorted(findings, key=lambda finding: -finding.confidence)

    @property
    def needs_attention(self) -> bool:
        return self.status in (Status.ALARM, Status.WARNING) or bool(self.findings)


@dataclass
class ReportAction:
    """`is_open` is the state at the end of the period."""

    action: Action
    asset_name: str
    assignee_name: str | None
    is_open: bool


@dataclass
class AssetCondition:
    asset: TreeAsset
    points: list[PointCondition]
    actions: list[ReportAction]

    @property
    def status(self) -> str:
        statuses = (point.status for point in self.points)
        return min(statuses, key=STATUSES_BY_SEVERITY.index, default=NO_DATA)

    @property
    def attention_points(self) -> list[PointCondition]:
        """The worst first."""
        return sorted(
            (point for point in self.points if point.needs_attention),
            key=lambda point: (STATUSES_BY_SEVERITY.index(point.status), not point.findings),
        )


@dataclass
class SiteCondition:
    """`assets` are ordered by status, then criticality, and `actions` by urgency."""

    site_name: str
    assets: list[AssetCondition]
    actions: list[ReportAction]
    routes: list[RouteCompliance]
    reading_count: int

    @property
    def attention_assets(self) -> list[AssetCondition]:
        return [asset for asset in self.assets if asset.attention_points]


def get_action_order(entry: ReportAction) -> tuple[bool, int, datetime]:
    urgency = PRIORITIES_BY_URGENCY.index(entry.action.priority)
    return not entry.is_open, urgency, entry.action.created_at


def get_asset_order(condition: AssetCondition) -> tuple[int, int]:
    return STATUSES_BY_SEVERITY.index(condition.status), -(condition.asset.node.criticality or 0)


async def load_site_condition(
    session: AsyncSession, site_id: UUID, request: PeriodRequest
) -> SiteCondition:
    tree = await load_site_tree(session, site_id)
    latest_readings = await list_latest_readings(
        session,
        Point.site_id == site_id,
        and_(IS_COUNTED_READING, Reading.taken_at < request.end_time),
        count_per_point=1,
    )
    readings_by_point = {reading.point_id: reading for reading in latest_readings}

    asset_names = {asset.node.id: asset.node.name for asset in tree.assets}
    action_rows = await session.execute(select_period_actions(tree.assets, request))
    actions = sorted(
        (
            ReportAction(
                action,
                asset_names[action.asset_id],
                assignee_name,
                is_open=action.closed_at is None or action.closed_at >= request.end_time,
            )
            for action, _, assignee_name in action_rows
        ),
        key=get_action_order,
    )
    actions_by_asset = defaultdict(list)
    for entry in actions:
        actions_by_asset[entry.action.asset_id].append(entry)

    assets = [
        AssetCondition(
            asset,
            [PointCondition(point, readings_by_point.get(point.id)) for point in asset.points],
            actions_by_asset[asset.node.id],
        )
        for asset in tree.assets
    ]
    reading_count = await session.scalar(
        select(func.count()).where(
            Reading.site_id == site_id, IS_COUNTED_READING, request.build_filter(Reading.taken_at)
        )
    )
    return SiteCondition(
        site_name=tree.site.name,
        assets=sorted(assets, key=get_asset_order),
        actions=actions,
        routes=await load_route_compliance(session, tree, request),
        reading_count=reading_count or 0,
    )
