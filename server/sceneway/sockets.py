"""Socket.IO. Events pass through Redis, so any API process or worker can emit them."""

import logging

from flask import Flask, current_app
from flask_socketio import SocketIO

from sceneway.concurrency import is_gevent_active
from sceneway.config import Settings

logger = logging.getLogger(__name__)


def refuse_connection(error: BaseException) -> bool:
    """A client that gets no answer to `connect` waits forever; a refused one tries again."""
    logger.error("Refusing a socket connection.", exc_info=error)
    return False


def create_socketio(app: Flask, settings: Settings, *, use_message_queue: bool) -> SocketIO:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent" if is_gevent_active() else "threading",
        message_queue=settings.redis_url if use_message_queue else None,
        channel=f"{settings.redis_key_prefix}:socketio",
        # Long polling would need sticky sessions across API processes.
        transports=["websocket"],
        # Clients authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    socketio.on_error_default(refuse_connection)
    return socketio


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio
