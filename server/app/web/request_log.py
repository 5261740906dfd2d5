"""Gives each request an id and one log line, which names the route template but not the URL."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import ApiError, ErrorCode
from app.web.error_handlers import create_error_response

logger = structlog.get_logger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception:
                # Not re-raised: uvicorn would log the message, which may quote a file name.
                logger.exception("request_failed")
                if status_code is None:
                    error = ApiError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                    await create_error_response(error)(scope, receive, send_with_request_id)
            logger.info(
                "request_finished",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
