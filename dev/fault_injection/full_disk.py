"""Runs a module on a disk that can be made full: `python -m fault_injection.full_disk MODULE ...`.

While the file at DISK_FULL_FLAG_PATH exists, fsync fails with ENOSPC, as it does on a file system
that allocates blocks late. The fault is below the object store, so its real error handling runs.
"""

import errno
import os
import runpy
import sys
from pathlib import Path
from typing import IO
from unittest.mock import patch

FLAG_PATH = Path(os.environ["DISK_FULL_FLAG_PATH"])

_real_fsync = os.fsync


def sync_unless_full(file: int | IO[bytes]) -> None:
    descriptor = file if isinstance(file, int) else file.fileno()
    if not FLAG_PATH.exists():
        _real_fsync(descriptor)
        return
    # Data is lost when fsync fails. Zeroing the last written byte exposes a caller that keeps it.
    if offset := os.lseek(descriptor, 0, os.SEEK_CUR):
        os.pwrite(descriptor, b"\0", offset - 1)
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


if __name__ == "__main__":
    with patch("os.fsync", sync_unless_full):
        runpy.run_module(sys.argv.pop(1), run_name="__main__", alter_sys=True)
