"""Creates photos from uploads and from images in the library."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import BoundedSemaphore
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
from octavo.uploads import reserve_storage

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
        _convert_photo(source_path, output_path)
        return store_photo(user_id, photo_id, output_path.read_bytes())


def copy_library_image(user_id: UUID, photo_id: UUID, media_id: UUID) -> Photo:
    """Return a photo that outlives the library image that it is copied from."""
    if photo := find_owned_row(Photo, user_id, photo_id):
        return photo
    item = get_library_image(user_id, media_id)
    db.session.commit()
    with get_services().storage.open_object(item.file_key) as stream:
        jpeg = stream.read()
    reserve_storage(user_id, len(jpeg))
    return store_photo(user_id, photo_id, jpeg)


def _convert_photo(source_path: Path, output_path: Path) -> None:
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
        raise ApiError(ErrorCode.FILE_DAMAGED)
    if error_code := process.stdout.decode():
        raise ApiError(ErrorCode(error_code))
