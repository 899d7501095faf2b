"""Converts every exception into the `{code, message, details}` response."""

import logging
from http import HTTPStatus

import kombu.exceptions
import redis
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from werkzeug.exceptions import HTTPException

from octavo.errors import ApiError, ErrorCode
from octavo.integrations.errors import IntegrationUnavailableError
from octavo.mail import MailError
from octavo.schemas import ErrorResponse
from octavo.storage import StorageError

logger = logging.getLogger(__name__)

OUTAGE_RETRY_AFTER_SECONDS = 2
OUTAGE_EXCEPTIONS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
    IntegrationUnavailableError,
    MailError,
    StorageError,
)

_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_apiflask_error(error: HTTPError) -> Response:
    """Handle a failed authentication or schema validation."""
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        return handle_api_error(ApiError(ErrorCode.UNAUTHORIZED))
    # APIFlask groups the messages by location (json, query, files) and then by field.
    messages_by_field = {
        field_name: messages
        for location_messages in error.detail.values()
        for field_name, messages in location_messages.items()
    }
    return handle_api_error(
        ApiError(ErrorCode.INVALID_REQUEST, details={"fields": messages_by_field})
    )


def handle_http_exception(error: HTTPException) -> Response:
    """Handle Werkzeug's errors, which include the 500 that wraps an unhandled exception."""
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = _CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    response = handle_api_error(ApiError(code, error.description))
    response.status_code = status
    return response


def handle_outage(error: Exception) -> Response:
    logger.error("A dependency of %s is unavailable: %r", request.endpoint, error)
    return handle_api_error(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, retry_after_seconds=OUTAGE_RETRY_AFTER_SECONDS)
    )


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_apiflask_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for exception_class in OUTAGE_EXCEPTIONS:
        app.register_error_handler(exception_class, handle_outage)
