"""Upload and deletion of documents."""

import os
from uuid import UUID

from werkzeug.datastructures import FileStorage

from octavo.accounts.auth import require_ai_consent
from octavo.accounts.models import User
from octavo.database import db
from octavo.documents.files import build_pdf_key, delete_files
from octavo.documents.handler import DocumentInput
from octavo.documents.models import Document, DocumentStatus
from octavo.errors import ApiError, ErrorCode
from octavo.file_names import get_display_name
from octavo.jobs.models import Job, JobType
from octavo.jobs.results import delete_result
from octavo.jobs.service import JobRequest, cancel_job, find_submitted_job, submit_job
from octavo.jobs.transitions import lock_job
from octavo.retrieval.indexing import delete_index
from octavo.retrieval.sources import Source, SourceKind
from octavo.revisions import EntityType, Tombstone, find_owned_row
from octavo.services import get_services

MAX_DOCUMENT_MB = 20
DEFAULT_FILE_NAME = "document.pdf"

_PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in this many leading bytes.
_SIGNATURE_WINDOW_BYTES = 1024


def submit_document(user: User, document_id: UUID, file: FileStorage) -> Job:
    """Store the PDF and start its job. A repeated request returns the first job."""
    if submitted_job := find_submitted_job(user.id, document_id):
        return submitted_job
    require_ai_consent(user)
    # Release the connection during the transfer to storage.
    db.session.commit()

    if _PDF_SIGNATURE not in file.stream.read(_SIGNATURE_WINDOW_BYTES):
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, "file is not a PDF")
    size_bytes = file.stream.seek(0, os.SEEK_END)
    file.stream.seek(0)
    key = build_pdf_key(user.id, document_id)
    get_services().storage.upload_stream(key, file.stream, "application/pdf")

    job_input = DocumentInput(document_id=document_id, size_bytes=size_bytes)
    file_name = get_display_name(file) or DEFAULT_FILE_NAME
    request = JobRequest(
        document_id, JobType.DOCUMENT, file_name, job_input.model_dump(mode="json")
    )
    try:
        return submit_job(user, request)
    except ApiError:
        db.session.rollback()
        delete_files(user.id, document_id)
        raise


def remove_document(user_id: UUID, document_id: UUID) -> Tombstone:
    """Delete the document, its index and its files. One that is still processing is refunded."""
    document = find_owned_row(Document, user_id, document_id)
    if document and document.status is DocumentStatus.PROCESSING:
        cancel_job(user_id, document.job_id)
    elif document and document.status is DocumentStatus.FAILED:
        _disable_retry(user_id, document.job_id)
    source = Source(user_id, SourceKind.DOCUMENT, document_id)
    return delete_result(
        Document, EntityType.DOCUMENT, user_id, document_id, lambda: delete_index(source)
    )


def _disable_retry(user_id: UUID, job_id: UUID) -> None:
    """A retry needs the PDF. The job is absent once it has expired."""
    if find_owned_row(Job, user_id, job_id):
        with lock_job(user_id, job_id) as (job, revision):
            if job.can_retry:
                job.error, job.revision = ErrorCode.SOURCE_MISSING, revision
