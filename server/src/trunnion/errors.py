"""The one error format of the API."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from trunnion.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None


class ApiError(Exception):
    def __init__(self, status_code: int, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorBody(code=code, message=message, field=field)


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message)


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


def create_error_response(error: ApiError) -> JSONResponse:
    is_unauthorized = error.status_code == HTTPStatus.UNAUTHORIZED
    headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
    return JSONResponse(error.body.model_dump(), error.status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed: it can hold a password, or a NaN that JSON cannot represent.
        first_error = error.errors()[0]
        location = first_error["loc"]
        field = ".".join(str(part) for part in location[1:] or location)
        return create_error_response(InvalidFieldError(field, f"{field}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail, field=None)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
