"""Exits with one line of advice if PostgreSQL or Redis is not reachable."""

import os
import sys

import psycopg
import redis

from dev_server.database import connect_to_server


def require_postgresql() -> None:
    try:
        connect_to_server().close()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL ({reason}). Start it and create your role with "
            "`createuser --createdb $USER`, or set DATABASE_URL."
        )


def require_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=10).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis ({error}). Run `redis-server`, or set REDIS_URL.")


if __name__ == "__main__":
    require_postgresql()
    require_redis()
