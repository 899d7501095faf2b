"""Request rate limits, counted in Redis."""

import hashlib
import math
import time

from flask import Flask, current_app, request
from flask_limiter import Limiter, RateLimitExceeded, RequestLimit
from flask_limiter.util import get_remote_address
from limits import parse_many
from werkzeug import Response

from octavo.accounts.sessions import read_session_claims
from octavo.error_handlers import handle_api_error
from octavo.errors import ApiError, ErrorCode
from octavo.services import REDIS_CLIENT_OPTIONS
from octavo.settings import Settings


def _hash_identifier(identifier: str) -> str:
    """Keep tokens and addresses out of Redis keys."""
    return hashlib.sha256(identifier.encode()).hexdigest()[:32]


def _get_client_key() -> str:
    # Mobile carriers put many users behind one IP address, so a session identifies a client better.
    # The signature is verified, or a client would get a new limit with each invented token.
    claims = read_session_claims(getattr(request.authorization, "token", None) or "")
    return _hash_identifier(claims["jti"] if claims else get_remote_address())


def _create_rate_limit_error(reset_time: float) -> ApiError:
    retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
    return ApiError(
        ErrorCode.RATE_LIMITED,
        details={"retryAfterSeconds": retry_after_seconds},
        retry_after_seconds=retry_after_seconds,
    )


def _handle_request_flood(_error: RateLimitExceeded) -> Response:
    breached_limit: RequestLimit = current_app.extensions["rate_limiter"].current_limit
    return handle_api_error(_create_rate_limit_error(breached_limit.reset_at))


def enforce_rate_limit(limits: str, scope: str, identifier: str) -> None:
    """Count one use of `scope` by `identifier`, and raise 429 past `limits` ("5/hour;20/day").

    Unlike the limit on all requests, this fails the request while Redis is unavailable.
    """
    strategy = current_app.extensions["rate_limiter"].limiter
    key = _hash_identifier(identifier)
    for limit in parse_many(limits):
        if not strategy.hit(limit, scope, key):
            raise _create_rate_limit_error(strategy.get_window_stats(limit, scope, key).reset_time)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.extensions["rate_limiter"] = Limiter(
        _get_client_key,
        app=app,
        application_limits=[settings.request_rate_limit],
        application_limits_exempt_when=lambda: request.blueprint == "health",
        storage_uri=settings.redis_url,
        storage_options={
            **REDIS_CLIENT_OPTIONS,
            "key_prefix": f"{settings.redis_key_prefix}limits",
        },
        # Reading and chatting do not otherwise depend on Redis, so they continue without it.
        swallow_errors=True,
    )
    app.register_error_handler(RateLimitExceeded, _handle_request_flood)
