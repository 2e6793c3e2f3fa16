"""A loopback proxy that makes a server appear to die at an exact point of a conversation."""

import contextlib
import itertools
import math
import socket
import threading


class Proxy:
    def __init__(self, host, port):
        self._target_address = (host, port)
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._remaining_reply_count = math.inf
        self._has_lost_reply = False
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def close(self):
        self._listener.close()

    @contextlib.contextmanager
    def fail_after(self, reply_count):
        """Deliver `reply_count` replies, lose the next, then drop every connection on use."""
        self._remaining_reply_count = reply_count
        try:
            yield
        finally:
            self._has_lost_reply = self._remaining_reply_count < 0
            self._remaining_reply_count = math.inf

    def fail_at_each_reply(self, send):
        """Yield the result of `send` with the first reply lost, then the second, and so on.

        The server is back during each yield. The last call loses no reply.
        """
        for reply_count in itertools.count():
            with self.fail_after(reply_count):
                result = send()
            yield result
            if not self._has_lost_reply:
                return

    def _accept_connections(self):
        with contextlib.suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                server = socket.create_connection(self._target_address)
                for arguments in [(client, server, 0), (server, client, 1)]:
                    threading.Thread(target=self._forward, args=arguments, daemon=True).start()

    def _forward(self, source, target, replies_per_read):
        with source, contextlib.suppress(OSError):
            while data := source.recv(65_536):
                self._remaining_reply_count -= replies_per_read
                if self._remaining_reply_count < 0:
                    break
                target.sendall(data)
        with contextlib.suppress(OSError):
            target.shutdown(socket.SHUT_RDWR)
