"""Database tables."""

import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sceneway.database import Base
from sceneway.sync.patches import Patch


class ChangeFeed(Base):
    """A profile's change counter. Its row lock serialises the profile's sync requests."""

    __tablename__ = "change_feeds"

    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced after a database restore, which invalidates every device's `since`.
    epoch: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)

    def advance(self) -> int:
        """Return the `change_version` of a new change. The row must be locked."""
        self.version += 1
        return self.version


class ChangeTracked:
    """The columns of a record that devices pull."""

    profile_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    change_version: Mapped[int] = mapped_column(BigInteger)


class Script(ChangeTracked, Base):
    """A purged script stays as a row with no title, text or revisions."""

    __tablename__ = "scripts"
    __table_args__ = (Index(None, "profile_id", "change_version"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    version: Mapped[int]
    # The upload that created the script. No earlier version can be rebuilt.
    first_version: Mapped[int]
    first_change_version: Mapped[int] = mapped_column(BigInteger)
    # Of the text at `version`; `length` is in UTF-16 code units.
    checksum: Mapped[int] = mapped_column(BigInteger)
    length: Mapped[int]
    checkpoint_version: Mapped[int]
    checkpoint_text: Mapped[str] = mapped_column(deferred=True)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
    is_purged: Mapped[bool] = mapped_column(default=False)


class Revision(Base):
    """`patch` leads from the previous version to `version`, and `inverse_patch` back."""

    __tablename__ = "script_revisions"

    script_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("scripts.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    change_version: Mapped[int] = mapped_column(BigInteger)
    checksum: Mapped[int] = mapped_column(BigInteger)
    inserted_length: Mapped[int]
    patch: Mapped[Patch] = mapped_column(JSONB)
    inverse_patch: Mapped[Patch] = mapped_column(JSONB)


class Operation(Base):
    """The answer to a push, which a repeat of the same `opId` receives again."""

    __tablename__ = "script_operations"

    script_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("scripts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    is_conflict: Mapped[bool]
    response: Mapped[dict[str, object]] = mapped_column(JSONB)
