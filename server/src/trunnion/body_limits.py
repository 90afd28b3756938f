"""Limits on the size of request bodies."""

import re

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from trunnion.auth.tokens import decode_access_token
from trunnion.errors import ApiError, BodyTooLargeError, create_error_response

# The largest valid JSON body is a route run that skips 5,000 points: about 700 kB.
MAX_JSON_BYTES = 1024 * 1024
MAX_UPLOAD_BYTES = 11 * 1024 * 1024
UPLOAD_PATH_PATTERN = re.compile(r"/media|/sites/[^/]+/imports")


def check_headers(request: Request) -> int:
    """Refuse `request` from its headers alone, or return the size limit of its body."""
    max_bytes = MAX_JSON_BYTES
    if request.method == "POST" and UPLOAD_PATH_PATTERN.fullmatch(request.scope["path"]):
        # FastAPI reads a whole form before it authenticates the caller.
        _, access_token = get_authorization_scheme_param(request.headers.get("Authorization"))
        decode_access_token(access_token, request.app.state.settings)
        max_bytes = MAX_UPLOAD_BYTES
    content_length = request.headers.get("Content-Length", "")
    if content_length.isdecimal() and int(content_length) > max_bytes:
        raise BodyTooLargeError(f"body of {content_length} bytes exceeds {max_bytes} bytes")
    return max_bytes


class BodyLimitMiddleware:
    """Refuses an oversized body before reading it, or at the limit if its length is unknown."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        try:
            max_bytes = check_headers(Request(scope))
        except ApiError as error:
            return await create_error_response(error)(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
