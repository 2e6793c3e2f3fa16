"""Applies one pushed op: exactly, by a three-way merge, or not at all."""

import uuid

from sqlalchemy.orm import Session, undefer

from sceneway.errors import ApiError
from sceneway.sync.conflicts import create_copy_title, describe_conflict
from sceneway.sync.diff import compute_patch
from sceneway.sync.merge import Merge, merge_texts
from sceneway.sync.models import ChangeFeed, Operation, Script
from sceneway.sync.patches import (
    MAX_SCRIPT_LENGTH,
    InvalidPatchError,
    Patch,
    apply_patches,
    compute_checksum,
    count_code_units,
)
from sceneway.sync.schemas import ConflictResponse, PushRequest, PushResponse
from sceneway.sync.scripts import (
    add_revision,
    build_text,
    create_not_found_error,
    create_script,
    has_version,
    is_earlier_text,
    set_deleted,
)

PushResult = PushResponse | ConflictResponse


def apply_push(session: Session, feed: ChangeFeed, request: PushRequest) -> PushResult:
    """Apply `request` under the lock of `feed`. Raise a 404 or a 422 without changing anything."""
    script = session.get(Script, request.script_id, options=[undefer(Script.checkpoint_text)])
    if script is not None and script.profile_id != feed.profile_id:
        raise create_not_found_error(request.script_id)
    operation = session.get(Operation, (request.script_id, request.op_id))
    if operation is not None:
        response_type = ConflictResponse if operation.is_conflict else PushResponse
        return response_type.model_validate(operation.response)

    result: PushResult
    if script is None or script.is_purged:
        result = _create_pushed_script(session, feed, request)
    else:
        result = _update_script(session, feed, script, request)
    session.add(
        Operation(
            script_id=request.script_id,
            id=request.op_id,
            is_conflict=isinstance(result, ConflictResponse),
            response=result.model_dump(mode="json"),
        )
    )
    return result


def _create_pushed_script(session: Session, feed: ChangeFeed, request: PushRequest) -> PushResponse:
    if request.base_version != 0 or request.title is None:
        raise create_not_found_error(request.script_id)
    text = _apply_pushed_patch("", request)
    script = create_script(session, feed, request.script_id, request.title, text)
    set_deleted(script, bool(request.deleted))
    return _create_response(script, patch=[], is_changed=True)


def _update_script(
    session: Session, feed: ChangeFeed, script: Script, request: PushRequest
) -> PushResult:
    theirs = build_text(session, script, script.version)
    base, mine = _rebuild_pushed_texts(session, script, request, theirs)
    # A whole upload always carries a title, which is not a rename.
    title = request.title if request.title and request.base_version > 0 else script.title
    merge = _merge_within_limit(base, mine, theirs)
    if merge.has_conflicts:
        if request.resolution is None:
            return describe_conflict(script, title, merge)
        rejected_text = theirs if request.resolution == "mine" else mine
        copy = create_script(session, feed, uuid.uuid4(), create_copy_title(title), rejected_text)
        set_deleted(copy, bool(request.deleted))
    merged = merge.build_text(request.resolution or "mine")

    was_deleted = script.deleted_at is not None
    # An edit outranks a deletion that was made without seeing it, in either order.
    if request.deleted:
        is_deleted = was_deleted or (base == theirs and request.base_version > 0)
    else:
        is_deleted = was_deleted and request.deleted is None and mine == base

    is_changed = (merged, title, is_deleted) != (theirs, script.title, was_deleted)
    if is_changed:
        is_exact = request.base_version == script.version
        patch = request.patch if is_exact else compute_patch(theirs, merged)
        add_revision(session, feed, script, theirs, merged, patch)
        script.title = title
        set_deleted(script, is_deleted)
    return _create_response(script, compute_patch(mine, merged), is_changed)


def _rebuild_pushed_texts(
    session: Session, script: Script, request: PushRequest, current_text: str
) -> tuple[str | None, str]:
    """Return the common base, or None when there is none, and the device's text."""
    if request.base_version == 0:
        mine = _apply_pushed_patch("", request)
        return (mine if is_earlier_text(session, script, mine) else None), mine
    if not has_version(script, request.base_version):
        raise _create_refusal(f"baseVersion {request.base_version} is not a stored version")
    is_current = request.base_version == script.version
    base = current_text if is_current else build_text(session, script, request.base_version)
    return base, _apply_pushed_patch(base, request)


def _apply_pushed_patch(base: str, request: PushRequest) -> str:
    try:
        text = apply_patches(base, [request.patch])
    except InvalidPatchError as error:
        raise _create_refusal(str(error)) from error
    if _is_too_long(text):
        raise _create_refusal(f"The text exceeds {MAX_SCRIPT_LENGTH} UTF-16 code units")
    if compute_checksum(text) != request.checksum:
        raise _create_refusal(f"checksum {request.checksum} does not match the patched text")
    return text


def _merge_within_limit(base: str | None, mine: str, theirs: str) -> Merge:
    """When both sides' edits together are too long, the writer chooses one whole side."""
    merge = merge_texts(base, mine, theirs)
    if _is_too_long(merge.build_text("mine")) or _is_too_long(merge.build_text("theirs")):
        return merge_texts(None, mine, theirs)
    return merge


def _is_too_long(text: str) -> bool:
    # A code point takes at most two code units, so most texts need no encoding.
    return len(text) * 2 > MAX_SCRIPT_LENGTH and count_code_units(text) > MAX_SCRIPT_LENGTH


def _create_refusal(reason: str) -> ApiError:
    return ApiError(422, "invalid_patch", f"{reason}.")


def _create_response(script: Script, patch: Patch, is_changed: bool) -> PushResponse:
    return PushResponse(
        version=script.version,
        title=script.title,
        deleted=script.deleted_at is not None,
        checksum=script.checksum,
        patch=patch,
        change_version=script.change_version if is_changed else None,
    )
