"""A migrated database of its own for each test run."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from sqlalchemy import make_url, select, text

from app.database import create_database_engine
from app.models.base import Base

SERVER_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "postgresql:///postgres"


@contextmanager
def create_test_database(revision="head"):
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    name = f"tuckaway_test_{uuid4().hex}"
    admin_url, database_url = (
        server_url.set(database=database).render_as_string(hide_password=False)
        for database in ("postgres", name)
    )
    _execute_statement(admin_url, f"CREATE DATABASE {name}")
    try:
        _execute_statement(admin_url, f"ALTER DATABASE {name} SET synchronous_commit = off")
        run_alembic(database_url, "upgrade", revision)
        yield database_url
    finally:
        _execute_statement(admin_url, f"DROP DATABASE {name} WITH (FORCE)")


def run_alembic(database_url, *arguments):
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        check=True,
    )


def delete_all_rows(context):
    """Use one round trip, since this follows every test. TRUNCATE is slower on small tables."""
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    with context.engine.begin() as connection:
        connection.execute(text("; ".join(statements)))


def dump_all_rows(context):
    """Return the whole database as text, for asserting that a value is stored nowhere."""
    with context.engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        return str({table.name: connection.execute(select(table)).all() for table in tables})


def _execute_statement(database_url, statement):
    engine = create_database_engine(database_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(statement))
    engine.dispose()
