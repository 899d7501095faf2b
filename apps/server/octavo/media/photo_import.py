"""Creates photos from uploads and from images in the library."""

import json
import subprocess
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import BoundedSemaphore
from typing import Any
from uuid import UUID

from werkzeug.datastructures import FileStorage

from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.media.models import Photo
from octavo.media.photos import store_photo
from octavo.media.service import get_library_image
from octavo.revisions import find_owned_row
from octavo.services import get_services
from octavo.subprocesses import run_module

CONVERSION_TIMEOUT_SECONDS = 30
MAX_CONCURRENT_CONVERSION_COUNT = 2

_conversion_semaphore = BoundedSemaphore(MAX_CONCURRENT_CONVERSION_COUNT)


def import_uploaded_photo(user_id: UUID, photo_id: UUID, upload: FileStorage) -> Photo:
    if photo := find_owned_row(Photo, user_id, photo_id):
        return photo
    db.session.commit()
    with TemporaryDirectory(prefix="octavo-photo-") as directory:
        source_path, output_path = Path(directory, "source"), Path(directory, "output")
        upload.save(source_path)
        size = _convert_photo(source_path, output_path)
        with output_path.open("rb") as stream:
            return store_photo(user_id, photo_id, stream, size["width"], size["height"])


def copy_library_image(user_id: UUID, photo_id: UUID, media_id: UUID) -> Photo:
    """Return a photo that outlives the library image that it is copied from."""
    if photo := find_owned_row(Photo, user_id, photo_id):
        return photo
    item = get_library_image(user_id, media_id)
    assert item.width and item.height
    db.session.commit()
    with get_services().storage.open_object(item.file_key) as stream:
        return store_photo(user_id, photo_id, BytesIO(stream.read()), item.width, item.height)


def _convert_photo(source_path: Path, output_path: Path) -> dict[str, Any]:
    if not _conversion_semaphore.acquire(timeout=CONVERSION_TIMEOUT_SECONDS):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, retry_after_seconds=2)
    try:
        process = run_module(
            "octavo.media.photo_converter",
            [str(source_path), str(output_path)],
            CONVERSION_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE) from error
    finally:
        _conversion_semaphore.release()
    if process.returncode != 0:
        raise ApiError(ErrorCode.CORRUPT_FILE)
    result = json.loads(process.stdout)
    if "errorCode" in result:
        raise ApiError(ErrorCode(result["errorCode"]))
    return result
