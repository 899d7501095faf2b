"""Per-user revisions and tombstones, which order every change for sync."""

import uuid
from datetime import datetime
from enum import StrEnum
from typing import TypeVar

from sqlalchemy import BigInteger, ForeignKey, Index, bindparam, event, update
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from octavo.accounts.models import User
from octavo.database import Base, db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.schemas import ApiModel


class OwnedRow(Base):
    """A row of one user. The key includes `user_id`, so client UUIDs never collide across users."""

    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-3
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, sort_order=-1)


class SyncedRow(OwnedRow):
    """A row that devices cache. Every change sets `revision` from `increment_revision`."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


@event.listens_for(SyncedRow, "after_mapper_constructed", propagate=True)
def _add_revision_index(mapper: Mapper[SyncedRow], _model: type[SyncedRow]) -> None:
    # An inherited __table_args__ would be lost in every model that declares its own.
    Index(None, mapper.local_table.c.user_id, mapper.local_table.c.revision)


class EntityType(StrEnum):
    CHARACTER = "character"
    CONVERSATION = "conversation"
    MESSAGE = "message"
    JOB = "job"
    MEDIA = "media"
    DOCUMENT = "document"
    TRANSCRIPT = "transcript"


class Tombstone(SyncedRow):
    """Records that the row with this `type` and `id` was deleted."""

    __tablename__ = "tombstones"

    type: Mapped[EntityType] = mapped_column(primary_key=True)


class TombstoneSchema(ApiModel):
    type: EntityType
    id: uuid.UUID
    revision: int


class AccountDeletedError(ApiError):
    """A write was attempted for a user whose deletion is pending or complete."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, "the account was deleted")


# Built once: building a statement costs more CPU than running it, and every write runs this one.
_INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
    .values(revision=User.revision + 1)
    .returning(User.revision)
)


def increment_revision(user_id: uuid.UUID) -> int:
    """Begin a write: lock the user's row until commit and return the revision of the change.

    The lock serializes one user's writes, so revisions increase in commit order and all
    transactions take their locks in one order. Read the rows to change after this call.
    """
    db.session.flush()
    revision = db.session.connection().scalar(_INCREMENT_REVISION, {"user_id": user_id})
    if revision is None:
        raise AccountDeletedError
    return revision


def record_tombstone(
    user_id: uuid.UUID, entity_type: EntityType, row_id: uuid.UUID, revision: int
) -> Tombstone:
    return db.session.merge(
        Tombstone(user_id=user_id, type=entity_type, id=row_id, revision=revision)
    )


def find_tombstone(
    user_id: uuid.UUID, entity_type: EntityType, row_id: uuid.UUID
) -> Tombstone | None:
    return db.session.get(Tombstone, {"user_id": user_id, "id": row_id, "type": entity_type})


RowT = TypeVar("RowT", bound=OwnedRow)


def find_owned_row(model: type[RowT], user_id: uuid.UUID, row_id: uuid.UUID) -> RowT | None:
    """Read the row from the database, even if the session loaded it before the user's lock."""
    return db.session.get(model, {"user_id": user_id, "id": row_id}, populate_existing=True)


def get_owned_row(model: type[RowT], user_id: uuid.UUID, row_id: uuid.UUID) -> RowT:
    """Like `find_owned_row`, but raise 404 for a missing row or another user's."""
    row = find_owned_row(model, user_id, row_id)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {row_id} was not found")
    return row
