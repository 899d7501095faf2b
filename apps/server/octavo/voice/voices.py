from enum import StrEnum

from octavo.providers.settings import SpeechSettings


class VoiceId(StrEnum):
    """The app's own voices. Provider voice IDs never reach the app or the database."""

    SAGE = "sage"
    BREEZE = "breeze"
    ATLAS = "atlas"
    SPARK = "spark"
    RIVER = "river"
    EMBER = "ember"


def get_provider_voice(settings: SpeechSettings, voice_id: VoiceId) -> str:
    return settings.voices[list(VoiceId).index(voice_id) % len(settings.voices)]
