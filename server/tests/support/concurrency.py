import threading
import time
from concurrent.futures import ThreadPoolExecutor

# Decoders run at the lowest priority, so on a busy machine one can take long to start.
TIMEOUT_SECONDS = 120


def run_concurrently(*functions):
    """Start every function at the same moment, each on its own thread, and return the results."""
    barrier = threading.Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait(TIMEOUT_SECONDS)
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.01)
