"""Builds the application with the development routes."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import logins, storage
from dev.settings import DevSettings
from octavo.app import create_app
from octavo.services import Services


def create_dev_app(settings: DevSettings, services: Services) -> APIFlask:
    app = create_app(settings, services)
    app.register_blueprint(storage.blueprint)
    app.register_blueprint(logins.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After", "Content-Disposition"], max_age=3600)
    return app
