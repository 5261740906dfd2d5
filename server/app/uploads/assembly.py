"""Assembles and hashes uploads in the background, because that can outlast a request.

It runs in the API process, so uploads complete without Redis or a worker. The state here is only a
cache: after a restart, or in another process, the next request starts the assembly again.
"""

import threading
from collections import OrderedDict
from concurrent.futures import Future, ThreadPoolExecutor, wait

from app.adapters.object_store import MultipartUpload, ObjectStore

WAIT_TIMEOUT_SECONDS = 10
MAX_CONCURRENT_ASSEMBLIES = 32
MAX_TRACKED_ASSEMBLIES = 1024

_executor = ThreadPoolExecutor(MAX_CONCURRENT_ASSEMBLIES, thread_name_prefix="assembly")
_futures: OrderedDict[MultipartUpload, Future[str]] = OrderedDict()
_futures_lock = threading.Lock()


def wait_for_assembly(store: ObjectStore, multipart: MultipartUpload) -> str | None:
    """Start or join the assembly. Returns the SHA-256, or None if it is still running."""
    with _futures_lock:
        if multipart not in _futures:
            _futures[multipart] = _executor.submit(store.assemble_parts, multipart)
        future = _futures[multipart]
        if len(_futures) > MAX_TRACKED_ASSEMBLIES:
            _futures.popitem(last=False)
    if wait([future], WAIT_TIMEOUT_SECONDS).not_done:
        return None
    with _futures_lock:
        _futures.pop(multipart, None)
    return future.result()
