"""Builds the application with stand-ins for every external service."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import logins, storage
from dev.billing import FakeStoreClient
from dev.identity import create_apple_verifier, create_google_verifier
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
        apple_identity=create_apple_verifier(),
        google_identity=create_google_verifier(),
        app_store=FakeStoreClient(),
        play_store=FakeStoreClient(),
    )


def create_dev_app(settings: DevSettings, services: Services) -> APIFlask:
    app = create_app(settings, services)
    app.register_blueprint(storage.blueprint)
    app.register_blueprint(logins.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After", "Content-Disposition"], max_age=3600)
    return app
