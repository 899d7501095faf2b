from uuid import UUID

from octavo.errors import ApiError, ErrorCode
from octavo.jobs.results import delete_result
from octavo.media.models import MediaItem, MediaType
from octavo.revisions import EntityType, Tombstone, get_owned_row


def get_library_image(user_id: UUID, media_id: UUID) -> MediaItem:
    item = get_owned_row(MediaItem, user_id, media_id)
    if item.type != MediaType.IMAGE:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, f"expected an image, got type={item.type}")
    return item


def delete_media_item(user_id: UUID, media_id: UUID) -> Tombstone:
    return delete_result(MediaItem, EntityType.MEDIA, user_id, media_id)
