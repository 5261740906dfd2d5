import pytest

from tests.routes.requests import OPERATIONS, send_request
from tests.routes.route_table import ROUTES, Statuses
from tests.support.factories import share_item


@pytest.fixture
def callers(client, sign_in, stranger, viewer, editor, owner, shared_folder):
    """In ascending order of privilege, so that a refused caller meets an intact resource."""
    removed_member = sign_in("removed@example.com")
    share = share_item(owner, shared_folder, removed_member, "editor")
    owner.delete(f"/shares/{share['id']}").raise_for_status()
    return {
        "signed_out": client,
        "stranger": stranger,
        "removed_member": removed_member,
        "viewer": viewer,
        "editor": editor,
        "owner": owner,
    }


@pytest.mark.parametrize("route", OPERATIONS)
def test_route_admits_only_the_intended_callers(route, scenario, callers):
    assert route in ROUTES, f"Add a row for {route} to route_table.py."
    expected_statuses, build_request = ROUTES[route]

    statuses = {}
    for name, caller in callers.items():
        response = send_request(caller, route, build_request(scenario))
        statuses[name] = 200 if response.is_success else response.status_code

    assert Statuses(**statuses) == expected_statuses
