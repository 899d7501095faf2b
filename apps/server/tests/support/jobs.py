"""Submits and inspects jobs through the API."""

from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

import time_machine

from octavo.database import get_utc_now

DEFAULT_INPUTS = {
    "image": {"prompt": "red kite over hills", "aspectRatio": "1:1"},
    "image_edit": {"prompt": "make it neon", "aspectRatio": "1:1"},
    "video": {"prompt": "waves on a beach", "durationSec": 5, "aspectRatio": "16:9"},
    "music": {"prompt": "a summer road trip anthem"},
}


def post_job(account, job_type="image", job_id=None, **job_input):
    body = {
        "id": job_id or uuid4(),
        "type": job_type,
        "input": DEFAULT_INPUTS[job_type] | job_input,
    }
    return account.client.post("/jobs", json=body)


def submit_job(account, job_type="image", **job_input):
    response = post_job(account, job_type, **job_input)
    assert response.status_code == 202, response.text
    return response.json


def post_retry(account, job):
    return account.client.post(f"/jobs/{job['id']}/retry", json={"id": uuid4()})


def post_cancel(account, job):
    return account.client.post(f"/jobs/{job['id']}/cancel")


def get_job(account, job):
    return account.client.get(f"/jobs/{job['id']}").json


def get_outcome(account, job):
    current_job = get_job(account, job)
    return current_job["status"], current_job["error"]


def generate_media(account, tasks, job_type="image", **job_input):
    """Run a job to its end and return its media item."""
    job = submit_job(account, job_type, **job_input)
    tasks.run_queued()
    assert get_outcome(account, job) == ("succeeded", None)
    return account.client.get(f"/media/{get_job(account, job)['resultId']}").json


def download_file(account, url):
    with account.client.get(url) as response:
        assert response.status_code == 200
        return response.data


def list_stored_keys(storage):
    return [stored_object.key for stored_object in storage.list_prefix("users/")]


def run_periodic_task(app, name):
    app.extensions["celery"].tasks[name].apply(throw=True)


def recover_jobs(app):
    run_periodic_task(app, "octavo.jobs.tasks.recover_stalled_jobs")


@contextmanager
def advance_clock(**duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        yield
