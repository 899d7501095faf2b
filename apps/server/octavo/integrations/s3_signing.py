"""Download URLs with AWS Signature Version 4, identical to those of boto3.

A sync page signs up to 1,000 URLs, and `generate_presigned_url` takes 30 times as long for each.
"""

import hashlib
import hmac
from datetime import UTC, datetime, timedelta
from urllib.parse import quote, urlsplit

_ALGORITHM = "AWS4-HMAC-SHA256"
_DEFAULT_PORT_SUFFIXES = {"http": ":80", "https": ":443"}


class UrlSigner:
    def __init__(self, bucket_url: str, region: str, access_key_id: str, secret_key: str) -> None:
        parts = urlsplit(bucket_url)
        self._origin, self._bucket_path = f"{parts.scheme}://{parts.netloc}", parts.path
        # Clients omit a default port from the Host header, which the signature covers.
        self._host = parts.netloc.lower().removesuffix(_DEFAULT_PORT_SUFFIXES[parts.scheme])
        self._region, self._access_key_id, self._secret_key = region, access_key_id, secret_key

    def sign_url(self, key: str, lifetime: timedelta) -> str:
        timestamp = datetime.now(UTC).strftime("%Y%m%dT%H%M%SZ")
        scope = f"{timestamp[:8]}/{self._region}/s3/aws4_request"
        credential = quote(f"{self._access_key_id}/{scope}", safe="")
        path = f"{self._bucket_path}/{quote(key)}"
        # The parameters must be in alphabetical order.
        query = (
            f"X-Amz-Algorithm={_ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}"
            f"&X-Amz-Expires={int(lifetime.total_seconds())}&X-Amz-SignedHeaders=host"
        )
        canonical_request = f"GET\n{path}\n{query}\nhost:{self._host}\n\nhost\nUNSIGNED-PAYLOAD"
        request_hash = hashlib.sha256(canonical_request.encode()).hexdigest()
        # Each HMAC is the key of the next, and the last one is the signature.
        digest = f"AWS4{self._secret_key}".encode()
        for message in [*scope.split("/"), f"{_ALGORITHM}\n{timestamp}\n{scope}\n{request_hash}"]:
            digest = hmac.digest(digest, message.encode(), "sha256")
        return f"{self._origin}{path}?{query}&X-Amz-Signature={digest.hex()}"
