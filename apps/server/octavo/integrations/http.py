from http import HTTPStatus
from typing import TypeVar
from urllib.parse import urlsplit

import requests
from pydantic import BaseModel, ValidationError

from octavo.integrations.errors import IntegrationUnavailableError, VerificationError

ModelT = TypeVar("ModelT", bound=BaseModel)

TIMEOUT_SECONDS = 10

_REJECTION_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


def call_service(
    method: str,
    url: str,
    *,
    form: dict[str, str] | None = None,
    access_token: str | None = None,
) -> bytes:
    """Return the response body. Error messages name only the host, because URLs hold tokens."""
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
        return response.content
    except requests.RequestException as error:
        raise IntegrationUnavailableError(f"{host} failed: {type(error).__name__}") from None


def parse_response(model: type[ModelT], body: bytes) -> ModelT:
    try:
        return model.model_validate_json(body)
    except ValidationError:
        # The validation error quotes the body, which holds tokens.
        raise IntegrationUnavailableError(f"the response does not match {model.__name__}") from None
