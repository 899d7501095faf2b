"""The interface between the job system and the code of each job type."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import ClassVar
from uuid import UUID

from flask import Flask, current_app

from octavo.accounts.models import User
from octavo.jobs.models import Job, JobType, StoredInput
from octavo.providers.transport import AbortSignal
from octavo.quota.models import QuotaType
from octavo.task_queue import DEFAULT_QUEUE


@dataclass(frozen=True)
class JobContext:
    user_id: UUID
    job_id: UUID
    title: str
    created_at: datetime
    input: StoredInput
    provider_job_id: str | None
    # Deleted when the run ends.
    temporary_directory: Path
    # Takes a fraction from 0 to 1. Ends the run with an exception if the job is no longer active.
    report_progress: Callable[[float], None]
    # Pass it to provider requests. It is aborted when the job is canceled or times out.
    abort_signal: AbortSignal


@dataclass(frozen=True)
class JobResult:
    result_id: UUID
    # Adds the result's rows, given the revision, in the transaction that marks the job succeeded.
    save: Callable[[int], None]


@dataclass(frozen=True)
class PendingResult:
    """The provider is still working: release the worker and run the job again later."""

    provider_job_id: str
    progress: float | None
    delay_seconds: float


class JobHandler(ABC):
    job_type: ClassVar[JobType]
    quota_type: ClassVar[QuotaType]
    queue: ClassVar[str] = DEFAULT_QUEUE

    @abstractmethod
    def run(self, context: JobContext) -> JobResult | PendingResult:
        """Do the work in a worker. An ApiError fails the job with its code."""

    def validate(self, user: User, job_input: StoredInput) -> None:
        """Raise ApiError to refuse a submission or a retry before it is charged."""
        return

    def on_submit(self, job: Job) -> None:
        """Write related rows in the transaction that creates `job`."""
        return

    def on_abort(self, job: Job) -> None:
        """Write related rows in the transaction that fails or cancels `job`."""
        return

    def release_provider_job(self, provider_job_id: str) -> None:
        """Stop and delete the provider's work for a job that has ended. May run repeatedly."""
        return

    def release_intermediates(self, job: Job) -> None:
        """Delete intermediate data of a finished job that no retry needs. May run repeatedly."""
        return

    def release_resources(self, job: Job) -> None:
        """Delete what a failed or canceled job left outside the database. May run repeatedly."""
        return


def init_job_handlers(app: Flask, handlers: Iterable[JobHandler]) -> None:
    app.extensions["job_handlers"] = {handler.job_type: handler for handler in handlers}


def get_job_handler(job_type: JobType) -> JobHandler:
    return current_app.extensions["job_handlers"][job_type]
