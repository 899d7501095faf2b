from uuid import uuid4

import pytest

from octavo.audio.encoding import SPEECH_M4A
from octavo.quota.models import QuotaType
from octavo.transcripts import service
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import list_stored_keys
from tests.support.media_files import MP3, create_audio, create_screen_recording, post_transcript


@pytest.mark.parametrize(
    ("duration_sec", "expected_cost"), [(0.2, 1), (60, 1), (60.1, 1), (61, 2), (3600.1, 60)]
)
def test_cost_is_rounded_up_except_for_encoder_padding(duration_sec, expected_cost):
    assert service.calculate_cost_minutes(duration_sec) == expected_cost


def test_measured_duration_is_charged_once(account):
    content, job_id = create_audio(61), uuid4()

    jobs = [post_transcript(account, content, id=job_id).json for _ in range(2)]

    assert jobs[0] == jobs[1]
    assert get_used_quota(account, "transcriptionMinute") == 2


@pytest.mark.parametrize("file_name", ["MEMO.WAV", "memo.txt", "memo"])
def test_format_is_judged_by_content(account, file_name):
    content = create_audio(1, encoding=MP3)

    assert post_transcript(account, content, file_name).status_code == 202


@pytest.mark.parametrize("content", [b"", b"meeting notes\n" * 500], ids=["empty", "text"])
def test_file_that_is_not_audio_is_unsupported(account, content):
    assert_error(post_transcript(account, content, "memo.mp3"), 415, "unsupported_file")


def test_m4a_with_a_truncated_header_is_damaged(account):
    content = create_audio(1, encoding=SPEECH_M4A)

    assert_error(post_transcript(account, content[:100]), 422, "file_damaged")


def test_video_without_sound_is_refused(account):
    assert_error(
        post_transcript(account, create_screen_recording(has_sound=False)), 422, "no_audio_track"
    )


def test_audio_over_the_duration_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr(service, "MAX_AUDIO_MINUTES", 1)

    assert_error(post_transcript(account, create_audio(61)), 422, "audio_too_long")


def test_quota_error_has_the_numbers_for_a_partial_offer(create_account, storage):
    account = create_account(usage={QuotaType.TRANSCRIPTION_MINUTE: 9})

    response = post_transcript(account, create_audio(61))

    assert_error(response, 402, "quota_exceeded")
    expected_details = {"used": 9, "limit": 10, "amount": 2, "durationSec": 61}
    assert response.json["details"].items() >= expected_details.items()
    assert list_stored_keys(storage) == []


def test_title_defaults_to_the_decoded_file_name(account):
    job = post_transcript(account, create_audio(1), "R%C3%A9union%20d.2.m4a").json

    assert job["title"] == "Réunion d.2"
