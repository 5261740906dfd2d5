"""Has PostgreSQL write a folder's children as JSON, several times faster than models do.

It concatenates text, because `json_build_object` looks up each value's type again for every row.
"""

from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    DateTime,
    Enum,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal_column,
)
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
    is_shared = is_any_of(FileItem.id, load_shared_item_ids(session, grants))
    return func.concat(
        '{"role":"',
        case((is_editor, Role.EDITOR.value), else_=parent_role.value),
        '","canEditParent":',
        to_json(can_edit(parent_role)).decode(),
        ',"isShared":',
        cast(is_shared, Text),
        _COLUMN_MEMBERS,
        "}",
    )


def join_page_json(items: list[str], next_cursor: str | None) -> str:
    """Return a `FileItemPage`."""
    return f'{{"items":[{",".join(items)}],"nextCursor":{to_json(next_cursor).decode()}}}'


def _build_member(key: str, column: Column[Any]) -> list[object]:
    """Return the `concat` arguments that write `,"key":value` as pydantic does."""
    value: ColumnElement[Any] = column
    quote = '"' if isinstance(column.type, DateTime | Enum | Uuid) else ""
    if isinstance(column.type, DateTime):
        value = func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")
    elif isinstance(column.type, Text):
        value = func.to_json(column)
    elif isinstance(column.type, Boolean):
        # `concat` would write t or f.
        value = cast(column, Text)
    if column.nullable:
        return [f',"{key}":', func.coalesce(quote + cast(value, Text) + quote, "null")]
    return [f',"{key}":{quote}', value, quote]


def _compile_column_members() -> ColumnElement[str]:
    """Compile the fields that are columns once, so that a request binds none of their constants."""
    columns = FileItem.__mapper__.columns
    arguments = [
        argument
        for name, field in FileItemResponse.model_fields.items()
        if name in columns
        for argument in _build_member(field.alias or name, columns[name])
    ]
    sql = func.concat(*arguments).compile(compile_kwargs={"literal_binds": True})
    return literal_column(str(sql), Text)


_COLUMN_MEMBERS = _compile_column_members()
