"""The counterpart of the app's fake store."""

import re
from datetime import UTC, datetime, timedelta
from typing import get_args

from sceneway.billing.purchases import InvalidReceiptError, Plan, Purchase, Store
from sceneway.billing.services import BillingServices, create_configured_verifiers
from sceneway.clock import get_current_time
from sceneway.config import Settings

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {}

RECEIPT_PATTERN = re.compile(r"dev:(monthly|yearly):[0-9a-f-]{36}")
# A constant time, so that presenting a receipt again does not renew it.
STATEMENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)


class FakeVerifier:
    """Accepts any receipt of the form `dev:PLAN:UUID`."""

    def __init__(self, store: Store) -> None:
        self.store = store

    def verify_receipt(self, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt must have the form dev:PLAN:UUID.")
        plan: Plan = "monthly" if match[1] == "monthly" else "yearly"
        return Purchase(
            store=self.store,
            key=receipt,
            order_id=receipt,
            plan=plan,
            status="active",
            period_start=STATEMENT_TIME,
            period_end=get_current_time() + timedelta(days=30 if plan == "monthly" else 365),
            reported_at=STATEMENT_TIME,
        )


def create_dev_billing_services(settings: Settings) -> BillingServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    fake_verifiers = {store: FakeVerifier(store) for store in get_args(Store)}
    return BillingServices({**fake_verifiers, **create_configured_verifiers(settings)})
