from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from octavo.documents.models import DocumentStatus
from octavo.errors import ErrorCode
from octavo.schemas import ApiModel


class CreateDocumentRequest(ApiModel):
    id: UUID = Field(description="The ID of both the document and its first job.")
    file: UploadFile


class DocumentSchema(ApiModel):
    id: UUID
    revision: int
    job_id: UUID
    file_name: str
    size_bytes: int
    page_count: int = Field(description="0 until the document is ready.")
    status: DocumentStatus
    error: ErrorCode | None
    created_at: datetime


class DocumentPage(ApiModel):
    page: int
    page_count: int
    text: str
    image_url: str | None = Field(description="A JPEG, or null if the page cannot be rendered.")
