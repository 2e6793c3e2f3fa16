"""The two ways to sign in. Either one creates the profile on first use."""

import uuid

from sqlalchemy.orm import Session

from sceneway.auth.magic_links import consume_magic_token
from sceneway.auth.models import Profile, SignInMethod
from sceneway.auth.passwords import hash_password, verify_password
from sceneway.auth.profiles import get_or_create_profile
from sceneway.auth.schemas import SignInResponse, serialize_profile
from sceneway.auth.tokens import revoke_device_sessions, start_device_session
from sceneway.errors import ApiError


def complete_sign_in(
    session: Session,
    profile: Profile,
    method: SignInMethod,
    *,
    is_new_account: bool,
    was_password_cleared: bool = False,
) -> SignInResponse:
    tokens = start_device_session(session, profile, method)
    session.commit()
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        profile=serialize_profile(profile),
        is_new_account=is_new_account,
        was_password_cleared=was_password_cleared,
    )


def sign_in_with_password(session: Session, email: str, password: str) -> SignInResponse:
    # The row lock keeps a concurrent password change from missing the session started here.
    profile, is_new_account = get_or_create_profile(session, email)
    if is_new_account:
        profile.password_hash = hash_password(password)
    elif profile.password_hash is None:
        raise ApiError(401, "password_not_set", "The profile has no password; use a magic link.")
    elif not verify_password(password, profile.password_hash):
        raise ApiError(401, "wrong_password", "The password does not match the profile.")
    return complete_sign_in(session, profile, "password", is_new_account=is_new_account)


def sign_in_with_magic_link(
    session: Session, token: str, signed_in_profile_id: uuid.UUID | None
) -> SignInResponse:
    """Sign in as the link's recipient. `signed_in_profile_id` is the calling device's profile.

    Anyone can register an address with a password. So the first proof of ownership removes that
    password and its sessions, unless the same device also holds one of those sessions.
    """
    profile, is_new_account = get_or_create_profile(session, consume_magic_token(session, token))
    was_password_cleared = False
    if not profile.is_email_verified and profile.id != signed_in_profile_id:
        was_password_cleared = profile.password_hash is not None
        profile.password_hash = None
        revoke_device_sessions(session, profile)
    profile.is_email_verified = True
    return complete_sign_in(
        session,
        profile,
        "magic_link",
        is_new_account=is_new_account,
        was_password_cleared=was_password_cleared,
    )
