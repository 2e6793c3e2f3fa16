"""Stores and deletes memos. Every write takes the lock of the profile's change feed first."""

import os
import uuid
from typing import IO

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from sceneway.clock import get_current_time
from sceneway.concurrency import run_blocking
from sceneway.context import get_services
from sceneway.errors import ApiError
from sceneway.memos.audio import AudioError, measure_duration
from sceneway.memos.models import Memo
from sceneway.memos.recognizer import get_primary_subtag
from sceneway.memos.schemas import MemoUpload
from sceneway.sync.models import ChangeFeed

MAX_AUDIO_BYTES = 25 * 1024 * 1024


def find_memo(session: Session, profile_id: uuid.UUID, memo_id: uuid.UUID) -> Memo | None:
    return session.get(Memo, (profile_id, memo_id), populate_existing=True)


def require_memo(session: Session, profile_id: uuid.UUID, memo_id: uuid.UUID) -> Memo:
    """Return the profile's memo, deleted or not, or raise a 404."""
    memo = find_memo(session, profile_id, memo_id)
    if memo is None:
        raise ApiError(404, "memo_not_found", f"No memo has id {memo_id}.")
    return memo


def validate_upload(upload: MemoUpload) -> float:
    """Return the duration of the audio in seconds, or raise the reason for refusing it."""
    if get_primary_subtag(upload.language) not in get_services().memos.recognizer.languages:
        raise ApiError(
            422, "unsupported_language", f"The speech model lacks language {upload.language!r}."
        )
    file: IO[bytes] = upload.audio.stream
    if file.seek(0, os.SEEK_END) > MAX_AUDIO_BYTES:
        raise ApiError(413, "audio_too_large", f"audio exceeds {MAX_AUDIO_BYTES} bytes.")
    try:
        return run_blocking(lambda: measure_duration(file))
    except AudioError as error:
        raise ApiError(422, error.code, str(error)) from error


def is_repeated_upload(memo: Memo, upload: MemoUpload) -> bool:
    is_retry = memo.status == "failed" and upload.retry_count > memo.retry_count
    return memo.deleted or not is_retry


def store_upload(session: Session, feed: ChangeFeed, upload: MemoUpload, duration: float) -> Memo:
    """Store a new memo, or replace a failed one. The audio is on disk before the commit."""
    memo = session.merge(
        Memo(
            profile_id=feed.profile_id,
            id=upload.id,
            change_version=feed.advance(),
            script_id=upload.script_id,
            duration_sec=round(duration),
            language=upload.language,
            status="transcribing",
            transcript=None,
            error=None,
            retry_count=upload.retry_count,
            run_count=0,
            created_at=upload.created_at,
            uploaded_at=get_current_time(),
        )
    )
    audio_store = get_services().memos.audio_store
    run_blocking(lambda: audio_store.save_audio(memo, upload.audio.stream))
    return memo


def mark_deleted(feed: ChangeFeed, memo: Memo) -> None:
    get_services().memos.audio_store.delete_audio(memo)
    memo.deleted = True
    memo.transcript = None
    memo.change_version = feed.advance()


def purge_memos(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete rows and audio without telling devices, which may still restore the script."""
    for memo in session.scalars(select(Memo).where(*conditions)).all():
        get_services().memos.audio_store.delete_audio(memo)
        session.delete(memo)
