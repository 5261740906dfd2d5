from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.clock import get_current_time
from app.jobs.runner import run_job
from app.jobs.service import enqueue_job
from app.jobs.tasks import sweep_jobs
from app.models.job import Job, JobKind
from tests.support.factories import share_item

KIND = JobKind.SEND_MAIL


@pytest.fixture
def job_id(context):
    with context.open_transaction() as session:
        enqueue_job(session, KIND, uuid4())
        return session.scalars(select(Job.id)).one()


def list_published_job_ids(context):
    context.flush_outboxes()
    return context.adapters.job_queue.published_job_ids


def test_job_is_published_after_commit(context, job_id):
    assert list_published_job_ids(context) == [job_id]


def test_job_of_a_failed_transaction_is_not_published(context):
    with suppress(RuntimeError), context.open_transaction() as session:
        enqueue_job(session, KIND, uuid4())
        raise RuntimeError

    assert list_published_job_ids(context) == []


def test_finished_job_does_not_run_again(context, job_id):
    handler = Mock()

    run_job(context, {KIND: handler}, job_id)
    run_job(context, {KIND: handler}, job_id)

    assert handler.call_count == 1


def test_running_job_is_not_started_by_a_second_worker(context, job_id, advance_time):
    second_handler = Mock()

    def deliver_again_while_running(*_):
        advance_time(timedelta(hours=2))
        run_job(context, {KIND: second_handler}, job_id)

    run_job(context, {KIND: deliver_again_while_running}, job_id)

    assert second_handler.call_count == 0


def test_failed_job_is_retried_only_after_its_backoff(context, job_id, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    handler = Mock(side_effect=RuntimeError)
    run_job(context, {KIND: handler}, job_id)

    run_job(context, {KIND: handler}, job_id)
    assert handler.call_count == 1

    time_machine.shift(timedelta(seconds=5))
    run_job(context, {KIND: handler}, job_id)
    assert handler.call_count == 2


def test_sweep_republishes_a_job_whose_message_was_lost(context, job_id, advance_time):
    advance_time(timedelta(seconds=10))

    sweep_jobs(context)

    assert list_published_job_ids(context) == [job_id, job_id]


def test_sweep_adds_no_duplicate_to_a_backlog(context, job_id, advance_time):
    context.adapters.job_queue.message_count = 1
    advance_time(timedelta(seconds=10))

    sweep_jobs(context)

    assert list_published_job_ids(context) == [job_id]


def test_unreachable_queue_fails_no_request_and_loses_no_job(
    context, owner, stranger, shared_folder, mailer, run_jobs
):
    failing_queue = Mock(publish_job=Mock(side_effect=ConnectionError))
    context.adapters = replace(context.adapters, job_queue=failing_queue)

    share_item(owner, shared_folder, stranger)
    run_jobs()

    assert len(mailer.list_mails_to(stranger.email)) == 1


def test_mail_is_retried_until_the_smtp_server_accepts_it(viewer, mailer, run_jobs, advance_time):
    mailer.is_available = False
    run_jobs()
    mailer.is_available = True

    advance_time(timedelta(minutes=1))
    run_jobs()

    assert len(mailer.list_mails_to(viewer.email)) == 1
