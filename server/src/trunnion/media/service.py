from collections.abc import Mapping
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.errors import ConflictError, InvalidFieldError, NotFoundError
from trunnion.media.models import Media
from trunnion.media.schemas import MediaKind
from trunnion.media.storage import get_media_path, write_file_atomically

SIGNATURES = {
    MediaKind.PHOTO: b"\xff\xd8\xff",
    MediaKind.WAVEFORM: b"TRWF",
    MediaKind.SPECTRUM: b"TRSP",
}


def detect_media_kind(content: bytes) -> MediaKind:
    for kind, signature in SIGNATURES.items():
        if content.startswith(signature):
            return kind
    raise InvalidFieldError("file", "file is not a JPEG, a waveform or a spectrum")


async def store_media(
    session: AsyncSession, media_directory: Path, site_id: UUID, key: UUID, content: bytes
) -> Media:
    """Store `content` under `key`. A repeat only replaces a file that is missing."""
    path = get_media_path(media_directory, key)
    media = await session.scalar(
        insert(Media)
        .values(key=key, site_id=site_id, kind=detect_media_kind(content), size_bytes=len(content))
        .on_conflict_do_nothing()
        .returning(Media)
    )
    if media is not None:
        await write_file_atomically(path, content)
        return media
    existing_media = await session.get_one(Media, key)
    if existing_media.site_id != site_id:
        raise ConflictError("id_in_use", f"id {key} is used by another site", "id")
    if not await aiofiles.os.path.exists(path):
        await write_file_atomically(path, content)
    return existing_media


async def require_media(
    session: AsyncSession, site_id: UUID, references: Mapping[str, tuple[UUID | None, MediaKind]]
) -> None:
    """Check that each field of `references` names no file, or one of its kind in the site."""
    keys = [key for key, _ in references.values() if key]
    if not keys:
        return
    rows = await session.execute(
        select(Media.key, Media.kind).where(Media.site_id == site_id, Media.key.in_(keys))
    )
    kinds_by_key = {row.key: row.kind for row in rows}
    for field, (key, kind) in references.items():
        if key and kinds_by_key.get(key) != kind:
            raise NotFoundError(f"{field} {key} is not a {kind} of site {site_id}", field)
