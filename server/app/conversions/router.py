from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.conversions import previews, service
from app.conversions.schemas import (
    ConversionJobList,
    ConversionJobResponse,
    ConversionTargetsResponse,
    ConvertRequest,
    PreviewResponse,
)
from app.conversions.targets import get_target_mime_type, list_all_targets
from app.errors import ApiError, ErrorCode
from app.models.preview import PreviewState
from app.objects.keys import build_preview_key
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import DOWNLOAD_RESPONSES, create_download_response

router = APIRouter(tags=["conversions"])


@router.post("/convert")
def start_conversion(
    body: ConvertRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> ConversionJobResponse:
    """Queue a conversion whose result is saved beside the source."""
    job = service.create_job(session, context.adapters.converter, caller.user_id, body)
    return ConversionJobResponse.model_validate(job)


@router.get("/convert")
def list_conversions(
    caller: CallerDep, session: SessionDep, source: UUID | None = None
) -> ConversionJobList:
    """List the caller's conversions of the last 7 days, newest first."""
    jobs = service.list_recent_jobs(session, caller.user_id, source)
    return ConversionJobList(items=[ConversionJobResponse.model_validate(job) for job in jobs])


@router.get("/convert/targets")
def list_conversion_targets(_: CallerDep, context: ContextDep) -> ConversionTargetsResponse:
    """List the formats that this server can produce from each MIME type."""
    targets = list_all_targets(context.adapters.converter)
    return ConversionTargetsResponse(targets_by_mime_type=targets)


@router.get("/convert/{id}")
def get_conversion(id: UUID, caller: CallerDep, session: SessionDep) -> ConversionJobResponse:
    """Return the state of one of the caller's conversions."""
    return ConversionJobResponse.model_validate(service.require_job(session, caller.user_id, id))


@router.post("/files/{id}/preview")
def request_preview(
    id: UUID, caller: CallerDep, session: SessionDep, context: ContextDep
) -> PreviewResponse:
    """Have a PDF of a document or a JPEG of another image format made. Poll while pending."""
    preview = previews.request_preview(session, context.adapters.converter, caller.user_id, id)
    return PreviewResponse.model_validate(preview)


@router.get("/files/{id}/preview", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_preview(
    id: UUID, request: Request, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Download a preview that is ready, whole or by Range."""
    preview = previews.find_preview(session, caller.user_id, id)
    if preview is None or preview.state != PreviewState.READY:
        raise ApiError(ErrorCode.NOT_FOUND, f"The preview of {id} is not ready.")
    store = context.adapters.object_store
    key = build_preview_key(preview.object_key)
    return create_download_response(
        request,
        store,
        key=key,
        size_bytes=store.get_object_size(key),
        media_type=get_target_mime_type(preview.target_format),
        etag=str(preview.created_at.timestamp()),
    )
