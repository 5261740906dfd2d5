import pytest

from tests.support.factories import compute_sha256, upload_file
from tests.support.responses import list_items

STILL_CONTENT = b"still"


def upload_still(owner):
    upload_file(owner, "IMG.HEIC", STILL_CONTENT, media={"capturedAt": "2009-07-04T12:00:00Z"})


def upload_video(owner):
    upload_file(owner, "IMG.MOV", media={"stillSha256": compute_sha256(STILL_CONTENT)})


@pytest.mark.parametrize("uploads", [(upload_still, upload_video), (upload_video, upload_still)])
def test_still_and_video_form_one_photo_in_either_order(owner, uploads):
    for upload in uploads:
        upload(owner)

    (photo,) = list_items(owner, "/photos")

    assert {resource["role"]: resource["name"] for resource in photo["resources"]} == {
        "original": "IMG.HEIC",
        "live_video": "IMG.MOV",
    }


def test_video_does_not_change_the_date_of_the_still(owner):
    upload_still(owner)

    upload_video(owner)

    (photo,) = list_items(owner, "/photos")
    assert photo["localCapturedAt"].startswith("2009-07")
