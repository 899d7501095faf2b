from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.documents.models import Document
from octavo.documents.pages import read_page
from octavo.documents.schemas import CreateDocumentRequest, DocumentPage, DocumentSchema
from octavo.documents.service import MAX_DOCUMENT_MB, remove_document, submit_document
from octavo.jobs.schemas import JobSchema
from octavo.revisions import TombstoneSchema, get_owned_row
from octavo.uploads import accept_upload

blueprint = APIBlueprint("documents", __name__)


@blueprint.post("/documents")
@blueprint.auth_required(auth)
@accept_upload(max_mb=MAX_DOCUMENT_MB)
@blueprint.input(CreateDocumentRequest, location="files", arg_name="body")
@blueprint.output(JobSchema, status_code=HTTPStatus.ACCEPTED)
def create_document(body: CreateDocumentRequest) -> JobSchema:
    """Upload a PDF and start the job that reads it."""
    return JobSchema.model_validate(submit_document(get_current_user(), body.id, body.file))


@blueprint.get("/documents/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(DocumentSchema)
def get_document(id: UUID) -> DocumentSchema:
    """Read a document's status."""
    return DocumentSchema.model_validate(get_owned_row(Document, get_current_user().id, id))


@blueprint.delete("/documents/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_document(id: UUID) -> TombstoneSchema:
    """Delete a document with its files. Its conversations remain."""
    return TombstoneSchema.model_validate(remove_document(get_current_user().id, id))


@blueprint.get("/documents/<uuid:id>/pages/<int:page>")
@blueprint.auth_required(auth)
@blueprint.output(DocumentPage)
def get_document_page(id: UUID, page: int) -> DocumentPage:
    """Read the text and the rendered image of a 1-based page."""
    return read_page(get_current_user().id, id, page)
