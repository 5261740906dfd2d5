"""Exits once the worker has attempted every job: `python -m dev_server.wait_for_jobs`."""

import os
import time

import psycopg

POLL_INTERVAL_SECONDS = 0.1


def wait_for_jobs() -> None:
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
        while connection.execute("SELECT FROM jobs WHERE attempt_count = 0 LIMIT 1").rowcount:
            time.sleep(POLL_INTERVAL_SECONDS)


if __name__ == "__main__":
    wait_for_jobs()
