import logging
from dataclasses import replace
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from sceneway.billing.google import GoogleVerifier
from sceneway.billing.purchases import InvalidReceiptError
from sceneway.billing.services import BillingServices
from sceneway.billing.tasks import apply_google_refunds, poll_google_subscriptions
from tests.billing.google_store import GoogleStore

TOKEN = "kdlfjg.AO-J1Oy_token"


@pytest.fixture(scope="module")
def private_key():
    return rsa.generate_private_key(65537, 2048)


@pytest.fixture
def store(private_key):
    store = GoogleStore(private_key)
    store.set_subscription(TOKEN)
    yield store
    store.stop_server()


@pytest.fixture
def services(services, store):
    return replace(
        services, billing=BillingServices({"google": GoogleVerifier(store.create_api())})
    )


@pytest.fixture
def poll_on_day(store, time_machine):
    def poll(day_offset):
        time_machine.move_to(store.start_time + timedelta(days=day_offset))
        poll_google_subscriptions()

    return poll


def send_receipt(device, receipt=TOKEN):
    return device.post("/billing/verify", json={"store": "google", "receipt": receipt})


def test_valid_token_grants_pro(device):
    assert send_receipt(device).json["tier"] == "pro"


def test_purchase_is_acknowledged(device, store):
    send_receipt(device)

    assert store.is_acknowledged(TOKEN)


def test_failed_acknowledgement_is_retried_by_the_poll(app, device, store):
    app.extensions["celery"].conf.task_eager_propagates = False
    store.failing_endpoints = {"acknowledge_subscription"}
    send_receipt(device)
    assert not store.is_acknowledged(TOKEN)
    store.failing_endpoints = set()

    poll_google_subscriptions()

    assert store.is_acknowledged(TOKEN)


def test_access_token_is_reused(device, store):
    send_receipt(device)
    send_receipt(device)

    assert store.requested_endpoints.count("grant_token") == 1


@pytest.mark.parametrize(
    "receipt", ["unknown", "..", f"../tokens/{TOKEN}", f"{TOKEN}?x=1", f"dev:yearly:{'0' * 36}"]
)
def test_unknown_token_grants_nothing(device, get_tier, receipt):
    assert (send_receipt(device, receipt).json["code"], get_tier()) == ("receipt_invalid", "free")


def test_token_of_another_app_is_refused(store):
    with pytest.raises(InvalidReceiptError):
        GoogleVerifier(store.create_api("com.example.other")).verify_receipt(TOKEN)


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
def test_state_without_access_grants_nothing(device, store, get_tier, state):
    store.set_subscription(TOKEN, state)

    assert (send_receipt(device).json["code"], get_tier()) == ("receipt_expired", "free")


@pytest.mark.parametrize(
    ("state", "status"), [("IN_GRACE_PERIOD", "past_due"), ("CANCELED", "canceled")]
)
def test_grace_and_cancellation_keep_pro(device, store, get_tier, state, status):
    store.set_subscription(TOKEN, state)

    send_receipt(device)

    subscription = device.get("/billing/subscription").json["subscription"]
    assert (subscription["status"], get_tier()) == (status, "pro")


def test_unpaid_purchase_grants_nothing(device, store, get_tier):
    store.set_subscription(TOKEN, "PENDING", startTime=None)

    assert (send_receipt(device).json["code"], get_tier()) == ("receipt_pending", "free")


def test_token_that_names_another_profile_grants_nothing(device, store, get_tier, create_profile):
    identifiers = {"obfuscatedExternalAccountId": str(create_profile().id)}
    store.set_subscription(TOKEN, externalAccountIdentifiers=identifiers)

    assert (send_receipt(device).json["code"], get_tier()) == ("receipt_claimed", "free")


@pytest.mark.parametrize("endpoint", ["grant_token", "get_subscription"])
def test_store_failure_is_reported_as_temporary(device, store, endpoint):
    store.failing_endpoints = {endpoint}

    assert send_receipt(device).json["code"] == "store_unavailable"


def test_store_without_settings_is_unavailable(device):
    response = device.post("/billing/verify", json={"store": "apple", "receipt": "a.b.c"})

    assert response.json["code"] == "store_unavailable"


def test_poll_extends_a_renewed_subscription(device, store, get_tier, poll_on_day, time_machine):
    send_receipt(device)
    store.set_subscription(TOKEN, expiry_day=60)

    poll_on_day(30)
    time_machine.shift(timedelta(days=29))

    assert get_tier() == "pro"


def test_pro_lasts_until_the_poll_after_a_renewal(device, store, get_tier, time_machine):
    send_receipt(device)

    time_machine.move_to(store.start_time + timedelta(days=30, minutes=6))

    assert get_tier() == "pro"


def test_poll_ends_an_expired_subscription(device, store, get_tier, poll_on_day):
    send_receipt(device)
    store.set_subscription(TOKEN, "EXPIRED")

    poll_on_day(30)

    assert get_tier() == "free"


def test_expired_subscription_is_no_longer_polled(device, store, poll_on_day):
    store.set_subscription(TOKEN, "EXPIRED", expiry_day=-1)
    send_receipt(device)
    store.requested_endpoints.clear()

    poll_on_day(5)

    assert store.requested_endpoints == []


def test_poll_restores_pro_after_an_account_hold(device, store, get_tier, poll_on_day):
    send_receipt(device)
    store.set_subscription(TOKEN, "ON_HOLD")
    poll_on_day(31)
    store.set_subscription(TOKEN, expiry_day=62)

    poll_on_day(32)

    assert get_tier() == "pro"


def test_replacing_purchase_retires_the_linked_token(
    device, store, profile, get_tier, create_client, create_profile
):
    first_owner = create_profile()
    send_receipt(create_client(first_owner))
    identifiers = {"obfuscatedExternalAccountId": str(profile.id)}
    store.set_subscription("new", linkedPurchaseToken=TOKEN, externalAccountIdentifiers=identifiers)

    send_receipt(device, "new")

    assert (get_tier(first_owner), get_tier()) == ("free", "pro")


def test_retired_token_grants_nothing(device, store, create_client, create_profile):
    store.set_subscription("new", linkedPurchaseToken=TOKEN)
    send_receipt(create_client(create_profile()), "new")

    assert send_receipt(device).json["code"] == "receipt_expired"


def test_refund_on_a_later_page_ends_pro(device, store, get_tier):
    send_receipt(device)
    store.voided_purchases = [
        {"purchaseToken": "unknown", "orderId": "GPA.9"},
        {"purchaseToken": TOKEN, "orderId": "GPA.1"},
    ]

    apply_google_refunds()

    assert get_tier() == "free"


def test_refunded_order_grants_nothing_again(device, store):
    send_receipt(device)
    store.voided_purchases = [{"purchaseToken": TOKEN, "orderId": "GPA.1"}]
    apply_google_refunds()

    assert send_receipt(device).json["code"] == "receipt_expired"


def test_refund_of_an_earlier_order_keeps_pro(device, store, get_tier):
    store.set_subscription(TOKEN, order_id="GPA.1..0")
    send_receipt(device)
    store.voided_purchases = [{"purchaseToken": TOKEN, "orderId": "GPA.1"}]

    apply_google_refunds()

    assert get_tier() == "pro"


def test_client_does_not_log_the_purchase_token(device, caplog):
    caplog.set_level(logging.INFO)

    send_receipt(device)

    # The loopback store's own access log is Werkzeug's.
    messages = [record.getMessage() for record in caplog.records if record.name != "werkzeug"]
    assert TOKEN not in "".join(messages)
