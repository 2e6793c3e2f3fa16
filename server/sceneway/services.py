"""The external systems that the server calls. An entry point passes them to `create_app`."""

from dataclasses import dataclass

from sceneway.ai.services import AiServices, create_ai_services
from sceneway.billing.services import BillingServices, create_billing_services
from sceneway.config import Settings
from sceneway.memos.services import MemoServices, create_memo_services


@dataclass(frozen=True)
class Services:
    ai: AiServices
    billing: BillingServices
    memos: MemoServices


def create_services(settings: Settings) -> Services:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    return Services(
        ai=create_ai_services(settings),
        billing=create_billing_services(settings),
        memos=create_memo_services(settings),
    )
