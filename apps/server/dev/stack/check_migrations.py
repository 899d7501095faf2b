"""Migrates an empty database, and fails if the result differs from the models."""

from dev.stack.commands import MIGRATE_COMMAND
from dev.stack.environment import create_temporary_environment
from dev.stack.processes import ProcessGroup

if __name__ == "__main__":
    with create_temporary_environment() as environment, ProcessGroup(environment) as group:
        group.run_module("migration", MIGRATE_COMMAND)
        group.run_module("schema comparison", ["flask", "--app", "dev.wsgi", "db", "check"])
