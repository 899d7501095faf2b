"""The environment variables of the development processes."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from dev.stack.databases import (
    create_database_if_absent,
    create_temporary_database,
    create_temporary_key_prefix,
    get_database_url,
    get_redis_url,
)
from dev.stack.processes import SERVER_DIRECTORY

NESTED_SETTING_DELIMITER = "__"


@contextmanager
def create_persistent_environment() -> Iterator[dict[str, str]]:
    """Yield an environment whose database and files remain for the next run."""
    create_database_if_absent(get_database_url())
    data_directory = SERVER_DIRECTORY / ".data"
    data_directory.mkdir(exist_ok=True)
    yield {
        "DEV_DATA_DIRECTORY": str(data_directory),
        **os.environ,
        "DATABASE_URL": get_database_url(),
        "REDIS_URL": get_redis_url(),
    }


@contextmanager
def create_temporary_environment() -> Iterator[dict[str, str]]:
    """Yield an environment whose data is deleted on exit and that uses no real provider."""
    inherited_variables = {
        name: value for name, value in os.environ.items() if NESTED_SETTING_DELIMITER not in name
    }
    with (
        create_temporary_database() as database_url,
        create_temporary_key_prefix() as key_prefix,
        TemporaryDirectory(prefix="octavo-") as data_directory,
    ):
        yield {
            **inherited_variables,
            "DATABASE_URL": database_url,
            "REDIS_URL": get_redis_url(),
            "REDIS_KEY_PREFIX": key_prefix,
            "DEV_DATA_DIRECTORY": data_directory,
        }
