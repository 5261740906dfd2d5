import json
from uuid import uuid4

import pytest

from app.adapters.object_store import PART_SIZE_BYTES
from app.uploads.direct_form import DirectUploadForm
from app.uploads.schemas import UploadRequest
from tests.support.concurrency import run_concurrently
from tests.support.factories import compute_sha256, send_direct_upload, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.responses import list_names, read_error, read_json
from tests.support.uploads import download_content, get_usage

METADATA = json.dumps({"name": "a.txt", "sizeBytes": 7, "sha256": compute_sha256(b"content")})
CONTENT_TYPE = "multipart/form-data; boundary=b"
FILE_FIRST_BODY = (
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n'
    "Content-Type: text/plain\r\n\r\ncontent\r\n"
    f'--b\r\nContent-Disposition: form-data; name="metadata"\r\n\r\n{METADATA}\r\n--b--\r\n'
).encode()


@pytest.mark.parametrize("size_bytes", [0, 1, PART_SIZE_BYTES])
def test_file_is_stored_intact(owner, size_bytes):
    content = b"x" * size_bytes

    result = read_json(send_direct_upload(owner, content=content))

    assert result["sha256"] == compute_sha256(content)
    assert download_content(owner, result["file"]) == content


def test_file_may_precede_metadata(owner):
    response = owner.post(
        "/uploads/direct", content=FILE_FIRST_BODY, headers={"Content-Type": CONTENT_TYPE}
    )

    assert read_json(response)["file"]["name"] == "a.txt"


def test_form_may_be_split_at_any_byte():
    body = (bytes([byte]) for byte in FILE_FIRST_BODY)
    form = DirectUploadForm(CONTENT_TYPE, body, max_file_bytes=100)

    assert b"".join(form.read_file()) == b"content"
    assert form.parse_metadata(UploadRequest).name == "a.txt"


def test_name_in_use_keeps_both_files(owner):
    upload_file(owner, "IMG_0001.JPG", b"first")

    upload_file(owner, "IMG_0001.JPG", b"second")

    assert list_names(owner) == ["IMG_0001.JPG", "IMG_0001 (2).JPG"]


def test_concurrent_repeats_leave_one_file_charged_once(owner, run_jobs, storage_directory):
    upload_id = str(uuid4())

    files = run_concurrently(*[lambda: upload_file(owner, content=b"content", id=upload_id)] * 4)
    run_jobs()

    assert {file["id"] for file in files} == {upload_id}
    assert get_usage(owner) == (7, 0)
    assert len(list_stored_files(storage_directory)) == 1


def test_repeated_replacement_is_applied_once(owner):
    file = upload_file(owner, "notes.txt", b"old")
    fields = {"id": str(uuid4()), "replaces": {"fileId": file["id"], "baseVersion": 1}}
    upload_file(owner, content=b"new", **fields)

    repeated_file = upload_file(owner, content=b"new", **fields)

    assert (repeated_file["id"], repeated_file["version"]) == (file["id"], 2)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"sha256": compute_sha256(b"other")}, (422, "hash_mismatch")),
        ({"sizeBytes": 1}, (422, "hash_mismatch")),
        ({"sizeBytes": "many"}, (422, "validation_failed")),
        ({"name": "a/b"}, (422, "invalid_name")),
        ({"parentId": "00000000-0000-4000-8000-000000000000"}, (404, "not_found")),
        ({"content": bytes(PART_SIZE_BYTES + 1)}, (413, "body_too_large")),
    ],
)
def test_refused_upload_stores_nothing(owner, storage_directory, fields, expected_error):
    response = send_direct_upload(owner, **fields)

    assert read_error(response) == expected_error
    assert list_stored_files(storage_directory) == []


def test_body_that_is_not_a_form_is_refused(owner):
    response = owner.post("/uploads/direct", json={"name": "a.txt"})

    assert read_error(response) == (400, "bad_request")


@pytest.mark.parametrize(
    ("mime_type", "expected"),
    [("Text/Plain; charset=UTF-8", "text/plain"), ("a/b\r\nX: y", "application/octet-stream")],
)
def test_mime_type_is_normalized(owner, mime_type, expected):
    assert upload_file(owner, "no extension", mimeType=mime_type)["mimeType"] == expected
