from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from pydantic import BaseModel

from octavo.accounts.models import User
from octavo.audio.process import join_speech
from octavo.capabilities import require_capability
from octavo.jobs.handlers import JobContext, JobHandler, JobResult
from octavo.jobs.models import Job, JobType, StoredInput
from octavo.quota.models import QuotaType
from octavo.services import get_services, get_settings
from octavo.storage import build_row_prefix
from octavo.task_queue import SLOW_QUEUE
from octavo.transcripts.builders import build_transcript_source, prepare_transcript
from octavo.transcripts.models import Transcript
from octavo.transcripts.transcription import split_recording, transcribe_chunks


class TranscriptionInput(BaseModel):
    # The job under whose storage prefix the audio was uploaded. Retries share that upload.
    upload_job_id: UUID
    # The length that was charged for. No audio after it is decoded.
    duration_sec: float


def build_upload_key(user_id: UUID, upload_job_id: UUID) -> str:
    return build_row_prefix(user_id, Job.__tablename__, upload_job_id) + "audio"


class TranscriptionHandler(JobHandler):
    job_type = JobType.TRANSCRIPTION
    quota_type = QuotaType.TRANSCRIPTION_MINUTE
    queue = SLOW_QUEUE

    def validate(self, user: User, job_input: StoredInput) -> None:
        require_capability(get_settings().transcription)

    def run(self, context: JobContext) -> JobResult:
        settings = require_capability(get_settings().transcription)
        job_input = TranscriptionInput.model_validate(context.input)
        directory = context.temporary_directory
        upload_path, playback_path = directory / "upload", directory / "playback.m4a"
        upload_key = build_upload_key(context.user_id, job_input.upload_job_id)
        get_services().storage.download_file(upload_key, upload_path)
        audio = split_recording(settings, upload_path, job_input.duration_sec, directory)
        # Encoding overlaps the wait for the provider.
        with ThreadPoolExecutor(1) as executor:
            encoding = executor.submit(join_speech, audio, playback_path)
            transcription = transcribe_chunks(
                settings, audio.chunks, context.abort_signal, context.report_progress
            )
            encoding.result()
        source = build_transcript_source(context.user_id, context.job_id)
        add_rows = prepare_transcript(source, context.title, audio, transcription, playback_path)
        return JobResult(context.job_id, add_rows)

    def release_intermediates(self, job: Job) -> None:
        job_input = TranscriptionInput.model_validate(job.input)
        key = build_upload_key(job.user_id, job_input.upload_job_id)
        get_services().storage.delete_object(key)

    def release_resources(self, job: Job) -> None:
        prefix = build_row_prefix(job.user_id, Transcript.__tablename__, job.id)
        get_services().storage.delete_prefix(prefix)
