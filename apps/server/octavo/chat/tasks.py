from celery import shared_task

from octavo.chat import interruption


@shared_task
def fail_expired_answers() -> None:
    interruption.fail_expired_answers()
