"""The dependencies that an entry point passes to `create_app`, and access to them."""

from dataclasses import dataclass
from uuid import UUID

from flask import Flask, current_app
from redis import Redis

from octavo.integrations.apple_tokens import AppleTokenClient
from octavo.integrations.identity_tokens import IdentityTokenVerifier
from octavo.integrations.stores import StoreClient
from octavo.mail import Mailer
from octavo.settings import Settings
from octavo.storage import Storage

REDIS_CLIENT_OPTIONS = {
    "socket_timeout": 2,
    "socket_connect_timeout": 2,
    # Above the thread count of an API process, because an exhausted pool raises an error.
    "max_connections": 1024,
}


@dataclass(frozen=True)
class Services:
    storage: Storage
    mailer: Mailer
    # None where the operator has not configured the service.
    apple_identity: IdentityTokenVerifier | None = None
    apple_tokens: AppleTokenClient | None = None
    google_identity: IdentityTokenVerifier | None = None
    app_store: StoreClient | None = None
    play_store: StoreClient | None = None


def init_services(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.extensions["redis"] = Redis.from_url(settings.redis_url, **REDIS_CLIENT_OPTIONS)


def get_settings() -> Settings:
    return current_app.extensions["settings"]


def get_services() -> Services:
    return current_app.extensions["services"]


def get_redis() -> Redis:
    return current_app.extensions["redis"]


def build_user_redis_key(user_id: UUID, name: str) -> str:
    """Return the Redis key for data of one user. Account deletion removes all such keys."""
    return f"{get_settings().redis_key_prefix}users:{user_id}:{name}"
