import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from octavo.accounts.models import Store
from octavo.database import Base


class Purchase(Base):
    """The latest verified state of one store subscription.

    The row outlives its account without an owner, so that a receipt signed before a refund
    cannot be replayed from a new account.
    """

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )

    product_id: Mapped[str]
    period_started_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool]
    reported_at: Mapped[datetime]

    will_renew: Mapped[bool] = mapped_column(default=True)
    grace_expires_at: Mapped[datetime | None]
    renewal_reported_at: Mapped[datetime | None]

    @property
    def access_expires_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)
