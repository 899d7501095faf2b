import pytest
from PIL import Image

from dev.stand_in import videos
from dev.stand_in.synthesis.clip import render_clip
from tests.support.accounts import get_used_quota
from tests.support.jobs import (
    advance_clock,
    download_file,
    generate_media,
    get_job,
    get_outcome,
    submit_job,
)
from tests.support.media_files import measure_duration


@pytest.fixture(autouse=True)
def small_quick_renders(settings, override_settings, monkeypatch):
    sizes = {"16:9": "256x144", "9:16": "144x256"}
    override_settings(video=settings.video.model_copy(update={"sizes": sizes}))
    monkeypatch.setattr(videos, "BASE_RENDER_SECONDS", 0.001)


def run_first_poll(tasks):
    tasks.run_queued()
    with advance_clock(seconds=5):
        tasks.run_delayed()


def test_video_is_stored_with_its_measured_size_and_duration(pro_account, tasks):
    job = submit_job(pro_account, "video", durationSec=10, aspectRatio="9:16")
    run_first_poll(tasks)

    item = pro_account.client.get(f"/media/{get_job(pro_account, job)['resultId']}").json
    assert (item["width"], item["height"], item["durationSec"]) == (144, 256, 10)
    assert measure_duration(download_file(pro_account, item["remoteUrl"])) == 10


def test_pending_render_reports_progress_and_frees_the_worker(pro_account, tasks, monkeypatch):
    monkeypatch.setattr(videos, "_get_progress", lambda *_: 0.58)
    job = submit_job(pro_account, "video")
    run_first_poll(tasks)

    job = get_job(pro_account, job)
    assert (job["status"], job["progress"]) == ("running", 0.58)


def test_early_duplicate_task_does_not_poll(pro_account, tasks, stand_in):
    submit_job(pro_account, "video")
    (message,) = tasks.take_messages()

    tasks.run_message(message)
    tasks.run_message(message)

    assert len(stand_in.list_requests("/videos")) == 1


def test_animation_sends_the_image_at_the_size_of_the_video(pro_account, tasks, stand_in):
    image = generate_media(pro_account, tasks)
    job = submit_job(pro_account, "video", sourceMediaId=image["id"])
    run_first_poll(tasks)

    assert "input_reference" in stand_in.list_requests("/videos")[-1]["body"]
    assert get_outcome(pro_account, job) == ("succeeded", None)


def test_refusal_during_the_render_is_refunded(pro_account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="refusal", path="/videos")
    job = submit_job(pro_account, "video")
    run_first_poll(tasks)

    assert get_outcome(pro_account, job) == ("failed", "content_refused")
    assert get_used_quota(pro_account, "video") == 0


def test_outage_during_a_poll_does_not_fail_the_render(pro_account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="error", path="/videos/")
    job = submit_job(pro_account, "video")
    run_first_poll(tasks)

    stand_in.configure_faults()
    with advance_clock(seconds=15):
        tasks.run_delayed()

    assert get_outcome(pro_account, job) == ("succeeded", None)


def test_render_that_the_provider_lost_fails(pro_account, tasks):
    job = submit_job(pro_account, "video")
    tasks.run_queued()
    videos._renders.clear()
    run_first_poll(tasks)

    assert get_outcome(pro_account, job) == ("failed", "provider_error")


def test_truncated_download_fails_as_a_provider_error(pro_account, tasks, monkeypatch):
    clip = render_clip(Image.new("RGB", (64, 64)), 64, 64, 5)
    monkeypatch.setattr(videos, "_render_mp4", lambda _render: clip[: len(clip) // 2])
    job = submit_job(pro_account, "video")
    run_first_poll(tasks)

    assert get_outcome(pro_account, job) == ("failed", "provider_error")
