"""Signs transactions and notifications as the App Store does, under a test root certificate."""

import base64
import uuid
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from octavo.database import get_utc_now
from octavo.integrations.app_store import AppStoreClient
from tests.support.certificates import issue_certificate

BUNDLE_ID = "app.octavo.mobile"
APP_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_timestamp_ms(**offset):
    """Return the App Store's representation of now plus a `timedelta`."""
    return int((get_utc_now() + timedelta(**offset)).timestamp() * 1000)


def create_marker_extension(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


class FakeAppStore:
    def __init__(self):
        root = issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate",
            issuer=root,
            is_authority=True,
            extensions=[create_marker_extension(INTERMEDIATE_OID)],
        )
        leaf = issue_certificate(
            "Leaf", issuer=intermediate, extensions=[create_marker_extension(LEAF_OID)]
        )
        self._key = jwt.Key.load(leaf.private_key, "ES256")
        self._chain = [
            credential.certificate.public_bytes(Encoding.DER)
            for credential in (leaf, intermediate, root)
        ]
        self.root_certificate = self._chain[-1]
        self._purchase_date = get_timestamp_ms(days=-1)

    def create_client(self, accepts_sandbox=True):
        return AppStoreClient(
            root_certificates=[self.root_certificate],
            bundle_id=BUNDLE_ID,
            app_id=APP_ID,
            accepts_sandbox=accepts_sandbox,
            checks_revocation=False,
        )

    def sign_transaction(self, **fields):
        defaults = {
            "originalTransactionId": "1000",
            "bundleId": BUNDLE_ID,
            "productId": "octavo.pro.monthly",
            "purchaseDate": self._purchase_date,
            "expiresDate": get_timestamp_ms(days=29),
        }
        return self._sign(defaults | fields)

    def sign_notification(self, notification_type, signed_transaction, **renewal_fields):
        data = {
            "environment": "Production",
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self._sign({"autoRenewStatus": 1} | renewal_fields),
        }
        return self._sign(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid.uuid4()),
                "data": data,
            }
        )

    def _sign(self, payload):
        defaults = {"environment": "Production", "signedDate": get_timestamp_ms()}
        chain = [base64.b64encode(certificate).decode() for certificate in self._chain]
        return jwt.encode(defaults | payload, self._key, "ES256", headers={"x5c": chain})
