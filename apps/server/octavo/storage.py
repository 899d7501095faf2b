"""The interface of object storage, and the layout of its keys."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import IO, Protocol
from uuid import UUID

USERS_PREFIX = "users/"
SIGNED_URL_LIFETIME = timedelta(hours=6)


class StorageError(Exception):
    """The storage service failed or could not be reached."""


class ObjectNotFoundError(StorageError):
    """No object has the requested key."""


@dataclass(frozen=True)
class StoredObject:
    key: str
    size_bytes: int
    modified_at: datetime


class Storage(Protocol):
    """A private object store. Every method raises `StorageError` when the service fails."""

    def upload_stream(self, key: str, stream: IO[bytes], content_type: str) -> None:
        """Store the rest of `stream`, replacing any object with that key."""

    def open_object(self, key: str) -> IO[bytes]:
        """Return a stream of the object's content, which the caller closes."""

    def download_file(self, key: str, path: Path) -> None:
        """Write the object's content to `path`."""

    def delete_object(self, key: str) -> None:
        """Delete the object if it exists."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every object under `prefix`, which ends with a slash."""

    def list_prefix(self, prefix: str) -> Iterator[StoredObject]:
        """Yield every object whose key starts with `prefix`, in key order."""

    def create_signed_url(self, key: str, lifetime: timedelta = SIGNED_URL_LIFETIME) -> str:
        """Return an expiring download URL that supports Range requests. Makes no network call."""


def build_user_prefix(user_id: UUID) -> str:
    return f"{USERS_PREFIX}{user_id}/"


def build_row_prefix(user_id: UUID, kind: str, row_id: UUID) -> str:
    """Return the prefix of a row's files. `kind` is the name of the row's table."""
    return f"{build_user_prefix(user_id)}{kind}/{row_id}/"
