"""A page's text and image. An image is rendered on first use and then kept in storage."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import BoundedSemaphore
from uuid import UUID

from octavo.database import db
from octavo.documents.files import build_document_prefix, download_pdf
from octavo.documents.models import Document, DocumentStatus
from octavo.documents.parser import render_page_image
from octavo.documents.schemas import DocumentPage
from octavo.errors import ApiError, ErrorCode
from octavo.retrieval.indexing import get_index
from octavo.retrieval.passages import read_page_text
from octavo.retrieval.sources import Source, SourceKind
from octavo.revisions import get_owned_row
from octavo.services import get_services
from octavo.storage_usage import record_stored_bytes

MAX_CONCURRENT_RENDER_COUNT = 4
RENDER_SLOT_TIMEOUT_SECONDS = 5

_render_slots = BoundedSemaphore(MAX_CONCURRENT_RENDER_COUNT)


def read_page(user_id: UUID, document_id: UUID, page: int) -> DocumentPage:
    document = get_owned_row(Document, user_id, document_id)
    if document.status is not DocumentStatus.READY:
        raise ApiError(ErrorCode.DOCUMENT_NOT_READY)
    if not 1 <= page <= document.page_count:
        message = f"page must be from 1 to {document.page_count}, got {page}"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    text = read_page_text(get_index(Source(user_id, SourceKind.DOCUMENT, document_id)), page)
    # Release the connection while the page is rendered.
    db.session.commit()
    image_url = _get_image_url(document, page)
    return DocumentPage(page=page, page_count=document.page_count, text=text, image_url=image_url)


def _get_image_url(document: Document, page: int) -> str | None:
    storage = get_services().storage
    prefix = f"{build_document_prefix(document.user_id, document.id)}pages/{page}/"
    key = f"{prefix}page.jpg"
    if not any(storage.list_prefix(prefix)):
        image = _render_image(document, page)
        if image is None:
            return None
        storage.upload_stream(key, BytesIO(image), "image/jpeg")
        record_stored_bytes(document.user_id, len(image))
    return storage.create_signed_url(key)


def _render_image(document: Document, page: int) -> bytes | None:
    """Return None for a page that hangs or crashes the renderer. Its text is still readable."""
    if not _render_slots.acquire(timeout=RENDER_SLOT_TIMEOUT_SECONDS):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, retry_after_seconds=1)
    try:
        with TemporaryDirectory(prefix="octavo-page-") as directory:
            path = download_pdf(document.user_id, document.id, Path(directory))
            return render_page_image(path, page)
    except ApiError:
        return None
    finally:
        _render_slots.release()
