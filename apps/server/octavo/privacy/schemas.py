import uuid
from typing import Annotated

from octavo.privacy.models import ReportReason, ReportTargetType
from octavo.schemas import ApiModel, TextLimits


class CreateReportRequest(ApiModel):
    id: uuid.UUID
    target_type: ReportTargetType
    target_id: uuid.UUID
    reason: ReportReason = ReportReason.OTHER
    comment: Annotated[str, TextLimits(min_length=0, max_length=1000)] = ""


class ExportLink(ApiModel):
    """A short-lived URL that downloads the ZIP without a bearer token."""

    url: str
    file_name: str
