"""Records verified purchase states, and caches each owner's Pro status from them."""

import uuid
from contextlib import suppress

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from octavo.accounts.models import Store, User
from octavo.billing.models import Purchase
from octavo.database import db
from octavo.events import publish_change
from octavo.integrations.stores import PurchaseState, RenewalState
from octavo.revisions import AccountDeletedError, increment_revision


def _lock_purchase(store: Store, state: PurchaseState) -> Purchase:
    db.session.execute(
        insert(Purchase)
        .values(store=store, purchase_id=state.purchase_id, **_get_period_values(state))
        .on_conflict_do_nothing()
    )
    return db.session.get_one(Purchase, (store, state.purchase_id), with_for_update=True)


def _get_period_values(state: PurchaseState) -> dict[str, object]:
    return {
        "product_id": state.product_id,
        "period_started_at": state.period_started_at,
        "expires_at": state.expires_at,
        "is_revoked": state.is_revoked,
        "reported_at": state.reported_at,
    }


def _apply_period(purchase: Purchase, state: PurchaseState) -> bool:
    """Apply `state` unless it is a replay of an earlier one, and return whether it was applied."""
    stored_order = (purchase.period_started_at, purchase.reported_at)
    if (state.period_started_at, state.reported_at) < stored_order:
        return False
    for name, value in _get_period_values(state).items():
        setattr(purchase, name, value)
    return True


def _apply_renewal(purchase: Purchase, renewal: RenewalState) -> None:
    if purchase.renewal_reported_at is None or renewal.reported_at >= purchase.renewal_reported_at:
        purchase.will_renew = renewal.will_renew
        purchase.grace_expires_at = renewal.grace_expires_at
        purchase.renewal_reported_at = renewal.reported_at


def _revoke_replaced_purchase(store: Store, state: PurchaseState) -> uuid.UUID | None:
    """End the subscription that a plan change replaced, and return its owner."""
    if state.replaced_purchase_id is None:
        return None
    purchase = db.session.get(Purchase, (store, state.replaced_purchase_id), with_for_update=True)
    if purchase is None:
        return None
    purchase.is_revoked = True
    return purchase.user_id


def _find_first_active_user(candidate_ids: list[uuid.UUID | None]) -> uuid.UUID | None:
    active_ids = set(
        db.session.scalars(
            select(User.id).where(User.id.in_(candidate_ids), User.deletion_requested_at.is_(None))
        )
    )
    return next((user_id for user_id in candidate_ids if user_id in active_ids), None)


def _refresh_pro_status(user_id: uuid.UUID) -> None:
    increment_revision(user_id)
    user = db.session.get_one(User, user_id, populate_existing=True)
    purchases = db.session.scalars(
        select(Purchase).where(Purchase.user_id == user_id, ~Purchase.is_revoked),
        execution_options={"populate_existing": True},
    )
    latest = max(purchases, key=lambda purchase: purchase.access_expires_at, default=None)
    user.pro_expires_at = latest.access_expires_at if latest else None
    user.pro_will_renew = latest.will_renew if latest else False
    user.pro_store = latest.store if latest else None
    db.session.commit()
    publish_change(user_id)


def record_purchase(
    store: Store, state: PurchaseState, claimant_id: uuid.UUID | None = None
) -> uuid.UUID | None:
    """Store `state` and return the purchase's owner. Repeating a call changes nothing.

    The owner is the first of these accounts that still exists: the one that paid for the latest
    period, the present owner, the owner of the replaced purchase, and the claimant.
    """
    purchase = _lock_purchase(store, state)
    is_latest = _apply_period(purchase, state)
    if state.renewal:
        _apply_renewal(purchase, state.renewal)
    previous_owner_ids = [purchase.user_id, _revoke_replaced_purchase(store, state)]
    purchaser_id = state.purchaser_id if is_latest else None
    owner_id = _find_first_active_user([purchaser_id, *previous_owner_ids, claimant_id])
    purchase.user_id = owner_id
    # Commit before locking any user, so that no transaction holds two users' locks.
    db.session.commit()

    for user_id in filter(None, {owner_id, *previous_owner_ids}):
        with suppress(AccountDeletedError):
            _refresh_pro_status(user_id)
    return owner_id
