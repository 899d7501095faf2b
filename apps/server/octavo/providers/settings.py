from ipaddress import ip_address
from urllib.parse import urlsplit

from pydantic import BaseModel, ConfigDict, Field, FilePath, SecretStr, field_validator


def is_loopback_host(hostname: str) -> bool:
    try:
        return ip_address(hostname).is_loopback
    except ValueError:
        return hostname == "localhost"


class ProviderSettings(BaseModel):
    """The address and credentials of the service behind one AI capability."""

    model_config = ConfigDict(frozen=True)

    base_url: str
    api_key: SecretStr
    model: str = Field(min_length=1)
    # The certificates to trust instead of the public authorities, for a self-hosted service.
    ca_bundle_path: FilePath | None = None
    connect_timeout_seconds: float = Field(default=10, gt=0)
    # The longest interval without a byte from the provider.
    read_timeout_seconds: float = Field(default=60, gt=0)
    max_attempt_count: int = Field(default=3, ge=1)

    @field_validator("base_url")
    @classmethod
    def validate_base_url(cls, base_url: str) -> str:
        url = urlsplit(base_url)
        if url.scheme not in ("http", "https") or not url.hostname:
            raise ValueError("base_url must be an absolute HTTP URL")
        if url.scheme == "http" and not is_loopback_host(url.hostname):
            raise ValueError(f"base_url must use https unless it is loopback, got {url.hostname}")
        return base_url.rstrip("/")


class ChatSettings(ProviderSettings):
    # Some services reject the `store` parameter.
    send_store_false: bool = True


class SpeechSettings(ProviderSettings):
    # Voice IDs are model-specific. The app's voices are assigned to these in order, cyclically.
    voices: tuple[str, ...] = Field(
        default=("alloy", "nova", "onyx", "shimmer", "echo", "fable"), min_length=1
    )
