import logging
import uuid

from celery import shared_task

from octavo.database import get_utc_now
from octavo.privacy.deletion import complete_due_purges, list_users_awaiting_purge, purge_user
from octavo.privacy.orphans import delete_orphaned_files

SECONDS_PER_SHARD = 300
SHARD_COUNT = 256

logger = logging.getLogger(__name__)


@shared_task
def purge_account(user_id: str) -> None:
    purge_user(uuid.UUID(user_id))


@shared_task
def sweep_deleted_accounts() -> None:
    """Enqueue the purges whose task was lost, and complete the earlier ones."""
    for user_id in list_users_awaiting_purge():
        purge_account.delay(str(user_id))
    complete_due_purges()


@shared_task
def sweep_orphaned_files() -> None:
    """Sweep the users of one two-digit ID prefix, so that no run lists the whole bucket."""
    shard_index = int(get_utc_now().timestamp()) // SECONDS_PER_SHARD % SHARD_COUNT
    deleted_count = delete_orphaned_files(f"{shard_index:02x}")
    if deleted_count:
        logger.info("Deleted %d orphaned files", deleted_count)
