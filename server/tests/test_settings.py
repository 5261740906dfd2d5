import pytest

from app.settings import Settings, load_settings
from tests.support.processes import build_environment


@pytest.fixture
def environment(settings, monkeypatch):
    environment = build_environment(settings)
    monkeypatch.setattr("os.environ", environment)
    return environment


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SMTP_URL", "STORAGE_URL", "SECRET_KEY"]
)
def test_missing_variable_stops_start_up_with_its_name(environment, name):
    del environment[name]

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


def test_error_does_not_print_an_invalid_value(environment):
    environment["SMTP_URL"] = "imap://user:password@mail.example.com"

    with pytest.raises(SystemExit, match="SMTP_URL") as error:
        load_settings(Settings)

    assert "password" not in str(error.value)


@pytest.mark.parametrize("secret_key", ["0123456789abcdef", "changeme" * 8])
def test_weak_secret_key_stops_start_up(environment, secret_key):
    environment["SECRET_KEY"] = secret_key

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32 random characters"):
        load_settings(Settings)
