"""Issues X.509 certificates that pass strict verification."""

from dataclasses import dataclass
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256

from octavo.database import get_utc_now

VALIDITY = timedelta(days=3650)


@dataclass(frozen=True)
class Credential:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey


def issue_certificate(common_name, *, issuer=None, is_authority=False, extensions=()):
    """Return a certificate signed by `issuer`, or a self-signed one."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    signing_key = issuer.private_key if issuer else private_key
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    key_usage = x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer.certificate.subject if issuer else name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_utc_now() - VALIDITY)
        .not_valid_after(get_utc_now() + VALIDITY)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    for extension in (
        x509.SubjectKeyIdentifier.from_public_key(private_key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key()),
        *extensions,
    ):
        builder = builder.add_extension(extension, critical=False)
    return Credential(builder.sign(signing_key, SHA256()), private_key)
