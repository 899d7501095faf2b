from contextlib import ExitStack

import pytest
from aiohttp import web

from dev.stand_in.background import serve_in_background
from octavo.providers.settings import ChatSettings
from tests.support.tls import create_server_context, write_loopback_certificate


@pytest.fixture
def serve_provider():
    """Serves one aiohttp handler on every path, and returns the settings that reach it."""
    with ExitStack() as exit_stack:

        def start_server(handler, ssl_context=None, **options):
            app = web.Application()
            app.router.add_route("*", "/{path:.*}", handler)
            url = exit_stack.enter_context(serve_in_background(app, ssl_context))
            return ChatSettings(base_url=f"{url}/v1", api_key="key", model="model", **options)

        yield start_server


@pytest.fixture
def tls_options(tmp_path):
    """The options of `serve_provider` for a TLS server whose authority the client trusts."""
    path = write_loopback_certificate(tmp_path)
    return {"ssl_context": create_server_context(path), "ca_bundle_path": path}
