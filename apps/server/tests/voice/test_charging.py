"""Speech and dictation are charged on delivery, so a crash before it costs nothing."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from octavo.quota.limits import FREE_LIMITS
from octavo.quota.models import QuotaType
from tests.support.accounts import get_used_quota
from tests.support.chat import send_message
from tests.support.media_files import create_audio, post_dictation


class SimulatedCrash(BaseException):
    """Like SIGKILL, it bypasses every `except Exception` handler."""


def raise_crash(*_arguments):
    raise SimulatedCrash


def test_crash_during_dictation_costs_nothing(account, monkeypatch):
    monkeypatch.setattr("octavo.voice.dictation.transcribe_chunks", raise_crash)

    with pytest.raises(SimulatedCrash):
        post_dictation(account, create_audio(1))

    assert get_used_quota(account, "dictation") == 0


def test_crash_during_speech_synthesis_costs_nothing(account, monkeypatch):
    answer_id = send_message(account).answer_id
    monkeypatch.setattr("octavo.voice.narration.get_speech_url", raise_crash)

    with pytest.raises(SimulatedCrash):
        account.client.post(f"/messages/{answer_id}/speech", json={})

    assert get_used_quota(account, "speech") == 0


def test_concurrent_dictations_do_not_exceed_the_limit(create_account, stand_in):
    account = create_account(usage={QuotaType.DICTATION: FREE_LIMITS[QuotaType.DICTATION] - 1})
    stand_in.configure_faults(delay_ms=300)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(post_dictation, [account] * 2, [create_audio(1)] * 2))

    assert sorted(response.status_code for response in responses) == [200, 402]
