"""Creates development databases and temporary Redis key spaces."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

DEFAULT_DATABASE_URL = "postgresql://localhost/octavo"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)


def connect_to_server(database_url: str) -> Connection:
    """Connect to the `postgres` maintenance database on the server of `database_url`."""
    url = make_url(database_url).set(drivername="postgresql+psycopg2", database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            # A server initialized in the C locale defaults to SQL_ASCII.
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the configured server, and drop it on exit."""
    name = f"octavo_test_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_absent(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yield an unused Redis key prefix, and delete its keys on exit."""
    prefix = f"octavo-test-{secrets.token_hex(6)}:"
    try:
        yield prefix
    finally:
        with Redis.from_url(get_redis_url()) as redis:
            for key in redis.scan_iter(f"*{prefix}*"):
                redis.delete(key)
