"""Finds, creates and updates accounts."""

from collections.abc import Mapping

from sqlalchemy import func, select

from octavo.accounts.models import Identity, IdentityProvider, User
from octavo.accounts.schemas import SignInResponse, UpdateUserRequest, UserSchema
from octavo.accounts.sessions import create_session_token
from octavo.database import db
from octavo.revisions import increment_revision


def find_user(provider: IdentityProvider, subject: str) -> User | None:
    return db.session.scalar(
        select(User)
        .join(Identity)
        .where(Identity.provider == provider, Identity.subject == subject)
    )


def find_or_create_user(
    subjects: Mapping[IdentityProvider, str], *, email: str | None, locale: str
) -> User:
    """Return the account of the first known identity in `subjects`, and link the unknown ones."""
    # Simultaneous first sign-ins have no user row to lock yet.
    for subject in sorted(subjects.values()):
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(subject, 0))))
    owners = {provider: find_user(provider, subject) for provider, subject in subjects.items()}
    user = next((owner for owner in owners.values() if owner), None)
    if user is None:
        user = User(email=email, locale=locale)
        db.session.add(user)
        db.session.flush()
    else:
        # Fails if the account's deletion committed after it was read.
        increment_revision(user.id)
    db.session.add_all(
        Identity(provider=provider, subject=subjects[provider], user_id=user.id)
        for provider, owner in owners.items()
        if owner is None
    )
    return user


def complete_sign_in(user: User) -> SignInResponse:
    """Create a session and commit the open transaction."""
    token = create_session_token(user)
    db.session.commit()
    return SignInResponse(token=token, user=UserSchema.model_validate(user))


def update_preferences(user: User, changes: UpdateUserRequest) -> None:
    increment_revision(user.id)
    db.session.refresh(user)
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    db.session.commit()
