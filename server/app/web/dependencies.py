"""What routers receive by injection: the context, a transaction and the caller."""

from collections.abc import Callable, Iterator
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from app.context import Context
from app.database import MAX_AUTHENTICATIONS, MAX_REQUEST_TRANSACTIONS, MAX_SHORT_TRANSACTIONS
from app.sessions.service import Caller, authenticate_token

P = ParamSpec("P")
T = TypeVar("T")

_short_transaction_limiter = CapacityLimiter(MAX_SHORT_TRANSACTIONS)
# Separate, because uploads that wait for one owner's lock can fill the other limiter.
_authentication_limiter = CapacityLimiter(MAX_AUTHENTICATIONS)


async def run_in_transaction(
    context: Context,
    function: Callable[Concatenate[Session, P], T],
    /,
    *args: P.args,
    **kwargs: P.kwargs,
) -> T:
    """Call `function(session, ...)` on a thread and commit.

    For async routes, which must hold no connection while they wait on a client or another server.
    """

    def run_function() -> T:
        with context.open_transaction() as session:
            return function(session, *args, **kwargs)

    return await to_thread.run_sync(run_function, limiter=_short_transaction_limiter)


async def _get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDep = Annotated[Context, Depends(_get_context)]


def _open_request_transaction(context: ContextDep) -> Iterator[Session]:
    with context.open_transaction() as session:
        yield session


# scope="function" commits before the response starts. By default, a failed commit answers 200.
SessionDep = Annotated[
    Session,
    Depends(_open_request_transaction, scope="function", max_concurrency=MAX_REQUEST_TRANSACTIONS),
]


async def authenticate_caller(context: Context, token: str) -> Caller:
    def load_caller() -> Caller:
        with context.open_transaction() as session:
            return authenticate_token(session, token=token, secret_key=context.settings.secret_key)

    return await to_thread.run_sync(load_caller, limiter=_authentication_limiter)


async def _authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    context: ContextDep,
) -> Caller:
    return await authenticate_caller(context, credentials.credentials)


# Authenticates in a transaction of its own, and holds no connection afterwards.
CallerDep = Annotated[Caller, Depends(_authenticate_request)]
