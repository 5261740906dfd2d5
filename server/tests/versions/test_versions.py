from datetime import timedelta
from functools import partial

import pytest

from app.versions.tasks import delete_expired_versions
from tests.support.concurrency import run_concurrently
from tests.support.factories import purge_item, replace_content, share_item, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.responses import get_used_bytes, list_items
from tests.support.uploads import download_content


@pytest.fixture
def file(owner, shared_folder):
    return upload_file(owner, "notes.txt", b"first", parent=shared_folder)


def list_versions(user, file):
    return list_items(user, f"/files/{file['id']}/versions")


def test_editor_replaces_the_content_in_place(owner, editor, file):
    replace_content(editor, file, b"second")

    assert download_content(owner, file) == b"second"


def test_replaced_content_becomes_a_version(owner, editor, file):
    replace_content(editor, file, b"second")

    (version,) = list_versions(owner, file)

    assert version["replacedByEmail"] == editor.email
    assert owner.get(f"/versions/{version['id']}/content").content == b"first"


def test_version_counts_against_the_owners_quota(owner, editor, file):
    replace_content(editor, file, b"second")

    assert get_used_bytes(owner) == len(b"first") + len(b"second")


def test_two_saves_from_one_version_both_survive(owner, editor, shared_folder, file):
    run_concurrently(
        partial(replace_content, owner, file, b"from owner"),
        partial(replace_content, editor, file, b"from editor"),
    )

    files = list_items(owner, "/files", parent=shared_folder["id"])
    assert sorted(download_content(owner, file) for file in files) == [
        b"from editor",
        b"from owner",
    ]


def test_conflict_on_a_file_shared_alone_adds_nothing_to_its_folder(owner, stranger):
    file = upload_file(owner, content=b"first")
    share_item(owner, file, stranger, "editor")
    replace_content(owner, file, b"from owner")

    replace_content(stranger, file, b"from member")

    newest_version = list_versions(owner, file)[0]
    assert [download_content(owner, item) for item in list_items(owner, "/files")] == [
        b"from member"
    ]
    assert owner.get(f"/versions/{newest_version['id']}/content").content == b"from owner"


def test_restore_swaps_a_version_with_the_current_content(owner, file):
    replacement = replace_content(owner, file, b"second")

    owner.post(f"/versions/{list_versions(owner, file)[0]['id']}/restore")

    assert download_content(owner, file) == b"first"
    assert [version["sha256"] for version in list_versions(owner, file)] == [replacement["sha256"]]


def test_removing_a_version_frees_its_quota(owner, file):
    replace_content(owner, file, b"second")

    owner.delete(f"/versions/{list_versions(owner, file)[0]['id']}")

    assert get_used_bytes(owner) == len(b"second")


def test_periodic_task_deletes_versions_after_30_days(context, owner, file, advance_time):
    replacement = replace_content(owner, file, b"second")
    advance_time(timedelta(days=1))
    replace_content(owner, replacement, b"third")
    advance_time(timedelta(days=29))

    delete_expired_versions(context)

    assert [version["version"] for version in list_versions(owner, file)] == [2]


def test_purging_a_file_deletes_its_versions(owner, file, run_jobs, storage_directory):
    replace_content(owner, file, b"second")

    purge_item(owner, file)
    run_jobs()

    assert get_used_bytes(owner) == 0
    assert list_stored_files(storage_directory) == []
