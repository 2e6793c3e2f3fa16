"""Merges pushed cards field by field, in the order in which pushes reach the server."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from sceneway.beats.models import Beat
from sceneway.beats.schemas import BeatChange, BeatPushRequest, FieldGroup
from sceneway.clock import get_current_time
from sceneway.sync.models import ChangeFeed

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
        groups = _select_groups(beats.get(change.id), change)
        if change.id not in beats:
            beats[change.id] = Beat(
                id=change.id, script_id=request.script_id, profile_id=feed.profile_id
            )
        _copy_groups(feed, beats[change.id], change, groups)
    session.add_all(beats.values())
    return list(beats.values())


def _select_groups(beat: Beat | None, change: BeatChange) -> Iterable[FieldGroup]:
    """A new or restored card is taken whole. A deleted card accepts no other change."""
    if beat is None:
        return GROUP_COLUMNS
    if beat.deleted:
        is_restored = "deleted" in change.changed and not change.deleted
        return GROUP_COLUMNS if is_restored else ()
    return change.changed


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
