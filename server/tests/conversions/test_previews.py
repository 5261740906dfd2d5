from datetime import timedelta

from app.conversions.tasks import delete_old_conversions
from tests.support.document_files import encode_open_document
from tests.support.factories import replace_content, upload_file
from tests.support.media_files import decode_image, encode_image
from tests.support.platforms import requires_landlock
from tests.support.responses import get_used_bytes, read_error, read_json


def request_preview(user, file):
    return read_json(user.post(f"/files/{file['id']}/preview"))


def download_preview(user, file):
    return user.get(f"/files/{file['id']}/preview")


@requires_landlock
def test_viewer_gets_a_pdf_of_an_office_document(owner, viewer, shared_folder, run_jobs):
    file = upload_file(
        owner, "a.odt", encode_open_document("<text:p>Text</text:p>"), parent=shared_folder
    )

    request_preview(viewer, file)
    run_jobs()

    assert download_preview(viewer, file).content.startswith(b"%PDF")


def test_heic_gets_a_jpeg_preview(owner, run_jobs):
    file = upload_file(owner, "photo.heic", encode_image("HEIF"))

    request_preview(owner, file)
    run_jobs()

    assert decode_image(download_preview(owner, file).content).format == "JPEG"


def test_preview_costs_no_quota(owner, run_jobs):
    file = upload_file(owner, "photo.png", encode_image("PNG"))

    request_preview(owner, file)
    run_jobs()

    assert get_used_bytes(owner) == file["sizeBytes"]


def test_failed_preview_names_the_cause(owner, run_jobs):
    file = upload_file(owner, "photo.heic", b"")
    request_preview(owner, file)

    run_jobs()

    assert request_preview(owner, file)["failure"] == "empty_file"


def test_failed_preview_can_be_requested_again_later(owner, context, run_jobs, advance_time):
    file = upload_file(owner, "photo.heic", b"")
    request_preview(owner, file)
    run_jobs()

    advance_time(timedelta(hours=1))
    delete_old_conversions(context)

    assert request_preview(owner, file)["state"] == "pending"


def test_preview_of_replaced_content_is_not_served(owner, run_jobs):
    file = upload_file(owner, "photo.png", encode_image("PNG"))
    request_preview(owner, file)
    run_jobs()

    replace_content(owner, file, b"new content")

    assert read_error(download_preview(owner, file)) == (404, "not_found")


def test_archive_has_no_preview(owner):
    response = owner.post(f"/files/{upload_file(owner, 'a.zip')['id']}/preview")

    assert read_error(response) == (422, "unsupported_conversion")
