"""Single-use sign-in tokens. The database holds only their hashes."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy.orm import Session

from sceneway.auth.models import MagicLink
from sceneway.clock import get_current_time
from sceneway.errors import ApiError

MAGIC_LINK_LIFETIME_MINUTES = 15


def hash_magic_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_magic_token(session: Session, email: str) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES)
    session.add(MagicLink(token_hash=hash_magic_token(token), email=email, expires_at=expires_at))
    return token


def consume_magic_token(session: Session, token: str) -> str:
    """Mark the token as used and return the address that it was sent to."""
    link = session.get(MagicLink, hash_magic_token(token), with_for_update=True)
    if link is None:
        raise ApiError(400, "magic_link_invalid", "The magic token is unknown.")
    if link.is_used:
        raise ApiError(400, "magic_link_used", "The magic token has already been used.")
    if link.expires_at <= get_current_time():
        raise ApiError(400, "magic_link_expired", "The magic token has expired.")
    link.is_used = True
    return link.email
