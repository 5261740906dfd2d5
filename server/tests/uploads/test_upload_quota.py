from tests.support.concurrency import run_concurrently
from tests.support.factories import send_direct_upload
from tests.support.object_stores import list_stored_files
from tests.support.responses import read_error
from tests.support.uploads import ResumableUpload, get_usage, set_quota, start_upload


def test_one_of_two_concurrent_uploads_gets_the_last_space(owner, context):
    set_quota(context, owner, 100_000_000)
    uploads = [ResumableUpload(owner, sizeBytes=60_000_000) for _ in range(2)]

    responses = run_concurrently(*(upload.create for upload in uploads))

    assert sorted(response.status_code for response in responses) == [200, 413]


def test_upload_may_fill_the_quota_exactly(owner, context):
    set_quota(context, owner, 7)

    start_upload(owner, b"content").complete()

    assert get_usage(owner) == (7, 0)


def test_upload_over_quota_stages_nothing(owner, storage_directory):
    response = ResumableUpload(owner, sizeBytes=2_000_000_001).create()

    assert read_error(response) == (413, "quota_exceeded")
    assert list_stored_files(storage_directory) == []


def test_direct_upload_cannot_use_reserved_space(owner):
    ResumableUpload(owner, sizeBytes=2_000_000_000).create().raise_for_status()

    assert read_error(send_direct_upload(owner)) == (413, "quota_exceeded")


def test_reservation_outlasts_a_smaller_quota(owner, context):
    upload = start_upload(owner)

    set_quota(context, owner, 1)

    assert upload.complete().status_code == 200


def test_owner_pays_for_the_upload_of_an_editor(owner, editor, shared_folder):
    start_upload(editor, b"content", parent=shared_folder).complete()

    assert (get_usage(owner), get_usage(editor)) == ((7, 0), (0, 0))
