"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10


def _require_strong_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class Settings(DatabaseSettings):
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    smtp_url: Annotated[str, Field(pattern=r"^smtps?://")]
    storage_url: Annotated[str, Field(pattern=r"^(file|s3)://")]
    secret_key: Annotated[SecretStr, AfterValidator(_require_strong_secret)]
    mail_sender: str = "Tuckaway <tuckaway@localhost>"
    worker_concurrency: Annotated[int, Field(ge=1)] = 4
    # Apple Root CA - G3 as a DER file. Without it, every receipt is refused.
    app_store_root_certificate: FilePath | None = None
    app_store_bundle_id: str = "app.tuckaway.mobile"
    app_store_accept_sandbox: bool = False

    @property
    def redis_namespace(self) -> str:
        """Prefix of every Redis key and channel, so that deployments can share one Redis."""
        return f"tuckaway:{urlsplit(self.database_url).path.removeprefix('/')}"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Invalid environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
