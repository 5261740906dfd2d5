"""Each function adds one row that a route lists or changes, and returns it."""

from uuid import uuid4

from tests.routes.scenario import get_private_area
from tests.support import factories
from tests.support.private_area import upload_locked_file


def add_file(scenario, content=None):
    return factories.upload_file(scenario.owner, f"a {uuid4()}", content, parent=scenario.folder)


def add_duplicates(scenario):
    content = uuid4().bytes
    add_file(scenario, content)
    return add_file(scenario, content)


def add_trashed_file(scenario):
    file = add_file(scenario)
    factories.trash_item(scenario.owner, file)
    return file


def add_file_in_trashed_folder(scenario):
    folder = factories.create_folder(scenario.owner)
    file = factories.upload_file(scenario.owner, str(uuid4()), parent=folder)
    factories.trash_item(scenario.owner, folder)
    return file


def add_trashed_file_with_used_name(scenario):
    folder = factories.create_folder(scenario.owner, str(uuid4()))
    file = factories.upload_file(scenario.owner, f"{uuid4()}.txt", parent=folder)
    factories.trash_item(scenario.owner, file)
    factories.upload_file(scenario.owner, file["name"], parent=folder)
    return file


def add_folder_in_trashed_folder(scenario):
    parent = factories.create_folder(scenario.owner)
    folder = factories.create_folder(scenario.owner, str(uuid4()), parent=parent)
    factories.upload_file(scenario.owner, parent=folder)
    factories.trash_item(scenario.owner, parent)
    return folder


def add_folder_with_trashed_child(scenario, parent=None):
    owner = scenario.owner
    folder = factories.create_folder(owner, str(uuid4()), parent=parent)
    factories.trash_item(owner, factories.create_folder(owner, parent=folder))
    return folder


def add_trashed_folder_with_trashed_child(scenario):
    folder = add_folder_with_trashed_child(scenario)
    factories.trash_item(scenario.owner, folder)
    return folder


def add_photo(scenario):
    asset_key = uuid4().hex
    return {**factories.back_up_photo(scenario.owner, asset_key), "assetKey": asset_key}


def add_trashed_photo(scenario):
    photo = add_photo(scenario)
    factories.rename_item(scenario.owner, photo, f"{uuid4()}.jpg")
    scenario.owner.post("/photos/trash", json={"assetKeys": [photo["assetKey"]]}).raise_for_status()
    return photo


def add_share(scenario):
    file = factories.upload_file(scenario.owner)
    return factories.share_item(scenario.owner, file, scenario.viewer)


def add_received_share(scenario):
    file = factories.upload_file(scenario.viewer, f"a {uuid4()}")
    return factories.share_item(scenario.viewer, file, scenario.owner)


def add_member(scenario):
    body = {"itemId": scenario.folder_id, "email": f"{uuid4()}@example.com", "role": "viewer"}
    return scenario.owner.post("/shares", json=body).raise_for_status().json()


def add_edit_request(scenario):
    body = {"shareId": add_share(scenario)["id"]}
    return scenario.viewer.post("/edit-requests", json=body).raise_for_status().json()


def add_conversion(scenario):
    body = scenario.build_conversion_body()
    return scenario.owner.post("/convert", json=body).raise_for_status().json()


def add_locked_file(scenario):
    return upload_locked_file(get_private_area(scenario.owner))


def add_photo_with_locked_copy(scenario):
    photo = add_photo(scenario)
    upload_locked_file(get_private_area(scenario.owner), sourceId=photo["id"])
    return photo


def add_trashed_locked_file(scenario):
    file = add_locked_file(scenario)
    get_private_area(scenario.owner).delete(f"/private/items/{file['id']}").raise_for_status()
    return file
