"""Deletion of the rows that jobs produce."""

import logging
from collections.abc import Callable
from uuid import UUID

from octavo.database import db
from octavo.events import publish_change
from octavo.jobs.service import detach_result
from octavo.revisions import (
    EntityType,
    SyncedRow,
    Tombstone,
    find_tombstone,
    get_owned_row,
    increment_revision,
    record_tombstone,
)
from octavo.services import get_services
from octavo.storage import StorageError, build_row_prefix

logger = logging.getLogger(__name__)


def delete_result(
    model: type[SyncedRow],
    entity_type: EntityType,
    user_id: UUID,
    row_id: UUID,
    delete_dependents: Callable[[], None] | None = None,
) -> Tombstone:
    """Delete a row and its stored files. A repeated request returns the first tombstone."""
    revision = increment_revision(user_id)
    tombstone = find_tombstone(user_id, entity_type, row_id)
    if tombstone is None:
        db.session.delete(get_owned_row(model, user_id, row_id))
        if delete_dependents:
            delete_dependents()
        detach_result(user_id, row_id, revision)
        tombstone = record_tombstone(user_id, entity_type, row_id, revision)
    db.session.commit()
    publish_change(user_id)
    try:
        get_services().storage.delete_prefix(build_row_prefix(user_id, model.__tablename__, row_id))
    except StorageError:
        logger.warning("The files of row_id=%s remain until the orphan sweep", row_id)
    return tombstone
