"""Background tasks and their schedule."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select, update

from sceneway.beats.models import Beat
from sceneway.clock import get_current_time
from sceneway.database import get_session
from sceneway.sync.feed import lock_change_feed
from sceneway.sync.models import Script
from sceneway.sync.signals import script_purging
from sceneway.sync.tasks import DELETED_RETENTION


@shared_task
def purge_deleted_beats() -> None:
    session = get_session()
    # A deleted card accepts no change, so `updated_at` is the time of its deletion.
    is_expired = (
        Beat.deleted & ~Beat.purged & (Beat.updated_at < get_current_time() - DELETED_RETENTION)
    )
    for profile_id in session.scalars(select(Beat.profile_id).where(is_expired).distinct()).all():
        lock_change_feed(session, profile_id)
        session.execute(
            update(Beat)
            .where(Beat.profile_id == profile_id, is_expired)
            .values(purged=True, title="", note="", scene_anchor=None)
        )
        session.commit()


@script_purging.connect
def delete_script_beats(script: Script) -> None:
    get_session().execute(delete(Beat).where(Beat.script_id == script.id))


SCHEDULE: dict[str, dict[str, object]] = {
    "purge-deleted-beats": {
        "task": f"{__name__}.purge_deleted_beats",
        "schedule": timedelta(days=1),
    },
}
