"""The development entry point of the API: `gunicorn dev.wsgi:app`."""

from dev.app import create_dev_app
from dev.services import create_dev_services
from dev.settings import DevSettings
from octavo.request_logging import configure_logging

settings = DevSettings()
configure_logging(settings)
app = create_dev_app(settings, create_dev_services(settings))
