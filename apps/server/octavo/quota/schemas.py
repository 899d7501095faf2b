from datetime import datetime

from octavo.schemas import ApiModel


class QuotaCounter(ApiModel):
    used: int
    limit: int


class QuotaCounters(ApiModel):
    """One counter per `QuotaType`."""

    message: QuotaCounter
    image: QuotaCounter
    video: QuotaCounter
    song: QuotaCounter
    document: QuotaCounter
    transcription_minute: QuotaCounter
    speech: QuotaCounter
    dictation: QuotaCounter


class QuotaSchema(ApiModel):
    resets_at: datetime
    usage: QuotaCounters
