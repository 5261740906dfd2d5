"""Generates minimal office documents."""

import zipfile
from io import BytesIO

OPEN_XML_URL = "http://schemas.openxmlformats.org"


def encode_docx(body="<w:p><w:r><w:t>Quarterly report</w:t></w:r></w:p>", *, image_url=None):
    """`image_url` becomes the external target of the relationship `linkedImage`."""
    relationships = (
        f'<Relationships xmlns="{OPEN_XML_URL}/package/2006/relationships">{{}}</Relationships>'
    )
    type_url = f"{OPEN_XML_URL}/officeDocument/2006/relationships"
    parts = {
        "[Content_Types].xml": (
            f'<Types xmlns="{OPEN_XML_URL}/package/2006/content-types">'
            '<Default Extension="rels"'
            ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
            '<Override PartName="/word/document.xml" ContentType="application/'
            'vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>'
        ),
        "_rels/.rels": relationships.format(
            f'<Relationship Id="main" Type="{type_url}/officeDocument" Target="word/document.xml"/>'
        ),
        "word/document.xml": (
            f'<w:document xmlns:w="{OPEN_XML_URL}/wordprocessingml/2006/main" xmlns:r="{type_url}">'
            f"<w:body>{body}</w:body></w:document>"
        ),
    }
    if image_url is not None:
        parts["word/_rels/document.xml.rels"] = relationships.format(
            f'<Relationship Id="linkedImage" Type="{type_url}/image" Target="{image_url}"'
            ' TargetMode="External"/>'
        )
    return encode_zip(parts)


def encode_docx_with_linked_image(image_url):
    drawing_url = f"{OPEN_XML_URL}/drawingml/2006"
    size = 'cx="5000000" cy="8000000"'
    return encode_docx(
        f'<w:p><w:r><w:drawing><wp:inline xmlns:wp="{drawing_url}/wordprocessingDrawing">'
        f'<wp:extent {size}/><wp:docPr id="1" name="image"/>'
        f'<a:graphic xmlns:a="{drawing_url}/main"><a:graphicData uri="{drawing_url}/picture">'
        f'<pic:pic xmlns:pic="{drawing_url}/picture">'
        '<pic:blipFill><a:blip r:link="linkedImage"/></pic:blipFill>'
        f"<pic:spPr><a:xfrm><a:ext {size}/></a:xfrm></pic:spPr></pic:pic>"
        "</a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>",
        image_url=image_url,
    )


def encode_odt(body, *, manifest_entry=""):
    media_type = "application/vnd.oasis.opendocument.text"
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
                f' xmlns:svg="{urn}:svg-compatible:1.0" xmlns:xlink="http://www.w3.org/1999/xlink">'
                f"<office:body><office:text>{body}</office:text></office:body>"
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
