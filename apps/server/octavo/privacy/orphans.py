"""Deletes stored files that no row owns: the remains of a crash between a file and its row."""

import re
import uuid
from collections.abc import Iterator
from datetime import timedelta
from itertools import groupby
from typing import NamedTuple

from sqlalchemy import select

from octavo.database import Base, db, get_utc_now
from octavo.services import get_services
from octavo.storage import USERS_PREFIX

# A file is stored before its row commits, so a younger one can belong to work in progress.
MIN_ORPHAN_AGE = timedelta(hours=1)

_UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
_KEY_PATTERN = re.compile(
    rf"{USERS_PREFIX}(?P<user_id>{_UUID_PATTERN})/(?P<kind>\w+)/(?P<row_id>{_UUID_PATTERN})/"
)


class _RowFile(NamedTuple):
    key: str
    user_id: str
    kind: str
    row_id: str


def _list_old_row_files(prefix: str) -> Iterator[_RowFile]:
    """Skip every key that `build_row_prefix` cannot have produced."""
    cutoff = get_utc_now() - MIN_ORPHAN_AGE
    for stored_object in get_services().storage.list_prefix(prefix):
        match = _KEY_PATTERN.match(stored_object.key)
        if match and match["kind"] in Base.metadata.tables and stored_object.modified_at < cutoff:
            yield _RowFile(stored_object.key, **match.groupdict())


def _load_row_ids(user_id: str, kind: str) -> set[str]:
    table = Base.metadata.tables[kind]
    query = select(table.c.id).where(table.c.user_id == uuid.UUID(user_id))
    row_ids = {str(row_id) for row_id in db.session.scalars(query)}
    db.session.commit()
    return row_ids


def delete_orphaned_files(user_id_prefix: str = "") -> int:
    """Sweep the users whose ID starts with `user_id_prefix`, and return the deleted file count."""
    deleted_count = 0
    old_files = _list_old_row_files(f"{USERS_PREFIX}{user_id_prefix}")
    for (user_id, kind), files in groupby(old_files, key=lambda file: (file.user_id, file.kind)):
        row_ids = _load_row_ids(user_id, kind)
        for file in files:
            if file.row_id not in row_ids:
                get_services().storage.delete_object(file.key)
                deleted_count += 1
    return deleted_count
