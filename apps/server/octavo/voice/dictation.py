"""Turns a short recording into text for the composer. Neither is stored."""

from pathlib import Path
from tempfile import NamedTemporaryFile

from werkzeug.datastructures import FileStorage

from octavo.accounts.models import User
from octavo.audio.probe import measure_audio_duration
from octavo.capabilities import require_capability
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_attempt, record_attempt
from octavo.revisions import increment_revision
from octavo.services import get_settings
from octavo.transcripts.transcription import transcribe_file

MAX_DICTATION_SECONDS = 60
# A recorder that is stopped at the limit writes slightly more.
DURATION_TOLERANCE_SECONDS = 2
MAX_ACCEPTED_SECONDS = MAX_DICTATION_SECONDS + DURATION_TOLERANCE_SECONDS


def _transcribe_and_charge(user: User, path: Path) -> str:
    increment_revision(user.id)
    attempted_on = record_attempt(user, QuotaType.DICTATION)
    db.session.commit()
    text = transcribe_file(path, MAX_ACCEPTED_SECONDS).text
    increment_revision(user.id)
    charge_attempt(user, QuotaType.DICTATION, attempted_on)
    db.session.commit()
    return text


def transcribe_dictation(user: User, file: FileStorage) -> str:
    require_capability(get_settings().transcription)
    with NamedTemporaryFile() as temporary_file:
        path = Path(temporary_file.name)
        file.save(path)
        if measure_audio_duration(path) > MAX_ACCEPTED_SECONDS:
            raise ApiError(ErrorCode.AUDIO_TOO_LONG, details={"maxSec": MAX_DICTATION_SECONDS})
        return _transcribe_and_charge(user, path)
