"""TLS for test servers on loopback."""

import ssl
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.certificates import issue_certificate
from tests.support.keys import encode_private_key


def write_loopback_certificate(directory):
    """Write a self-signed certificate and its key to one file, and return the path."""
    loopback_name = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    credential = issue_certificate("Loopback", is_authority=True, extensions=[loopback_name])
    path = directory / "server.pem"
    certificate = credential.certificate.public_bytes(Encoding.PEM)
    path.write_bytes(certificate + encode_private_key(credential.private_key))
    return path


def create_server_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context
