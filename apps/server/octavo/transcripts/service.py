import math
from functools import partial
from pathlib import Path, PurePosixPath
from tempfile import NamedTemporaryFile
from uuid import UUID

from werkzeug.datastructures import FileStorage

from octavo.accounts.auth import require_ai_consent
from octavo.accounts.models import User
from octavo.audio.process import measure_duration
from octavo.capabilities import require_capability
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.events import publish_change
from octavo.file_names import get_display_name
from octavo.jobs.models import Job, JobType
from octavo.jobs.results import delete_result
from octavo.jobs.service import JobRequest, find_submitted_job, submit_job
from octavo.quota.models import QuotaType
from octavo.quota.service import check_quota
from octavo.retrieval.indexing import delete_index
from octavo.revisions import EntityType, Tombstone, get_owned_row, increment_revision
from octavo.search_terms import build_search_terms
from octavo.services import get_services, get_settings
from octavo.transcripts.builders import build_transcript_source
from octavo.transcripts.handler import TranscriptionInput, build_upload_key
from octavo.transcripts.models import Transcript
from octavo.transcripts.schemas import MAX_AUDIO_MINUTES, CreateTranscriptRequest

# MP3 and AAC encoders pad a recording, which must not add a minute to its cost.
ENCODER_PADDING_SEC = 0.25


def calculate_cost_minutes(duration_sec: float) -> int:
    return max(1, math.ceil((duration_sec - ENCODER_PADDING_SEC) / 60))


def submit_transcription(user: User, request: CreateTranscriptRequest) -> Job:
    if job := find_submitted_job(user.id, request.id):
        return job
    require_ai_consent(user)
    require_capability(get_settings().transcription)
    db.session.commit()
    with NamedTemporaryFile(prefix="octavo-audio-") as upload_file:
        request.file.save(upload_file.name)
        full_duration_sec = measure_duration(Path(upload_file.name))
        duration_sec = min(full_duration_sec, 60 * (request.max_minutes or math.inf))
        cost_minutes = calculate_cost_minutes(duration_sec)
        _check_cost(user, request.id, cost_minutes, full_duration_sec)
        key = build_upload_key(user.id, request.id)
        get_services().storage.upload_stream(key, upload_file, "application/octet-stream")
    job_input = TranscriptionInput(upload_job_id=request.id, duration_sec=duration_sec)
    return submit_job(
        user,
        JobRequest(
            id=request.id,
            type=JobType.TRANSCRIPTION,
            title=request.title or _derive_title(request.file),
            input=job_input.model_dump(mode="json"),
            quota_cost=cost_minutes,
        ),
    )


def _check_cost(user: User, job_id: UUID, cost_minutes: int, full_duration_sec: float) -> None:
    """Refuse before the audio is stored, with the duration that the app needs to offer a part."""
    details = {"durationSec": round(full_duration_sec, 2)}
    if cost_minutes > MAX_AUDIO_MINUTES:
        raise ApiError(
            ErrorCode.AUDIO_TOO_LONG, details=details | {"maxMinutes": MAX_AUDIO_MINUTES}
        )
    try:
        check_quota(user, QuotaType.TRANSCRIPTION_MINUTE, cost_minutes)
    except ApiError as error:
        # A concurrent duplicate of this request may be what used the quota.
        if find_submitted_job(user.id, job_id) is None:
            error.details |= details
            raise
    db.session.commit()


def _derive_title(upload: FileStorage) -> str:
    return PurePosixPath(get_display_name(upload)).stem or get_utc_now().date().isoformat()


def rename_transcript(user_id: UUID, transcript_id: UUID, title: str) -> Transcript:
    revision = increment_revision(user_id)
    transcript = get_owned_row(Transcript, user_id, transcript_id)
    transcript.title, transcript.revision = title, revision
    transcript.search_terms = build_search_terms(user_id, title)
    db.session.commit()
    publish_change(user_id)
    return transcript


def delete_transcript(user_id: UUID, transcript_id: UUID) -> Tombstone:
    delete_dependents = partial(delete_index, build_transcript_source(user_id, transcript_id))
    return delete_result(
        Transcript, EntityType.TRANSCRIPT, user_id, transcript_id, delete_dependents
    )
