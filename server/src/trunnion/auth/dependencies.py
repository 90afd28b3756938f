from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from trunnion.auth.service import authenticate_user
from trunnion.database import DatabaseSession
from trunnion.settings import AppSettings
from trunnion.users.models import User


async def get_current_user(
    session: DatabaseSession,
    settings: AppSettings,
    bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> User:
    return await authenticate_user(session, bearer.credentials, settings)


CurrentUser = Annotated[User, Depends(get_current_user)]
