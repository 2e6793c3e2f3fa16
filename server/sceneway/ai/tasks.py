"""Background tasks and their schedule."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from sceneway.ai.allowance import finish_request
from sceneway.ai.models import AiRequest
from sceneway.clock import get_current_time
from sceneway.context import get_settings
from sceneway.database import get_session

GRACE_PERIOD = timedelta(minutes=1)


@shared_task
def refund_abandoned_requests() -> None:
    """Fail the requests that a crashed API process left streaming."""
    session = get_session()
    max_age = timedelta(seconds=get_settings().ai_max_duration_seconds) + GRACE_PERIOD
    query = select(AiRequest).where(
        AiRequest.status == "streaming", AiRequest.created_at < get_current_time() - max_age
    )
    for request in session.scalars(query).all():
        finish_request(session, request, "failed")


SCHEDULE: dict[str, dict[str, object]] = {
    "refund-abandoned-ai-requests": {
        "task": f"{__name__}.refund_abandoned_requests",
        "schedule": timedelta(minutes=5),
    },
}
