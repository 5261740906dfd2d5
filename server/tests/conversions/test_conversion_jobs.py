from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from app.adapters.converters.sandbox import SandboxedConverter
from app.conversions.tasks import convert_file
from tests.support.concurrency import run_concurrently
from tests.support.document_files import encode_docx
from tests.support.factories import create_folder, share_item, trash_item, upload_file
from tests.support.media_files import decode_image, encode_image
from tests.support.object_stores import build_failing_method, list_stored_files, override_store
from tests.support.platforms import requires_landlock
from tests.support.responses import get_used_bytes, list_items, list_names, read_error, read_json
from tests.support.uploads import download_content, set_quota


def start_conversion(user, file, target_format="png", **fields):
    body = {"sourceId": file["id"], "targetFormat": target_format, **fields}
    return user.post("/convert", json=body)


@pytest.fixture
def photo(owner):
    return upload_file(owner, "photo.jpg", encode_image())


@pytest.fixture
def finish_conversion(run_jobs):
    def finish_job(user, start_response):
        run_jobs()
        return read_json(user.get(f"/convert/{read_json(start_response)['id']}"))

    return finish_job


def test_finished_job_names_its_result(owner, photo, finish_conversion):
    job = finish_conversion(owner, start_conversion(owner, photo, "webp"))

    assert job["state"] == "done"
    assert decode_image(download_content(owner, {"id": job["resultId"]})).format == "WEBP"


def test_result_is_saved_beside_the_source_without_overwriting(owner, run_jobs):
    folder = create_folder(owner)
    upload_file(owner, "a.png", parent=folder)

    start_conversion(owner, upload_file(owner, "a.jpg", encode_image(), parent=folder))
    run_jobs()

    assert list_names(owner, parent=folder["id"]) == ["a.jpg", "a.png", "a (2).png"]


def test_result_name_stays_within_255_bytes(owner, run_jobs):
    start_conversion(owner, upload_file(owner, f"a{'é' * 125}.jpg", encode_image()), "webp")

    run_jobs()

    assert f"a{'é' * 124}.webp" in list_names(owner)


@requires_landlock
def test_file_name_never_becomes_a_command_option(owner, run_jobs):
    start_conversion(owner, upload_file(owner, "--version.docx", encode_docx()), "pdf")

    run_jobs()

    assert "--version.pdf" in list_names(owner)


def test_result_counts_against_quota(owner, photo, run_jobs):
    start_conversion(owner, photo)

    run_jobs()

    source, result = list_items(owner, "/files")
    assert get_used_bytes(owner) == source["sizeBytes"] + result["sizeBytes"]


def test_full_account_cannot_start_a_conversion(owner, photo, context):
    set_quota(context, owner, photo["sizeBytes"])

    assert read_error(start_conversion(owner, photo)) == (413, "quota_exceeded")


def test_result_that_does_not_fit_fails_the_job(owner, photo, context, finish_conversion):
    set_quota(context, owner, photo["sizeBytes"] + 1)

    job = finish_conversion(owner, start_conversion(owner, photo))

    assert (job["state"], job["failure"]) == ("failed", "quota_exceeded")


def test_mislabeled_source_fails_with_its_cause(owner, finish_conversion):
    file = upload_file(owner, "photo.jpg", b"plain text")

    job = finish_conversion(owner, start_conversion(owner, file))

    assert job["failure"] == "unrecognized_format"


def test_failed_conversion_leaves_its_source_intact(owner, finish_conversion):
    file = upload_file(owner, "photo.jpg", b"plain text")

    finish_conversion(owner, start_conversion(owner, file))

    assert download_content(owner, file) == b"plain text"


def test_source_trashed_meanwhile_fails_the_job(owner, photo, finish_conversion):
    response = start_conversion(owner, photo)

    trash_item(owner, photo)

    assert finish_conversion(owner, response)["failure"] == "source_unavailable"


def test_repeated_request_gives_one_result(owner, photo, run_jobs):
    job_id = str(uuid4())

    start_conversion(owner, photo, id=job_id).raise_for_status()
    start_conversion(owner, photo, id=job_id).raise_for_status()
    run_jobs()

    assert list_names(owner) == ["photo.jpg", "photo.png"]


def test_attempt_interrupted_after_writing_leaves_no_extra_object(
    owner, photo, context, run_jobs, advance_time, storage_directory
):
    start_conversion(owner, photo)
    exit_process = build_failing_method(SystemExit)
    with override_store(context, get_object_size=exit_process), pytest.raises(SystemExit):
        run_jobs()

    advance_time(timedelta(minutes=1))
    run_jobs()

    assert list_names(owner) == ["photo.jpg", "photo.png"]
    assert len([path for path in list_stored_files(storage_directory) if not path.suffix]) == 2


def test_two_workers_on_one_job_give_one_result(owner, photo, context):
    job_id = UUID(read_json(start_conversion(owner, photo))["id"])

    run_concurrently(*[lambda: convert_file(context, job_id)] * 2)

    assert list_names(owner) == ["photo.jpg", "photo.png"]


def test_jobs_are_listed_by_source(owner, photo):
    job = read_json(start_conversion(owner, photo))
    start_conversion(owner, upload_file(owner, "other.jpg"))

    assert list_items(owner, "/convert", source=photo["id"]) == [job]


def test_unsupported_target_is_refused(owner, photo):
    assert read_error(start_conversion(owner, photo, "mp4")) == (422, "unsupported_conversion")


def test_editor_of_only_the_file_cannot_convert_it(owner, stranger, photo):
    share_item(owner, photo, stranger, "editor")

    assert read_error(start_conversion(stranger, photo)) == (403, "forbidden")


def test_targets_exclude_the_format_of_the_source(owner):
    targets = read_json(owner.get("/convert/targets"))["targetsByMimeType"]

    assert targets["image/jpeg"] == ["png", "webp"]


def test_documents_are_not_offered_without_libreoffice(owner, context, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    context.adapters = replace(context.adapters, converter=SandboxedConverter())

    targets = read_json(owner.get("/convert/targets"))["targetsByMimeType"]

    assert ["pdf"] not in targets.values()
