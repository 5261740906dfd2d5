"""What this server can convert."""

from app.adapters.converters.contract import SourceKind, TargetFormat
from app.adapters.converters.sandbox import SandboxedConverter
from app.adapters.converters.source_kinds import SOURCE_KINDS_BY_MIME_TYPE
from app.files.file_types import resolve_mime_type

_TARGETS_BY_KIND = {
    SourceKind.IMAGE: (TargetFormat.JPG, TargetFormat.PNG, TargetFormat.WEBP),
    SourceKind.VIDEO: (TargetFormat.MP4,),
    SourceKind.DOCUMENT: (TargetFormat.PDF,),
    SourceKind.PDF: (),
}


def get_target_mime_type(target_format: TargetFormat) -> str:
    return resolve_mime_type(f"output.{target_format}")


def list_targets(converter: SandboxedConverter, mime_type: str | None) -> list[TargetFormat]:
    kind = SOURCE_KINDS_BY_MIME_TYPE.get(mime_type or "")
    if kind is None or (kind is SourceKind.DOCUMENT and not converter.can_convert_documents):
        return []
    targets = _TARGETS_BY_KIND[kind]
    return [target for target in targets if get_target_mime_type(target) != mime_type]


def list_all_targets(converter: SandboxedConverter) -> dict[str, list[TargetFormat]]:
    return {
        mime_type: targets
        for mime_type in SOURCE_KINDS_BY_MIME_TYPE
        if (targets := list_targets(converter, mime_type))
    }
