"""The live-update WebSocket. Events carry no data; the app reads what changed over HTTP."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError

from app.context import Context
from app.errors import ApiError
from app.events.schemas import AuthenticationMessage, Event, EventType
from app.web.dependencies import ContextDep, authenticate_caller

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401

logger = structlog.get_logger(__name__)
router = APIRouter()
# OpenAPI has no WebSocket operations. Declaring a webhook publishes the message schema.
webhooks = APIRouter()


@webhooks.post("events", status_code=204, operation_id="receive_event")
def receive_event(event: Event) -> None:
    """Sent on the /events WebSocket, after the client's first message, `{"token": "..."}`."""


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await _serve_client(websocket, context)
        if close_code is not None:
            await websocket.close(close_code)


async def _serve_client(websocket: WebSocket, context: Context) -> int | None:
    """Run until the connection must end. Return its close code, or None if the client left."""
    close_code: int | None = None
    try:
        token = await _receive_token(websocket)
        caller = await authenticate_caller(context, token)
        subscription = context.adapters.event_bus.subscribe_to_events(caller.user_id)
        async with subscription as payloads, asyncio.TaskGroup() as tasks:
            await websocket.send_text(Event(type=EventType.READY).model_dump_json())
            tasks.create_task(_forward_events(websocket, payloads))
            tasks.create_task(_send_heartbeats(websocket, context, token))
            while True:
                await _receive_text(websocket)
    except* ApiError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (ValidationError, TimeoutError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* (RedisError, OperationalError):
        logger.exception("event_stream_failed")
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    return close_code


async def _receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, return "" for a binary frame instead of raising."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        return AuthenticationMessage.model_validate_json(await _receive_text(websocket)).token


async def _forward_events(websocket: WebSocket, payloads: AsyncIterator[str]) -> None:
    async for payload in payloads:
        await websocket.send_text(payload)


async def _send_heartbeats(websocket: WebSocket, context: Context, token: str) -> None:
    """Let the client detect a dead connection, and end the stream of a revoked session."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await authenticate_caller(context, token)
        await websocket.send_text(Event(type=EventType.HEARTBEAT).model_dump_json())
