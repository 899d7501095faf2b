from datetime import datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from octavo.schemas import ApiModel, TextLimits

MAX_AUDIO_MB = 100
MAX_AUDIO_MINUTES = 60
MAX_TITLE_LENGTH = 200

Title = Annotated[str, TextLimits(max_length=MAX_TITLE_LENGTH)]


class TranscriptSchema(ApiModel):
    id: UUID
    revision: int
    title: str
    language: str | None = Field(description="An ISO 639 code, if the provider reported one.")
    duration_sec: float
    remote_url: str = Field(description="The audio, as M4A.")
    waveform: list[int] = Field(description="Bar heights from 0 to 100.")
    preview: str = Field(description="The first words of the transcript.")
    created_at: datetime


class TranscriptSegment(ApiModel):
    start_sec: float
    end_sec: float
    text: str


class TranscriptSegmentList(ApiModel):
    items: list[TranscriptSegment]


class CreateTranscriptRequest(ApiModel):
    id: UUID
    file: UploadFile = Field(
        description=f"Audio or video of at most {MAX_AUDIO_MB} MB and {MAX_AUDIO_MINUTES} minutes."
    )
    title: Title | None = Field(default=None, description="Defaults to the file's name.")
    max_minutes: int | None = Field(
        default=None,
        ge=1,
        le=MAX_AUDIO_MINUTES,
        description="Transcribe, and charge for, only this many minutes from the start.",
    )


class RenameTranscriptRequest(ApiModel):
    title: Title
