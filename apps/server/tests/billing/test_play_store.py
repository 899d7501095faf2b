import base64
import json

import pytest

from dev.identity import sign_identity_token
from tests.billing.fake_play_store import PACKAGE_NAME, PUSH_EMAIL, FakePlayStore
from tests.support.accounts import get_user
from tests.support.assertions import assert_error
from tests.support.servers import serve_app

TOKEN = "purchase.token-1"


@pytest.fixture
def play_store(override_services):
    play_store = FakePlayStore()
    with serve_app(play_store.app) as url:
        override_services(play_store=play_store.create_client(url))
        yield play_store


def send_receipt(account, token=TOKEN):
    return account.client.post("/purchases", json={"store": "google", "receipt": token})


def send_notification(client, token=TOKEN, sender=PUSH_EMAIL, package_name=PACKAGE_NAME):
    event = {"packageName": package_name, "subscriptionNotification": {"purchaseToken": token}}
    claims = {"iss": "accounts.google.com", "sub": "1", "email": sender, "email_verified": True}
    return client.post(
        "/webhooks/play-store",
        json={"message": {"data": base64.b64encode(json.dumps(event).encode()).decode()}},
        headers={"Authorization": f"Bearer {sign_identity_token(claims)}"},
    )


def identify_purchaser(account):
    return {"externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account.id)}}


@pytest.mark.parametrize(
    ("state", "expected_is_pro"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
        ("PENDING_PURCHASE_CANCELED", False),
    ],
)
def test_subscription_state_decides_pro(account, play_store, state, expected_is_pro):
    play_store.set_purchase(TOKEN, state)

    assert send_receipt(account).json["isPro"] is expected_is_pro


def test_canceled_subscription_does_not_renew(account, play_store):
    play_store.set_purchase(TOKEN, "CANCELED")

    assert send_receipt(account).json["subscription"]["willRenew"] is False


def test_repeated_receipt_is_acknowledged_once(account, play_store):
    play_store.set_purchase(TOKEN)

    send_receipt(account)
    send_receipt(account)

    assert play_store.acknowledged_tokens == [TOKEN]


def test_rejected_acknowledgement_does_not_fail_a_verified_purchase(account, play_store):
    play_store.set_purchase(TOKEN)
    play_store.rejects_acknowledgement = True

    assert send_receipt(account).json["isPro"] is True


def test_pending_purchase_is_neither_granted_nor_acknowledged(account, play_store):
    play_store.set_purchase(TOKEN, "PENDING")

    assert_error(send_receipt(account), 409, "purchase_pending")
    assert play_store.acknowledged_tokens == []


@pytest.mark.parametrize("token", ["unknown", f"x/../{TOKEN}", f"{TOKEN}?a=b"])
def test_unknown_or_malformed_token_is_refused(account, play_store, token):
    play_store.set_purchase(TOKEN)

    assert_error(send_receipt(account, token), 422, "invalid_receipt")


def test_api_failure_asks_for_a_retry(account, play_store):
    play_store.is_failing = True

    assert_error(send_receipt(account), 503, "service_unavailable")


def test_notification_grants_and_acknowledges_a_completed_payment(client, account, play_store):
    play_store.set_purchase(TOKEN, **identify_purchaser(account))

    send_notification(client)

    assert get_user(account)["isPro"] is True
    assert play_store.acknowledged_tokens == [TOKEN]


def test_notification_of_a_refund_ends_pro(client, account, play_store):
    play_store.set_purchase(TOKEN)
    send_receipt(account)
    play_store.set_purchase(TOKEN, "EXPIRED", remaining_days=0)

    send_notification(client)

    assert get_user(account)["isPro"] is False


def test_plan_change_revokes_the_linked_purchase(account, create_account, play_store):
    play_store.set_purchase(TOKEN)
    send_receipt(account)
    purchaser = create_account()
    play_store.set_purchase("new", linkedPurchaseToken=TOKEN, **identify_purchaser(purchaser))

    send_receipt(purchaser, "new")

    assert (get_user(account)["isPro"], get_user(purchaser)["isPro"]) == (False, True)


def test_notification_from_another_sender_is_refused(client, play_store):
    response = send_notification(client, sender="other@example.iam.gserviceaccount.com")

    assert_error(response, 422, "invalid_receipt")


def test_notification_for_another_package_is_ignored(client, account, play_store):
    play_store.set_purchase(TOKEN, **identify_purchaser(account))

    assert send_notification(client, package_name="com.example.other").status_code == 200
    assert get_user(account)["isPro"] is False
