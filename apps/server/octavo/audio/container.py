from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer

from octavo.errors import ApiError, ErrorCode

# Playlist and concatenation demuxers are left out: they make FFmpeg open other files and URLs.
_DEMUXERS = "mp3,mov,wav,aac,flac,ogg,matroska"


@contextmanager
def open_container(path: Path) -> Iterator[InputContainer]:
    """Open an audio or video file, whose format is detected from its content."""
    try:
        with av.open(
            path, container_options={"format_whitelist": _DEMUXERS}, metadata_errors="ignore"
        ) as container:
            yield container
    except av.FFmpegError as error:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE) from error


def get_audio_stream(container: InputContainer) -> AudioStream:
    if not container.streams.audio:
        raise ApiError(ErrorCode.NO_SPEECH)
    stream = container.streams.audio[0]
    if stream.codec_context is None:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE)
    return stream
