"""Private PostgreSQL and Redis servers, which the test may stop at any time."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.stack.databases import connect_to_server
from dev.stack.prerequisites import PrerequisiteError
from dev.stack.processes import START_TIMEOUT_SECONDS, find_free_port
from tests.support.assertions import wait_until

# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


class PrivateServer:
    """A child process on a free loopback port, which runs for the duration of a `with` block."""

    def __init__(self, url, command, crash_signal, check_connection, **process_options):
        self.url = url
        self._command = command
        self._crash_signal = crash_signal
        self._check_connection = check_connection
        self._process_options = process_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.crash()

    def start(self):
        self._process = subprocess.Popen(
            self._command, start_new_session=True, **self._process_options
        )
        wait_until(self._is_ready, START_TIMEOUT_SECONDS)

    def crash(self):
        self._process.send_signal(self._crash_signal)
        self._process.wait()

    def _is_ready(self):
        assert self._process.poll() is None, f"{self._command[0]} exited during start-up"
        try:
            self._check_connection(self.url)
        except (OperationalError, RedisError):
            return False
        return True


def find_program(name, directory=None):
    path = shutil.which(name, path=directory) or shutil.which(name)
    if path is None:
        raise PrerequisiteError(f"{name} was not found; install it and add it to PATH")
    return path


def find_postgresql_program(name):
    """Debian keeps the server's programs out of PATH, in the directory that pg_config prints."""
    pg_config = shutil.which("pg_config")
    directory = pg_config and subprocess.check_output([pg_config, "--bindir"], text=True).strip()
    return find_program(name, directory)


@contextmanager
def serve_postgresql(log_file):
    with TemporaryDirectory(prefix="octavo-postgresql-") as directory:
        options = {"cwd": directory, "stdout": log_file, "stderr": log_file}
        if os.geteuid() == 0:
            shutil.chown(directory, UNPRIVILEGED_USER)
            group_id = pwd.getpwnam(UNPRIVILEGED_USER).pw_gid
            options |= {"user": UNPRIVILEGED_USER, "group": group_id, "extra_groups": []}
        initdb_options = ["--username=octavo", "--auth=trust", "--no-locale", "--no-sync"]
        initdb_command = [find_postgresql_program("initdb"), *initdb_options, "data"]
        subprocess.run(initdb_command, check=True, **options)
        port = str(find_free_port())
        postgres = find_postgresql_program("postgres")
        with PrivateServer(
            f"postgresql://octavo@127.0.0.1:{port}/postgres",
            [postgres, "-D", "data", "-h", "127.0.0.1", "-p", port, "-k", ""],
            # An immediate shutdown, without a checkpoint: the next start replays the log.
            signal.SIGQUIT,
            lambda url: connect_to_server(url).close(),
            **options,
        ) as server:
            yield server


@contextmanager
def serve_redis(log_file):
    """The server persists nothing, so it restarts empty."""
    port = str(find_free_port())
    with (
        TemporaryDirectory(prefix="octavo-redis-") as directory,
        PrivateServer(
            f"redis://127.0.0.1:{port}/0",
            [find_program("redis-server"), "--bind", "127.0.0.1", "--port", port, "--save", ""],
            signal.SIGKILL,
            lambda url: Redis.from_url(url).ping(),
            cwd=directory,
            stdout=log_file,
        ) as server,
    ):
        yield server
