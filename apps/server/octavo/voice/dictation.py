"""Turns a short recording into text for the composer. Neither is stored."""

from pathlib import Path
from tempfile import TemporaryDirectory

from werkzeug.datastructures import FileStorage

from octavo.accounts.models import User
from octavo.audio.results import SplitAudio
from octavo.capabilities import require_capability
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.providers.media_settings import TranscriptionSettings
from octavo.providers.transport import AbortSignal
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_attempt, record_attempt
from octavo.revisions import increment_revision
from octavo.services import get_settings
from octavo.transcripts.transcription import split_recording, transcribe_chunks

MAX_DICTATION_SECONDS = 60
# A recorder that is stopped at the limit writes slightly more.
DURATION_TOLERANCE_SECONDS = 2
MAX_ACCEPTED_SECONDS = MAX_DICTATION_SECONDS + DURATION_TOLERANCE_SECONDS


def _decode_recording(
    settings: TranscriptionSettings, file: FileStorage, directory: Path
) -> SplitAudio:
    path = directory / "upload"
    file.save(path)
    # Decoding one second past the limit reveals a longer recording without a second process.
    audio = split_recording(settings, path, MAX_ACCEPTED_SECONDS + 1, directory)
    if audio.duration_sec > MAX_ACCEPTED_SECONDS:
        raise ApiError(ErrorCode.AUDIO_TOO_LONG, details={"maxSec": MAX_DICTATION_SECONDS})
    return audio


def transcribe_dictation(user: User, file: FileStorage) -> str:
    settings = require_capability(get_settings().transcription)
    with TemporaryDirectory(prefix="octavo-audio-") as directory:
        audio = _decode_recording(settings, file, Path(directory))
        increment_revision(user.id)
        attempted_on = record_attempt(user, QuotaType.DICTATION)
        db.session.commit()
        text = transcribe_chunks(settings, audio.chunks, AbortSignal(), lambda _fraction: None).text
    increment_revision(user.id)
    charge_attempt(user, QuotaType.DICTATION, attempted_on)
    db.session.commit()
    return text
