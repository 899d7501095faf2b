import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from octavo.jobs.inputs import AspectRatio, Genre, ImageStyle
from octavo.revisions import OwnedRow, SyncedRow
from octavo.search_terms import SearchableMixin, build_search_index
from octavo.services import get_services
from octavo.storage import build_row_prefix


class MediaType(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    SONG = "song"


class MediaItem(SearchableMixin, SyncedRow):
    __tablename__ = "media_items"
    __table_args__ = (build_search_index(__tablename__),)

    job_id: Mapped[uuid.UUID | None]
    type: Mapped[MediaType]
    file_key: Mapped[str]
    mime_type: Mapped[str]
    prompt: Mapped[str]
    duration_sec: Mapped[float | None]

    # Images and videos.
    thumbnail_key: Mapped[str | None]
    thumbhash: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    aspect_ratio: Mapped[AspectRatio | None]
    style: Mapped[ImageStyle | None]

    # Songs.
    title: Mapped[str | None]
    lyrics: Mapped[str | None]
    genre: Mapped[Genre | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))

    @property
    def remote_url(self) -> str:
        return get_services().storage.create_signed_url(self.file_key)

    @property
    def thumbnail_url(self) -> str | None:
        return self.thumbnail_key and get_services().storage.create_signed_url(self.thumbnail_key)


class Photo(OwnedRow):
    """An uploaded picture: the source of an edit, an avatar or a chat attachment."""

    __tablename__ = "photos"

    width: Mapped[int]
    height: Mapped[int]
    # The number of messages and characters that show the photo.
    reference_count: Mapped[int] = mapped_column(default=0)
    # Set while `reference_count` is 0.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def remote_url(self) -> str:
        return get_services().storage.create_signed_url(build_photo_key(self.user_id, self.id))


def build_photo_key(user_id: uuid.UUID, photo_id: uuid.UUID) -> str:
    return f"{build_row_prefix(user_id, Photo.__tablename__, photo_id)}photo.jpg"
