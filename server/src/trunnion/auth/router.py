from fastapi import APIRouter

from trunnion.auth import service
from trunnion.auth.schemas import Credentials, RefreshRequest, RefreshResult, SignInResult
from trunnion.database import DatabaseSession
from trunnion.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    credentials: Credentials, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    user = await service.verify_credentials(session, credentials)
    return await service.create_auth_session(session, user, settings)


@router.post("/refresh")
async def refresh_access_token(
    body: RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> RefreshResult:
    access_token = await service.renew_auth_session(session, body.refresh_token, settings)
    return RefreshResult(access_token=access_token)


@router.post("/logout", status_code=204)
async def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    await service.revoke_auth_session(session, body.refresh_token)
