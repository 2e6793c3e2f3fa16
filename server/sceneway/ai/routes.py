import logging
from typing import Any

from apiflask import APIBlueprint
from flask import Response

from sceneway.ai.allowance import charge_request, finish_request
from sceneway.ai.event_stream import stream_events
from sceneway.ai.models import RequestStatus
from sceneway.ai.prompts import build_messages
from sceneway.ai.schemas import GenerationRequest
from sceneway.auth.guards import get_current_profile, require_profile
from sceneway.context import get_services, get_settings
from sceneway.database import get_session, get_session_factory
from sceneway.errors import OUTAGE_ERRORS
from sceneway.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

blueprint = APIBlueprint("ai", __name__)

# These keep a proxy from compressing or buffering the stream, and a client from sniffing it.
STREAM_HEADERS = {
    "Cache-Control": "no-store, no-transform",
    "X-Accel-Buffering": "no",
    "X-Content-Type-Options": "nosniff",
}
RESPONSES: dict[int | str, dict[str, str | dict[str, dict[str, Any]]]] = {
    200: {
        "description": "An event stream",
        "content": {"text/event-stream": {"schema": {"type": "string"}}},
    },
    409: {"description": "duplicate_request"},
    429: {"description": "daily_limit_reached, or fair_use_exceeded with Retry-After"},
}


@blueprint.post("/ai/generate")
@require_profile
@blueprint.input(GenerationRequest, arg_name="body")
@blueprint.doc(responses=RESPONSES)
def generate_text(body: GenerationRequest) -> Response:
    """Stream screenplay text.

    Each `text` event holds a JSON string. The last event is `done` with `isTruncated`, or `error`
    with a code and a message. An error is refunded. Closing the connection cancels the request,
    which stays charged.
    """
    settings = get_settings()
    profile = get_current_profile()
    if profile.tier == "pro":
        enforce_rate_limit(settings.ai_pro_rate_limit, "ai", str(profile.id), "fair_use_exceeded")
    request = charge_request(get_session(), profile.id, body)
    completion = get_services().ai.language_model.create_completion(build_messages(body))
    session_factory = get_session_factory()
    is_finished = False

    def finish(status: RequestStatus) -> None:
        """Only the first status counts, also when it could not be stored."""
        nonlocal is_finished
        if is_finished:
            return
        is_finished = True
        completion.close()
        try:
            with session_factory() as session:
                finish_request(session, request, status)
        except OUTAGE_ERRORS:
            logger.exception("Request %s stays streaming until it is refunded.", request.id)

    response = Response(
        stream_events(completion, settings, finish),
        mimetype="text/event-stream",
        headers=STREAM_HEADERS,
    )
    response.call_on_close(lambda: finish("cancelled"))
    return response
