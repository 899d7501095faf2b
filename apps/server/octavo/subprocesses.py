"""Runs parsers of untrusted files in child processes, whose crash or memory use ends with them."""

import errno
import logging
import resource
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import BoundedSemaphore

from octavo.errors import ApiError, ErrorCode

SLOT_TIMEOUT_SECONDS = 30

_PACKAGE_PARENT_DIRECTORY = Path(__file__).parent.parent
# Standard output then holds an error code.
_REFUSAL_EXIT_CODE = 10
_DISK_FULL_EXIT_CODE = 11
# The system or the operator ended the process, which is no evidence of a damaged file.
_INTERRUPTION_EXIT_CODES = {_DISK_FULL_EXIT_CODE, -signal.SIGINT, -signal.SIGKILL, -signal.SIGTERM}

logger = logging.getLogger(__name__)


def run_module(
    module_name: str, arguments: list[str], timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    """Run `python -m module_name` and capture its output. Raises subprocess.TimeoutExpired."""
    return subprocess.run(
        [sys.executable, "-m", module_name, *arguments],
        stdout=subprocess.PIPE,
        # A parser's warnings are unbounded and can quote the file.
        stderr=subprocess.DEVNULL,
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


@contextmanager
def report_errors() -> Iterator[None]:
    """In a child process, report an ApiError or a full disk to `Decoder.run` in the parent."""
    try:
        yield
    except ApiError as error:
        sys.stdout.write(error.code)
        sys.exit(_REFUSAL_EXIT_CODE)
    except OSError as error:
        if error.errno == errno.ENOSPC:
            sys.exit(_DISK_FULL_EXIT_CODE)
        raise


class Decoder:
    """A module that decodes files, of which this process runs a bounded number at a time."""

    def __init__(
        self, module_name: str, max_process_count: int, timeout_code: ErrorCode = ErrorCode.TIMEOUT
    ) -> None:
        self._module_name = module_name
        self._slots = BoundedSemaphore(max_process_count)
        self._timeout_code = timeout_code

    def run(self, *arguments: str | float | Path, timeout_seconds: float) -> bytes:
        """Return the module's standard output, or raise ApiError."""
        if not self._slots.acquire(timeout=SLOT_TIMEOUT_SECONDS):
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, retry_after_seconds=2)
        try:
            process = run_module(self._module_name, list(map(str, arguments)), timeout_seconds)
        except subprocess.TimeoutExpired as error:
            message = f"decoding exceeded timeout_seconds={timeout_seconds}"
            raise ApiError(self._timeout_code, message) from error
        finally:
            self._slots.release()
        if process.returncode == 0:
            return process.stdout
        if process.returncode == _REFUSAL_EXIT_CODE:
            raise ApiError(ErrorCode(process.stdout.decode()))
        logger.warning("%s exited with returncode=%d", self._module_name, process.returncode)
        if process.returncode in _INTERRUPTION_EXIT_CODES:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, retry_after_seconds=2)
        raise ApiError(ErrorCode.FILE_DAMAGED)
