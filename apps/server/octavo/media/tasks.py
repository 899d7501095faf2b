from celery import shared_task

from octavo.media import photos


@shared_task
def delete_expired_photos() -> None:
    photos.delete_expired_photos()
