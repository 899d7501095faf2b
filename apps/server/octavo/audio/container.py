import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer

from octavo.errors import ApiError, ErrorCode

# Playlist and concatenation demuxers are left out: they make FFmpeg open other files and URLs.
_DEMUXERS = "mp3,mov,wav,aac,flac,ogg,matroska"
# FFmpeg raises the same error for an unknown format and for a damaged file of a known one.
_SIGNATURE_PATTERN = re.compile(rb"....ftyp|RIFF....WAVE|ID3|fLaC|OggS", re.DOTALL)


@contextmanager
def open_container(path: Path) -> Iterator[InputContainer]:
    """Open an audio or video file, whose format is detected from its content."""
    try:
        with av.open(path, container_options={"format_whitelist": _DEMUXERS}) as container:
            yield container
    except av.FFmpegError as error:
        code = ErrorCode.FILE_DAMAGED if _has_known_signature(path) else ErrorCode.UNSUPPORTED_FILE
        raise ApiError(code) from error


def _has_known_signature(path: Path) -> bool:
    with path.open("rb") as file:
        return _SIGNATURE_PATTERN.match(file.read(12)) is not None


def get_audio_stream(container: InputContainer) -> AudioStream:
    if not container.streams:
        raise ApiError(ErrorCode.FILE_DAMAGED)
    if not container.streams.audio:
        raise ApiError(ErrorCode.NO_AUDIO_TRACK)
    stream = container.streams.audio[0]
    if stream.codec_context is None:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE)
    return stream
