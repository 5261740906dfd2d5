"""Streams the multipart body of a direct upload.

FastAPI's own form handling would spool the file to disk first, and do so before authentication.
"""

from collections.abc import Iterator
from typing import TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from app.errors import ApiError, ErrorCode
from app.schemas import ApiModel
from app.web.body_limit import MAX_JSON_BODY_BYTES

MetadataT = TypeVar("MetadataT", bound=ApiModel)


def describe_form(*, metadata: str, file: str) -> dict[str, object]:
    """Return a route's `openapi_extra`, given the description of each field."""
    schema = {
        "type": "object",
        "required": ["metadata", "file"],
        "properties": {
            "metadata": {"type": "string", "description": metadata},
            "file": {"type": "string", "format": "binary", "description": file},
        },
    }
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


class DirectUploadForm:
    """The fields `metadata` and `file`, in either order."""

    def __init__(self, content_type: str, body: Iterator[bytes], max_file_bytes: int) -> None:
        self.file_size_bytes = 0
        self._max_file_bytes = max_file_bytes
        self._boundary = parse_options_header(content_type)[1].get(b"boundary", b"")
        if not self._boundary:
            raise ApiError(ErrorCode.BAD_REQUEST, "Content-Type has no multipart boundary.")
        self._body = body
        self._metadata = bytearray()
        self._file_chunks: list[bytes] = []
        self._header_value = b""
        self._field_name: bytes | None = None

    def read_file(self) -> Iterator[bytes]:
        """Consume the whole body, and yield the content of `file`."""
        try:
            parser = MultipartParser(
                self._boundary,
                {
                    "on_header_value": self._collect_header_value,
                    "on_header_end": self._read_field_name,
                    "on_part_data": self._collect_field_data,
                },
            )
            for chunk in self._body:
                parser.write(chunk)
                yield from self._file_chunks
                self._file_chunks.clear()
        except FormParserError:
            raise ApiError(ErrorCode.BAD_REQUEST, "The body is not multipart/form-data.") from None

    def parse_metadata(self, model: type[MetadataT]) -> MetadataT:
        """Call after `read_file`."""
        try:
            return model.model_validate_json(self._metadata)
        except ValidationError as error:
            details = [{**detail, "loc": ("metadata", *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from None

    def _collect_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _read_field_name(self) -> None:
        value, parameters = parse_options_header(self._header_value)
        self._header_value = b""
        if value == b"form-data":
            self._field_name = parameters.get(b"name")

    def _collect_field_data(self, data: bytes, start: int, end: int) -> None:
        if self._field_name == b"file":
            self._file_chunks.append(data[start:end])
            self.file_size_bytes += end - start
            if self.file_size_bytes > self._max_file_bytes:
                message = f"file exceeds {self._max_file_bytes} bytes."
                raise ApiError(ErrorCode.BODY_TOO_LARGE, message)
        elif self._field_name == b"metadata":
            self._metadata += data[start:end]
            if len(self._metadata) > MAX_JSON_BODY_BYTES:
                message = f"metadata exceeds {MAX_JSON_BODY_BYTES} bytes."
                raise ApiError(ErrorCode.BODY_TOO_LARGE, message)
