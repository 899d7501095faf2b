"""Runs PDFium in a child process, so that a file that hangs or crashes it affects nothing else."""

import json
import logging
import subprocess
import sys
from pathlib import Path

from octavo.documents.pdf.limits import MAX_PAGE_COUNT, ExitCode
from octavo.errors import ApiError, ErrorCode

EXTRACTION_TIMEOUT_SECONDS = 120
RENDERING_TIMEOUT_SECONDS = 15

PARSER_COMMAND = (sys.executable, "-m", "octavo.documents.pdf")
_PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]

logger = logging.getLogger(__name__)


def extract_page_texts(path: Path) -> list[str]:
    output = _run_parser(["extract", str(path)], EXTRACTION_TIMEOUT_SECONDS)
    page_texts: list[str] = json.loads(output)
    return page_texts


def render_page_image(path: Path, page: int) -> bytes:
    return _run_parser(["render", str(path), str(page)], RENDERING_TIMEOUT_SECONDS)


def _run_parser(arguments: list[str], timeout_seconds: float) -> bytes:
    try:
        result = subprocess.run(
            [*PARSER_COMMAND, *arguments],
            stdout=subprocess.PIPE,
            # Parser warnings can quote the document, and logs hold no user content.
            stderr=subprocess.DEVNULL,
            timeout=timeout_seconds,
            cwd=_PACKAGE_PARENT_DIRECTORY,
            # The process parses untrusted input, so it receives none of the server's secrets.
            env={"OPENBLAS_NUM_THREADS": "1"},
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        message = f"the PDF parser exceeded timeout_seconds={timeout_seconds}"
        raise ApiError(ErrorCode.TIMEOUT, message) from error
    if result.returncode == ExitCode.PASSWORD_PROTECTED:
        raise ApiError(ErrorCode.PDF_PASSWORD_PROTECTED)
    if result.returncode == ExitCode.TOO_LONG:
        raise ApiError(ErrorCode.PDF_TOO_MANY_PAGES, details={"maxPageCount": MAX_PAGE_COUNT})
    if result.returncode != 0:
        logger.warning("The PDF parser exited with returncode=%d", result.returncode)
        raise ApiError(ErrorCode.CORRUPT_FILE)
    return result.stdout
