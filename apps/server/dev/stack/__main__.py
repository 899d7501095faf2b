"""Migrates the database, then runs the API, workers, scheduler and stand-ins until a signal."""

import argparse
import os
import signal
import sys
from pathlib import Path
from threading import Event

from dev.stack import commands
from dev.stack.environment import create_persistent_environment, create_temporary_environment
from dev.stack.prerequisites import (
    PrerequisiteError,
    check_port_is_free,
    check_postgresql,
    check_redis,
)
from dev.stack.processes import ProcessExitedError, ProcessGroup, find_free_port

API_PORT = 8000
STAND_IN_PORT = 8001


def run_stack(environment: dict[str, str], api_port: int, stand_in_port: int) -> None:
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    # An iPhone has no port forwarding, so it needs this computer's address on the local network.
    lan_address = os.environ.get("DEV_LAN_ADDRESS")
    api_url = f"http://{lan_address or 'localhost'}:{api_port}"
    api_command = commands.build_api_command(api_port, lan_address or "127.0.0.1")
    stand_in_url = f"http://localhost:{stand_in_port}"
    data_directory = Path(environment["DEV_DATA_DIRECTORY"])
    with ProcessGroup(environment | {"PUBLIC_URL": api_url, "STAND_IN_URL": stand_in_url}) as group:
        group.start_module("stand-in", commands.build_stand_in_command(stand_in_port))
        group.run_module("migration", commands.MIGRATE_COMMAND)
        group.start_module("api", api_command)
        group.start_module("default worker", commands.build_worker_command("default"))
        group.start_module("slow worker", commands.build_worker_command("slow"))
        group.start_module("scheduler", commands.build_scheduler_command(data_directory))
        group.wait_until_listening(stand_in_url)
        group.wait_until_listening(api_url)
        print(f"API: {api_url}  Stand-ins: {stand_in_url}", flush=True)
        while not stop_requested.wait(1):
            group.check_processes()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use free ports, and delete all data on exit"
    )
    is_temporary = parser.parse_args().temporary

    check_postgresql()
    check_redis()
    if is_temporary:
        with create_temporary_environment() as environment:
            run_stack(environment, find_free_port(), find_free_port())
    else:
        check_port_is_free(API_PORT)
        check_port_is_free(STAND_IN_PORT)
        with create_persistent_environment() as environment:
            run_stack(environment, API_PORT, STAND_IN_PORT)


if __name__ == "__main__":
    try:
        main()
    except (PrerequisiteError, ProcessExitedError) as error:
        sys.exit(str(error))
