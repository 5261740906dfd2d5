"""Prints every row of every table: `python -m dev_server.dump_tables`."""

import os
import sys

import psycopg
from psycopg import sql


def dump_tables() -> None:
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for (table_name,) in tables.fetchall():
            statement = sql.SQL("SELECT * FROM {}").format(sql.Identifier(table_name))
            sys.stdout.write(f"{table_name}: {connection.execute(statement).fetchall()}\n")


if __name__ == "__main__":
    dump_tables()
