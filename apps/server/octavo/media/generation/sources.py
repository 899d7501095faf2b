"""The picture that an edit or an animation starts from."""

from uuid import UUID

from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.jobs.inputs import SourceImageInput
from octavo.media.models import Photo, build_photo_key
from octavo.media.service import get_library_image
from octavo.revisions import get_owned_row
from octavo.services import get_services


def get_source_key(user_id: UUID, source: SourceImageInput) -> str | None:
    """Return the storage key of the source's JPEG, or raise 404 if the user does not have it."""
    if source.source_media_id:
        return get_library_image(user_id, source.source_media_id).file_key
    if source.photo_id:
        return build_photo_key(user_id, get_owned_row(Photo, user_id, source.photo_id).id)
    return None


def read_source_jpeg(user_id: UUID, source: SourceImageInput) -> bytes | None:
    try:
        key = get_source_key(user_id, source)
    except ApiError as error:
        raise ApiError(ErrorCode.SOURCE_MISSING) from error
    db.session.commit()
    if key is None:
        return None
    with get_services().storage.open_object(key) as stream:
        return stream.read()
