"""Size limits for multipart uploads: one per file, and one per account."""

import os
from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from octavo.accounts.auth import get_current_user
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.schemas import BYTES_PER_MB
from octavo.storage_usage import reserve_storage

MULTIPART_OVERHEAD_BYTES = 64 * 1024

ParamsT = ParamSpec("ParamsT")
ResultT = TypeVar("ResultT")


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
    max_mb: int, is_stored: bool = True
) -> Callable[[Callable[ParamsT, ResultT]], Callable[ParamsT, ResultT]]:
    """Raise the body limit of a view to `max_mb`, and cap the storage of a file that `is_stored`.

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
            if is_stored:
                reserve_storage(get_current_user().id, size_bytes)
            return view(*args, **kwargs)

        return receive_upload

    return decorate_view
