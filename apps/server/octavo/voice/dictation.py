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
from octavo.quota.service import charge_quota, refund_quota
from octavo.revisions import increment_revision
from octavo.services import get_settings
from octavo.transcripts.transcription import transcribe_file

MAX_DICTATION_SECONDS = 60
# A recorder that is stopped at the limit writes slightly more.
DURATION_TOLERANCE_SECONDS = 2
MAX_ACCEPTED_SECONDS = MAX_DICTATION_SECONDS + DURATION_TOLERANCE_SECONDS


def _charge_and_transcribe(user: User, path: Path) -> str:
    increment_revision(user.id)
    charged_on = charge_quota(user, QuotaType.DICTATION)
    db.session.commit()
    try:
        return transcribe_file(path, MAX_ACCEPTED_SECONDS).text
    except Exception:
        increment_revision(user.id)
        refund_quota(user.id, QuotaType.DICTATION, 1, charged_on)
        db.session.commit()
        raise


def transcribe_dictation(user: User, file: FileStorage) -> str:
    require_capability(get_settings().transcription)
    with NamedTemporaryFile() as temporary_file:
        path = Path(temporary_file.name)
        file.save(path)
        if measure_audio_duration(path) > MAX_ACCEPTED_SECONDS:
            raise ApiError(ErrorCode.AUDIO_TOO_LONG, details={"maxSec": MAX_DICTATION_SECONDS})
        return _charge_and_transcribe(user, path)
