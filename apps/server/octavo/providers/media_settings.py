from typing import Annotated

from pydantic import Field

from octavo.providers.settings import ProviderSettings

Size = Annotated[str, Field(pattern=r"^\d+x\d+$")]


class ImageSettings(ProviderSettings):
    read_timeout_seconds: float = Field(default=180, gt=0)
    # The size to request for each aspect ratio. The result is cropped to the exact ratio.
    sizes: dict[str, Size] = Field(
        default={
            "1:1": "1024x1024",
            "3:4": "864x1152",
            "4:3": "1152x864",
            "9:16": "864x1536",
            "16:9": "1536x864",
        }
    )
    # Some services return URLs unless asked for base64, and others reject `response_format`.
    request_base64: bool = False


class VideoSettings(ProviderSettings):
    sizes: dict[str, Size] = Field(default={"16:9": "1280x720", "9:16": "720x1280"})
    min_poll_interval_seconds: float = Field(default=2, gt=0)
    max_poll_interval_seconds: float = Field(default=15, gt=0)


class MusicSettings(ProviderSettings):
    # The service answers only when the whole song is rendered.
    read_timeout_seconds: float = Field(default=480, gt=0)
    response_format: str = "mp3"
    # For services that take one prompt and ignore `instructions`.
    merge_style_into_input: bool = False


class TranscriptionSettings(ProviderSettings):
    read_timeout_seconds: float = Field(default=120, gt=0)
    # False for models that answer in `json` only: short chunks then become the segments.
    has_timestamps: bool = True
    # 600 seconds of 16 kHz WAV is 19 MB, within the usual limit of 25 MB.
    max_chunk_seconds: float = Field(default=60, ge=2, le=600)
    max_concurrent_request_count: int = Field(default=10, ge=1)
