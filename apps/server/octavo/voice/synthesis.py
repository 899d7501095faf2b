import hashlib
import io
from uuid import UUID

from octavo.providers.settings import SpeechSettings
from octavo.providers.speech import synthesize_speech
from octavo.services import get_services
from octavo.storage_usage import record_stored_bytes
from octavo.voice.voices import VoiceId, get_provider_voice


def get_speech_url(
    settings: SpeechSettings,
    prefix: str,
    text: str,
    voice_id: VoiceId,
    owner_id: UUID | None = None,
) -> str:
    """Return a signed URL of `text` spoken, synthesizing it unless it is stored under `prefix`.

    `owner_id` is the user toward whose storage cap the audio counts.
    """
    voice = get_provider_voice(settings, voice_id)
    digest = hashlib.sha256(f"{settings.model}\n{voice}\n{text}".encode()).hexdigest()
    key = f"{prefix}{digest[:32]}.mp3"
    storage = get_services().storage
    if all(stored_object.key != key for stored_object in storage.list_prefix(prefix)):
        audio = synthesize_speech(settings, text, voice)
        storage.upload_stream(key, io.BytesIO(audio), "audio/mpeg")
        if owner_id:
            record_stored_bytes(owner_id, len(audio))
    return storage.create_signed_url(key)
