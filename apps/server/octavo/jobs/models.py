import uuid
from datetime import date, datetime, timedelta
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from octavo.database import get_utc_now
from octavo.errors import ErrorCode
from octavo.quota.models import QuotaType
from octavo.revisions import SyncedRow

JOB_TIMEOUT = timedelta(minutes=10)

# JSON whose shape depends on the job's type. Its handler reads it through a pydantic model.
StoredInput = dict[str, object]


class JobType(StrEnum):
    IMAGE = "image"
    IMAGE_EDIT = "image_edit"
    VIDEO = "video"
    MUSIC = "music"
    TRANSCRIPTION = "transcription"
    DOCUMENT = "document"


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELED = "canceled"


# Any other error is caused by the input, and a retry would fail in the same way.
_TRANSIENT_ERRORS = {
    ErrorCode.INTERNAL_ERROR,
    ErrorCode.PROVIDER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE,
    ErrorCode.TIMEOUT,
}


class Job(SyncedRow):
    __tablename__ = "jobs"
    __table_args__ = (
        Index("ix_jobs_active", "created_at", postgresql_where=text("finished_at IS NULL")),
        Index("ix_jobs_needs_release", "finished_at", postgresql_where=text("needs_release")),
    )

    type: Mapped[JobType]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED)
    title: Mapped[str]
    input: Mapped[StoredInput] = mapped_column(JSONB)
    progress: Mapped[float | None]
    error: Mapped[ErrorCode | None]
    result_id: Mapped[uuid.UUID | None]
    retry_job_id: Mapped[uuid.UUID | None]
    provider_job_id: Mapped[str | None]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None] = mapped_column(index=True)

    quota_type: Mapped[QuotaType]
    quota_cost: Mapped[int]
    charged_on: Mapped[date]

    # An active job is either leased to a worker, or waits to be claimed from `next_run_at` on.
    lease_id: Mapped[uuid.UUID | None]
    lease_expires_at: Mapped[datetime | None]
    next_run_at: Mapped[datetime]
    # True from the end of the job until its leftover files and provider data are deleted.
    needs_release: Mapped[bool] = mapped_column(default=False)

    @property
    def is_active(self) -> bool:
        return self.finished_at is None

    @property
    def is_overdue(self) -> bool:
        return self.created_at <= get_utc_now() - JOB_TIMEOUT

    @property
    def is_succeeded(self) -> bool:
        return self.status == JobStatus.SUCCEEDED

    @property
    def has_transient_error(self) -> bool:
        return self.error in _TRANSIENT_ERRORS

    @property
    def can_retry(self) -> bool:
        return self.has_transient_error and self.retry_job_id is None
