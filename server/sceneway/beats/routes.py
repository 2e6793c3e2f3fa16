import uuid

from apiflask import APIBlueprint
from sqlalchemy import select

from sceneway.auth.guards import get_current_profile, require_pro
from sceneway.beats.merge import merge_beats
from sceneway.beats.models import Beat
from sceneway.beats.schemas import BeatList, BeatPushRequest
from sceneway.database import get_session
from sceneway.sync.events import notify_devices
from sceneway.sync.feed import lock_change_feed
from sceneway.sync.scripts import require_script

blueprint = APIBlueprint("beats", __name__, url_prefix="/sync")


@blueprint.post("/beats")
@require_pro
@blueprint.input(BeatPushRequest, arg_name="body")
@blueprint.output(BeatList)
@blueprint.doc(responses=[402, 404])
def push_beats(body: BeatPushRequest) -> BeatList:
    """Merge changed cards and return them. One invalid card refuses the whole request."""
    session = get_session()
    feed = lock_change_feed(session, get_current_profile().id)
    require_script(session, feed.profile_id, body.script_id)
    previous_version = feed.version
    response = BeatList.model_validate({"beats": merge_beats(session, feed, body)})
    session.commit()
    if feed.version != previous_version:
        notify_devices(feed)
    return response


@blueprint.get("/scripts/<uuid:script_id>/beats")
@require_pro
@blueprint.output(BeatList)
@blueprint.doc(responses=[402, 404])
def list_beats(script_id: uuid.UUID) -> BeatList:
    """Return every card of a script, deleted ones included."""
    session = get_session()
    require_script(session, get_current_profile().id, script_id)
    beats = session.scalars(select(Beat).where(Beat.script_id == script_id)).all()
    return BeatList.model_validate({"beats": beats})
