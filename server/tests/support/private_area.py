"""Builds a private area. Random base64 stands in for everything that the phone encrypts."""

import base64
import os
from functools import partialmethod
from uuid import uuid4

from tests.support.factories import send_direct_upload
from tests.support.responses import list_all_pages, read_json

KDF_PARAMS = {"algorithm": "argon2id", "memoryKib": 65_536, "passes": 3, "parallelism": 1}


class PrivateAreaClient:
    """Sends requests as a device that has unlocked the private area."""

    def __init__(self, user, credentials):
        self.user = user
        self.credentials = credentials
        self.access_token = read_json(user.post("/private/lock", json=credentials))["accessToken"]

    def unlock(self):
        response = self.user.post("/private/unlock", json={"proof": self.credentials["proof"]})
        self.access_token = read_json(response)["accessToken"]

    def request(self, method, url, **options):
        headers = {"X-Private-Token": self.access_token}
        return self.user.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def generate_base64():
    return base64.b64encode(os.urandom(32)).decode()


def build_credentials():
    return {
        "id": str(uuid4()),
        "salt": generate_base64(),
        "kdfParams": KDF_PARAMS,
        "proof": generate_base64(),
        "wrappedMasterKey": generate_base64(),
    }


def set_up_private_area(user):
    return PrivateAreaClient(user, build_credentials())


def build_locked_upload_fields(area, **locked_fields):
    upload_id = str(uuid4())
    locked = {
        "lockId": area.credentials["id"],
        "wrappedKey": generate_base64(),
        "encryptedMetadata": generate_base64(),
        **locked_fields,
    }
    return {"id": upload_id, "name": upload_id, "locked": locked}


def send_locked_upload(area, content=None, **fields):
    fields = {**build_locked_upload_fields(area), **fields}
    return send_direct_upload(area.user, content=content, **fields)


def upload_locked_file(area, content=None, **fields):
    return read_json(send_locked_upload(area, content, **fields))["lockedItem"]


def create_locked_folder(area, *, parent=None):
    body = {
        "parentId": parent and parent["id"],
        "wrappedKey": generate_base64(),
        "encryptedMetadata": generate_base64(),
    }
    return read_json(area.post("/private/items", json=body))


def list_locked_ids(area, url="/private/items", **params):
    return [item["id"] for item in list_all_pages(area, url, **params)]


def purge_plaintext(area, files, *, folders=()):
    """Return the ids that were not purged."""
    body = {"files": files, "folderIds": [folder["id"] for folder in folders]}
    return read_json(area.post("/private/plaintext/purge", json=body))["remainingIds"]


def lock_file(area, file):
    item = upload_locked_file(area, sourceId=file["id"])
    assert purge_plaintext(area, [file]) == []
    return item
