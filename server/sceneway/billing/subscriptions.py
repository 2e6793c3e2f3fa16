"""Applies the stores' statements to subscriptions, and subscriptions to profiles."""

import uuid

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from sceneway.auth.models import Profile
from sceneway.auth.profiles import lock_profile
from sceneway.billing.models import Subscription
from sceneway.billing.purchases import Purchase
from sceneway.clock import get_current_time
from sceneway.errors import ApiError

BILLING_LOCK_ID = 1


def lock_subscriptions(session: Session) -> None:
    """Serialize billing transactions: each is short and rare, and may touch two profiles."""
    session.execute(select(func.pg_advisory_xact_lock(BILLING_LOCK_ID)))


def find_latest_subscription(session: Session, profile_id: uuid.UUID) -> Subscription | None:
    return session.scalar(
        select(Subscription)
        .where(Subscription.profile_id == profile_id)
        .order_by(Subscription.current_period_end.desc())
        .limit(1)
    )


def update_pro_until(session: Session, profile_id: uuid.UUID | None) -> None:
    if profile_id is not None:
        latest = find_latest_subscription(session, profile_id)
        lock_profile(session, profile_id).pro_until = latest.current_period_end if latest else None
        session.flush()


def end_subscription(session: Session, subscription: Subscription) -> None:
    subscription.status = "canceled"
    subscription.current_period_end = min(subscription.current_period_end, get_current_time())
    update_pro_until(session, subscription.profile_id)


def supersedes(purchase: Purchase, subscription: Subscription) -> bool:
    """Statements arrive late, twice and out of order, and a client can replay a receipt."""
    if purchase.period_start != subscription.current_period_start:
        return purchase.period_start > subscription.current_period_start
    if purchase.reported_at <= subscription.reported_at:
        return False
    return (
        purchase.has_renewal_details
        or purchase.is_refunded
        or purchase.period_end > subscription.current_period_end
    )


def is_replaced(session: Session, subscription: Subscription) -> bool:
    return bool(session.scalar(select(exists().where(Subscription.replaced_id == subscription.id))))


def copy_purchase(purchase: Purchase, subscription: Subscription) -> None:
    subscription.is_voided = subscription.order_id == purchase.order_id and subscription.is_voided
    subscription.order_id = purchase.order_id
    subscription.plan = purchase.plan
    subscription.status = purchase.status
    subscription.current_period_start = purchase.period_start
    subscription.current_period_end = purchase.period_end
    subscription.reported_at = purchase.reported_at
    subscription.replaced_id = purchase.replaced_key
    subscription.next_check_at = purchase.next_check_at


def record_purchase(session: Session, purchase: Purchase) -> Subscription:
    """Store the purchase unless a later statement is known, and update its owner's tier."""
    lock_subscriptions(session)
    subscription = session.get(Subscription, (purchase.store, purchase.key), populate_existing=True)
    if subscription is None:
        subscription = Subscription(store=purchase.store, id=purchase.key)
    elif not supersedes(purchase, subscription):
        return subscription

    previous_owner_id = subscription.profile_id
    replaced = None
    if purchase.replaced_key is not None:
        replaced = session.get(Subscription, (purchase.store, purchase.replaced_key))
    if purchase.profile_id is not None and session.get(Profile, purchase.profile_id) is not None:
        subscription.profile_id = purchase.profile_id
    elif previous_owner_id is None and replaced is not None:
        subscription.profile_id = replaced.profile_id
    copy_purchase(purchase, subscription)
    session.add(subscription)

    if subscription.is_voided or is_replaced(session, subscription):
        end_subscription(session, subscription)
    if replaced is not None:
        end_subscription(session, replaced)
    for profile_id in {previous_owner_id, subscription.profile_id}:
        update_pro_until(session, profile_id)
    return subscription


def claim_purchase(session: Session, purchase: Purchase, profile_id: uuid.UUID) -> None:
    """Give the purchase to the profile and commit, or raise why it grants nothing."""
    subscription = record_purchase(session, purchase)
    is_current = subscription.current_period_end > get_current_time()
    if subscription.profile_id is None and is_current:
        subscription.profile_id = profile_id
        update_pro_until(session, profile_id)
    # A refused receipt can still carry news, such as a refund.
    session.commit()
    if not is_current:
        raise ApiError(400, "receipt_expired", "The subscription has expired or was refunded.")
    if subscription.profile_id != profile_id:
        raise ApiError(409, "receipt_claimed", "The purchase belongs to another profile.")


def void_google_order(session: Session, purchase_token: str, order_id: str) -> None:
    """End access when the refunded order is the one that paid for the current period."""
    lock_subscriptions(session)
    subscription = session.get(Subscription, ("google", purchase_token), populate_existing=True)
    if subscription is not None and subscription.order_id == order_id:
        subscription.is_voided = True
        end_subscription(session, subscription)
