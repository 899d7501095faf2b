from typing import Annotated

from octavo.accounts.models import Store
from octavo.schemas import ApiModel, TextLimits

SignedData = Annotated[str, TextLimits(max_length=65_536)]


class VerifyPurchaseRequest(ApiModel):
    """`receipt` is Apple's signed transaction or Google's purchase token."""

    store: Store
    receipt: SignedData


class AppStoreNotification(ApiModel):
    signed_payload: SignedData


class PubSubMessage(ApiModel):
    data: SignedData


class PlayStoreNotification(ApiModel):
    message: PubSubMessage
