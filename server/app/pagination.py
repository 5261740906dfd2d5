"""Keyset pagination: a page costs the same at any position, and inserts do not shift it."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from app.errors import ApiError, ErrorCode
from app.schemas import MAX_BATCH_SIZE, ApiModel

T = TypeVar("T")
PageSize = Annotated[int, Field(ge=1, le=MAX_BATCH_SIZE)]


class PageQuery(ApiModel):
    cursor: str | None = None
    """The `nextCursor` of the previous page, with the other parameters unchanged."""
    limit: PageSize = 100


class Page(ApiModel, Generic[T]):
    items: list[T]
    next_cursor: str | None


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, cursor_type: TypeAdapter[T]) -> T:
    try:
        return cursor_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "cursor is not valid for this query.") from None


@dataclass(frozen=True)
class Keyset:
    """A total order. `cursor_type` is a tuple with the type of each column."""

    columns: Sequence[InstrumentedAttribute[Any]]
    cursor_type: TypeAdapter[Any]
    is_descending: bool = False

    def apply_to(self, statement: Select[T], query: PageQuery) -> Select[T]:
        """Restrict `statement` to one page plus one row, which shows whether another follows."""
        if query.cursor:
            key = tuple_(*self.columns)
            last_key = decode_cursor(query.cursor, self.cursor_type)
            statement = statement.where(key < last_key if self.is_descending else key > last_key)
        order = [column.desc() if self.is_descending else column.asc() for column in self.columns]
        return statement.order_by(*order).limit(query.limit + 1)

    def encode_cursor_after(self, entity: object) -> str:
        return encode_cursor([getattr(entity, column.key) for column in self.columns])


def fetch_page(
    session: Session, statement: Select[T], keyset: Keyset, query: PageQuery
) -> tuple[list[T], str | None]:
    """Return one page of entities and the cursor of the next page, if there is one."""
    entities = list(session.scalars(keyset.apply_to(statement, query)))
    if len(entities) <= query.limit:
        return entities, None
    entities.pop()
    return entities, keyset.encode_cursor_after(entities[-1])
