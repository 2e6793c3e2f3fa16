"""Database tables."""

import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from sceneway.database import Base

Mode = Literal["continue", "rewrite", "characters"]
ChargeSource = Literal["daily", "credit", "pro"]
RequestStatus = Literal["streaming", "done", "cancelled", "failed"]


class AiRequest(Base):
    __tablename__ = "ai_requests"

    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # Not a foreign key: the scripts of a free profile never reach the server.
    script_id: Mapped[uuid.UUID]
    mode: Mapped[Mode] = mapped_column(Text)
    prompt: Mapped[str]
    context_chars: Mapped[int]
    charged_to: Mapped[ChargeSource] = mapped_column(Text)
    status: Mapped[RequestStatus] = mapped_column(Text, index=True)
    created_at: Mapped[datetime]
