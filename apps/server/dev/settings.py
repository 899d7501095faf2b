"""Settings with defaults that work on a development machine."""

from pathlib import Path

from pydantic import SecretStr, model_validator

from dev.stack.databases import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from dev.stack.processes import SERVER_DIRECTORY
from octavo.settings import OperatorSettings, Settings

DEFAULT_STAND_IN_URL = "http://localhost:8001"
CAPABILITIES = ("chat", "speech", "image", "video", "music", "transcription", "moderation")


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    redis_url: str = DEFAULT_REDIS_URL
    public_url: str = "http://localhost:8000"
    # Too weak for the production settings to accept.
    secret_key: SecretStr = SecretStr("development")
    # Every test and benchmark client shares one address.
    request_rate_limit: str = "1000000/minute"
    sign_in_client_rate_limit: str = "100000/hour"
    operator: OperatorSettings = OperatorSettings(
        name="Example Operator",
        contact_email="support@example.com",
        ai_recipients=["Example AI"],
    )

    stand_in_url: str = DEFAULT_STAND_IN_URL
    dev_data_directory: Path = SERVER_DIRECTORY / ".data"

    @model_validator(mode="before")
    @classmethod
    def default_providers_to_stand_in(cls, values: dict[str, object]) -> dict[str, object]:
        stand_in_url = values.get("stand_in_url", DEFAULT_STAND_IN_URL)
        for capability in CAPABILITIES:
            options = values.get(capability, {})
            if isinstance(options, dict) and "base_url" not in options:
                values[capability] = options | {
                    "base_url": f"{stand_in_url}/v1",
                    "api_key": "stand-in",
                    "model": f"stand-in-{capability}",
                }
        return values
