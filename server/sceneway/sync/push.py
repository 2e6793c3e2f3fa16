"""Applies one pushed op: exactly, by a three-way merge, or not at all."""

import uuid

from sqlalchemy.orm import Session, undefer

from sceneway.errors import ApiError
from sceneway.sync.conflicts import create_copy_title, describe_conflict
from sceneway.sync.models import ChangeFeed, Operation, Script
from sceneway.sync.patches import (
    MAX_SCRIPT_LENGTH,
    InvalidPatchError,
    Patch,
    apply_patches,
    compute_checksum,
    is_too_long,
)
from sceneway.sync.reconcile import MergedText, Reconciliation, Side
from sceneway.sync.schemas import ConflictResponse, PushRequest, PushResponse
from sceneway.sync.scripts import (
    add_revision,
    build_text,
    create_not_found_error,
    create_script,
    find_version_with_text,
    has_version,
    list_patches,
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
    current_text = build_text(session, script, script.version)
    base, mine, theirs = _rebuild_sides(session, script, request, current_text)
    # A whole upload always carries a title, which is not a rename.
    title = request.title if request.title and request.base_version > 0 else script.title
    if request.base_version == script.version:
        merged = MergedText(mine.text, patch_from_mine=[], patch_from_theirs=request.patch)
    else:
        reconciliation = Reconciliation(base, mine, theirs)
        if reconciliation.merge.conflicts:
            if request.resolution is None:
                return describe_conflict(script, title, reconciliation.merge)
            rejected = theirs if request.resolution == "mine" else mine
            copy_title = create_copy_title(title)
            copy = create_script(session, feed, uuid.uuid4(), copy_title, rejected.text)
            set_deleted(copy, bool(request.deleted))
        merged = reconciliation.resolve(request.resolution or "mine")

    was_deleted = script.deleted_at is not None
    # An edit outranks a deletion that was made without seeing it, in either order.
    if request.deleted:
        is_deleted = was_deleted or (base == current_text and request.base_version > 0)
    else:
        is_deleted = was_deleted and request.deleted is None and mine.text == base

    is_changed = (merged.text, title, is_deleted) != (current_text, script.title, was_deleted)
    if is_changed:
        add_revision(session, feed, script, current_text, merged.text, merged.patch_from_theirs)
        script.title = title
        set_deleted(script, is_deleted)
    return _create_response(script, merged.patch_from_mine, is_changed)


def _rebuild_sides(
    session: Session, script: Script, request: PushRequest, current_text: str
) -> tuple[str | None, Side, Side]:
    """Return the common base, or None when there is none, the device's side and the server's."""
    version = request.base_version
    if version == script.version:
        mine = Side(_apply_pushed_patch(current_text, request), [request.patch])
        return current_text, mine, Side(current_text, [])
    if version == 0:
        mine = Side(_apply_pushed_patch("", request), [])
        earlier_version = find_version_with_text(session, script, mine.text)
        if earlier_version is None:
            return None, mine, Side(current_text, [])
        base, version = mine.text, earlier_version
    elif has_version(script, version):
        base = build_text(session, script, version)
        mine = Side(_apply_pushed_patch(base, request), [request.patch])
    else:
        raise _create_refusal(f"baseVersion {version} is not a stored version")
    return base, mine, Side(current_text, list_patches(session, script, version, script.version))


def _apply_pushed_patch(base: str, request: PushRequest) -> str:
    try:
        text = apply_patches(base, [request.patch])
    except InvalidPatchError as error:
        raise _create_refusal(str(error)) from error
    if is_too_long(text):
        raise _create_refusal(f"The text exceeds {MAX_SCRIPT_LENGTH} UTF-16 code units")
    if compute_checksum(text) != request.checksum:
        raise _create_refusal(f"checksum {request.checksum} does not match the patched text")
    return text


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
