from sqlalchemy import Index

from octavo.revisions import OwnedRow


class Narration(OwnedRow):
    """The charge for reading one answer aloud, and the owner of its audio. `id` is the answer's."""

    __tablename__ = "narrations"
    __table_args__ = (Index(None, "created_at"),)
