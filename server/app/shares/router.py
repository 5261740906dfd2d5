from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.models.edit_request import EditRequestState
from app.pagination import PageQuery
from app.shares import edit_requests, listing, service
from app.shares.schemas import (
    CreateShareRequest,
    EditRequestResponse,
    RequestEditAccessRequest,
    SharedItemPage,
    ShareList,
    ShareResponse,
    UpdateShareRequest,
)
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(tags=["shares"])


@router.post("/shares")
def create_share(body: CreateShareRequest, caller: CallerDep, session: SessionDep) -> ShareResponse:
    """Share an item and mail the invitation, which is held until the address signs up."""
    return listing.serialize_share(session, service.create_share(session, caller.user_id, body))


@router.get("/shares/{id}")
def list_item_shares(id: UUID, caller: CallerDep, session: SessionDep) -> ShareList:
    """List the direct and inherited shares of the item `id`. A member sees only their own."""
    return ShareList(items=listing.list_item_shares(session, user_id=caller.user_id, item_id=id))


@router.patch("/shares/{id}")
def update_share(
    id: UUID, body: UpdateShareRequest, caller: CallerDep, session: SessionDep
) -> ShareResponse:
    """Change a member's role."""
    share = service.change_role(session, user_id=caller.user_id, share_id=id, role=body.role)
    return listing.serialize_share(session, share)


@router.delete("/shares/{id}", status_code=204)
def remove_share(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Remove a member, or leave as that member."""
    service.remove_share(session, user_id=caller.user_id, share_id=id)


@router.get("/shared/with-me")
def list_shared_with_me(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> SharedItemPage:
    """List the items that others share with the caller, by name."""
    return listing.list_items_shared_with(session, caller.user_id, query)


@router.get("/shared/by-me")
def list_shared_by_me(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> SharedItemPage:
    """List the items that the caller shares, by name."""
    return listing.list_items_shared_by(session, caller.user_id, query)


@router.get("/edit-requests")
def list_pending_edit_requests(caller: CallerDep, session: SessionDep) -> ShareList:
    """List the caller's shares whose member is waiting for a decision."""
    return ShareList(items=listing.list_shares_with_pending_request(session, caller.user_id))


@router.post("/edit-requests")
def request_edit_access(
    body: RequestEditAccessRequest, caller: CallerDep, session: SessionDep
) -> EditRequestResponse:
    """Ask the owner for edit access, or return the request that is already pending."""
    request = edit_requests.request_edit_access(
        session, user_id=caller.user_id, share_id=body.share_id, request_id=body.id
    )
    return EditRequestResponse.model_validate(request)


@router.post("/edit-requests/{id}/approve")
def approve_edit_request(id: UUID, caller: CallerDep, session: SessionDep) -> EditRequestResponse:
    """Make the requesting member an editor."""
    request = edit_requests.resolve_edit_request(
        session, user_id=caller.user_id, request_id=id, state=EditRequestState.APPROVED
    )
    return EditRequestResponse.model_validate(request)


@router.post("/edit-requests/{id}/decline")
def decline_edit_request(id: UUID, caller: CallerDep, session: SessionDep) -> EditRequestResponse:
    """Leave the requesting member a viewer."""
    request = edit_requests.resolve_edit_request(
        session, user_id=caller.user_id, request_id=id, state=EditRequestState.DECLINED
    )
    return EditRequestResponse.model_validate(request)
