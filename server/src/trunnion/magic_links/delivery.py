"""Mailing of magic links. A row stays unsent until the SMTP server has accepted its mail."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from aiosmtplib import SMTPException
from sqlalchemy import and_, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.magic_links.codes import CODE_LIFETIME, create_code, hash_code
from trunnion.magic_links.models import MagicLink
from trunnion.magic_links.rendering import render_mail
from trunnion.mail import send_mail
from trunnion.settings import WorkerSettings
from trunnion.users.service import find_active_user

RETRY_INTERVAL = timedelta(minutes=2)
RETRY_PERIOD = timedelta(hours=1)

IS_DUE = and_(
    MagicLink.sent_at.is_(None),
    MagicLink.created_at > func.now() - RETRY_PERIOD,
    or_(MagicLink.attempted_at.is_(None), MagicLink.attempted_at < func.now() - RETRY_INTERVAL),
)

logger = structlog.get_logger(__name__)


async def deliver_magic_link(
    session: AsyncSession, link_id: UUID, settings: WorkerSettings
) -> None:
    """Mail a new code for `link_id`, unless another task has done so or is doing so."""
    code = create_code()
    link = await session.scalar(
        update(MagicLink)
        .where(MagicLink.id == link_id, IS_DUE)
        .values(
            code_hash=hash_code(code),
            attempted_at=func.now(),
            expires_at=func.now() + CODE_LIFETIME,
        )
        .returning(MagicLink)
    )
    if link is None:
        return
    user = await find_active_user(session, link.email)
    if user is None:
        await session.delete(link)
        return
    # The code must be valid by the time that the mail arrives.
    await session.commit()
    try:
        await send_mail(render_mail(link, user, code, str(settings.public_url)), settings)
    except (SMTPException, OSError) as error:
        logger.warning("mail_failed", magic_link_id=str(link_id), cause=str(error))
        return
    await session.execute(
        update(MagicLink).where(MagicLink.id == link_id).values(sent_at=func.now())
    )


async def list_due_link_ids(session: AsyncSession) -> Sequence[UUID]:
    return (await session.scalars(select(MagicLink.id).where(IS_DUE))).all()


async def delete_expired_links(session: AsyncSession) -> None:
    await session.execute(
        delete(MagicLink).where(
            MagicLink.expires_at <= func.now(),
            or_(MagicLink.sent_at.is_not(None), MagicLink.created_at <= func.now() - RETRY_PERIOD),
        )
    )
