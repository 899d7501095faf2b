"""The daily limits of each plan."""

from octavo.accounts.models import User
from octavo.quota.models import QuotaType

# A refunded attempt still costs the operator a provider call, so attempts have a cap of their own.
ATTEMPTS_PER_LIMIT_UNIT = 3

FREE_LIMITS = {
    QuotaType.MESSAGE: 30,
    QuotaType.IMAGE: 5,
    QuotaType.VIDEO: 0,
    QuotaType.SONG: 2,
    QuotaType.DOCUMENT: 1,
    QuotaType.TRANSCRIPTION_MINUTE: 10,
    QuotaType.SPEECH: 30,
    QuotaType.DICTATION: 30,
}

PRO_LIMITS = {
    QuotaType.MESSAGE: 300,
    QuotaType.IMAGE: 100,
    QuotaType.VIDEO: 10,
    QuotaType.SONG: 20,
    QuotaType.DOCUMENT: 20,
    QuotaType.TRANSCRIPTION_MINUTE: 180,
    QuotaType.SPEECH: 300,
    QuotaType.DICTATION: 300,
}


def get_daily_limit(user: User, quota_type: QuotaType) -> int:
    return (PRO_LIMITS if user.is_pro else FREE_LIMITS)[quota_type]
