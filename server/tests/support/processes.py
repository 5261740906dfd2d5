import os


def build_environment(settings):
    """Return the environment in which a server process has the given settings."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SMTP_URL": settings.smtp_url,
        "STORAGE_URL": settings.storage_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }
