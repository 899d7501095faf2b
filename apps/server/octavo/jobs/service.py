"""The operations that requests perform on jobs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from octavo.accounts.auth import require_ai_consent
from octavo.accounts.models import User
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.events import publish_change
from octavo.jobs.dispatch import enqueue_run
from octavo.jobs.handlers import get_job_handler
from octavo.jobs.models import Job, JobType, StoredInput
from octavo.jobs.transitions import abort_job, lock_job
from octavo.quota.service import charge_quota, check_quota
from octavo.revisions import (
    EntityType,
    find_owned_row,
    find_tombstone,
    get_owned_row,
    increment_revision,
)


@dataclass(frozen=True)
class JobRequest:
    id: UUID
    type: JobType
    title: str
    input: StoredInput
    quota_cost: int = 1
    retried_job_id: UUID | None = None


def find_submitted_job(user_id: UUID, job_id: UUID) -> Job | None:
    """Return the job that an earlier request created with `job_id`, or 404 if it has expired."""
    job = find_owned_row(Job, user_id, job_id)
    if job is None and find_tombstone(user_id, EntityType.JOB, job_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Job {job_id} has expired")
    return job


def submit_job(user: User, request: JobRequest) -> Job:
    """Charge for a job and enqueue it. A repeated request returns the first job."""
    if submitted_job := _find_duplicate(user.id, request):
        return submitted_job
    require_ai_consent(user)
    handler = get_job_handler(request.type)
    try:
        check_quota(user, handler.quota_type, request.quota_cost)
    except ApiError:
        # A concurrent duplicate may have used the last of the quota.
        if submitted_job := _find_duplicate(user.id, request):
            return submitted_job
        raise
    handler.validate(user, request.input)

    revision = increment_revision(user.id)
    if submitted_job := _find_duplicate(user.id, request):
        db.session.commit()
        return submitted_job
    job = Job(
        user_id=user.id,
        id=request.id,
        revision=revision,
        type=request.type,
        title=request.title,
        input=request.input,
        quota_type=handler.quota_type,
        quota_cost=request.quota_cost,
        charged_on=charge_quota(user, handler.quota_type, request.quota_cost),
        next_run_at=get_utc_now(),
    )
    db.session.add(job)
    if request.retried_job_id:
        retried_job = get_owned_row(Job, user.id, request.retried_job_id)
        retried_job.retry_job_id, retried_job.revision = job.id, revision
    handler.on_submit(job)
    db.session.commit()
    enqueue_run(job)
    publish_change(user.id)
    return job


def _find_duplicate(user_id: UUID, request: JobRequest) -> Job | None:
    """Return the job with the request's ID, or else an earlier retry of the same failed job."""
    job = find_submitted_job(user_id, request.id)
    if job is None and request.retried_job_id:
        retry_job_id = get_owned_row(Job, user_id, request.retried_job_id).retry_job_id
        return get_owned_row(Job, user_id, retry_job_id) if retry_job_id else None
    return job


def retry_job(user: User, job_id: UUID, new_job_id: UUID) -> Job:
    job = get_owned_row(Job, user.id, job_id)
    if not job.can_retry and job.retry_job_id is None:
        raise ApiError(ErrorCode.CONFLICT, f"cannot retry status={job.status}, error={job.error}")
    return submit_job(
        user, JobRequest(new_job_id, job.type, job.title, job.input, job.quota_cost, job.id)
    )


def cancel_job(user_id: UUID, job_id: UUID) -> Job:
    """Cancel and refund an active job. A finished job is returned unchanged."""
    with lock_job(user_id, job_id) as (job, revision):
        if job.is_active:
            abort_job(job, revision, None)
    return job


def detach_result(user_id: UUID, result_id: UUID, revision: int) -> None:
    """Erase a deleted result's prompt from its job, whose row still answers repeated requests."""
    query = select(Job).where(Job.user_id == user_id, Job.result_id == result_id)
    for job in db.session.scalars(query):
        job.title, job.result_id, job.revision = "", None, revision
        job.input = job.input | {"prompt": None, "lyrics": None}
