"""Deletes messages and conversations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from octavo.chat.conversations import set_preview
from octavo.chat.history import list_last_messages
from octavo.chat.interruption import lock_idle_conversation
from octavo.chat.models import Conversation, Message
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.media.photos import release_photos
from octavo.revisions import (
    EntityType,
    Tombstone,
    find_owned_row,
    find_tombstone,
    record_tombstone,
)


def remove_messages(messages: Sequence[Message], revision: int) -> None:
    """Delete `messages` in the open transaction."""
    for message in messages:
        release_photos(message.user_id, message.photo_ids)
        db.session.delete(message)
        record_tombstone(message.user_id, EntityType.MESSAGE, message.id, revision)


def _lock_conversation(user_id: UUID, conversation_id: UUID) -> tuple[int, Conversation | None]:
    return lock_idle_conversation(
        user_id, lambda: find_owned_row(Conversation, user_id, conversation_id)
    )


def _commit_deletion(user_id: UUID, entity_type: EntityType, row_id: UUID) -> Tombstone:
    """Return the row's tombstone, which an earlier request may have recorded."""
    tombstone = find_tombstone(user_id, entity_type, row_id)
    if tombstone is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{entity_type} {row_id} was not found")
    db.session.commit()
    return tombstone


def delete_message(user_id: UUID, message_id: UUID) -> Tombstone:
    if message := find_owned_row(Message, user_id, message_id):
        revision, conversation = _lock_conversation(user_id, message.conversation_id)
        # Stopping a regeneration deletes the answer that it replaces.
        if conversation and (message := find_owned_row(Message, user_id, message_id)):
            remove_messages([message], revision)
            set_preview(conversation, next(iter(list_last_messages(conversation, 1)), None))
            conversation.revision = revision
    return _commit_deletion(user_id, EntityType.MESSAGE, message_id)


def delete_conversation(user_id: UUID, conversation_id: UUID) -> Tombstone:
    revision, conversation = _lock_conversation(user_id, conversation_id)
    if conversation:
        photo_id_lists = db.session.scalars(
            select(Message.photo_ids)
            .filter_by(user_id=user_id, conversation_id=conversation_id)
            .where(func.cardinality(Message.photo_ids) > 0)
        )
        for photo_ids in photo_id_lists.all():
            release_photos(user_id, photo_ids)
        db.session.delete(conversation)
        record_tombstone(user_id, EntityType.CONVERSATION, conversation_id, revision)
    return _commit_deletion(user_id, EntityType.CONVERSATION, conversation_id)
