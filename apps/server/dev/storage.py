"""File-backed object storage with expiring signed URLs, in place of an S3 bucket."""

import hmac
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from typing import IO, cast
from urllib.parse import quote, urlencode

from flask import Blueprint, Response, abort, has_request_context, request, send_file

from octavo.services import get_services
from octavo.storage import SIGNED_URL_LIFETIME, ObjectNotFoundError, StorageError, StoredObject

blueprint = Blueprint("dev_storage", __name__)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise ObjectNotFoundError(str(error)) from error
    except OSError as error:
        raise StorageError(str(error)) from error


class FileStorage:
    """Keeps each object under `objects/<key>` and its content type under `types/<key>`."""

    def __init__(self, directory: Path, public_url: str, signing_key: str) -> None:
        self._directory = directory.resolve()
        self._objects_directory = self._directory / "objects"
        self._types_directory = self._directory / "types"
        self._public_url = public_url
        self._signing_key = signing_key.encode()

    def upload_stream(self, key: str, stream: IO[bytes], content_type: str) -> None:
        object_path, type_path = self._objects_directory / key, self._types_directory / key
        with _translate_errors():
            self._directory.mkdir(parents=True, exist_ok=True)
            # Renaming a complete file makes the object appear atomically, as on S3.
            with tempfile.NamedTemporaryFile(dir=self._directory, delete=False) as partial_file:
                shutil.copyfileobj(stream, partial_file)
            type_path.parent.mkdir(parents=True, exist_ok=True)
            type_path.write_text(content_type)
            object_path.parent.mkdir(parents=True, exist_ok=True)
            Path(partial_file.name).replace(object_path)

    def open_object(self, key: str) -> IO[bytes]:
        with _translate_errors():
            return (self._objects_directory / key).open("rb")

    def download_file(self, key: str, path: Path) -> None:
        with _translate_errors():
            shutil.copyfile(self._objects_directory / key, path)

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            (self._objects_directory / key).unlink(missing_ok=True)
            (self._types_directory / key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        for directory in (self._objects_directory, self._types_directory):
            shutil.rmtree(directory / prefix, ignore_errors=True)

    def list_prefix(self, prefix: str) -> Iterator[StoredObject]:
        directory = self._objects_directory / prefix.rpartition("/")[0]
        for path in sorted(directory.rglob("*"), key=str):
            key = path.relative_to(self._objects_directory).as_posix()
            if key.startswith(prefix) and path.is_file():
                status = path.stat()
                modified_at = datetime.fromtimestamp(status.st_mtime, UTC)
                yield StoredObject(key, status.st_size, modified_at)

    def create_signed_url(self, key: str, lifetime: timedelta = SIGNED_URL_LIFETIME) -> str:
        # An emulator or a phone cannot reach "localhost", so reuse the host that it requested.
        base_url = request.host_url.rstrip("/") if has_request_context() else self._public_url
        expires = int(time.time() + lifetime.total_seconds())
        query = urlencode({"expires": expires, "signature": self._sign(key, expires)})
        return f"{base_url}/dev/files/{quote(key)}?{query}"

    def serve_object(self, key: str, expires: int, signature: str) -> Response:
        is_authentic = hmac.compare_digest(signature.encode(), self._sign(key, expires).encode())
        if not is_authentic or expires < time.time():
            abort(HTTPStatus.FORBIDDEN)
        path = self._objects_directory / key
        if not path.is_file():
            abort(HTTPStatus.NOT_FOUND)
        return send_file(path, mimetype=(self._types_directory / key).read_text())

    def _sign(self, key: str, expires: int) -> str:
        return hmac.new(self._signing_key, f"{expires}:{key}".encode(), "sha256").hexdigest()


@blueprint.get("/dev/files/<path:key>")
def download_object(key: str) -> Response:
    storage = cast(FileStorage, get_services().storage)
    expires = request.args.get("expires", default=0, type=int)
    return storage.serve_object(key, expires, request.args.get("signature", ""))
