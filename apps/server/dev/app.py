"""Builds the application with stand-ins for every external service."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import storage
from dev.mail import InboxMailer
from dev.settings import DevSettings
from octavo.app import create_app
from octavo.services import Services


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        storage=storage.FileStorage(
            settings.dev_data_directory / "storage",
            settings.public_url,
            settings.secret_key.get_secret_value(),
        ),
        mailer=InboxMailer(settings.stand_in_url),
    )


def create_dev_app(settings: DevSettings, services: Services) -> APIFlask:
    app = create_app(settings, services)
    app.register_blueprint(storage.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After", "Content-Disposition"], max_age=3600)
    return app
