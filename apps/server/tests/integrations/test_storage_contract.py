"""The behavior that the S3 storage and its development stand-in must share."""

import time
import uuid
from contextlib import closing
from datetime import timedelta
from io import BytesIO

import pytest
import requests
import time_machine

from dev.stack.processes import find_free_port
from dev.storage import FileStorage
from octavo.database import get_utc_now
from octavo.integrations.s3 import S3Settings, S3Storage
from octavo.storage import ObjectNotFoundError, StorageError
from tests.support.servers import serve_app

CONTENT = b"0123456789"


@pytest.fixture
def file_storage(app, override_services, tmp_path):
    with serve_app(app) as url:
        storage = FileStorage(tmp_path / "storage", url, "key")
        override_services(storage=storage)
        yield storage


@pytest.fixture
def s3_storage(s3_settings):
    return S3Storage(s3_settings)


@pytest.fixture(params=["file_storage", pytest.param("s3_storage", marks=pytest.mark.integration)])
def storage(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def prefix():
    return f"users/{uuid.uuid4()}/"


@pytest.fixture
def key(storage, prefix):
    """The key of a stored object."""
    storage.upload_stream(f"{prefix}a/song.mp3", BytesIO(CONTENT), "audio/mpeg")
    return f"{prefix}a/song.mp3"


def list_keys(storage, prefix):
    return [stored_object.key for stored_object in storage.list_prefix(prefix)]


def test_object_is_read_back(storage, key):
    with closing(storage.open_object(key)) as content:
        assert content.read() == CONTENT


def test_large_object_is_downloaded_to_a_file(storage, prefix, tmp_path):
    # Above boto3's multipart threshold of 8 MB.
    content = CONTENT * 1_000_000
    storage.upload_stream(f"{prefix}large", BytesIO(content), "video/mp4")

    storage.download_file(f"{prefix}large", tmp_path / "large")

    assert (tmp_path / "large").read_bytes() == content


def test_upload_leaves_the_stream_open(storage, prefix):
    stream = BytesIO(CONTENT)

    storage.upload_stream(f"{prefix}file", stream, "text/plain")

    assert not stream.closed


def test_missing_object_raises_not_found(storage, prefix, tmp_path):
    with pytest.raises(ObjectNotFoundError):
        storage.download_file(f"{prefix}missing", tmp_path / "file")


def test_listing_has_size_and_time(storage, prefix, key):
    [stored_object] = storage.list_prefix(prefix[:-5])

    assert (stored_object.key, stored_object.size_bytes) == (key, len(CONTENT))
    assert abs(get_utc_now() - stored_object.modified_at) < timedelta(hours=1)


def test_deleting_an_object_can_be_repeated(storage, prefix, key):
    storage.delete_object(key)
    storage.delete_object(key)

    assert list_keys(storage, prefix) == []


def test_deleting_a_prefix_keeps_its_siblings(storage, prefix, key):
    storage.upload_stream(f"{prefix}ab/file", BytesIO(CONTENT), "text/plain")

    storage.delete_prefix(f"{prefix}a/")

    assert list_keys(storage, prefix) == [f"{prefix}ab/file"]


def test_signed_url_serves_the_content_type(storage, key):
    response = requests.get(storage.create_signed_url(key))

    assert (response.content, response.headers["Content-Type"]) == (CONTENT, "audio/mpeg")


def test_signed_url_serves_a_range(storage, key):
    response = requests.get(storage.create_signed_url(key), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


def test_expired_url_is_refused(storage, key):
    with time_machine.travel(time.time() - 120):
        url = storage.create_signed_url(key, timedelta(seconds=60))

    assert requests.get(url).status_code == 403


def test_forged_signature_is_refused(storage, key):
    url = storage.create_signed_url(key)
    forged_url = url[:-1] + ("1" if url.endswith("0") else "0")

    assert requests.get(forged_url).status_code == 403


def test_signature_of_another_key_is_refused(storage, key):
    url = storage.create_signed_url(key.replace("song", "other")).replace("other", "song")

    assert requests.get(url).status_code == 403


def test_unsigned_url_is_refused(storage, key):
    assert requests.get(storage.create_signed_url(key).partition("?")[0]).status_code == 403


def test_development_url_uses_the_host_that_the_device_requested(app, file_storage):
    with app.test_request_context(base_url="http://emulator-host.test:8000"):
        assert file_storage.create_signed_url("a").startswith("http://emulator-host.test:8000/")


@pytest.mark.integration
def test_unreachable_s3_raises_a_storage_error(s3_settings):
    endpoint = {"endpoint_url": f"http://127.0.0.1:{find_free_port()}"}
    storage = S3Storage(S3Settings(**s3_settings.model_dump() | endpoint))

    with pytest.raises(StorageError):
        storage.upload_stream("key", BytesIO(CONTENT), "text/plain")
