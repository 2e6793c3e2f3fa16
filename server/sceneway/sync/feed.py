"""The per-profile change counter, and the pages in which devices read changes."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sceneway.sync.models import ChangeFeed, ChangeTracked

MAX_PAGE_RECORD_COUNT = 500

Record = TypeVar("Record", bound=ChangeTracked)


@dataclass(frozen=True)
class Page:
    """The changes of a profile with `since < change_version <= until`."""

    profile_id: uuid.UUID
    since: int
    until: int


def lock_change_feed(session: Session, profile_id: uuid.UUID) -> ChangeFeed:
    """Lock the counter until the transaction ends, so that commit order is counter order.

    Take this lock before reading or locking the records that the transaction changes.
    """
    feed = session.get(ChangeFeed, profile_id, with_for_update=True)
    if feed is not None:
        return feed
    session.execute(insert(ChangeFeed).values(profile_id=profile_id).on_conflict_do_nothing())
    return session.get_one(ChangeFeed, profile_id, with_for_update=True)


def list_changed_records(session: Session, model: type[Record], page: Page) -> Sequence[Record]:
    return session.scalars(
        select(model)
        .where(
            model.profile_id == page.profile_id,
            model.change_version > page.since,
            model.change_version <= page.until,
        )
        .order_by(model.change_version)
    ).all()


def find_record_limit(session: Session, model: type[ChangeTracked], page: Page) -> int:
    """Return the `until` that keeps the page to about `MAX_PAGE_RECORD_COUNT` of `model`."""
    last_version = session.scalar(
        select(model.change_version)
        .where(model.profile_id == page.profile_id, model.change_version > page.since)
        .order_by(model.change_version)
        .offset(MAX_PAGE_RECORD_COUNT - 1)
        .limit(1)
    )
    return page.until if last_version is None else last_version
