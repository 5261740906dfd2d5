"""A shell script in the place of `soffice`. Its parent is the sandbox process."""

import os
from contextlib import contextmanager

from tests.support.concurrency import wait_until

PAUSING_SCRIPT = """
touch $PPID.paused
while [ -e $PPID.paused ]; do sleep 0.05; done
printf converted > source.pdf
"""


def write_fake_libreoffice(directory, shell_script):
    """Return a PATH on which `soffice` runs `shell_script`."""
    executable = directory / "soffice"
    executable.write_text(f"#!/bin/sh\n{shell_script}\n")
    executable.chmod(0o755)
    return f"{directory}{os.pathsep}{os.environ['PATH']}"


@contextmanager
def pause_conversion(directory):
    """Wait until `PAUSING_SCRIPT` runs below `directory`, and yield the sandbox's process id."""
    wait_until(lambda: any(directory.rglob("*.paused")))
    (marker_path,) = directory.rglob("*.paused")
    try:
        yield int(marker_path.stem)
    finally:
        marker_path.unlink()
