from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from octavo.revisions import OwnedRow


class Narration(OwnedRow):
    """The charge for reading one answer aloud, and the owner of its audio. `id` is the answer's."""

    __tablename__ = "narrations"
    __table_args__ = (Index(None, "created_at"),)


class Dictation(OwnedRow):
    """The charged result of a dictation, kept for a client that repeats its request."""

    __tablename__ = "dictations"
    __table_args__ = (Index(None, "created_at"),)

    text: Mapped[str]
