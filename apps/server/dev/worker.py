"""The development entry point of the workers and the scheduler: `celery -A dev.worker`."""

from dev.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
