from typing import TypedDict

from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from octavo.revisions import SyncedRow
from octavo.search_terms import SearchableMixin, build_search_index
from octavo.services import get_services


class Segment(TypedDict):
    start_sec: float
    end_sec: float
    text: str


class Transcript(SearchableMixin, SyncedRow):
    __tablename__ = "transcripts"
    __table_args__ = (build_search_index(__tablename__),)

    title: Mapped[str]
    language: Mapped[str | None]
    duration_sec: Mapped[float]
    audio_key: Mapped[str]
    waveform: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    preview: Mapped[str]
    segments: Mapped[list[Segment]] = mapped_column(JSONB, deferred=True)

    @property
    def remote_url(self) -> str:
        return get_services().storage.create_signed_url(self.audio_key)
