"""Runs migrations on the application's engine. Flask-Migrate provides the application context."""

from alembic import context

from octavo.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
