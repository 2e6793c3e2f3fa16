"""Google Play polling. Apple reports its changes by notification instead."""

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import select

from sceneway.billing.google import POLL_INTERVAL, GoogleVerifier
from sceneway.billing.models import Subscription
from sceneway.billing.purchases import PRODUCT_IDS, InvalidReceiptError
from sceneway.billing.subscriptions import record_purchase, void_google_order
from sceneway.clock import get_current_time
from sceneway.context import get_services
from sceneway.database import get_session


def find_google_verifier() -> GoogleVerifier | None:
    verifier = get_services().billing.verifiers.get("google")
    return verifier if isinstance(verifier, GoogleVerifier) else None


@shared_task
def refresh_google_subscription(purchase_token: str) -> None:
    """After a failure the subscription stays due, so the next poll retries it."""
    verifier = find_google_verifier()
    if verifier is None:
        return
    session = get_session()
    try:
        purchase = verifier.verify_receipt(purchase_token)
    except InvalidReceiptError:
        session.get_one(Subscription, ("google", purchase_token)).next_check_at = None
        session.commit()
        return
    record_purchase(session, purchase)
    session.commit()
    # Google refunds a purchase that is not acknowledged within 3 days.
    if purchase.needs_acknowledgement:
        verifier.api.acknowledge_subscription(PRODUCT_IDS[purchase.plan], purchase_token)


@shared_task
def poll_google_subscriptions() -> None:
    due_tokens = select(Subscription.id).where(Subscription.next_check_at <= get_current_time())
    for purchase_token in get_session().scalars(due_tokens).all():
        refresh_google_subscription.delay(purchase_token)


@shared_task
def apply_google_refunds() -> None:
    verifier = find_google_verifier()
    if verifier is None:
        return
    session = get_session()
    for voided in verifier.api.list_voided_purchases():
        void_google_order(session, voided.purchase_token, voided.order_id)
        session.commit()


SCHEDULE: dict[str, dict[str, object]] = {
    "poll-google-subscriptions": {
        "task": f"{__name__}.poll_google_subscriptions",
        "schedule": POLL_INTERVAL,
    },
    "apply-google-refunds": {
        "task": f"{__name__}.apply_google_refunds",
        "schedule": crontab(hour=3, minute=0),
    },
}
