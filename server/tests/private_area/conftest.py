import pytest

from tests.support.private_area import set_up_private_area


@pytest.fixture
def area(owner):
    return set_up_private_area(owner)
