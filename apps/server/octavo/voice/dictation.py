"""Turns a short recording into text for the composer. The audio is not stored."""

from datetime import date, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import delete
from werkzeug.datastructures import FileStorage

from octavo.accounts.models import User
from octavo.audio.results import SplitAudio
from octavo.capabilities import require_capability
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.providers.media_settings import TranscriptionSettings
from octavo.providers.transport import AbortSignal
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_attempt, record_attempt
from octavo.revisions import find_owned_row, increment_revision
from octavo.services import get_settings
from octavo.transcripts.transcription import split_recording, transcribe_chunks
from octavo.voice.models import Dictation

MAX_DICTATION_SECONDS = 60
# A recorder that is stopped at the limit writes slightly more.
DURATION_TOLERANCE_SECONDS = 2
MAX_ACCEPTED_SECONDS = MAX_DICTATION_SECONDS + DURATION_TOLERANCE_SECONDS
DICTATION_LIFETIME = timedelta(hours=1)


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


def _find_duplicate(user_id: UUID, dictation_id: UUID | None) -> Dictation | None:
    return find_owned_row(Dictation, user_id, dictation_id) if dictation_id else None


def transcribe_dictation(user: User, dictation_id: UUID | None, file: FileStorage) -> str:
    """Return the recording's text. A repeat of `dictation_id` returns the first text for free."""
    settings = require_capability(get_settings().transcription)
    with TemporaryDirectory(prefix="octavo-audio-") as directory:
        audio = _decode_recording(settings, file, Path(directory))
        increment_revision(user.id)
        if duplicate := _find_duplicate(user.id, dictation_id):
            db.session.commit()
            return duplicate.text
        attempted_on = record_attempt(user, QuotaType.DICTATION)
        db.session.commit()
        text = transcribe_chunks(settings, audio.chunks, AbortSignal(), lambda _fraction: None).text
    return _charge_once(user, dictation_id, text, attempted_on)


def _charge_once(user: User, dictation_id: UUID | None, text: str, attempted_on: date) -> str:
    """Return `text`, or that of a concurrent duplicate which finished first."""
    increment_revision(user.id)
    duplicate = _find_duplicate(user.id, dictation_id)
    if duplicate is None:
        charge_attempt(user, QuotaType.DICTATION, attempted_on)
        if dictation_id:
            db.session.add(Dictation(user_id=user.id, id=dictation_id, text=text))
    db.session.commit()
    return duplicate.text if duplicate else text


def delete_expired_dictations() -> None:
    cutoff = get_utc_now() - DICTATION_LIFETIME
    db.session.execute(delete(Dictation).where(Dictation.created_at < cutoff))
    db.session.commit()
