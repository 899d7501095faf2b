"""Handles receipts from the app and notifications from the stores."""

from octavo.accounts.models import Store, User
from octavo.billing.purchases import record_purchase
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.integrations.errors import VerificationError
from octavo.integrations.stores import PRO_PRODUCT_IDS, PurchasePendingError, StoreClient
from octavo.services import get_services


def _get_store_client(store: Store) -> StoreClient:
    services = get_services()
    client = services.app_store if store is Store.APPLE else services.play_store
    if client is None:
        raise ApiError(ErrorCode.CAPABILITY_UNAVAILABLE, f"store {store} is not configured")
    return client


def claim_purchase(user: User, store: Store, receipt: str) -> None:
    """Verify `receipt` and update `user`. An expired or refunded one is recorded without Pro."""
    client = _get_store_client(store)
    # Release the connection while the store answers.
    db.session.commit()
    try:
        state = client.verify_receipt(receipt)
    except VerificationError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    except PurchasePendingError as error:
        raise ApiError(ErrorCode.PURCHASE_PENDING) from error
    if state.product_id not in PRO_PRODUCT_IDS:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"unknown product {state.product_id}")

    owner_id = record_purchase(store, state, claimant_id=user.id)
    if state.needs_acknowledgement:
        client.acknowledge_purchase(state)
    if owner_id != user.id:
        raise ApiError(ErrorCode.PURCHASE_ALREADY_CLAIMED)


def process_notification(store: Store, payload: str, bearer_token: str = "") -> None:
    client = _get_store_client(store)
    try:
        state = client.verify_notification(payload, bearer_token)
    except VerificationError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    except PurchasePendingError:
        # The store notifies again when the payment completes.
        return
    if state is None or state.product_id not in PRO_PRODUCT_IDS:
        return
    owner_id = record_purchase(store, state)
    # Google refunds a purchase that nobody acknowledges, which is right if nobody received it.
    if owner_id and state.needs_acknowledgement:
        client.acknowledge_purchase(state)
