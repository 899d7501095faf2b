"""The production entry point of the workers and the scheduler: `celery -A octavo.worker`."""

from octavo.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
