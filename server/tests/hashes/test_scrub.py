from datetime import timedelta

import pytest

from app.hashes.tasks import scrub_objects
from tests.support.factories import upload_file
from tests.support.object_stores import corrupt_object, get_object_key
from tests.support.private_area import set_up_private_area, upload_locked_file
from tests.support.responses import get_hash_state, read_json


@pytest.fixture
def run_scrub(context, advance_time, run_jobs):
    def run_next_scrub():
        advance_time(timedelta(days=30))
        scrub_objects(context)
        run_jobs()

    return run_next_scrub


def test_scrub_marks_only_the_damaged_file(owner, context, run_scrub):
    intact_file, damaged_file = upload_file(owner), upload_file(owner)
    corrupt_object(context, damaged_file)

    run_scrub()

    assert get_hash_state(owner, intact_file["sha256"]) == "stored"
    assert get_hash_state(owner, damaged_file["sha256"]) == "corrupt"


def test_owner_is_mailed_once_about_a_damaged_file(owner, context, mailer, run_scrub):
    corrupt_object(context, upload_file(owner, "notes.txt"))

    run_scrub()
    run_scrub()

    (mail,) = mailer.list_mails_to(owner.email)
    assert "notes.txt" in mail.body


def test_many_damaged_files_cause_five_mails(owner, context, mailer, run_scrub):
    for _ in range(7):
        corrupt_object(context, upload_file(owner))

    run_scrub()

    assert len(mailer.list_mails_to(owner.email)) == 5


def test_object_restored_by_an_operator_is_stored_again(owner, context, run_scrub):
    file = upload_file(owner, content=b"content")
    corrupt_object(context, file)
    run_scrub()
    context.adapters.object_store.write_object(get_object_key(context, file), [b"content"])

    run_scrub()

    assert get_hash_state(owner, file["sha256"]) == "stored"


def test_scrub_covers_locked_files(owner, context, run_scrub):
    area = set_up_private_area(owner)
    item = upload_locked_file(area)
    corrupt_object(context, item)

    run_scrub()

    area.unlock()
    assert read_json(area.get(f"/private/items/{item['id']}"))["isCorrupt"]
