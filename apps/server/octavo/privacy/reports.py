"""Stores users' reports of generated content."""

import uuid

from octavo.chat.models import Message
from octavo.database import db
from octavo.media.models import MediaItem
from octavo.privacy.models import Report, ReportTargetType
from octavo.privacy.schemas import CreateReportRequest
from octavo.revisions import find_owned_row, get_owned_row, increment_revision


def _read_target_content(user_id: uuid.UUID, request: CreateReportRequest) -> str:
    if request.target_type is ReportTargetType.MESSAGE:
        return get_owned_row(Message, user_id, request.target_id).content
    item = get_owned_row(MediaItem, user_id, request.target_id)
    return "\n\n".join(filter(None, [item.prompt, item.lyrics]))


def store_report(user_id: uuid.UUID, request: CreateReportRequest) -> None:
    increment_revision(user_id)
    if find_owned_row(Report, user_id, request.id) is None:
        content = _read_target_content(user_id, request)
        values = request.model_dump(by_alias=False)
        db.session.add(Report(user_id=user_id, content=content, **values))
    db.session.commit()
