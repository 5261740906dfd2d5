import pytest

from tests.support.factories import create_folder, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.responses import read_error

CONTENT = b"0123456789"


@pytest.fixture
def url(owner):
    return f"/files/{upload_file(owner, content=CONTENT)['id']}/content"


def test_download_returns_the_uploaded_bytes(owner, url):
    assert owner.get(url).content == CONTENT


def test_empty_file_downloads(owner):
    file = upload_file(owner, content=b"")

    response = owner.get(f"/files/{file['id']}/content")

    assert (response.status_code, response.content) == (200, b"")


@pytest.mark.parametrize(
    ("header", "expected_content", "expected_range"),
    [
        ("bytes=0-0", b"0", "bytes 0-0/10"),
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-3", b"789", "bytes 7-9/10"),
        ("bytes=-99", CONTENT, "bytes 0-9/10"),
    ],
)
def test_range_selects_bytes(owner, url, header, expected_content, expected_range):
    response = owner.get(url, headers={"Range": header})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response.headers["Content-Range"] == expected_range


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=-0", "bytes=5-2"])
def test_empty_range_is_refused(owner, url, header):
    assert read_error(owner.get(url, headers={"Range": header})) == (416, "range_not_satisfiable")


@pytest.mark.parametrize("header", ["bytes=-", "lines=1-2", "bytes=0-1,4-5"])
def test_unsupported_range_is_ignored(owner, url, header):
    assert owner.get(url, headers={"Range": header}).content == CONTENT


def test_range_for_other_content_is_ignored(owner, url):
    response = owner.get(url, headers={"Range": "bytes=5-", "If-Range": '"outdated"'})

    assert (response.status_code, response.content) == (200, CONTENT)


def test_matching_etag_gets_304(owner, url):
    etag = owner.get(url).headers["ETag"]

    assert owner.get(url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("name", ["page.html", "drawing.svg"])
def test_download_cannot_run_script(owner, name):
    file = upload_file(owner, name, b"<script>alert(1)</script>")

    headers = owner.get(f"/files/{file['id']}/content").headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_folder_has_no_content(owner):
    folder = create_folder(owner)

    assert read_error(owner.get(f"/files/{folder['id']}/content")) == (422, "not_a_file")


def test_missing_object_is_reported(owner, url, storage_directory):
    for path in list_stored_files(storage_directory):
        path.unlink()

    assert read_error(owner.get(url)) == (410, "content_missing")
