from uuid import UUID

from app.adapters.converters.contract import ConversionError, ConversionFailure, TargetFormat
from app.adapters.converters.working_directories import delete_abandoned_directories
from app.adapters.object_store import hash_object
from app.context import Context
from app.conversions import attempts, previews, service
from app.errors import ApiError, ErrorCode
from app.files.content import StoredContent, require_content
from app.models.preview import Preview
from app.objects.conversion import convert_object
from app.objects.keys import build_preview_key

PREVIEW_EDGE_PIXELS = 2560


def convert_file(context: Context, job_id: UUID) -> None:
    with context.open_transaction() as session:
        attempt = attempts.start_attempt(session, job_id)
    if attempt is None:
        return
    try:
        content = _write_result(context, attempt)
        with context.open_transaction() as session:
            attempts.finish_attempt(session, attempt, content)
    except ConversionError as error:
        failure = error.failure
    except ApiError as error:
        is_full = error.code is ErrorCode.QUOTA_EXCEEDED
        failure = (
            ConversionFailure.QUOTA_EXCEEDED if is_full else ConversionFailure.SOURCE_UNAVAILABLE
        )
    else:
        return
    with context.open_transaction() as session:
        attempts.fail_attempt(session, attempt, failure)


def create_preview(context: Context, object_key: UUID) -> None:
    with context.open_transaction() as session:
        preview = session.get(Preview, object_key)
    failure = _write_preview(context, preview) if preview else None
    with context.open_transaction() as session:
        is_recorded = previews.record_preview(session, object_key, failure)
    if not is_recorded:
        # The deletion job may have run before this or an earlier attempt wrote the preview.
        context.adapters.object_store.delete_object(build_preview_key(object_key))


def delete_old_conversions(context: Context) -> None:
    with context.open_transaction() as session:
        service.delete_old_jobs(session)
        previews.delete_old_failures(session)


def sweep_working_directories(_: Context) -> None:
    delete_abandoned_directories()


def _write_result(context: Context, attempt: attempts.Attempt) -> StoredContent:
    key = str(attempt.object_key)
    convert_object(
        context.adapters,
        source_key=require_content(attempt.source).object_key,
        source_mime_type=attempt.source.mime_type,
        output_key=key,
        target_format=attempt.job.target_format,
    )
    store = context.adapters.object_store
    return StoredContent(attempt.object_key, store.get_object_size(key), hash_object(store, key))


def _write_preview(context: Context, preview: Preview) -> ConversionFailure | None:
    is_image = preview.target_format is TargetFormat.JPG
    try:
        convert_object(
            context.adapters,
            source_key=preview.object_key,
            source_mime_type=preview.source_mime_type,
            output_key=build_preview_key(preview.object_key),
            target_format=preview.target_format,
            max_edge_pixels=PREVIEW_EDGE_PIXELS if is_image else None,
        )
    except ConversionError as error:
        return error.failure
    return None
