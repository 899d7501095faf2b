from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from octavo.errors import ErrorCode
from octavo.jobs.inputs import (
    AspectRatio,
    Genre,
    ImageEditInput,
    ImageInput,
    ImageStyle,
    MusicInput,
    VideoInput,
)
from octavo.jobs.models import JobStatus, JobType, StoredInput
from octavo.schemas import ApiModel


class JobInput(ApiModel):
    """What the user entered. A field that the job's type does not have is null."""

    prompt: str | None
    aspect_ratio: AspectRatio | None
    style: ImageStyle | None
    duration_sec: float | None
    genre: Genre | None
    lyrics: str | None
    is_instrumental: bool | None
    photo_id: UUID | None
    source_media_id: UUID | None

    @model_validator(mode="before")
    @classmethod
    def fill_absent_fields(cls, stored_input: StoredInput) -> StoredInput:
        return dict.fromkeys(cls.model_fields) | stored_input


class JobSchema(ApiModel):
    id: UUID
    revision: int
    type: JobType
    status: JobStatus
    title: str
    input: JobInput
    progress: float | None = Field(description="From 0 to 1, or null while it is unknown.")
    error: ErrorCode | None
    quota_cost: int
    result_id: UUID | None = Field(description="Set on success, until the result is deleted.")
    can_retry: bool
    created_at: datetime
    finished_at: datetime | None


class ImageJobRequest(ApiModel):
    id: UUID
    type: Literal["image"]
    input: ImageInput


class ImageEditJobRequest(ApiModel):
    id: UUID
    type: Literal["image_edit"]
    input: ImageEditInput


class VideoJobRequest(ApiModel):
    id: UUID
    type: Literal["video"]
    input: VideoInput


class MusicJobRequest(ApiModel):
    id: UUID
    type: Literal["music"]
    input: MusicInput


class CreateJobRequest(RootModel[object]):
    root: Annotated[
        ImageJobRequest | ImageEditJobRequest | VideoJobRequest | MusicJobRequest,
        Field(discriminator="type"),
    ]


class RetryJobRequest(ApiModel):
    id: UUID = Field(description="The ID of the new job.")
