"""The report's first page."""

from collections import Counter

from reportlab.graphics.shapes import Circle, Drawing, Group, PolyLine, String
from reportlab.platypus import Flowable, KeepInFrame, Spacer

from trunnion.reports import theme
from trunnion.reports.compliance import RouteCompliance, compute_compliance
from trunnion.reports.data import STATUSES_BY_SEVERITY, AssetCondition, ReportAction, SiteCondition
from trunnion.reports.layout import (
    Bookmark,
    TableCell,
    create_grid,
    create_heading,
    create_panel,
    create_pill,
    create_table,
    create_text,
    get_column_width,
    join_parts,
)
from trunnion.reports.wording import ReportWording

MAX_ASSET_COUNT = 8
MAX_ROUTE_COUNT = 5
MAX_ACTION_COUNT = 5
BAR_WIDTH, BAR_HEIGHT = 120, 6


def create_logo(name: str) -> Drawing:
    mark = Group(
        Circle(32, 32, 19, fillColor=None, strokeColor=theme.WHITE, strokeWidth=3.4),
        PolyLine(
            [19, 32, 25, 32, 29, 41, 35, 23, 39, 32, 45, 32],
            strokeColor=theme.WHITE,
            strokeWidth=3.4,
            strokeLineCap=1,
            strokeLineJoin=1,
        ),
        transform=(0.5, 0, 0, 0.5, -6, -5),
    )
    text = String(26, 7, name, fontName=theme.BLACK_FONT, fontSize=11, fillColor=theme.WHITE)
    return Drawing(400, 28, mark, text)


def create_title(site: SiteCondition, wording: ReportWording) -> Flowable:
    subtitle = join_parts(
        wording.get_text("title"),
        wording.format_period(),
        wording.translate("common.assetCount", count=len(site.assets)),
        wording.get_text("readingCount", count=site.reading_count),
    )
    content = [
        create_logo(wording.translate("common.appName")),
        create_text(site.site_name, theme.create_style(theme.BLACK_FONT, 22, theme.WHITE)),
        Spacer(0, 2),
        create_text(subtitle, theme.create_style(theme.BOLD_FONT, 9.5, theme.WHITE)),
    ]
    return create_panel(content, theme.BRAND, theme.CONTENT_WIDTH, padding=16)


def create_tiles(site: SiteCondition, wording: ReportWording) -> Flowable:
    counts = Counter(asset.status for asset in site.assets)
    tiles = [(str(counts[status]), f"tiles.{status}", status) for status in STATUSES_BY_SEVERITY]
    tiles += [
        (wording.format_share(compute_compliance(site.routes)), "routeCompliance", "brand"),
        (str(sum(entry.is_open for entry in site.actions)), "openActions", "brand"),
    ]
    panels = []
    for value, label_key, tone in tiles:
        color, fill = theme.TONES[tone]
        label = create_text(
            wording.get_text(label_key), theme.create_style(theme.BOLD_FONT, 7.5, color)
        )
        content = [
            create_text(value, theme.create_style(theme.BLACK_FONT, 19, color)),
            label,
        ]
        panels.append(create_panel(content, fill, get_column_width(len(tiles)), height=62))
    return create_grid(panels, len(tiles))


def get_asset_row(condition: AssetCondition, wording: ReportWording) -> list[TableCell]:
    node, worst_point = condition.asset.node, condition.attention_points[0]
    finding_titles = dict.fromkeys(
        wording.describe_finding(finding).title
        for point in condition.attention_points
        for finding in point.findings
    )
    return [
        wording.create_status_badge(condition.status),
        create_text(join_parts(node.name, node.tag_code), theme.STRONG),
        str(node.criticality or ""),
        f"{worst_point.point.name}: {wording.format_reading(worst_point)}",
        join_parts(*finding_titles),
    ]


def get_route_row(entry: RouteCompliance, wording: ReportWording) -> list[TableCell]:
    share = compute_compliance([entry])
    bar = Drawing(BAR_WIDTH, BAR_HEIGHT, create_pill(BAR_WIDTH, BAR_HEIGHT, theme.DIVIDER))
    if share:
        bar.add(create_pill(BAR_WIDTH * share, BAR_HEIGHT, theme.BRAND))
    return [
        create_text(entry.route.name, theme.STRONG),
        str(entry.due_run_count),
        str(entry.finished_run_count),
        wording.get_text("notDue") if share is None else wording.format_share(share),
        bar,
    ]


def get_action_row(entry: ReportAction, wording: ReportWording) -> list[TableCell]:
    return [
        wording.create_priority_badge(entry.action.priority),
        create_text(entry.action.title, theme.STRONG),
        entry.asset_name,
        wording.describe_action_state(entry.action),
    ]


def create_section(
    wording: ReportWording,
    key: str,
    columns: dict[str, float],
    rows: list[list[TableCell]],
    total_count: int,
) -> list[Flowable]:
    """`columns` maps each header's message key to its share of the width."""
    heading = create_heading(wording.get_text(key), min_height=0)
    if not rows:
        return [*heading, create_text(wording.get_text(f"{key}Empty"), theme.SECONDARY)]
    headers = [header and wording.translate(f"transfer.{header}") for header in columns]
    content = [*heading, create_table(headers, list(columns.values()), rows)]
    if total_count > len(rows):
        note = wording.get_text("more", count=total_count - len(rows))
        content += [Spacer(0, 3), create_text(note, theme.SECONDARY)]
    return content


def create_summary_page(site: SiteCondition, wording: ReportWording) -> list[Flowable]:
    assets = site.attention_assets
    open_actions = [entry for entry in site.actions if entry.is_open]
    asset_columns = {
        "readingColumns.status": 0.13,
        "columns.asset": 0.27,
        "columns.criticality": 0.1,
        "pdf.worstReading": 0.3,
        "pdf.findings": 0.2,
    }
    route_columns = {
        "columns.route": 0.4,
        "pdf.runsDue": 0.1,
        "pdf.runsFinished": 0.12,
        "pdf.measured": 0.13,
        "": 0.25,
    }
    action_columns = {
        "actionColumns.priority": 0.13,
        "actionColumns.title": 0.37,
        "columns.asset": 0.22,
        "actionColumns.status": 0.28,
    }
    asset_rows = [get_asset_row(asset, wording) for asset in assets[:MAX_ASSET_COUNT]]
    route_rows = [get_route_row(route, wording) for route in site.routes[:MAX_ROUTE_COUNT]]
    action_rows = [get_action_row(entry, wording) for entry in open_actions[:MAX_ACTION_COUNT]]
    content = [
        create_title(site, wording),
        Spacer(0, 5),
        create_tiles(site, wording),
        *create_section(wording, "attention", asset_columns, asset_rows, len(assets)),
        *create_section(wording, "routeCompliance", route_columns, route_rows, len(site.routes)),
        *create_section(wording, "openActions", action_columns, action_rows, len(open_actions)),
        Spacer(0, 12),
        create_text(wording.get_text("method"), theme.LABEL),
    ]
    # Very long names would push the summary onto a second page.
    return [Bookmark("summary", wording.get_text("summary")), KeepInFrame(0, 0, content)]
