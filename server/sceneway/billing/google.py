"""Verification of Google Play purchase tokens."""

from datetime import datetime, timedelta

from sceneway.billing.google_api import GooglePlayApi
from sceneway.billing.purchases import Purchase, Status, get_plan
from sceneway.clock import get_current_time
from sceneway.errors import ApiError

POLL_INTERVAL = timedelta(minutes=5)
# Google renews at the expiry time, and the poll that learns of it comes a little later.
RENEWAL_LEEWAY = 3 * POLL_INTERVAL

STATUSES_BY_STATE: dict[str, Status] = {
    "ACTIVE": "active",
    "IN_GRACE_PERIOD": "past_due",
    "ON_HOLD": "past_due",
}
STATES_WITH_ACCESS = {"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"}


def get_period_end(state: str, expiry_time: datetime, now: datetime) -> datetime:
    if state == "ACTIVE":
        return expiry_time + RENEWAL_LEEWAY
    return expiry_time if state in STATES_WITH_ACCESS else min(expiry_time, now)


def get_next_check_time(state: str, expiry_time: datetime, now: datetime) -> datetime | None:
    if state == "EXPIRED":
        return None
    if state in STATES_WITH_ACCESS:
        return min(expiry_time, now + timedelta(days=1))
    return now + timedelta(hours=1)


class GoogleVerifier:
    def __init__(self, api: GooglePlayApi) -> None:
        self.api = api

    def verify_receipt(self, receipt: str) -> Purchase:
        # Taken before the call, so that of two overlapping calls the later one prevails.
        now = get_current_time()
        subscription = self.api.get_subscription(receipt)
        state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
        # A deferred plan change adds a line item that has not started.
        item = max(subscription.line_items, key=lambda each: each.expiry_time or now)
        if subscription.start_time is None or item.expiry_time is None:
            raise ApiError(409, "receipt_pending", "The purchase has not been paid for.")
        needs_acknowledgement = (
            state in STATES_WITH_ACCESS
            and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        )
        return Purchase(
            store="google",
            key=receipt,
            order_id=item.latest_successful_order_id,
            plan=get_plan(item.product_id),
            status=STATUSES_BY_STATE.get(state, "canceled"),
            period_start=subscription.start_time,
            period_end=get_period_end(state, item.expiry_time, now),
            reported_at=now,
            profile_id=subscription.external_account_identifiers.obfuscated_external_account_id,
            replaced_key=subscription.linked_purchase_token,
            needs_acknowledgement=needs_acknowledgement,
            next_check_at=(
                now if needs_acknowledgement else get_next_check_time(state, item.expiry_time, now)
            ),
        )
