"""LibreOffice follows each of these links unless it is confined."""

import threading
from base64 import b64encode
from contextlib import closing
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer

import pypdfium2
import pytest
from PIL import Image

from tests.support.document_files import encode_open_document
from tests.support.media_files import RED, encode_image
from tests.support.platforms import requires_landlock

pytestmark = requires_landlock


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


def encode_odt_with_background(image_url):
    return encode_open_document(
        '<text:p text:style-name="linked">Report</text:p>',
        styles=(
            '<style:style style:name="linked" style:family="paragraph"><style:paragraph-properties>'
            f'<style:background-image xlink:href="{image_url}"/>'
            "</style:paragraph-properties></style:style>"
        ),
    )


def encode_odt_with_svg(image_url):
    svg = (
        '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"'
        f' width="90" height="90"><image width="90" height="90" xlink:href="{image_url}"/></svg>'
    )
    return encode_open_document(
        '<text:p><draw:frame svg:width="9cm" svg:height="9cm"><draw:image>'
        f"<office:binary-data>{b64encode(svg.encode()).decode()}</office:binary-data>"
        "</draw:image></draw:frame></text:p>"
    )


def encode_rtf_with_picture(image_url):
    return rb'{\rtf1 {\field{\*\fldinst INCLUDEPICTURE "%b" \\d}{\fldrslt }}}' % image_url.encode()


def read_pdf_colors(content):
    with closing(pypdfium2.PdfDocument(content)) as document:
        page = document[0].render(scale=0.2).to_pil().convert("RGB")
    return {color for _, color in page.point(lambda value: 255 * (value > 127)).getcolors()}


def test_linked_url_is_not_requested(convert_content, link_server):
    content = encode_odt_with_background(f"http://127.0.0.1:{link_server.server_port}/linked.png")

    convert_content("report.odt", content, "pdf")

    assert link_server.request_lines == []


@pytest.mark.parametrize(
    ("name", "encode_document"),
    [
        ("report.odt", encode_odt_with_background),
        ("report.odt", encode_odt_with_svg),
        ("report.rtf", encode_rtf_with_picture),
    ],
)
def test_linked_file_is_not_embedded(convert_content, tmp_path, name, encode_document):
    linked_path = tmp_path / "linked.png"
    linked_path.write_bytes(encode_image("PNG", Image.new("RGB", (400, 400), RED)))

    result = convert_content(name, encode_document(linked_path.as_uri()), "pdf")

    assert RED not in read_pdf_colors(result)
