"""Builds the application with the real storage, mail, identity and store clients."""

import json

from apiflask import APIFlask
from jwt import PyJWKClient
from pydantic import BaseModel, Field, FilePath

from octavo.app import create_app
from octavo.integrations.app_store import AppStoreClient
from octavo.integrations.apple_tokens import AppleTokenClient
from octavo.integrations.google_credentials import ServiceAccountCredentials
from octavo.integrations.http import TIMEOUT_SECONDS
from octavo.integrations.identity_tokens import (
    APPLE_ISSUER,
    APPLE_JWKS_URL,
    GOOGLE_ISSUERS,
    GOOGLE_JWKS_URL,
    IdentityTokenVerifier,
)
from octavo.integrations.play_store import API_SCOPE, PlayStoreClient
from octavo.integrations.s3 import S3Settings, S3Storage
from octavo.integrations.smtp import SmtpMailer, SmtpSettings
from octavo.services import Services
from octavo.settings import Settings


class AppleSignInSettings(BaseModel):
    client_ids: list[str] = Field(min_length=1)
    team_id: str
    key_id: str
    private_key_file: FilePath


class GoogleSignInSettings(BaseModel):
    client_ids: list[str] = Field(min_length=1)


class AppStoreSettings(BaseModel):
    bundle_id: str
    app_id: int
    root_certificate_files: list[FilePath] = Field(min_length=1)
    accepts_sandbox: bool = True
    checks_revocation: bool = True


class PlayStoreSettings(BaseModel):
    package_name: str
    service_account_file: FilePath
    push_service_account_email: str


class ProductionSettings(Settings):
    s3: S3Settings
    smtp: SmtpSettings
    apple_sign_in: AppleSignInSettings | None = None
    google_sign_in: GoogleSignInSettings | None = None
    app_store: AppStoreSettings | None = None
    play_store: PlayStoreSettings | None = None


def _create_apple_verifier(settings: AppleSignInSettings) -> IdentityTokenVerifier:
    key_client = PyJWKClient(APPLE_JWKS_URL, timeout=TIMEOUT_SECONDS)
    return IdentityTokenVerifier(key_client, [APPLE_ISSUER], settings.client_ids)


def _create_google_verifier(audiences: list[str]) -> IdentityTokenVerifier:
    key_client = PyJWKClient(GOOGLE_JWKS_URL, timeout=TIMEOUT_SECONDS)
    return IdentityTokenVerifier(key_client, GOOGLE_ISSUERS, audiences)


def _create_apple_token_client(settings: AppleSignInSettings) -> AppleTokenClient:
    private_key_pem = settings.private_key_file.read_bytes()
    return AppleTokenClient(settings.team_id, settings.key_id, private_key_pem)


def _create_app_store_client(settings: AppStoreSettings) -> AppStoreClient:
    return AppStoreClient(
        root_certificates=[path.read_bytes() for path in settings.root_certificate_files],
        bundle_id=settings.bundle_id,
        app_id=settings.app_id,
        accepts_sandbox=settings.accepts_sandbox,
        checks_revocation=settings.checks_revocation,
    )


def _create_play_store_client(settings: PlayStoreSettings, public_url: str) -> PlayStoreClient:
    key_file_content = json.loads(settings.service_account_file.read_bytes())
    return PlayStoreClient(
        package_name=settings.package_name,
        credentials=ServiceAccountCredentials(key_file_content, API_SCOPE),
        # Pub/Sub's default audience is the URL that it pushes to.
        push_token_verifier=_create_google_verifier([f"{public_url}/webhooks/play-store"]),
        push_service_account_email=settings.push_service_account_email,
    )


def create_production_app(settings: ProductionSettings) -> APIFlask:
    apple, google = settings.apple_sign_in, settings.google_sign_in
    app_store, play_store = settings.app_store, settings.play_store
    services = Services(
        storage=S3Storage(settings.s3),
        mailer=SmtpMailer(settings.smtp),
        apple_identity=_create_apple_verifier(apple) if apple else None,
        apple_tokens=_create_apple_token_client(apple) if apple else None,
        google_identity=_create_google_verifier(google.client_ids) if google else None,
        app_store=_create_app_store_client(app_store) if app_store else None,
        play_store=(
            _create_play_store_client(play_store, settings.public_url) if play_store else None
        ),
    )
    return create_app(settings, services)
