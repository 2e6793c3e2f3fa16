"""Tells a profile's connected devices to pull. They also poll, so an event may be lost."""

import logging

from flask_socketio import SocketIO, join_room
from redis import RedisError

from sceneway.auth.tokens import authenticate_access_token
from sceneway.database import get_session
from sceneway.errors import ApiError
from sceneway.sockets import get_socketio
from sceneway.sync.models import ChangeFeed

logger = logging.getLogger(__name__)


def notify_devices(feed: ChangeFeed) -> None:
    """Emit the counter's value. Call this after the commit."""
    try:
        get_socketio().emit("changed", {"version": feed.version}, to=str(feed.profile_id))
    except RedisError:
        logger.exception("Could not publish the change of profile %s", feed.profile_id)


def accept_connection(auth: object = None) -> bool:
    """Admit a Pro profile to its own room. Clients send no events, so they can join no other."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        profile = authenticate_access_token(get_session(), token).profile
    except ApiError:
        return False
    if profile.tier != "pro":
        return False
    join_room(str(profile.id))
    return True


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", accept_connection)
