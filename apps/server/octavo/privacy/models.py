import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from octavo.database import Base
from octavo.revisions import OwnedRow


class ReportTargetType(StrEnum):
    MESSAGE = "message"
    MEDIA = "media"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    SEXUAL = "sexual"
    DANGEROUS = "dangerous"
    INACCURATE = "inaccurate"
    OTHER = "other"


class Report(OwnedRow):
    """A user's complaint about generated content."""

    __tablename__ = "reports"

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[uuid.UUID]
    reason: Mapped[ReportReason]
    comment: Mapped[str]
    # A copy of the answer or the prompt, because the user can delete the target.
    content: Mapped[str]


class PendingPurge(Base):
    """A deleted account whose files and Redis keys are purged once more at `due_at`."""

    __tablename__ = "pending_purges"

    deleted_user_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
