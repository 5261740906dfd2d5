import threading
from contextlib import closing
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer

import pypdfium2
import pytest
from PIL import Image

from app.adapters.converters.contract import ConversionError
from tests.support.document_files import encode_docx, encode_docx_with_linked_image, encode_odt
from tests.support.media_files import RED, encode_image

FRAME = '<text:p><draw:frame svg:width="15cm" svg:height="15cm">{}</draw:frame></text:p>'
LINKING_DOCUMENTS = {
    "image.docx": encode_docx_with_linked_image,
    "image.odt": lambda url: encode_odt(FRAME.format(f'<draw:image xlink:href="{url}"/>')),
    "object.odt": lambda url: encode_odt(FRAME.format(f'<draw:object xlink:href="{url}"/>')),
    "section.odt": lambda url: encode_odt(
        f'<text:section text:name="linked"><text:section-source xlink:href="{url}"/></text:section>'
    ),
}


@pytest.fixture
def link_server():
    """A loopback server that records every request."""

    class RecordingHandler(BaseHTTPRequestHandler):
        def log_request(self, code=HTTPStatus.OK, size=0):
            self.server.request_lines.append(self.requestline)

    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.request_lines = []
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


def read_pdf_text(content):
    with closing(pypdfium2.PdfDocument(content)) as document:
        return document[0].get_textpage().get_text_bounded()


def read_pdf_colors(content):
    with closing(pypdfium2.PdfDocument(content)) as document:
        page = document[0].render(scale=0.2).to_pil().convert("RGB")
    return {color for _, color in page.point(lambda value: 255 * (value > 127)).getcolors()}


@pytest.mark.parametrize(
    ("suffix", "content", "expected_text"),
    [
        (".docx", encode_docx(), "Quarterly report"),
        (".txt", "Crème brûlée".encode(), "Crème brûlée"),
    ],
    ids=["docx", "txt"],
)
def test_document_converts_to_pdf(convert_content, suffix, content, expected_text):
    result = convert_content(f"report{suffix}", content, "pdf")

    assert expected_text in read_pdf_text(result)


@pytest.mark.parametrize(
    ("expected_failure", "suffix", "content"),
    [
        ("damaged_file", ".docx", encode_docx()[:200]),
        ("unrecognized_format", ".docx", b"<html>Not a document</html>"),
        ("unsupported_encoding", ".txt", "café".encode("latin-1")),
        (
            "password_protected",
            ".odt",
            encode_odt("", manifest_entry="<manifest:encryption-data/>"),
        ),
    ],
    ids=["truncated", "mislabelled", "latin-1", "encrypted"],
)
def test_failure_names_the_cause(convert_content, expected_failure, suffix, content):
    with pytest.raises(ConversionError, match=expected_failure):
        convert_content(f"report{suffix}", content, "pdf")


@pytest.mark.parametrize("name", LINKING_DOCUMENTS)
def test_linked_url_is_not_requested(convert_content, link_server, name):
    content = LINKING_DOCUMENTS[name](f"http://127.0.0.1:{link_server.server_port}/linked.png")

    convert_content(name, content, "pdf")

    assert link_server.request_lines == []


@pytest.mark.parametrize("name", LINKING_DOCUMENTS)
def test_linked_file_is_not_embedded(convert_content, tmp_path, name):
    linked_path = tmp_path / "linked.png"
    linked_path.write_bytes(encode_image("PNG", Image.new("RGB", (400, 400), RED)))
    content = LINKING_DOCUMENTS[name](linked_path.as_uri())

    result = convert_content(name, content, "pdf")

    assert RED not in read_pdf_colors(result)
