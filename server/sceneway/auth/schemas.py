import uuid
from datetime import date, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from sceneway.auth.models import DAILY_AI_LIMIT, Profile, Tier, get_current_date
from sceneway.schemas import ApiModel

MAX_PASSWORD_LENGTH = 256


def normalize_email(value: str) -> str:
    # test_environment admits the reserved .test domain and skips the DNS lookup.
    return validate_email(value.strip(), test_environment=True).normalized.lower()


Email = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "idn-email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
Token = Annotated[str, Field(min_length=1, max_length=1024)]


class SignInRequest(ApiModel):
    email: Email
    password: Password


class MagicLinkRequest(ApiModel):
    email: Email


class MagicLinkVerificationRequest(ApiModel):
    # A link that a mail client cut short has an empty token, which is refused as unknown.
    token: str


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class PasswordChangeRequest(ApiModel):
    new_password: Password
    current_password: Password | None = None


class ProfileResponse(ApiModel):
    id: uuid.UUID
    email: str
    tier: Tier
    pro_until: datetime | None
    welcome_credits: int
    ai_used_today: int
    ai_daily_limit: int
    ai_usage_date: date
    has_password: bool
    created_at: datetime


class TokensResponse(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokensResponse):
    profile: ProfileResponse
    is_new_account: bool
    was_password_cleared: bool


def serialize_profile(profile: Profile) -> ProfileResponse:
    today = get_current_date()
    return ProfileResponse(
        id=profile.id,
        email=profile.email,
        tier=profile.tier,
        pro_until=profile.pro_until,
        welcome_credits=profile.welcome_credits,
        ai_used_today=profile.ai_used_today if profile.ai_usage_date == today else 0,
        ai_daily_limit=DAILY_AI_LIMIT,
        ai_usage_date=today,
        has_password=profile.password_hash is not None,
        created_at=profile.created_at,
    )
