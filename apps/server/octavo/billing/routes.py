from apiflask import APIBlueprint, EmptySchema
from flask import request

from octavo.accounts.auth import auth, get_current_user
from octavo.accounts.models import Store
from octavo.accounts.schemas import UserSchema
from octavo.billing.schemas import (
    AppStoreNotification,
    PlayStoreNotification,
    VerifyPurchaseRequest,
)
from octavo.billing.service import claim_purchase, process_notification
from octavo.rate_limits import enforce_rate_limit

# Each verification can use the operator's Google Play API quota.
VERIFICATION_RATE_LIMIT = "60/hour"

blueprint = APIBlueprint("billing", __name__)


@blueprint.post("/purchases")
@blueprint.auth_required(auth)
@blueprint.input(VerifyPurchaseRequest, arg_name="body")
@blueprint.output(UserSchema)
def verify_purchase(body: VerifyPurchaseRequest) -> UserSchema:
    """Verify a new or restored purchase. After a 200 the app finishes the transaction."""
    user = get_current_user()
    enforce_rate_limit(VERIFICATION_RATE_LIMIT, "verify-purchase", str(user.id))
    claim_purchase(user, body.store, body.receipt)
    return UserSchema.model_validate(user)


@blueprint.post("/webhooks/app-store")
@blueprint.input(AppStoreNotification, arg_name="body")
@blueprint.output(EmptySchema)
def receive_app_store_notification(body: AppStoreNotification) -> str:
    """Receive an App Store Server Notification, version 2."""
    process_notification(Store.APPLE, body.signed_payload)
    return ""


@blueprint.post("/webhooks/play-store")
@blueprint.input(PlayStoreNotification, arg_name="body")
@blueprint.output(EmptySchema)
def receive_play_store_notification(body: PlayStoreNotification) -> str:
    """Receive a real-time developer notification from an authenticated Pub/Sub push."""
    bearer_token = request.authorization.token if request.authorization else None
    process_notification(Store.GOOGLE, body.message.data, bearer_token or "")
    return ""
