from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.errors import UnauthorizedError
from trunnion.i18n import Language
from trunnion.magic_links.codes import CODE_LIFETIME, hash_code
from trunnion.magic_links.models import MagicLink
from trunnion.schemas import get_current_time
from trunnion.users.models import User
from trunnion.users.service import find_active_user


async def create_magic_link(
    session: AsyncSession, email: str, language: Language, inviter: User | None = None
) -> UUID:
    created_at = get_current_time()
    link = MagicLink(
        email=email,
        language=language,
        inviter_name=inviter.display_name if inviter else None,
        created_at=created_at,
        expires_at=created_at + CODE_LIFETIME,
    )
    session.add(link)
    await session.flush()
    return link.id


async def redeem_code(session: AsyncSession, code: str) -> User:
    """Use up `code` and return its user. Of concurrent calls, only one deletes the row."""
    email = await session.scalar(
        delete(MagicLink)
        .where(MagicLink.code_hash == hash_code(code), MagicLink.expires_at > func.now())
        .returning(MagicLink.email)
    )
    user = await find_active_user(session, email) if email else None
    if user is None:
        raise UnauthorizedError("code is invalid, expired or already used")
    return user


async def revoke_magic_links(session: AsyncSession, user: User) -> None:
    await session.execute(delete(MagicLink).where(MagicLink.email == user.email))
