"""Streams an object with support for Range, If-Range and If-None-Match (RFC 9110)."""

import re
from urllib.parse import quote

from fastapi import Request, Response
from fastapi.responses import StreamingResponse

from app.adapters.object_store import ObjectStore
from app.errors import ApiError, ErrorCode

BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}
_SINGLE_RANGE = re.compile(r"bytes=([0-9]{0,20})-([0-9]{0,20})", re.IGNORECASE)

# Pass as `responses`, with `response_class=Response`, to document a download route.
DOWNLOAD_RESPONSES: dict[int | str, dict[str, object]] = {
    200: {"description": "The whole content", "content": BINARY_CONTENT},
    206: {"description": "The requested range", "content": BINARY_CONTENT},
    304: {"description": "The content matches If-None-Match"},
}


def create_download_response(
    request: Request,
    store: ObjectStore,
    *,
    key: str,
    size_bytes: int,
    media_type: str,
    etag: str,
    file_name: str | None = None,
) -> Response:
    """Open the object, which blocks. `etag` is given without quotes."""
    quoted_etag = f'"{etag}"'
    headers = _build_headers(quoted_etag, file_name)
    if quoted_etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)

    is_range_current = request.headers.get("If-Range", quoted_etag) == quoted_etag
    range_header = request.headers.get("Range", "") if is_range_current else ""
    byte_range = _parse_range(range_header, size_bytes)
    start, end = byte_range or (0, size_bytes)
    # Set as a header, since Starlette would add a charset that the file may not have.
    headers["Content-Type"] = media_type
    headers["Content-Length"] = str(end - start)
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size_bytes}"
    return StreamingResponse(store.read_range(key, start, end), 206 if byte_range else 200, headers)


def _build_headers(quoted_etag: str, file_name: str | None) -> dict[str, str]:
    file_name_parameter = f"; filename*=UTF-8''{quote(file_name, safe='')}" if file_name else ""
    return {
        "Accept-Ranges": "bytes",
        "ETag": quoted_etag,
        # Caches must revalidate, so that removing a member takes effect at once.
        "Cache-Control": "private, no-cache",
        # These three keep a browser from running an uploaded HTML or SVG file.
        "Content-Disposition": f"attachment{file_name_parameter}",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "X-Content-Type-Options": "nosniff",
    }


def _parse_range(header: str, size_bytes: int) -> tuple[int, int] | None:
    """Return the start and exclusive end, or None to ignore a malformed or multi-range header."""
    match = _SINGLE_RANGE.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        start, end = int(first), min(int(last) + 1, size_bytes) if last else size_bytes
    else:
        start, end = max(size_bytes - int(last), 0), size_bytes
    if start >= end:
        raise ApiError(
            ErrorCode.RANGE_NOT_SATISFIABLE,
            f"Range selects none of the {size_bytes} bytes.",
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )
    return start, end
