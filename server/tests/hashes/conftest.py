import pytest

from tests.support.responses import read_json


@pytest.fixture
def verify_file(run_jobs):
    """Ask for a verification, let the worker run, and return the state that a second call gets."""

    def verify_hash(user, file):
        body = {"hashes": [file["sha256"]]}
        user.post("/hashes/verify", json=body).raise_for_status()
        run_jobs()
        return read_json(user.post("/hashes/verify", json=body))["states"][file["sha256"]]

    return verify_hash
