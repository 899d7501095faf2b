"""A requests adapter whose requests another thread can abort, even before the response headers."""

import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from typing import Any

from requests.adapters import HTTPAdapter
from urllib3 import HTTPConnectionPool, HTTPResponse, HTTPSConnectionPool
from urllib3.connection import HTTPConnection, HTTPSConnection

from octavo.providers.coalescing import CoalescingResponse

_active_signal: ContextVar["AbortSignal | None"] = ContextVar("abort_signal", default=None)
# Guards `abort_signal` on every connection, so that a late abort cannot reach the next request.
_ownership_lock = threading.Lock()


class AbortSignal:
    """Lets one thread interrupt the provider requests of others."""

    def __init__(self) -> None:
        self._event = threading.Event()
        self._sockets: dict[_Connection, socket.socket] = {}

    @property
    def is_aborted(self) -> bool:
        return self._event.is_set()

    def wait(self, timeout_seconds: float) -> bool:
        """Sleep for `timeout_seconds`; return True as soon as the signal is aborted."""
        return self._event.wait(timeout_seconds)

    def abort(self) -> None:
        self._event.set()
        with _ownership_lock:
            for connection, connection_socket in self._sockets.items():
                if connection.abort_signal is self:
                    # shutdown() unblocks a stalled read; close() does not.
                    with suppress(OSError):
                        connection_socket.shutdown(socket.SHUT_RDWR)

    @contextmanager
    def activate(self) -> Iterator[None]:
        """Apply the signal to the requests that this thread sends inside the block."""
        token = _active_signal.set(self)
        try:
            yield
        finally:
            _active_signal.reset(token)

    def attach_connection(self, connection: "_Connection") -> None:
        with _ownership_lock:
            self._sockets[connection] = connection.sock
        if self.is_aborted:
            self.abort()


class _Connection(HTTPConnection):
    response_class = CoalescingResponse
    abort_signal: AbortSignal | None = None

    # Any: the arguments are passed unchanged to the library's method.
    def request(self, *args: Any, **kwargs: Any) -> None:
        with _ownership_lock:
            self.abort_signal = _active_signal.get()
        super().request(*args, **kwargs)

    def getresponse(self) -> HTTPResponse:  # type: ignore[override]  # As urllib3 declares it.
        if self.abort_signal:
            self.abort_signal.attach_connection(self)
        return super().getresponse()


class _TlsConnection(_Connection, HTTPSConnection):
    pass


class _ConnectionPool(HTTPConnectionPool):
    ConnectionCls = _Connection


class _TlsConnectionPool(HTTPSConnectionPool):
    ConnectionCls = _TlsConnection


class StreamingAdapter(HTTPAdapter):
    # Any: the arguments are passed unchanged to the library's method.
    def init_poolmanager(self, *args: Any, **kwargs: Any) -> None:
        super().init_poolmanager(*args, **kwargs)
        self.poolmanager.pool_classes_by_scheme = {
            "http": _ConnectionPool,
            "https": _TlsConnectionPool,
        }
