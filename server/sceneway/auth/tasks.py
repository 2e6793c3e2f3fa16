"""Background tasks and their schedule."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from sceneway.auth.models import DeviceSession, MagicLink
from sceneway.clock import get_current_time
from sceneway.database import get_session

# While its row exists, an old link is reported as expired or used rather than as unknown.
MAGIC_LINK_RETENTION = timedelta(days=7)


@shared_task
def purge_expired_credentials() -> None:
    session = get_session()
    now = get_current_time()
    session.execute(delete(DeviceSession).where(DeviceSession.expires_at < now))
    session.execute(delete(MagicLink).where(MagicLink.expires_at < now - MAGIC_LINK_RETENTION))
    session.commit()


SCHEDULE: dict[str, dict[str, object]] = {
    "purge-expired-credentials": {
        "task": f"{__name__}.purge_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}
