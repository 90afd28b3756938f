from collections.abc import Awaitable, Callable
from enum import StrEnum
from uuid import UUID

from trunnion.presentation import PeriodRequest

# Receives the finished share of the work, from 0 to 1.
ProgressCallback = Callable[[float], Awaitable[None]]


class ExportContent(StrEnum):
    REGISTER = "register"
    READINGS = "readings"
    ACTIONS = "actions"


class ExportRequest(PeriodRequest):
    """`asset_id` and `point_id` narrow the export. The register ignores the period."""

    content: ExportContent
    asset_id: UUID | None
    point_id: UUID | None
