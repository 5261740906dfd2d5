"""Fills an account without uploads: `python -m dev_server.set_used_bytes EMAIL USED_BYTES`."""

import os
import sys

import psycopg


def set_used_bytes(email: str, used_bytes: int) -> None:
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        statement = "UPDATE users SET used_bytes = %s WHERE email = %s"
        if not connection.execute(statement, [used_bytes, email]).rowcount:
            sys.exit(f"No user has email={email}")


if __name__ == "__main__":
    set_used_bytes(sys.argv[1], int(sys.argv[2]))
