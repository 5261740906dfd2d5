"""Carries live-update events between processes, on one Redis channel per user."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

import redis
import redis.asyncio

REDIS_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class EventMessage:
    user_id: UUID
    payload: str


class RedisEventBus:
    def __init__(self, redis_url: str, *, namespace: str) -> None:
        self._redis_url = redis_url
        self._namespace = namespace
        self._client = redis.Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)

    def publish_event(self, message: EventMessage) -> None:
        self._client.publish(self._get_channel(message.user_id), message.payload)

    @asynccontextmanager
    async def subscribe_to_events(self, user_id: UUID) -> AsyncIterator[AsyncIterator[str]]:
        """Yield an iterator over every payload that is published for `user_id` after entry."""
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=None,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self._get_channel(user_id))
            messages = subscription.listen()
            await anext(messages)  # Redis confirms the subscription first.
            yield (message["data"] async for message in messages if message["type"] == "message")

    def _get_channel(self, user_id: UUID) -> str:
        return f"{self._namespace}:events:{user_id}"
