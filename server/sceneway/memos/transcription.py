"""The transcription queue. It is the table itself, so a lost Celery message loses no memo."""

import logging
import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sceneway.auth.models import Profile
from sceneway.context import get_services
from sceneway.database import get_session_factory
from sceneway.memos.audio import AudioError
from sceneway.memos.memos import find_memo
from sceneway.memos.models import Memo
from sceneway.memos.recognizer import transcribe_audio
from sceneway.sync.events import notify_devices
from sceneway.sync.feed import lock_change_feed

logger = logging.getLogger(__name__)

# A memo that has killed this many workers is failed, or it would block the queue for good.
MAX_RUN_COUNT = 3


def transcribe_oldest_memo(session: Session) -> bool:
    """Transcribe one memo that no other worker holds. Return False when there is none."""
    with get_session_factory()() as lock_session:
        for profile_id, memo_id in _list_pending_keys(lock_session):
            if not _try_lock_memo(lock_session, memo_id):
                continue
            memo = find_memo(session, profile_id, memo_id)
            if memo is not None and _is_pending(memo):
                _run_transcription(session, memo)
                return True
    return False


def _is_pending(memo: Memo) -> bool:
    return memo.status == "transcribing" and not memo.deleted


def _list_pending_keys(session: Session) -> list[tuple[uuid.UUID, uuid.UUID]]:
    rows = session.execute(
        select(Memo.profile_id, Memo.id)
        .where(Memo.status == "transcribing", ~Memo.deleted)
        .order_by(Memo.uploaded_at)
    )
    return [(profile_id, memo_id) for profile_id, memo_id in rows]


def _try_lock_memo(session: Session, memo_id: uuid.UUID) -> bool:
    """PostgreSQL releases the lock when the transaction ends or the worker dies."""
    key = func.hashtextextended(f"memo:{memo_id}", 0)
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(key))))


def _run_transcription(session: Session, memo: Memo) -> None:
    if memo.run_count >= MAX_RUN_COUNT:
        _store_result(session, memo, error="transcription_failed")
        return
    memo.run_count += 1
    session.commit()
    services = get_services().memos
    try:
        with services.audio_store.get_path(memo).open("rb") as file:
            transcript = transcribe_audio(services.recognizer, file, memo.language)
    except AudioError as error:
        _store_result(session, memo, error=error.code)
    except Exception:
        logger.exception("Could not transcribe memo %s", memo.id)
        _store_result(session, memo, error="transcription_failed")
    else:
        _store_result(session, memo, transcript=transcript)


def _store_result(
    session: Session, memo: Memo, *, transcript: str | None = None, error: str | None = None
) -> None:
    """Store nothing when the memo or its profile was deleted during the transcription."""
    if session.get(Profile, memo.profile_id) is None:
        return
    feed = lock_change_feed(session, memo.profile_id)
    if find_memo(session, memo.profile_id, memo.id) is None or not _is_pending(memo):
        return
    memo.status = "done" if error is None else "failed"
    memo.transcript = transcript
    memo.error = error
    memo.change_version = feed.advance()
    session.commit()
    notify_devices(feed)
