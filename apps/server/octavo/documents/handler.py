"""The job that extracts and indexes the text of a PDF."""

from uuid import UUID

from pydantic import BaseModel

from octavo.database import db
from octavo.documents.files import delete_files, download_pdf
from octavo.documents.models import Document, DocumentStatus
from octavo.documents.parser import extract_page_texts
from octavo.documents.pdf.limits import MAX_TEXT_LENGTH
from octavo.errors import ApiError, ErrorCode
from octavo.jobs.handlers import JobContext, JobHandler, JobResult
from octavo.jobs.models import Job, JobStatus, JobType
from octavo.quota.models import QuotaType
from octavo.retrieval.chunking import chunk_pages, measure_text_size
from octavo.retrieval.indexing import build_index, store_index
from octavo.retrieval.sources import Source, SourceKind
from octavo.revisions import EntityType, find_owned_row, get_owned_row, record_tombstone
from octavo.search_terms import build_search_terms

_PROGRESS_AFTER_EXTRACTION = 0.6


class DocumentInput(BaseModel):
    document_id: UUID
    size_bytes: int


def _get_document_id(job: Job | JobContext) -> UUID:
    return DocumentInput.model_validate(job.input).document_id


class DocumentHandler(JobHandler):
    job_type = JobType.DOCUMENT
    quota_type = QuotaType.DOCUMENT

    def on_submit(self, job: Job) -> None:
        document_id = _get_document_id(job)
        if job.id == document_id:
            document = Document(
                user_id=job.user_id,
                id=document_id,
                file_name=job.title,
                size_bytes=DocumentInput.model_validate(job.input).size_bytes,
                search_terms=build_search_terms(job.user_id, job.title),
            )
        else:
            # A retry. It fails with 404 if the document was deleted.
            document = get_owned_row(Document, job.user_id, document_id)
        document.job_id, document.revision = job.id, job.revision
        document.status, document.error = DocumentStatus.PROCESSING, None
        db.session.add(document)

    def run(self, context: JobContext) -> JobResult:
        source = Source(context.user_id, SourceKind.DOCUMENT, _get_document_id(context))
        path = download_pdf(source.user_id, source.id, context.temporary_directory)
        page_texts = extract_page_texts(path)
        if not any(character.isalnum() for text in page_texts for character in text):
            raise ApiError(ErrorCode.PDF_NO_TEXT)
        if sum(map(measure_text_size, page_texts)) > MAX_TEXT_LENGTH:
            raise ApiError(ErrorCode.PDF_TOO_MANY_PAGES)
        context.report_progress(_PROGRESS_AFTER_EXTRACTION)
        index = build_index(source, chunk_pages(page_texts))

        def save_document(revision: int) -> None:
            document = get_owned_row(Document, source.user_id, source.id)
            document.status, document.revision = DocumentStatus.READY, revision
            document.page_count = len(page_texts)
            store_index(index)

        return JobResult(source.id, save_document)

    def on_abort(self, job: Job) -> None:
        document = find_owned_row(Document, job.user_id, _get_document_id(job))
        if document is None:
            return
        if job.status is JobStatus.CANCELED:
            db.session.delete(document)
            record_tombstone(job.user_id, EntityType.DOCUMENT, document.id, job.revision)
        else:
            document.status, document.error = DocumentStatus.FAILED, job.error
            document.revision = job.revision

    def release_resources(self, job: Job) -> None:
        is_needed_for_retry = job.can_retry or job.retry_job_id is not None
        if not is_needed_for_retry:
            delete_files(job.user_id, _get_document_id(job))
