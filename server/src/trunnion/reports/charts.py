"""The trend and spectrum charts."""

import math
from dataclasses import astuple
from datetime import timedelta

from babel.dates import format_skeleton
from reportlab.graphics.shapes import Drawing

from trunnion.findings.schemas import Fault
from trunnion.reports import theme
from trunnion.reports.asset_details import Spectrum, Trend
from trunnion.reports.chart_frame import ChartFrame, list_round_ticks
from trunnion.reports.layout import join_parts
from trunnion.reports.wording import ReportWording

MAX_DOT_COUNT = 40
DATE_TICK_COUNT = 4
MAX_DAYS_WITHOUT_YEAR = 366
# The spectrum ends after the last line that reaches this share of the tallest one.
MIN_CONTENT_SHARE = 0.03
MIN_MARKER_SPACING = 12
ALARM_COLOR = theme.TONES["alarm"][0]
DOT_COLORS = {"alarm": ALARM_COLOR, "warning": theme.WARNING_LINE}


def list_date_labels(wording: ReportWording) -> dict[float, str]:
    request = wording.request
    day_count = (request.end_date - request.start_date).days + 1
    skeleton = "MMMd" if day_count <= MAX_DAYS_WITHOUT_YEAR else "yMMM"
    step = math.ceil(day_count / DATE_TICK_COUNT)
    times = [request.start_time + timedelta(days=index) for index in range(0, day_count, step)]
    return {
        time.timestamp(): format_skeleton(skeleton, time.date(), locale=request.language)
        for time in times
    }


def create_trend_chart(trend: Trend, wording: ReportWording, width: float) -> Drawing:
    point, request = trend.condition.point, wording.request
    convert = wording.get_unit(point).convert_to_display
    series = [(time.timestamp(), convert(value)) for time, value in trend.values]
    limit_colors = [theme.WARNING_LINE, ALARM_COLOR] * 2
    limits = {
        convert(limit): color
        for limit, color in zip(astuple(trend.condition.limits), limit_colors, strict=True)
        if limit is not None
    }
    values = [value for _, value in series] + list(limits)
    x_range = (request.start_time.timestamp(), request.end_time.timestamp())
    frame = ChartFrame(width, x_range, list_round_ticks(min(values), max(values), 4))
    frame.draw_title(
        point.name, join_parts(wording.get_text("trend"), wording.get_unit_label(point))
    )
    frame.draw_axes(list_date_labels(wording), wording.translator.format_number)
    for limit, color in limits.items():
        frame.draw_dashed_line(x_range[0], limit, x_range[1], limit, color)
    frame.draw_series(series, 1.4)
    if len(series) <= MAX_DOT_COUNT:
        for x, y in series:
            frame.draw_dot(x, y, theme.BRAND, 1.6)
    frame.draw_dot(*series[-1], DOT_COLORS.get(trend.condition.status, theme.BRAND), 3)
    return frame.drawing


def get_content_end_hz(spectrum: Spectrum) -> float:
    threshold = max(spectrum.velocities) * MIN_CONTENT_SHARE
    last_index = max(index for index, value in enumerate(spectrum.velocities) if value >= threshold)
    line_count = len(spectrum.velocities) - 1
    return min(max(last_index * 1.2, line_count / 8), line_count) * spectrum.resolution_hz


def draw_markers(frame: ChartFrame, spectrum: Spectrum, wording: ReportWording) -> None:
    """Mark the bearing findings' defect frequencies and the first orders, where they fit."""
    markers = [
        (frequency_hz, f"{wording.translator.format_number(frequency_hz, 1)} Hz", True)
        for finding in spectrum.condition.findings
        if finding.fault == Fault.BEARING
        and (frequency_hz := finding.parameters.get("frequencyHz"))
    ]
    if spectrum.reading.metrics and (rpm := spectrum.reading.metrics.rpm):
        markers += [(order * rpm / 60, f"{order}×", False) for order in (1, 2, 3)]
    order_positions: list[float] = []
    for frequency_hz, label, is_defect in markers:
        x = frame.scale_x(frequency_hz)
        if x > frame.right or any(abs(x - other) < MIN_MARKER_SPACING for other in order_positions):
            continue
        color = theme.BEARING_MARKER if is_defect else theme.ORDER_MARKER
        frame.draw_dashed_line(frequency_hz, 0, frequency_hz, frame.y_ticks[-1], color)
        if is_defect:
            frame.draw_text((x + 3, frame.top - 9), label, "start", color)
        else:
            frame.draw_text((x, frame.top + 3), label, "middle", color)
            order_positions.append(x)


def create_spectrum_chart(spectrum: Spectrum, wording: ReportWording, width: float) -> Drawing:
    point, format_number = spectrum.condition.point, wording.translator.format_number
    convert = wording.get_unit(point).convert_to_display
    end_hz = get_content_end_hz(spectrum)
    series = [
        (index * spectrum.resolution_hz, convert(velocity))
        for index, velocity in enumerate(spectrum.velocities)
        if index * spectrum.resolution_hz <= end_hz
    ]
    frame = ChartFrame(width, (0, end_hz), list_round_ticks(0, max(y for _, y in series), 4))
    subtitle = wording.get_text(
        "spectrum",
        date=wording.format_day(spectrum.reading.taken_at),
        unit=wording.get_unit_label(point),
    )
    frame.draw_title(point.name, subtitle)
    x_ticks = [tick for tick in list_round_ticks(0, end_hz, 7) if tick <= end_hz]
    frame.draw_axes({tick: format_number(tick) for tick in x_ticks}, format_number)
    draw_markers(frame, spectrum, wording)
    frame.draw_series(series, 0.7)
    return frame.drawing
