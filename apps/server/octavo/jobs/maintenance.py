"""Periodic recovery of stalled jobs, and removal of old ones."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Row, or_, select

from octavo.accounts.models import User
from octavo.database import db, get_utc_now
from octavo.errors import ErrorCode
from octavo.jobs.dispatch import enqueue_release, enqueue_run
from octavo.jobs.handlers import get_job_handler
from octavo.jobs.lease import release_lease
from octavo.jobs.models import JOB_TIMEOUT, Job
from octavo.jobs.transitions import abort_job, lock_job
from octavo.revisions import AccountDeletedError, EntityType, record_tombstone
from octavo.services import get_services
from octavo.storage import build_row_prefix

# A due job that no worker claimed within this time may have lost its message.
DELIVERY_TIMEOUT = timedelta(seconds=15)
FINISHED_JOB_RETENTION = timedelta(days=7)


def recover_stalled_jobs() -> None:
    now = get_utc_now()
    is_stalled = or_(
        Job.created_at <= now - JOB_TIMEOUT,
        Job.lease_expires_at <= now,
        Job.lease_id.is_(None) & (Job.next_run_at <= now - DELIVERY_TIMEOUT),
    )
    for user_id, job_id in _list_job_keys(Job.finished_at.is_(None) & is_stalled):
        with suppress(AccountDeletedError):
            _recover_job(user_id, job_id)


def _recover_job(user_id: UUID, job_id: UUID) -> None:
    with lock_job(user_id, job_id) as (job, revision):
        now = get_utc_now()
        if not job.is_active:
            return
        if job.is_overdue:
            abort_job(job, revision, ErrorCode.TIMEOUT)
        elif job.lease_expires_at and job.lease_expires_at > now:
            return
        elif job.lease_id and job.provider_job_id is None:
            # The lost worker may have sent its request, and a second run would be billed again.
            abort_job(job, revision, ErrorCode.SERVICE_UNAVAILABLE)
        else:
            release_lease(job, timedelta())
    if job.is_active:
        enqueue_run(job)


def enqueue_missed_releases() -> None:
    """Repeat each release whose task was lost or failed. The orphan sweep cannot find its files."""
    query = select(Job).where(
        Job.needs_release, Job.finished_at <= get_utc_now() - DELIVERY_TIMEOUT
    )
    for job in db.session.scalars(query).all():
        enqueue_release(job)


def release_provider_jobs(user_id: UUID) -> None:
    """Release the provider's work for the jobs of a user whose rows are about to be deleted."""
    query = select(Job).where(Job.user_id == user_id, Job.finished_at.is_(None) | Job.needs_release)
    jobs = db.session.scalars(query).all()
    # Release the connection during the provider requests.
    db.session.commit()
    for job in jobs:
        if job.provider_job_id:
            get_job_handler(job.type).release_provider_job(job.provider_job_id)


def delete_expired_jobs() -> None:
    """Delete old finished jobs, with any upload that was kept for a retry. Results stay."""
    is_expired = Job.finished_at <= get_utc_now() - FINISHED_JOB_RETENTION
    for user_id, job_id in _list_job_keys(is_expired):
        get_services().storage.delete_prefix(build_row_prefix(user_id, Job.__tablename__, job_id))
        with suppress(AccountDeletedError), lock_job(user_id, job_id) as (job, revision):
            db.session.delete(job)
            record_tombstone(user_id, EntityType.JOB, job_id, revision)


def _list_job_keys(condition: ColumnElement[bool]) -> Sequence[Row[UUID, UUID]]:
    query = select(Job.user_id, Job.id).join(User)
    return db.session.execute(query.where(condition, User.deletion_requested_at.is_(None))).all()
