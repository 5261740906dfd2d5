from datetime import timedelta

from sqlalchemy import func, select

from app.adapters.object_store import ObjectStoreUnavailableError
from app.models.job import Job
from tests.support.factories import create_folder, purge_item, trash_item, upload_file
from tests.support.object_stores import (
    build_failing_method,
    corrupt_object,
    get_object_key,
    override_store,
)
from tests.support.responses import get_hash_state, list_names, read_json


def post_hash(user, url, file):
    return read_json(user.post(url, json={"hashes": [file["sha256"]]}))["states"][file["sha256"]]


def test_file_is_pending_until_it_is_read_again(owner):
    assert post_hash(owner, "/hashes/verify", upload_file(owner)) == "pending"


def test_polling_enqueues_one_job(owner, context):
    file = upload_file(owner)

    for _ in range(3):
        post_hash(owner, "/hashes/verify", file)

    with context.open_transaction() as session:
        assert session.scalar(select(func.count(Job.id))) == 1


def test_intact_object_is_stored(owner, verify_file):
    assert verify_file(owner, upload_file(owner)) == "stored"


def test_object_with_a_changed_bit_is_corrupt(owner, context, verify_file):
    file = upload_file(owner)
    corrupt_object(context, file)

    assert verify_file(owner, file) == "corrupt"


def test_lost_object_is_corrupt(owner, context, verify_file):
    file = upload_file(owner)
    context.adapters.object_store.delete_object(get_object_key(context, file))

    assert verify_file(owner, file) == "corrupt"


def test_transient_read_error_is_not_corruption(owner, context, verify_file):
    file = upload_file(owner)

    with override_store(context, read_range=build_failing_method(ObjectStoreUnavailableError)):
        assert verify_file(owner, file) == "pending"


def test_file_of_another_account_is_missing(owner, stranger, verify_file):
    assert verify_file(stranger, upload_file(owner)) == "missing"


def test_read_counts_for_an_hour(owner, verify_file, advance_time):
    file = upload_file(owner)
    verify_file(owner, file)

    advance_time(timedelta(hours=1))

    assert post_hash(owner, "/hashes/verify", file) == "pending"


def test_trash_state_is_always_read_live(owner, verify_file):
    file = upload_file(owner)
    verify_file(owner, file)

    trash_item(owner, file)

    assert post_hash(owner, "/hashes/verify", file) == "trashed"


def test_verified_file_cannot_be_purged(owner, verify_file):
    file = upload_file(owner)
    verify_file(owner, file)

    purge_item(owner, file)

    assert get_hash_state(owner, file["sha256"]) == "trashed"


def test_hold_ends_when_it_is_released(owner, verify_file):
    file = upload_file(owner)
    verify_file(owner, file)

    owner.delete("/hashes/holds")

    assert purge_item(owner, file)["purgedCount"] == 1


def test_hold_ends_after_an_hour(owner, verify_file, advance_time):
    file = upload_file(owner)
    verify_file(owner, file)

    advance_time(timedelta(hours=1))

    assert purge_item(owner, file)["purgedCount"] == 1


def test_other_device_cannot_release_the_hold(owner, sign_in, verify_file):
    file = upload_file(owner)
    verify_file(owner, file)

    sign_in(owner.email).delete("/hashes/holds")

    assert purge_item(owner, file)["purgedCount"] == 0


def test_file_is_restored_by_hash_from_a_trashed_folder(owner):
    folder = create_folder(owner)
    file = upload_file(owner, parent=folder)
    trash_item(owner, folder)

    assert post_hash(owner, "/hashes/restore", file) == "stored"


def test_duplicate_of_a_stored_file_stays_in_the_trash(owner):
    file = upload_file(owner, "kept.txt", b"content")
    trash_item(owner, upload_file(owner, "duplicate.txt", b"content"))

    post_hash(owner, "/hashes/restore", file)

    assert list_names(owner) == ["kept.txt"]
