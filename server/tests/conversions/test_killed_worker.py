import os
import signal
from datetime import timedelta

import pytest

from tests.support.concurrency import wait_until
from tests.support.document_files import encode_docx
from tests.support.factories import upload_file
from tests.support.fake_libreoffice import PAUSING_SCRIPT, pause_conversion, write_fake_libreoffice
from tests.support.platforms import requires_landlock
from tests.support.responses import list_names
from tests.support.worker import run_worker

pytestmark = [requires_landlock, pytest.mark.usefixtures("killed_worker")]


@pytest.fixture
def temporary_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("worker")


@pytest.fixture
def killed_worker(owner, context, storage_directory, tmp_path, temporary_directory):
    """Kill a worker while it converts report.docx."""
    source = upload_file(owner, "report.docx", encode_docx())
    search_path = write_fake_libreoffice(tmp_path, PAUSING_SCRIPT)
    variables = {"PATH": search_path, "TMPDIR": str(temporary_directory)}
    with run_worker(context, storage_directory, **variables) as worker:
        owner.post("/convert", json={"sourceId": source["id"], "targetFormat": "pdf"})
        with pause_conversion(temporary_directory):
            os.killpg(worker.pid, signal.SIGKILL)
            worker.wait()


def test_retry_gives_one_result(owner, run_jobs, advance_time):
    def retry_conversion():
        run_jobs()
        return "report.pdf" in list_names(owner)

    advance_time(timedelta(minutes=1))
    # PostgreSQL releases the job's lock only once it notices the closed connection.
    wait_until(retry_conversion)

    assert list_names(owner) == ["report.docx", "report.pdf"]


def test_next_worker_deletes_the_plaintext(context, storage_directory, temporary_directory):
    (working_directory,) = temporary_directory.glob("tuckaway-*")

    with run_worker(context, storage_directory, TMPDIR=str(temporary_directory)):
        wait_until(lambda: not working_directory.exists())
