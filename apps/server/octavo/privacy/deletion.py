"""Account deletion: the request, the purge, and the sweep that completes both."""

import logging
import uuid
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from octavo.accounts.models import AppleRefreshToken, Identity, User
from octavo.accounts.sessions import revoke_all_sessions
from octavo.accounts.tasks import revoke_apple_token
from octavo.database import db, get_utc_now
from octavo.jobs.maintenance import release_provider_jobs
from octavo.privacy.models import PendingPurge
from octavo.revisions import increment_revision
from octavo.services import build_user_redis_key, get_redis, get_services
from octavo.storage import build_user_prefix

# Longer than the job timeout: until then a running job or upload can still write a file.
FINAL_PURGE_DELAY = timedelta(minutes=20)

logger = logging.getLogger(__name__)


def request_deletion(user_id: uuid.UUID) -> None:
    """Block all further access and writes. Signing in again creates a new, empty account."""
    increment_revision(user_id)
    db.session.get_one(User, user_id).deletion_requested_at = get_utc_now()
    revoke_all_sessions(user_id)
    db.session.execute(delete(Identity).where(Identity.user_id == user_id))
    db.session.commit()


def _delete_files_and_redis_keys(user_id: uuid.UUID) -> None:
    get_services().storage.delete_prefix(build_user_prefix(user_id))
    redis = get_redis()
    for key in redis.scan_iter(build_user_redis_key(user_id, "*"), count=10_000):
        redis.delete(key)


def purge_user(user_id: uuid.UUID) -> None:
    """Delete everything that a user with a deletion request owns. Safe to repeat."""
    user = db.session.get(User, user_id)
    if user is None or user.deletion_requested_at is None:
        return
    release_provider_jobs(user_id)
    apple_tokens = select(AppleRefreshToken).where(AppleRefreshToken.user_id == user_id)
    for token in db.session.scalars(apple_tokens):
        revoke_apple_token.delay(token.client_id, token.encrypted_token)
    db.session.execute(
        insert(PendingPurge)
        .values(deleted_user_id=user_id, due_at=get_utc_now() + FINAL_PURGE_DELAY)
        .on_conflict_do_nothing()
    )
    # Every table with user data cascades from this row.
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
    logger.info("Purged user %s", user_id)
    _delete_files_and_redis_keys(user_id)


def list_users_awaiting_purge() -> list[uuid.UUID]:
    return list(db.session.scalars(select(User.id).where(User.deletion_requested_at.is_not(None))))


def complete_due_purges() -> None:
    due_purges = select(PendingPurge.deleted_user_id).where(PendingPurge.due_at <= get_utc_now())
    for user_id in db.session.scalars(due_purges).all():
        _delete_files_and_redis_keys(user_id)
        db.session.execute(delete(PendingPurge).where(PendingPurge.deleted_user_id == user_id))
        db.session.commit()
