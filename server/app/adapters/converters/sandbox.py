"""Runs decoders in child processes, so that no file can crash, exhaust or stall the worker."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path
from queue import Empty, LifoQueue
from socket import socketpair

from py_landlock import LandlockError, get_abi_version

from app.adapters.converters.contract import (
    ConversionError,
    ConversionFailure,
    ConverterRequest,
    ConverterResponse,
    SourceMetadata,
)
from app.adapters.converters.document_formats import LIBREOFFICE_COMMAND

MEMORY_LIMIT_BYTES = 4 * 1024**3
IMPORT_ROOT = Path(__file__).parents[3]


class _SandboxProcess:
    """A child that answers one line of JSON per request and exits when its socket closes."""

    def __init__(self, memory_limit_bytes: int) -> None:
        parent_socket, child_socket = socketpair()
        with parent_socket, child_socket:
            self._channel = parent_socket.makefile("rw", encoding="utf-8")
            self._process = subprocess.Popen(
                [sys.executable, "-m", f"{__package__}.sandbox_main", str(memory_limit_bytes)],
                cwd=IMPORT_ROOT,
                # The worker's environment holds secrets. Each glibc arena would reserve 64 MB of
                # the address space that the memory limit counts.
                env={"PATH": os.environ.get("PATH", os.defpath), "MALLOC_ARENA_MAX": "2"},
                stdin=child_socket.fileno(),
                # Decoders print fragments of the file, which must stay out of the logs.
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
                # Ctrl-C then reaches only the worker. A new session would do that too, but Linux
                # schedules sessions equally, whatever their niceness.
                process_group=0,
            )

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def send_request(self, request: ConverterRequest) -> ConverterResponse:
        with suppress(ConnectionError):
            self._channel.write(f"{request.model_dump_json()}\n")
            self._channel.flush()
            if line := self._channel.readline():
                return ConverterResponse.model_validate_json(line)
        if self._process.wait() == -signal.SIGALRM:
            return ConverterResponse(failure=ConversionFailure.TIMEOUT)
        return ConverterResponse(failure=ConversionFailure.CONVERTER_CRASHED)

    def close(self) -> None:
        with suppress(ConnectionError):
            self._channel.close()
        self._process.wait()


class SandboxedConverter:
    """Thread-safe. Processes are reused, since starting one costs more than a thumbnail does."""

    def __init__(self, memory_limit_bytes: int = MEMORY_LIMIT_BYTES) -> None:
        self.can_convert_documents = bool(shutil.which(LIBREOFFICE_COMMAND)) and _has_landlock()
        self._memory_limit_bytes = memory_limit_bytes
        self._idle_processes: LifoQueue[_SandboxProcess] = LifoQueue()

    def convert_file(self, request: ConverterRequest) -> SourceMetadata:
        """Write `request.output_path`, or raise `ConversionError`."""
        process = self._acquire_process()
        response = process.send_request(request)
        self._idle_processes.put(process)
        if response.failure is not None:
            raise ConversionError(response.failure)
        return response.metadata

    def close(self) -> None:
        while not self._idle_processes.empty():
            self._idle_processes.get().close()

    def _acquire_process(self) -> _SandboxProcess:
        while True:
            try:
                process = self._idle_processes.get_nowait()
            except Empty:
                return _SandboxProcess(self._memory_limit_bytes)
            if process.is_running:
                return process
            process.close()


def _has_landlock() -> bool:
    """LibreOffice never runs unconfined, and confining it needs Linux 5.13 or later."""
    try:
        return get_abi_version() >= 1
    except LandlockError:
        return False
