"""Deletes stored files that no row owns: the remains of a crash between a file and its row."""

import logging
import uuid
from collections.abc import Iterable
from datetime import timedelta
from itertools import groupby

from sqlalchemy import select

from octavo.database import Base, db, get_utc_now
from octavo.services import get_services
from octavo.storage import USERS_PREFIX, StoredObject

# A file is stored before its row commits, so a younger one can belong to work in progress.
MIN_ORPHAN_AGE = timedelta(hours=1)

logger = logging.getLogger(__name__)


def _get_user_and_kind(stored_object: StoredObject) -> list[str]:
    return stored_object.key.split("/")[1:3]


def _get_row_id(stored_object: StoredObject) -> str:
    return stored_object.key.split("/")[3]


def _find_orphans(user_id: str, kind: str, objects: Iterable[StoredObject]) -> list[StoredObject]:
    table = Base.metadata.tables.get(kind)
    if table is None:
        logger.warning("Skipped the files of unknown kind %s", kind)
        return []
    cutoff = get_utc_now() - MIN_ORPHAN_AGE
    candidates = [stored_object for stored_object in objects if stored_object.modified_at < cutoff]
    row_ids = db.session.scalars(select(table.c.id).where(table.c.user_id == uuid.UUID(user_id)))
    existing_ids = {str(row_id) for row_id in row_ids}
    db.session.commit()
    return [candidate for candidate in candidates if _get_row_id(candidate) not in existing_ids]


def delete_orphaned_files(user_id_prefix: str = "") -> int:
    """Sweep the users whose ID starts with `user_id_prefix`, and return the deleted file count."""
    storage = get_services().storage
    deleted_count = 0
    stored_objects = storage.list_prefix(f"{USERS_PREFIX}{user_id_prefix}")
    for (user_id, kind), objects in groupby(stored_objects, key=_get_user_and_kind):
        for orphan in _find_orphans(user_id, kind, objects):
            storage.delete_object(orphan.key)
            deleted_count += 1
    return deleted_count
