"""What the billing service needs from an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

PRO_PRODUCT_IDS = ("octavo.pro.monthly", "octavo.pro.yearly")


class PurchasePendingError(Exception):
    """The purchase is authentic, but its payment is not complete."""


@dataclass(frozen=True, kw_only=True)
class RenewalState:
    will_renew: bool
    grace_expires_at: datetime | None
    reported_at: datetime


@dataclass(frozen=True, kw_only=True)
class PurchaseState:
    """A store's verified statement about one subscription."""

    # Apple's original transaction ID or Google's purchase token: constant across renewals.
    purchase_id: str
    product_id: str
    # The user ID that the app gave the store at purchase.
    purchaser_id: UUID | None
    period_started_at: datetime
    expires_at: datetime
    is_revoked: bool
    reported_at: datetime
    # None for an Apple transaction from a device, which says nothing about renewal.
    renewal: RenewalState | None = None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Raises `VerificationError`, `PurchasePendingError` or `IntegrationUnavailableError`."""

    def verify_receipt(self, receipt: str) -> PurchaseState:
        """Verify a receipt that the app sent."""

    def verify_notification(self, payload: str, bearer_token: str) -> PurchaseState | None:
        """Verify a server notification. Return None if it is not about a subscription."""

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        """Tell the store that the purchase was granted."""


def parse_purchaser_id(account_token: str | None) -> UUID | None:
    try:
        return UUID(account_token) if account_token else None
    except ValueError:
        return None
