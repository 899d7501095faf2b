"""The stand-ins for every external service."""

from dev.billing import FakeStoreClient
from dev.identity import create_apple_verifier, create_google_verifier
from dev.mail import InboxMailer
from dev.settings import DevSettings
from dev.storage import FileStorage
from octavo.services import Services


def create_dev_services(settings: DevSettings) -> Services:
    return Services(
        storage=FileStorage(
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
