from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Form, Response, UploadFile

from trunnion.auth.dependencies import CurrentUser
from trunnion.auth.permissions import require_site_member
from trunnion.database import DatabaseSession
from trunnion.errors import NotFoundError
from trunnion.media import service
from trunnion.media.models import Media
from trunnion.media.schemas import MediaKind, MediaRead
from trunnion.media.storage import get_media_path, read_file
from trunnion.settings import AppSettings

logger = structlog.get_logger(__name__)
router = APIRouter(prefix="/media", tags=["media"])


@router.post("", response_model=MediaRead)
async def upload_media(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    key: Annotated[UUID, Form(alias="id")],
    site_id: Annotated[UUID, Form(alias="siteId")],
    file: UploadFile,
) -> Media:
    require_site_member(user, site_id)
    content = await file.read()
    return await service.store_media(session, settings.media_directory, site_id, key, content)


@router.get(
    "/{key}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "application/octet-stream": {}}}},
)
async def download_media(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, key: UUID
) -> Response:
    media = await session.get(Media, key)
    if media is None or media.site_id not in user.site_ids:
        raise NotFoundError(f"media {key} was not found", "key")
    try:
        content = await read_file(get_media_path(settings.media_directory, key))
    except FileNotFoundError as error:
        logger.error("media_file_missing", media_key=str(key))
        raise NotFoundError(f"the file of media {key} is missing", "key") from error
    return Response(
        content,
        media_type="image/jpeg" if media.kind == MediaKind.PHOTO else "application/octet-stream",
    )
