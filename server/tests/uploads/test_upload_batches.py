import json
from uuid import uuid4

import pytest

from app.uploads.chunk_splitter import ChunkSplitter
from app.uploads.schemas import MAX_BATCH_FILE_COUNT
from app.web.body_limit import MAX_BATCH_CONTENT_BYTES
from tests.support.factories import compute_sha256, purge_item, upload_file
from tests.support.media_files import encode_image
from tests.support.object_stores import corrupt_object, list_stored_files
from tests.support.responses import list_items, list_names, read_error, read_json
from tests.support.uploads import download_content, get_usage, set_quota

SOME_ID = "00000000-0000-4000-8000-000000000000"


def describe_file(content, name="file.txt", **fields):
    metadata = {"name": name, "sizeBytes": len(content), "sha256": compute_sha256(content)}
    return content, {"id": str(uuid4()), **metadata, **fields}


def send_batch(user, *files):
    return user.post(
        "/uploads/direct/batch",
        data={"metadata": json.dumps({"uploads": [metadata for _, metadata in files]})},
        files={"file": ("file", b"".join(content for content, _ in files))},
    )


def upload_batch(user, *files):
    return [result["file"] for result in read_json(send_batch(user, *files))["results"]]


def test_each_file_gets_its_own_content(owner):
    contents = [b"first", b"", b"third file"]

    files = upload_batch(owner, *map(describe_file, contents))

    assert [download_content(owner, file) for file in files] == contents


def test_batch_may_fill_its_size_limit(owner):
    half_batch = bytes(MAX_BATCH_CONTENT_BYTES // 2)

    upload_batch(owner, describe_file(half_batch), describe_file(half_batch))

    assert read_json(owner.get("/plan"))["usedBytes"] == MAX_BATCH_CONTENT_BYTES


def test_undecodable_file_does_not_block_other_thumbnails_of_its_batch(owner, run_jobs):
    upload_batch(owner, describe_file(b"text", "a.jpg"), describe_file(encode_image(), "b.jpg"))

    run_jobs()

    states = [file["thumbnailState"] for file in list_items(owner, "/files")]
    assert states == ["unavailable", "ready"]


def test_purged_file_does_not_block_other_thumbnails_of_its_batch(owner, run_jobs):
    purged_file, _ = upload_batch(
        owner, describe_file(encode_image("PNG"), "a.png"), describe_file(encode_image(), "b.jpg")
    )
    purge_item(owner, purged_file)

    run_jobs()

    assert [file["thumbnailState"] for file in list_items(owner, "/files")] == ["ready"]


def test_files_may_start_and_end_anywhere_in_a_chunk():
    splitter = ChunkSplitter(b"abc", iter([b"de", b"fghi"]))

    contents = [b"".join(splitter.read_file(size_bytes)) for size_bytes in [1, 2, 0, 3, 3]]

    assert contents == [b"a", b"bc", b"", b"def", b"ghi"]


def test_equal_names_are_numbered(owner):
    upload_file(owner, "a.txt")

    upload_batch(owner, *[describe_file(b"x", name) for name in ["a.txt", "A.txt", "a (2).txt"]])

    assert set(list_names(owner)) == {"a.txt", "a (2).txt", "A (3).txt", "a (2) (2).txt"}


def test_file_that_was_stored_earlier_is_charged_once(owner, run_jobs, storage_directory):
    repeated_file = describe_file(b"12345")
    upload_batch(owner, repeated_file)

    upload_batch(owner, describe_file(b"123"), repeated_file)
    run_jobs()

    assert get_usage(owner) == (8, 0)
    assert len(list_stored_files(storage_directory)) == 2


def test_files_count_against_the_quota_together(context, owner):
    set_quota(context, owner, 9)

    response = send_batch(owner, describe_file(b"12345"), describe_file(b"67890"))

    assert read_error(response) == (413, "quota_exceeded")


def test_resources_of_one_asset_form_one_photo(owner):
    upload_batch(
        owner,
        describe_file(b"photo", "a.heic", media={"assetKey": "a", "resourceRole": "original"}),
        describe_file(b"video", "a.mov", media={"assetKey": "a", "resourceRole": "live_video"}),
        describe_file(b"photo", "copy.heic"),
    )

    assert [photo["assetKey"] for photo in read_json(owner.get("/photos"))["items"]] == ["a"]


def test_corrupt_file_is_repaired_by_its_own_content_only(context, owner, run_jobs):
    file = upload_file(owner, content=b"original")
    corrupt_object(context, file)
    owner.post("/hashes/verify", json={"hashes": [file["sha256"]]})
    run_jobs()

    upload_batch(owner, describe_file(b"unrelated"), describe_file(b"original"))

    assert download_content(owner, file) == b"original"


@pytest.mark.parametrize(
    ("other_files", "expected_error"),
    [
        ([describe_file(b"x", sha256=compute_sha256(b"y"))], (422, "hash_mismatch")),
        ([describe_file(b"x", sizeBytes=0, sha256=compute_sha256(b""))], (422, "hash_mismatch")),
        ([describe_file(b"x", sizeBytes=2)], (422, "hash_mismatch")),
        ([describe_file(b"x", id=SOME_ID)], (422, "validation_failed")),
        ([describe_file(b"x", parentId=SOME_ID)], (422, "validation_failed")),
        ([describe_file(b"x", sourceId=SOME_ID)], (422, "validation_failed")),
        (
            [describe_file(b"x", replaces={"fileId": SOME_ID, "baseVersion": 1})],
            (422, "validation_failed"),
        ),
        ([describe_file(b"x") for _ in range(MAX_BATCH_FILE_COUNT)], (422, "validation_failed")),
        ([describe_file(bytes(MAX_BATCH_CONTENT_BYTES))], (413, "body_too_large")),
    ],
)
def test_refused_batch_stores_nothing(owner, storage_directory, other_files, expected_error):
    response = send_batch(owner, describe_file(b"valid", id=SOME_ID), *other_files)

    assert read_error(response) == expected_error
    assert list_stored_files(storage_directory) == []
