"""The coded errors that services raise and clients branch on."""

from enum import StrEnum
from typing import Self
from uuid import UUID


class ErrorCode(StrEnum):
    """Identifies the cause of a failed request."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    # Any route
    BAD_REQUEST = "bad_request", 400
    UNAUTHORIZED = "unauthorized", 401
    ACCOUNT_DELETED = "account_deleted", 401
    ACCOUNT_NOT_FOUND = "account_not_found", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    REQUEST_TIMEOUT = "request_timeout", 408
    ID_CONFLICT = "id_conflict", 409
    BODY_TOO_LARGE = "body_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    SERVER_STORAGE_FULL = "server_storage_full", 507

    # Sign-in
    INVALID_EMAIL = "invalid_email", 422
    INVALID_CODE = "invalid_code", 422
    CODE_EXPIRED = "code_expired", 422
    MAIL_UNAVAILABLE = "mail_unavailable", 503

    # Files
    NAME_CONFLICT = "name_conflict", 409
    MOVE_INTO_DESCENDANT = "move_into_descendant", 409
    CURSOR_EXPIRED = "cursor_expired", 410
    CONTENT_MISSING = "content_missing", 410
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable", 416
    INVALID_NAME = "invalid_name", 422
    NESTING_TOO_DEEP = "nesting_too_deep", 422
    NOT_A_FOLDER = "not_a_folder", 422
    NOT_A_FILE = "not_a_file", 422

    # Uploads
    UPLOAD_INCOMPLETE = "upload_incomplete", 409
    UPLOAD_EXPIRED = "upload_expired", 410
    UPLOAD_PURGED = "upload_purged", 410
    QUOTA_EXCEEDED = "quota_exceeded", 413
    FILE_TOO_LARGE = "file_too_large", 413
    HASH_MISMATCH = "hash_mismatch", 422
    INVALID_PART = "invalid_part", 422

    # Sharing
    ALREADY_SHARED = "already_shared", 409
    ALREADY_EDITOR = "already_editor", 409
    EDIT_REQUEST_RESOLVED = "edit_request_resolved", 409
    SHARE_WITH_SELF = "share_with_self", 422

    # Private area
    WRONG_PASSPHRASE = "wrong_passphrase", 403
    PRIVATE_AREA_LOCKED = "private_area_locked", 403
    PRIVATE_LOCK_EXISTS = "private_lock_exists", 409

    # Conversions
    UNSUPPORTED_CONVERSION = "unsupported_conversion", 422

    # Plans
    INVALID_RECEIPT = "invalid_receipt", 422
    RECEIPT_OF_OTHER_ACCOUNT = "receipt_of_other_account", 422


class ApiError(Exception):
    """Rolls back the transaction and becomes a `{code, message}` response.

    `message` is for developers; the app has its own wording for each code.
    """

    def __init__(
        self, code: ErrorCode, message: str, *, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def create_id_conflict_error(client_id: UUID) -> ApiError:
    """Refuse a client-chosen id that belongs to something other than a repeat of this request."""
    return ApiError(ErrorCode.ID_CONFLICT, f"id={client_id} is already in use.")
