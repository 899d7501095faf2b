"""Streams a ZIP of one user's rows and files."""

import io
import uuid
from collections.abc import Iterator
from contextlib import closing
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Table, Text, func, select
from sqlalchemy.dialects.postgresql import TSVECTOR

from octavo.database import Base, db, get_utc_now
from octavo.services import get_services
from octavo.storage import ObjectNotFoundError, build_user_prefix

CHUNK_SIZE_BYTES = 256 * 1024
ROW_BATCH_SIZE = 500

# Everything else is exported, so that a new table or column needs no change here.
EXCLUDED_TABLES = {"apple_refresh_tokens", "auth_sessions", "source_indexes", "tombstones"}
EXCLUDED_COLUMNS = {
    "user_id",
    "revision",
    "pruned_revision",
    "provider_job_id",
    "lease_id",
    "lease_expires_at",
    "purchase_id",
}


class _OutputBuffer(io.RawIOBase):
    """An unseekable stream, which makes `ZipFile` write each entry in one pass."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: bytes) -> int:  # type: ignore[override]  # ZipFile writes only bytes.
        self._chunks.append(data)
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def _write_rows(table: Table, condition: ColumnElement[bool], file: IO[bytes]) -> None:
    columns = [
        column.label(to_camel(column.name))
        for column in table.columns
        if column.name not in EXCLUDED_COLUMNS and not isinstance(column.type, TSVECTOR)
    ]
    rows = select(*columns).where(condition).subquery()
    # PostgreSQL writes the JSON: converting each value in Python takes most of an export's time.
    query = select(func.row_to_json(rows.table_valued()).cast(Text))
    if "createdAt" in rows.c:
        query = query.order_by(rows.c.createdAt)
    json_rows = db.session.scalars(query.execution_options(yield_per=ROW_BATCH_SIZE))
    file.write(b"[")
    for index, json_row in enumerate(json_rows):
        file.write((b",\n" if index else b"\n") + json_row.encode())
    file.write(b"\n]\n")
    db.session.commit()


def _open_entries(user_id: uuid.UUID) -> Iterator[tuple[str, IO[bytes], int]]:
    """Yield the name, content and compression method of each entry."""
    for table in Base.metadata.sorted_tables:
        owner_column = table.c.id if table.name == "users" else table.c.get("user_id")
        if table.name in EXCLUDED_TABLES or owner_column is None:
            continue
        # Through a file, so that a slow download holds no database connection.
        with TemporaryFile() as file:
            _write_rows(table, owner_column == user_id, file)
            file.seek(0)
            yield f"data/{table.name}.json", file, ZIP_DEFLATED

    storage, prefix = get_services().storage, build_user_prefix(user_id)
    for stored_object in storage.list_prefix(prefix):
        try:
            content = storage.open_object(stored_object.key)
        except ObjectNotFoundError:
            # The user deleted it during the download.
            continue
        with closing(content):
            yield f"files/{stored_object.key.removeprefix(prefix)}", content, ZIP_STORED


def stream_export(user_id: uuid.UUID) -> Iterator[bytes]:
    buffer = _OutputBuffer()
    with ZipFile(buffer, "w") as archive:
        for name, content, compression in _open_entries(user_id):
            info = ZipInfo(name, date_time=get_utc_now().timetuple()[:6])
            info.compress_type = compression
            with archive.open(info, "w") as entry:
                while chunk := content.read(CHUNK_SIZE_BYTES):
                    entry.write(chunk)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()
