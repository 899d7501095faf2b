from io import BytesIO

from PIL import Image, ImageOps

from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.database import get_utc_now
from octavo.jobs.handlers import JobContext, JobResult, PendingResult
from octavo.jobs.inputs import VideoInput
from octavo.jobs.models import JobType, StoredInput
from octavo.media.builders import build_video_item
from octavo.media.generation.base import (
    GenerationHandler,
    convert_decoding_errors,
    create_media_result,
)
from octavo.media.generation.renders import release_render
from octavo.media.generation.sources import get_source_key, read_source_jpeg
from octavo.media.images import encode_jpeg
from octavo.providers.media_settings import VideoSettings
from octavo.providers.video import download_render, poll_render, start_render
from octavo.quota.models import QuotaType
from octavo.services import get_settings
from octavo.task_queue import SLOW_QUEUE

POLL_DELAY_FRACTION = 0.2


class VideoHandler(GenerationHandler):
    """Each run starts the render, polls it once, or stores it. No worker waits for the provider."""

    job_type = JobType.VIDEO
    quota_type = QuotaType.VIDEO
    queue = SLOW_QUEUE

    def validate(self, user: User, job_input: StoredInput) -> None:
        require_capability(get_settings().video)
        get_source_key(user.id, VideoInput.model_validate(job_input))
        super().validate(user, job_input)

    def run(self, context: JobContext) -> JobResult | PendingResult:
        settings = require_capability(get_settings().video)
        video_input = VideoInput.model_validate(context.input)
        if context.provider_job_id is None:
            render_id = _start_render(context, settings, video_input)
            return PendingResult(render_id, None, _get_poll_delay(context, settings))
        render = poll_render(settings, context.provider_job_id)
        if not render.is_completed:
            progress = render.progress_percent and render.progress_percent / 100
            return PendingResult(
                context.provider_job_id, progress, _get_poll_delay(context, settings)
            )
        path = context.temporary_directory / "video"
        download_render(settings, render, path)
        with convert_decoding_errors():
            item = build_video_item(context.user_id, context.job_id, video_input, path)
        return create_media_result(context, item)

    def release_provider_job(self, provider_job_id: str) -> None:
        release_render(provider_job_id)


def _get_poll_delay(context: JobContext, settings: VideoSettings) -> float:
    """Poll a long render less often, which delays its result by at most POLL_DELAY_FRACTION."""
    age_seconds = (get_utc_now() - context.created_at).total_seconds()
    delay_seconds = min(age_seconds * POLL_DELAY_FRACTION, settings.max_poll_interval_seconds)
    return max(delay_seconds, settings.min_poll_interval_seconds)


def _start_render(context: JobContext, settings: VideoSettings, video_input: VideoInput) -> str:
    reference_jpeg = read_source_jpeg(context.user_id, video_input)
    if reference_jpeg is not None:
        # Services require the reference image to have the size of the video.
        width, height = map(int, settings.sizes[video_input.aspect_ratio].split("x"))
        reference_image = ImageOps.fit(Image.open(BytesIO(reference_jpeg)), (width, height))
        reference_jpeg = encode_jpeg(reference_image)
    return start_render(
        settings,
        video_input.prompt,
        video_input.duration_sec,
        video_input.aspect_ratio,
        reference_jpeg,
    ).id
