"""Turns every expected exception into a `{code, message}` response."""

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.adapters.mailer import MailDeliveryError
from app.adapters.object_store import (
    ObjectNotFoundError,
    ObjectStoreFullError,
    ObjectStoreUnavailableError,
)
from app.errors import ApiError, ErrorCode

logger = structlog.get_logger(__name__)

_CODES_BY_HTTP_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

_INFRASTRUCTURE_ERRORS: dict[type[Exception], tuple[ErrorCode, str]] = {
    sqlalchemy.exc.OperationalError: (ErrorCode.SERVICE_UNAVAILABLE, "The database failed."),
    sqlalchemy.exc.TimeoutError: (ErrorCode.SERVICE_UNAVAILABLE, "The connection pool is full."),
    ObjectStoreUnavailableError: (ErrorCode.SERVICE_UNAVAILABLE, "The object store failed."),
    ObjectStoreFullError: (ErrorCode.SERVER_STORAGE_FULL, "The object store has no free space."),
    ObjectNotFoundError: (ErrorCode.CONTENT_MISSING, "The object store has no such object."),
    MailDeliveryError: (ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the message."),
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.code.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = error.errors()[0]
        message = f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        return create_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        headers = dict(error.headers or {})
        return create_error_response(ApiError(code, error.detail, headers=headers))

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, error: ClientDisconnect) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.BAD_REQUEST, "The body is incomplete."))

    for error_type, (code, message) in _INFRASTRUCTURE_ERRORS.items():
        _add_infrastructure_handler(app, error_type, ApiError(code, message))


def _add_infrastructure_handler(
    app: FastAPI, error_type: type[Exception], api_error: ApiError
) -> None:
    @app.exception_handler(error_type)
    async def handle_infrastructure_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("infrastructure_failed", code=api_error.code, exc_info=error)
        return create_error_response(api_error)
