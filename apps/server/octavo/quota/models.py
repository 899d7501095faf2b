import datetime
import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from octavo.database import Base


class QuotaType(StrEnum):
    MESSAGE = "message"
    IMAGE = "image"
    VIDEO = "video"
    SONG = "song"
    DOCUMENT = "document"
    TRANSCRIPTION_MINUTE = "transcriptionMinute"
    SPEECH = "speech"
    DICTATION = "dictation"


class QuotaUsage(Base):
    """One user's use of one quota type on one UTC date."""

    __tablename__ = "quota_usage"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    type: Mapped[QuotaType] = mapped_column(primary_key=True)
    used: Mapped[int]
    # Everything charged, including what was later refunded.
    attempted: Mapped[int]
