from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func, select, update

from octavo.accounts.models import User
from octavo.database import db, get_utc_now
from octavo.revisions import Tombstone

TOMBSTONE_LIFETIME = timedelta(days=90)


@shared_task
def prune_tombstones() -> None:
    """Delete old tombstones. A device that has not seen them gets a full sync."""
    expired_revisions = db.session.execute(
        select(Tombstone.user_id, func.max(Tombstone.revision))
        .where(Tombstone.created_at < get_utc_now() - TOMBSTONE_LIFETIME)
        .group_by(Tombstone.user_id)
    ).all()
    for user_id, revision in expired_revisions:
        db.session.execute(update(User).where(User.id == user_id).values(pruned_revision=revision))
        db.session.execute(
            delete(Tombstone).where(Tombstone.user_id == user_id, Tombstone.revision <= revision)
        )
        db.session.commit()
