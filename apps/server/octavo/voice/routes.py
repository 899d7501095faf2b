from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user, require_ai_consent
from octavo.capabilities import require_capability
from octavo.characters.catalog import load_catalog_text
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.rate_limits import enforce_rate_limit
from octavo.services import get_settings
from octavo.uploads import accept_upload
from octavo.voice import narration
from octavo.voice.dictation import transcribe_dictation
from octavo.voice.schemas import (
    CreateDictationRequest,
    CreateSpeechSegmentRequest,
    DictationSchema,
    SpeechSegment,
    VoiceList,
    VoicePreview,
    VoiceSchema,
)
from octavo.voice.synthesis import get_speech_url
from octavo.voice.voices import VoiceId

# Previews and later segments are free, so quota alone does not bound the provider calls.
SPEECH_RATE_LIMIT = "60/minute"
MAX_DICTATION_MB = 20

blueprint = APIBlueprint("voice", __name__)


@blueprint.get("/voices")
@blueprint.auth_required(auth)
@blueprint.output(VoiceList)
def list_voices() -> VoiceList:
    return VoiceList(items=[VoiceSchema(id=voice, name=voice.title()) for voice in VoiceId])


@blueprint.get("/voices/<id>/preview")
@blueprint.auth_required(auth)
@blueprint.output(VoicePreview)
def get_voice_preview(id: str) -> VoicePreview:
    """Return a fixed sentence in the user's language. All users share the stored audio."""
    if id not in list(VoiceId):
        raise ApiError(ErrorCode.NOT_FOUND, "The voice was not found")
    user = get_current_user()
    settings = require_capability(get_settings().speech)
    enforce_rate_limit(SPEECH_RATE_LIMIT, "speech", str(user.id))
    text = load_catalog_text(user.locale).voice_preview
    # Release the database connection before the provider call.
    db.session.commit()
    return VoicePreview(url=get_speech_url(settings, f"voices/{user.locale}/", text, VoiceId(id)))


@blueprint.post("/messages/<uuid:id>/speech")
@blueprint.auth_required(auth)
@blueprint.input(CreateSpeechSegmentRequest, arg_name="body")
@blueprint.output(SpeechSegment)
def create_speech_segment(id: UUID, body: CreateSpeechSegmentRequest) -> SpeechSegment:
    """Synthesize one segment of an answer in its character's voice."""
    user = get_current_user()
    require_ai_consent(user)
    enforce_rate_limit(SPEECH_RATE_LIMIT, "speech", str(user.id))
    return narration.create_speech_segment(user, id, body.segment_index)


@blueprint.post("/dictations")
@blueprint.auth_required(auth)
@accept_upload(max_mb=MAX_DICTATION_MB, is_stored=False)
@blueprint.input(CreateDictationRequest, location="files", arg_name="body")
@blueprint.output(DictationSchema)
def create_dictation(body: CreateDictationRequest) -> DictationSchema:
    """Transcribe a recording of at most 60 seconds."""
    user = get_current_user()
    require_ai_consent(user)
    return DictationSchema(text=transcribe_dictation(user, body.id, body.file))
