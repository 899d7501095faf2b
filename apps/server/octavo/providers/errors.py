from octavo.errors import ApiError, ErrorCode

REFUSAL_CODES = {"content_filter", "content_policy_violation", "moderation_blocked", "refusal"}


class ProviderError(ApiError):
    """A provider call failed. The message holds no user content and no provider error text."""

    code = ErrorCode.PROVIDER_ERROR

    def __init__(
        self, message: str, status_code: int | None = None, payload: object = None
    ) -> None:
        super().__init__(self.code, message)
        self.status_code = status_code
        # The JSON body of an error response. It can quote user content: never log or forward it.
        self.payload = payload


class ProviderTimeoutError(ProviderError):
    """The provider sent nothing for `read_timeout_seconds`."""

    code = ErrorCode.TIMEOUT


class ProviderRefusalError(ProviderError):
    """The provider's safety filter refused the request."""

    code = ErrorCode.CONTENT_REFUSED


def get_error_codes(payload: object) -> set[str]:
    """Return every code and type in the `error` object of a provider's JSON `payload`."""
    error = payload.get("error") if isinstance(payload, dict) else None
    if not isinstance(error, dict):
        return set()
    values = [error.get("code"), error.get("type")]
    if isinstance(error.get("metadata"), dict):
        values.append(error["metadata"].get("error_type"))
    return {str(value) for value in values if value is not None}


def is_refusal(payload: object) -> bool:
    return not REFUSAL_CODES.isdisjoint(get_error_codes(payload))
