from uuid import UUID

from trunnion.actions.schemas import ActionRead
from trunnion.evidence.schemas import EvidenceRead
from trunnion.nodes.schemas import NodeRead
from trunnion.points.schemas import PointRead
from trunnion.readings.schemas import ReadingRead
from trunnion.route_runs.schemas import RouteRunRead
from trunnion.routes.schemas import RouteRead
from trunnion.schemas import Schema
from trunnion.sites.schemas import SiteRead
from trunnion.users.schemas import MemberRead, UserRead


class RecordSet(Schema):
    """Records by entity name. Deleted records are included, as tombstones."""

    node: list[NodeRead]
    point: list[PointRead]
    route: list[RouteRead]
    route_run: list[RouteRunRead]
    reading: list[ReadingRead]
    action: list[ActionRead]
    evidence: list[EvidenceRead]


class ChangePage(Schema):
    records: RecordSet
    sync_cursor: str
    has_more: bool


class HistoryPage(Schema):
    records: RecordSet
    next_cursor: str | None


class SiteState(Schema):
    """`sync_cursor` is the end of the site's change feed, and `latest_version` its version."""

    site: SiteRead
    sync_cursor: str
    latest_version: int


class Account(Schema):
    user: UserRead
    sites: list[SiteState]
    members: list[MemberRead]
    epoch: UUID
