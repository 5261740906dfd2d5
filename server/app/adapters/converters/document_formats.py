"""The document formats that LibreOffice is allowed to read."""

from dataclasses import dataclass

LIBREOFFICE_COMMAND = "soffice"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

_OPEN_XML = "application/vnd.openxmlformats-officedocument"
_OPEN_DOCUMENT = "application/vnd.oasis.opendocument"


@dataclass(frozen=True)
class DocumentFormat:
    # Naming the filter turns off content detection, which would read a mislabeled file as HTML
    # and load whatever that links to.
    import_filter: str
    signature: bytes = b""


_RENDERED_HTML = DocumentFormat("HTML (StarWriter)")

DOCUMENT_FORMATS = {
    f"{_OPEN_XML}.wordprocessingml.document": DocumentFormat("MS Word 2007 XML", ZIP_SIGNATURE),
    f"{_OPEN_XML}.spreadsheetml.sheet": DocumentFormat("Calc MS Excel 2007 XML", ZIP_SIGNATURE),
    f"{_OPEN_XML}.presentationml.presentation": DocumentFormat(
        "Impress MS PowerPoint 2007 XML", ZIP_SIGNATURE
    ),
    f"{_OPEN_DOCUMENT}.text": DocumentFormat("writer8", ZIP_SIGNATURE),
    f"{_OPEN_DOCUMENT}.spreadsheet": DocumentFormat("calc8", ZIP_SIGNATURE),
    f"{_OPEN_DOCUMENT}.presentation": DocumentFormat("impress8", ZIP_SIGNATURE),
    "application/msword": DocumentFormat("MS Word 97", OLE_SIGNATURE),
    "application/vnd.ms-excel": DocumentFormat("MS Excel 97", OLE_SIGNATURE),
    "application/vnd.ms-powerpoint": DocumentFormat("MS PowerPoint 97", OLE_SIGNATURE),
    "application/rtf": DocumentFormat("Rich Text Format", rb"{\rtf"),
    "text/plain": DocumentFormat("Text (encoded):UTF8"),
    "text/csv": _RENDERED_HTML,
    "text/markdown": _RENDERED_HTML,
    "text/tab-separated-values": _RENDERED_HTML,
}
