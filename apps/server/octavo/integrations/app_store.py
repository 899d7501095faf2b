"""Verifies the App Store's signed transactions and server notifications (version 2)."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from octavo.integrations.errors import IntegrationUnavailableError, VerificationError
from octavo.integrations.stores import PurchaseState, RenewalState, parse_purchaser_id

PayloadT = TypeVar("PayloadT")


def _parse_time(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise VerificationError("the signed data lacks a date that every subscription has")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


class AppStoreClient:
    def __init__(
        self,
        *,
        root_certificates: list[bytes],
        bundle_id: str,
        app_id: int,
        accepts_sandbox: bool,
        checks_revocation: bool,
    ) -> None:
        # The library's other environments skip signature verification.
        environments = [Environment.PRODUCTION, *([Environment.SANDBOX] if accepts_sandbox else [])]
        self._verifiers = [
            SignedDataVerifier(root_certificates, checks_revocation, environment, bundle_id, app_id)
            for environment in environments
        ]

    def verify_receipt(self, receipt: str) -> PurchaseState:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, receipt)
        if not transaction.originalTransactionId or not transaction.productId:
            raise VerificationError("the transaction lacks originalTransactionId or productId")
        return PurchaseState(
            purchase_id=transaction.originalTransactionId,
            product_id=transaction.productId,
            purchaser_id=parse_purchaser_id(transaction.appAccountToken),
            period_started_at=_parse_time(transaction.purchaseDate),
            expires_at=_parse_time(transaction.expiresDate),
            is_revoked=transaction.revocationDate is not None,
            reported_at=_parse_time(transaction.signedDate),
        )

    def verify_notification(self, payload: str, bearer_token: str) -> PurchaseState | None:
        """The payload is signed, so Apple sends no `bearer_token`.

        The notification's type is not needed: its transaction and renewal info hold the result.
        """
        data = self._decode(SignedDataVerifier.verify_and_decode_notification, payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        state = self.verify_receipt(data.signedTransactionInfo)
        if data.signedRenewalInfo is None:
            return state
        return replace(state, renewal=self._verify_renewal_info(data.signedRenewalInfo))

    def acknowledge_purchase(self, state: PurchaseState) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    def _verify_renewal_info(self, signed_info: str) -> RenewalState:
        info = self._decode(SignedDataVerifier.verify_and_decode_renewal_info, signed_info)
        grace_expiry = info.gracePeriodExpiresDate
        return RenewalState(
            will_renew=info.autoRenewStatus == AutoRenewStatus.ON,
            grace_expires_at=_parse_time(grace_expiry) if grace_expiry else None,
            reported_at=_parse_time(info.signedDate),
        )

    def _decode(
        self, verify: Callable[[SignedDataVerifier, str], PayloadT], signed_data: str
    ) -> PayloadT:
        """Try each environment, because App Review buys in the sandbox from a release build."""
        for verifier in self._verifiers:
            try:
                return verify(verifier, signed_data)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise IntegrationUnavailableError("Apple's OCSP service failed") from error
                failure_status = error.status
        raise VerificationError(f"invalid App Store data: {failure_status.name}")
