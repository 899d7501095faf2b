"""Storage and lifetime of photos."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlalchemy import select

from octavo.database import db, get_utc_now
from octavo.media.models import Photo, build_photo_key
from octavo.revisions import AccountDeletedError, find_owned_row, get_owned_row, increment_revision
from octavo.services import get_services

UNUSED_PHOTO_LIFETIME = timedelta(days=1)


def get_photo_url(user_id: UUID, photo_id: UUID) -> str:
    return get_services().storage.create_signed_url(build_photo_key(user_id, photo_id))


def read_photo(user_id: UUID, photo_id: UUID) -> bytes:
    with get_services().storage.open_object(build_photo_key(user_id, photo_id)) as stream:
        return stream.read()


def store_photo(user_id: UUID, photo_id: UUID, jpeg: bytes) -> Photo:
    width, height = Image.open(BytesIO(jpeg)).size
    key = build_photo_key(user_id, photo_id)
    get_services().storage.upload_stream(key, BytesIO(jpeg), "image/jpeg")
    increment_revision(user_id)
    photo = find_owned_row(Photo, user_id, photo_id)
    if photo is None:
        expires_at = get_utc_now() + UNUSED_PHOTO_LIFETIME
        photo = Photo(
            user_id=user_id, id=photo_id, width=width, height=height, expires_at=expires_at
        )
        db.session.add(photo)
    db.session.commit()
    return photo


def retain_photos(user_id: UUID, photo_ids: Iterable[UUID]) -> None:
    """Keep photos until they are released. Call it under the user's lock; raises 404."""
    for photo_id in photo_ids:
        photo = get_owned_row(Photo, user_id, photo_id)
        photo.reference_count += 1
        photo.expires_at = None
        db.session.flush()


def release_photos(user_id: UUID, photo_ids: Iterable[UUID]) -> None:
    """Undo `retain_photos`. A photo without references is deleted by the next sweep."""
    for photo_id in photo_ids:
        photo = get_owned_row(Photo, user_id, photo_id)
        photo.reference_count -= 1
        if photo.reference_count == 0:
            photo.expires_at = get_utc_now()
        db.session.flush()


def delete_expired_photos() -> None:
    query = select(Photo.user_id, Photo.id).where(Photo.expires_at <= get_utc_now())
    for user_id, photo_id in db.session.execute(query).all():
        with suppress(AccountDeletedError):
            _delete_photo_if_unreferenced(user_id, photo_id)


def _delete_photo_if_unreferenced(user_id: UUID, photo_id: UUID) -> None:
    increment_revision(user_id)
    photo = find_owned_row(Photo, user_id, photo_id)
    if photo is None or photo.reference_count > 0:
        db.session.commit()
        return
    db.session.delete(photo)
    db.session.commit()
    get_services().storage.delete_object(build_photo_key(user_id, photo_id))
