"""The Celery application, bound to a Flask application."""

import logging
from datetime import timedelta

from celery import Celery, Task
from flask import Flask, g

from octavo.registry import PERIODIC_TASKS, SLOW_TASKS, TASK_MODULES
from octavo.revisions import AccountDeletedError
from octavo.settings import Settings

DEFAULT_QUEUE = "default"
SLOW_QUEUE = "slow"
# Longer than any task or countdown, or Redis would deliver the task a second time.
VISIBILITY_TIMEOUT = timedelta(hours=1)

logger = logging.getLogger(__name__)


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                g.request_id = self.request.id
                try:
                    return self.run(*args, **kwargs)
                except AccountDeletedError:
                    logger.info("Task %s stopped because its account was deleted", self.name)
                    return None

    beat_schedule = {
        # A run that no worker started within one interval is superseded by the next.
        name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for name, interval in PERIODIC_TASKS.items()
    }
    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "visibility_timeout": VISIBILITY_TIMEOUT.total_seconds(),
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_routes={name: {"queue": SLOW_QUEUE} for name in SLOW_TASKS},
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
        beat_schedule=beat_schedule,
    )
    celery.set_default()
    app.extensions["celery"] = celery
