"""Stops a render that is in progress, and removes the provider's copy of a completed one."""

import logging

from celery import shared_task

from octavo.providers.errors import ProviderError
from octavo.providers.video import delete_render, is_outage
from octavo.services import get_settings

BASE_RETRY_DELAY_SECONDS = 30
# Below the queue's visibility timeout. The attempts then span about a day.
MAX_RETRY_DELAY_SECONDS = 1800
MAX_ATTEMPT_COUNT = 54

logger = logging.getLogger(__name__)


@shared_task
def release_render(render_id: str, attempt_index: int = 0) -> None:
    """Delete the render now. During an outage of the service, enqueue the next attempt."""
    settings = get_settings().video
    if settings is None:
        return
    try:
        delete_render(settings, render_id)
    except ProviderError as error:
        if is_outage(error) and attempt_index + 1 < MAX_ATTEMPT_COUNT:
            delay_seconds = min(
                BASE_RETRY_DELAY_SECONDS * 2**attempt_index, MAX_RETRY_DELAY_SECONDS
            )
            release_render.apply_async((render_id, attempt_index + 1), countdown=delay_seconds)
        else:
            # The render is already deleted, or the service does not have this route.
            logger.info("The service did not delete render_id=%s: %s", render_id, error)
