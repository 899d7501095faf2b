import uuid
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from octavo.database import Base, get_utc_now
from octavo.localization import DEFAULT_LOCALE


class IdentityProvider(StrEnum):
    EMAIL = "email"
    APPLE = "apple"
    GOOGLE = "google"


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class Subscription:
    store: Store
    expires_at: datetime
    will_renew: bool


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # For display only. Sign-in finds an account through its identities.
    email: Mapped[str | None]
    locale: Mapped[str] = mapped_column(default=DEFAULT_LOCALE)
    has_ai_consent: Mapped[bool] = mapped_column(default=False)
    personal_instructions: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)

    # Cached from the subscription that expires last.
    pro_expires_at: Mapped[datetime | None]
    pro_will_renew: Mapped[bool] = mapped_column(default=False)
    pro_store: Mapped[Store | None]

    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The highest revision whose tombstone was pruned. An older sync cursor needs a full resync.
    pruned_revision: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def subscription(self) -> Subscription | None:
        """The running subscription. It ends at its expiry even if no notification arrives."""
        if self.pro_store and self.pro_expires_at and self.pro_expires_at > get_utc_now():
            return Subscription(self.pro_store, self.pro_expires_at, self.pro_will_renew)
        return None

    @property
    def is_pro(self) -> bool:
        return self.subscription is not None


class Identity(Base):
    """A way to sign in to an account."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    # The normalized address for email, and the token's `sub` claim otherwise.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """The one valid code of an address. Both columns hold keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    locale: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AppleRefreshToken(Base):
    """Kept only to revoke the app's authorization when the account is deleted."""

    __tablename__ = "apple_refresh_tokens"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    client_id: Mapped[str] = mapped_column(primary_key=True)
    encrypted_token: Mapped[str]
