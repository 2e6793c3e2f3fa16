"""Test logins, and the profile set-up that end-to-end tests use."""

from datetime import timedelta

from pydantic import NonNegativeInt
from sqlalchemy import select
from sqlalchemy.orm import Session

from sceneway.auth.models import Profile, Tier, get_current_date
from sceneway.auth.passwords import hash_password
from sceneway.auth.profiles import find_profile_by_email, get_or_create_profile
from sceneway.auth.schemas import Email, Password
from sceneway.billing.models import Subscription
from sceneway.billing.subscriptions import end_subscription
from sceneway.clock import get_current_time
from sceneway.schemas import ApiModel

TEST_PASSWORD = "sceneway-dev"


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value."""

    email: Email
    password: Password | None = None
    tier: Tier | None = None
    welcome_credits: NonNegativeInt | None = None
    ai_used_today: NonNegativeInt | None = None


TEST_LOGINS = [
    ProfileUpdate(email="free@sceneway.test", password=TEST_PASSWORD, tier="free"),
    ProfileUpdate(email="pro@sceneway.test", password=TEST_PASSWORD, tier="pro"),
]


def lapse_profile(session: Session, profile: Profile) -> None:
    subscriptions = select(Subscription).where(Subscription.profile_id == profile.id)
    for subscription in session.scalars(subscriptions).all():
        end_subscription(session, subscription)
    profile.pro_until = get_current_time()


def upsert_profile(session: Session, update: ProfileUpdate) -> Profile:
    profile, _ = get_or_create_profile(session, update.email)
    profile.is_email_verified = True
    if update.password is not None:
        profile.password_hash = hash_password(update.password)
    if update.tier == "pro":
        profile.pro_until = get_current_time() + timedelta(days=365)
    if update.tier == "free" and profile.tier == "pro":
        lapse_profile(session, profile)
    if update.welcome_credits is not None:
        profile.welcome_credits = update.welcome_credits
    if update.ai_used_today is not None:
        profile.ai_used_today = update.ai_used_today
        profile.ai_usage_date = get_current_date()
    session.commit()
    return profile


def seed_test_logins(session: Session) -> None:
    for login in TEST_LOGINS:
        if find_profile_by_email(session, login.email) is None:
            upsert_profile(session, login)
