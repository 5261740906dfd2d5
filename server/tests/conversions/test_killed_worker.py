import os
import signal
from datetime import timedelta

from tests.support.concurrency import wait_until
from tests.support.document_files import encode_docx, write_fake_libreoffice
from tests.support.factories import upload_file
from tests.support.responses import list_names
from tests.support.worker import run_worker

RUN_UNTIL_MARKER_IS_DELETED = "touch marker; while [ -e marker ]; do sleep 0.1; done"


def test_worker_killed_mid_conversion_ends_with_one_result(
    owner, context, storage_directory, tmp_path, run_jobs, advance_time
):
    def retry_conversion():
        run_jobs()
        return "report.pdf" in list_names(owner)

    source = upload_file(owner, "report.docx", encode_docx())
    search_path = write_fake_libreoffice(tmp_path, RUN_UNTIL_MARKER_IS_DELETED)
    with run_worker(context, storage_directory, PATH=search_path, TMPDIR=str(tmp_path)) as worker:
        owner.post("/convert", json={"sourceId": source["id"], "targetFormat": "pdf"})
        wait_until(lambda: any(tmp_path.rglob("marker")))

        os.killpg(worker.pid, signal.SIGKILL)
        worker.wait()
        next(tmp_path.rglob("marker")).unlink()
        advance_time(timedelta(minutes=1))
        # PostgreSQL releases the job's lock only once it notices the closed connection.
        wait_until(retry_conversion)

    assert list_names(owner) == ["report.docx", "report.pdf"]
