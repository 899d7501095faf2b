"""Creates photos from uploads and from images in the library."""

from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from werkzeug.datastructures import FileStorage

from octavo.database import db
from octavo.errors import ErrorCode
from octavo.media.models import Photo
from octavo.media.photos import store_photo
from octavo.media.service import get_library_image
from octavo.revisions import find_owned_row
from octavo.services import get_services
from octavo.storage_usage import record_stored_bytes, reserve_storage
from octavo.subprocesses import Decoder

CONVERSION_TIMEOUT_SECONDS = 30
MAX_CONCURRENT_CONVERSION_COUNT = 2

_converter = Decoder(
    "octavo.media.photo_converter", MAX_CONCURRENT_CONVERSION_COUNT, ErrorCode.IMAGE_TOO_LARGE
)


def import_uploaded_photo(user_id: UUID, photo_id: UUID, upload: FileStorage) -> Photo:
    if photo := find_owned_row(Photo, user_id, photo_id):
        return photo
    db.session.commit()
    with TemporaryDirectory(prefix="octavo-photo-") as directory:
        source_path, output_path = Path(directory, "source"), Path(directory, "output")
        upload.save(source_path)
        _converter.run(source_path, output_path, timeout_seconds=CONVERSION_TIMEOUT_SECONDS)
        jpeg = output_path.read_bytes()
        # The upload was counted, and a JPEG can be many times the size of its HEIC source.
        record_stored_bytes(user_id, max(0, len(jpeg) - source_path.stat().st_size))
    return store_photo(user_id, photo_id, jpeg)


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
