from functools import cache, cached_property
from uuid import uuid4

from tests.support import factories, private_area
from tests.support.media_files import encode_image
from tests.support.responses import list_items, read_json
from tests.support.uploads import start_upload

get_private_area = cache(private_area.set_up_private_area)


class Scenario:
    """The owner's resources, inside the shared folder where that applies.

    A property is created on first use. A `create_` method makes a new resource for each caller,
    since the route under test may consume it.
    """

    def __init__(self, *, owner, viewer, folder, run_jobs):
        self.owner = owner
        self.viewer = viewer
        self.folder = folder
        self._run_jobs = run_jobs

    @property
    def folder_id(self):
        return self.folder["id"]

    @cached_property
    def viewer_share_id(self):
        return list_items(self.viewer, f"/shares/{self.folder_id}")[0]["id"]

    @cached_property
    def edit_request_id(self):
        body = {"shareId": self.viewer_share_id}
        return read_json(self.viewer.post("/edit-requests", json=body))["id"]

    @cached_property
    def device_session_id(self):
        return list_items(self.owner, "/auth/sessions")[0]["id"]

    @cached_property
    def image_id(self):
        """An image with a thumbnail and a preview."""
        file = factories.upload_file(self.owner, "a.tiff", encode_image("TIFF"), parent=self.folder)
        self.owner.post(f"/files/{file['id']}/preview").raise_for_status()
        self._run_jobs()
        return file["id"]

    @cached_property
    def trashed_file_id(self):
        file_id = self.create_file()
        factories.trash_item(self.owner, {"id": file_id})
        return file_id

    @cached_property
    def version_id(self):
        file = factories.upload_file(self.owner, parent=self.folder)
        factories.replace_content(self.owner, file, b"edited")
        return list_items(self.owner, f"/files/{file['id']}/versions")[0]["id"]

    @cached_property
    def upload_id(self):
        return start_upload(self.owner, b"content", parent=self.folder).id

    @cached_property
    def conversion_id(self):
        return read_json(self.owner.post("/convert", json=self.build_conversion_body()))["id"]

    @cached_property
    def locked_file_id(self):
        return private_area.upload_locked_file(get_private_area(self.owner))["id"]

    @property
    def proof(self):
        return get_private_area(self.owner).credentials["proof"]

    def create_file(self):
        return factories.upload_file(self.owner, f"{uuid4()}.png", parent=self.folder)["id"]

    def create_share(self):
        """Share a file with someone who is none of the callers."""
        return read_json(self.owner.post("/shares", json=self.build_share_body()))["id"]

    def build_share_body(self):
        return {"itemId": self.create_file(), "email": "other@example.com", "role": "viewer"}

    def build_conversion_body(self):
        return {"sourceId": self.create_file(), "targetFormat": "jpg"}

    def build_upload_body(self):
        sha256 = factories.compute_sha256(b"content")
        return {"name": "a", "sizeBytes": 7, "sha256": sha256, "parentId": self.folder_id}
