from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.models import AuthSession
from trunnion.auth.passwords import hash_password
from trunnion.auth.schemas import PasswordChange
from trunnion.auth.service import check_password
from trunnion.errors import InvalidFieldError
from trunnion.magic_links.service import revoke_magic_links
from trunnion.schemas import get_current_time


def requires_current_password(auth_session: AuthSession) -> bool:
    """A recent sign-in by magic link stands in for a forgotten password."""
    deadline = auth_session.password_reset_deadline
    can_reset = deadline is not None and deadline > get_current_time()
    return auth_session.user.password_hash is not None and not can_reset


async def replace_password(
    session: AsyncSession, auth_session: AuthSession, change: PasswordChange
) -> None:
    user = auth_session.user
    if requires_current_password(auth_session) and not await check_password(
        session, user.email, change.current_password or ""
    ):
        raise InvalidFieldError("currentPassword", "currentPassword is incorrect")
    user.password_hash = await hash_password(change.new_password)
    await revoke_magic_links(session, user)
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != auth_session.id)
    )
