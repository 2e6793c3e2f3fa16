"""Background tasks and their schedule."""

import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sceneway.clock import get_current_time
from sceneway.database import get_session
from sceneway.sync.events import notify_devices
from sceneway.sync.feed import lock_change_feed
from sceneway.sync.models import Operation, Revision, Script
from sceneway.sync.signals import script_purging

DELETED_RETENTION = timedelta(days=30)


@shared_task
def purge_deleted_scripts() -> None:
    session = get_session()
    is_expired = Script.deleted_at < get_current_time() - DELETED_RETENTION
    for profile_id, script_id in session.execute(
        select(Script.profile_id, Script.id).where(is_expired)
    ).all():
        feed = lock_change_feed(session, profile_id)
        # A push may have restored the script before the lock was taken.
        script = session.scalar(select(Script).where(Script.id == script_id, is_expired))
        if script is not None:
            script_purging.send(script)
            _erase_history(session, script_id)
            script.title = script.checkpoint_text = ""
            script.checksum = script.length = 0
            script.deleted_at = None
            script.is_purged = True
            script.change_version = feed.advance()
        session.commit()
        notify_devices(feed)


def _erase_history(session: Session, script_id: uuid.UUID) -> None:
    session.execute(delete(Revision).where(Revision.script_id == script_id))
    session.execute(delete(Operation).where(Operation.script_id == script_id))


SCHEDULE: dict[str, dict[str, object]] = {
    "purge-deleted-scripts": {
        "task": f"{__name__}.purge_deleted_scripts",
        "schedule": timedelta(hours=1),
    },
}
