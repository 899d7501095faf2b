"""State changes of a job. Each runs under the user's lock, so a job ends in exactly one state."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from octavo.database import db, get_utc_now
from octavo.errors import ErrorCode
from octavo.events import publish_change
from octavo.jobs.dispatch import enqueue_release
from octavo.jobs.handlers import get_job_handler
from octavo.jobs.models import Job, JobStatus
from octavo.quota.service import refund_quota
from octavo.revisions import get_owned_row, increment_revision


@contextmanager
def lock_job(user_id: UUID, job_id: UUID) -> Iterator[tuple[Job, int]]:
    """Yield the job's current row and the next revision, then commit.

    The user's devices are notified if the block gives the job that revision.
    """
    try:
        revision = increment_revision(user_id)
        job = get_owned_row(Job, user_id, job_id)
        yield job, revision
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    if job.revision == revision:
        publish_change(user_id)
        if not job.is_active:
            enqueue_release(job)


def finish_job(job: Job, revision: int, status: JobStatus) -> None:
    job.status = status
    job.revision = revision
    job.finished_at = get_utc_now()
    job.needs_release = True
    job.lease_id = job.lease_expires_at = None


def abort_job(job: Job, revision: int, error: ErrorCode | None) -> None:
    """Fail an active job with `error`, or cancel it if `error` is None, and refund its cost."""
    finish_job(job, revision, JobStatus.FAILED if error else JobStatus.CANCELED)
    job.error = error
    refund_quota(job.user_id, job.quota_type, job.quota_cost, job.charged_on)
    get_job_handler(job.type).on_abort(job)
