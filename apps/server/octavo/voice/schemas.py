from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from octavo.schemas import ApiModel
from octavo.voice.voices import VoiceId


class VoiceSchema(ApiModel):
    id: VoiceId
    name: str


class VoiceList(ApiModel):
    items: list[VoiceSchema]


class VoicePreview(ApiModel):
    url: str


class CreateSpeechSegmentRequest(ApiModel):
    segment_index: int = Field(default=0, ge=0)


class SpeechSegment(ApiModel):
    """`url` is null when `segmentIndex` is not below `segmentCount`."""

    url: str | None
    segment_count: int


class CreateDictationRequest(ApiModel):
    id: UUID | None = Field(
        default=None,
        description="A repeat within an hour returns the first text and is not charged.",
    )
    file: UploadFile


class DictationSchema(ApiModel):
    text: str
