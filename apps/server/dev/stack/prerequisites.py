"""Finds a missing prerequisite before any process starts."""

import socket

from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.stack.databases import connect_to_server, get_database_url, get_redis_url


class PrerequisiteError(RuntimeError):
    pass


def check_postgresql() -> None:
    try:
        connect_to_server(get_database_url()).close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise PrerequisiteError(
            f"PostgreSQL is unavailable; start it or set DATABASE_URL (see README.md): {reason}"
        ) from error


def check_redis() -> None:
    try:
        Redis.from_url(get_redis_url()).ping()
    except RedisError as error:
        raise PrerequisiteError(
            f"Redis is unavailable; start it or set REDIS_URL: {error}"
        ) from error


def check_port_is_free(port: int) -> None:
    try:
        socket.create_server(("127.0.0.1", port)).close()
    except OSError as error:
        raise PrerequisiteError(f"Port {port} is in use by another program") from error
