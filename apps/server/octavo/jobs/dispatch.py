"""Sends a job's tasks to the workers. Call these functions after commit."""

import logging
from datetime import datetime

from flask import current_app
from kombu.exceptions import OperationalError

from octavo.database import get_utc_now
from octavo.jobs.handlers import get_job_handler
from octavo.jobs.models import Job

logger = logging.getLogger(__name__)

RUN_TASK_NAME = "octavo.jobs.tasks.run_job"
RELEASE_TASK_NAME = "octavo.jobs.tasks.release_job_resources"


def enqueue_run(job: Job) -> None:
    is_due = job.next_run_at <= get_utc_now()
    _send_task(RUN_TASK_NAME, job, eta=None if is_due else job.next_run_at)


def enqueue_release(job: Job) -> None:
    _send_task(RELEASE_TASK_NAME, job)


def _send_task(name: str, job: Job, eta: datetime | None = None) -> None:
    celery = current_app.extensions["celery"]
    queue = get_job_handler(job.type).queue
    try:
        celery.send_task(
            name, (str(job.user_id), str(job.id)), queue=queue, eta=eta, ignore_result=True
        )
    except OperationalError:
        # The job is committed, and the periodic tasks make up for a lost message.
        logger.warning("The broker did not accept task=%s for job_id=%s", name, job.id)
