from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest

from octavo.quota.models import QuotaType
from tests.support.accounts import create_signed_in_client, get_used_quota, request_sync
from tests.support.assertions import assert_error
from tests.support.jobs import generate_media, get_outcome, post_job, submit_job


def test_new_job_is_queued_charged_and_keeps_its_input(account):
    job = submit_job(account, prompt="  a paper boat ", style="neon")

    assert (job["status"], job["title"], job["quotaCost"]) == ("queued", "a paper boat", 1)
    assert (job["input"]["prompt"], job["input"]["style"]) == ("a paper boat", "neon")
    assert get_used_quota(account, "image") == 1


def test_exhausted_quota_creates_no_job_and_calls_no_provider(create_account, stand_in):
    account = create_account(usage={QuotaType.IMAGE: 5})

    assert_error(post_job(account), 402, "quota_exceeded")
    assert request_sync(account.client)["jobs"] == []
    assert stand_in.list_requests() == []


def test_video_needs_the_pro_plan(account):
    response = post_job(account, "video")

    assert_error(response, 402, "quota_exceeded")
    assert response.json["details"]["limit"] == 0


def test_concurrent_repeats_make_one_job_even_on_the_last_quota_unit(app, create_account):
    account = create_account(usage={QuotaType.IMAGE: 4})
    job_id = uuid4()

    def post_from_new_client(_index):
        client = create_signed_in_client(app, account.token)
        return post_job(replace(account, client=client), job_id=job_id).status_code

    with ThreadPoolExecutor(6) as executor:
        assert list(executor.map(post_from_new_client, range(6))) == [202] * 6
    assert len(request_sync(account.client)["jobs"]) == 1
    assert get_used_quota(account, "image") == 5


def test_repeat_does_not_revive_a_deleted_result(account, tasks):
    item = generate_media(account, tasks)
    account.client.delete(f"/media/{item['id']}")

    response = post_job(account, job_id=item["jobId"])
    tasks.run_queued()

    assert response.json["status"] == "succeeded"
    assert request_sync(account.client)["media"] == []
    assert get_used_quota(account, "image") == 1


def test_two_users_can_use_one_job_id(account, pro_account, tasks):
    job = submit_job(account)
    post_job(pro_account, job_id=job["id"])
    pro_account.client.post(f"/jobs/{job['id']}/cancel")
    tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)


def test_flagged_prompt_is_refused_without_charge(account):
    assert_error(post_job(account, prompt="gore everywhere"), 422, "content_refused")
    assert get_used_quota(account, "image") == 0


def test_flagged_lyrics_are_refused(account):
    assert_error(post_job(account, "music", lyrics="gore"), 422, "content_refused")


def test_moderation_outage_does_not_let_a_prompt_through(account, stand_in):
    stand_in.configure_faults(failure_mode="garbage", path="/moderations")

    assert_error(post_job(account), 502, "provider_error")
    assert get_used_quota(account, "image") == 0


def test_unconfigured_capability_costs_nothing(account, override_settings):
    override_settings(image=None)

    assert_error(post_job(account), 501, "capability_unavailable")
    assert get_used_quota(account, "image") == 0


def test_nothing_is_sent_without_consent(create_account, stand_in):
    assert_error(post_job(create_account(has_ai_consent=False)), 403, "consent_required")
    assert stand_in.list_requests() == []


def test_prompt_length_counts_code_points(account):
    assert post_job(account, prompt="🪁" * 1000).status_code == 202


@pytest.mark.parametrize(
    ("job_type", "job_input"),
    [
        ("image", {"prompt": " "}),
        ("image", {"prompt": "a" * 1001}),
        ("image", {"prompt": "a\x00b"}),
        ("image", {"aspectRatio": "2:1"}),
        ("image_edit", {}),
        ("image_edit", {"photoId": uuid4(), "sourceMediaId": uuid4()}),
        ("video", {"durationSec": 7}),
        ("video", {"aspectRatio": "1:1"}),
        ("music", {"prompt": "a" * 501}),
        ("music", {"lyrics": "a" * 3001}),
    ],
)
def test_invalid_input_is_rejected(pro_account, job_type, job_input):
    assert_error(post_job(pro_account, job_type, **job_input), 400, "invalid_request")


def test_slow_job_types_do_not_share_the_image_queue(pro_account, tasks):
    for job_type in ("image", "video", "music"):
        submit_job(pro_account, job_type)

    queues = [message.delivery_info["routing_key"] for message in tasks.take_messages()]

    assert queues == ["default", "slow", "slow"]
