from datetime import timedelta

import pytest

from app.private_area.tasks import apply_due_resets
from tests.support.factories import upload_file
from tests.support.object_stores import list_stored_files
from tests.support.private_area import send_locked_upload, set_up_private_area, upload_locked_file
from tests.support.responses import get_used_bytes, read_error, read_json


@pytest.fixture
def apply_resets_after(context, advance_time, run_jobs):
    def apply_after(duration):
        advance_time(duration)
        apply_due_resets(context)
        run_jobs()

    return apply_after


def has_lock(user):
    return read_json(user.get("/private/lock"))["lock"] is not None


def test_reset_is_announced_by_one_mail(owner, area, mailer, run_jobs):
    owner.post("/private/reset")
    owner.post("/private/reset")
    run_jobs()

    (mail,) = mailer.list_mails_to(area.user.email)
    assert mail.subject == "Your locked files will be deleted in 7 days"


@pytest.mark.usefixtures("area")
def test_reset_waits_seven_days(owner, apply_resets_after):
    owner.post("/private/reset")

    apply_resets_after(timedelta(days=6, hours=23))

    assert has_lock(owner)


def test_reset_deletes_only_locked_files(owner, area, apply_resets_after, storage_directory):
    upload_file(owner, content=b"plain")
    upload_locked_file(area)
    owner.post("/private/reset")

    apply_resets_after(timedelta(days=7))

    assert [path.read_bytes() for path in list_stored_files(storage_directory)] == [b"plain"]
    assert get_used_bytes(owner) == 5


def test_unlock_cancels_the_reset(owner, area, apply_resets_after):
    owner.post("/private/reset")

    area.unlock()
    apply_resets_after(timedelta(days=7))

    assert has_lock(owner)


def test_file_encrypted_for_a_reset_lock_is_refused(owner, area, apply_resets_after):
    owner.post("/private/reset")
    apply_resets_after(timedelta(days=7))
    set_up_private_area(owner)

    assert read_error(send_locked_upload(area)) == (403, "private_area_locked")
