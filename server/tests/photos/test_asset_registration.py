from tests.support.factories import back_up_photo, register_asset, upload_file
from tests.support.responses import list_asset_keys, list_items


def test_stored_file_joins_an_asset_without_an_upload(owner):
    file = upload_file(owner, "a.jpg")

    register_asset(owner, "photo", {"original": file})

    assert list_asset_keys(owner) == ["photo"]


def test_registration_refreshes_albums_and_favorite(owner):
    file = back_up_photo(owner, "photo", albumNames=["Old"])

    register_asset(owner, "photo", {"original": file}, albumNames=["New"], favorite=True)

    (photo,) = list_items(owner, "/photos")
    assert (photo["albumNames"], photo["favorite"]) == (["New"], True)


def test_later_edit_replaces_the_previous_entry(owner):
    original = back_up_photo(owner, "unedited")
    edit = back_up_photo(owner, "edited", role="edited")

    register_asset(
        owner, "edited", {"original": original, "edited": edit}, replacesAssetKey="unedited"
    )

    assert list_asset_keys(owner) == ["edited"]


def test_reverted_edit_stays_in_the_asset_with_the_role_other(owner):
    original = back_up_photo(owner, "edited")
    edit = back_up_photo(owner, "edited", role="edited")

    register_asset(owner, "reverted", {"original": original}, replacesAssetKey="edited")

    (photo,) = list_items(owner, "/photos")
    assert {resource["role"]: resource["fileId"] for resource in photo["resources"]} == {
        "original": original["id"],
        "other": edit["id"],
    }


def test_hash_of_another_account_is_ignored(owner, stranger):
    file = back_up_photo(owner, "photo")

    register_asset(stranger, "photo", {"original": file})

    assert list_asset_keys(stranger) == []
