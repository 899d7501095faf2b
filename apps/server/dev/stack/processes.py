"""Starts and stops child processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import IO, Self

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.1


class ProcessExitedError(RuntimeError):
    pass


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ProcessGroup:
    """Named Python processes that share an environment and stop when the context exits."""

    def __init__(self, environment: Mapping[str, str], output: IO[bytes] | None = None) -> None:
        self.environment = environment
        self.output = output
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in self.processes.values():
            process.terminate()
        deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
        for name, process in list(self.processes.items()):
            with suppress(subprocess.TimeoutExpired):
                process.wait(max(0, deadline - time.monotonic()))
            self.kill_process(name)

    def start_module(self, name: str, arguments: Sequence[str]) -> subprocess.Popen[bytes]:
        """Start `python -m <arguments>` in its own session, so that its children can be killed."""
        self.processes[name] = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=self.output,
            stderr=self.output,
            start_new_session=True,
        )
        return self.processes[name]

    def run_module(self, name: str, arguments: Sequence[str]) -> None:
        """Run `python -m <arguments>` to completion."""
        exit_code = self.start_module(name, arguments).wait()
        del self.processes[name]
        if exit_code != 0:
            raise ProcessExitedError(f"{name} exited with code {exit_code}")

    def kill_process(self, name: str) -> None:
        """Send SIGKILL to the process and to all its children."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def check_processes(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise ProcessExitedError(f"{name} exited with code {process.returncode}")

    def wait_until_listening(self, url: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            self.check_processes()
            with suppress(requests.ConnectionError):
                requests.get(url, timeout=START_TIMEOUT_SECONDS)
                return
            time.sleep(POLL_INTERVAL_SECONDS)
        raise TimeoutError(f"{url} did not answer within {START_TIMEOUT_SECONDS} seconds")
