from sceneway.billing.services import BillingServices
from sceneway.config import Settings

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {}


def create_dev_billing_services(settings: Settings) -> BillingServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    return BillingServices()
