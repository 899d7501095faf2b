"""The storage cap of an account.

Measuring lists every file of the account, so Redis holds an estimate: the last measurement plus
every file stored since. Deletions are not subtracted, so only a new measurement refuses a file.
"""

import logging
from datetime import timedelta
from uuid import UUID

from redis import RedisError

from octavo.errors import ApiError, ErrorCode
from octavo.schemas import BYTES_PER_MB
from octavo.services import build_user_redis_key, get_redis, get_services, get_settings
from octavo.storage import build_user_prefix

ESTIMATE_LIFETIME = timedelta(days=7)

logger = logging.getLogger(__name__)


def reserve_storage(user_id: UUID, size_bytes: int) -> None:
    """Count an upload before it is stored, or raise `storage_full`."""
    cap_mb = get_settings().storage_cap_mb
    cap_bytes = cap_mb * BYTES_PER_MB
    estimated_bytes = _add_to_estimate(user_id, size_bytes)
    if estimated_bytes is not None and estimated_bytes <= cap_bytes:
        return
    stored_objects = get_services().storage.list_prefix(build_user_prefix(user_id))
    total_bytes = size_bytes + sum(stored_object.size_bytes for stored_object in stored_objects)
    get_redis().set(_build_estimate_key(user_id), total_bytes, ex=ESTIMATE_LIFETIME)
    if total_bytes > cap_bytes:
        raise ApiError(ErrorCode.STORAGE_FULL, details={"maxMb": cap_mb})


def record_stored_bytes(user_id: UUID, size_bytes: int) -> None:
    """Count a file that the server generated. It was paid for, so it is never refused."""
    try:
        _add_to_estimate(user_id, size_bytes)
    except RedisError:
        logger.warning("A file of user_id=%s is not counted until the next measurement", user_id)


def _add_to_estimate(user_id: UUID, size_bytes: int) -> int | None:
    """Return the new estimate, or None if the account has to be measured first."""
    key = _build_estimate_key(user_id)
    pipeline = get_redis().pipeline()
    pipeline.exists(key)
    pipeline.incrby(key, size_bytes)
    # Within the transaction, this removes a key that INCRBY created, which alone has no lifetime.
    pipeline.expire(key, 0, nx=True)
    has_estimate, estimated_bytes, _ = pipeline.execute()
    return estimated_bytes if has_estimate else None


def _build_estimate_key(user_id: UUID) -> str:
    return build_user_redis_key(user_id, "storage_bytes")
