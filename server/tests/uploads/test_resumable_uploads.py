import pytest

from app.adapters.object_store import PART_SIZE_BYTES
from tests.support.concurrency import run_concurrently
from tests.support.factories import compute_sha256, create_folder, replace_content
from tests.support.object_stores import list_stored_files
from tests.support.responses import get_hash_state, list_names, read_error, read_json
from tests.support.uploads import (
    THREE_PART_CONTENT,
    ResumableUpload,
    download_content,
    get_usage,
    start_upload,
)


def test_parts_in_any_order_become_the_file(owner):
    upload = start_upload(owner, THREE_PART_CONTENT, part_numbers=[3, 1, 2])

    result = read_json(upload.complete())

    assert result["sha256"] == compute_sha256(THREE_PART_CONTENT)
    assert download_content(owner, result["file"]) == THREE_PART_CONTENT


def test_file_has_the_id_of_its_upload(owner):
    upload = start_upload(owner)

    assert read_json(upload.complete())["file"]["id"] == upload.id


def test_empty_file_completes_without_parts(owner):
    upload = start_upload(owner, b"")

    assert download_content(owner, read_json(upload.complete())["file"]) == b""


def test_progress_lists_the_received_parts(owner):
    upload = start_upload(owner, THREE_PART_CONTENT, part_numbers=[3, 1])

    assert upload.list_received_parts() == [1, 3]


def test_completed_upload_reports_every_part_as_received(owner):
    upload = start_upload(owner)
    upload.complete()

    assert upload.list_received_parts() == [1]


def test_upload_with_a_missing_part_cannot_complete(owner):
    upload = start_upload(owner, THREE_PART_CONTENT, part_numbers=[3])

    assert read_error(upload.complete()) == (409, "upload_incomplete")


@pytest.mark.parametrize("part", [b"", b"conten", b"content!"])
def test_part_of_the_wrong_length_is_not_received(owner, part):
    upload = start_upload(owner, b"content", part_numbers=[])

    response = upload.send_part(1, part)

    assert read_error(response) == (422, "invalid_part")
    assert upload.list_received_parts() == []


def test_oversized_part_does_not_damage_the_next_part(owner):
    upload = start_upload(owner, THREE_PART_CONTENT, part_numbers=[1, 3])
    upload.send_part(2, b"x" * (PART_SIZE_BYTES + 5))
    upload.send_part(2)

    assert read_json(upload.complete())["sha256"] == compute_sha256(THREE_PART_CONTENT)


@pytest.mark.parametrize("part_number", [-1, 0, 2, 10**30])
def test_part_number_out_of_range_is_refused(owner, part_number):
    upload = start_upload(owner, part_numbers=[])

    assert read_error(upload.send_part(part_number, b"content")) == (422, "invalid_part")


def test_received_part_is_never_rewritten(owner):
    upload = start_upload(owner, b"content")

    upload.send_part(1, b"CONTENT").raise_for_status()

    assert download_content(owner, read_json(upload.complete())["file"]) == b"content"


def test_hash_mismatch_stores_nothing(owner, run_jobs, storage_directory):
    upload = start_upload(owner, b"damaged", sha256=compute_sha256(b"content"))

    response = upload.complete()
    run_jobs()

    assert read_error(response) == (422, "hash_mismatch")
    assert get_hash_state(owner, compute_sha256(b"content")) == "missing"
    assert get_usage(owner) == (0, 0)
    assert list_stored_files(storage_directory) == []


def test_repeated_create_keeps_the_parts_and_reserves_once(owner):
    upload = start_upload(owner, b"content")

    upload.create().raise_for_status()

    assert upload.list_received_parts() == [1]
    assert get_usage(owner) == (0, 7)


def test_replaying_every_call_leaves_one_file_charged_once(owner, run_jobs, storage_directory):
    upload = start_upload(owner, b"content")
    first_result = read_json(upload.complete())

    second_result = read_json(start_upload(owner, b"content", id=upload.id).complete())
    run_jobs()

    assert second_result == first_result
    assert get_usage(owner) == (7, 0)
    assert len(list_stored_files(storage_directory)) == 1


def test_repeat_after_an_edit_confirms_the_upload_and_keeps_the_edit(owner):
    upload = start_upload(owner, b"original")
    replace_content(owner, read_json(upload.complete())["file"], b"edited")

    upload.create().raise_for_status()
    result = read_json(upload.complete())

    assert result["sha256"] == compute_sha256(b"original")
    assert download_content(owner, result["file"]) == b"edited"


def test_concurrent_completions_create_one_file(owner):
    upload = start_upload(owner, b"content")

    responses = run_concurrently(*[upload.complete] * 6)

    assert [response.status_code for response in responses] == [200] * 6
    assert list_names(owner) == ["file.bin"]
    assert get_usage(owner) == (7, 0)


def test_concurrent_duplicates_of_a_part_all_succeed(owner):
    upload = start_upload(owner, b"content", part_numbers=[])

    responses = run_concurrently(*[lambda: upload.send_part(1)] * 4)

    assert [response.status_code for response in responses] == [204] * 4
    assert upload.list_received_parts() == [1]


def test_id_of_an_upload_cannot_be_reused_for_other_content(owner):
    upload = start_upload(owner, b"first")

    response = ResumableUpload(owner, b"second", id=upload.id).create()

    assert read_error(response) == (409, "id_conflict")


def test_id_of_a_folder_cannot_be_used(owner):
    response = ResumableUpload(owner, id=create_folder(owner)["id"]).create()

    assert read_error(response) == (409, "id_conflict")


def test_file_over_50_gb_is_refused(owner):
    response = ResumableUpload(owner, sizeBytes=50_000_000_001).create()

    assert read_error(response) == (413, "file_too_large")
