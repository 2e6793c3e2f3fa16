"""Database tables."""

import uuid
from datetime import date, datetime
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sceneway.clock import get_current_time
from sceneway.database import Base

WELCOME_CREDITS = 30
DAILY_AI_LIMIT = 3

Tier = Literal["free", "pro"]
SignInMethod = Literal["password", "magic_link"]


def get_current_date() -> date:
    return get_current_time().date()


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (CheckConstraint("welcome_credits >= 0", name="welcome_credits"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    pro_until: Mapped[datetime | None]
    welcome_credits: Mapped[int] = mapped_column(default=WELCOME_CREDITS)
    ai_used_today: Mapped[int] = mapped_column(default=0)
    ai_usage_date: Mapped[date] = mapped_column(default=get_current_date)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def tier(self) -> Tier:
        is_pro = self.pro_until is not None and self.pro_until > get_current_time()
        return "pro" if is_pro else "free"


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    sign_in_method: Mapped[SignInMethod] = mapped_column(Text)
    refresh_token_id: Mapped[uuid.UUID]
    previous_refresh_token_id: Mapped[uuid.UUID | None]
    expires_at: Mapped[datetime]

    profile: Mapped[Profile] = relationship()


class MagicLink(Base):
    __tablename__ = "magic_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    is_used: Mapped[bool] = mapped_column(default=False)
