"""Verifies Google Play purchases with `subscriptionsv2`, and their Pub/Sub notifications."""

import base64
import json
import logging
import re
from dataclasses import dataclass
from datetime import UTC, datetime

from octavo.integrations.errors import VerificationError
from octavo.integrations.google_credentials import ServiceAccountCredentials
from octavo.integrations.http import call_service, parse_response
from octavo.integrations.identity_tokens import IdentityTokenVerifier
from octavo.integrations.play_store_schemas import SubscriptionPurchase
from octavo.integrations.stores import (
    PurchasePendingError,
    PurchaseState,
    RenewalState,
    parse_purchaser_id,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# A canceled subscription stays valid until its expiry time, which also covers a grace period.
_ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
# The token becomes a path segment of an authorized request.
_PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2047}", re.ASCII)
_UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

logger = logging.getLogger(__name__)


def _parse_purchase(
    token: str, purchase: SubscriptionPurchase, fetched_at: datetime
) -> PurchaseState:
    if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError
    line_item = max(purchase.line_items, key=lambda item: item.expiry_time or _UNIX_EPOCH)
    is_entitled = purchase.subscription_state in _ENTITLED_STATES
    is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    return PurchaseState(
        purchase_id=token,
        product_id=line_item.product_id,
        purchaser_id=parse_purchaser_id(purchase.account_id),
        # Each response describes the current period, so `reported_at` alone orders them.
        period_started_at=_UNIX_EPOCH,
        expires_at=line_item.expiry_time or fetched_at,
        is_revoked=not is_entitled,
        reported_at=fetched_at,
        renewal=RenewalState(
            will_renew=line_item.auto_renewing_plan.auto_renew_enabled,
            grace_expires_at=None,
            reported_at=fetched_at,
        ),
        replaced_purchase_id=purchase.linked_purchase_token if is_entitled else None,
        needs_acknowledgement=is_entitled and not is_acknowledged,
    )


@dataclass(frozen=True, kw_only=True)
class PlayStoreClient:
    package_name: str
    credentials: ServiceAccountCredentials
    push_token_verifier: IdentityTokenVerifier
    push_service_account_email: str
    api_url: str = API_URL

    def verify_receipt(self, receipt: str) -> PurchaseState:
        if not _PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise VerificationError("the receipt is not a Google Play purchase token")
        fetched_at = datetime.now(UTC)
        body = self._call_api("GET", f"subscriptionsv2/tokens/{receipt}")
        return _parse_purchase(receipt, parse_response(SubscriptionPurchase, body), fetched_at)

    def verify_notification(self, payload: str, bearer_token: str) -> PurchaseState | None:
        """A notification only names a purchase, so its state is always fetched again."""
        claims = self.push_token_verifier.verify_token(bearer_token)
        is_expected_sender = claims.email == self.push_service_account_email
        if not is_expected_sender or not claims.email_verified:
            raise VerificationError("the push token belongs to another service account")
        try:
            notification = json.loads(base64.b64decode(payload))
        except ValueError as error:
            raise VerificationError("message.data is not base64-encoded JSON") from error
        event = notification.get("subscriptionNotification") or notification.get(
            "voidedPurchaseNotification"
        )
        if notification.get("packageName") != self.package_name or event is None:
            return None
        try:
            return self.verify_receipt(event["purchaseToken"])
        except VerificationError:
            # Google forgets a token 60 days after expiry, and Pub/Sub would redeliver an error.
            return None

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        path = f"subscriptions/{state.product_id}/tokens/{state.purchase_id}:acknowledge"
        try:
            self._call_api("POST", path)
        except VerificationError as error:
            # The receipt and the notification race, and either can acknowledge the purchase first.
            logger.warning("The acknowledgement of a verified purchase was rejected: %s", error)

    def _call_api(self, method: str, path: str) -> bytes:
        url = f"{self.api_url}/applications/{self.package_name}/purchases/{path}"
        return call_service(method, url, access_token=self.credentials.get_access_token())
