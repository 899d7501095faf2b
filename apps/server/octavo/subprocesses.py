"""Runs parsers of untrusted files in child processes, whose crash or memory use ends with them."""

import resource
import subprocess
import sys
from pathlib import Path

_PACKAGE_PARENT_DIRECTORY = Path(__file__).parent.parent


def run_module(
    module_name: str, arguments: list[str], timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    """Run `python -m module_name` and capture its output. Raises subprocess.TimeoutExpired."""
    return subprocess.run(
        [sys.executable, "-m", module_name, *arguments],
        capture_output=True,
        timeout=timeout_seconds,
        cwd=_PACKAGE_PARENT_DIRECTORY,
        # The parser needs none of the server's secrets.
        env={"OPENBLAS_NUM_THREADS": "1"},
    )


def limit_memory(max_bytes: int) -> None:
    """Limit the address space of the calling process."""
    # macOS rejects an address space limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (max_bytes, max_bytes))
