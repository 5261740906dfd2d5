from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from app.access.service import require_access
from app.activity.recording import record_view
from app.files import listing, service, summary
from app.files.content import require_content
from app.files.file_types import DEFAULT_MIME_TYPE
from app.files.schemas import (
    CreateFolderRequest,
    EnsurePathRequest,
    FileItemDetails,
    FileItemPage,
    FileItemResponse,
    FolderSummary,
    ListFilesQuery,
    UpdateItemRequest,
)
from app.files.serialization import serialize_item
from app.models.share import Role
from app.pagination import PageQuery
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import DOWNLOAD_RESPONSES, create_download_response

router = APIRouter(prefix="/files", tags=["files"])


@router.get("", response_model=FileItemPage)
def list_files(
    query: Annotated[ListFilesQuery, Query()], caller: CallerDep, session: SessionDep
) -> Response:
    """List a folder's children, folders first."""
    page_json = listing.list_children(session, caller.user_id, query)
    return Response(page_json, media_type="application/json")


@router.post("")
def create_folder(
    body: CreateFolderRequest, caller: CallerDep, session: SessionDep
) -> FileItemResponse:
    """Create a folder, or answer `name_conflict` if the name is in use."""
    folder = service.create_folder(session, caller.user_id, body)
    return serialize_item(session, caller.user_id, folder)


@router.post("/paths")
def ensure_folder_path(
    body: EnsurePathRequest, caller: CallerDep, session: SessionDep
) -> FileItemResponse:
    """Create the missing folders of a path and return the last one."""
    folder = service.ensure_folder_path(
        session, user_id=caller.user_id, parent_id=body.parent_id, names=body.names
    )
    return serialize_item(session, caller.user_id, folder)


@router.get("/recent")
def list_recent_files(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> FileItemPage:
    """List the caller's files, most recently uploaded or edited first."""
    return listing.list_recent_files(session, caller.user_id, query)


@router.get("/{id}")
def get_item(id: UUID, caller: CallerDep, session: SessionDep) -> FileItemDetails:
    """Return an untrashed item with its breadcrumb."""
    return listing.get_item_details(session, user_id=caller.user_id, item_id=id)


@router.patch("/{id}")
def update_item(
    id: UUID, body: UpdateItemRequest, caller: CallerDep, session: SessionDep
) -> FileItemResponse:
    """Rename an item, move it, or both."""
    item = service.update_item(session, user_id=caller.user_id, item_id=id, request=body)
    return serialize_item(session, caller.user_id, item)


@router.get("/{id}/summary")
def summarize_folder(id: UUID, caller: CallerDep, session: SessionDep) -> FolderSummary:
    """Count and sum everything inside a folder."""
    return summary.summarize_folder(session, user_id=caller.user_id, folder_id=id)


@router.get("/{id}/content", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_file(
    id: UUID, request: Request, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Download a file or a range of it. The ETag is its SHA-256."""
    file = require_access(
        session, user_id=caller.user_id, item_id=id, role=Role.VIEWER, include_trashed=True
    )
    content = require_content(file)
    if file.owner_id != caller.user_id:
        record_view(session, file, caller.user_id)
    return create_download_response(
        request,
        context.adapters.object_store,
        key=str(content.object_key),
        size_bytes=content.size_bytes,
        media_type=file.mime_type or DEFAULT_MIME_TYPE,
        etag=content.sha256,
        file_name=file.name,
    )
