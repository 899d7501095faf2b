from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial

from pydantic import BaseModel

from octavo.accounts.models import User
from octavo.database import db
from octavo.errors import ApiError
from octavo.jobs.handlers import JobContext, JobHandler, JobResult
from octavo.jobs.models import Job, StoredInput
from octavo.media.builders import add_media_item
from octavo.media.models import MediaItem
from octavo.providers.errors import ProviderError
from octavo.providers.moderation import moderate_text
from octavo.services import get_services, get_settings
from octavo.storage import build_row_prefix
from octavo.storage_usage import reserve_storage


class _ModeratedInput(BaseModel):
    prompt: str
    lyrics: str | None = None


class GenerationHandler(JobHandler):
    """A job whose result is one media item, which has the job's ID."""

    def validate(self, user: User, job_input: StoredInput) -> None:
        # Release the database connection for the calls to storage and the moderation service.
        db.session.commit()
        # The size of the result is unknown, so only an account that is already full is refused.
        reserve_storage(user.id, 0)
        texts = _ModeratedInput.model_validate(job_input)
        require_acceptable_text(texts.prompt, texts.lyrics)

    def release_resources(self, job: Job) -> None:
        prefix = build_row_prefix(job.user_id, MediaItem.__tablename__, job.id)
        get_services().storage.delete_prefix(prefix)


def create_media_result(context: JobContext, item: MediaItem) -> JobResult:
    item.job_id = context.job_id
    return JobResult(item.id, partial(add_media_item, item))


def require_acceptable_text(*texts: str | None) -> None:
    """Raise `content_refused` if the moderation service, where there is one, flags the texts."""
    if settings := get_settings().moderation:
        moderate_text(settings, "\n\n".join(filter(None, texts)))


@contextmanager
def convert_decoding_errors() -> Iterator[None]:
    """Report a generated file that does not decode as the provider's failure, not the user's."""
    try:
        yield
    except ApiError as error:
        raise ProviderError(f"Generated file is invalid: {error.code}") from error
