"""Writes the condition report as a PDF."""

from pathlib import Path
from uuid import UUID

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.exports.schemas import ProgressCallback
from trunnion.exports.service import OutputFile, create_file_name
from trunnion.presentation import PeriodRequest
from trunnion.reports import theme
from trunnion.reports.asset_details import load_asset_details
from trunnion.reports.asset_pages import create_asset_pages
from trunnion.reports.data import load_site_condition
from trunnion.reports.layout import join_parts, shorten_text
from trunnion.reports.summary_page import create_summary_page
from trunnion.reports.wording import ReportWording
from trunnion.schemas import get_current_time

FOOTER_HEIGHT = 50
FOOTER_BASELINE = 26
FOOTER_FONT_SIZE = 7.5
MAX_FOOTER_NAME_WIDTH = 220
# Laying out the pages takes the rest of the time.
PROGRESS_AFTER_LOADING = 0.7


def create_document(path: Path, site_name: str, wording: ReportWording) -> BaseDocTemplate:
    page_width, page_height = theme.PAGE_SIZE
    short_name = shorten_text(site_name, theme.BOLD_FONT, FOOTER_FONT_SIZE, MAX_FOOTER_NAME_WIDTH)
    created_text = wording.get_text("created", date=wording.format_day(get_current_time()))

    def draw_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
        canvas.saveState()
        canvas.setFont(theme.BOLD_FONT, FOOTER_FONT_SIZE)
        canvas.setFillColor(theme.SECONDARY_TEXT)
        canvas.drawString(
            theme.MARGIN, FOOTER_BASELINE, join_parts(short_name, wording.format_period())
        )
        page_text = join_parts(created_text, wording.get_text("page", page=document.page))
        canvas.drawRightString(page_width - theme.MARGIN, FOOTER_BASELINE, page_text)
        canvas.restoreState()

    content_height = page_height - theme.MARGIN - FOOTER_HEIGHT
    frame = Frame(theme.MARGIN, FOOTER_HEIGHT, theme.CONTENT_WIDTH, content_height, 0, 0, 0, 0)
    return BaseDocTemplate(
        str(path),
        pagesize=theme.PAGE_SIZE,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_footer)],
        title=join_parts(wording.get_text("title"), site_name),
        author=wording.translate("common.appName"),
        lang=wording.request.language.value,
    )


async def create_report(
    session: AsyncSession,
    site_id: UUID,
    request: PeriodRequest,
    media_directory: Path,
    output_directory: Path,
    report_progress: ProgressCallback,
) -> OutputFile:
    wording = ReportWording(request)
    site = await load_site_condition(session, site_id, request)
    content = create_summary_page(site, wording)
    assets = site.attention_assets
    for index, asset in enumerate(assets):
        details = await load_asset_details(session, media_directory, asset, request)
        content += create_asset_pages(asset, details, wording)
        await report_progress(PROGRESS_AFTER_LOADING * (index + 1) / len(assets))
    name = create_file_name(site.site_name, wording.get_text("title"), request.end_date, "pdf")
    document = create_document(output_directory / name, site.site_name, wording)
    document.build(content)
    return OutputFile(output_directory / name, document.page)
