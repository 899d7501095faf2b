from celery import shared_task

from octavo.voice import narration


@shared_task
def delete_expired_narrations() -> None:
    narration.delete_expired_narrations()
