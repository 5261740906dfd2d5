from contextlib import closing

import pytest

from app.adapters.converters.contract import ConverterRequest
from app.adapters.converters.sandbox import SandboxedConverter
from app.files.file_types import resolve_mime_type


@pytest.fixture(scope="session")
def converter():
    with closing(SandboxedConverter()) as converter:
        yield converter


@pytest.fixture
def build_request(tmp_path_factory):
    def build_converter_request(file_name, content, target_format="jpg", **fields):
        directory = tmp_path_factory.mktemp("conversion")
        source_path = directory / "source"
        source_path.write_bytes(content)
        return ConverterRequest(
            source_mime_type=resolve_mime_type(file_name),
            source_path=source_path,
            output_path=directory / "output",
            target_format=target_format,
            **{"timeout_seconds": 300, **fields},
        )

    return build_converter_request


@pytest.fixture
def convert_content(converter, build_request):
    def run_conversion(*arguments, **fields):
        request = build_request(*arguments, **fields)
        converter.convert_file(request)
        return request.output_path.read_bytes()

    return run_conversion


@pytest.fixture
def read_metadata(converter, build_request):
    """The converter reports a file's metadata when it makes the thumbnail."""

    def read_source_metadata(file_name, content):
        return converter.convert_file(build_request(file_name, content, max_edge_pixels=10))

    return read_source_metadata
