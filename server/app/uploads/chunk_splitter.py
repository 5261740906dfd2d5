from collections.abc import Iterator

from app.errors import ApiError, ErrorCode


class ChunkSplitter:
    """Reads consecutive files from one stream, and holds no more than a chunk of it."""

    def __init__(self, first_chunk: bytes, other_chunks: Iterator[bytes]) -> None:
        self._remainder = first_chunk
        self._chunks = other_chunks

    def read_file(self, size_bytes: int) -> Iterator[bytes]:
        remaining_bytes = size_bytes
        while remaining_bytes > 0:
            chunk = self._remainder or next(self._chunks, None)
            if chunk is None:
                raise ApiError(
                    ErrorCode.HASH_MISMATCH, "file is shorter than the sum of sizeBytes."
                )
            self._remainder = chunk[remaining_bytes:]
            yield chunk[:remaining_bytes]
            remaining_bytes -= len(chunk)

    def require_end(self) -> None:
        if self._remainder or any(self._chunks):
            raise ApiError(ErrorCode.HASH_MISMATCH, "file is longer than the sum of sizeBytes.")
