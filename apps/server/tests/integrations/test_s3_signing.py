from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from octavo.integrations.s3 import S3Settings, S3Storage, create_s3_client


@pytest.mark.parametrize("key", ["users/1/image.jpg", "users/1/a b+c%d~é?#//../字.pdf"])
@pytest.mark.parametrize(
    "public_endpoint_url", [None, "https://files.example.com:8443", "https://example.com/s3/"]
)
@time_machine.travel(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
def test_signed_url_equals_that_of_the_boto3_client(public_endpoint_url, key):
    settings = S3Settings(
        endpoint_url="https://s3.example.com",
        public_endpoint_url=public_endpoint_url,
        region="eu-west-1",
        bucket="octavo.files",
        access_key_id="id",
        secret_access_key="secret",
    )
    client = create_s3_client(settings, public_endpoint_url or settings.endpoint_url)
    expected_url = client.generate_presigned_url(
        "get_object", Params={"Bucket": settings.bucket, "Key": key}, ExpiresIn=60
    )

    assert S3Storage(settings).create_signed_url(key, timedelta(seconds=60)) == expected_url
