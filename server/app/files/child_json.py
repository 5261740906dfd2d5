"""Has PostgreSQL write a folder's children as JSON, several times faster than models do."""

from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, DateTime, Text, case, cast, func, literal
from sqlalchemy.orm import Session

from app.access.grants import can_edit, load_grants
from app.database import is_any_of
from app.files.schemas import FileItemResponse
from app.files.serialization import load_shared_item_ids
from app.models.file_item import FileItem
from app.models.share import Role


def build_child_json(
    session: Session, user_id: UUID, parent: FileItem | None
) -> ColumnElement[str]:
    """Return a `FileItemResponse` for each child of a visible folder, or of the user's root."""
    grants = load_grants(session, user_id, [parent] if parent else [])
    parent_role = grants.require_role(parent, Role.VIEWER) if parent else Role.OWNER
    editor_item_ids = [
        item_id
        for item_id in grants.roles_by_item_id
        if grants.get_child_role(parent_role, item_id) == Role.EDITOR
    ]
    is_editor = is_any_of(FileItem.id, editor_item_ids)
    values = _COLUMN_VALUES | {
        "role": case((is_editor, Role.EDITOR.value), else_=parent_role.value),
        "can_edit_parent": literal(can_edit(parent_role)),
        "is_shared": is_any_of(FileItem.id, load_shared_item_ids(session, grants)),
    }
    fields = FileItemResponse.model_fields
    arguments = [item for name, field in fields.items() for item in (field.alias, values[name])]
    return cast(func.json_build_object(*arguments), Text)


def join_page_json(items: list[str], next_cursor: str | None) -> str:
    """Return a `FileItemPage`."""
    return f'{{"items":[{",".join(items)}],"nextCursor":{to_json(next_cursor).decode()}}}'


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Write timestamps as pydantic does, so that an item is equal in every listing."""
    if not isinstance(column.type, DateTime):
        return column
    return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")


_COLUMN_VALUES = {column.name: _format_column(column) for column in FileItem.__table__.columns}
