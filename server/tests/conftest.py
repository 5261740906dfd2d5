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
from app.sessions.service import start_device_session
from app.settings import Settings
from app.tasks import JOB_HANDLERS
from app.users.service import get_or_create_user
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
        response = read_json(client.post("/auth/session", json=body))
        user = response["user"]
        return UserClient(client, token=response["token"], user_id=user["id"], email=user["email"])

    return sign_in_as


@pytest.fixture
def create_user(client, context):
    """Like `sign_in`, without the two requests that exchange a code."""

    def create_signed_in_user(email):
        with context.open_transaction() as session:
            user = get_or_create_user(session, email)
            token = start_device_session(
                session,
                user_id=user.id,
                device_name=None,
                platform=None,
                secret_key=context.settings.secret_key,
            )
        return UserClient(client, token=token, user_id=str(user.id), email=email)

    return create_signed_in_user


@pytest.fixture
def owner(create_user):
    return create_user("owner@example.com")


@pytest.fixture
def stranger(create_user):
    return create_user("stranger@example.com")


@pytest.fixture
def shared_folder(owner):
    """The folder on which the `editor` and `viewer` fixtures have their roles."""
    return create_folder(owner, "Shared")


@pytest.fixture
def editor(create_user, owner, shared_folder):
    user = create_user("editor@example.com")
    share_item(owner, shared_folder, user, "editor")
    return user


@pytest.fixture
def viewer(create_user, owner, shared_folder):
    user = create_user("viewer@example.com")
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
