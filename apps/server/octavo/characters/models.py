import uuid
from datetime import datetime

from sqlalchemy.orm import Mapped

from octavo.revisions import SyncedRow
from octavo.voice.voices import VoiceId


class Character(SyncedRow):
    """A custom character. The built-in ones are in `catalog.json` and have no row."""

    __tablename__ = "characters"

    name: Mapped[str]
    persona: Mapped[str]
    greeting: Mapped[str]
    voice_id: Mapped[VoiceId]
    language: Mapped[str | None]
    avatar_photo_id: Mapped[uuid.UUID | None]
    updated_at: Mapped[datetime]
