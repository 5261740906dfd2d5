"""Runs a command that can open no network socket, and no user's file outside one directory.

Usage: python -m app.adapters.converters.confinement WORKING_DIRECTORY COMMAND [ARGUMENT ...]

Whatever its settings say, LibreOffice loads some of the URLs and paths that a document names, such
as background images. Only the kernel can refuse them all.
"""

import errno
import os
import shutil
import socket
import sys
from pathlib import Path

import pyseccomp
from py_landlock import AccessFs, Landlock

# Glob patterns below the root directory.
READABLE_PATH_PATTERNS = (
    "bin",
    "dev/urandom",
    "etc/fonts",
    "etc/ld.so.cache",
    "etc/libreoffice",
    "lib*",
    "opt/libreoffice*",
    "usr/bin",
    "usr/lib*",
    "usr/local/share/fonts",
    "usr/share",
    "var/*/libreoffice",
    "var/cache/fontconfig",
)


def restrict_network() -> None:
    syscall_filter = pyseccomp.SyscallFilter(pyseccomp.ALLOW)
    is_network_family = pyseccomp.Arg(0, pyseccomp.NE, socket.AF_UNIX)
    syscall_filter.add_rule(pyseccomp.ERRNO(errno.EACCES), "socket", is_network_family)
    syscall_filter.load()


def restrict_file_system(working_directory: str, executable: str) -> None:
    # Without `strict`, a right that an older kernel does not restrict is left out of its rule.
    # A kernel without Landlock still raises an error.
    ruleset = Landlock(strict=False)
    file_access = AccessFs.READ_FILE | AccessFs.EXECUTE
    for pattern in READABLE_PATH_PATTERNS:
        for path in Path("/").glob(pattern):
            access = file_access | AccessFs.READ_DIR if path.is_dir() else file_access
            ruleset.add_path_rule(path, access=access)
    ruleset.add_path_rule(executable, access=file_access)
    ruleset.add_path_rule(os.devnull, access=AccessFs.READ_FILE | AccessFs.WRITE_FILE)
    # LibreOffice puts its single-instance socket here, whatever TMPDIR is.
    ruleset.add_path_rule("/tmp", access=AccessFs.MAKE_SOCK | AccessFs.REMOVE_FILE)
    ruleset.allow_read_write(working_directory)
    ruleset.add_path_rule(working_directory, access=AccessFs.REFER)
    ruleset.apply()


def main() -> None:
    working_directory, command, *arguments = sys.argv[1:]
    executable = shutil.which(command) or command
    restrict_network()
    restrict_file_system(working_directory, executable)
    os.chdir(working_directory)
    os.environ.update(HOME=working_directory, TMPDIR=working_directory)
    os.execv(executable, [executable, *arguments])


if __name__ == "__main__":
    main()
