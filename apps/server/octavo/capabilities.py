from typing import TypeVar

from octavo.errors import ApiError, ErrorCode
from octavo.providers.settings import ProviderSettings

SettingsT = TypeVar("SettingsT", bound=ProviderSettings)


def require_capability(settings: SettingsT | None) -> SettingsT:
    """Return the settings of an AI provider, or raise if the operator configured none."""
    if settings is None:
        raise ApiError(ErrorCode.CAPABILITY_UNAVAILABLE)
    return settings
