from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from octavo.integrations.s3 import S3Settings, S3Storage, create_s3_client


@pytest.mark.parametrize("key", ["users/1/media_items/2/image.jpg", "a b/é+~%&?#=日本.mp3"])
@pytest.mark.parametrize(
    "endpoint_url",
    ["https://Files.example.com", "https://example.com:443/storage", "http://[::1]:9000"],
)
@time_machine.travel(datetime(2027, 1, 2, 3, 4, 5, tzinfo=UTC), tick=False)
def test_signed_url_equals_that_of_boto3(endpoint_url, key):
    settings = S3Settings(
        endpoint_url=endpoint_url,
        region="eu-west-3",
        bucket="octavo",
        access_key_id="id+1",
        secret_access_key="secret/+",
    )
    expected_url = create_s3_client(settings).generate_presigned_url(
        "get_object", Params={"Bucket": "octavo", "Key": key}, ExpiresIn=60
    )

    assert S3Storage(settings).create_signed_url(key, timedelta(seconds=60)) == expected_url
