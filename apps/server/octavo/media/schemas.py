from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from octavo.jobs.inputs import AspectRatio, Genre, ImageStyle
from octavo.media.models import MediaType
from octavo.schemas import ApiModel

MAX_PHOTO_MB = 25


class MediaItemSchema(ApiModel):
    id: UUID
    revision: int
    job_id: UUID | None
    type: MediaType
    remote_url: str
    mime_type: str
    thumbnail_url: str | None
    thumbhash: str | None = Field(description="A base64 ThumbHash of the image or video.")
    title: str | None
    prompt: str
    lyrics: str | None
    style: ImageStyle | None
    genre: Genre | None
    aspect_ratio: AspectRatio | None
    duration_sec: float | None
    width: int | None
    height: int | None
    waveform: list[int] | None = Field(description="Bar heights from 0 to 100.")
    created_at: datetime


class PhotoSchema(ApiModel):
    id: UUID
    remote_url: str
    width: int
    height: int


class CreatePhotoRequest(ApiModel):
    id: UUID
    file: UploadFile = Field(
        description=f"JPEG, PNG, WebP, HEIC, AVIF or GIF, to {MAX_PHOTO_MB} MB."
    )


class CopyPhotoRequest(ApiModel):
    id: UUID = Field(description="The ID of the new photo.")
