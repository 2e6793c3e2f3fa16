"""Background tasks and their schedule, and the clean-up after a script or a profile."""

import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists

from sceneway.auth.signals import profile_deleted
from sceneway.clock import get_current_time
from sceneway.context import get_services
from sceneway.database import get_session
from sceneway.memos.memos import purge_memos
from sceneway.memos.models import Memo
from sceneway.memos.transcription import transcribe_oldest_memo
from sceneway.sync.models import Script
from sceneway.sync.signals import script_purging
from sceneway.sync.tasks import DELETED_RETENTION

# This queue has workers of its own, so that a long memo delays no other task.
TASK_ROUTES = {f"{__name__}.transcribe_next_memo": {"queue": "transcription"}}
RESUME_INTERVAL = timedelta(seconds=30)


@shared_task
def transcribe_next_memo() -> None:
    if transcribe_oldest_memo(get_session()):
        transcribe_next_memo.delay()


@shared_task
def purge_orphaned_memos() -> None:
    """Purge the memos of scripts that were deleted before they ever reached the server."""
    session = get_session()
    has_script = exists().where(
        Script.id == Memo.script_id, Script.profile_id == Memo.profile_id, ~Script.is_purged
    )
    purge_memos(session, ~has_script, Memo.uploaded_at < get_current_time() - DELETED_RETENTION)
    session.commit()


@script_purging.connect
def purge_script_memos(script: Script) -> None:
    purge_memos(get_session(), Memo.profile_id == script.profile_id, Memo.script_id == script.id)


@profile_deleted.connect
def delete_profile_audio(profile_id: uuid.UUID) -> None:
    get_services().memos.audio_store.delete_profile_audio(profile_id)


SCHEDULE: dict[str, dict[str, object]] = {
    # Takes up the memos of a killed worker or a lost message.
    "resume-transcription": {
        "task": f"{__name__}.transcribe_next_memo",
        "schedule": RESUME_INTERVAL,
        "options": {"expires": RESUME_INTERVAL.total_seconds()},
    },
    "purge-orphaned-memos": {
        "task": f"{__name__}.purge_orphaned_memos",
        "schedule": timedelta(hours=1),
    },
}
