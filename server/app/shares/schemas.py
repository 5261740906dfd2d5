from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from app.files.schemas import FileItemResponse
from app.models.edit_request import EditRequestState
from app.models.share import Role
from app.pagination import Page
from app.schemas import ApiModel
from app.users.schemas import Email

MemberRole = Literal[Role.VIEWER, Role.EDITOR]


class CreateShareRequest(ApiModel):
    item_id: UUID
    email: Email
    role: MemberRole
    id: UUID = Field(default_factory=uuid4)
    """Repeating a request with the same id returns the first result."""


class UpdateShareRequest(ApiModel):
    role: MemberRole


class RequestEditAccessRequest(ApiModel):
    share_id: UUID
    id: UUID = Field(default_factory=uuid4)
    """Repeating a request with the same id returns the first result."""


class EditRequestResponse(ApiModel):
    id: UUID
    share_id: UUID
    state: EditRequestState
    created_at: datetime


class ShareResponse(ApiModel):
    """It does not reveal whether `email` has an account."""

    id: UUID
    item_id: UUID
    item_name: str
    owner_email: str
    email: str
    role: MemberRole
    last_viewed_at: datetime | None
    created_at: datetime
    edit_request: EditRequestResponse | None
    """The member's latest request."""


class ShareList(ApiModel):
    items: list[ShareResponse]


class SharedItem(ApiModel):
    item: FileItemResponse
    shares: list[ShareResponse]
    """The item's own shares: all of them for its owner, and exactly the caller's for a member."""


class SharedItemPage(Page[SharedItem]):
    pass
