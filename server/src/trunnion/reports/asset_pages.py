"""The section of one asset that needs attention."""

import io
import textwrap
from collections.abc import Hashable

from reportlab.platypus import Flowable, Image, PageBreak, Spacer

from trunnion.findings.models import Finding
from trunnion.reports import chart_frame, theme
from trunnion.reports.asset_details import AssetDetails, Photo
from trunnion.reports.charts import create_spectrum_chart, create_trend_chart
from trunnion.reports.data import AssetCondition, PointCondition, ReportAction
from trunnion.reports.layout import (
    Bookmark,
    TableCell,
    create_grid,
    create_heading,
    create_panel,
    create_table,
    create_text,
    get_column_width,
    join_parts,
)
from trunnion.reports.wording import EMPTY_VALUE, ReportWording
from trunnion.sites.tree import format_area_path

PHOTOS_PER_ROW = 3
PHOTO_HEIGHT = 124
HEADING_HEIGHT = 45
# A table row cannot be taller than a page. The actions export has the full text.
MAX_NOTE_LENGTH = 600


def shorten_note(text: str) -> str:
    return "".join(textwrap.wrap(text, MAX_NOTE_LENGTH, max_lines=1, placeholder="…"))


def create_header(condition: AssetCondition, wording: ReportWording) -> list[Flowable]:
    node = condition.asset.node
    rpm = node.rpm and wording.translator.format_number(node.rpm)
    subtitle = join_parts(
        format_area_path(condition.asset.area_path),
        node.tag_code,
        wording.translate("common.rpm", value=rpm) if rpm else None,
        wording.get_text("criticality", value=node.criticality) if node.criticality else None,
    )
    return [
        Bookmark(str(node.id), node.name),
        wording.create_status_badge(condition.status),
        Spacer(0, 4),
        create_text(node.name, theme.TITLE),
        create_text(subtitle, theme.SECONDARY),
        Spacer(0, theme.GAP),
    ]


def get_point_row(condition: PointCondition, wording: ReportWording) -> list[TableCell]:
    point, reading = condition.point, condition.reading
    name = [create_text(point.name, theme.STRONG)]
    if reading and (notes := reading.fields.get("notes")):
        name.append(create_text(shorten_note(notes), theme.SECONDARY))
    return [
        name,
        wording.format_day(reading.taken_at) if reading else EMPTY_VALUE,
        wording.format_reading(condition),
        wording.format_limit_pair(point.low_warn, point.warn, point),
        wording.format_limit_pair(point.low_alarm, point.alarm, point),
        wording.create_status_badge(condition.status),
    ]


def create_point_table(condition: AssetCondition, wording: ReportWording) -> Flowable:
    keys = ["columns.point", "pdf.date", "pdf.latestReading", "columns.warn", "columns.alarm"]
    return create_table(
        [wording.translate(f"transfer.{key}") for key in [*keys, "readingColumns.status"]],
        [0.29, 0.15, 0.19, 0.12, 0.12, 0.13],
        [get_point_row(point, wording) for point in condition.points],
    )


def create_finding_panel(finding: Finding, point_name: str, wording: ReportWording) -> Flowable:
    text = wording.describe_finding(finding)
    content: list[Flowable] = [
        create_text(text.title, theme.create_style(theme.BLACK_FONT, 10.5)),
        create_text(join_parts(point_name, text.subtitle), theme.SECONDARY),
        Spacer(0, 3),
        create_text(shorten_note(text.evidence)),
    ]
    if text.step:
        step = wording.get_text("recommendation", step=text.step)
        content.append(create_text(step, theme.create_style(theme.BLACK_FONT, 9, theme.BRAND)))
    return create_panel(content, theme.TONES["neutral"][1], theme.CONTENT_WIDTH)


def create_findings(condition: AssetCondition, wording: ReportWording) -> list[Flowable]:
    """Points that show the same fault share one panel, with the evidence of the worst point."""
    groups: dict[Hashable, tuple[Finding, list[str]]] = {}
    for point in condition.attention_points:
        for finding in point.findings:
            key = (finding.fault, finding.stage, finding.component)
            _, point_names = groups.setdefault(key, (finding, []))
            point_names.append(point.point.name)
    content: list[Flowable] = []
    for finding, point_names in groups.values():
        content += [create_finding_panel(finding, ", ".join(point_names), wording), Spacer(0, 5)]
    return [*create_heading(wording.get_text("findings")), *content[:-1]] if content else []


def create_charts(details: AssetDetails, wording: ReportWording) -> list[Flowable]:
    column_count = 2 if len(details.trends) == 4 else max(len(details.trends), 1)
    width = get_column_width(column_count)
    charts: list[Flowable] = []
    if details.trends:
        trends = [create_trend_chart(trend, wording, width) for trend in details.trends]
        charts.append(create_grid(trends, column_count))
    if details.spectrum:
        spectrum = create_spectrum_chart(details.spectrum, wording, theme.CONTENT_WIDTH)
        charts.append(create_grid([spectrum], 1))
    heading = create_heading(wording.get_text("charts"), chart_frame.HEIGHT + HEADING_HEIGHT)
    return [*heading, *charts] if charts else []


def get_action_row(entry: ReportAction, wording: ReportWording) -> list[TableCell]:
    action = entry.action
    notes = [shorten_note(note) for note in (action.description, action.closing_note) if note]
    return [
        wording.create_priority_badge(action.priority),
        [
            create_text(action.title, theme.STRONG),
            *(create_text(note, theme.SECONDARY) for note in notes),
        ],
        entry.assignee_name or EMPTY_VALUE,
        wording.describe_action_state(action),
    ]


def create_actions(condition: AssetCondition, wording: ReportWording) -> list[Flowable]:
    title = wording.translate("common.tabs.actions")
    if not condition.actions:
        note = create_text(wording.get_text("noActions"), theme.SECONDARY)
        return [*create_heading(title, HEADING_HEIGHT + 10), note]
    keys = ["priority", "title", "assignee", "status"]
    table = create_table(
        [wording.translate(f"transfer.actionColumns.{key}") for key in keys],
        [0.12, 0.46, 0.17, 0.25],
        [get_action_row(entry, wording) for entry in condition.actions],
    )
    return [*create_heading(title), table]


def create_photos(photos: list[Photo], wording: ReportWording) -> list[Flowable]:
    if not photos:
        return []
    width = get_column_width(PHOTOS_PER_ROW)
    cells = [
        [
            Image(io.BytesIO(photo.jpeg), width, PHOTO_HEIGHT, kind="proportional", hAlign="LEFT"),
            Spacer(0, 3),
            create_text(photo.caption, theme.SECONDARY),
        ]
        for photo in photos
    ]
    heading = create_heading(wording.get_text("photos"), PHOTO_HEIGHT + 2 * HEADING_HEIGHT)
    return [*heading, create_grid(cells, PHOTOS_PER_ROW)]


def create_asset_pages(
    condition: AssetCondition, details: AssetDetails, wording: ReportWording
) -> list[Flowable]:
    return [
        PageBreak(),
        *create_header(condition, wording),
        create_point_table(condition, wording),
        *create_findings(condition, wording),
        *create_charts(details, wording),
        *create_actions(condition, wording),
        *create_photos(details.photos, wording),
    ]
