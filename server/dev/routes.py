"""Routes for end-to-end tests. They need no sign-in and exist only in the development server."""

from apiflask import APIBlueprint
from flask import request
from sqlalchemy import update

from dev.mail_sink import Mailbox
from dev.profiles import ProfileUpdate, upsert_profile
from sceneway.auth.models import MagicLink
from sceneway.auth.schemas import ProfileResponse, serialize_profile
from sceneway.clock import get_current_time
from sceneway.context import get_settings
from sceneway.database import get_session

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


@blueprint.post("/profiles")
@blueprint.input(ProfileUpdate, arg_name="body")
@blueprint.output(ProfileResponse)
def set_up_profile(body: ProfileUpdate) -> ProfileResponse:
    return serialize_profile(upsert_profile(get_session(), body))


@blueprint.get("/mail")
def list_mail() -> list[dict[str, object]]:
    return [mail.model_dump() for mail in Mailbox(get_settings()).list_mail(request.args["to"])]


@blueprint.post("/magic-links/expire")
def expire_magic_links() -> tuple[str, int]:
    session = get_session()
    links = update(MagicLink).where(MagicLink.email == request.args["to"])
    session.execute(links.values(expires_at=get_current_time()))
    session.commit()
    return "", 204
