"""Assembles one page of a profile's changes from every feature that syncs."""

import uuid

from sqlalchemy.orm import Session

from sceneway.beats.models import Beat
from sceneway.beats.schemas import BeatResponse
from sceneway.memos.models import Memo
from sceneway.memos.schemas import MemoResponse
from sceneway.schemas import ApiModel
from sceneway.sync.feed import Page, find_record_limit, list_changed_records
from sceneway.sync.models import ChangeFeed, ChangeTracked
from sceneway.sync.pulled_scripts import find_script_limit, list_pulled_scripts
from sceneway.sync.schemas import PulledScript, PullQuery

# The records that are pulled beside scripts. Each has a field in `PullResponse`.
ATTACHED_MODELS: list[type[ChangeTracked]] = [Beat, Memo]


class PullResponse(ApiModel):
    """`version` and `epoch` are the next request's `since` and `epoch`."""

    version: int
    epoch: uuid.UUID
    has_more: bool
    scripts: list[PulledScript]
    beats: list[BeatResponse]
    memos: list[MemoResponse]


def read_page(session: Session, feed: ChangeFeed, query: PullQuery) -> PullResponse:
    """Read under the lock of `feed`, so that the page is one consistent state."""
    page = _select_page(session, feed, query)
    return PullResponse(
        version=page.until,
        epoch=feed.epoch,
        has_more=page.until < feed.version,
        scripts=list_pulled_scripts(session, page),
        beats=[
            BeatResponse.model_validate(beat) for beat in list_changed_records(session, Beat, page)
        ],
        memos=[
            MemoResponse.model_validate(memo) for memo in list_changed_records(session, Memo, page)
        ],
    )


def _select_page(session: Session, feed: ChangeFeed, query: PullQuery) -> Page:
    is_same_epoch = query.epoch in (None, feed.epoch)
    if is_same_epoch and query.since > feed.version:
        # The device has seen changes that the database has lost, so it was restored.
        feed.epoch = uuid.uuid4()
        is_same_epoch = False
    remaining = Page(feed.profile_id, query.since if is_same_epoch else 0, feed.version)
    limits = [find_record_limit(session, model, remaining) for model in ATTACHED_MODELS]
    until = min([find_script_limit(session, remaining), *limits])
    return Page(feed.profile_id, remaining.since, until)
