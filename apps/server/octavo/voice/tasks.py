from celery import shared_task

from octavo.voice import dictation, narration


@shared_task
def delete_expired_narrations() -> None:
    narration.delete_expired_narrations()


@shared_task
def delete_expired_dictations() -> None:
    dictation.delete_expired_dictations()
