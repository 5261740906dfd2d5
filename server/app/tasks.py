"""Everything that the worker runs."""

from collections.abc import Callable
from datetime import timedelta

from app.account.tasks import purge_account
from app.auth.tasks import delete_expired_credentials
from app.changes.tasks import delete_expired_tombstones
from app.context import Context
from app.conversions.tasks import (
    convert_file,
    create_preview,
    delete_old_conversions,
    sweep_working_directories,
)
from app.hashes.tasks import repair_file, scrub_objects, verify_object
from app.jobs.runner import JobHandler
from app.jobs.tasks import sweep_jobs
from app.mail.tasks import send_queued_mail
from app.models.job import JobKind
from app.objects.tasks import delete_queued_objects, expire_pending_objects, expire_purge_holds
from app.plans.tasks import expire_subscriptions
from app.private_area.tasks import apply_due_resets, purge_expired_locked_trash
from app.thumbnails.tasks import create_thumbnails
from app.trash.tasks import purge_expired_trash
from app.uploads.tasks import cancel_expired_uploads
from app.versions.tasks import delete_expired_versions

JOB_HANDLERS: dict[JobKind, JobHandler] = {
    JobKind.SEND_MAIL: send_queued_mail,
    JobKind.PURGE_ACCOUNT: purge_account,
    JobKind.DELETE_OBJECTS: delete_queued_objects,
    JobKind.VERIFY_OBJECT: verify_object,
    # A queue of its own keeps a scrub's backlog from delaying a cleanup that is waiting.
    JobKind.SCRUB_OBJECT: verify_object,
    JobKind.REPAIR_FILE: repair_file,
    JobKind.CREATE_THUMBNAILS: create_thumbnails,
    JobKind.CREATE_PREVIEW: create_preview,
    JobKind.CONVERT_FILE: convert_file,
}

# Every worker schedules these, so two runs of one task may overlap.
PERIODIC_TASKS: dict[Callable[[Context], None], timedelta] = {
    sweep_jobs: timedelta(seconds=10),
    expire_subscriptions: timedelta(minutes=1),
    apply_due_resets: timedelta(minutes=1),
    sweep_working_directories: timedelta(minutes=1),
    cancel_expired_uploads: timedelta(hours=1),
    expire_pending_objects: timedelta(hours=1),
    expire_purge_holds: timedelta(hours=1),
    scrub_objects: timedelta(hours=1),
    purge_expired_locked_trash: timedelta(hours=1),
    delete_old_conversions: timedelta(hours=1),
    delete_expired_credentials: timedelta(hours=1),
    purge_expired_trash: timedelta(hours=1),
    delete_expired_versions: timedelta(hours=1),
    delete_expired_tombstones: timedelta(hours=1),
}
