from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from app.files.file_types import DEFAULT_MIME_TYPE
from app.files.schemas import FileItemResponse
from app.files.serialization import serialize_item
from app.pagination import PageQuery
from app.versions import listing, service
from app.versions.schemas import FileVersionPage
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import DOWNLOAD_RESPONSES, create_download_response

router = APIRouter(tags=["versions"])


@router.get("/files/{id}/versions")
def list_versions(
    id: UUID, query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> FileVersionPage:
    """List a file's replaced contents for its owner, newest first."""
    return listing.list_versions(session, user_id=caller.user_id, file_id=id, query=query)


@router.get("/versions/{id}/content", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_version(
    id: UUID, request: Request, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Download a version or a range of it."""
    version = service.require_version(session, user_id=caller.user_id, version_id=id)
    return create_download_response(
        request,
        context.adapters.object_store,
        key=str(version.object_key),
        size_bytes=version.size_bytes,
        media_type=DEFAULT_MIME_TYPE,
        etag=version.sha256,
    )


@router.post("/versions/{id}/restore")
def restore_version(id: UUID, caller: CallerDep, session: SessionDep) -> FileItemResponse:
    """Make a version the current content. The content that it replaces becomes a version."""
    file = service.restore_version(session, user_id=caller.user_id, version_id=id)
    return serialize_item(session, caller.user_id, file)


@router.delete("/versions/{id}", status_code=204)
def delete_version(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Delete a version permanently."""
    service.delete_version(session, user_id=caller.user_id, version_id=id)
