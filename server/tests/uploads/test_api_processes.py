"""Uploads against real uvicorn processes, which share nothing but the database and the store."""

import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx2
import pytest

from app.adapters.object_store import PART_SIZE_BYTES
from tests.support.concurrency import wait_until
from tests.support.database import SERVER_DIRECTORY
from tests.support.factories import compute_sha256
from tests.support.object_stores import create_s3_bucket
from tests.support.processes import build_environment
from tests.support.responses import read_json
from tests.support.uploads import THREE_PART_CONTENT, start_upload


@pytest.fixture
def start_api(settings, owner, storage_directory):
    """Return a function that starts a process, and returns it with a client signed in as owner."""

    def start_process(storage_url=None):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "app.main:app", f"--fd={listener.fileno()}"],
                cwd=SERVER_DIRECTORY,
                pass_fds=[listener.fileno()],
                stderr=subprocess.PIPE,
                env={
                    **build_environment(settings),
                    "STORAGE_URL": storage_url or storage_directory.as_uri(),
                },
            )
            client = httpx2.Client(
                base_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
                headers={"Authorization": f"Bearer {owner.token}"},
                timeout=120,
                trust_env=False,
            )
        stack.enter_context(process)
        stack.callback(process.kill)
        return process, stack.enter_context(client)

    with ExitStack() as stack:
        yield start_process


@pytest.mark.s3
def test_parts_sent_to_two_processes_in_turn_complete_on_s3(start_api):
    storage_url = create_s3_bucket()
    (_, first_client), (_, second_client) = start_api(storage_url), start_api(storage_url)
    upload = start_upload(first_client, THREE_PART_CONTENT, part_numbers=[])

    for part_number, client in enumerate([second_client, first_client, second_client], start=1):
        upload.user = client
        upload.send_part(part_number).raise_for_status()

    assert read_json(upload.complete())["sha256"] == compute_sha256(THREE_PART_CONTENT)


def test_killed_process_loses_no_acknowledged_part(start_api, owner):
    process, client = start_api()
    upload = start_upload(client, THREE_PART_CONTENT, part_numbers=[1, 2])

    process.kill()
    upload.user = owner
    upload.send_part(3)

    assert read_json(upload.complete())["sha256"] == compute_sha256(THREE_PART_CONTENT)


def test_shutdown_finishes_the_part_in_flight(start_api, storage_directory):
    process, client = start_api()
    upload = start_upload(client, bytes(PART_SIZE_BYTES), part_numbers=[])

    def terminate_midway():
        yield bytes(PART_SIZE_BYTES // 2)
        wait_until(lambda: any(storage_directory.glob("staging/*/part-1")))
        process.terminate()
        next(line for line in process.stderr if b"Waiting for connections to close" in line)
        yield bytes(PART_SIZE_BYTES // 2)

    assert upload.send_part(1, terminate_midway()).status_code == 204
