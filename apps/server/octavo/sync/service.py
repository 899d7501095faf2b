"""Collects the rows that changed after a cursor."""

from collections.abc import Mapping
from typing import cast

from sqlalchemy import ColumnElement, select, union_all

from octavo.accounts.models import User
from octavo.characters.catalog import get_catalog_fingerprint, list_built_in_characters
from octavo.characters.models import Character
from octavo.characters.service import serialize_character
from octavo.chat.models import Conversation
from octavo.database import db
from octavo.documents.models import Document
from octavo.jobs.models import Job
from octavo.media.models import MediaItem
from octavo.quota.service import get_quota
from octavo.revisions import SyncedRow, Tombstone
from octavo.sync.cursors import Cursor, decode_cursor, encode_cursor
from octavo.sync.schemas import SyncResponse
from octavo.transcripts.models import Transcript

PAGE_SIZE = 500

MODELS_BY_FIELD: Mapping[str, type[SyncedRow]] = {
    "characters": Character,
    "conversations": Conversation,
    "jobs": Job,
    "media": MediaItem,
    "documents": Document,
    "transcripts": Transcript,
    "tombstones": Tombstone,
}


def _can_resume(cursor: Cursor, user: User) -> bool:
    """A cursor is ahead of the user's revision after the database is restored from a backup."""
    return (
        cursor.user_id == user.id
        and cursor.revision <= cursor.tombstone_revision
        and user.pruned_revision <= cursor.tombstone_revision <= user.revision
    )


def _match_changes(model: type[SyncedRow], cursor: Cursor, end: int) -> ColumnElement[bool]:
    start = cursor.tombstone_revision if model is Tombstone else cursor.revision
    return (model.user_id == cursor.user_id) & (model.revision > start) & (model.revision <= end)


def _find_page_end(cursor: Cursor, latest_revision: int) -> int:
    """Return the revision that fills a page. The rows of one revision are never split."""
    revisions = union_all(
        *(
            select(model.revision)
            .where(_match_changes(model, cursor, latest_revision))
            .order_by(model.revision)
            .limit(PAGE_SIZE)
            for model in MODELS_BY_FIELD.values()
        )
    ).subquery()
    query = select(revisions).order_by(revisions.c.revision).offset(PAGE_SIZE - 1).limit(1)
    return db.session.scalar(query) or latest_revision


def _load_page(cursor: Cursor, latest_revision: int) -> tuple[dict[str, list[SyncedRow]], int]:
    """Return the changed rows by response field, and the revision that the page ends at."""
    if cursor.revision == latest_revision:
        return {field: [] for field in MODELS_BY_FIELD}, latest_revision
    end = _find_page_end(cursor, latest_revision)
    return {
        field: list(db.session.scalars(select(model).where(_match_changes(model, cursor, end))))
        for field, model in MODELS_BY_FIELD.items()
    }, end


def collect_changes(user: User, cursor_text: str) -> SyncResponse:
    """`user` was read first, and its revision bounds every query, so no later write is skipped."""
    cursor = decode_cursor(cursor_text)
    is_full_sync = False
    if cursor is None or not _can_resume(cursor, user):
        is_full_sync = True
        cursor = Cursor(
            user_id=user.id, revision=0, tombstone_revision=user.revision, catalog_fingerprint=""
        )

    rows, end = _load_page(cursor, user.revision)
    quota = get_quota(user)
    # Release the connection: signing the URLs of a full page takes far longer than its queries.
    db.session.commit()
    characters = list(map(serialize_character, cast(list[Character], rows.pop("characters"))))
    catalog_fingerprint = get_catalog_fingerprint(user.locale)
    if cursor.catalog_fingerprint != catalog_fingerprint:
        characters += list_built_in_characters(user.locale)

    next_cursor = Cursor(
        user_id=user.id,
        revision=end,
        tombstone_revision=max(end, cursor.tombstone_revision),
        catalog_fingerprint=catalog_fingerprint,
    )
    return SyncResponse.model_validate(
        {
            "cursor": encode_cursor(next_cursor),
            "has_more": end < user.revision,
            "is_full_sync": is_full_sync,
            "user": user,
            "quota": quota,
            "characters": characters,
            **rows,
        }
    )
