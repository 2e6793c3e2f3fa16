"""Charges and refunds. Each runs under the profile's row lock, so concurrent requests add up."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from sceneway.ai.models import AiRequest, ChargeSource, RequestStatus
from sceneway.ai.schemas import GenerationRequest
from sceneway.auth.models import DAILY_AI_LIMIT, Profile
from sceneway.auth.profiles import lock_profile
from sceneway.clock import get_current_time
from sceneway.errors import ApiError


def charge_request(session: Session, profile_id: uuid.UUID, body: GenerationRequest) -> AiRequest:
    """Record `body` as streaming and commit its charge, or raise a 409 or a 429."""
    profile = lock_profile(session, profile_id)
    if session.get(AiRequest, (profile_id, body.id)) is not None:
        raise ApiError(409, "duplicate_request", f"Request {body.id} was already received.")
    now = get_current_time()
    if profile.ai_usage_date != now.date():
        profile.ai_usage_date = now.date()
        profile.ai_used_today = 0
    request = AiRequest(
        profile_id=profile_id,
        id=body.id,
        script_id=body.script_id,
        mode=body.mode,
        prompt=body.prompt,
        context_chars=len(body.context),
        charged_to=deduct_allowance(profile),
        status="streaming",
        created_at=now,
    )
    session.add(request)
    session.commit()
    return request


def deduct_allowance(profile: Profile) -> ChargeSource:
    if profile.tier == "pro":
        return "pro"
    if profile.ai_used_today < DAILY_AI_LIMIT:
        profile.ai_used_today += 1
        return "daily"
    if profile.welcome_credits > 0:
        profile.welcome_credits -= 1
        return "credit"
    raise ApiError(429, "daily_limit_reached", "Daily limit reached")


def finish_request(session: Session, request: AiRequest, status: RequestStatus) -> None:
    """Commit the final `status`, refunding a failure. Only the first call has an effect."""
    streaming_request = session.scalar(
        select(AiRequest)
        .filter_by(profile_id=request.profile_id, id=request.id, status="streaming")
        .with_for_update()
    )
    if streaming_request is not None:
        streaming_request.status = status
        if status == "failed":
            refund_allowance(lock_profile(session, request.profile_id), request)
    session.commit()


def refund_allowance(profile: Profile, request: AiRequest) -> None:
    if request.charged_to == "credit":
        profile.welcome_credits += 1
    # After midnight UTC the counter belongs to another day, whose allowance is already whole.
    elif request.charged_to == "daily" and profile.ai_usage_date == request.created_at.date():
        profile.ai_used_today -= 1
