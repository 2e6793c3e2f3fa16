"""Database tables."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from sceneway.billing.purchases import Plan, Status, Store
from sceneway.database import Base


class Subscription(Base):
    """The latest known state of a purchase. `Purchase` describes the fields."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its profile, so a refunded receipt stays refused for a new account.
    profile_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    order_id: Mapped[str]
    plan: Mapped[Plan] = mapped_column(Text)
    status: Mapped[Status] = mapped_column(Text)
    current_period_start: Mapped[datetime]
    current_period_end: Mapped[datetime]
    reported_at: Mapped[datetime]
    # Google reported `order_id` as refunded or charged back.
    is_voided: Mapped[bool] = mapped_column(default=False)
    replaced_id: Mapped[str | None] = mapped_column(index=True)
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
