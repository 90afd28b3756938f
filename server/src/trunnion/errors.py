"""The one error format of the API."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from trunnion.schemas import Schema

MAX_FIELD_LENGTH = 200

logger = structlog.get_logger(__name__)


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None


class ApiError(Exception):
    def __init__(self, status_code: int, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorBody(code=code, message=message, field=field)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", message, field)


class NotFoundError(ApiError):
    """Also raised for a record of another site, so that its existence is not disclosed."""

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message, field)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message, field)


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_field", message, field)


class BodyTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message, "body")


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", "too many attempts")
        self.headers["Retry-After"] = str(retry_after_seconds)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def get_validation_message(details: Mapping[str, Any]) -> str:
    """Return Pydantic's message without the input, which can be a password or a NaN."""
    return str(details["msg"]).removeprefix("Value error, ")


def convert_validation_error(details: Mapping[str, Any]) -> InvalidFieldError:
    source, *path = details["loc"]
    # The path of a JSON syntax error is a character offset.
    has_field = path and details["type"] != "json_invalid"
    field = ".".join(map(str, path))[:MAX_FIELD_LENGTH] if has_field else source
    return InvalidFieldError(field, f"{field}: {get_validation_message(details)}")


def convert_http_error(error: HTTPException) -> ApiError:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return BodyTooLargeError("body exceeds the size limit")
    api_error = ApiError(
        error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail
    )
    api_error.headers.update(error.headers or {})
    return api_error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(convert_validation_error(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(convert_http_error(error))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", cause=str(error).splitlines()[0])
        return create_error_response(
            ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", "the database is unavailable")
        )

    # Starlette raises the exception again after this response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(
            ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "the request failed")
        )
