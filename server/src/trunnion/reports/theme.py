"""The brand's type and colours on paper: the app's light theme."""

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from trunnion.i18n import ASSETS_DIRECTORY

REGULAR_FONT = "Lato-Regular"
BOLD_FONT = "Lato-Bold"
BLACK_FONT = "Lato-Black"

for font_name in (REGULAR_FONT, BOLD_FONT, BLACK_FONT):
    registerFont(TTFont(font_name, ASSETS_DIRECTORY / "fonts" / f"{font_name}.ttf"))

PAGE_SIZE = A4
MARGIN = 42
CONTENT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN
GAP = 8
RADIUS = 8

WHITE = HexColor("#FFFFFF")
TEXT = HexColor("#181B1F")
SECONDARY_TEXT = HexColor("#5B5F66")
DIVIDER = HexColor("#E7EAEE")
BRAND = HexColor("#0066B2")
WARNING_LINE = HexColor("#D97706")
ORDER_MARKER = HexColor("#0F766E")
BEARING_MARKER = HexColor("#7C3AED")

# The text colour and the fill of each status, and of the two tones that are not a status.
TONES: dict[str, tuple[Color, Color]] = {
    "alarm": (HexColor("#CF1322"), HexColor("#FFF2F0")),
    "warning": (HexColor("#92400E"), HexColor("#FEF3C7")),
    "ok": (HexColor("#166534"), HexColor("#DCFCE7")),
    "noData": (HexColor("#475467"), HexColor("#F1F3F5")),
    "neutral": (TEXT, HexColor("#F5F6F8")),
    "brand": (BRAND, HexColor("#E6F4FF")),
}


def create_style(font: str, size: float, color: Color = TEXT) -> ParagraphStyle:
    return ParagraphStyle("", fontName=font, fontSize=size, leading=size * 1.3, textColor=color)


TITLE = create_style(BLACK_FONT, 22)
SECTION = create_style(BLACK_FONT, 12)
STRONG = create_style(BLACK_FONT, 9)
BODY = create_style(REGULAR_FONT, 9)
SECONDARY = create_style(REGULAR_FONT, 8.5, SECONDARY_TEXT)
LABEL = create_style(BOLD_FONT, 7.5, SECONDARY_TEXT)
