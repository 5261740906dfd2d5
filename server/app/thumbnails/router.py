from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.access.service import require_access
from app.errors import ApiError, ErrorCode
from app.files.content import require_content
from app.models.file_item import ThumbnailState
from app.models.share import Role
from app.objects.keys import build_thumbnail_key
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import DOWNLOAD_RESPONSES, create_download_response

router = APIRouter(tags=["thumbnails"])


@router.get("/files/{id}/thumbnail", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_thumbnail(
    id: UUID, request: Request, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Download an upright sRGB JPEG of at most 512 pixels, once `thumbnailState` is ready."""
    file = require_access(
        session, user_id=caller.user_id, item_id=id, role=Role.VIEWER, include_trashed=True
    )
    if file.thumbnail_state != ThumbnailState.READY:
        raise ApiError(ErrorCode.NOT_FOUND, f"The thumbnail of {id} is {file.thumbnail_state}.")
    content = require_content(file)
    store = context.adapters.object_store
    key = build_thumbnail_key(content.object_key)
    return create_download_response(
        request,
        store,
        key=key,
        size_bytes=store.get_object_size(key),
        media_type="image/jpeg",
        etag=content.sha256,
    )
