import random
from collections.abc import Mapping
from contextlib import suppress
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

from octavo.providers.errors import get_error_codes, is_refusal

RETRYABLE_STATUS_CODES = {408, 409, 429}
BASE_DELAY_SECONDS = 0.25
# A provider that asks for a longer delay is treated as unavailable.
MAX_DELAY_SECONDS = 20


def is_retryable(status_code: int, payload: object) -> bool:
    if is_refusal(payload) or "insufficient_quota" in get_error_codes(payload):
        return False
    return status_code in RETRYABLE_STATUS_CODES or status_code >= 500


def get_retry_delay_seconds(headers: Mapping[str, str], attempt_index: int) -> float:
    """Return the delay that the provider asks for, or exponential backoff with jitter."""
    with suppress(KeyError, ValueError):
        return max(0, float(headers["retry-after-ms"]) / 1000)
    with suppress(KeyError, ValueError):
        return max(0, float(headers["retry-after"]))
    with suppress(KeyError, ValueError, TypeError):
        retry_at = parsedate_to_datetime(headers["retry-after"])
        return max(0, (retry_at - datetime.now(UTC)).total_seconds())
    return BASE_DELAY_SECONDS * 2**attempt_index * random.uniform(0.75, 1.25)
