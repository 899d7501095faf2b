"""Records SQL statements, for assertions on query counts."""

from contextlib import contextmanager

from sqlalchemy import event

from octavo.database import db


@contextmanager
def record_queries(app):
    """Yield a list that receives each statement that `app` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
