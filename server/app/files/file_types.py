"""Maps a file name to its MIME type and category."""

import mimetypes
from pathlib import PurePosixPath

from app.models.file_item import FileCategory

DEFAULT_MIME_TYPE = "application/octet-stream"

_OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument."
_OPEN_DOCUMENT_PREFIX = "application/vnd.oasis.opendocument."

# A new MimeTypes instance holds only Python's built-in table, so every host gives the same result.
_MIME_TYPES_BY_EXTENSION = mimetypes.MimeTypes().types_map[True] | {
    ".3gp": "video/3gpp",
    ".7z": "application/x-7z-compressed",
    ".amr": "audio/amr",
    ".arw": "image/x-sony-arw",
    ".bz2": "application/x-bzip2",
    ".cr2": "image/x-canon-cr2",
    ".cr3": "image/x-canon-cr3",
    ".dng": "image/x-adobe-dng",
    ".docx": f"{_OFFICE_PREFIX}wordprocessingml.document",
    ".epub": "application/epub+zip",
    ".flac": "audio/flac",
    ".gz": "application/gzip",
    ".log": "text/plain",
    ".m4a": "audio/mp4",
    ".m4v": "video/x-m4v",
    ".markdown": "text/markdown",
    ".md": "text/markdown",
    ".mkv": "video/x-matroska",
    ".nef": "image/x-nikon-nef",
    ".odp": f"{_OPEN_DOCUMENT_PREFIX}presentation",
    ".ods": f"{_OPEN_DOCUMENT_PREFIX}spreadsheet",
    ".odt": f"{_OPEN_DOCUMENT_PREFIX}text",
    ".ogg": "audio/ogg",
    ".pptx": f"{_OFFICE_PREFIX}presentationml.presentation",
    ".rar": "application/vnd.rar",
    ".rtf": "application/rtf",
    ".tgz": "application/gzip",
    ".webp": "image/webp",
    ".wmv": "video/x-ms-wmv",
    ".xlsx": f"{_OFFICE_PREFIX}spreadsheetml.sheet",
    ".xz": "application/x-xz",
    ".yaml": "text/yaml",
    ".yml": "text/yaml",
}

_MIME_TYPE_PREFIXES = {
    FileCategory.IMAGE: ("image/",),
    FileCategory.VIDEO: ("video/",),
    FileCategory.AUDIO: ("audio/",),
    FileCategory.PDF: ("application/pdf",),
    FileCategory.DOCUMENT: (
        "text/",
        "application/epub+zip",
        "application/json",
        "application/msword",
        "application/rtf",
        "application/vnd.ms-excel",
        "application/vnd.ms-powerpoint",
        _OFFICE_PREFIX,
        _OPEN_DOCUMENT_PREFIX,
    ),
    FileCategory.ARCHIVE: (
        "application/gzip",
        "application/vnd.rar",
        "application/x-7z-compressed",
        "application/x-bzip2",
        "application/x-tar",
        "application/x-xz",
        "application/zip",
    ),
}


def resolve_mime_type(name: str, fallback_mime_type: str | None = None) -> str:
    """Prefer the extension of `name`, since pickers often report a generic type."""
    extension = PurePosixPath(name).suffix.lower()
    return _MIME_TYPES_BY_EXTENSION.get(extension) or fallback_mime_type or DEFAULT_MIME_TYPE


def get_category(mime_type: str) -> FileCategory:
    for category, prefixes in _MIME_TYPE_PREFIXES.items():
        if mime_type.startswith(prefixes):
            return category
    return FileCategory.OTHER
