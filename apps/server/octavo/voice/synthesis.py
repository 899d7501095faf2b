import hashlib
import io

from octavo.providers.settings import SpeechSettings
from octavo.providers.speech import synthesize_speech
from octavo.services import get_services
from octavo.voice.voices import VoiceId, get_provider_voice


def get_speech_url(settings: SpeechSettings, prefix: str, text: str, voice_id: VoiceId) -> str:
    """Return a signed URL of `text` spoken, synthesizing it unless it is stored under `prefix`."""
    voice = get_provider_voice(settings, voice_id)
    digest = hashlib.sha256(f"{settings.model}\n{voice}\n{text}".encode()).hexdigest()
    key = f"{prefix}{digest[:32]}.mp3"
    storage = get_services().storage
    if all(stored_object.key != key for stored_object in storage.list_prefix(prefix)):
        audio = synthesize_speech(settings, text, voice)
        storage.upload_stream(key, io.BytesIO(audio), "audio/mpeg")
    return storage.create_signed_url(key)
