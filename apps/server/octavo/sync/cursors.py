"""The opaque position that a device has synced to."""

import base64
import uuid

from pydantic import BaseModel, Field


class Cursor(BaseModel):
    user_id: uuid.UUID
    # Rows up to this revision were sent.
    revision: int = Field(ge=0)
    # Tombstones up to this revision were sent or are not needed. It is ahead of `revision`
    # during a full sync, whose device never had the rows that were deleted before it began.
    tombstone_revision: int = Field(ge=0)
    catalog_fingerprint: str


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str) -> Cursor | None:
    try:
        return Cursor.model_validate_json(base64.urlsafe_b64decode(text))
    except ValueError:
        return None
