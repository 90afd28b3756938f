"""The trends, spectrum and photos of one asset's section."""

import io
import math
import struct
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

import structlog
from PIL import Image, ImageOps
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.evidence.models import Evidence
from trunnion.media.storage import get_media_path
from trunnion.presentation import PeriodRequest
from trunnion.readings.models import Reading
from trunnion.reports.data import IS_COUNTED_READING, AssetCondition, PointCondition

MAX_TREND_COUNT = 4
MAX_PHOTO_COUNT = 6
MAX_PHOTO_EDGE_PX = 720
# Signature, version, value count and resolution in Hz: see docs/stored-formats.md.
SPECTRUM_HEADER = struct.Struct("<4sIId")

logger = structlog.get_logger(__name__)


@dataclass
class Trend:
    condition: PointCondition
    values: list[tuple[datetime, float]]


@dataclass
class Spectrum:
    """`velocities` are in mm/s RMS."""

    condition: PointCondition
    reading: Reading
    resolution_hz: float
    velocities: tuple[float, ...]


@dataclass
class Photo:
    jpeg: bytes
    caption: str


@dataclass
class AssetDetails:
    trends: list[Trend]
    spectrum: Spectrum | None
    photos: list[Photo]


async def load_trend(
    session: AsyncSession, condition: PointCondition, request: PeriodRequest
) -> Trend:
    rows = await session.execute(
        select(Reading.taken_at, Reading.overall)
        .where(
            Reading.point_id == condition.point.id,
            IS_COUNTED_READING,
            request.build_filter(Reading.taken_at),
        )
        .order_by(Reading.taken_at)
    )
    return Trend(condition, [(time, value) for time, value in rows if value is not None])


def parse_spectrum(content: bytes) -> tuple[float, tuple[float, ...]]:
    """Return the resolution in Hz and the velocities."""
    _, _, value_count, resolution_hz = SPECTRUM_HEADER.unpack_from(content)
    velocities = struct.unpack_from(f"<{value_count}f", content, SPECTRUM_HEADER.size)
    if value_count < 2 or not 0 < resolution_hz < math.inf:
        raise ValueError(f"{value_count} values at {resolution_hz} Hz span no frequency range")
    if not all(0 <= velocity < math.inf for velocity in velocities):
        raise ValueError("a velocity is negative or not finite")
    return resolution_hz, velocities


def load_spectrum(media_directory: Path, condition: AssetCondition) -> Spectrum | None:
    """Return the latest spectrum of the worst point that has a readable one."""
    for point in condition.attention_points + condition.points:
        if point.reading is None or point.reading.spectrum_key is None:
            continue
        try:
            content = get_media_path(media_directory, point.reading.spectrum_key).read_bytes()
            resolution_hz, velocities = parse_spectrum(content)
        except (OSError, ValueError, struct.error) as error:
            logger.warning(
                "spectrum_unreadable", reading_id=str(point.reading.id), cause=str(error)
            )
            continue
        return Spectrum(point, point.reading, resolution_hz, velocities)
    return None


def create_thumbnail(path: Path) -> bytes:
    output = io.BytesIO()
    with Image.open(path) as image:
        image.thumbnail((MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX))
        ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=80)
    return output.getvalue()


async def load_photos(
    session: AsyncSession, media_directory: Path, condition: AssetCondition
) -> list[Photo]:
    """Return the photos of the latest readings, then the newest ones of the actions."""
    captions: dict[UUID, str] = {
        point.reading.photo_key: point.point.name
        for point in condition.attention_points
        if point.reading and point.reading.photo_key
    }
    titles = {entry.action.id: entry.action.title for entry in condition.actions}
    for evidence in await session.scalars(
        select(Evidence)
        .where(Evidence.action_id.in_(titles), Evidence.deleted_at.is_(None))
        .order_by(Evidence.created_at.desc())
    ):
        if evidence.media_key:
            captions[evidence.media_key] = evidence.caption or titles[evidence.action_id]
    photos = []
    for key, caption in list(captions.items())[:MAX_PHOTO_COUNT]:
        try:
            photos.append(Photo(create_thumbnail(get_media_path(media_directory, key)), caption))
        except (OSError, Image.DecompressionBombError) as error:
            logger.warning("photo_unreadable", media_key=str(key), cause=str(error))
    return photos


async def load_asset_details(
    session: AsyncSession, media_directory: Path, condition: AssetCondition, request: PeriodRequest
) -> AssetDetails:
    trends = [
        await load_trend(session, point, request)
        for point in condition.attention_points[:MAX_TREND_COUNT]
    ]
    return AssetDetails(
        trends=[trend for trend in trends if trend.values],
        spectrum=load_spectrum(media_directory, condition),
        photos=await load_photos(session, media_directory, condition),
    )
