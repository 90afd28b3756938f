import secrets
from datetime import timedelta

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.models import AuthSession
from trunnion.auth.passwords import verify_password
from trunnion.auth.schemas import Credentials, SignInResult
from trunnion.auth.tokens import create_access_token, decode_access_token, hash_token
from trunnion.errors import UnauthorizedError
from trunnion.rate_limits.service import FAILED_PASSWORDS_PER_EMAIL
from trunnion.schemas import get_current_time
from trunnion.settings import Settings
from trunnion.users.models import User
from trunnion.users.schemas import UserRead
from trunnion.users.service import find_active_user

REFRESH_TOKEN_IDLE_LIFETIME = timedelta(days=90)
PASSWORD_RESET_PERIOD = timedelta(minutes=15)


async def check_password(session: AsyncSession, email: str, password: str) -> User | None:
    """Return the active user of `email` if `password` is theirs. Failures are rate-limited."""
    await FAILED_PASSWORDS_PER_EMAIL.count_attempt(session, email)
    user = await find_active_user(session, email)
    if not await verify_password(password, user.password_hash if user else None):
        return None
    await FAILED_PASSWORDS_PER_EMAIL.refund_attempt(session, email)
    return user


async def verify_credentials(session: AsyncSession, credentials: Credentials) -> User:
    user = await check_password(session, credentials.email, credentials.password)
    if user is None:
        raise UnauthorizedError("email or password is incorrect")
    return user


async def create_auth_session(
    session: AsyncSession, user: User, settings: Settings, is_from_magic_link: bool = False
) -> SignInResult:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_current_time() + REFRESH_TOKEN_IDLE_LIFETIME,
    )
    if is_from_magic_link:
        auth_session.password_reset_deadline = get_current_time() + PASSWORD_RESET_PERIOD
    user.is_pending = False
    session.add(auth_session)
    await session.flush()
    return SignInResult(
        access_token=create_access_token(auth_session.id, settings),
        refresh_token=refresh_token,
        user=UserRead.model_validate(user),
        has_password=user.password_hash is not None,
    )


async def renew_auth_session(session: AsyncSession, refresh_token: str, settings: Settings) -> str:
    """Return a new access token. `refresh_token` is not rotated, so a lost reply is harmless."""
    auth_session_id = await session.scalar(
        update(AuthSession)
        .where(
            AuthSession.refresh_token_hash == hash_token(refresh_token),
            AuthSession.expires_at > func.now(),
            AuthSession.user_id == User.id,
            User.is_active,
        )
        .values(expires_at=get_current_time() + REFRESH_TOKEN_IDLE_LIFETIME)
        .returning(AuthSession.id)
    )
    if auth_session_id is None:
        raise UnauthorizedError("refreshToken is invalid, expired or revoked")
    return create_access_token(auth_session_id, settings)


async def revoke_auth_session(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.refresh_token_hash == hash_token(refresh_token))
    )


async def get_auth_session(
    session: AsyncSession, access_token: str, settings: Settings
) -> AuthSession:
    auth_session = await session.get(
        AuthSession, decode_access_token(access_token, settings), populate_existing=True
    )
    if auth_session is None or not auth_session.user.is_active:
        raise UnauthorizedError("access token is revoked")
    return auth_session


async def authenticate_user(session: AsyncSession, access_token: str, settings: Settings) -> User:
    return (await get_auth_session(session, access_token, settings)).user
