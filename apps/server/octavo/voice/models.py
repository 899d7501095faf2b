from datetime import date

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from octavo.revisions import OwnedRow


class Narration(OwnedRow):
    """The charge for reading one answer aloud, and the owner of its audio. `id` is the answer's."""

    __tablename__ = "narrations"
    __table_args__ = (Index(None, "created_at"),)

    charged_on: Mapped[date]
    has_audio: Mapped[bool]
