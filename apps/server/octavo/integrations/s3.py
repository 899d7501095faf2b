"""Object storage on a private S3-compatible bucket."""

import shutil
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import timedelta
from pathlib import Path
from typing import IO, Any
from urllib.parse import quote

import boto3
from boto3.exceptions import Boto3Error
from botocore.auth import S3SigV4QueryAuth
from botocore.awsrequest import AWSRequest
from botocore.config import Config
from botocore.credentials import Credentials
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, SecretStr

from octavo.settings import TlsUrl
from octavo.storage import SIGNED_URL_LIFETIME, ObjectNotFoundError, StorageError, StoredObject

_CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 3},
    max_pool_connections=32,
    # Several S3-compatible services reject the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Settings(BaseModel):
    endpoint_url: TlsUrl
    # The address that phones use, where it differs from the server's own.
    public_endpoint_url: TlsUrl | None = None
    region: str = "us-east-1"
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr


class _UnclosableStream:
    """boto3 closes the stream that it uploads, but the caller owns it."""

    def __init__(self, stream: IO[bytes]) -> None:
        self.read = stream.read


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        code = error.response["Error"]["Code"]
        error_class = ObjectNotFoundError if code == "NoSuchKey" else StorageError
        raise error_class(f"{error.operation_name} failed with {code}") from error
    except (BotoCoreError, Boto3Error) as error:
        raise StorageError(f"the S3 request failed: {type(error).__name__}") from error


def create_s3_client(settings: S3Settings, endpoint_url: str) -> Any:  # noqa: ANN401 (boto3 builds its client classes at run time)
    return boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=settings.region,
        aws_access_key_id=settings.access_key_id,
        aws_secret_access_key=settings.secret_access_key.get_secret_value(),
        config=_CLIENT_CONFIG,
    )


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = create_s3_client(settings, settings.endpoint_url)
        self._region = settings.region
        self._credentials = Credentials(
            settings.access_key_id, settings.secret_access_key.get_secret_value()
        )
        public_endpoint_url = settings.public_endpoint_url or settings.endpoint_url
        self._public_bucket_url = f"{public_endpoint_url.rstrip('/')}/{settings.bucket}"

    def upload_stream(self, key: str, stream: IO[bytes], content_type: str) -> None:
        with _translate_errors():
            self._client.upload_fileobj(
                _UnclosableStream(stream), self._bucket, key, {"ContentType": content_type}
            )

    def open_object(self, key: str) -> IO[bytes]:
        with _translate_errors():
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"]

    def download_file(self, key: str, path: Path) -> None:
        with _translate_errors(), closing(self.open_object(key)) as body, path.open("wb") as file:
            shutil.copyfileobj(body, file)

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_prefix(self, prefix: str) -> None:
        # The bulk request needs a checksum on which S3-compatible services disagree.
        for stored_object in self.list_prefix(prefix):
            self.delete_object(stored_object.key)

    def list_prefix(self, prefix: str) -> Iterator[StoredObject]:
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for item in page.get("Contents", []):
                    yield StoredObject(item["Key"], item["Size"], item["LastModified"])

    def create_signed_url(self, key: str, lifetime: timedelta = SIGNED_URL_LIFETIME) -> str:
        # The client's `generate_presigned_url` calls this signer too, but takes over twice as long
        # to return the same URL. A sync page of images signs 1,000 of them.
        request = AWSRequest("GET", f"{self._public_bucket_url}/{quote(key)}")
        expires_in_seconds = int(lifetime.total_seconds())
        S3SigV4QueryAuth(self._credentials, "s3", self._region, expires_in_seconds).add_auth(
            request
        )
        return request.url
