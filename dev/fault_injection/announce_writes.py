"""Makes PostgreSQL announce each written row: `python -m fault_injection.announce_writes`.

The notice, such as "wrote INSERT file_items", tells the proxy what a transaction has written. The
requests do not, because a prepared statement is sent without its SQL.
"""

import os

import psycopg
from psycopg.sql import SQL, Identifier

CREATE_FUNCTION = """
    CREATE FUNCTION announce_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        RAISE NOTICE 'wrote % %', TG_OP, TG_TABLE_NAME;
        RETURN NULL;
    END $$
"""
CREATE_TRIGGER = SQL("""
    CREATE TRIGGER announce_write AFTER INSERT OR UPDATE OR DELETE ON {}
    FOR EACH ROW EXECUTE FUNCTION announce_write()
""")
SELECT_TABLE_NAMES = "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()"

if __name__ == "__main__":
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
        connection.execute(CREATE_FUNCTION)
        for (table_name,) in connection.execute(SELECT_TABLE_NAMES).fetchall():
            connection.execute(CREATE_TRIGGER.format(Identifier(table_name)))
