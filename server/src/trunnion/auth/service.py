import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.models import AuthSession
from trunnion.auth.passwords import verify_password
from trunnion.auth.schemas import Credentials, SignInResult
from trunnion.auth.tokens import create_access_token, decode_access_token, hash_token
from trunnion.errors import UnauthorizedError
from trunnion.schemas import get_current_time
from trunnion.settings import Settings
from trunnion.users.models import User
from trunnion.users.schemas import UserRead
from trunnion.users.service import normalize_email

REFRESH_TOKEN_IDLE_LIFETIME = timedelta(days=90)


async def verify_credentials(session: AsyncSession, credentials: Credentials) -> User:
    user = await session.scalar(
        select(User).where(User.email == normalize_email(credentials.email), User.is_active)
    )
    is_valid = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("email or password is incorrect")
    return user


async def create_auth_session(
    session: AsyncSession, user: User, settings: Settings
) -> SignInResult:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_current_time() + REFRESH_TOKEN_IDLE_LIFETIME,
    )
    session.add(auth_session)
    await session.flush()
    return SignInResult(
        access_token=create_access_token(auth_session.id, settings),
        refresh_token=refresh_token,
        user=UserRead.model_validate(user),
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


async def authenticate_user(session: AsyncSession, access_token: str, settings: Settings) -> User:
    auth_session_id = decode_access_token(access_token, settings)
    user = await session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == auth_session_id, User.is_active)
    )
    if user is None:
        raise UnauthorizedError("access token is revoked")
    return user
