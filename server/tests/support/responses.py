"""Reads responses, and the state that many tests assert on."""


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def read_error(response):
    """Return the status and error code, such as (404, "not_found")."""
    assert response.is_error, f"{response.status_code} {response.text}"
    return response.status_code, response.json()["code"]


def list_items(user, url, **params):
    return read_json(user.get(url, params=params))["items"]


def list_all_pages(user, url, **params):
    """Follow nextCursor to the end, and return the items of every page."""
    page = read_json(user.get(url, params=params))
    items = page["items"]
    while page["nextCursor"]:
        page = read_json(user.get(url, params={**params, "cursor": page["nextCursor"]}))
        items += page["items"]
    return items


def list_names(user, url="/files", **params):
    return [item["name"] for item in list_all_pages(user, url, **params)]


def list_ancestor_names(user, item):
    return [folder["name"] for folder in read_json(user.get(f"/files/{item['id']}"))["ancestors"]]


def get_used_bytes(user):
    return read_json(user.get("/account"))["usedBytes"]


def get_hash_state(user, sha256):
    return read_json(user.post("/hashes/lookup", json={"hashes": [sha256]}))["states"][sha256]


def list_asset_keys(user, **params):
    return [photo["assetKey"] for photo in list_all_pages(user, "/photos", **params)]
