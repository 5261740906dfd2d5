from uuid import uuid4

import pytest
from sqlalchemy import select, text

from app.database import create_database_engine
from app.models.job import Job, JobKind
from app.models.thumbnail_batch import ThumbnailBatch
from tests.support.database import create_test_database, run_alembic

OBJECT_KEY = uuid4()
INSERT_JOB = text("""
    INSERT INTO jobs (id, kind, subject_id, attempt_count, run_at)
    VALUES (gen_random_uuid(), 'create_thumbnail', :object_key, 0, now())
    RETURNING id
""")


def execute_statement(database_url, statement, parameters=None):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        rows = connection.execute(statement, parameters).all()
    engine.dispose()
    return rows


@pytest.fixture
def upgraded_database_url():
    """A database that had a thumbnail job for `OBJECT_KEY` at revision 0003."""
    with create_test_database("0003") as database_url:
        execute_statement(database_url, INSERT_JOB, {"object_key": OBJECT_KEY})
        run_alembic(database_url, "upgrade", "head")
        yield database_url


def test_upgrade_gives_a_waiting_job_a_batch(upgraded_database_url):
    statement = select(Job.kind, ThumbnailBatch.object_keys).where(
        Job.subject_id == ThumbnailBatch.id
    )

    rows = execute_statement(upgraded_database_url, statement)

    assert rows == [(JobKind.CREATE_THUMBNAILS, [OBJECT_KEY])]


def test_downgrade_gives_each_object_a_job(upgraded_database_url):
    run_alembic(upgraded_database_url, "downgrade", "0003")

    rows = execute_statement(upgraded_database_url, text("SELECT kind, subject_id FROM jobs"))

    assert rows == [("create_thumbnail", OBJECT_KEY)]
