"""Merges pushed cards field by field, in the order in which pushes reach the server."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from sceneway.beats.models import Beat
from sceneway.beats.schemas import BeatChange, BeatPushRequest, FieldGroup
from sceneway.clock import get_current_time
from sceneway.sync.models import ChangeFeed

REMEMBERED_CHANGE_COUNT = 32

GROUP_COLUMNS: dict[FieldGroup, tuple[str, ...]] = {
    "kind": ("kind",),
    "title": ("title",),
    "note": ("note",),
    "position": ("x", "y"),
    "color": ("color",),
    "anchor": ("scene_anchor", "anchor_occurrence"),
    "deleted": ("deleted",),
}


def merge_beats(session: Session, feed: ChangeFeed, request: BeatPushRequest) -> list[Beat]:
    """Return the pushed cards as they are after the merge. `feed` must be locked."""
    query = select(Beat).where(
        Beat.script_id == request.script_id, Beat.id.in_(change.id for change in request.beats)
    )
    beats = {beat.id: beat for beat in session.scalars(query)}
    for change in request.beats:
        is_new = change.id not in beats
        if is_new:
            beats[change.id] = Beat(
                id=change.id,
                script_id=request.script_id,
                profile_id=feed.profile_id,
                applied_change_ids={},
            )
        beat = beats[change.id]
        groups = _record_change_ids(beat, change)
        is_restored = beat.deleted and "deleted" in groups and not change.deleted
        # A new or restored card is taken whole. A deleted card accepts no other change.
        if is_new or is_restored:
            _copy_groups(feed, beat, change, GROUP_COLUMNS)
        elif not beat.deleted:
            _copy_groups(feed, beat, change, groups)
    session.add_all(beats.values())
    return list(beats.values())


def _record_change_ids(beat: Beat, change: BeatChange) -> list[FieldGroup]:
    """Return the changed groups, except those that a retry sends a second time."""
    groups = []
    for group, change_id in change.change_ids.items():
        applied_ids = beat.applied_change_ids.get(group, [])
        if str(change_id) not in applied_ids:
            latest_ids = [*applied_ids, str(change_id)][-REMEMBERED_CHANGE_COUNT:]
            beat.applied_change_ids = {**beat.applied_change_ids, group: latest_ids}
            groups.append(group)
    return groups


def _copy_groups(
    feed: ChangeFeed, beat: Beat, change: BeatChange, groups: Iterable[FieldGroup]
) -> None:
    changed_columns = [
        column
        for group in groups
        for column in GROUP_COLUMNS[group]
        if getattr(beat, column) != getattr(change, column)
    ]
    for column in changed_columns:
        setattr(beat, column, getattr(change, column))
    if changed_columns:
        beat.purged = False
        beat.updated_at = get_current_time()
        beat.change_version = feed.advance()
