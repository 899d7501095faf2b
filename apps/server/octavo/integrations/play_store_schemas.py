"""The fields of Google Play's `SubscriptionPurchaseV2` that are used. Google omits empty ones."""

from datetime import datetime

from pydantic import Field

from octavo.schemas import ApiModel


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(ApiModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(default_factory=list)
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    @property
    def account_id(self) -> str | None:
        # A resubscription made in the Play Store app names the account of the expired purchase.
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )
