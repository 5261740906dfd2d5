"""For every route, a valid request and the status that each kind of caller gets for it."""

from typing import NamedTuple
from uuid import uuid4

from tests.routes.requests import Request
from tests.support.private_area import build_credentials, generate_base64


class Statuses(NamedTuple):
    """200 stands for any success."""

    owner: int
    editor: int
    viewer: int
    removed_member: int
    stranger: int
    signed_out: int


ANYONE = Statuses(200, 200, 200, 200, 200, 200)
# These act on the caller's own account, and ignore ids and hashes of any other.
OWN_ACCOUNT = Statuses(200, 200, 200, 200, 200, 401)
VIEWER = Statuses(200, 200, 200, 404, 404, 401)
EDITOR = Statuses(200, 200, 403, 404, 404, 401)
OWNER = Statuses(200, 403, 403, 404, 404, 401)
# Members cannot see that the resource exists.
OWNER_HIDDEN = Statuses(200, 404, 404, 404, 404, 401)
# Another user's upload looks like one that has expired.
UPLOADER = Statuses(200, 410, 410, 410, 410, 401)


def refuse_everyone(status_code, *, signed_out=401):
    """For a route that needs a second credential, which no role replaces."""
    return Statuses(*[status_code] * 5, signed_out)


HASHES = {"hashes": ["0" * 64]}
ASSETS = {"assets": [{"assetKey": "a", "resources": [{"role": "original", "sha256": "0" * 64}]}]}
CIPHERTEXT = {"wrappedKey": generate_base64(), "encryptedMetadata": generate_base64()}

# `s` is a Scenario.
ROUTES = {
    "GET /health": (ANYONE, lambda s: Request()),
    "POST /auth/codes": (ANYONE, lambda s: Request(body={"email": f"{uuid4()}@example.com"})),
    "POST /auth/session": (
        refuse_everyone(422, signed_out=422),
        lambda s: Request(body={"email": s.owner.email, "code": "000000"}),
    ),
    "DELETE /auth/session": (OWN_ACCOUNT, lambda s: Request()),
    "GET /auth/sessions": (OWN_ACCOUNT, lambda s: Request()),
    "DELETE /auth/sessions/{id}": (OWNER_HIDDEN, lambda s: Request(s.device_session_id)),
    "GET /account": (OWN_ACCOUNT, lambda s: Request()),
    "GET /account/summary": (OWN_ACCOUNT, lambda s: Request()),
    "DELETE /account": (OWN_ACCOUNT, lambda s: Request()),
    # Files
    "GET /files": (VIEWER, lambda s: Request(query={"parent": s.folder_id})),
    "POST /files": (
        EDITOR,
        lambda s: Request(body={"kind": "folder", "name": str(uuid4()), "parentId": s.folder_id}),
    ),
    "POST /files/paths": (
        EDITOR,
        lambda s: Request(body={"parentId": s.folder_id, "names": ["a"]}),
    ),
    "GET /files/recent": (OWN_ACCOUNT, lambda s: Request()),
    "GET /files/{id}": (VIEWER, lambda s: Request(s.create_file())),
    "PATCH /files/{id}": (EDITOR, lambda s: Request(s.create_file(), {"name": str(uuid4())})),
    "GET /files/{id}/summary": (VIEWER, lambda s: Request(s.folder_id)),
    "GET /files/{id}/content": (VIEWER, lambda s: Request(s.create_file())),
    "GET /files/{id}/thumbnail": (VIEWER, lambda s: Request(s.image_id)),
    "GET /search": (OWN_ACCOUNT, lambda s: Request(query={"q": "a"})),
    "GET /changes": (OWN_ACCOUNT, lambda s: Request()),
    "GET /changes/cursor": (OWN_ACCOUNT, lambda s: Request()),
    "GET /usage": (OWN_ACCOUNT, lambda s: Request()),
    "GET /usage/largest": (OWN_ACCOUNT, lambda s: Request()),
    "GET /usage/duplicates": (OWN_ACCOUNT, lambda s: Request()),
    # Trash and versions
    "DELETE /files/{id}": (EDITOR, lambda s: Request(s.create_file())),
    "POST /files/{id}/restore": (OWNER_HIDDEN, lambda s: Request(s.trashed_file_id)),
    "GET /trash": (OWN_ACCOUNT, lambda s: Request()),
    "POST /trash": (EDITOR, lambda s: Request(body={"ids": [s.create_file()]})),
    "DELETE /trash": (OWN_ACCOUNT, lambda s: Request()),
    "POST /trash/restore": (OWNER_HIDDEN, lambda s: Request(body={"ids": [s.trashed_file_id]})),
    "POST /trash/purge": (OWN_ACCOUNT, lambda s: Request(body={"ids": [s.trashed_file_id]})),
    "GET /files/{id}/versions": (OWNER, lambda s: Request(s.create_file())),
    "GET /versions/{id}/content": (OWNER_HIDDEN, lambda s: Request(s.version_id)),
    "POST /versions/{id}/restore": (OWNER_HIDDEN, lambda s: Request(s.version_id)),
    "DELETE /versions/{id}": (OWNER_HIDDEN, lambda s: Request(s.version_id)),
    # Photos
    "POST /assets": (OWN_ACCOUNT, lambda s: Request(body=ASSETS)),
    "GET /photos": (OWN_ACCOUNT, lambda s: Request()),
    "POST /photos/lookup": (OWN_ACCOUNT, lambda s: Request(body=HASHES)),
    "POST /photos/trash": (OWN_ACCOUNT, lambda s: Request(body={"assetKeys": ["a"]})),
    "POST /photos/restore": (OWN_ACCOUNT, lambda s: Request(body={"assetKeys": ["a"]})),
    # Sharing
    "POST /shares": (OWNER, lambda s: Request(body=s.build_share_body())),
    "GET /shares/{id}": (VIEWER, lambda s: Request(s.folder_id)),
    "PATCH /shares/{id}": (
        OWNER_HIDDEN._replace(viewer=403),
        lambda s: Request(s.viewer_share_id, {"role": "editor"}),
    ),
    "DELETE /shares/{id}": (OWNER_HIDDEN, lambda s: Request(s.create_share())),
    "GET /shared/with-me": (OWN_ACCOUNT, lambda s: Request()),
    "GET /shared/by-me": (OWN_ACCOUNT, lambda s: Request()),
    "GET /edit-requests": (OWN_ACCOUNT, lambda s: Request()),
    "POST /edit-requests": (
        OWNER_HIDDEN._replace(owner=409, viewer=200),
        lambda s: Request(body={"shareId": s.viewer_share_id}),
    ),
    "POST /edit-requests/{id}/approve": (
        OWNER_HIDDEN._replace(viewer=403),
        lambda s: Request(s.edit_request_id),
    ),
    "POST /edit-requests/{id}/decline": (
        OWNER_HIDDEN._replace(viewer=403),
        lambda s: Request(s.edit_request_id),
    ),
    "GET /files/{id}/presence": (VIEWER, lambda s: Request(s.folder_id)),
    "PUT /files/{id}/presence": (VIEWER, lambda s: Request(s.folder_id)),
    "DELETE /files/{id}/presence": (OWN_ACCOUNT, lambda s: Request(s.folder_id)),
    "GET /activity": (VIEWER, lambda s: Request(query={"item": s.folder_id})),
    # Uploads and hashes
    "POST /uploads": (EDITOR, lambda s: Request(body=s.build_upload_body())),
    "POST /uploads/direct": (EDITOR, lambda s: Request(body=s.build_upload_body())),
    "POST /uploads/direct/batch": (
        EDITOR,
        lambda s: Request(body={"uploads": [s.build_upload_body()]}),
    ),
    "GET /uploads/{id}": (UPLOADER, lambda s: Request(s.upload_id)),
    "PUT /uploads/{id}/parts/{n}": (UPLOADER, lambda s: Request(s.upload_id, b"content")),
    "POST /uploads/{id}/complete": (UPLOADER, lambda s: Request(s.upload_id)),
    "DELETE /uploads/{id}": (OWN_ACCOUNT, lambda s: Request(s.upload_id)),
    "POST /hashes/lookup": (OWN_ACCOUNT, lambda s: Request(body=HASHES)),
    "POST /hashes/verify": (OWN_ACCOUNT, lambda s: Request(body=HASHES)),
    "POST /hashes/restore": (OWN_ACCOUNT, lambda s: Request(body=HASHES)),
    "DELETE /hashes/holds": (OWN_ACCOUNT, lambda s: Request()),
    # Conversions
    "POST /convert": (EDITOR, lambda s: Request(body=s.build_conversion_body())),
    "GET /convert": (OWN_ACCOUNT, lambda s: Request()),
    "GET /convert/targets": (OWN_ACCOUNT, lambda s: Request()),
    "GET /convert/{id}": (OWNER_HIDDEN, lambda s: Request(s.conversion_id)),
    "POST /files/{id}/preview": (VIEWER, lambda s: Request(s.image_id)),
    "GET /files/{id}/preview": (VIEWER, lambda s: Request(s.image_id)),
    # Private area. Each caller has unlocked their own.
    "GET /private/lock": (OWN_ACCOUNT, lambda s: Request()),
    "POST /private/lock": (OWN_ACCOUNT, lambda s: Request(body=build_credentials())),
    "PUT /private/lock": (
        OWNER_HIDDEN,
        lambda s: Request(body={**build_credentials(), "currentProof": s.proof}),
    ),
    "POST /private/unlock": (OWNER_HIDDEN, lambda s: Request(body={"proof": s.proof})),
    "POST /private/reset": (refuse_everyone(404), lambda s: Request()),
    "GET /private/items": (OWN_ACCOUNT, lambda s: Request()),
    "POST /private/items": (OWN_ACCOUNT, lambda s: Request(body=CIPHERTEXT)),
    "GET /private/items/{id}": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id)),
    "PATCH /private/items/{id}": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id, CIPHERTEXT)),
    "DELETE /private/items/{id}": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id)),
    "GET /private/items/{id}/content": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id)),
    "GET /private/items/{id}/thumbnail": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id)),
    "POST /private/items/{id}/restore": (OWNER_HIDDEN, lambda s: Request(s.locked_file_id)),
    "POST /private/items/{id}/purge": (OWN_ACCOUNT, lambda s: Request(s.locked_file_id)),
    "GET /private/trash": (OWN_ACCOUNT, lambda s: Request()),
    "DELETE /private/trash": (OWN_ACCOUNT, lambda s: Request()),
    "DELETE /private/trash/{id}": (OWN_ACCOUNT, lambda s: Request(s.locked_file_id)),
    "GET /private/plaintext": (OWN_ACCOUNT, lambda s: Request()),
    "POST /private/plaintext/lookup": (OWN_ACCOUNT, lambda s: Request(body=HASHES)),
    "POST /private/plaintext/purge": (OWN_ACCOUNT, lambda s: Request(body={"files": []})),
    # Plans
    "GET /plan": (OWN_ACCOUNT, lambda s: Request()),
    "POST /plan/receipts": (refuse_everyone(422), lambda s: Request(body={"receipt": "unsigned"})),
    "POST /plan/app-store-notifications": (
        refuse_everyone(422, signed_out=422),
        lambda s: Request(body={"signedPayload": "unsigned"}),
    ),
}
