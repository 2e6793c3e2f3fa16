"""Device sessions and their JSON Web Tokens."""

import uuid
from datetime import datetime, timedelta
from typing import Literal, NamedTuple

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session, joinedload

from sceneway.auth.models import DeviceSession, Profile, SignInMethod
from sceneway.auth.schemas import TokensResponse
from sceneway.clock import get_current_time
from sceneway.context import get_settings
from sceneway.errors import ApiError

ALGORITHM = "HS256"

Audience = Literal["access", "refresh"]


class TokenClaims(NamedTuple):
    device_session_id: uuid.UUID
    token_id: uuid.UUID


def create_token_error(audience: Audience) -> ApiError:
    return ApiError(
        401,
        f"invalid_{audience}_token",
        f"The {audience} token is missing, invalid, expired or revoked.",
        headers={"WWW-Authenticate": "Bearer"},
    )


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(audience: Audience, device_session: DeviceSession, expires_at: datetime) -> str:
    payload = {
        "aud": audience,
        "sid": str(device_session.id),
        "jti": str(device_session.refresh_token_id),
        "exp": expires_at,
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(audience: Audience, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise create_token_error(audience) from error
    return TokenClaims(uuid.UUID(payload["sid"]), uuid.UUID(payload["jti"]))


def issue_tokens(device_session: DeviceSession) -> TokensResponse:
    """Replace the session's refresh token and extend its lifetime."""
    settings = get_settings()
    now = get_current_time()
    device_session.refresh_token_id = uuid.uuid4()
    device_session.expires_at = now + timedelta(days=settings.refresh_token_lifetime_days)
    access_expiry = now + timedelta(seconds=settings.access_token_lifetime_seconds)
    return TokensResponse(
        access_token=encode_token("access", device_session, access_expiry),
        refresh_token=encode_token("refresh", device_session, device_session.expires_at),
    )


def start_device_session(
    session: Session, profile: Profile, method: SignInMethod
) -> TokensResponse:
    device_session = DeviceSession(id=uuid.uuid4(), profile_id=profile.id, sign_in_method=method)
    tokens = issue_tokens(device_session)
    session.add(device_session)
    return tokens


def authenticate_access_token(session: Session, access_token: str) -> DeviceSession:
    """Return the token's device session with its profile loaded, or raise a 401."""
    claims = decode_token("access", access_token)
    device_session = session.get(
        DeviceSession, claims.device_session_id, options=[joinedload(DeviceSession.profile)]
    )
    if device_session is None:
        raise create_token_error("access")
    return device_session


def rotate_refresh_token(session: Session, refresh_token: str) -> TokensResponse:
    """Exchange a refresh token for new tokens, and commit.

    The previous token stays valid until its successor is used, so a retry after a lost response
    succeeds. Any other token of the session must be a copy, and revokes the session.
    """
    claims = decode_token("refresh", refresh_token)
    device_session = session.get(DeviceSession, claims.device_session_id, with_for_update=True)
    if device_session is None:
        raise create_token_error("refresh")
    valid_ids = (device_session.refresh_token_id, device_session.previous_refresh_token_id)
    if claims.token_id not in valid_ids:
        session.delete(device_session)
        session.commit()
        raise create_token_error("refresh")
    device_session.previous_refresh_token_id = claims.token_id
    tokens = issue_tokens(device_session)
    session.commit()
    return tokens


def end_device_session(session: Session, refresh_token: str) -> None:
    claims = decode_token("refresh", refresh_token)
    session.execute(delete(DeviceSession).where(DeviceSession.id == claims.device_session_id))


def revoke_device_sessions(
    session: Session, profile: Profile, excluded_id: uuid.UUID | None = None
) -> None:
    session.execute(
        delete(DeviceSession).where(
            DeviceSession.profile_id == profile.id, DeviceSession.id != excluded_id
        )
    )
