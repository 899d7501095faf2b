"""Gunicorn settings. Override any of them with command-line options or GUNICORN_CMD_ARGS."""

import gc
import os

bind = f"127.0.0.1:{os.environ.get('PORT', '8000')}"
worker_class = "gthread"
# Each chat stream and each Socket.IO connection holds one thread.
threads = 320
# Includes idle keep-alive connections, so it must exceed the thread count.
worker_connections = 2000
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# After SIGTERM, running chat streams have this long to finish.
graceful_timeout = 180
# Several Gunicorn instances on one host would share the socket's path.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # The loaded modules and the application live as long as the process. Without this, each full
    # garbage collection traverses them and pauses every request for about 90 ms.
    gc.collect()
    gc.freeze()
