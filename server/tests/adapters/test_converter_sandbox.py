from contextlib import closing, suppress

import pytest
from PIL import Image

from app.adapters.converters.contract import ConversionError
from app.adapters.converters.sandbox import SandboxedConverter
from tests.support.document_files import encode_docx, write_fake_libreoffice
from tests.support.media_files import encode_image


@pytest.fixture
def converter():
    with closing(SandboxedConverter(memory_limit_bytes=768 * 1024**2)) as converter:
        yield converter


@pytest.fixture
def install_fake_libreoffice(tmp_path, monkeypatch):
    def install(shell_script):
        monkeypatch.setenv("PATH", write_fake_libreoffice(tmp_path, shell_script))

    return install


def test_conversion_is_stopped_at_its_timeout(convert_content, install_fake_libreoffice):
    install_fake_libreoffice("sleep 600")

    with pytest.raises(ConversionError, match="timeout"):
        convert_content("report.docx", encode_docx(), "pdf", timeout_seconds=1)


def test_conversion_is_stopped_at_the_memory_limit(convert_content):
    content = encode_image("PNG", Image.new("1", (15_000, 15_000)))

    with pytest.raises(ConversionError, match="too_large"):
        convert_content("photo.jpg", content)


def test_crash_is_reported(convert_content, install_fake_libreoffice):
    install_fake_libreoffice("kill -KILL $PPID")

    with pytest.raises(ConversionError, match="converter_crashed"):
        convert_content("report.docx", encode_docx(), "pdf")


def test_next_file_converts_after_a_crash(convert_content, install_fake_libreoffice):
    install_fake_libreoffice("kill -KILL $PPID")
    with suppress(ConversionError):
        convert_content("report.docx", encode_docx(), "pdf")

    result = convert_content("photo.jpg", encode_image(), "png")

    assert result.startswith(b"\x89PNG")


def test_converter_does_not_inherit_secrets(convert_content, install_fake_libreoffice, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret-marker")
    install_fake_libreoffice('env > "$HOME/source.pdf"')

    environment = convert_content("report.docx", encode_docx(), "pdf")

    assert b"secret-marker" not in environment


def test_shutdown_signal_does_not_fail_the_conversion(convert_content, install_fake_libreoffice):
    install_fake_libreoffice('kill -TERM $PPID; printf converted > "$HOME/source.pdf"')

    assert convert_content("report.docx", encode_docx(), "pdf") == b"converted"
