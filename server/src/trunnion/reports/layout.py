"""The parts that the report's pages share."""

from collections.abc import Sequence
from typing import Any
from xml.sax.saxutils import escape

from reportlab.graphics.shapes import Drawing, Rect, String
from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, Paragraph, Spacer, Table

from trunnion.reports import theme

BADGE_HEIGHT = 14
BADGE_FONT_SIZE = 7.5
# A heading moves to the next page unless this much of its section fits below it.
MIN_SECTION_HEIGHT = 110

TableCell = Flowable | Sequence[Flowable] | str


def create_text(text: str, style: ParagraphStyle = theme.BODY) -> Paragraph:
    """The only place that creates a `Paragraph`, which would read unescaped text as markup.

    Line breaks become spaces, because a table row cannot be taller than a page.
    """
    return Paragraph(escape(text), style)


def join_parts(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def shorten_text(text: str, font: str, size: float, max_width: float) -> str:
    while stringWidth(text, font, size) > max_width:
        text = f"{text.removesuffix('…')[:-1].rstrip()}…"
    return text


def create_heading(text: str, min_height: float = MIN_SECTION_HEIGHT) -> list[Flowable]:
    heading = create_text(text, theme.SECTION)
    return [CondPageBreak(min_height), Spacer(0, 14), heading, Spacer(0, 5)]


def create_pill(width: float, height: float, color: Color) -> Rect:
    radius = min(width, height) / 2
    return Rect(0, 0, width, height, radius, radius, fillColor=color, strokeColor=None)


def create_badge(label: str, tone: str) -> Drawing:
    color, fill = theme.TONES[tone]
    width = stringWidth(label, theme.BLACK_FONT, BADGE_FONT_SIZE) + 14
    text = String(
        7, 4.4, label, fontName=theme.BLACK_FONT, fontSize=BADGE_FONT_SIZE, fillColor=color
    )
    return Drawing(width, BADGE_HEIGHT, create_pill(width, BADGE_HEIGHT, fill), text)


def create_panel(
    content: Sequence[Flowable],
    fill: Color,
    width: float,
    padding: int = 10,
    height: float | None = None,
) -> Table:
    sides = ["LEFT", "RIGHT", "TOP", "BOTTOM"]
    style: list[Any] = [("BACKGROUND", (0, 0), (-1, -1), fill), ("VALIGN", (0, 0), (-1, -1), "TOP")]
    style += [(f"{side}PADDING", (0, 0), (-1, -1), padding) for side in sides]
    return Table(
        [[content]], [width], [height], style=style, hAlign="LEFT", cornerRadii=[theme.RADIUS] * 4
    )


def get_column_width(column_count: int) -> float:
    return (theme.CONTENT_WIDTH - theme.GAP * (column_count - 1)) / column_count


def create_grid(cells: Sequence[TableCell], column_count: int) -> Table:
    """Lay out `cells` of width `get_column_width(column_count)` in rows."""
    padded_cells = [*cells, *[""] * (-len(cells) % column_count)]
    rows = [padded_cells[index:][:column_count] for index in range(0, len(cells), column_count)]
    width = get_column_width(column_count)
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-2, -1), theme.GAP),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
    ]
    return Table(
        rows, [width + theme.GAP] * (column_count - 1) + [width], style=style, hAlign="LEFT"
    )


def create_table(
    headers: Sequence[str], shares: Sequence[float], rows: Sequence[Sequence[TableCell]]
) -> Table:
    """`shares` are the columns' parts of the content width."""
    cells = [[create_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows]
    header_cells = [create_text(header, theme.LABEL) for header in headers]
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("LINEBELOW", (0, 0), (-1, -1), 0.6, theme.DIVIDER),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 4),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
    ]
    widths = [share * theme.CONTENT_WIDTH for share in shares]
    return Table([header_cells, *cells], widths, style=style, hAlign="LEFT", repeatRows=1)


class Bookmark(Flowable):
    """An entry in the PDF's outline."""

    def __init__(self, key: str, title: str) -> None:
        super().__init__()
        self.key = key
        self.title = title

    def draw(self) -> None:
        self.canv.bookmarkPage(self.key)
        self.canv.addOutlineEntry(self.title, self.key)
