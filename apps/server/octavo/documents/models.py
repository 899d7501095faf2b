import uuid
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from octavo.errors import ErrorCode
from octavo.revisions import SyncedRow
from octavo.search_terms import SearchableMixin, build_search_index


class DocumentStatus(StrEnum):
    """A row exists once its upload is complete, so only the app knows the status "uploading"."""

    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Document(SearchableMixin, SyncedRow):
    """An uploaded PDF. Its text is in the passage index."""

    __tablename__ = "documents"
    __table_args__ = (build_search_index(__tablename__),)

    # The latest processing job. The first one has the ID of the document.
    job_id: Mapped[uuid.UUID]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    # 0 until the document is ready.
    page_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[DocumentStatus]
    error: Mapped[ErrorCode | None]
