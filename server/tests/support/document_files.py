"""Generates minimal office documents."""

import zipfile
from io import BytesIO

OPEN_XML_URL = "http://schemas.openxmlformats.org"


def encode_docx(body="<w:p><w:r><w:t>Quarterly report</w:t></w:r></w:p>"):
    type_url = f"{OPEN_XML_URL}/officeDocument/2006/relationships"
    parts = {
        "[Content_Types].xml": (
            f'<Types xmlns="{OPEN_XML_URL}/package/2006/content-types">'
            '<Default Extension="rels"'
            ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
            '<Override PartName="/word/document.xml" ContentType="application/'
            'vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>'
        ),
        "_rels/.rels": (
            f'<Relationships xmlns="{OPEN_XML_URL}/package/2006/relationships">'
            f'<Relationship Id="main" Type="{type_url}/officeDocument" Target="word/document.xml"/>'
            "</Relationships>"
        ),
        "word/document.xml": (
            f'<w:document xmlns:w="{OPEN_XML_URL}/wordprocessingml/2006/main" xmlns:r="{type_url}">'
            f"<w:body>{body}</w:body></w:document>"
        ),
    }
    return encode_zip(parts)


def encode_open_document(body, *, kind="text", styles="", manifest_entry=""):
    media_type = f"application/vnd.oasis.opendocument.{kind}"
    urn = "urn:oasis:names:tc:opendocument:xmlns"
    return encode_zip(
        {
            "mimetype": media_type,
            "META-INF/manifest.xml": (
                f'<manifest:manifest xmlns:manifest="{urn}:manifest:1.0">'
                f'<manifest:file-entry manifest:full-path="/" manifest:media-type="{media_type}"/>'
                '<manifest:file-entry manifest:full-path="content.xml"'
                f' manifest:media-type="text/xml">{manifest_entry}</manifest:file-entry>'
                "</manifest:manifest>"
            ),
            "content.xml": (
                f'<office:document-content xmlns:office="{urn}:office:1.0"'
                f' xmlns:text="{urn}:text:1.0" xmlns:draw="{urn}:drawing:1.0"'
                f' xmlns:style="{urn}:style:1.0" xmlns:table="{urn}:table:1.0"'
                f' xmlns:svg="{urn}:svg-compatible:1.0" xmlns:xlink="http://www.w3.org/1999/xlink">'
                f"<office:automatic-styles>{styles}</office:automatic-styles>"
                f"<office:body><office:{kind}>{body}</office:{kind}></office:body>"
                "</office:document-content>"
            ),
        }
    )


def encode_zip(entries):
    buffer = BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return buffer.getvalue()
