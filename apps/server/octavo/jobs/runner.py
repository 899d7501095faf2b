"""Runs one step of a job in a worker."""

import logging
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy.exc import SQLAlchemyError

from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.jobs.dispatch import enqueue_release, enqueue_run
from octavo.jobs.handlers import JobContext, JobResult, PendingResult, get_job_handler
from octavo.jobs.lease import Lease, LeaseLostError, claim_job, release_lease, update_progress
from octavo.jobs.models import Job, JobStatus
from octavo.jobs.transitions import abort_job, finish_job, lock_job
from octavo.revisions import AccountDeletedError
from octavo.storage import ObjectNotFoundError, StorageError

logger = logging.getLogger(__name__)


def execute_job(user_id: UUID, job_id: UUID) -> None:
    job = claim_job(user_id, job_id)
    if job is None:
        return
    lease = Lease(job)
    try:
        with lease.keep_alive():
            _run_or_fail(job, lease)
    except LeaseLostError:
        # This run may have stored files after the canceled job's resources were released.
        enqueue_release(job)


def _run_or_fail(job: Job, lease: Lease) -> None:
    try:
        outcome = _run_handler(job, lease)
        if isinstance(outcome, JobResult):
            _save_result(lease, outcome)
        else:
            if job.provider_job_id is None:
                _record_provider_job(job, outcome.provider_job_id)
            _schedule_next_run(lease, outcome)
    except LeaseLostError:
        raise
    except Exception as error:
        db.session.rollback()
        with lease.lock_job() as (job, revision):
            abort_job(job, revision, _classify_error(job, error))


def _run_handler(job: Job, lease: Lease) -> JobResult | PendingResult:
    with TemporaryDirectory(prefix="octavo-job-") as directory:
        context = JobContext(
            user_id=job.user_id,
            job_id=job.id,
            title=job.title,
            created_at=job.created_at,
            input=job.input,
            provider_job_id=job.provider_job_id,
            temporary_directory=Path(directory),
            report_progress=lease.report_progress,
            abort_signal=lease.abort_signal,
        )
        return get_job_handler(job.type).run(context)


def _save_result(lease: Lease, result: JobResult) -> None:
    with lease.lock_job() as (job, revision):
        result.save(revision)
        job.result_id, job.progress = result.result_id, 1
        finish_job(job, revision, JobStatus.SUCCEEDED)


def _record_provider_job(job: Job, provider_job_id: str) -> None:
    """Needs no lease: the release of a job that was canceled meanwhile must stop this work."""
    handler = get_job_handler(job.type)
    try:
        with lock_job(job.user_id, job.id) as (locked_job, _revision):
            locked_job.provider_job_id = provider_job_id
            locked_job.needs_release = not locked_job.is_active
    except (AccountDeletedError, SQLAlchemyError):
        # No row holds provider_job_id, so no later release can stop this work.
        handler.release_provider_job(provider_job_id)
        raise


def _schedule_next_run(lease: Lease, pending: PendingResult) -> None:
    with lease.lock_job() as (job, revision):
        update_progress(job, revision, pending.progress or 0)
        release_lease(job, timedelta(seconds=pending.delay_seconds))
    enqueue_run(job)


def _classify_error(job: Job, error: Exception) -> ErrorCode:
    if isinstance(error, ObjectNotFoundError):
        return ErrorCode.SOURCE_MISSING
    if isinstance(error, ApiError):
        logger.info("Job job_id=%s failed with code=%s: %s", job.id, error.code, error.message)
        return error.code
    logger.error("Job job_id=%s of type=%s failed", job.id, job.type, exc_info=error)
    is_outage = isinstance(error, StorageError)
    return ErrorCode.SERVICE_UNAVAILABLE if is_outage else ErrorCode.INTERNAL_ERROR
