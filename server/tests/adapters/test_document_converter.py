from contextlib import closing

import pypdfium2
import pytest

from app.adapters.converters.contract import ConversionError
from tests.support.document_files import encode_docx, encode_open_document
from tests.support.platforms import requires_landlock

SPREADSHEET_BODY = (
    "<table:table><table:table-row><table:table-cell><text:p>Ferry</text:p>"
    "</table:table-cell></table:table-row></table:table>"
)
PRESENTATION_BODY = (
    '<draw:page><draw:frame svg:width="9cm" svg:height="9cm"><draw:text-box>'
    "<text:p>Agenda</text:p></draw:text-box></draw:frame></draw:page>"
)


def read_pdf_text(content):
    with closing(pypdfium2.PdfDocument(content)) as document:
        return document[0].get_textpage().get_text_bounded()


@requires_landlock
@pytest.mark.parametrize(
    ("suffix", "content", "expected_text"),
    [
        (".docx", encode_docx(), "Quarterly report"),
        (".ods", encode_open_document(SPREADSHEET_BODY, kind="spreadsheet"), "Ferry"),
        (".odp", encode_open_document(PRESENTATION_BODY, kind="presentation"), "Agenda"),
        (".txt", "Crème brûlée".encode(), "Crème brûlée"),
        (".md", "# Crème *brûlée*".encode("utf-8-sig"), "Crème brûlée"),
        (".csv", "Crème;007;=1+1".encode(), "Crème 007 =1+1"),
        (".csv", b"someone@example.com," * 30 + b"Total", "Total"),
    ],
    ids=["docx", "ods", "odp", "txt", "md", "csv", "wide-csv"],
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
        ("unsupported_encoding", ".csv", "a,b".encode("utf-16-le")),
        (
            "password_protected",
            ".odt",
            encode_open_document("", manifest_entry="<manifest:encryption-data/>"),
        ),
    ],
    ids=["truncated", "mislabeled", "latin-1", "utf-16", "encrypted"],
)
def test_failure_names_the_cause(convert_content, expected_failure, suffix, content):
    with pytest.raises(ConversionError, match=expected_failure):
        convert_content(f"report{suffix}", content, "pdf")
