"""Lets blocking code on a thread read a request body as it arrives."""

import asyncio
from collections.abc import AsyncIterator, Iterator

from anyio import from_thread
from fastapi import Request

from app.adapters.object_store import CHUNK_SIZE_BYTES
from app.errors import ApiError, ErrorCode

# Ends a stalled request, whose lock on its part would otherwise block the client's retry.
STALL_TIMEOUT_SECONDS = 30


async def open_body(request: Request) -> Iterator[bytes]:
    """Return the body's chunks, to be consumed on one of AnyIO's worker threads."""
    stream = request.stream()
    # A small body is complete after this read, and its thread never waits for the event loop.
    return _iterate_chunks(await _read_chunk(stream), stream)


def require_exact_length(chunks: Iterator[bytes], expected_bytes: int) -> Iterator[bytes]:
    """Pass `chunks` through. A surplus is never yielded, as it would overwrite the next part."""
    received_bytes = 0
    for chunk in chunks:
        received_bytes += len(chunk)
        if received_bytes > expected_bytes:
            break
        yield chunk
    if received_bytes != expected_bytes:
        raise ApiError(ErrorCode.INVALID_PART, f"The part must have {expected_bytes} bytes.")


def _iterate_chunks(chunk: bytes, stream: AsyncIterator[bytes]) -> Iterator[bytes]:
    yield chunk
    while len(chunk) >= CHUNK_SIZE_BYTES:
        chunk = from_thread.run(_read_chunk, stream)
        yield chunk


async def _read_chunk(stream: AsyncIterator[bytes]) -> bytes:
    """Read at least `CHUNK_SIZE_BYTES`, or fewer at the end of the body."""
    fragments: list[bytes] = []
    size_bytes = 0
    while size_bytes < CHUNK_SIZE_BYTES and (fragment := await _read_fragment(stream)):
        fragments.append(fragment)
        size_bytes += len(fragment)
    # The copy costs less than reacquiring the GIL after writing each fragment.
    return b"".join(fragments)


async def _read_fragment(stream: AsyncIterator[bytes]) -> bytes:
    try:
        async with asyncio.timeout(STALL_TIMEOUT_SECONDS):
            return await anext(stream, b"")
    except TimeoutError:
        raise ApiError(
            ErrorCode.REQUEST_TIMEOUT, f"No body bytes arrived for {STALL_TIMEOUT_SECONDS} seconds."
        ) from None
