import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress

import pytest
from PIL import Image

from app.adapters.converters.contract import ConversionError
from app.adapters.converters.sandbox import SandboxedConverter
from tests.support.document_files import encode_docx
from tests.support.fake_libreoffice import PAUSING_SCRIPT, pause_conversion, write_fake_libreoffice
from tests.support.media_files import encode_image
from tests.support.platforms import requires_landlock, requires_memory_limit


@pytest.fixture
def converter():
    with closing(SandboxedConverter(memory_limit_bytes=768 * 1024**2)) as converter:
        yield converter


@pytest.fixture
def install_fake_libreoffice(tmp_path, monkeypatch):
    def install_script(shell_script):
        monkeypatch.setenv("PATH", write_fake_libreoffice(tmp_path, shell_script))

    return install_script


@pytest.fixture
def convert_with_signal(converter, build_request, install_fake_libreoffice):
    """Convert a document, sending a signal to the sandbox process in the middle."""

    def run_conversion(signal_number):
        install_fake_libreoffice(PAUSING_SCRIPT)
        request = build_request("report.docx", encode_docx(), "pdf")
        with ThreadPoolExecutor() as executor:
            conversion = executor.submit(converter.convert_file, request)
            with pause_conversion(request.output_path.parent) as sandbox_pid:
                os.kill(sandbox_pid, signal_number)
        conversion.result()
        return request.output_path.read_bytes()

    return run_conversion


@requires_landlock
def test_conversion_is_stopped_at_its_timeout(convert_content, install_fake_libreoffice):
    install_fake_libreoffice("sleep 600")

    with pytest.raises(ConversionError, match="timeout"):
        convert_content("report.docx", encode_docx(), "pdf", timeout_seconds=1)


@requires_memory_limit
def test_conversion_is_stopped_at_the_memory_limit(convert_content):
    content = encode_image("PNG", Image.new("1", (15_000, 15_000)))

    with pytest.raises(ConversionError, match="too_large"):
        convert_content("photo.jpg", content)


@requires_landlock
def test_crash_is_reported(convert_with_signal):
    with pytest.raises(ConversionError, match="converter_crashed"):
        convert_with_signal(signal.SIGKILL)


@requires_landlock
def test_next_file_converts_after_a_crash(convert_content, convert_with_signal):
    with suppress(ConversionError):
        convert_with_signal(signal.SIGKILL)

    result = convert_content("photo.jpg", encode_image(), "png")

    assert result.startswith(b"\x89PNG")


@requires_landlock
def test_converter_does_not_inherit_secrets(convert_content, install_fake_libreoffice, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret-marker")
    install_fake_libreoffice("env > source.pdf")

    environment = convert_content("report.docx", encode_docx(), "pdf")

    assert b"secret-marker" not in environment


@requires_landlock
def test_shutdown_signal_does_not_fail_the_conversion(convert_with_signal):
    assert convert_with_signal(signal.SIGTERM) == b"converted"
