from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trunnion.auth.models import AuthSession
from trunnion.auth.service import get_auth_session
from trunnion.database import DatabaseSession
from trunnion.settings import AppSettings
from trunnion.users.models import User


async def get_current_auth_session(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> AuthSession:
    auth_session = await get_auth_session(session, bearer.credentials, settings)
    # For the request log.
    request.state.user_id = str(auth_session.user_id)
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
