"""Limits request bodies. Starlette's own limiter answers in plain text, without an error code."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.adapters.object_store import PART_SIZE_BYTES

MAX_JSON_BODY_BYTES = 1_000_000
MAX_BATCH_CONTENT_BYTES = 2 * PART_SIZE_BYTES

_SINGLE_PART_PATH = re.compile(r"/uploads/(direct|[^/]+/parts/[^/]+)$")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_JSON_BODY_BYTES + _get_max_content_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _require_within_limit(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _require_within_limit(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _get_max_content_bytes(path: str) -> int:
    """Return how much file content a request may carry beside its JSON."""
    if path.endswith("/uploads/direct/batch"):
        return MAX_BATCH_CONTENT_BYTES
    return PART_SIZE_BYTES if _SINGLE_PART_PATH.search(path) else 0


def _require_within_limit(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        # FastAPI turns any other exception type into a 400 while it reads a body.
        raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")
