"""Runs SeaweedFS, an S3-compatible server, on loopback. `weed` must be on PATH."""

import json
import subprocess
from contextlib import contextmanager, suppress

import requests

from dev.stack.processes import find_free_port
from octavo.integrations.s3 import S3Settings, create_s3_client
from tests.support.assertions import wait_until

START_TIMEOUT_SECONDS = 90
ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
IDENTITY = {
    "name": "octavo",
    "credentials": [{"accessKey": ACCESS_KEY_ID, "secretKey": SECRET_ACCESS_KEY}],
    "actions": ["Admin", "Read", "Write", "List"],
}


def _build_command(directory, s3_port):
    port_options = [
        f"-{name}={find_free_port()}"
        for component in ("master", "volume", "filer")
        for name in (f"{component}.port", f"{component}.port.grpc")
    ]
    return [
        *("weed", "server", f"-dir={directory}", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
        *("-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.max=16"),
        *("-volume.minFreeSpace=0", f"-filer.localSocket={directory / 'filer.sock'}"),
        *("-s3", f"-s3.config={directory / 's3.json'}", f"-s3.localSocket={directory / 's3.sock'}"),
        *(f"-s3.port={s3_port}", f"-s3.port.grpc={find_free_port()}", "-s3.port.iceberg=0"),
        *port_options,
    ]


def _is_listening(url):
    with suppress(requests.ConnectionError):
        requests.get(url, timeout=START_TIMEOUT_SECONDS)
        return True
    return False


@contextmanager
def serve_s3(directory):
    """Yield the settings of an empty private bucket whose data is in `directory`."""
    port = find_free_port()
    settings = S3Settings(
        endpoint_url=f"http://127.0.0.1:{port}",
        bucket="octavo",
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=SECRET_ACCESS_KEY,
    )
    (directory / "s3.json").write_text(json.dumps({"identities": [IDENTITY]}))
    with (
        (directory / "weed.log").open("wb") as log,
        subprocess.Popen(_build_command(directory, port), cwd=directory, stderr=log) as process,
    ):
        try:
            wait_until(lambda: _is_listening(settings.endpoint_url), START_TIMEOUT_SECONDS)
            create_s3_client(settings, settings.endpoint_url).create_bucket(Bucket=settings.bucket)
            yield settings
        finally:
            process.kill()
