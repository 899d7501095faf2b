"""The production entry point of the API: `gunicorn octavo.wsgi:app`."""

from octavo.production import ProductionSettings, create_production_app
from octavo.request_logging import configure_logging

settings = ProductionSettings()
configure_logging(settings)
app = create_production_app(settings)
