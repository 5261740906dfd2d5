import pytest

from app.settings import Settings, load_settings


@pytest.mark.parametrize("secret_key", ["0123456789abcdef", "changeme" * 8])
def test_weak_secret_key_stops_start_up(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32 random characters"):
        load_settings(Settings)
