"""Values, findings and actions in the user's units and language."""

from dataclasses import astuple, dataclass
from datetime import datetime

from babel.numbers import format_percent
from reportlab.graphics.shapes import Drawing

from trunnion.actions.models import Action
from trunnion.actions.schemas import ActionStatus, Priority
from trunnion.findings.models import Finding
from trunnion.points.models import Point
from trunnion.points.schemas import Technique
from trunnion.presentation import PeriodRequest
from trunnion.readings.status import Limits, get_reading_status
from trunnion.reports.data import PointCondition
from trunnion.reports.layout import create_badge, join_parts
from trunnion.units import DisplayUnit

MAX_DECIMALS = 8
MIN_HIGH_CONFIDENCE = 0.8
EMPTY_VALUE = "–"
PRIORITY_TONES = {Priority.URGENT: "alarm", Priority.HIGH: "warning"}


@dataclass
class FindingText:
    title: str
    subtitle: str
    evidence: str
    step: str


class ReportWording:
    def __init__(self, request: PeriodRequest) -> None:
        self.request = request
        self.translator = request.translator
        self.translate = request.translator.translate

    def get_text(self, key: str, **parameters: object) -> str:
        """Translate one of the report's own messages."""
        return self.translate(f"transfer.pdf.{key}", **parameters)

    def format_day(self, timestamp: datetime) -> str:
        return self.translator.format_date(self.request.get_local_date(timestamp))

    def format_period(self) -> str:
        days = [self.request.start_date, self.request.end_date]
        return " – ".join(map(self.translator.format_date, days))

    def format_share(self, share: float | None) -> str:
        return EMPTY_VALUE if share is None else format_percent(share, locale=self.request.language)

    def get_unit(self, point: Point) -> DisplayUnit:
        return self.request.get_unit(point.technique, point.unit)

    def get_unit_label(self, point: Point) -> str:
        symbol = self.get_unit(point).symbol
        is_rms = point.technique == Technique.VIBRATION
        return self.translate("common.rms", unit=symbol) if is_rms else symbol

    def format_value(self, stored_value: float, condition: PointCondition) -> str:
        """Add decimals where rounding would contradict the status."""
        unit = self.get_unit(condition.point)
        value = unit.convert_to_display(stored_value)
        if unit.decimals is None:
            return self.translator.format_number(value)
        status = get_reading_status(stored_value, condition.limits)
        limits = Limits(
            *(
                None if limit is None else unit.convert_to_display(limit)
                for limit in astuple(condition.limits)
            )
        )
        decimals = unit.decimals
        while (
            decimals < MAX_DECIMALS and get_reading_status(round(value, decimals), limits) != status
        ):
            decimals += 1
        # Babel rounds a tie such as 7.095 differently from `round`.
        return self.translator.format_number(round(value, decimals), decimals)

    def format_reading(self, condition: PointCondition) -> str:
        reading = condition.reading
        if reading is None:
            return EMPTY_VALUE
        if reading.overall is None:
            return self.translate("common.logged")
        value = self.format_value(reading.overall, condition)
        if reading.technique == Technique.VISUAL:
            result = "common.pass" if reading.fields.get("passed") else "common.fail"
            return join_parts(self.translate(result), f"{value}/5")
        return f"{value} {self.get_unit_label(condition.point)}".strip()

    def format_limit(self, limit: float, point: Point) -> str:
        unit = self.get_unit(point)
        return self.translator.format_number(unit.convert_to_display(limit), unit.decimals)

    def format_limit_pair(self, low: float | None, high: float | None, point: Point) -> str:
        parts = [
            f"{operator} {self.format_limit(limit, point)}"
            for operator, limit in [("≤", low), ("≥", high)]
            if limit is not None
        ]
        return join_parts(*parts) or EMPTY_VALUE

    def describe_finding(self, finding: Finding) -> FindingText:
        """A code that this server's locale files lack falls back to the stored English text."""
        level = "high" if finding.confidence >= MIN_HIGH_CONFIDENCE else "medium"
        subtitle = join_parts(
            finding.component and self.translate(f"findings.component.{finding.component}"),
            self.translate(f"findings.confidence.{level}"),
        )
        values = {
            name: self.translator.format_number(value) for name, value in finding.parameters.items()
        }
        try:
            title, evidence, step = (
                self.translate(f"findings.{finding.code}.{part}", **values)
                for part in ("title", "evidence", "step")
            )
        except KeyError:
            title = self.translate(f"findings.fault.{finding.fault}")
            return FindingText(title, subtitle, finding.text, "")
        return FindingText(title, subtitle, evidence, step)

    def describe_action_state(self, action: Action) -> str:
        status = self.translate(f"actions.status.{action.status}")
        if action.status == ActionStatus.CLOSED:
            return join_parts(status, self.format_day(action.closed_at or action.updated_at))
        if action.due_date is None:
            return status
        due_date = self.translator.format_date(action.due_date)
        return join_parts(status, self.get_text("due", date=due_date))

    def create_status_badge(self, status: str) -> Drawing:
        return create_badge(self.translate(f"common.status.{status}"), status)

    def create_priority_badge(self, priority: Priority) -> Drawing:
        label = self.translate(f"actions.priority.{priority}")
        return create_badge(label, PRIORITY_TONES.get(priority, "noData"))
