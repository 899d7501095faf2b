"""A worker's exclusive, expiring claim on a job."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Engine, update
from sqlalchemy.exc import SQLAlchemyError

from octavo.database import db, get_utc_now
from octavo.errors import ErrorCode
from octavo.jobs.models import Job, JobStatus
from octavo.jobs.transitions import abort_job, lock_job
from octavo.providers.transport import AbortSignal

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=30)
# Also the time that a worker takes to notice a cancellation.
RENEWAL_INTERVAL_SECONDS = 2


class LeaseLostError(Exception):
    """The job was canceled, timed out or was recovered, so this run must change nothing."""


class Lease:
    def __init__(self, job: Job) -> None:
        self._id = job.lease_id
        self._user_id = job.user_id
        self._job_id = job.id
        self.abort_signal = AbortSignal()

    @contextmanager
    def lock_job(self) -> Iterator[tuple[Job, int]]:
        with lock_job(self._user_id, self._job_id) as (job, revision):
            if job.lease_id != self._id:
                raise LeaseLostError
            yield job, revision

    def report_progress(self, fraction: float) -> None:
        with self.lock_job() as (job, revision):
            update_progress(job, revision, fraction)

    @contextmanager
    def keep_alive(self) -> Iterator[None]:
        """Renew the lease during the block, and abort provider requests if it is lost."""
        stop_event = threading.Event()
        thread = threading.Thread(target=self._renew_until, args=(stop_event, db.engine))
        thread.start()
        try:
            yield
        finally:
            stop_event.set()
            thread.join()

    def _renew_until(self, stop_event: threading.Event, engine: Engine) -> None:
        while not stop_event.wait(RENEWAL_INTERVAL_SECONDS):
            statement = (
                update(Job)
                .where(Job.user_id == self._user_id, Job.id == self._job_id)
                .where(Job.lease_id == self._id)
                .values(lease_expires_at=get_utc_now() + LEASE_DURATION)
            )
            try:
                with engine.begin() as connection:
                    is_lost = connection.execute(statement).rowcount == 0
            except SQLAlchemyError:
                logger.warning("Lease renewal failed for job_id=%s", self._job_id)
                continue
            if is_lost:
                self.abort_signal.abort()


def claim_job(user_id: UUID, job_id: UUID) -> Job | None:
    """Lease the job if it is due. A duplicate or late delivery of its task gets None."""
    with lock_job(user_id, job_id) as (job, revision):
        now = get_utc_now()
        if not job.is_active or job.lease_id or job.next_run_at > now:
            return None
        if job.is_overdue:
            # A backlog that delays this task also delays the periodic check for timeouts.
            abort_job(job, revision, ErrorCode.TIMEOUT)
            return None
        job.lease_id, job.lease_expires_at = uuid4(), now + LEASE_DURATION
        if job.status == JobStatus.QUEUED:
            job.status, job.started_at, job.revision = JobStatus.RUNNING, now, revision
    return job


def release_lease(job: Job, delay: timedelta) -> None:
    job.lease_id = job.lease_expires_at = None
    job.next_run_at = get_utc_now() + delay


def update_progress(job: Job, revision: int, fraction: float) -> None:
    progress = round(min(fraction, 1), 2)
    if progress > (job.progress or 0):
        job.progress, job.revision = progress, revision
