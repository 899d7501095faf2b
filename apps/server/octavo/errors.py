"""The error codes of the API and the exception that carries one to the client.

Decoder subprocesses import this module, so it imports only the standard library.
"""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus


class ErrorCode(StrEnum):
    """A stable identifier that the app translates. Jobs and messages store it when they fail."""

    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    INVALID_CODE = "invalid_code"
    INVALID_IDENTITY_TOKEN = "invalid_identity_token"
    QUOTA_EXCEEDED = "quota_exceeded"
    CONSENT_REQUIRED = "consent_required"
    ACCOUNT_SUSPENDED = "account_suspended"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    DOCUMENT_NOT_READY = "document_not_ready"
    PURCHASE_PENDING = "purchase_pending"
    PURCHASE_ALREADY_CLAIMED = "purchase_already_claimed"
    REQUEST_TOO_LARGE = "request_too_large"
    FILE_TOO_LARGE = "file_too_large"
    STORAGE_FULL = "storage_full"
    UNSUPPORTED_FILE = "unsupported_file"
    FILE_DAMAGED = "file_damaged"
    IMAGE_TOO_LARGE = "image_too_large"
    PDF_NO_TEXT = "pdf_no_text"
    PDF_PASSWORD_PROTECTED = "pdf_password_protected"
    PDF_TOO_MANY_PAGES = "pdf_too_many_pages"
    AUDIO_TOO_LONG = "audio_too_long"
    NO_AUDIO_TRACK = "no_audio_track"
    NO_SPEECH = "no_speech"
    CONTENT_REFUSED = "content_refused"
    INVALID_RECEIPT = "invalid_receipt"
    RATE_LIMITED = "rate_limited"
    ATTEMPT_LIMIT_EXCEEDED = "attempt_limit_exceeded"
    INTERNAL_ERROR = "internal_error"
    PROVIDER_ERROR = "provider_error"
    CAPABILITY_UNAVAILABLE = "capability_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    TIMEOUT = "timeout"
    SOURCE_MISSING = "source_missing"


# A code that is not listed describes input that was understood but cannot be processed: 422.
_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_IDENTITY_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.CONSENT_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCOUNT_SUSPENDED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.DOCUMENT_NOT_READY: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_ALREADY_CLAIMED: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.STORAGE_FULL: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_FILE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.ATTEMPT_LIMIT_EXCEEDED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.PROVIDER_ERROR: HTTPStatus.BAD_GATEWAY,
    ErrorCode.CAPABILITY_UNAVAILABLE: HTTPStatus.NOT_IMPLEMENTED,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.TIMEOUT: HTTPStatus.GATEWAY_TIMEOUT,
}


class ApiError(Exception):
    """Ends the request with an error response and rolls back the open transaction."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        details: Mapping[str, object] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.code = code
        self.message = message or code.replace("_", " ")
        self.details = dict(details or {})
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)

    @property
    def status(self) -> HTTPStatus:
        return _STATUS_BY_CODE.get(self.code, HTTPStatus.UNPROCESSABLE_ENTITY)


def create_field_error(field_name: str, message: str) -> ApiError:
    """Return the error that schema validation gives, for a rule that a schema cannot express."""
    return ApiError(ErrorCode.INVALID_REQUEST, details={"fields": {field_name: [message]}})
