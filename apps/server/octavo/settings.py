"""Validated configuration, read from environment variables. `.env.example` explains each one."""

from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from limits import parse_many
from pydantic import AfterValidator, BaseModel, EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from octavo.providers.media_settings import (
    ImageSettings,
    MusicSettings,
    TranscriptionSettings,
    VideoSettings,
)
from octavo.providers.settings import (
    ChatSettings,
    ProviderSettings,
    SpeechSettings,
    is_loopback_host,
)

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def validate_tls_url(url: str) -> str:
    parts = urlsplit(url)
    is_loopback_http = parts.scheme == "http" and is_loopback_host(parts.hostname or "")
    if parts.scheme != "https" and not is_loopback_http:
        raise ValueError("URL must use https unless its host is a loopback address")
    return url.rstrip("/")


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
        raise ValueError(f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters")
    return secret_key


def validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
TlsUrl = Annotated[str, AfterValidator(validate_tls_url)]


class OperatorSettings(BaseModel):
    """Who runs the service, for the legal pages and the consent sheet."""

    name: str
    contact_email: EmailStr
    # The companies that receive users' content. The stores require that they are named.
    ai_recipients: list[str] = Field(min_length=1)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "octavo:"
    public_url: TlsUrl
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    operator: OperatorSettings
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    request_rate_limit: RateLimit = "1200/minute"
    sign_in_client_rate_limit: RateLimit = "60/hour"
    sign_in_address_rate_limit: RateLimit = "5/15 minutes;20/day"
    storage_cap_mb: int = Field(default=20_480, ge=1)
    # Per API process. Keep it below Gunicorn's thread count, so that other requests are answered.
    max_chat_stream_count: int = Field(default=288, ge=1)

    # A capability without a provider answers `capability_unavailable`.
    chat: ChatSettings | None = None
    speech: SpeechSettings | None = None
    image: ImageSettings | None = None
    video: VideoSettings | None = None
    music: MusicSettings | None = None
    transcription: TranscriptionSettings | None = None
    moderation: ProviderSettings | None = None
    providers_filter_content: bool = False

    @model_validator(mode="after")
    def require_moderation(self) -> Self:
        is_generation_enabled = self.image or self.video or self.music
        if is_generation_enabled and not (self.moderation or self.providers_filter_content):
            raise ValueError("set MODERATION__BASE_URL or PROVIDERS_FILTER_CONTENT=true")
        return self
