from uuid import UUID

from celery import shared_task

from octavo.database import db
from octavo.jobs import maintenance
from octavo.jobs.dispatch import RELEASE_TASK_NAME, RUN_TASK_NAME
from octavo.jobs.handlers import get_job_handler
from octavo.jobs.models import Job
from octavo.jobs.runner import execute_job
from octavo.revisions import find_owned_row


@shared_task(name=RUN_TASK_NAME)
def run_job(user_id: str, job_id: str) -> None:
    execute_job(UUID(user_id), UUID(job_id))


@shared_task(name=RELEASE_TASK_NAME)
def release_job_resources(user_id: str, job_id: str) -> None:
    job = find_owned_row(Job, UUID(user_id), UUID(job_id))
    db.session.commit()
    if job is None or job.is_active:
        return
    handler = get_job_handler(job.type)
    if job.provider_job_id:
        handler.release_provider_job(job.provider_job_id)
    if not job.is_succeeded:
        handler.release_resources(job)
    if not job.has_transient_error:
        handler.release_intermediates(job)
    job.needs_release = False
    db.session.commit()


@shared_task
def enqueue_missed_releases() -> None:
    maintenance.enqueue_missed_releases()


@shared_task
def recover_stalled_jobs() -> None:
    maintenance.recover_stalled_jobs()


@shared_task
def delete_expired_jobs() -> None:
    maintenance.delete_expired_jobs()
