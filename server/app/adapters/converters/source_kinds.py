"""Which decoder reads a file of a given MIME type."""

from app.adapters.converters.contract import SourceKind
from app.adapters.converters.document_formats import DOCUMENT_FORMATS

_IMAGE_SUBTYPES = ("jpeg", "png", "webp", "gif", "heic", "heif", "avif", "tiff", "bmp")
_VIDEO_SUBTYPES = (
    "mp4",
    "quicktime",
    "x-m4v",
    "3gpp",
    "webm",
    "x-matroska",
    "x-msvideo",
    "x-ms-wmv",
    "mpeg",
)

SOURCE_KINDS_BY_MIME_TYPE = {
    **{f"image/{subtype}": SourceKind.IMAGE for subtype in _IMAGE_SUBTYPES},
    **{f"video/{subtype}": SourceKind.VIDEO for subtype in _VIDEO_SUBTYPES},
    **dict.fromkeys(DOCUMENT_FORMATS, SourceKind.DOCUMENT),
    "application/pdf": SourceKind.PDF,
}
