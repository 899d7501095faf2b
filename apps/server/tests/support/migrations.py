from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from octavo.database import MIGRATIONS_DIRECTORY, db


def run_migration(app, revision, direction="upgrade"):
    """Run one step of one migration on the test database, whose schema is already current."""
    migration = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_revision(revision).module
    with (
        app.app_context(),
        db.engine.begin() as connection,
        Operations.context(MigrationContext.configure(connection)),
    ):
        getattr(migration, direction)()
