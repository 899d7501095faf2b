"""Fills an account with sample content from every domain."""

from collections.abc import Callable

from dev.seed.chat import seed_conversations
from dev.seed.documents import seed_document
from dev.seed.media import seed_media
from dev.seed.transcripts import seed_transcripts
from octavo.accounts.models import User
from octavo.database import db

# In order: a later function can refer to the rows of an earlier one.
SEED_FUNCTIONS: list[Callable[[User], None]] = [
    seed_media,
    seed_document,
    seed_transcripts,
    seed_conversations,
]


def seed_account(user: User) -> None:
    for seed_function in SEED_FUNCTIONS:
        seed_function(user)
        db.session.commit()
