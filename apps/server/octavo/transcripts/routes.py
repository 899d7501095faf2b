from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.jobs.schemas import JobSchema
from octavo.revisions import TombstoneSchema, get_owned_row
from octavo.transcripts import service
from octavo.transcripts.models import Transcript
from octavo.transcripts.schemas import (
    MAX_AUDIO_MB,
    CreateTranscriptRequest,
    RenameTranscriptRequest,
    TranscriptSchema,
    TranscriptSegmentList,
)
from octavo.uploads import accept_upload

blueprint = APIBlueprint("transcripts", __name__)


@blueprint.post("/transcripts")
@blueprint.auth_required(auth)
@accept_upload(max_mb=MAX_AUDIO_MB)
@blueprint.input(CreateTranscriptRequest, location="files", arg_name="body")
@blueprint.output(JobSchema, 202)
def create_transcript(body: CreateTranscriptRequest) -> JobSchema:
    """Transcribe a recording, at a cost of its measured length rounded up to a minute.

    The details of a 402 or `audio_too_long` response include `durationSec`.
    """
    return JobSchema.model_validate(service.submit_transcription(get_current_user(), body))


@blueprint.get("/transcripts/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TranscriptSchema)
def get_transcript(id: UUID) -> TranscriptSchema:
    """Read a transcript with a freshly signed URL."""
    return TranscriptSchema.model_validate(get_owned_row(Transcript, get_current_user().id, id))


@blueprint.get("/transcripts/<uuid:id>/segments")
@blueprint.auth_required(auth)
@blueprint.output(TranscriptSegmentList)
def list_transcript_segments(id: UUID) -> TranscriptSegmentList:
    transcript = get_owned_row(Transcript, get_current_user().id, id)
    return TranscriptSegmentList.model_validate({"items": transcript.segments})


@blueprint.patch("/transcripts/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.input(RenameTranscriptRequest, arg_name="body")
@blueprint.output(TranscriptSchema)
def rename_transcript(id: UUID, body: RenameTranscriptRequest) -> TranscriptSchema:
    return TranscriptSchema.model_validate(
        service.rename_transcript(get_current_user().id, id, body.title)
    )


@blueprint.delete("/transcripts/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_transcript(id: UUID) -> TombstoneSchema:
    return TombstoneSchema.model_validate(service.delete_transcript(get_current_user().id, id))
