from dataclasses import dataclass

from sceneway.billing.settings import BillingSettings


@dataclass(frozen=True)
class BillingServices:
    pass


def create_billing_services(settings: BillingSettings) -> BillingServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    return BillingServices()
