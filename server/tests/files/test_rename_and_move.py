from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_folder, move_item, rename_item, upload_file
from tests.support.responses import list_ancestor_names, list_names, read_error, read_json


def send_move(user, item, parent, **fields):
    return user.patch(f"/files/{item['id']}", json={"parentId": parent["id"], **fields})


def test_rename_leaves_the_item_in_its_folder(owner):
    folder = create_folder(owner)

    rename_item(owner, upload_file(owner, parent=folder), "renamed.txt")

    assert list_names(owner, parent=folder["id"]) == ["renamed.txt"]


def test_rename_may_change_only_the_case(owner):
    assert rename_item(owner, create_folder(owner, "taxes"), "Taxes")["name"] == "Taxes"


def test_rename_keeps_a_known_type(owner):
    assert rename_item(owner, upload_file(owner, "a.jpg"), "a.txt")["mimeType"] == "image/jpeg"


def test_adding_an_extension_resolves_an_unknown_type(owner):
    assert rename_item(owner, upload_file(owner, "scan"), "scan.pdf")["category"] == "pdf"


def test_null_parent_moves_to_the_root(owner):
    file = upload_file(owner, "a.txt", parent=create_folder(owner, "Folder"))

    move_item(owner, file, None)

    assert list_names(owner) == ["Folder", "a.txt"]


def test_move_updates_the_ancestors_of_descendants(owner):
    folder = create_folder(owner, "Moved", parent=create_folder(owner, "Source"))
    file = upload_file(owner, parent=create_folder(owner, "Inner", parent=folder))

    move_item(owner, folder, create_folder(owner, "Target"))

    assert list_ancestor_names(owner, file) == ["Target", "Moved", "Inner"]


def test_move_onto_a_used_name_is_refused(owner):
    folder = create_folder(owner)
    upload_file(owner, "a.txt", parent=folder)

    response = send_move(owner, upload_file(owner, "A.txt"), folder)

    assert read_error(response) == (409, "name_conflict")


def test_move_with_rename_checks_only_the_new_name(owner):
    folder = create_folder(owner)
    upload_file(owner, "a.txt", parent=folder)

    send_move(owner, upload_file(owner, "a.txt"), folder, name="b.txt")

    assert list_names(owner, parent=folder["id"]) == ["a.txt", "b.txt"]


def test_folder_cannot_move_into_itself(owner):
    folder = create_folder(owner)

    assert read_error(send_move(owner, folder, folder)) == (409, "move_into_descendant")


def test_folder_cannot_move_into_its_descendant(owner):
    folder = create_folder(owner)
    descendant = create_folder(owner, parent=create_folder(owner, parent=folder))

    assert read_error(send_move(owner, folder, descendant)) == (409, "move_into_descendant")


def test_racing_moves_create_no_cycle(owner):
    for index in range(10):
        first, second = create_folder(owner, f"A{index}"), create_folder(owner, f"B{index}")

        responses = run_concurrently(
            partial(send_move, owner, first, second), partial(send_move, owner, second, first)
        )

        assert sorted(response.status_code for response in responses) == [200, 409]


def test_move_counts_the_depth_of_descendants(owner):
    target = read_json(owner.post("/files/paths", json={"names": ["level"] * 63}))
    folder = create_folder(owner)
    upload_file(owner, parent=folder)

    assert read_error(send_move(owner, folder, target)) == (422, "nesting_too_deep")


def test_empty_folder_can_move_to_the_deepest_level(owner):
    target = read_json(owner.post("/files/paths", json={"names": ["level"] * 63}))

    assert move_item(owner, create_folder(owner), target)["parentId"] == target["id"]
