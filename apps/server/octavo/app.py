"""The application factory."""

from importlib import import_module

from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from octavo.database import init_database
from octavo.error_handlers import init_error_handlers
from octavo.events import init_events
from octavo.job_handlers import JOB_HANDLERS
from octavo.jobs.handlers import init_job_handlers
from octavo.openapi import init_openapi
from octavo.rate_limits import init_rate_limits
from octavo.registry import ROUTE_MODULES
from octavo.request_logging import init_request_logging
from octavo.schemas import BYTES_PER_MB
from octavo.services import Services, init_services
from octavo.settings import Settings
from octavo.sync.sockets import authorize_connection
from octavo.task_queue import init_task_queue

MAX_JSON_BODY_BYTES = BYTES_PER_MB


class JsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers 400 only for a ValueError.
            raise ValueError("JSON is nested too deeply") from error


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(
        "octavo",
        title="Octavo API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    app.json = JsonProvider(app)
    # Upload views raise this limit with `accept_upload`.
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.after_request(_add_default_headers)

    init_services(app, settings, services)
    init_request_logging(app)
    init_error_handlers(app)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    init_job_handlers(app, JOB_HANDLERS)
    init_openapi(app)
    init_events(app, settings).on_event("connect", authorize_connection)
    for module_name in ROUTE_MODULES:
        app.register_blueprint(import_module(module_name).blueprint)

    proxy_count = settings.trusted_proxy_count
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
