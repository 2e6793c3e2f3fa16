import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sceneway.billing.apple import AppleVerifier
from sceneway.billing.purchases import InvalidReceiptError
from tests.billing.apple_store import AppleStore


@pytest.fixture
def store():
    return AppleStore()


@pytest.fixture
def settings(settings, store, tmp_path):
    path = store.write_root_certificate(tmp_path)
    return settings.model_copy(update={"apple_root_certificate_path": path})


@pytest.fixture
def send_notification(client, store):
    def send(day_offset, **parts):
        body = {"signedPayload": store.sign_notification(day_offset, **parts)}
        assert client.post("/billing/apple/notifications", json=body).status_code == 204

    return send


def send_receipt(device, receipt):
    return device.post("/billing/verify", json={"store": "apple", "receipt": receipt})


def get_status(device):
    return device.get("/billing/subscription").json["subscription"]["status"]


def create_verifier(store):
    return AppleVerifier(store.chain[2], "app.sceneway", {"Production"})


def test_valid_receipt_grants_pro(device, store):
    assert send_receipt(device, store.sign_transaction()).json["tier"] == "pro"


def test_repeated_receipt_succeeds(device, store):
    receipt = store.sign_transaction()
    send_receipt(device, receipt)

    assert send_receipt(device, receipt).json["tier"] == "pro"


def test_pro_lapses_at_the_expiry_date(device, store, get_tier, time_machine):
    send_receipt(device, store.sign_transaction())

    time_machine.move_to(store.start_time + timedelta(days=20, seconds=1))

    assert get_tier() == "free"


@pytest.mark.parametrize(
    "fields",
    [{"bundleId": "com.example.other"}, {"environment": "Sandbox"}, {"productId": "coins"}],
)
def test_receipt_for_something_else_grants_nothing(device, store, get_tier, fields):
    response = send_receipt(device, store.sign_transaction(**fields))

    assert (response.json["code"], get_tier()) == ("receipt_invalid", "free")


@pytest.mark.parametrize("field", ["expiresDate", "revocationDate"])
def test_expired_or_refunded_receipt_grants_nothing(device, store, get_tier, field):
    response = send_receipt(device, store.sign_transaction(**{field: store.get_timestamp(-1)}))

    assert (response.json["code"], get_tier()) == ("receipt_expired", "free")


@pytest.mark.parametrize("genuine_count", [0, 1, 2, 3])
def test_receipt_signed_with_another_key_grants_nothing(device, store, get_tier, genuine_count):
    other = AppleStore()
    split_index = 3 - genuine_count
    other.chain = other.chain[:split_index] + store.chain[split_index:]

    response = send_receipt(device, other.sign_transaction())

    assert (response.json["code"], get_tier()) == ("receipt_invalid", "free")


@pytest.mark.parametrize("missing", ["leaf_oid", "intermediate_oid"])
def test_certificate_without_the_app_store_marker_is_refused(missing):
    store = AppleStore(**{missing: None})

    with pytest.raises(InvalidReceiptError, match="not signed by Apple"):
        create_verifier(store).verify_receipt(store.sign_transaction())


def test_receipt_signed_outside_the_certificate_validity_is_refused(store):
    receipt = store.sign_transaction(signedDate=store.get_timestamp(401))

    with pytest.raises(InvalidReceiptError, match="not valid at signedDate"):
        create_verifier(store).verify_receipt(receipt)


def test_truncated_or_spliced_receipt_is_refused(store):
    receipt = store.sign_transaction()

    @given(st.integers(0, len(receipt) - 5), st.integers(1, 50), st.text("AZ09-_.{é", max_size=3))
    def check(start, length, text):
        damaged = receipt[:start] + text + receipt[start + length :]
        if damaged != receipt:
            with pytest.raises(InvalidReceiptError):
                create_verifier(store).verify_receipt(damaged)

    check()


def test_claimed_receipt_grants_nothing_to_another_profile(
    device, store, get_tier, create_client, create_profile
):
    send_receipt(create_client(create_profile()), store.sign_transaction())

    response = send_receipt(device, store.sign_transaction())

    assert (response.json["code"], get_tier()) == ("receipt_claimed", "free")


def test_receipt_that_names_another_profile_grants_nothing(device, store, get_tier, create_profile):
    receipt = store.sign_transaction(appAccountToken=str(create_profile().id))

    response = send_receipt(device, receipt)

    assert (response.json["code"], get_tier()) == ("receipt_claimed", "free")


def test_one_of_several_racing_claims_succeeds(store, create_client, create_profile):
    devices = [create_client(create_profile()) for _ in range(4)]
    receipt = store.sign_transaction()

    with ThreadPoolExecutor(4) as pool:
        statuses = pool.map(lambda device: send_receipt(device, receipt).status_code, devices)

    assert sorted(statuses) == [200, 409, 409, 409]


def test_purchase_of_a_deleted_profile_can_be_restored(
    device, store, create_client, create_profile
):
    buyer = create_profile()
    receipt = store.sign_transaction(appAccountToken=str(buyer.id))
    send_receipt(create_client(buyer), receipt)
    create_client(buyer).delete("/account")

    assert send_receipt(device, receipt).json["tier"] == "pro"


def test_resubscribing_for_another_profile_moves_the_purchase(
    device, store, profile, get_tier, create_client, create_profile
):
    first_owner = create_profile()
    send_receipt(create_client(first_owner), store.sign_transaction())
    fields = {"appAccountToken": str(profile.id), "purchaseDate": store.get_timestamp(0)}

    send_receipt(device, store.sign_transaction(**fields))

    assert (get_tier(first_owner), get_tier()) == ("free", "pro")


def test_notification_grants_pro_when_the_app_never_sent_the_receipt(
    profile, get_tier, send_notification
):
    send_notification(0, transaction={"appAccountToken": str(profile.id)})

    assert get_tier() == "pro"


def test_renewal_extends_pro(device, store, get_tier, send_notification, time_machine):
    send_receipt(device, store.sign_transaction())
    renewed = {"purchaseDate": store.get_timestamp(20), "expiresDate": store.get_timestamp(50)}

    send_notification(19, transaction=renewed)
    time_machine.move_to(store.start_time + timedelta(days=49))

    assert get_tier() == "pro"


def test_cancellation_keeps_pro_until_the_period_ends(device, store, get_tier, send_notification):
    send_receipt(device, store.sign_transaction())

    send_notification(0, renewal={"autoRenewStatus": 0})

    assert (get_status(device), get_tier()) == ("canceled", "pro")


@pytest.fixture
def expired_transaction_in_grace(store, profile, send_notification):
    transaction = {"expiresDate": store.get_timestamp(-2), "appAccountToken": str(profile.id)}
    renewal = {"isInBillingRetryPeriod": True, "gracePeriodExpiresDate": store.get_timestamp(14)}
    send_notification(-2, transaction=transaction, renewal=renewal)
    return transaction


@pytest.mark.usefixtures("expired_transaction_in_grace")
def test_grace_period_keeps_pro(device, get_tier):
    assert (get_status(device), get_tier()) == ("past_due", "pro")


def test_later_receipt_does_not_end_the_grace_period(device, store, expired_transaction_in_grace):
    fields = {**expired_transaction_in_grace, "signedDate": store.get_timestamp(0)}

    assert send_receipt(device, store.sign_transaction(**fields)).json["tier"] == "pro"


def test_refund_ends_pro(device, store, get_tier, send_notification):
    send_receipt(device, store.sign_transaction())

    send_notification(-1, transaction={"revocationDate": store.get_timestamp(-1)})

    assert get_tier() == "free"


def test_receipt_from_before_a_refund_grants_nothing(device, store, send_notification):
    deleted_buyer = {"appAccountToken": str(uuid.uuid4())}
    send_notification(-1, transaction={"revocationDate": store.get_timestamp(-1), **deleted_buyer})

    response = send_receipt(device, store.sign_transaction(**deleted_buyer))

    assert response.json["code"] == "receipt_expired"


def test_older_notification_does_not_undo_a_refund(device, store, get_tier, send_notification):
    send_receipt(device, store.sign_transaction())
    send_notification(-1, transaction={"revocationDate": store.get_timestamp(-1)})

    send_notification(-5)

    assert get_tier() == "free"


def test_refund_of_an_earlier_period_keeps_pro(device, store, get_tier, send_notification):
    send_receipt(device, store.sign_transaction())
    earlier = {"purchaseDate": store.get_timestamp(-40), "revocationDate": store.get_timestamp(-1)}

    send_notification(0, transaction=earlier)

    assert get_tier() == "pro"


def test_notification_signed_by_another_chain_is_refused(client):
    body = {"signedPayload": AppleStore().sign_notification(0)}

    assert client.post("/billing/apple/notifications", json=body).status_code == 400


def test_notification_without_a_transaction_is_accepted(client, store):
    payload = {"notificationType": "TEST", "data": {}, "signedDate": store.get_timestamp(0)}
    body = {"signedPayload": store.sign_payload(payload)}

    assert client.post("/billing/apple/notifications", json=body).status_code == 204


def test_development_receipt_grants_nothing(device, get_tier):
    response = send_receipt(device, f"dev:yearly:{uuid.uuid4()}")

    assert (response.json["code"], get_tier()) == ("receipt_invalid", "free")
