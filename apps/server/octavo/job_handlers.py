"""The handler of every job type. The `jobs` package imports none of them."""

from octavo.documents.handler import DocumentHandler
from octavo.jobs.handlers import JobHandler
from octavo.media.generation.image import ImageEditHandler, ImageHandler
from octavo.media.generation.music import MusicHandler
from octavo.media.generation.video import VideoHandler
from octavo.transcripts.handler import TranscriptionHandler

JOB_HANDLERS: list[JobHandler] = [
    ImageHandler(),
    ImageEditHandler(),
    VideoHandler(),
    MusicHandler(),
    TranscriptionHandler(),
    DocumentHandler(),
]
