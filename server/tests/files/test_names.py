import unicodedata
from urllib.parse import unquote

import pytest

from app.files.names import build_numbered_name
from tests.support.factories import create_folder, upload_file
from tests.support.responses import list_names, read_error


@pytest.mark.parametrize(
    "name", ["a:b.pdf", "👩‍👩‍👧 trip.jpg", "تقرير.pdf", 'say "hi"; 100%.txt', "é" * 125 + "a.txt"]
)
def test_name_survives_upload_and_download(owner, name):
    file = upload_file(owner, name)

    disposition = owner.get(f"/files/{file['id']}/content").headers["Content-Disposition"]

    assert list_names(owner) == [name]
    assert unquote(disposition) == f"attachment; filename*=UTF-8''{name}"


@pytest.mark.parametrize("name", ["", "  ", ".", "..", "a/b", "a\x00b", "a\nb", "é" * 128])
def test_invalid_name_is_refused(owner, name):
    response = owner.post("/files", json={"kind": "folder", "name": name})

    assert read_error(response) == (422, "invalid_name")


def test_surrounding_whitespace_is_trimmed(owner):
    assert create_folder(owner, " Taxes ")["name"] == "Taxes"


def test_names_conflict_across_case_and_normalization_form(owner):
    create_folder(owner, unicodedata.normalize("NFC", "Café"))
    folder = create_folder(owner, "Other")

    response = owner.patch(
        f"/files/{folder['id']}", json={"name": unicodedata.normalize("NFD", "café")}
    )

    assert read_error(response) == (409, "name_conflict")


def test_uploads_with_one_name_are_all_kept(owner):
    for _ in range(3):
        upload_file(owner, "IMG_0001.JPG")

    assert list_names(owner) == ["IMG_0001.JPG", "IMG_0001 (2).JPG", "IMG_0001 (3).JPG"]


def test_uploads_with_one_name_of_255_bytes_are_numbered_past_one_digit(owner):
    names = [upload_file(owner, "a" * 251 + ".txt")["name"] for _ in range(11)]

    assert names[-1] == "a" * 246 + " (11).txt"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("a.jpg", "a (2).jpg"),
        ("notes", "notes (2)"),
        (".profile", ".profile (2)"),
        ("logs.tar.gz", "logs (2).tar.gz"),
        ("St. Ives", "St. Ives (2)"),
        ("é" * 125 + "a.txt", "é" * 123 + " (2).txt"),
    ],
)
def test_number_goes_before_the_extension_within_255_bytes(name, expected_name):
    assert build_numbered_name(name, 2) == expected_name


@pytest.mark.parametrize(
    ("name", "expected_category"),
    [
        ("IMG.HEIC", "image"),
        ("clip.mov", "video"),
        ("memo.m4a", "audio"),
        ("scan.pdf", "pdf"),
        ("letter.docx", "document"),
        ("photos.zip", "archive"),
        ("unknown", "other"),
    ],
)
def test_category_follows_the_extension(owner, name, expected_category):
    assert upload_file(owner, name)["category"] == expected_category
