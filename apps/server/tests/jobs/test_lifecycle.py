from concurrent.futures import ThreadPoolExecutor

import pytest

from octavo.jobs import lease
from octavo.storage import StorageError
from tests.support.accounts import get_used_quota, request_sync
from tests.support.assertions import assert_error, wait_until
from tests.support.jobs import (
    get_job,
    get_outcome,
    list_stored_keys,
    post_cancel,
    post_retry,
    submit_job,
)


@pytest.fixture
def failed_job(account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="garbage")
    job = submit_job(account)
    tasks.run_queued()
    stand_in.configure_faults()
    return job


@pytest.mark.parametrize(
    ("failure_mode", "expected_error"),
    [("error", "provider_error"), ("garbage", "provider_error"), ("refusal", "content_refused")],
)
def test_provider_failure_is_refunded(account, tasks, stand_in, failure_mode, expected_error):
    stand_in.configure_faults(failure_mode=failure_mode, path="/images")
    job = submit_job(account)
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", expected_error)
    assert get_used_quota(account, "image") == 0


def test_single_provider_error_is_retried(account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="error", failure_count=1)
    job = submit_job(account)
    tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)


def test_storage_failure_is_refunded_and_leaves_no_file(account, tasks, storage, monkeypatch):
    upload_stream = storage.upload_stream

    def fail_on_thumbnail(key, *arguments):
        if "thumbnail" in key:
            raise StorageError
        upload_stream(key, *arguments)

    monkeypatch.setattr(storage, "upload_stream", fail_on_thumbnail)
    job = submit_job(account)
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "service_unavailable")
    assert get_used_quota(account, "image") == 0
    assert list_stored_keys(storage) == []


def test_redelivered_task_does_not_call_the_provider_again(account, tasks, stand_in):
    submit_job(account)
    (message,) = tasks.take_messages()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(tasks.run_message, [message] * 3))
    tasks.run_message(message)

    assert len(stand_in.list_requests("/images")) == 1


def test_job_canceled_in_the_queue_never_reaches_the_provider(account, tasks, stand_in):
    job = submit_job(account)
    post_cancel(account, job)
    tasks.run_queued()

    assert get_outcome(account, job) == ("canceled", None)
    assert stand_in.list_requests("/images") == []


def test_repeated_cancel_refunds_once(account):
    submit_job(account)
    job = submit_job(account)

    post_cancel(account, job)
    post_cancel(account, job)

    assert get_used_quota(account, "image") == 1


def test_cancel_after_success_changes_nothing(account, tasks):
    job = submit_job(account)
    tasks.run_queued()

    assert post_cancel(account, job).json["status"] == "succeeded"
    assert get_used_quota(account, "image") == 1


def test_result_that_arrives_after_cancel_is_discarded(account, tasks, storage, monkeypatch):
    job = submit_job(account)
    upload_stream = storage.upload_stream

    def cancel_and_release():
        post_cancel(account, job)
        tasks.run_queued()

    def upload_after_cancel(*arguments):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(cancel_and_release).result()
        upload_stream(*arguments)

    monkeypatch.setattr(storage, "upload_stream", upload_after_cancel)
    tasks.run_queued()

    assert get_outcome(account, job) == ("canceled", None)
    assert request_sync(account.client)["media"] == []
    assert get_used_quota(account, "image") == 0
    assert list_stored_keys(storage) == []


def test_cancel_frees_a_worker_that_waits_on_the_provider(account, tasks, stand_in, monkeypatch):
    monkeypatch.setattr(lease, "RENEWAL_INTERVAL_SECONDS", 0.05)
    stand_in.configure_faults(failure_mode="timeout")
    job = submit_job(account)

    with ThreadPoolExecutor(1) as executor:
        worker = executor.submit(tasks.run_queued)
        wait_until(lambda: stand_in.list_requests("/images"))
        post_cancel(account, job)
        wait_until(worker.done)

    assert get_outcome(account, job) == ("canceled", None)


def test_retry_charges_only_the_new_job(account, tasks, failed_job):
    new_job = post_retry(account, failed_job).json
    tasks.run_queued()

    assert new_job["input"] == failed_job["input"]
    assert get_outcome(account, new_job) == ("succeeded", None)
    assert get_used_quota(account, "image") == 1


def test_failed_job_is_retried_once(account, failed_job):
    assert get_job(account, failed_job)["canRetry"]

    first_job, second_job = (post_retry(account, failed_job).json for _ in range(2))

    assert first_job["id"] == second_job["id"]
    assert not get_job(account, failed_job)["canRetry"]


def test_active_job_cannot_be_retried(account):
    assert_error(post_retry(account, submit_job(account)), 409, "conflict")


def test_refused_job_cannot_be_retried(account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="refusal", path="/images")
    job = submit_job(account)
    tasks.run_queued()

    assert_error(post_retry(account, job), 409, "conflict")
