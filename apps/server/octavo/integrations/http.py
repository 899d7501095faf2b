from http import HTTPStatus
from typing import Any
from urllib.parse import urlsplit

import requests

from octavo.integrations.errors import IntegrationUnavailableError, VerificationError

TIMEOUT_SECONDS = 10

_REJECTION_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


def call_service(
    method: str,
    url: str,
    *,
    form: dict[str, str] | None = None,
    access_token: str | None = None,
) -> dict[str, Any]:
    """Return the JSON response. Error messages name only the host, because URLs hold tokens."""
    host = urlsplit(url).hostname
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    try:
        response = requests.request(
            method, url, data=form, headers=headers, timeout=TIMEOUT_SECONDS
        )
        if response.status_code in _REJECTION_STATUSES:
            raise VerificationError(f"{host} rejected the request with {response.status_code}")
        if not response.ok:
            raise IntegrationUnavailableError(f"{host} answered {response.status_code}")
        return response.json() if response.content else {}
    except requests.RequestException as error:
        raise IntegrationUnavailableError(f"{host} failed: {type(error).__name__}") from None
