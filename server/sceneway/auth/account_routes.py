from apiflask import APIBlueprint
from sqlalchemy import delete

from sceneway.auth.guards import get_current_device_session, get_current_profile, require_profile
from sceneway.auth.models import MagicLink, Profile
from sceneway.auth.passwords import hash_password, verify_password
from sceneway.auth.profiles import lock_profile
from sceneway.auth.schemas import PasswordChangeRequest, ProfileResponse, serialize_profile
from sceneway.auth.signals import profile_deleted
from sceneway.auth.tokens import revoke_device_sessions
from sceneway.context import get_settings
from sceneway.database import get_session
from sceneway.errors import ApiError
from sceneway.rate_limits import enforce_rate_limit

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@require_profile
@blueprint.output(ProfileResponse)
def get_account() -> ProfileResponse:
    """Return the signed-in profile."""
    return serialize_profile(get_current_profile())


@blueprint.put("/account/password")
@require_profile
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[403, 429])
def change_password(body: PasswordChangeRequest) -> str:
    """Set or change the password. A change signs out the other devices.

    A device that signed in by magic link needs no currentPassword, which is how a forgotten
    password is reset.
    """
    session = get_session()
    device_session = get_current_device_session()
    profile = lock_profile(session, device_session.profile_id)
    if profile.password_hash is not None:
        if device_session.sign_in_method == "password":
            enforce_rate_limit(get_settings().password_limit_per_address, "password", profile.email)
            if not verify_password(body.current_password or "", profile.password_hash):
                raise ApiError(403, "wrong_password", "currentPassword does not match.")
        revoke_device_sessions(session, profile, excluded_id=device_session.id)
    profile.password_hash = hash_password(body.new_password)
    session.commit()
    return ""


@blueprint.delete("/account")
@require_profile
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the profile and everything that it owns."""
    session = get_session()
    profile = get_current_profile()
    session.execute(delete(MagicLink).where(MagicLink.email == profile.email))
    session.execute(delete(Profile).where(Profile.id == profile.id))
    # After the commit nobody could repeat a clean-up that a crash interrupted.
    profile_deleted.send(profile.id)
    session.commit()
    return ""
