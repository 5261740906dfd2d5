import pytest
from PIL import ExifTags, Image

from tests.support.factories import purge_item, replace_content, trash_item, upload_file
from tests.support.media_files import (
    build_exif,
    build_picture,
    decode_image,
    encode_image,
    encode_video,
)
from tests.support.object_stores import list_stored_files, override_store
from tests.support.responses import list_items, read_error


def get_thumbnail(user, file):
    return user.get(f"/files/{file['id']}/thumbnail")


@pytest.mark.parametrize(
    ("name", "encode"),
    [
        ("photo.JPG", encode_image),
        ("photo.heic", lambda: encode_image("HEIF")),
        ("scan.pdf", lambda: encode_image("PDF")),
        ("video.mov", encode_video),
    ],
)
def test_worker_makes_a_jpeg_thumbnail(owner, run_jobs, name, encode):
    file = upload_file(owner, name, encode())

    run_jobs()

    assert decode_image(get_thumbnail(owner, file).content).format == "JPEG"


def test_thumbnail_is_pending_until_the_worker_has_run(owner):
    file = upload_file(owner, "photo.jpg", encode_image())

    assert file["thumbnailState"] == "pending"
    assert read_error(get_thumbnail(owner, file)) == (404, "not_found")


def test_undecodable_image_is_kept_without_a_thumbnail(owner, run_jobs):
    upload_file(owner, "photo.jpg", b"not an image")

    run_jobs()

    (file,) = list_items(owner, "/files")
    assert file["thumbnailState"] == "unavailable"


def test_owner_sees_thumbnails_in_the_trash(owner, run_jobs):
    file = upload_file(owner, "photo.jpg", encode_image())
    run_jobs()

    trash_item(owner, file)

    assert get_thumbnail(owner, file).status_code == 200


def test_thumbnail_follows_replaced_content(owner, run_jobs):
    file = upload_file(owner, "photo.jpg", encode_image())
    replace_content(owner, file, encode_image("JPEG", build_picture((30, 60))))

    run_jobs()

    assert decode_image(get_thumbnail(owner, file).content).size == (30, 60)


def test_file_purged_during_the_job_leaves_no_thumbnail(
    owner, context, run_jobs, storage_directory
):
    file = upload_file(owner, "photo.jpg", encode_image())
    store = context.adapters.object_store

    def purge_then_write(key, chunks):
        purge_item(owner, file)
        run_jobs()
        store.write_object(key, chunks)

    with override_store(context, write_object=purge_then_write):
        run_jobs()

    assert list_stored_files(storage_directory) == []


def test_manual_upload_takes_its_metadata_from_the_file(owner, run_jobs):
    exif = build_exif(captured_at="2021:12:31 22:30:00", offset="-05:00")
    upload_file(owner, "photo.jpg", encode_image(exif=exif))

    run_jobs()

    (file,) = list_items(owner, "/files")
    assert (file["capturedAt"], file["captureOffsetMinutes"]) == ("2022-01-01T03:30:00Z", -300)
    assert (file["width"], file["height"]) == (80, 40)


def test_photo_without_date_time_original_is_dated_by_date_time(owner, run_jobs):
    exif = Image.Exif()
    exif[ExifTags.Base.DateTime] = "2022:01:12 07:30:14"
    upload_file(owner, "photo.jpg", encode_image(exif=exif.tobytes()))

    run_jobs()

    (file,) = list_items(owner, "/files")
    assert file["capturedAt"] == "2022-01-12T07:30:14Z"


def test_time_zone_in_the_file_overrides_that_of_the_phone(owner, run_jobs):
    content = encode_image(exif=build_exif(captured_at="2021:12:31 22:30:00"))
    media = {"assetKey": "asset", "capturedAt": "2022-01-01T03:30:00Z", "captureOffsetMinutes": 60}
    upload_file(owner, "photo.jpg", content, media=media)

    run_jobs()

    (file,) = list_items(owner, "/files")
    assert file["captureOffsetMinutes"] == -300
