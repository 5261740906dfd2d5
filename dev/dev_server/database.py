"""Creates or drops the database of DATABASE_URL: `python -m dev_server.database create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=10
    )


def create_database(name: str) -> None:
    with connect_to_server() as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            sys.exit(f'Cannot create {name}. As a superuser, run: ALTER ROLE "{role}" CREATEDB')


def drop_database(name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
    with connect_to_server() as connection:
        connection.execute(statement)


if __name__ == "__main__":
    run_command = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    run_command(str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"]))
