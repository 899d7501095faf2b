"""Accepts the receipts of the app's fake BillingService: `dev:<productId>:<transactionId>`."""

import re
from datetime import timedelta

from octavo.database import get_utc_now
from octavo.integrations.errors import VerificationError
from octavo.integrations.stores import PurchaseState

_RECEIPT_PATTERN = re.compile(r"dev:(?P<product_id>[\w.]{1,100}):(?P<purchase_id>[\w-]{1,100})")


class FakeStoreClient:
    def verify_receipt(self, receipt: str) -> PurchaseState:
        match = _RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise VerificationError(f"receipt must match {_RECEIPT_PATTERN.pattern}")
        now = get_utc_now()
        period = timedelta(days=365 if match["product_id"].endswith("yearly") else 30)
        return PurchaseState(
            purchase_id=match["purchase_id"],
            product_id=match["product_id"],
            purchaser_id=None,
            period_started_at=now,
            expires_at=now + period,
            is_revoked=False,
            reported_at=now,
        )

    def verify_notification(self, payload: str, bearer_token: str) -> PurchaseState | None:
        raise VerificationError("the fake store sends no notifications")

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        """Fake purchases need no acknowledgement."""
