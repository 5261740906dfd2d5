from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    """Yield a list that receives the SQL of each statement that `engine` executes."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
