from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_thread

MAX_CONCURRENT_TRANSFERS = 512

T = TypeVar("T")
Ts = TypeVarTuple("Ts")

_transfer_limiter = CapacityLimiter(MAX_CONCURRENT_TRANSFERS)


async def run_transfer(function: Callable[[*Ts], T], *args: *Ts) -> T:
    """Call `function` outside the default thread pool, since it may wait long for the client."""
    return await to_thread.run_sync(function, *args, limiter=_transfer_limiter)
