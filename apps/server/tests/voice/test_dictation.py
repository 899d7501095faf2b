import pytest

from octavo.quota.models import QuotaType
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import list_stored_keys
from tests.support.media_files import create_audio, post_dictation


def test_dictation_returns_text_and_stores_nothing(account, storage):
    assert post_dictation(account, create_audio(3)).json["text"]
    assert get_used_quota(account, "dictation") == 1
    assert not list_stored_keys(storage)


@pytest.mark.parametrize(
    ("create_content", "expected_status", "expected_code"),
    [
        (lambda: create_audio(63), 422, "audio_too_long"),
        (lambda: create_audio(3, tone_spans=[]), 422, "no_speech"),
        (lambda: b"not audio", 415, "unsupported_file"),
    ],
)
def test_unusable_recording_is_free(account, create_content, expected_status, expected_code):
    assert_error(post_dictation(account, create_content()), expected_status, expected_code)
    assert get_used_quota(account, "dictation") == 0


def test_provider_failure_is_free(account, stand_in):
    stand_in.configure_faults(failure_mode="error")

    assert_error(post_dictation(account, create_audio(3)), 502, "provider_error")
    assert get_used_quota(account, "dictation") == 0


def test_daily_cap_is_enforced(create_account):
    account = create_account(usage={QuotaType.DICTATION: 30})

    assert_error(post_dictation(account, create_audio(3)), 402, "quota_exceeded")


def test_consent_is_required(create_account):
    response = post_dictation(create_account(has_ai_consent=False), create_audio(3))

    assert_error(response, 403, "consent_required")
