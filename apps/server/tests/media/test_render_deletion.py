"""However a video job ends, its render is deleted at the provider."""

import pytest

from dev.stand_in import videos
from octavo.accounts.models import User
from octavo.media.generation import renders
from tests.support.jobs import (
    advance_clock,
    get_outcome,
    post_cancel,
    recover_jobs,
    submit_job,
)


@pytest.fixture(autouse=True)
def provider_renders(monkeypatch):
    monkeypatch.setattr(videos, "_renders", {})
    return videos._renders


@pytest.fixture
def rendering_job(pro_account, tasks, provider_renders, settings, override_settings):
    override_settings(video=settings.video.model_copy(update={"sizes": {"16:9": "256x144"}}))
    job = submit_job(pro_account, "video")
    tasks.run_queued()
    assert len(provider_renders) == 1
    return job


@pytest.fixture
def run_during_create_request(monkeypatch):
    def set_action(action):
        create_render = videos.Render

        def run_action_and_create_render(*arguments):
            action()
            return create_render(*arguments)

        monkeypatch.setattr(videos, "Render", run_action_and_create_render)

    return set_action


def test_stored_render_is_deleted(pro_account, tasks, rendering_job, provider_renders, monkeypatch):
    monkeypatch.setattr(videos, "BASE_RENDER_SECONDS", 0.001)

    with advance_clock(seconds=5):
        tasks.run_delayed()

    assert get_outcome(pro_account, rendering_job) == ("succeeded", None)
    assert provider_renders == {}


def test_cancel_deletes_the_render(pro_account, tasks, rendering_job, provider_renders):
    post_cancel(pro_account, rendering_job)
    tasks.run_queued()

    assert provider_renders == {}


def test_timeout_deletes_the_render(app, pro_account, tasks, rendering_job, provider_renders):
    with advance_clock(minutes=10):
        recover_jobs(app)
        tasks.run_queued()

    assert get_outcome(pro_account, rendering_job) == ("failed", "timeout")
    assert provider_renders == {}


@pytest.mark.usefixtures("rendering_job")
def test_account_deletion_deletes_the_render(pro_account, tasks, provider_renders):
    pro_account.client.delete("/me")
    tasks.run_queued()

    assert provider_renders == {}


def test_account_deletion_deletes_a_canceled_render_whose_release_was_lost(
    pro_account, tasks, rendering_job, provider_renders
):
    post_cancel(pro_account, rendering_job)
    tasks.take_messages()

    pro_account.client.delete("/me")
    tasks.run_queued()

    assert provider_renders == {}


def test_cancel_during_the_create_request_deletes_the_render(
    pro_account, tasks, provider_renders, run_during_create_request
):
    job = submit_job(pro_account, "video")
    run_during_create_request(lambda: post_cancel(pro_account, job))

    tasks.run_queued()

    assert get_outcome(pro_account, job) == ("canceled", None)
    assert provider_renders == {}


def test_account_deletion_during_the_create_request_deletes_the_render(
    pro_account, tasks, stand_in, provider_renders, run_during_create_request
):
    submit_job(pro_account, "video")
    run_during_create_request(lambda: pro_account.client.delete("/me"))

    tasks.run_queued()

    assert len(stand_in.list_requests("/videos/")) == 1
    assert provider_renders == {}


@pytest.mark.usefixtures("rendering_job")
def test_outage_delays_only_the_deletion_of_the_render(
    pro_account, tasks, stand_in, session, provider_renders
):
    stand_in.configure_faults(failure_mode="error")
    pro_account.client.delete("/me")
    tasks.run_queued()
    assert (session.get(User, pro_account.id), len(provider_renders)) == (None, 1)

    stand_in.configure_faults()
    tasks.run_delayed()

    assert provider_renders == {}


def test_attempts_end_during_a_long_outage(
    pro_account, tasks, stand_in, rendering_job, monkeypatch
):
    monkeypatch.setattr(renders, "MAX_ATTEMPT_COUNT", 3)
    stand_in.configure_faults(failure_mode="error")
    post_cancel(pro_account, rendering_job)

    # The first run also has the poll that was scheduled before the cancellation.
    assert [tasks.run_delayed() for _ in range(3)] == [2, 1, 0]


def test_render_that_the_provider_does_not_know_is_not_deleted_again(
    pro_account, tasks, stand_in, rendering_job, provider_renders
):
    provider_renders.clear()

    post_cancel(pro_account, rendering_job)
    tasks.run_delayed()

    assert len(stand_in.list_requests("/videos/")) == 1
