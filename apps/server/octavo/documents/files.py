"""The stored files of a document: the PDF, and the images of the pages that were opened."""

from pathlib import Path
from uuid import UUID

from octavo.documents.models import Document
from octavo.services import get_services
from octavo.storage import build_row_prefix


def build_document_prefix(user_id: UUID, document_id: UUID) -> str:
    return build_row_prefix(user_id, Document.__tablename__, document_id)


def build_pdf_key(user_id: UUID, document_id: UUID) -> str:
    return f"{build_document_prefix(user_id, document_id)}document.pdf"


def download_pdf(user_id: UUID, document_id: UUID, directory: Path) -> Path:
    path = directory / "document.pdf"
    get_services().storage.download_file(build_pdf_key(user_id, document_id), path)
    return path


def delete_files(user_id: UUID, document_id: UUID) -> None:
    get_services().storage.delete_prefix(build_document_prefix(user_id, document_id))
