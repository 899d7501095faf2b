"""Size limits for multipart uploads: one per file, and one per account."""

import os
from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from octavo.accounts.auth import get_current_user
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.schemas import BYTES_PER_MB
from octavo.services import build_user_redis_key, get_redis, get_services, get_settings
from octavo.storage import build_user_prefix

MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Measuring lists every file of the account. In between, uploads are added as they arrive, and
# only generated media goes uncounted, which the daily quota bounds.
STORAGE_USAGE_CACHE_LIFETIME = timedelta(days=7)

ParamsT = ParamSpec("ParamsT")
ResultT = TypeVar("ResultT")


def reserve_storage(user_id: UUID, size_bytes: int) -> None:
    """Raise `storage_full` unless the account has room for `size_bytes` more."""
    cap_mb = get_settings().storage_cap_mb
    cache_key = build_user_redis_key(user_id, "storage_bytes")
    redis = get_redis()
    if not redis.exists(cache_key):
        stored_objects = get_services().storage.list_prefix(build_user_prefix(user_id))
        stored_bytes = sum(stored_object.size_bytes for stored_object in stored_objects)
        redis.set(cache_key, stored_bytes, ex=STORAGE_USAGE_CACHE_LIFETIME, nx=True)
    pipeline = redis.pipeline()
    pipeline.incrby(cache_key, size_bytes)
    # The key can expire between the commands above, and INCRBY recreates it without a lifetime.
    pipeline.expire(cache_key, STORAGE_USAGE_CACHE_LIFETIME, nx=True)
    reserved_bytes, _ = pipeline.execute()
    if reserved_bytes > cap_mb * BYTES_PER_MB:
        # The next attempt measures again, so that it sees the files deleted in between.
        redis.delete(cache_key)
        raise ApiError(ErrorCode.STORAGE_FULL, details={"maxMb": cap_mb})


def _measure_uploaded_files(max_bytes: int) -> int | None:
    """Receive the request's files and return their total size, or None past `max_bytes`."""
    request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
    try:
        files = list(request.files.values())
    except RequestEntityTooLarge:
        return None
    size_bytes = 0
    for file in files:
        size_bytes += file.stream.seek(0, os.SEEK_END)
        file.stream.seek(0)
    return size_bytes if size_bytes <= max_bytes else None


def accept_upload(
    max_mb: int,
) -> Callable[[Callable[ParamsT, ResultT]], Callable[ParamsT, ResultT]]:
    """Raise the body limit of a view to `max_mb`, and enforce the account's storage cap.

    Place it below `auth_required` and above `input`.
    """

    def decorate_view(view: Callable[ParamsT, ResultT]) -> Callable[ParamsT, ResultT]:
        @wraps(view)
        def receive_upload(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> ResultT:
            # Release the connection that authentication used: a slow upload takes minutes.
            db.session.commit()
            size_bytes = _measure_uploaded_files(max_mb * BYTES_PER_MB)
            if size_bytes is None:
                raise ApiError(ErrorCode.FILE_TOO_LARGE, details={"maxMb": max_mb})
            reserve_storage(get_current_user().id, size_bytes)
            return view(*args, **kwargs)

        return receive_upload

    return decorate_view
