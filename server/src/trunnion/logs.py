"""Logs as one JSON object per line on standard error."""

import logging
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger(__name__)


def configure_logging(level: str) -> None:
    """Format the records of structlog and of libraries alike."""
    metadata_processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*metadata_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=metadata_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=level.upper(), force=True)
    # At the info level, uvicorn logs each WebSocket's URL with its query string.
    logging.getLogger("uvicorn").setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Logs each HTTP request without its headers, query string and body, which hold secrets."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            return await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status_code=status_code,
                user_id=scope.get("state", {}).get("user_id"),
                elapsed_ms=round((time.perf_counter() - start_time) * 1000),
            )
