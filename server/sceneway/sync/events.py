from flask_socketio import SocketIO


def register_socket_handlers(socketio: SocketIO) -> None:
    """Attach the Socket.IO event handlers."""
