from uuid import uuid4

import pytest
from sqlalchemy import select, text

from app.database import create_database_engine
from app.models.file_item import FileItem
from tests.support.database import create_test_database, run_alembic

OUTER_ID, INNER_ID, FILE_ID, ROOT_FILE_ID = (uuid4() for _ in range(4))
PATHS_BY_ID = {
    OUTER_ID: [OUTER_ID],
    INNER_ID: [OUTER_ID, INNER_ID],
    FILE_ID: [OUTER_ID, INNER_ID, FILE_ID],
    ROOT_FILE_ID: [ROOT_FILE_ID],
}

INSERT_USER = text("""
    INSERT INTO users (
        id, email, plan, quota_bytes, used_bytes, reserved_bytes, change_sequence, created_at
    )
    VALUES (gen_random_uuid(), 'owner@example.com', 'free', 0, 0, 0, 0, now())
""")
INSERT_ITEM = text("""
    INSERT INTO file_items (
        id, owner_id, parent_id, path_ids, kind, sha256, object_key,
        category, name, name_key, sort_key, search_key, search_ngrams,
        size_bytes, version, is_corrupt, thumbnail_state, change_sequence, created_at, updated_at
    )
    SELECT
        :id, users.id, :parent_id, :path_ids, :kind, :sha256, :object_key,
        'other', 'a', gen_random_uuid(), 'a', 'a', '{a}',
        0, 1, false, 'unavailable', 0, now(), now()
    FROM users
""")


def build_item_row(item_id, path_ids):
    is_file = item_id in (FILE_ID, ROOT_FILE_ID)
    return {
        "id": item_id,
        "parent_id": path_ids[-2] if len(path_ids) > 1 else None,
        "path_ids": path_ids,
        "kind": "file" if is_file else "folder",
        "sha256": "0" * 64 if is_file else None,
        "object_key": uuid4() if is_file else None,
    }


@pytest.fixture
def database_url():
    with create_test_database("0002") as database_url:
        yield database_url


@pytest.fixture
def engine(database_url):
    """Connects to a database at revision 0002 that holds the items of `PATHS_BY_ID`."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(INSERT_USER)
        connection.execute(INSERT_ITEM, [build_item_row(*item) for item in PATHS_BY_ID.items()])
    yield engine
    engine.dispose()


def read_paths(engine, statement):
    with engine.connect() as connection:
        return dict(connection.execute(statement).all())


def test_upgrade_from_0002_keeps_every_path(database_url, engine):
    run_alembic(database_url, "upgrade", "head")

    assert read_paths(engine, select(FileItem.id, FileItem.path_ids)) == PATHS_BY_ID


def test_downgrade_to_0002_keeps_every_path(database_url, engine):
    run_alembic(database_url, "upgrade", "head")

    run_alembic(database_url, "downgrade", "0002")

    assert read_paths(engine, text("SELECT id, path_ids FROM file_items")) == PATHS_BY_ID
