"""Database tables."""

import uuid
from datetime import datetime

from sqlalchemy import Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sceneway.database import Base
from sceneway.sync.models import ChangeTracked


class Beat(ChangeTracked, Base):
    """`id` is unique within a script: a copy of a script keeps the ids of its cards."""

    __tablename__ = "beats"
    __table_args__ = (Index(None, "profile_id", "change_version"),)

    script_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("scripts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    title: Mapped[str]
    note: Mapped[str]
    x: Mapped[float] = mapped_column(Double)
    y: Mapped[float] = mapped_column(Double)
    color: Mapped[str]
    scene_anchor: Mapped[str | None]
    anchor_occurrence: Mapped[int]
    deleted: Mapped[bool]
    # The row stays without its text, so that a device that was long offline learns of the deletion.
    purged: Mapped[bool]
    # By group of fields, the ids of the latest changes, oldest first.
    applied_change_ids: Mapped[dict[str, list[str]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
