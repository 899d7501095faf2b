import pytest

from octavo.quota.models import QuotaType
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.characters import create_character
from tests.support.chat import send_message
from tests.support.jobs import advance_clock, download_file, list_stored_keys, run_periodic_task
from tests.support.media_files import measure_duration


@pytest.fixture
def answer_id(account):
    return send_message(account, "Write Python").answer_id


def post_segment(account, answer_id, segment_index=0):
    return account.client.post(
        f"/messages/{answer_id}/speech", json={"segmentIndex": segment_index}
    )


def test_first_segment_is_playable_first_sentence(account, stand_in, answer_id):
    segment = post_segment(account, answer_id).json

    [request] = stand_in.list_requests("/speech")
    assert request["body"]["input"] == "Here is a small, tested starting point for “Write Python”."
    assert measure_duration(download_file(account, segment["url"])) > 1


def test_all_segments_and_replay_cost_one_reading(account, stand_in, answer_id):
    segment_count = post_segment(account, answer_id).json["segmentCount"]

    for segment_index in range(segment_count):
        post_segment(account, answer_id, segment_index)

    assert len(stand_in.list_requests("/speech")) == segment_count > 1
    assert get_used_quota(account, "speech") == 1


def test_index_past_last_segment_has_no_url(account, answer_id):
    assert post_segment(account, answer_id, 99).json["url"] is None


def test_character_voice_is_used(account, stand_in, settings):
    character = create_character(account, voiceId="breeze")

    post_segment(account, send_message(account, characterId=character["id"]).answer_id)

    assert stand_in.list_requests("/speech")[0]["body"]["voice"] == settings.speech.voices[1]


@pytest.mark.parametrize("failure_mode", ["error", "garbage"])
def test_failed_first_segment_is_free(account, stand_in, answer_id, failure_mode):
    stand_in.configure_faults(failure_mode=failure_mode)

    assert_error(post_segment(account, answer_id), 502, "provider_error")
    assert get_used_quota(account, "speech") == 0


def test_failed_later_segment_stays_charged(account, stand_in, answer_id):
    post_segment(account, answer_id)
    stand_in.configure_faults(failure_mode="error")

    post_segment(account, answer_id, 1)

    assert get_used_quota(account, "speech") == 1


def test_daily_cap_is_enforced(create_account):
    account = create_account(usage={QuotaType.SPEECH: 30})

    assert_error(post_segment(account, send_message(account).answer_id), 402, "quota_exceeded")


def test_audio_expires(app, account, storage, answer_id):
    post_segment(account, answer_id)

    with advance_clock(hours=13):
        run_periodic_task(app, "octavo.voice.tasks.delete_expired_narrations")

    assert not list_stored_keys(storage)


def test_preview_is_synthesized_once_for_all_users(account, pro_account, stand_in, storage):
    storage.delete_prefix("voices/")
    path = f"/voices/{account.client.get('/voices').json['items'][0]['id']}/preview"
    account.client.get(path)

    url = pro_account.client.get(path).json["url"]

    assert measure_duration(download_file(pro_account, url)) > 1
    assert len(stand_in.list_requests("/speech")) == 1


def test_preview_of_unknown_voice_is_not_found(account):
    assert_error(account.client.get("/voices/unknown/preview"), 404, "not_found")
