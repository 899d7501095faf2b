from celery import shared_task

from octavo.chat import answers


@shared_task
def fail_expired_answers() -> None:
    answers.fail_expired_answers()
