from app.account.purge import run_purge_step
from tests.support.database import dump_all_rows
from tests.support.factories import (
    back_up_photo,
    create_folder,
    purge_item,
    replace_content,
    share_item,
    trash_item,
    upload_file,
)
from tests.support.object_stores import list_stored_files
from tests.support.private_area import lock_file, set_up_private_area
from tests.support.responses import (
    get_hash_state,
    get_used_bytes,
    list_items,
    list_names,
    read_error,
    read_json,
)
from tests.support.uploads import download_content, get_plan, start_upload


def test_summary_counts_a_live_photo_once(owner, viewer):
    back_up_photo(owner, "live", content=b"12")
    back_up_photo(owner, "live", role="live_video", content=b"345")

    assert read_json(owner.get("/account/summary")) == {
        "fileCount": 2,
        "photoCount": 1,
        "lockedFileCount": 0,
        "sharedItemCount": 1,
        "usedBytes": 5,
    }


def test_acceptance_12_sign_in_after_deletion_creates_an_empty_account(owner, sign_in):
    file = upload_file(owner)

    owner.delete("/account")
    new_user = sign_in(owner.email)

    assert new_user.id != owner.id
    assert (list_names(new_user), get_used_bytes(new_user)) == ([], 0)
    assert get_hash_state(new_user, file["sha256"]) == "missing"


def test_every_token_is_revoked_at_once(owner, sign_in):
    tablet = sign_in(owner.email)

    owner.delete("/account")

    assert read_error(tablet.get("/account")) == (401, "account_deleted")


def test_token_reports_the_deletion_after_the_purge(owner, run_jobs):
    owner.delete("/account")

    run_jobs()

    assert read_error(owner.get("/account")) == (401, "account_deleted")


def test_members_lose_access_at_once(owner, viewer, shared_folder):
    owner.delete("/account")

    assert read_error(viewer.get(f"/files/{shared_folder['id']}")) == (404, "not_found")


def test_new_account_inherits_no_share(viewer, sign_in):
    viewer.delete("/account")

    assert list_items(sign_in(viewer.email), "/shared/with-me") == []


def test_job_leaves_no_row_and_no_object(context, owner, stranger, run_jobs, storage_directory):
    folder = create_folder(owner, "Marker folder")
    share_item(owner, folder, stranger, "editor")
    share_item(stranger, create_folder(stranger), owner)
    replace_content(owner, upload_file(owner, "Marker.txt", parent=folder), b"edited")
    trash_item(owner, back_up_photo(owner, "Marker", albumNames=["Marker album"]))
    purge_item(owner, upload_file(owner))
    start_upload(owner)
    lock_file(set_up_private_area(owner), upload_file(owner, "Marker.jpg"))
    start_upload(stranger, parent=folder)

    owner.delete("/account")
    run_jobs()

    rows = dump_all_rows(context)
    assert [value for value in (owner.id, owner.email, "Marker") if value in rows] == []
    assert list_stored_files(storage_directory) == []


def test_job_resumes_after_an_interruption(context, owner, run_jobs, storage_directory):
    upload_file(owner, parent=create_folder(owner))
    owner.delete("/account")
    with context.open_transaction() as session:
        assert not run_purge_step(session, owner.id)

    run_jobs()

    assert owner.id not in dump_all_rows(context)
    assert list_stored_files(storage_directory) == []


def test_job_spares_a_new_account_with_the_same_address(owner, sign_in, run_jobs):
    upload_file(owner, content=b"same")
    owner.delete("/account")
    new_user = sign_in(owner.email)
    file = upload_file(new_user, content=b"same")

    run_jobs()

    assert download_content(new_user, file) == b"same"


def test_upload_into_another_owners_folder_stays(owner, editor, shared_folder, run_jobs):
    file = upload_file(editor, content=b"gift", parent=shared_folder)

    editor.delete("/account")
    run_jobs()

    assert download_content(owner, file) == b"gift"


def test_activity_in_another_owners_folder_is_anonymized(owner, editor, shared_folder, run_jobs):
    file = upload_file(editor, parent=shared_folder)

    editor.delete("/account")
    run_jobs()

    (entry,) = list_items(owner, "/activity", item=file["id"])
    assert (entry["action"], entry["actorEmail"]) == ("upload", None)


def test_unfinished_upload_releases_the_other_owners_quota(owner, editor, shared_folder, run_jobs):
    start_upload(editor, parent=shared_folder)

    editor.delete("/account")
    run_jobs()

    assert get_plan(owner)["reservedBytes"] == 0
