import ssl
from contextlib import ExitStack
from ipaddress import IPv4Address

import pytest
from aiohttp import web
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from dev.stand_in.background import serve_in_background
from octavo.providers.settings import ChatSettings
from tests.support.certificates import issue_certificate
from tests.support.keys import encode_private_key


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
    authority = issue_certificate("Test authority", is_authority=True)
    host_names = x509.SubjectAlternativeName([x509.IPAddress(IPv4Address("127.0.0.1"))])
    server = issue_certificate("Provider", issuer=authority, extensions=[host_names])
    ca_path, server_path = tmp_path / "ca.pem", tmp_path / "server.pem"
    ca_path.write_bytes(authority.certificate.public_bytes(Encoding.PEM))
    server_path.write_bytes(
        server.certificate.public_bytes(Encoding.PEM) + encode_private_key(server.private_key)
    )
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    ssl_context.load_cert_chain(server_path)
    return {"ssl_context": ssl_context, "ca_bundle_path": ca_path}
