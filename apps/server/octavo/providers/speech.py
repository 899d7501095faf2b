"""The client of `POST /audio/speech`."""

from octavo.providers.errors import ProviderError
from octavo.providers.http import read_body, send_request
from octavo.providers.settings import SpeechSettings

MAX_INPUT_LENGTH = 4096
MAX_AUDIO_BYTES = 16 * 1024 * 1024


def synthesize_speech(settings: SpeechSettings, text: str, voice: str) -> bytes:
    """Return `text`, of at most MAX_INPUT_LENGTH characters, as MP3."""
    body = {"model": settings.model, "input": text, "voice": voice, "response_format": "mp3"}
    audio = read_body(send_request(settings, "POST", "/audio/speech", json=body), MAX_AUDIO_BYTES)
    if not _is_mp3(audio):
        raise ProviderError("Speech response is not MP3")
    return audio


def _is_mp3(audio: bytes) -> bool:
    has_frame_sync = len(audio) > 1 and audio[0] == 0xFF and audio[1] >= 0xE0
    return has_frame_sync or audio.startswith(b"ID3")
