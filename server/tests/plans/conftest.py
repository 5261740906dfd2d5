from dataclasses import replace

import pytest

from app.adapters.factory import create_receipt_verifier
from tests.support.app_store import FakeAppStore


@pytest.fixture
def trust_app_store(context, tmp_path):
    """Configure the server with the root certificate of a `FakeAppStore`."""

    def install_root_certificate(app_store):
        certificate_path = tmp_path / "root.cer"
        certificate_path.write_bytes(app_store.certificates[-1])
        settings = context.settings.model_copy(
            update={"app_store_root_certificate": certificate_path}
        )
        context.adapters = replace(
            context.adapters, receipt_verifier=create_receipt_verifier(settings)
        )
        return app_store

    return install_root_certificate


@pytest.fixture
def app_store(trust_app_store):
    return trust_app_store(FakeAppStore())
