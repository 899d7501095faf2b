"""Fills an account with sample content from every domain."""

from collections.abc import Callable

from octavo.accounts.models import User
from octavo.database import db

# In order: a later function can refer to the rows of an earlier one.
SEED_FUNCTIONS: list[Callable[[User], None]] = []


def seed_account(user: User) -> None:
    for seed_function in SEED_FUNCTIONS:
        seed_function(user)
        db.session.commit()
