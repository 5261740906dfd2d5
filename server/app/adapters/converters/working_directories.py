"""The temporary directories of conversions, which hold users' plaintext.

A conversion holds a lock on its directory. The kernel releases it when the process is killed, which
tells an abandoned directory from one that another worker on the same host is using.
"""

import fcntl
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory, gettempdir

DIRECTORY_PREFIX = "tuckaway-conversion-"


@contextmanager
def create_working_directory() -> Iterator[Path]:
    with TemporaryDirectory(prefix=DIRECTORY_PREFIX) as name, _lock_directory(Path(name)):
        yield Path(name)


def delete_abandoned_directories() -> None:
    for directory in Path(gettempdir()).glob(f"{DIRECTORY_PREFIX}*"):
        # The directory may be locked, deleted meanwhile, or another system user's.
        with suppress(OSError):
            # An empty directory may be so new that its conversion has yet to lock it.
            if any(directory.iterdir()):
                with _lock_directory(directory):
                    shutil.rmtree(directory)


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    """Raise `BlockingIOError` if `directory` is already locked."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield
    finally:
        os.close(descriptor)
