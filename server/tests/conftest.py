"""Fixtures for tests of the API, on real PostgreSQL and Redis and a file-system object store."""

import os
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from app.adapters.factory import create_adapters
from app.adapters.object_store_factory import create_object_store
from app.application import create_app
from app.clock import get_current_time
from app.jobs.runner import run_job
from app.models.job import Job
from app.settings import Settings
from app.tasks import JOB_HANDLERS
from tests.support.database import create_test_database, delete_all_rows
from tests.support.factories import create_folder, share_item
from tests.support.fakes import FakeJobQueue, FakeMailer
from tests.support.responses import read_json
from tests.support.user_client import UserClient


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_test_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL", "redis://localhost"),
            smtp_url="smtp://unused.invalid",
            storage_url=tmp_path_factory.mktemp("objects").as_uri(),
            secret_key="test-only-secret-key-0123456789abcdef",
        )


@pytest.fixture(scope="session")
def shared_client(settings):
    """One application for the whole run. `context` resets its state for each test."""
    with TestClient(create_app(settings, create_adapters(settings))) as client:
        yield client


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def storage_directory(tmp_path):
    return tmp_path / "objects"


@pytest.fixture
def context(shared_client, mailer, storage_directory):
    """Assign `context.adapters = replace(context.adapters, ...)` to inject a fault for one test."""
    context = shared_client.app.state.context
    real_adapters = context.adapters
    context.adapters = replace(
        real_adapters,
        object_store=create_object_store(storage_directory.as_uri()),
        mailer=mailer,
        job_queue=FakeJobQueue(),
    )
    yield context
    context.flush_outboxes()
    context.adapters = real_adapters
    delete_all_rows(context)


@pytest.fixture
def client(shared_client, context):
    """A signed-out client."""
    return shared_client


@pytest.fixture
def sign_in(client, mailer):
    def sign_in_as(email, **device):
        client.post("/auth/codes", json={"email": email}).raise_for_status()
        body = {"email": email, "code": mailer.pop_code(email), **device}
        return UserClient(client, read_json(client.post("/auth/session", json=body)))

    return sign_in_as


@pytest.fixture
def owner(sign_in):
    return sign_in("owner@example.com")


@pytest.fixture
def stranger(sign_in):
    return sign_in("stranger@example.com")


@pytest.fixture
def shared_folder(owner):
    """The folder on which the `editor` and `viewer` fixtures have their roles."""
    return create_folder(owner, "Shared")


@pytest.fixture
def editor(sign_in, owner, shared_folder):
    user = sign_in("editor@example.com")
    share_item(owner, shared_folder, user, "editor")
    return user


@pytest.fixture
def viewer(sign_in, owner, shared_folder):
    user = sign_in("viewer@example.com")
    share_item(owner, shared_folder, user, "viewer")
    return user


@pytest.fixture
def run_jobs(context):
    """Run due jobs as a worker would, including those that they enqueue. Each gets one attempt."""

    def run_due_jobs():
        attempted_ids = []
        while True:
            is_due = (Job.run_at <= get_current_time(), Job.id.not_in(attempted_ids))
            with context.open_transaction() as session:
                job_id = session.scalar(select(Job.id).where(*is_due).order_by(Job.run_at))
            if job_id is None:
                return
            attempted_ids.append(job_id)
            run_job(context, JOB_HANDLERS, job_id)

    return run_due_jobs


@pytest.fixture
def advance_time(time_machine):
    """Move the clock forward by a timedelta. It keeps ticking."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)
