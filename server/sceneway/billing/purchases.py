"""What a store says about a purchase, in terms that both stores share."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from sceneway.errors import ApiError

Store = Literal["apple", "google"]
Plan = Literal["monthly", "yearly"]
Status = Literal["active", "past_due", "canceled"]

PRODUCT_IDS: dict[Plan, str] = {
    "monthly": "app.sceneway.pro.monthly",
    "yearly": "app.sceneway.pro.yearly",
}


@dataclass(frozen=True, kw_only=True)
class Purchase:
    store: Store
    # Apple's originalTransactionId or Google's purchase token.
    key: str
    # The transaction that paid for the current period.
    order_id: str
    plan: Plan
    # `canceled` keeps access until `period_end`.
    status: Status
    period_start: datetime
    # The end of access: it includes a grace period, and a refund moves it to the past.
    period_end: datetime
    # When the store made this statement.
    reported_at: datetime
    # The profile that the app named when it started the purchase.
    profile_id: uuid.UUID | None = None
    is_refunded: bool = False
    # An Apple receipt says nothing about grace periods or cancellation.
    has_renewal_details: bool = True
    # Google only.
    replaced_key: str | None = None
    needs_acknowledgement: bool = False
    next_check_at: datetime | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """Return the purchase, or raise `InvalidReceiptError` or `StoreUnavailableError`."""


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "receipt_invalid", message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


def get_plan(product_id: str) -> Plan:
    for plan, plan_product_id in PRODUCT_IDS.items():
        if plan_product_id == product_id:
            return plan
    raise InvalidReceiptError(f"productId {product_id!r} is not a Pro plan.")
