"""Limits of the PDF process, and the exit codes that report them to its parent."""

from enum import IntEnum

MAX_PAGE_COUNT = 3_000
MAX_TEXT_LENGTH = 20_000_000
MAX_MEMORY_BYTES = 768 * 1024**2


class ExitCode(IntEnum):
    PASSWORD_PROTECTED = 10
    TOO_LONG = 11


class PdfRejectedError(Exception):
    def __init__(self, exit_code: ExitCode) -> None:
        super().__init__(f"PDF rejected with exit_code={exit_code.name}")
        self.exit_code = exit_code
