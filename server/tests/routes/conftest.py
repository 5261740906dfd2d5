import pytest

from tests.routes.scenario import Scenario


@pytest.fixture
def scenario(owner, viewer, shared_folder, run_jobs):
    return Scenario(owner=owner, viewer=viewer, folder=shared_folder, run_jobs=run_jobs)
