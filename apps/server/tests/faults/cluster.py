"""Two API processes, two workers and the scheduler, on private servers."""

import os
from contextlib import contextmanager
from pathlib import Path
from unittest import mock

from benchmarks.harness.stack import start_stack
from dev.settings import CAPABILITIES
from dev.stack.commands import build_api_command, build_scheduler_command, build_worker_command
from dev.stack.processes import find_free_port
from tests.faults.servers import serve_postgresql, serve_redis
from tests.support.stand_in import StandInClient

APPLICATION_LOG_NAME = "application.log"
WORKER_CONCURRENCY = 4
VARIABLES = {
    "LOG_LEVEL": "DEBUG",
    # A request to a hanging provider must time out during the run.
    **{f"{capability.upper()}__READ_TIMEOUT_SECONDS": "5" for capability in CAPABILITIES},
    # Small results keep the stand-in's rendering from using most of the CPU.
    "IMAGE__SIZES": '{"1:1": "256x256"}',
    "VIDEO__SIZES": '{"16:9": "256x144"}',
}


class Cluster:
    def __init__(self, stack, postgresql, redis):
        self.stack, self.postgresql, self.redis = stack, postgresql, redis
        self.stand_in = StandInClient(stack.stand_in_url)
        ports = {"api 1": find_free_port(), "api 2": find_free_port()}
        self.api_urls = {name: f"http://127.0.0.1:{port}" for name, port in ports.items()}
        self._data_directory = Path(stack.processes.environment["DEV_DATA_DIRECTORY"])
        self._commands = {
            "default worker": build_worker_command("default", WORKER_CONCURRENCY),
            "slow worker": build_worker_command("slow", WORKER_CONCURRENCY),
            "scheduler": build_scheduler_command(self._data_directory),
            **{name: build_api_command(port) for name, port in ports.items()},
        }

    def start(self):
        for name in ("storage", "available_objects"):
            (self._data_directory / name).mkdir()
        (self._data_directory / "unavailable_objects").touch()
        self.set_storage_availability(True)
        self.start_processes(*self._commands)

    def start_processes(self, *names):
        for name in names:
            self.stack.processes.start_module(name, self._commands[name])
        for url in self.api_urls.values():
            self.stack.processes.wait_until_listening(url)

    def set_storage_availability(self, is_available):
        """Link `FileStorage` to its directory, or to a file so that every access fails."""
        link = self._data_directory / "link"
        target_name = "available_objects" if is_available else "unavailable_objects"
        link.symlink_to(self._data_directory / target_name)
        link.replace(self._data_directory / "storage" / "objects")


@contextmanager
def start_cluster(log_directory):
    with (
        (log_directory / APPLICATION_LOG_NAME).open("ab") as application_log,
        (log_directory / "servers.log").open("ab") as server_log,
        serve_postgresql(server_log) as postgresql,
        serve_redis(server_log) as redis,
        mock.patch.dict(os.environ, DATABASE_URL=postgresql.url, REDIS_URL=redis.url),
        start_stack(VARIABLES) as stack,
    ):
        stack.processes.output = application_log
        cluster = Cluster(stack, postgresql, redis)
        cluster.start()
        yield cluster
