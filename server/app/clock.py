from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Queries take it as a parameter instead of calling SQL's now()."""
    return datetime.now(UTC)
