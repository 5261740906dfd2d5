import pytest

from tests.support.factories import create_folder, rename_item, trash_item, upload_file
from tests.support.responses import list_names


def search_names(user, query, **params):
    return list_names(user, "/search", q=query, **params)


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Résumé.pdf", "RESUME"),
        ("resume.pdf", "résumé"),
        ("Straße.jpg", "strasse"),
        ("Łódź.jpg", "lodz"),
        ("Tax return 2025.pdf", " 2025  tax "),
        ("Mom's recipes.txt", "mom\N{RIGHT SINGLE QUOTATION MARK}s"),
        ("東京の写真.jpg", "写真"),
        ("東京の写真.jpg", "京の写"),
        ("Plan B.pdf", "b"),
        ("CV 2025.pdf", "cv 25"),
        ("Sunset \N{SUNRISE}.jpg", "\N{SUNRISE}"),
    ],
)
def test_query_matches_as_people_type_it(owner, name, query):
    upload_file(owner, name, parent=create_folder(owner))

    assert search_names(owner, query) == [name]


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_wildcard_characters_are_literal(owner, character):
    upload_file(owner, f"a{character}b")
    upload_file(owner, "axb")

    assert search_names(owner, f"a{character}b") == [f"a{character}b"]


def test_categories_filter_the_results(owner):
    for name in ["trip.jpg", "trip.mov", "trip.pdf"]:
        upload_file(owner, name)

    assert search_names(owner, "trip", category=["image", "video"]) == ["trip.mov", "trip.jpg"]


def test_renamed_item_matches_its_new_name(owner):
    rename_item(owner, upload_file(owner, "old.txt"), "new.txt")

    assert search_names(owner, "new") == ["new.txt"]


def test_items_in_a_trashed_folder_are_not_found(owner):
    folder = create_folder(owner)
    upload_file(owner, "report.txt", parent=folder)

    trash_item(owner, folder)

    assert search_names(owner, "report") == []


def test_other_accounts_items_are_not_found(owner, stranger):
    upload_file(owner, "report.txt")

    assert search_names(stranger, "report") == []


def test_pages_merge_own_and_shared_items_newest_first(owner, viewer, shared_folder):
    upload_file(viewer, "report 1")
    upload_file(owner, "report 2", parent=shared_folder)
    upload_file(owner, "report unshared")
    upload_file(viewer, "report 3")

    assert search_names(viewer, "report", limit=1) == ["report 3", "report 2", "report 1"]


def test_short_word_must_occur_in_order(owner):
    upload_file(owner, "cv.pdf")

    assert search_names(owner, "vc") == []
