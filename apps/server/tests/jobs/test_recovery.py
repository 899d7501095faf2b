from datetime import UTC, datetime, timedelta
from uuid import UUID

import time_machine

from octavo.jobs.lease import claim_job
from tests.support.accounts import get_used_quota, request_sync
from tests.support.assertions import assert_error
from tests.support.jobs import (
    advance_clock,
    generate_media,
    get_outcome,
    post_job,
    recover_jobs,
    run_periodic_task,
    submit_job,
)


def claim_and_abandon(app, account, job):
    """Leave the job as a worker does that is killed during its run."""
    with app.app_context():
        assert claim_job(account.id, UUID(job["id"]))


def test_job_whose_message_was_lost_is_enqueued_again(app, account, tasks):
    job = submit_job(account)
    tasks.take_messages()

    with advance_clock(seconds=20):
        recover_jobs(app)
        tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)


def test_job_with_a_valid_lease_is_left_alone(app, account):
    job = submit_job(account)
    claim_and_abandon(app, account, job)

    with advance_clock(seconds=20):
        recover_jobs(app)

    assert get_outcome(account, job) == ("running", None)


def test_job_of_a_killed_worker_is_refunded(app, account):
    job = submit_job(account)
    claim_and_abandon(app, account, job)

    with advance_clock(seconds=35):
        recover_jobs(app)

    assert get_outcome(account, job) == ("failed", "service_unavailable")
    assert get_used_quota(account, "image") == 0


def test_video_of_a_killed_worker_resumes_its_render(app, pro_account, tasks, stand_in):
    stand_in.configure_faults(delay_ms=60_000)
    job = submit_job(pro_account, "video")
    tasks.run_queued()
    with advance_clock(seconds=5):
        claim_and_abandon(app, pro_account, job)

    with advance_clock(seconds=40):
        recover_jobs(app)
        tasks.run_queued()

    poll_request, create_request = stand_in.list_requests("/videos")
    assert poll_request["path"].startswith(f"{create_request['path']}/")
    assert get_outcome(pro_account, job) == ("running", None)


def test_job_times_out_after_ten_minutes_with_one_refund(app, account, tasks):
    generate_media(account, tasks)
    job = submit_job(account)

    with advance_clock(minutes=10):
        recover_jobs(app)
        recover_jobs(app)
        tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "timeout")
    assert get_used_quota(account, "image") == 1


def test_job_that_waited_ten_minutes_in_the_queue_is_not_run(account, tasks, stand_in):
    job = submit_job(account)

    with advance_clock(minutes=10):
        tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "timeout")
    assert stand_in.list_requests("/images") == []


def test_failure_after_midnight_refunds_the_day_that_was_charged(app, account):
    midnight = datetime.now(UTC).replace(hour=0, minute=0, second=0) + timedelta(days=1)
    with time_machine.travel(midnight - timedelta(minutes=5)):
        submit_job(account)

    with time_machine.travel(midnight + timedelta(minutes=6)):
        submit_job(account)
        recover_jobs(app)
        assert get_used_quota(account, "image") == 1

    with time_machine.travel(midnight - timedelta(minutes=1)):
        assert get_used_quota(account, "image") == 0


def test_expired_job_is_deleted_and_its_result_stays(app, account, tasks):
    item = generate_media(account, tasks)

    with advance_clock(days=8):
        run_periodic_task(app, "octavo.jobs.tasks.delete_expired_jobs")

    changes = request_sync(account.client)
    assert (changes["jobs"], len(changes["media"])) == ([], 1)
    assert_error(post_job(account, job_id=item["jobId"]), 404, "not_found")
