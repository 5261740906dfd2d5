"""The connection pool, and SQL helpers that no domain owns."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Engine,
    SQLColumnExpression,
    any_,
    cast,
    create_engine,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

# app.web.dependencies admits at most this many transactions of each kind, and the pool has a
# connection for each. A thread therefore never waits for a connection whose holder needs a thread.
MAX_REQUEST_TRANSACTIONS = 10
MAX_SHORT_TRANSACTIONS = 6
MAX_AUTHENTICATIONS = 3

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=MAX_REQUEST_TRANSACTIONS + MAX_SHORT_TRANSACTIONS + MAX_AUTHENTICATIONS,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than any of these queries runs.
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Serialize transactions on something that may have no row yet. Commit releases the lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def is_any_of(
    column: InstrumentedAttribute[Any] | ColumnElement[Any], values: Iterable[object]
) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter. A statement can have at most 65,535 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def sum_or_zero(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    """Unlike SQL's SUM, give 0 rather than NULL for no rows, and an int rather than a Decimal."""
    return cast(func.coalesce(func.sum(column), 0), BigInteger)
