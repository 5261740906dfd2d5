from datetime import UTC, datetime

from app.assets.schemas import CaptureMetadata
from app.assets.service import apply_extracted_metadata
from app.models.file_item import FileItem
from app.users.owner_lock import lock_owner
from tests.support.factories import back_up_photo, register_asset, trash_item, upload_file
from tests.support.responses import list_asset_keys, list_items, read_json


def apply_metadata(context, owner, file, **values):
    with context.open_transaction() as session:
        locked_owner = lock_owner(session, owner.id)
        item = session.get_one(FileItem, file["id"])
        apply_extracted_metadata(session, locked_owner, item, CaptureMetadata(**values))


def test_timeline_is_ordered_by_local_capture_time(owner):
    back_up_photo(owner, "noon", capturedAt="2025-06-01T12:00:00Z", captureOffsetMinutes=0)
    back_up_photo(owner, "evening", capturedAt="2025-06-01T11:00:00Z", captureOffsetMinutes=540)
    back_up_photo(owner, "scanned", capturedAt="1965-03-01T00:00:00Z")

    assert list_asset_keys(owner, limit=1) == ["evening", "noon", "scanned"]


def test_video_from_new_years_eve_is_listed_under_december(owner):
    back_up_photo(
        owner, "party", name="a.mov", capturedAt="2026-01-01T03:30:00Z", captureOffsetMinutes=-300
    )

    assert list_items(owner, "/photos")[0]["localCapturedAt"] == "2025-12-31T22:30:00"


def test_live_photo_is_one_entry_with_both_hashes(owner):
    image = back_up_photo(owner, "live")
    video = back_up_photo(owner, "live", role="live_video", name="IMG.MOV")

    (photo,) = list_items(owner, "/photos")

    assert {resource["role"]: resource["sha256"] for resource in photo["resources"]} == {
        "original": image["sha256"],
        "live_video": video["sha256"],
    }


def test_edited_photo_shows_its_edit(owner):
    back_up_photo(owner, "photo")
    edit = back_up_photo(owner, "photo", role="edited")

    assert [photo["file"]["id"] for photo in list_items(owner, "/photos")] == [edit["id"]]


def test_entry_keeps_albums_and_favorite(owner):
    back_up_photo(owner, "photo", albumNames=["Italy", "Fam\x00ily"], favorite=True)

    (photo,) = list_items(owner, "/photos")

    assert (photo["albumNames"], photo["favorite"]) == (["Italy", "Family"], True)


def test_manual_uploads_appear_only_if_they_are_images_or_videos(owner):
    for name in ["a.jpg", "b.pdf", "c.mp4"]:
        upload_file(owner, name)

    assert [photo["file"]["name"] for photo in list_items(owner, "/photos")] == ["c.mp4", "a.jpg"]


def test_manual_copies_of_a_backed_up_photo_add_no_entry(owner):
    upload_file(owner, "before.jpg", b"same")
    back_up_photo(owner, "photo", content=b"same")
    upload_file(owner, "after.jpg", b"same")

    assert list_asset_keys(owner) == ["photo"]


def test_photo_leaves_the_timeline_when_its_file_is_trashed(owner):
    trash_item(owner, back_up_photo(owner, "photo"))

    assert list_asset_keys(owner) == []


def test_timeline_has_no_photos_of_other_accounts(owner, stranger):
    back_up_photo(owner, "photo")

    assert list_asset_keys(stranger) == []


def test_manual_upload_takes_its_date_from_its_metadata(context, owner):
    file = upload_file(owner, "scan.jpg")

    apply_metadata(context, owner, file, captured_at=datetime(2009, 7, 4, tzinfo=UTC))

    (photo,) = list_items(owner, "/photos")
    assert photo["localCapturedAt"].startswith("2009-07")


def test_offset_in_the_file_outlasts_later_offsets_from_the_phone(context, owner):
    from_phone = {"capturedAt": "2025-06-01T11:00:00Z", "captureOffsetMinutes": 60}
    file = back_up_photo(owner, "photo", **from_phone)

    apply_metadata(context, owner, file, capture_offset_minutes=540)
    video = back_up_photo(owner, "photo", role="live_video", **from_phone)
    register_asset(owner, "photo", {"original": file, "live_video": video}, **from_phone)

    assert list_items(owner, "/photos")[0]["localCapturedAt"] == "2025-06-01T20:00:00"


def test_lookup_returns_the_callers_entries_with_a_hash(owner, stranger):
    back_up_photo(owner, "live")
    files = [back_up_photo(owner, "live", role="live_video"), back_up_photo(stranger, "foreign")]
    back_up_photo(owner, "other")

    response = owner.post("/photos/lookup", json={"hashes": [file["sha256"] for file in files]})

    assert [photo["assetKey"] for photo in read_json(response)["items"]] == ["live"]
