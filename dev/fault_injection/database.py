"""Prints facts about DATABASE_URL as JSON: `python -m fault_injection.database COMMAND`."""

import json
import os
import sys
from collections.abc import Callable

import psycopg


def get_address(connection: psycopg.Connection) -> dict[str, object]:
    """Return the address that libpq resolved, as options of Node's `net.connect`."""
    host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return {"path": f"{host}/.s.PGSQL.{port}"}
    return {"host": host, "port": port}


def list_backlog(connection: psycopg.Connection) -> list[str]:
    rows = connection.execute("""
        SELECT format('%s job after %s attempts', kind, attempt_count) FROM jobs
        UNION ALL SELECT format('unfinished upload of %s', request ->> 'name') FROM uploads
        UNION ALL SELECT format('queued deletion of %s', object_key) FROM object_deletions
    """)
    return [description for (description,) in rows]


def list_object_keys(connection: psycopg.Connection) -> list[str]:
    rows = connection.execute("""
        SELECT object_key FROM file_items WHERE object_key IS NOT NULL
        UNION ALL SELECT object_key FROM file_versions
        UNION ALL SELECT object_key FROM locked_items WHERE object_key IS NOT NULL
    """)
    return [str(object_key) for (object_key,) in rows]


COMMANDS: dict[str, Callable[[psycopg.Connection], object]] = {
    "address": get_address,
    "backlog": list_backlog,
    "object-keys": list_object_keys,
}

if __name__ == "__main__":
    with psycopg.connect(os.environ["DATABASE_URL"]) as database_connection:
        json.dump(COMMANDS[sys.argv[1]](database_connection), sys.stdout)
