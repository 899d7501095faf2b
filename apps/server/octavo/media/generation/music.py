from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.jobs.handlers import JobContext, JobResult
from octavo.jobs.inputs import MusicInput
from octavo.jobs.models import JobType, StoredInput
from octavo.media.builders import build_song_item
from octavo.media.generation.base import (
    GenerationHandler,
    convert_decoding_errors,
    create_media_result,
    require_acceptable_text,
)
from octavo.media.songwriting import describe_style, write_song_text
from octavo.providers.music import generate_song
from octavo.quota.models import QuotaType
from octavo.services import get_settings
from octavo.task_queue import SLOW_QUEUE


class MusicHandler(GenerationHandler):
    job_type = JobType.MUSIC
    quota_type = QuotaType.SONG
    queue = SLOW_QUEUE

    def validate(self, user: User, job_input: StoredInput) -> None:
        require_capability(get_settings().music)
        require_capability(get_settings().chat)
        super().validate(user, job_input)

    def run(self, context: JobContext) -> JobResult:
        settings = get_settings()
        music_input = MusicInput.model_validate(context.input)
        song_text = write_song_text(
            require_capability(settings.chat), music_input, context.abort_signal
        )
        require_acceptable_text(song_text.title, song_text.lyrics)
        path = context.temporary_directory / "song"
        generate_song(
            require_capability(settings.music),
            describe_style(music_input),
            song_text.lyrics,
            path,
            context.abort_signal,
        )
        with convert_decoding_errors():
            item = build_song_item(context.user_id, context.job_id, music_input, song_text, path)
        return create_media_result(context, item)
