import uuid
from typing import Any

from apiflask import APIBlueprint

from sceneway.auth.guards import get_current_profile, require_pro
from sceneway.database import get_session
from sceneway.errors import ApiError
from sceneway.sync.events import notify_devices
from sceneway.sync.feed import lock_change_feed
from sceneway.sync.patches import compute_checksum
from sceneway.sync.pull import PullResponse, read_page
from sceneway.sync.push import apply_push
from sceneway.sync.schemas import (
    ConflictResponse,
    PullQuery,
    PushRequest,
    PushResponse,
    ScriptQuery,
    WholeScript,
)
from sceneway.sync.scripts import build_text, create_not_found_error, has_version, require_script

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


def describe_push_errors() -> dict[int | str, dict[str, Any]]:
    """APIFlask registers the schemas of success responses only, so the 409 is written inline."""
    schema = ConflictResponse.model_json_schema()
    schema["properties"]["passages"]["items"] = schema.pop("$defs")["Passage"]
    error_schema = {"$ref": "#/components/schemas/HTTPError"}
    return {
        status: {"description": description, "content": {"application/json": {"schema": body}}}
        for status, description, body in [
            (402, "The profile is not Pro", error_schema),
            (404, "The script is unknown or purged", error_schema),
            (409, "The patch conflicts with a later version", schema),
            (422, "The patch does not apply exactly", error_schema),
        ]
    }


@blueprint.post("/push")
@require_pro
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
@blueprint.doc(responses=describe_push_errors())
def push_op(body: PushRequest) -> PushResponse:
    """Apply one op to a script. A repeated opId returns the original response."""
    session = get_session()
    feed = lock_change_feed(session, get_current_profile().id)
    previous_version = feed.version
    result = apply_push(session, feed, body)
    session.commit()
    if isinstance(result, ConflictResponse):
        details = result.model_dump(mode="json", by_alias=True)
        raise ApiError(409, result.code, result.message, details=details)
    if feed.version != previous_version:
        notify_devices(feed)
    return result


@blueprint.get("/pull")
@require_pro
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
@blueprint.doc(responses=[402])
def pull_changes(query: PullQuery) -> PullResponse:
    """Return one page of the changes after `since`."""
    session = get_session()
    response = read_page(session, lock_change_feed(session, get_current_profile().id), query)
    session.commit()
    return response


@blueprint.get("/scripts/<uuid:script_id>")
@require_pro
@blueprint.input(ScriptQuery, location="query", arg_name="query")
@blueprint.output(WholeScript)
@blueprint.doc(responses=[402, 404])
def get_script(script_id: uuid.UUID, query: ScriptQuery) -> WholeScript:
    """Return the whole script, with its current text or its text at `version`."""
    session = get_session()
    feed = lock_change_feed(session, get_current_profile().id)
    script = require_script(session, feed.profile_id, script_id)
    version = script.version if query.version is None else query.version
    if not has_version(script, version):
        raise create_not_found_error(script_id)
    text = build_text(session, script, version)
    return WholeScript(
        id=script.id,
        title=script.title,
        version=version,
        checksum=compute_checksum(text),
        deleted=script.deleted_at is not None,
        updated_at=script.updated_at,
        fountain=text,
    )
