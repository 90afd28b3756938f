"""Live updates: a WebSocket that tells a phone when to pull.

The client sends `{"accessToken": ...}` once. The server sends `{"versions": {siteId: version}}`
after each write to one of the user's sites, and for all of them at once and as a heartbeat.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy import select

from trunnion.auth.service import authenticate_user
from trunnion.errors import UnauthorizedError
from trunnion.schemas import Schema
from trunnion.sites.models import Site
from trunnion.sync.notifications import Subscription, VersionBroadcaster

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 20.0
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(Schema):
    access_token: str


class VersionMessage(Schema):
    versions: dict[UUID, int]


@asynccontextmanager
async def run_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    app.state.version_broadcaster = broadcaster = VersionBroadcaster()
    url = app.state.settings.sqlalchemy_url.set(drivername="postgresql")
    relay = asyncio.create_task(
        broadcaster.relay_notifications(url.render_as_string(hide_password=False))
    )
    yield
    relay.cancel()
    with suppress(asyncio.CancelledError):
        await relay


router = APIRouter(lifespan=run_broadcaster)


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("the first message must hold accessToken") from error


async def renew_subscription(
    app: FastAPI, subscription: Subscription, access_token: str
) -> dict[UUID, int]:
    """Check `access_token`, subscribe to the user's current sites and return their versions."""
    async with app.state.session_factory() as session:
        user = await authenticate_user(session, access_token, app.state.settings)
        subscription.site_ids = set(user.site_ids)
        rows = await session.execute(
            select(Site.id, Site.latest_version).where(Site.id.in_(user.site_ids))
        )
        return {row.id: row.latest_version for row in rows}


async def send_versions(websocket: WebSocket, access_token: str) -> None:
    """Send until the token expires or is revoked, which each heartbeat checks."""
    loop = asyncio.get_running_loop()
    with websocket.app.state.version_broadcaster.open_subscription() as subscription:
        while True:
            versions = await renew_subscription(websocket.app, subscription, access_token)
            heartbeat_time = loop.time() + HEARTBEAT_INTERVAL_SECONDS
            with suppress(TimeoutError):
                while True:
                    await websocket.send_text(VersionMessage(versions=versions).model_dump_json())
                    async with asyncio.timeout_at(heartbeat_time):
                        versions = await subscription.receive_versions()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_until_disconnect(websocket: WebSocket, access_token: str) -> None:
    tasks = [
        asyncio.create_task(send_versions(websocket, access_token)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()


@router.websocket("/live")
async def stream_versions(websocket: WebSocket) -> None:
    # A client cannot tell a refused handshake from a network failure, so refusal is a close code.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_until_disconnect(websocket, await receive_access_token(websocket))
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.body.message)
