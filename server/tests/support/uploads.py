"""Drives the resumable upload routes."""

from uuid import UUID, uuid4

from sqlalchemy import update

from app.adapters.object_store import PART_SIZE_BYTES, count_parts
from app.models.user import User
from tests.support.factories import compute_sha256
from tests.support.responses import read_json

THREE_PART_CONTENT = b"1" * PART_SIZE_BYTES + b"2" * PART_SIZE_BYTES + b"3" * 10


class ResumableUpload:
    """One method for each route. Methods that send one request return its raw response."""

    def __init__(self, user, content=b"content", *, parent=None, **fields):
        self.user = user
        self.content = content
        self.body = {
            "id": str(uuid4()),
            "name": "file.bin",
            "sizeBytes": len(content),
            "sha256": compute_sha256(content),
            "parentId": parent and parent["id"],
            **fields,
        }
        self.id = self.body["id"]

    def create(self):
        return self.user.post("/uploads", json=self.body)

    def send_part(self, part_number, content=None):
        if content is None:
            end = part_number * PART_SIZE_BYTES
            content = self.content[end - PART_SIZE_BYTES : end]
        return self.user.put(f"/uploads/{self.id}/parts/{part_number}", content=content)

    def complete(self):
        return self.user.post(f"/uploads/{self.id}/complete")

    def cancel(self):
        return self.user.delete(f"/uploads/{self.id}")

    def list_received_parts(self):
        return read_json(self.user.get(f"/uploads/{self.id}"))["receivedPartNumbers"]


def start_upload(user, content=b"content", *, part_numbers=None, **fields):
    """Create an upload and send `part_numbers`, by default all, without completing it."""
    upload = ResumableUpload(user, content, **fields)
    read_json(upload.create())
    if part_numbers is None:
        part_numbers = range(1, count_parts(len(content)) + 1)
    for part_number in part_numbers:
        upload.send_part(part_number).raise_for_status()
    return upload


def download_content(user, file):
    return user.get(f"/files/{file['id']}/content").raise_for_status().content


def get_plan(user):
    return read_json(user.get("/plan"))


def get_usage(user):
    """Return usedBytes and reservedBytes."""
    plan = get_plan(user)
    return plan["usedBytes"], plan["reservedBytes"]


def set_quota(context, user, quota_bytes):
    with context.open_transaction() as session:
        session.execute(update(User).filter_by(id=UUID(user.id)).values(quota_bytes=quota_bytes))
