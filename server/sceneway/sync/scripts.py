"""Reads and writes scripts. A text is one checkpoint plus the patches on either side of it."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from sceneway.clock import get_current_time
from sceneway.concurrency import run_blocking
from sceneway.errors import ApiError
from sceneway.sync.models import ChangeFeed, Revision, Script
from sceneway.sync.patches import (
    Patch,
    apply_patches,
    compute_checksum,
    count_code_units,
    invert_patch,
)

# A push writes only its patch; the whole text is rewritten once in this many versions.
CHECKPOINT_INTERVAL = 32


def create_not_found_error(script_id: uuid.UUID) -> ApiError:
    return ApiError(404, "script_not_found", f"No script has id {script_id}.")


def require_script(session: Session, profile_id: uuid.UUID, script_id: uuid.UUID) -> Script:
    """Return the profile's script, deleted or not. Raise a 404 when it is unknown or purged."""
    script = session.get(Script, script_id)
    if script is None or script.profile_id != profile_id or script.is_purged:
        raise create_not_found_error(script_id)
    return script


def has_version(script: Script, version: int) -> bool:
    return script.first_version <= version <= script.version


def list_patches(session: Session, script: Script, start: int, end: int) -> list[Patch]:
    """Return the patches that lead from version `start` to version `end`, forward or back."""
    is_forward = start <= end
    query = (
        select(Revision.patch if is_forward else Revision.inverse_patch)
        .where(
            Revision.script_id == script.id,
            Revision.version.between(min(start, end) + 1, max(start, end)),
        )
        .order_by(Revision.version if is_forward else Revision.version.desc())
    )
    return list(session.scalars(query))


def build_text(session: Session, script: Script, version: int) -> str:
    """Return the text at a version for which `has_version` holds."""
    patches = list_patches(session, script, script.checkpoint_version, version)
    checkpoint_text = script.checkpoint_text
    if len(patches) > CHECKPOINT_INTERVAL:
        # Each patch copies the text, and a base can be thousands of versions old.
        return run_blocking(lambda: apply_patches(checkpoint_text, patches))
    return apply_patches(checkpoint_text, patches)


def find_version_with_text(session: Session, script: Script, text: str) -> int | None:
    version = session.scalar(
        select(Revision.version)
        .where(Revision.script_id == script.id, Revision.checksum == compute_checksum(text))
        .order_by(Revision.version.desc())
        .limit(1)
    )
    is_found = version is not None and build_text(session, script, version) == text
    return version if is_found else None


def set_deleted(script: Script, is_deleted: bool) -> None:
    script.deleted_at = (script.deleted_at or get_current_time()) if is_deleted else None


def create_script(
    session: Session, feed: ChangeFeed, script_id: uuid.UUID, title: str, text: str
) -> Script:
    """Store a new script, or a purged one again. Its versions then continue where they ended."""
    script = session.get(Script, script_id) or Script(
        id=script_id, profile_id=feed.profile_id, version=0
    )
    _advance_version(feed, script, text)
    script.title = title
    script.is_purged = False
    script.first_version = script.checkpoint_version = script.version
    script.first_change_version = script.change_version
    script.checkpoint_text = text
    session.add(script)
    session.flush()
    session.add(_create_revision(script, patch=[], inverse_patch=[]))
    return script


def add_revision(
    session: Session, feed: ChangeFeed, script: Script, old_text: str, new_text: str, patch: Patch
) -> None:
    """Store the next version. `patch` leads from `old_text` to `new_text`."""
    _advance_version(feed, script, new_text)
    session.add(_create_revision(script, patch, invert_patch(old_text, patch)))
    if script.version - script.checkpoint_version >= CHECKPOINT_INTERVAL:
        script.checkpoint_version = script.version
        script.checkpoint_text = new_text


def _advance_version(feed: ChangeFeed, script: Script, text: str) -> None:
    script.version += 1
    script.change_version = feed.advance()
    script.checksum = compute_checksum(text)
    script.length = count_code_units(text)
    script.updated_at = get_current_time()


def _create_revision(script: Script, patch: Patch, inverse_patch: Patch) -> Revision:
    return Revision(
        script_id=script.id,
        version=script.version,
        change_version=script.change_version,
        checksum=script.checksum,
        inserted_length=sum(len(replacement["text"]) for replacement in patch),
        patch=patch,
        inverse_patch=inverse_patch,
    )
