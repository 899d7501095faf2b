from functools import cache
from itertools import accumulate, pairwise
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from dev.stand_in.speech import SECONDS_PER_CHARACTER, synthesize_humming
from dev.stand_in.synthesis.lecture import LECTURE_SENTENCES
from octavo.accounts.models import User
from octavo.audio.process import join_speech
from octavo.capabilities import require_capability
from octavo.database import db
from octavo.revisions import increment_revision
from octavo.services import get_settings
from octavo.transcripts.builders import build_transcript_source, prepare_transcript
from octavo.transcripts.models import Segment
from octavo.transcripts.transcription import Transcription, split_recording

TITLE = "Lecture 7: Ocean currents"


@cache
def _synthesize_lecture() -> bytes:
    return synthesize_humming(" ".join(LECTURE_SENTENCES), "lecturer")


def _build_segments() -> list[Segment]:
    durations = ((len(sentence) + 1) * SECONDS_PER_CHARACTER for sentence in LECTURE_SENTENCES)
    spans = pairwise(accumulate(durations, initial=0.0))
    return [
        Segment(start_sec=round(start_sec, 2), end_sec=round(end_sec, 2), text=sentence)
        for (start_sec, end_sec), sentence in zip(spans, LECTURE_SENTENCES, strict=True)
    ]


def seed_transcripts(user: User) -> None:
    segments = _build_segments()
    with TemporaryDirectory() as directory:
        audio_path, playback_path = Path(directory, "audio"), Path(directory, "playback.m4a")
        audio_path.write_bytes(_synthesize_lecture())
        settings = require_capability(get_settings().transcription)
        audio = split_recording(settings, audio_path, segments[-1]["end_sec"], Path(directory))
        join_speech(audio, playback_path)
        source = build_transcript_source(user.id, uuid4())
        transcription = Transcription("en", segments)
        add_rows = prepare_transcript(source, TITLE, audio, transcription, playback_path)
    add_rows(increment_revision(user.id))
    db.session.commit()
