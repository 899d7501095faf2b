"""The upload of a finished transcription is deleted even if its release task is lost."""

import pytest

from tests.support.jobs import advance_clock, list_stored_keys, post_cancel, run_periodic_task
from tests.support.media_files import create_audio, post_transcript


def enqueue_missed_releases(app):
    with advance_clock(minutes=1):
        run_periodic_task(app, "octavo.jobs.tasks.enqueue_missed_releases")


@pytest.fixture
def canceled_job(account):
    return post_cancel(account, post_transcript(account, create_audio(1)).json).json


def test_lost_release_is_repeated(app, canceled_job, tasks, storage):
    tasks.take_messages()

    enqueue_missed_releases(app)
    tasks.run_queued()

    assert list_stored_keys(storage) == []


def test_completed_release_is_not_repeated(app, canceled_job, tasks):
    tasks.run_queued()

    enqueue_missed_releases(app)

    assert tasks.take_messages() == []
