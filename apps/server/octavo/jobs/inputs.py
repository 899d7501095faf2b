"""The input of each job type that `POST /jobs` accepts."""

from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import model_validator

from octavo.schemas import ApiModel, TextLimits

Prompt = Annotated[str, TextLimits(max_length=1000)]
MAX_LYRICS_LENGTH = 3000


class AspectRatio(StrEnum):
    SQUARE = "1:1"
    PORTRAIT = "3:4"
    LANDSCAPE = "4:3"
    TALL = "9:16"
    WIDE = "16:9"

    @property
    def sides(self) -> tuple[int, int]:
        width, height = self.split(":")
        return int(width), int(height)


class ImageStyle(StrEnum):
    PHOTO = "photo"
    POSTER = "poster"
    NEON = "neon"
    NIGHT = "night"
    WATERCOLOR = "watercolor"
    ANIME = "anime"
    AVATAR = "avatar"


class Genre(StrEnum):
    POP = "pop"
    ROCK = "rock"
    HIP_HOP = "hip_hop"
    LO_FI = "lo_fi"
    JAZZ = "jazz"
    ELECTRONIC = "electronic"
    FOLK = "folk"
    CLASSICAL = "classical"


class SourceImageInput(ApiModel):
    """Names an uploaded photo or an image in the library, but not both."""

    photo_id: UUID | None = None
    source_media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_single_source(self) -> Self:
        if self.photo_id and self.source_media_id:
            raise ValueError("photoId and sourceMediaId must not both be set")
        return self


class ImageInput(ApiModel):
    prompt: Prompt
    aspect_ratio: AspectRatio
    style: ImageStyle | None = None


class ImageEditInput(ImageInput, SourceImageInput):
    @model_validator(mode="after")
    def validate_has_source(self) -> Self:
        if not (self.photo_id or self.source_media_id):
            raise ValueError("photoId or sourceMediaId is required")
        return self


class VideoInput(SourceImageInput):
    prompt: Prompt
    duration_sec: Literal[5, 10]
    aspect_ratio: Literal["16:9", "9:16"]


class MusicInput(ApiModel):
    prompt: Annotated[str, TextLimits(max_length=500)]
    lyrics: Annotated[str, TextLimits(min_length=0, max_length=MAX_LYRICS_LENGTH)] | None = None
    genre: Genre | None = None
    is_instrumental: bool = False
