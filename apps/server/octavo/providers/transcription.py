"""The client of `POST /audio/transcriptions`."""

from pydantic import BaseModel, FiniteFloat

from octavo.providers.http import request_json
from octavo.providers.media_settings import TranscriptionSettings
from octavo.providers.payloads import parse_payload
from octavo.providers.transport import AbortSignal


class RecognizedSegment(BaseModel):
    start: FiniteFloat
    end: FiniteFloat
    text: str


class _Language(BaseModel):
    code: str


class Recognition(BaseModel):
    text: str
    segments: list[RecognizedSegment] | None = None
    language: str | None = None
    languages: list[_Language] | None = None

    @property
    def language_label(self) -> str | None:
        """The language as the service names it: a code or an English name."""
        return self.languages[0].code if self.languages else self.language


def recognize_speech(
    settings: TranscriptionSettings, wav_audio: bytes, abort_signal: AbortSignal
) -> Recognition:
    fields = {"model": settings.model, "response_format": "json"}
    if settings.has_timestamps:
        fields |= {"response_format": "verbose_json", "timestamp_granularities[]": "segment"}
    payload = request_json(
        settings,
        "POST",
        "/audio/transcriptions",
        data=fields,
        files={"file": ("audio.wav", wav_audio, "audio/wav")},
        abort_signal=abort_signal,
    )
    return parse_payload(Recognition, payload)
