from datetime import timedelta

import pytest
import time_machine

from octavo.database import get_utc_now
from tests.billing.fake_app_store import FakeAppStore, get_timestamp_ms
from tests.support.accounts import get_user, request_sync
from tests.support.assertions import assert_error


@pytest.fixture
def app_store(override_services):
    app_store = FakeAppStore()
    override_services(app_store=app_store.create_client())
    return app_store


@pytest.fixture
def notify(client, app_store):
    def post_notification(*arguments, **renewal_fields):
        body = {"signedPayload": app_store.sign_notification(*arguments, **renewal_fields)}
        assert client.post("/webhooks/app-store", json=body).status_code == 200

    return post_notification


def send_receipt(account, receipt):
    return account.client.post("/purchases", json={"store": "apple", "receipt": receipt})


def test_purchase_grants_pro_limits(account, app_store):
    assert send_receipt(account, app_store.sign_transaction()).json["isPro"] is True

    assert request_sync(account.client)["quota"]["usage"]["video"]["limit"] == 10


def test_pro_ends_at_expiry_without_a_notification(account, app_store):
    send_receipt(account, app_store.sign_transaction())

    with time_machine.travel(get_utc_now() + timedelta(days=30)):
        assert get_user(account)["isPro"] is False


def test_expired_receipt_grants_nothing(account, app_store):
    receipt = app_store.sign_transaction(expiresDate=get_timestamp_ms(hours=-1))

    assert send_receipt(account, receipt).json["isPro"] is False


def test_receipt_from_another_certificate_chain_is_refused(account, app_store):
    assert_error(send_receipt(account, FakeAppStore().sign_transaction()), 422, "invalid_receipt")


def test_receipt_with_a_replaced_payload_is_refused(account, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    payload = app_store.sign_transaction(productId="octavo.pro.yearly").split(".")[1]

    assert_error(send_receipt(account, f"{header}.{payload}.{signature}"), 422, "invalid_receipt")


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.example.other"}, {"productId": "other"}, {"environment": "Xcode"}],
    ids=["bundle ID", "product", "environment"],
)
def test_receipt_for_something_else_is_refused(account, app_store, fields):
    receipt = app_store.sign_transaction(**fields)

    assert_error(send_receipt(account, receipt), 422, "invalid_receipt")


@pytest.mark.parametrize(("accepts_sandbox", "expected_status"), [(True, 200), (False, 422)])
def test_sandbox_receipt_follows_the_setting(
    account, app_store, override_services, accepts_sandbox, expected_status
):
    override_services(app_store=app_store.create_client(accepts_sandbox))
    receipt = app_store.sign_transaction(environment="Sandbox")

    assert send_receipt(account, receipt).status_code == expected_status


def test_purchase_cannot_be_claimed_by_a_second_account(account, create_account, app_store):
    receipt = app_store.sign_transaction()
    send_receipt(account, receipt)

    assert_error(send_receipt(create_account(), receipt), 409, "purchase_already_claimed")


def test_first_claim_cannot_take_a_purchase_from_its_purchaser(account, create_account, app_store):
    receipt = app_store.sign_transaction(appAccountToken=str(account.id))

    assert_error(send_receipt(create_account(), receipt), 409, "purchase_already_claimed")


def test_purchase_is_restored_after_its_account_was_deleted(account, create_account, app_store):
    receipt = app_store.sign_transaction(appAccountToken=str(account.id))
    send_receipt(account, receipt)
    account.client.delete("/me")

    assert send_receipt(create_account(), receipt).json["isPro"] is True


def test_new_period_moves_the_purchase_to_its_purchaser(account, create_account, app_store):
    send_receipt(account, app_store.sign_transaction(appAccountToken=str(account.id)))
    purchaser = create_account()
    fields = {"appAccountToken": str(purchaser.id), "purchaseDate": get_timestamp_ms()}

    send_receipt(purchaser, app_store.sign_transaction(**fields))

    assert (get_user(account)["isPro"], get_user(purchaser)["isPro"]) == (False, True)


def test_notification_alone_grants_pro_to_the_purchaser(account, app_store, notify):
    notify("SUBSCRIBED", app_store.sign_transaction(appAccountToken=str(account.id)))

    assert get_user(account)["isPro"] is True


def test_refund_ends_pro(account, app_store, notify):
    send_receipt(account, app_store.sign_transaction())

    notify("REFUND", app_store.sign_transaction(revocationDate=get_timestamp_ms()))

    assert get_user(account)["isPro"] is False


def test_receipt_from_before_a_refund_cannot_be_replayed_by_a_new_account(
    account, create_account, app_store, notify, tasks
):
    receipt = app_store.sign_transaction(signedDate=get_timestamp_ms(hours=-1))
    send_receipt(account, receipt)
    notify("REFUND", app_store.sign_transaction(revocationDate=get_timestamp_ms()))
    account.client.delete("/me")
    tasks.run_queued()

    assert send_receipt(create_account(), receipt).json["isPro"] is False


def test_reversed_refund_restores_pro(account, app_store, notify):
    refund_time = get_timestamp_ms(hours=-1)
    send_receipt(
        account, app_store.sign_transaction(revocationDate=refund_time, signedDate=refund_time)
    )

    notify("REFUND_REVERSED", app_store.sign_transaction())

    assert get_user(account)["isPro"] is True


def test_notification_about_an_earlier_period_changes_nothing(account, app_store, notify):
    send_receipt(account, app_store.sign_transaction())
    earlier_period = {
        "purchaseDate": get_timestamp_ms(days=-31),
        "expiresDate": get_timestamp_ms(days=-1),
    }

    notify(
        "REFUND", app_store.sign_transaction(**earlier_period, revocationDate=get_timestamp_ms())
    )

    assert get_user(account)["isPro"] is True


def test_renewal_status_follows_the_latest_signed_notification(account, app_store, notify):
    transaction = app_store.sign_transaction(appAccountToken=str(account.id))

    notify("DID_CHANGE_RENEWAL_STATUS", transaction, autoRenewStatus=0)
    notify("SUBSCRIBED", transaction, autoRenewStatus=1, signedDate=get_timestamp_ms(hours=-1))

    assert get_user(account)["subscription"]["willRenew"] is False


def test_grace_period_survives_a_restore(account, app_store, notify):
    expiry = {"expiresDate": get_timestamp_ms(hours=-1)}
    grace_period = {"gracePeriodExpiresDate": get_timestamp_ms(days=6)}
    notify("DID_FAIL_TO_RENEW", app_store.sign_transaction(**expiry), **grace_period)

    assert send_receipt(account, app_store.sign_transaction(**expiry)).json["isPro"] is True


def test_forged_notification_is_refused(client, app_store):
    payload = FakeAppStore().sign_notification("SUBSCRIBED", app_store.sign_transaction())

    response = client.post("/webhooks/app-store", json={"signedPayload": payload})

    assert_error(response, 422, "invalid_receipt")
