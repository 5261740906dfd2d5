"""Invariants that hold after any sequence of operations, whether each succeeds or is refused."""

import random

import pytest
from sqlalchemy import select

from app.models.file_item import FileItem
from tests.support.factories import create_folder, send_direct_upload, trash_item
from tests.support.object_stores import list_stored_files
from tests.support.responses import get_used_bytes, list_all_pages

OPERATION_COUNT = 120
NAMES = ["a", "A", "b", "c.txt", "d.txt"]


def send_random_operation(user, generator, items):
    item = generator.choice(items)
    parent = generator.choice([None, *(item for item in items if item["kind"] == "folder")])
    parent_id = parent and parent["id"]
    name = generator.choice(NAMES)
    content = generator.randbytes(generator.randrange(20))
    replaces = {"fileId": item["id"], "baseVersion": 1}
    url = f"/files/{item['id']}"
    batch = {"ids": [item["id"] for item in generator.choices(items, k=4)]}
    operations = [
        lambda: user.post("/files", json={"kind": "folder", "name": name, "parentId": parent_id}),
        lambda: send_direct_upload(user, name, content, parent=parent),
        lambda: send_direct_upload(user, name, content, replaces=replaces),
        lambda: user.patch(url, json={"name": name}),
        lambda: user.patch(url, json={"parentId": parent_id}),
        lambda: user.delete(url),
        lambda: user.post(f"{url}/restore"),
        lambda: user.post("/trash", json=batch),
        lambda: user.post("/trash/restore", json=batch),
        lambda: user.post("/trash/purge", json={"ids": [item["id"]]}),
    ]
    return generator.choice(operations)()


@pytest.fixture(params=[1, 2, 3], autouse=True)
def random_tree(request, owner):
    generator = random.Random(request.param)
    items = [create_folder(owner)]
    for _ in range(OPERATION_COUNT):
        response = send_random_operation(owner, generator, items)
        assert not response.is_server_error
        body = response.json() if response.status_code == 200 else {}
        item = body.get("file", body)
        if "id" in item and all(known["id"] != item["id"] for known in items):
            items.append(item)


def test_used_bytes_equals_the_stored_sizes(owner, run_jobs, storage_directory):
    run_jobs()

    stored_bytes = sum(path.stat().st_size for path in list_stored_files(storage_directory))
    assert get_used_bytes(owner) == stored_bytes > 0


def test_every_item_agrees_with_its_parent(context):
    with context.open_transaction() as session:
        items_by_id = {item.id: item for item in session.scalars(select(FileItem))}

    for item in items_by_id.values():
        parent = items_by_id.get(item.parent_id)
        assert item.path_ids == [*(parent.path_ids if parent else []), item.id]
        assert item.trash_root_id in (item.id, parent and parent.trash_root_id)


def test_purging_everything_leaves_no_usage_and_no_object(owner, run_jobs, storage_directory):
    for item in list_all_pages(owner, "/files"):
        trash_item(owner, item)

    owner.delete("/trash")
    run_jobs()

    assert get_used_bytes(owner) == 0
    assert list_stored_files(storage_directory) == []
