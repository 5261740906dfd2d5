"""Makes every re-read of an object an hour older: `python -m dev_server.expire_verifications`."""

import os

import psycopg


def expire_verifications() -> None:
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        connection.execute(
            "UPDATE file_items SET verified_at = verified_at - interval '1 hour'"
            " WHERE verified_at IS NOT NULL"
        )


if __name__ == "__main__":
    expire_verifications()
