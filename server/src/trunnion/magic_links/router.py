import secrets

from fastapi import APIRouter, BackgroundTasks, Response
from fastapi.responses import HTMLResponse

from trunnion.auth.schemas import SignInResult
from trunnion.auth.service import create_auth_session
from trunnion.database import DatabaseSession
from trunnion.i18n import Language
from trunnion.magic_links import service
from trunnion.magic_links.rendering import render_link_page
from trunnion.magic_links.schemas import MagicCode, MagicLinkRequest
from trunnion.magic_links.tasks import enqueue_magic_link
from trunnion.rate_limits.service import (
    FAILED_SIGN_INS_PER_ADDRESS,
    MAGIC_LINKS_PER_ADDRESS,
    MAGIC_LINKS_PER_EMAIL,
    ClientAddress,
)
from trunnion.settings import AppSettings

router = APIRouter(prefix="/auth/magic", tags=["auth"])


@router.post("", status_code=204)
async def request_magic_link(
    body: MagicLinkRequest,
    session: DatabaseSession,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a sign-in link if `email` has an account. The response is the same if it has none."""
    await MAGIC_LINKS_PER_ADDRESS.count_attempt(session, client_address)
    await MAGIC_LINKS_PER_EMAIL.count_attempt(session, body.email)
    link_id = await service.create_magic_link(session, body.email, body.language)
    background_tasks.add_task(enqueue_magic_link, link_id)


@router.post("/verify")
async def verify_magic_code(
    body: MagicCode, session: DatabaseSession, settings: AppSettings, client_address: ClientAddress
) -> SignInResult:
    await FAILED_SIGN_INS_PER_ADDRESS.count_attempt(session, client_address)
    user = await service.redeem_code(session, body.code)
    await FAILED_SIGN_INS_PER_ADDRESS.refund_attempt(session, client_address)
    return await create_auth_session(session, user, settings, is_from_magic_link=True)


@router.get("/open", response_class=Response, responses={200: {"content": {"text/html": {}}}})
async def open_magic_link(language: Language = Language.ENGLISH) -> HTMLResponse:
    """Return the page that hands the code in the URL's fragment to the app. It uses up nothing."""
    nonce = secrets.token_urlsafe(16)
    policy = f"default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-{nonce}'"
    return HTMLResponse(
        render_link_page(language, nonce), headers={"Content-Security-Policy": policy}
    )
