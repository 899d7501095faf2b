"""The client of music models served at `POST /audio/speech`."""

from pathlib import Path

from octavo.providers.http import copy_body, send_request
from octavo.providers.media_settings import MusicSettings
from octavo.providers.transport import AbortSignal

MAX_SONG_DURATION_SEC = 180
MAX_SONG_BYTES = 100 * 1024 * 1024
_TOKENS_PER_SECOND = 25


def generate_song(
    settings: MusicSettings,
    style: str,
    lyrics: str | None,
    output_path: Path,
    abort_signal: AbortSignal,
) -> None:
    """Write a song to `output_path`. Without `lyrics` it is instrumental."""
    if lyrics is None:
        lyrics, style = "[Instrumental]", f"{style}, instrumental, no vocals"
    body = {
        "model": settings.model,
        "max_new_tokens": MAX_SONG_DURATION_SEC * _TOKENS_PER_SECOND,
        "response_format": settings.response_format,
    }
    if settings.merge_style_into_input:
        body["input"] = f"{style}\n\n{lyrics}"
    else:
        body |= {"input": lyrics, "instructions": style}
    response = send_request(settings, "POST", "/audio/speech", json=body, abort_signal=abort_signal)
    with output_path.open("wb") as output_file:
        copy_body(response, output_file, MAX_SONG_BYTES)
