"""Log set-up. Each line carries the ID of the request that caused it."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_app_context, request

from octavo.settings import Settings

REQUEST_ID_HEADER = "X-Request-ID"
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

_REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = logging.getLogger("octavo.requests")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = _REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # Log the route pattern: a URL can hold a search query or a signature.
    route = request.url_rule or "-"
    logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
    return response


def configure_logging(settings: Settings) -> None:
    """Configure the process's root logger. Entry points call this, `create_app` does not."""
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    # Libraries log request bodies and URLs below WARNING, so LOG_LEVEL applies to this package.
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("octavo").setLevel(settings.log_level)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)
