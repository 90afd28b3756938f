from fastapi import APIRouter

from trunnion.auth import service
from trunnion.auth.dependencies import CurrentAuthSession
from trunnion.auth.password_change import replace_password, requires_current_password
from trunnion.auth.schemas import (
    Credentials,
    PasswordChange,
    PasswordState,
    RefreshRequest,
    RefreshResult,
    SignInResult,
)
from trunnion.database import DatabaseSession
from trunnion.rate_limits.service import FAILED_SIGN_INS_PER_ADDRESS, ClientAddress
from trunnion.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    credentials: Credentials,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> SignInResult:
    await FAILED_SIGN_INS_PER_ADDRESS.count_attempt(session, client_address)
    user = await service.verify_credentials(session, credentials)
    await FAILED_SIGN_INS_PER_ADDRESS.refund_attempt(session, client_address)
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


@router.get("/password")
async def get_password_state(auth_session: CurrentAuthSession) -> PasswordState:
    return PasswordState(requires_current_password=requires_current_password(auth_session))


@router.put("/password", status_code=204)
async def change_password(
    body: PasswordChange, session: DatabaseSession, auth_session: CurrentAuthSession
) -> None:
    """Set the caller's password and sign out their other devices."""
    await replace_password(session, auth_session, body)
