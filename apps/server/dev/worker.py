"""The development entry point of the workers and the scheduler: `celery -A dev.worker`."""

from dev.services import create_dev_services
from dev.settings import DevSettings
from octavo.app import create_app
from octavo.request_logging import configure_logging

settings = DevSettings()
configure_logging(settings)
# Without the development routes, whose seed data imports FFmpeg, aiohttp and ReportLab.
celery = create_app(settings, create_dev_services(settings)).extensions["celery"]
