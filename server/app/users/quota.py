from app.errors import ApiError, ErrorCode
from app.models.user import User
from app.users.owner_lock import LockedOwner


def require_free_space(owner: User, size_bytes: int) -> None:
    """Raise `quota_exceeded` unless `size_bytes` fits. Without the owner lock it is advisory."""
    free_bytes = owner.quota_bytes - owner.used_bytes - owner.reserved_bytes
    if size_bytes > free_bytes:
        # The caller may be an editor, who must not learn the owner's usage.
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED, f"{size_bytes} bytes exceed the owner's remaining quota."
        )


def release_quota(owner: LockedOwner, size_bytes: int) -> None:
    """End the reservation of an upload that completes, is canceled or expires."""
    owner.reserved_bytes -= size_bytes
