"""The scripts of a pulled page."""

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.orm import Session

from sceneway.sync.feed import Page
from sceneway.sync.models import Revision, Script
from sceneway.sync.schemas import PulledPatch, PulledScript
from sceneway.sync.scripts import build_text

MAX_PAGE_SCRIPT_COUNT = 100
MAX_PAGE_TEXT_LENGTH = 1_000_000
# Past either limit, one difference computed by a push is smaller than the list of patches.
MAX_PATCH_COUNT = 200
MAX_PATCH_TEXT_LENGTH = 100_000


def find_script_limit(session: Session, page: Page) -> int:
    """Return the `until` at which the page has enough scripts or enough text."""
    position = _get_position(page)
    rows = session.execute(
        select(position, Script.length)
        .where(Script.profile_id == page.profile_id, Script.change_version > page.since)
        .order_by(position)
        .limit(MAX_PAGE_SCRIPT_COUNT)
    )
    text_length = 0
    for script_count, (change_version, length) in enumerate(rows, start=1):
        text_length += length
        if script_count == MAX_PAGE_SCRIPT_COUNT or text_length >= MAX_PAGE_TEXT_LENGTH:
            return int(change_version)
    return page.until


def list_pulled_scripts(session: Session, page: Page) -> list[PulledScript]:
    position = _get_position(page)
    scripts = session.scalars(
        select(Script)
        .where(
            Script.profile_id == page.profile_id,
            Script.change_version > page.since,
            position <= page.until,
        )
        .order_by(position)
    ).all()
    return [_create_pulled_script(session, script, page.since) for script in scripts]


def _get_position(page: Page) -> ColumnElement[int]:
    """A new script belongs to the page of its creation, so it arrives before its beats."""
    return case(
        (Script.first_change_version > page.since, Script.first_change_version),
        else_=Script.change_version,
    )


def _create_pulled_script(session: Session, script: Script, since: int) -> PulledScript:
    is_new = script.first_change_version > since and not script.is_purged
    return PulledScript(
        id=script.id,
        title=script.title,
        version=script.version,
        checksum=script.checksum,
        deleted=script.deleted_at is not None or script.is_purged,
        updated_at=script.updated_at,
        purged=script.is_purged,
        fountain=build_text(session, script, script.version) if is_new else None,
        patches=None if is_new else _list_patches(session, script, since),
    )


def _list_patches(session: Session, script: Script, since: int) -> list[PulledPatch] | None:
    conditions = (
        Revision.script_id == script.id,
        Revision.version >= script.version - MAX_PATCH_COUNT,
        Revision.change_version > since,
    )
    lengths = session.scalars(select(Revision.inserted_length).where(*conditions)).all()
    if len(lengths) > MAX_PATCH_COUNT or sum(lengths) > MAX_PATCH_TEXT_LENGTH:
        return None
    rows = session.execute(
        select(Revision.version, Revision.patch).where(*conditions).order_by(Revision.version)
    )
    return [PulledPatch(base_version=version - 1, patch=patch) for version, patch in rows]
