from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from octavo.quota.models import QuotaType
from octavo.voice.models import Dictation
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import advance_clock, list_stored_keys, run_periodic_task
from tests.support.media_files import create_audio, post_dictation


def test_dictation_without_an_id_returns_text_and_stores_nothing(account, storage, session):
    assert post_dictation(account, create_audio(3)).json["text"]
    assert get_used_quota(account, "dictation") == 1
    assert not list_stored_keys(storage)
    assert session.scalar(select(Dictation)) is None


def test_repeat_returns_the_first_text_without_a_provider_request(account, stand_in):
    dictation_id = uuid4()

    results = [post_dictation(account, create_audio(1), id=dictation_id).json for _ in range(2)]

    assert results[0]["text"] == results[1]["text"]
    assert len(stand_in.list_requests("/transcriptions")) == 1
    assert get_used_quota(account, "dictation") == 1


def test_repeat_of_the_last_dictation_of_the_day_succeeds(create_account):
    account, dictation_id = create_account(usage={QuotaType.DICTATION: 29}), uuid4()
    post_dictation(account, create_audio(1), id=dictation_id)

    assert post_dictation(account, create_audio(1), id=dictation_id).status_code == 200


def test_concurrent_duplicates_are_charged_once(account, stand_in):
    dictation_id, content = uuid4(), create_audio(1)
    stand_in.configure_faults(delay_ms=300)

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(post_dictation, account, content, id=dictation_id) for _ in range(2)
        ]

    assert [future.result().status_code for future in futures] == [200, 200]
    assert get_used_quota(account, "dictation") == 1


def test_id_of_another_user_is_a_new_dictation(account, pro_account):
    dictation_id = uuid4()
    post_dictation(account, create_audio(1), id=dictation_id)

    post_dictation(pro_account, create_audio(1), id=dictation_id)

    assert get_used_quota(pro_account, "dictation") == 1


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
def test_text_is_kept_for_an_hour(app, account, session, age_minutes, expected_count):
    post_dictation(account, create_audio(1), id=uuid4())

    with advance_clock(minutes=age_minutes):
        run_periodic_task(app, "octavo.voice.tasks.delete_expired_dictations")

    assert len(session.scalars(select(Dictation)).all()) == expected_count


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
