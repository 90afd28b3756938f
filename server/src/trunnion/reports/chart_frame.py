"""The axes and grid that the trend and the spectrum share."""

import math
from collections.abc import Callable
from typing import Literal

from reportlab.graphics.shapes import Circle, Drawing, Line, PolyLine, String
from reportlab.lib.colors import Color

from trunnion.reports import theme
from trunnion.reports.layout import shorten_text

HEIGHT = 146
LEFT_INSET, RIGHT_INSET, BOTTOM_INSET, TOP_INSET = 28, 10, 22, 38
TICK_FONT_SIZE = 7

Anchor = Literal["start", "middle", "end"]


def list_round_ticks(minimum: float, maximum: float, max_interval_count: int) -> list[float]:
    """Return multiples of 1, 2 or 5 times a power of ten that enclose the range."""
    min_step = ((maximum - minimum) or abs(maximum) or 1) / max_interval_count
    magnitude = 10 ** math.floor(math.log10(min_step))
    step = next(factor * magnitude for factor in (1, 2, 5, 10) if factor * magnitude >= min_step)
    first_index = math.floor(minimum / step)
    last_index = max(math.ceil(maximum / step), first_index + 1)
    return [index * step for index in range(first_index, last_index + 1)]


class ChartFrame:
    """Methods that take `x` and `y` take them in data units."""

    def __init__(self, width: float, x_range: tuple[float, float], y_ticks: list[float]) -> None:
        self.drawing = Drawing(width, HEIGHT)
        self.x_range = x_range
        self.y_ticks = y_ticks
        self.right = width - RIGHT_INSET
        self.top = HEIGHT - TOP_INSET

    def scale_x(self, x: float) -> float:
        start, end = self.x_range
        return LEFT_INSET + (x - start) / (end - start) * (self.right - LEFT_INSET)

    def scale_y(self, y: float) -> float:
        start, end = self.y_ticks[0], self.y_ticks[-1]
        return BOTTOM_INSET + (y - start) / (end - start) * (self.top - BOTTOM_INSET)

    def draw_text(
        self,
        position: tuple[float, float],
        text: str,
        anchor: Anchor = "middle",
        color: Color = theme.SECONDARY_TEXT,
        font: str = theme.BOLD_FONT,
        size: float = TICK_FONT_SIZE,
    ) -> None:
        text = shorten_text(text, font, size, self.right)
        self.drawing.add(
            String(
                *position, text, textAnchor=anchor, fillColor=color, fontName=font, fontSize=size
            )
        )

    def draw_title(self, title: str, subtitle: str) -> None:
        self.draw_text((0, HEIGHT - 9), title, "start", theme.TEXT, theme.BLACK_FONT, 9)
        self.draw_text((0, HEIGHT - 20), subtitle, "start")

    def draw_axes(self, x_labels: dict[float, str], format_y: Callable[[float], str]) -> None:
        for tick in self.y_ticks:
            y = self.scale_y(tick)
            self.drawing.add(
                Line(LEFT_INSET, y, self.right, y, strokeColor=theme.DIVIDER, strokeWidth=0.6)
            )
            self.draw_text((LEFT_INSET - 4, y - 2.5), format_y(tick), "end")
        for x, label in x_labels.items():
            self.draw_text((self.scale_x(x), BOTTOM_INSET - 11), label)

    def draw_dashed_line(self, x1: float, y1: float, x2: float, y2: float, color: Color) -> None:
        start, end = (self.scale_x(x1), self.scale_y(y1)), (self.scale_x(x2), self.scale_y(y2))
        self.drawing.add(
            Line(*start, *end, strokeColor=color, strokeWidth=0.7, strokeDashArray=[3, 2])
        )

    def draw_series(self, points: list[tuple[float, float]], stroke_width: float) -> None:
        coordinates = [value for x, y in points for value in (self.scale_x(x), self.scale_y(y))]
        self.drawing.add(
            PolyLine(
                coordinates, strokeColor=theme.BRAND, strokeWidth=stroke_width, strokeLineJoin=1
            )
        )

    def draw_dot(self, x: float, y: float, color: Color, radius: float) -> None:
        self.drawing.add(
            Circle(self.scale_x(x), self.scale_y(y), radius, fillColor=color, strokeColor=None)
        )
