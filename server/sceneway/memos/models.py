"""Database tables."""

import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import Index, PrimaryKeyConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from sceneway.database import Base
from sceneway.sync.models import ChangeTracked

MemoStatus = Literal["transcribing", "done", "failed"]


class Memo(ChangeTracked, Base):
    """A deleted memo stays as a row with no audio or transcript, for other devices to pull."""

    __tablename__ = "memos"
    __table_args__ = (
        PrimaryKeyConstraint("profile_id", "id"),
        Index(None, "profile_id", "change_version"),
    )

    id: Mapped[uuid.UUID]
    # Not a foreign key: a memo can arrive before its script.
    script_id: Mapped[uuid.UUID] = mapped_column(index=True)
    duration_sec: Mapped[int]
    language: Mapped[str]
    status: Mapped[MemoStatus] = mapped_column(Text, index=True)
    transcript: Mapped[str | None]
    error: Mapped[str | None]
    # The writer's retries of a failed memo.
    retry_count: Mapped[int]
    # How often a worker has started on the current upload.
    run_count: Mapped[int]
    deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    uploaded_at: Mapped[datetime]
