"""Translates a missing or failing AI provider into the error codes of the API."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

from octavo.errors import ApiError, ErrorCode
from octavo.providers.errors import ProviderError, ProviderRefusalError, ProviderTimeoutError
from octavo.providers.settings import ProviderSettings

logger = logging.getLogger(__name__)

SettingsT = TypeVar("SettingsT", bound=ProviderSettings)


def require_capability(settings: SettingsT | None) -> SettingsT:
    if settings is None:
        raise ApiError(ErrorCode.CAPABILITY_UNAVAILABLE)
    return settings


@contextmanager
def convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except ProviderRefusalError as error:
        raise ApiError(ErrorCode.CONTENT_REFUSED) from error
    except ProviderError as error:
        logger.warning("Provider call failed: %s", error)
        is_timeout = isinstance(error, ProviderTimeoutError)
        raise ApiError(ErrorCode.TIMEOUT if is_timeout else ErrorCode.PROVIDER_ERROR) from error
